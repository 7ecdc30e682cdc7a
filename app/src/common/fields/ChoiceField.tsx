import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SegmentedControl } from "../components/SegmentedControl";
import { Text } from "../components/Text";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { SelectField } from "./SelectField";

const MAX_SEGMENT_COUNT = 3;

type Props<Value> = FieldProps & {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A labelled choice: all options in a row where they fit, else a menu. */
export function ChoiceField<Value>(props: Props<Value>): ReactNode {
  const { options, value, onChange, isReadOnly, ...frameProps } = props;
  if (options.length > MAX_SEGMENT_COUNT) return <SelectField {...props} />;
  return (
    <FieldFrame isLabelHidden {...frameProps}>
      <Text aria-hidden variant="labelMedium" color="secondaryText" style={styles.label}>
        {frameProps.label}
      </Text>
      <SegmentedControl
        label={frameProps.label}
        options={options.map(({ label }, index) => ({ label, value: String(index) }))}
        value={String(options.findIndex((option) => option.value === value))}
        isDisabled={isReadOnly}
        onChange={(index) => onChange(options[Number(index)].value)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4, paddingBottom: 4 },
});
