import { useEffect, useEffectEvent } from "react";

import type { KeypadEdit } from "./keypadEdits";
import { useKeypadStore } from "./KeypadProvider";
import type { KeypadField } from "./keypadStore";

/** Registers `field` with the screen's keypad while `isEnabled`. */
export function useKeypadField(field: KeypadField, isEnabled: boolean): void {
  const store = useKeypadStore();
  const { id, order, isSigned, acceptsFractions } = field;
  const focus = useEffectEvent(() => field.focus());
  const blur = useEffectEvent(() => field.blur());
  const applyEdit = useEffectEvent((edit: KeypadEdit) => field.applyEdit(edit));

  useEffect(() => {
    if (!isEnabled) return;
    return store.getState().registerField({
      id,
      order,
      isSigned,
      acceptsFractions,
      focus: () => focus(),
      blur: () => blur(),
      applyEdit: (edit) => applyEdit(edit),
    });
  }, [store, isEnabled, id, order, isSigned, acceptsFractions]);
}
