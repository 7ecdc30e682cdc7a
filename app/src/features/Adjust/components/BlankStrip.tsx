import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../../common/components/Card";
import { Text } from "../../../common/components/Text";
import { buildBlankShapes } from "../../../common/drawings/profile/blankShapes";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import { useMeasuredSize } from "../../../common/layout/useMeasuredSize";
import { usePalette } from "../../../common/theme/themes";
import { formatNumber, formatSignedNumber } from "../../../common/units/formatQuantity";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useSizedPart } from "../../../context/part/OpenPartProvider";
import { useAdjustStyles } from "../styles/useAdjustStyles";

export function BlankStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useAdjustStyles();
  const palette = usePalette();
  const { length } = useUnits();
  const {
    part,
    analysis: { adjustment, bendLinesMm },
  } = useSizedPart();
  const [size, handleLayout] = useMeasuredSize();

  const bendLines = bendLinesMm.map((positionMm) => ({
    positionMm,
    text: formatNumber(positionMm, length),
  }));
  const regions = adjustment.flanges.map(({ deltaMm }, index) =>
    part.flanges[index].critical
      ? { text: t("adjust.held"), fill: palette.primary, textFill: palette.onPrimary }
      : {
          text: deltaMm === 0 ? "" : formatSignedNumber(deltaMm, length),
          fill: palette.infoContainer,
          textFill: palette.onInfoContainer,
        },
  );
  const blank = { lengthMm: adjustment.blankLengthMm, bendLines, regions, lineColor: palette.text };

  return (
    <Card style={styles.stripCard}>
      <Text variant="titleSmall" color="secondaryText">
        {t("adjust.blankTitle")}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t("adjust.blankDrawing", {
          positions: bendLines.map(({ text }) => text).join(", "),
        })}
        style={styles.strip}
        onLayout={handleLayout}
      >
        {size && <ShapesSvg size={size} shapes={buildBlankShapes(blank, size.width)} />}
      </View>
    </Card>
  );
}
