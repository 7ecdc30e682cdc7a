import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../common/components/Text";
import { createStylesHook } from "../../../common/theme/createStylesHook";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useRecords } from "../../../context/useRecords";
import type { QueueEntry } from "../../../services/sync/queueEntries";
import { listDifferences } from "../describeRecord";

export function DifferenceTable({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { length } = useUnits();
  const setupRecords = [
    useRecords("materials").data ?? [],
    useRecords("machines").data ?? [],
    useRecords("tools").data ?? [],
  ].flat();
  if (!entry.serverRecord) return null;

  const namesById = new Map(setupRecords.map(({ id, name }) => [id, name]));
  const differences = listDifferences(entry.collection, entry.localRecord, entry.serverRecord, {
    t,
    length,
    namesById,
  });
  return differences.map(({ label, localText, serverText }) => (
    <View key={label} accessible style={styles.difference}>
      <Text variant="labelSmall" color="secondaryText">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="labelLarge" style={styles.value}>
          {localText ?? t("common.noValue")}
        </Text>
        <Text variant="labelLarge" style={styles.value}>
          {serverText ?? t("common.noValue")}
        </Text>
      </View>
    </View>
  ));
}

const useStyles = createStylesHook(({ palette }) => ({
  difference: { gap: 2, paddingTop: 12, borderTopWidth: 1, borderColor: palette.cardBorder },
  values: { flexDirection: "row", gap: 12 },
  value: { flex: 1 },
}));
