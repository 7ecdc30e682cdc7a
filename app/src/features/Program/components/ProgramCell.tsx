import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, type TextVariant } from "../../../common/components/Text";
import { useLayout } from "../../../common/layout/LayoutProvider";
import type { StepDescription } from "../../../common/steps/describeStep";
import type { PlannedStep } from "../../../common/steps/plannedPart";
import type { Cell, Column } from "../program";
import { useProgramTableStyles } from "../styles/useProgramTableStyles";

const COLUMN_VARIANTS: Partial<Record<Column, TextVariant>> = {
  angle: "titleLarge",
  depth: "displaySmall",
  backgauge: "displaySmall",
  r: "titleLarge",
};
/** A longer value takes a smaller size, so that it never wraps. */
const MAX_LARGE_VALUE_LENGTH = 7;

export type TableRow = {
  step: PlannedStep;
  description: StepDescription;
  cells: Record<Column, Cell>;
  previousTexts: Partial<Record<Column, string>>;
};

export function ProgramCell({ row, column }: { row: TableRow; column: Column }): ReactNode {
  const { t } = useTranslation();
  const styles = useProgramTableStyles();
  const { isWide, isPhone } = useLayout();
  const { text, notes } = row.cells[column];
  const previousText = row.previousTexts[column];
  const variant = COLUMN_VARIANTS[column];
  const isNarrowTable = !isWide && !isPhone;
  const isReduced =
    variant === "displaySmall" && (isNarrowTable || text.length > MAX_LARGE_VALUE_LENGTH);
  return (
    <>
      <View style={styles.value}>
        {variant ? (
          <Text
            isNumeric
            variant={isReduced ? "headlineMedium" : variant}
            maxFontSizeMultiplier={1}
          >
            {text}
          </Text>
        ) : (
          <Text variant="bodyLarge" numberOfLines={3}>
            {text}
          </Text>
        )}
      </View>
      {previousText !== undefined && (
        <Text variant="labelMedium" color="onInfoContainer">
          {t("program.changed.previous", { value: previousText })}
        </Text>
      )}
      {notes.map((note) => (
        <Text
          key={note}
          variant="labelMedium"
          color={note === row.description.retract ? "warning" : "secondaryText"}
        >
          {note}
        </Text>
      ))}
    </>
  );
}
