import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { RecordCard, type CardRecord } from "./RecordCard";

const CELL_PADDING = 6;

type Props<Item> = {
  selection: { records: Item[]; selected: Item | undefined; selectRecord: (record: Item) => void };
  formatSummary: (record: Item) => string;
  renderDrawing?: (record: Item) => ReactNode;
  columnCount?: number;
};

export function RecordList<Item extends CardRecord>({
  selection: { records, selected, selectRecord },
  formatSummary,
  renderDrawing,
  columnCount = 1,
}: Props<Item>): ReactNode {
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` } as const];
  return (
    <FlatList
      style={styles.list}
      key={columnCount}
      data={records}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <View style={cellStyle}>
          <RecordCard
            record={item}
            summary={formatSummary(item)}
            isSelected={item.id === selected?.id}
            onPress={() => selectRecord(item)}
          >
            {renderDrawing?.(item)}
          </RecordCard>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
