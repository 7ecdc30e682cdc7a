import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { Card } from "../../../common/components/Card";
import { IndexBadge } from "../../../common/components/IndexBadge";
import { Text } from "../../../common/components/Text";
import { StepThumbnail } from "../../../common/drawings/machine/StepThumbnail";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { COLUMNS } from "../../../common/steps/columns";
import { IssueList } from "../../../common/steps/IssueList";
import { hasStepError } from "../../../common/steps/plannedPart";
import type { Column, Program } from "../program";
import { ROW_CONTENT_HEIGHT, useProgramTableStyles } from "../styles/useProgramTableStyles";
import { ProgramCell, type TableRow } from "./ProgramCell";

const THUMBNAIL_SIZE = { width: 104, height: ROW_CONTENT_HEIGHT };

export function ProgramTable({ program, rows }: { program: Program; rows: TableRow[] }): ReactNode {
  const styles = useProgramTableStyles();
  const { isWide } = useLayout();

  function renderCell(row: TableRow, index: number, column: Column): ReactNode {
    const { handling } = row.description;
    if (column === "flip" && handling)
      return (
        <View style={styles.value}>
          <Badge label={handling.label} icon={isWide ? handling.icon : undefined} />
        </View>
      );
    if (column !== "step") return <ProgramCell row={row} column={column} />;
    return (
      <>
        <IndexBadge index={index} />
        {isWide && <StepThumbnail step={row.step} size={THUMBNAIL_SIZE} />}
      </>
    );
  }

  function renderHeaderCell(column: Column): ReactNode {
    const hint = program.columnHints[column];
    return (
      <View key={column} role="columnheader" style={styles[column]}>
        <Text
          variant="titleMedium"
          numberOfLines={2}
          style={hint !== undefined && styles.rightAligned}
        >
          {program.columnLabels[column]}
        </Text>
        {hint !== undefined && (
          <Text variant="bodySmall" color="secondaryText" style={styles.rightAligned}>
            {hint}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card role="table" hasPadding={false} style={styles.table}>
      <View role="row" style={[styles.cells, styles.header]}>
        {COLUMNS.map(renderHeaderCell)}
      </View>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar>
        {rows.map((row, index) => (
          <View
            key={index}
            role="row"
            style={[styles.row, hasStepError(row.step) && styles.errorRow]}
          >
            <View style={styles.cells}>
              {COLUMNS.map((column) => (
                <View
                  key={column}
                  role="cell"
                  style={[styles[column], column === "step" ? styles.stepCell : styles.cell]}
                >
                  {renderCell(row, index, column)}
                </View>
              ))}
            </View>
            {row.description.issues.length > 0 && (
              <View style={styles.issues}>
                <IssueList issues={row.description.issues} />
              </View>
            )}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}
