import { MM_PER_INCH } from "@bendline/bending";
import type { TFunction } from "i18next";
import { useEffect, useEffectEvent, useId, useRef, useState, type Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  type TextInputInstance,
  type TextInputProps,
  type ViewInstance,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { useDelayedFlag } from "../hooks/useDelayedFlag";
import type { ParseError } from "../units/parseMagnitude";
import type { Quantity } from "../units/quantities";
import { useScrollIntoView } from "./FormScrollView";
import { applyKeypadEdit, type KeypadEdit } from "./keypadEdits";
import { useKeypadStore } from "./KeypadProvider";
import { useKeypadField } from "./useKeypadField";
import { useNumberText, type NumberValueProps } from "./useNumberText";

const MAX_TEXT_LENGTH = 32;
/** "8 3" and "3/1" are on the way to "8 3/16", so their errors wait this long. */
const INCOMPLETE_ERROR_DELAY_MS = 2500;

export type NumberInputOptions = NumberValueProps & {
  /** Position for "Next field". Fields of equal `order` follow in the order that they mounted. */
  order?: number;
  autoFocus?: boolean;
  isReadOnly?: boolean;
  /** Called when the field starts to receive the keypad's keys. */
  onActivate?: () => void;
};

type NumberInput = {
  isActive: boolean;
  parseErrorMessage?: string;
  frameProps: { ref: Ref<ViewInstance>; onLayout: () => void };
  inputProps: TextInputProps & { ref: Ref<TextInputInstance> };
  focus: () => void;
};

/** What edited the text last. The selection follows from it, never from native caret events. */
type EditSource = "none" | "keypad" | "keyboard";

function getSelection(text: string, editSource: EditSource): TextInputProps["selection"] {
  if (editSource === "keyboard") return undefined;
  return { start: editSource === "none" ? 0 : text.length, end: text.length };
}

function describeParseError(error: ParseError, t: TFunction): string {
  if (error.code === "unknownUnit") return t("numberField.errors.unknownUnit", error);
  if (error.code === "ambiguousComma") return t("numberField.errors.ambiguousComma", error);
  return t(`numberField.errors.${error.code}`);
}

/** The behaviour of a number field: focus, selection, keypad and hardware keyboard input. */
export function useNumberInput(options: NumberInputOptions, quantity: Quantity): NumberInput {
  const { order = 0, signMode = "unsigned", autoFocus = false, isReadOnly = false } = options;
  const { t } = useTranslation();
  const id = useId();
  const store = useKeypadStore();
  const isActive = useStore(store, (state) => state.activeFieldId === id);
  const inputRef = useRef<TextInputInstance>(null);
  const frameRef = useRef<ViewInstance>(null);
  const scrollIntoView = useScrollIntoView();
  const [editSource, setEditSource] = useState<EditSource>("none");
  const { text, parseError, changeText } = useNumberText(options, quantity, isActive);

  const isIncomplete =
    isActive && (parseError?.code === "incomplete" || parseError?.code === "improperFraction");
  const isErrorHidden = !useDelayedFlag(isIncomplete, INCOMPLETE_ERROR_DELAY_MS) && isIncomplete;

  function activate(): void {
    if (isReadOnly || store.getState().activeFieldId === id) return;
    store.getState().setActiveField(id);
    // Android leaves the soft keyboard of the previous field open.
    if (Platform.OS === "android") void KeyboardController.dismiss({ keepFocus: true });
    setEditSource("none");
    scrollIntoView(frameRef);
    options.onActivate?.();
  }

  function keepInView(): void {
    if (isActive) scrollIntoView(frameRef);
  }

  function focus(): void {
    activate();
    inputRef.current?.focus();
  }

  function applyEdit(edit: KeypadEdit): void {
    changeText(applyKeypadEdit(text, editSource === "none", edit).slice(0, MAX_TEXT_LENGTH));
    setEditSource("keypad");
    inputRef.current?.focus();
  }

  function handleKeyboardEdit(newText: string): void {
    activate();
    changeText(newText);
    setEditSource("keyboard");
  }

  useKeypadField(
    {
      id,
      order,
      isSigned: signMode !== "unsigned",
      acceptsFractions: quantity.scale === MM_PER_INCH,
      focus,
      blur: () => inputRef.current?.blur(),
      applyEdit,
    },
    !isReadOnly,
  );

  const focusOnMount = useEffectEvent(() => {
    if (autoFocus) store.getState().focusField(id);
  });
  useEffect(() => focusOnMount(), []);

  return {
    isActive,
    parseErrorMessage: parseError && !isErrorHidden ? describeParseError(parseError, t) : undefined,
    frameProps: { ref: frameRef, onLayout: keepInView },
    focus,
    inputProps: {
      ref: inputRef,
      value: text,
      maxLength: MAX_TEXT_LENGTH,
      editable: !isReadOnly,
      selection: isActive ? getSelection(text, editSource) : undefined,
      selectTextOnFocus: !isActive,
      onFocus: activate,
      onChangeText: handleKeyboardEdit,
      onSubmitEditing: () => store.getState().focusNextField(),
    },
  };
}
