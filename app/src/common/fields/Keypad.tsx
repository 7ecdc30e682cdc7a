import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useStore } from "zustand";

import { useBackButton } from "../hooks/useBackButton";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { useUnits } from "../units/UnitsProvider";
import type { KeypadEdit } from "./keypadEdits";
import { KEY_GAP, KeypadKey } from "./KeypadKey";
import { useKeypadStore } from "./KeypadProvider";
import { selectActiveField, selectNextField } from "./keypadStore";

const DIGIT_ROWS = [
  ["7", "8", "9"],
  ["4", "5", "6"],
  ["1", "2", "3"],
];

type Props = {
  /** Stays on screen while no field is active. */
  isPersistent?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The docked keypad of the screen's number fields. Place it outside any scroll view. */
export const Keypad = memo(function Keypad({ isPersistent = false, style }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimalSign } = useUnits();
  const state = useStore(useKeypadStore());
  const field = selectActiveField(state);
  useBackButton(field !== undefined && !isPersistent, () => state.hideKeypad());
  if (!field && !isPersistent) return null;

  const hasNextField = selectNextField(state) !== undefined;
  const hasHideKey = hasNextField && !isPersistent;
  const hasFractionKeys = state.fields.some((other) => other.acceptsFractions);

  function bindEdit(edit: KeypadEdit): { isDisabled: boolean; onPress: () => void } {
    return { isDisabled: !field, onPress: () => field?.applyEdit(edit) };
  }

  function renderTextKey(text: string, label: string = text, span?: number): ReactNode {
    const edit = bindEdit({ type: "insert", text });
    return <KeypadKey key={text} label={label} symbol={text} span={span} {...edit} />;
  }

  function renderFractionKey(text: string, label: string): ReactNode {
    return (
      <KeypadKey
        {...bindEdit({ type: "insert", text })}
        label={label}
        symbol={text === " " ? undefined : text}
        isDisabled={!field?.acceptsFractions}
      />
    );
  }

  return (
    <View role="group" aria-label={t("numberField.keypad.title")} style={[styles.keypad, style]}>
      {hasFractionKeys && (
        <View style={styles.column}>
          {renderFractionKey("/16", t("numberField.keypad.sixteenths"))}
          {renderFractionKey("/8", t("numberField.keypad.eighths"))}
          {renderFractionKey("/", t("numberField.keypad.slash"))}
          {renderFractionKey(" ", t("numberField.keypad.space"))}
        </View>
      )}
      <View style={styles.digits}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map((digit) => renderTextKey(digit))}
          </View>
        ))}
        <View style={styles.row}>
          {field?.isSigned && (
            <KeypadKey
              label={t("numberField.keypad.sign")}
              symbol="−"
              {...bindEdit({ type: "toggleSign" })}
            />
          )}
          {renderTextKey("0", "0", field?.isSigned ? 1 : 2)}
          {renderTextKey(decimalSign, t("numberField.keypad.decimalSign"))}
        </View>
      </View>
      <View style={styles.column}>
        <KeypadKey
          label={t("numberField.keypad.backspace")}
          icon="backspace-outline"
          {...bindEdit({ type: "backspace" })}
        />
        <KeypadKey label={t("numberField.keypad.clear")} {...bindEdit({ type: "clear" })} />
        {hasHideKey && (
          <KeypadKey
            label={t("numberField.keypad.hide")}
            icon="keyboard-close-outline"
            onPress={() => state.hideKeypad()}
          />
        )}
        <KeypadKey
          isPrimary
          label={hasNextField ? t("numberField.keypad.nextField") : t("common.done")}
          span={hasHideKey ? 1 : 2}
          onPress={() => state.focusNextField()}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ isPhone }) => {
  const keyHeight = isPhone ? MIN_TOUCH_SIZE : 60;
  return {
    keypad: { flexDirection: "row", gap: KEY_GAP, height: 4 * keyHeight + 3 * KEY_GAP },
    digits: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
    column: { flex: 1, gap: KEY_GAP },
    row: { flex: 1, flexDirection: "row", gap: KEY_GAP },
  };
});
