import { useRef, useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewInstance } from "react-native";
import { TextInput } from "react-native-paper";

import { IconButton } from "../components/IconButton";
import { MAX_FONT_SCALE } from "../theme/metrics";
import { usePalette } from "../theme/themes";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { useScrollIntoView } from "./FormScrollView";
import { useKeypadStore } from "./KeypadProvider";
import { useFieldStyles } from "./useFieldStyles";

type InputProps = Omit<ComponentProps<typeof TextInput>, keyof FieldProps | "onFocus">;

export type TextFieldProps = FieldProps & InputProps & { isPassword?: boolean };

export function TextField({
  label,
  isLabelHidden,
  error,
  helperText,
  isReadOnly = false,
  isPassword = false,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const palette = usePalette();
  const keypadStore = useKeypadStore();
  const frameRef = useRef<ViewInstance>(null);
  const scrollIntoView = useScrollIntoView();
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(): void {
    keypadStore.getState().setActiveField(null);
    scrollIntoView(frameRef);
  }

  return (
    <FieldFrame ref={frameRef} {...{ label, isLabelHidden, error, helperText, style }}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={error !== undefined}
        editable={!isReadOnly}
        secureTextEntry={isPassword && !isRevealed}
        autoCapitalize={isPassword ? "none" : "sentences"}
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineColor={isReadOnly ? palette.cardBorder : palette.outline}
        placeholderTextColor={palette.secondaryText}
        style={styles.textInput}
        contentStyle={[styles.textInputContent, isPassword && styles.passwordContent]}
        outlineStyle={styles.textInputOutline}
        onFocus={handleFocus}
        {...inputProps}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? t("common.hidePassword") : t("common.showPassword")}
          color="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </FieldFrame>
  );
}
