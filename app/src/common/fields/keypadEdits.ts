export type KeypadEdit =
  | { type: "insert"; text: string }
  | { type: "backspace" }
  | { type: "clear" }
  | { type: "toggleSign" };

/** The keypad edits at the end of `text`. While `isSelected`, typing replaces all of it. */
export function applyKeypadEdit(text: string, isSelected: boolean, edit: KeypadEdit): string {
  switch (edit.type) {
    case "insert":
      return isSelected ? edit.text : text + edit.text;
    case "backspace":
      return isSelected ? "" : text.slice(0, -1);
    case "clear":
      return "";
    case "toggleSign":
      if (isSelected) return "-";
      return text.startsWith("-") ? text.slice(1) : `-${text}`;
  }
}
