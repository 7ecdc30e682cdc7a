import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { IndexBadge } from "../../../common/components/IndexBadge";
import { SwitchRow } from "../../../common/components/SwitchRow";
import { Text } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import {
  formatNumber,
  formatQuantity,
  formatSignedNumber,
} from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useSizedPart } from "../../../context/part/OpenPartProvider";
import type { Flange } from "../../../services/api/records";
import { useAdjustStyles } from "../styles/useAdjustStyles";

export function CriticalList({ onToggle }: { onToggle: (flangeIndex: number) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useAdjustStyles();
  const { isPhone } = useLayout();
  const { length } = useUnits();
  const { part, analysis } = useSizedPart();

  function renderRow({ lengthMm, critical }: Flange, index: number): ReactNode {
    const adjusted = analysis.adjustment.flanges[index];
    const isChanged = adjusted.deltaMm !== 0;
    return (
      <SwitchRow
        key={index}
        label={t("adjust.criticalLabel", { number: index + 1 })}
        hint={formatQuantity(adjusted.lengthMm, length)}
        value={critical}
        onChange={() => onToggle(index)}
        style={styles.row}
      >
        <View style={styles.rowContent}>
          <IndexBadge index={index} isHighlighted={critical} />
          <View style={styles.lengths}>
            {isChanged && (
              <Text isNumeric variant={isPhone ? "bodySmall" : "bodyLarge"} color="secondaryText">
                {formatNumber(lengthMm, length)}
              </Text>
            )}
            {isChanged && !isPhone && <Icon name="arrow-right" size={16} color="secondaryText" />}
            <Text
              isNumeric
              variant={isPhone ? "titleLarge" : "headlineSmall"}
              color={adjusted.lengthMm > 0 ? "text" : "error"}
            >
              {formatNumber(adjusted.lengthMm, length)}
            </Text>
          </View>
          {critical && <Badge icon="lock" label={t("adjust.critical")} />}
          {isChanged && <Badge tone="info" label={formatSignedNumber(adjusted.deltaMm, length)} />}
        </View>
      </SwitchRow>
    );
  }

  return (
    <Card style={styles.flangeCard}>
      <View style={styles.heading}>
        <Text role="heading" variant="titleLarge">
          {t("adjust.question")}
        </Text>
        <Text color="secondaryText">{t("adjust.explanation")}</Text>
      </View>
      {part.flanges.map(renderRow)}
    </Card>
  );
}
