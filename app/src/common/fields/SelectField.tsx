import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "../components/Icon";
import { OptionsMenu } from "../components/OptionsMenu";
import { Text } from "../components/Text";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useFieldStyles } from "./useFieldStyles";

type Props<Value> = FieldProps & {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown while `value` is none of the options. */
  placeholder?: string;
};

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = "",
  isReadOnly = false,
  ...frameProps
}: Props<Value>): ReactNode {
  const styles = useFieldStyles();
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;
  const menuOptions = options.map((option) => ({
    label: option.label,
    isSelected: option === selectedOption,
    onPress: () => onChange(option.value),
  }));

  function renderAnchor(openMenu: () => void): ReactNode {
    return (
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${frameProps.label}: ${text}`}
        disabled={isReadOnly}
        onPress={openMenu}
        style={[styles.container, styles.regular, styles.suffix]}
      >
        <>
          <Text variant="titleLarge" numberOfLines={1} style={styles.value}>
            {selectedOption ? text : <Text color="secondaryText">{text}</Text>}
          </Text>
          {!isReadOnly && <Icon name="menu-down" size={24} />}
          <View
            style={[
              styles.outline,
              isReadOnly && styles.readOnlyOutline,
              frameProps.error !== undefined && styles.errorOutline,
            ]}
          />
        </>
      </TouchableRipple>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <OptionsMenu options={menuOptions} renderAnchor={renderAnchor} />
    </FieldFrame>
  );
}
