import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";

import { FormScrollView } from "../fields/FormScrollView";
import { Keypad } from "../fields/Keypad";
import { KeypadProvider, useKeypadStore } from "../fields/KeypadProvider";
import { useLayout } from "../layout/LayoutProvider";
import { createStylesHook } from "../theme/createStylesHook";
import { CARD_BORDER_WIDTH } from "../theme/metrics";
import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

const SIDE_KEYPAD_WIDTH = 340;

type Props = PropsWithChildren<{
  title: string;
  /** Left to right; the main action is last. */
  actions: ButtonProps[];
  /** Called for Android Back, and for a tap outside unless `hasUnsavedInput`. */
  onDismiss: () => void;
  hasUnsavedInput?: boolean;
  maxWidth?: number;
  /** In landscape, keeps the keypad beside the content on a tablet too, as on a phone. */
  isKeypadBeside?: boolean;
}>;

/** Open while it is mounted. Its content scrolls, and a number field in it brings up the keypad. */
export function Dialog({
  title,
  actions,
  onDismiss,
  hasUnsavedInput = false,
  maxWidth = 520,
  isKeypadBeside = false,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPhone, isSideBySide } = useLayout();
  const isRow = isSideBySide && (isPhone || isKeypadBeside);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const screenKeypad = useKeypadStore();
  useEffect(() => screenKeypad.getState().hideKeypad(), [screenKeypad]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={!hasUnsavedInput}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.closeDialog")}
        style={[styles.wrapper, keyboardHeight > 0 && { marginBottom: keyboardHeight }]}
        contentContainerStyle={[
          styles.surface,
          { maxWidth: isRow ? maxWidth + SIDE_KEYPAD_WIDTH : maxWidth },
        ]}
      >
        <KeypadProvider>
          <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
            <Text role="heading" variant="headlineSmall" numberOfLines={3}>
              {title}
            </Text>
            <View style={[styles.body, isRow && styles.row]}>
              <FormScrollView
                isKeyboardAware={false}
                style={isRow && styles.rowContent}
                contentContainerStyle={styles.content}
              >
                {children}
              </FormScrollView>
              <Keypad isPersistent={isRow && isKeypadBeside} style={isRow && styles.sideKeypad} />
            </View>
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} isCompact={isPhone} {...action} />
              ))}
            </View>
          </View>
        </KeypadProvider>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook(({ palette, gutter, isPhone, isSideBySide }) => {
  const isShort = isPhone && isSideBySide;
  return {
    wrapper: { alignItems: "center", padding: isShort ? 4 : gutter },
    surface: {
      width: "100%",
      maxHeight: "100%",
      borderRadius: 24,
      borderWidth: CARD_BORDER_WIDTH,
      borderColor: palette.cardBorder,
      backgroundColor: palette.card,
    },
    dialog: { flexShrink: 1, gap: isPhone ? 8 : 12, padding: isPhone ? 14 : 24 },
    body: { flexShrink: 1, gap: 8 },
    row: { flexDirection: "row", gap: gutter },
    rowContent: { flex: 1 },
    content: { gap: 16, paddingVertical: 10 },
    sideKeypad: { width: SIDE_KEYPAD_WIDTH },
    actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8 },
  };
});
