import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "../../../common/components/Badge";
import { Card } from "../../../common/components/Card";
import { IndexBadge } from "../../../common/components/IndexBadge";
import { Text } from "../../../common/components/Text";
import { StepThumbnail } from "../../../common/drawings/machine/StepThumbnail";
import { IssueList } from "../../../common/steps/IssueList";
import { hasStepError } from "../../../common/steps/plannedPart";
import { joinDetails } from "../../../common/text/joinDetails";
import type { Program } from "../program";
import { useProgramTableStyles } from "../styles/useProgramTableStyles";
import { ProgramCell, type TableRow } from "./ProgramCell";

const THUMBNAIL_SIZE = { width: 76, height: 60 };
const VALUE_COLUMNS = ["depth", "backgauge", "angle", "r"] as const;

/** The phone's program: one card for each step. */
export function ProgramCards({ program, rows }: { program: Program; rows: TableRow[] }): ReactNode {
  const styles = useProgramTableStyles();
  return rows.map((row, index) => {
    const { punch, die, handling, issues } = row.description;
    return (
      <Card key={index} hasError={hasStepError(row.step)} style={styles.card}>
        <View style={styles.cardHeader}>
          <IndexBadge index={index} isHighlighted />
          <View style={styles.cardTools}>
            <Text variant="titleSmall" numberOfLines={3}>
              {joinDetails(punch, die)}
            </Text>
            {handling && <Badge {...handling} />}
          </View>
          <StepThumbnail step={row.step} size={THUMBNAIL_SIZE} />
        </View>
        <IssueList issues={issues} />
        <View style={styles.cardValues}>
          {VALUE_COLUMNS.map((column) => (
            <View key={column} accessible style={styles.cardValue}>
              <Text variant="labelMedium" numberOfLines={1}>
                {program.columnLabels[column]}
              </Text>
              <Text variant="bodySmall" color="secondaryText">
                {program.columnHints[column]}
              </Text>
              <ProgramCell row={row} column={column} />
            </View>
          ))}
        </View>
      </Card>
    );
  });
}
