import {
  memo,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactNode,
  type Ref,
} from "react";
import { Pressable, TextInput, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { Text } from "../components/Text";
import { MAX_FONT_SCALE } from "../theme/metrics";
import { usePalette } from "../theme/themes";
import type { Quantity } from "../units/quantities";
import { useUnits } from "../units/UnitsProvider";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useFieldStyles } from "./useFieldStyles";
import { useNumberInput, type NumberInputOptions } from "./useNumberInput";

export type NumberFieldHandle = { focus(): void };

export type NumberFieldProps = FieldProps &
  NumberInputOptions & {
    /** Default: a length in the user's unit. */
    quantity?: Quantity;
    size?: "compact" | "regular" | "large";
    isRightAligned?: boolean;
    placeholder?: string;
    /** Text after the value. Default: the quantity's symbol. */
    suffix?: string;
    /** For a narrow table cell: the field only turns red, and its owner shows the message. */
    onErrorChange?: (message: string | undefined) => void;
    ref?: Ref<NumberFieldHandle>;
  };

const MemoizedNumberField = memo(function MemoizedNumberField({
  label,
  isLabelHidden,
  error,
  helperText,
  style,
  quantity: explicitQuantity,
  size = "regular",
  isRightAligned = false,
  placeholder,
  suffix,
  onErrorChange,
  ref,
  ...options
}: NumberFieldProps): ReactNode {
  const styles = useFieldStyles();
  const palette = usePalette();
  const { length } = useUnits();
  const quantity = explicitQuantity ?? length;
  const { isActive, parseErrorMessage, frameProps, inputProps, focus } = useNumberInput(
    options,
    quantity,
  );
  const errorMessage = Number.isNaN(options.value) ? parseErrorMessage : error;

  useImperativeHandle(ref, () => ({ focus }));
  const reportError = useEffectEvent((message?: string) => onErrorChange?.(message));
  useEffect(() => reportError(errorMessage), [errorMessage]);

  return (
    <FieldFrame
      {...frameProps}
      error={onErrorChange ? undefined : errorMessage}
      {...{ label, isLabelHidden, helperText, style }}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={focus} style={styles.container}>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? quantity.symbol}
          showSoftInputOnFocus={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          disableKeyboardShortcuts
          submitBehavior="submit"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={placeholder}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.primary}
          style={[
            styles.value,
            styles.numericValue,
            styles[size],
            isRightAligned && styles.rightAlignedValue,
          ]}
          {...inputProps}
        />
        <Text
          aria-hidden
          variant={size === "large" ? "titleMedium" : "labelMedium"}
          color="secondaryText"
          style={styles.suffix}
        >
          {suffix ?? quantity.symbol}
        </Text>
        <View
          style={[
            styles.outline,
            options.isReadOnly && styles.readOnlyOutline,
            isActive && styles.activeOutline,
            errorMessage !== undefined && styles.errorOutline,
          ]}
        />
      </Pressable>
    </FieldFrame>
  );
});

/** A text input for a number with a unit. It opens the screen's `Keypad`, not the soft keyboard. */
export function NumberField({ onChange, ...props }: NumberFieldProps): ReactNode {
  return <MemoizedNumberField {...props} onChange={useLatestCallback(onChange)} />;
}
