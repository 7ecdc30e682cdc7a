import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Card } from "../../../common/components/Card";
import { Icon } from "../../../common/components/Icon";
import { SyncStatusBadge } from "../../../common/components/SyncStatusBadge";
import { Text } from "../../../common/components/Text";
import { useQueueStatus } from "../hooks/useQueueStatus";

export type CardRecord = { id: string; name: string; hasTypicalValues?: boolean };

type Props = PropsWithChildren<{
  record: CardRecord;
  summary: string;
  isSelected: boolean;
  onPress: () => void;
}>;

/** `children` is a drawing above the name. */
export function RecordCard({ record, summary, isSelected, onPress, children }: Props): ReactNode {
  const { t } = useTranslation();
  const queueStatus = useQueueStatus(record.id);
  const marks = [
    record.hasTypicalValues && t("setup.typicalValues"),
    queueStatus && t(`sync.statuses.${queueStatus}`),
  ];
  return (
    <Card hasPadding={false} isSelected={isSelected} style={styles.fill}>
      <TouchableRipple
        role="button"
        aria-label={[record.name, summary, ...marks].filter(Boolean).join(", ")}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.touchable}
      >
        <>
          {children}
          <View style={styles.text}>
            <Text variant="titleMedium" numberOfLines={2}>
              {record.name}
            </Text>
            <Text variant="bodySmall" color="secondaryText" numberOfLines={4}>
              {summary}
            </Text>
            {record.hasTypicalValues && (
              <View style={styles.mark}>
                <Icon name="alert-outline" size={15} color="warning" />
                <Text variant="labelSmall" color="warning">
                  {t("setup.typicalValues")}
                </Text>
              </View>
            )}
            {queueStatus && (
              <View style={styles.mark}>
                <SyncStatusBadge status={queueStatus} />
              </View>
            )}
          </View>
        </>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  touchable: { flexGrow: 1, padding: 8 },
  text: { gap: 1, padding: 6 },
  mark: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 3 },
});
