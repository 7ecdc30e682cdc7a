import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormScrollView } from "../fields/FormScrollView";
import { Keypad } from "../fields/Keypad";
import { KeypadProvider, useKeypadStore } from "../fields/KeypadProvider";
import { useLayout } from "../layout/LayoutProvider";
import type { Size } from "../layout/useMeasuredSize";
import { createStylesHook } from "../theme/createStylesHook";
import { CARD_BORDER_WIDTH } from "../theme/metrics";
import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

const DIALOG_RADIUS = 24;
const SIDE_KEYPAD_WIDTH = 340;
/** In less height, as above the keyboard of a phone in landscape, only the content is shown. */
const MIN_FULL_HEIGHT = 220;

type Props = PropsWithChildren<{
  title: string;
  /** Left to right; the main action is last. */
  actions: ButtonProps[];
  /** Called for Android Back and for a tap outside, unless `hasUnsavedInput`. */
  onDismiss: () => void;
  hasUnsavedInput?: boolean;
  maxWidth?: number;
  /** In landscape, keeps the keypad beside the content on a tablet too, as on a phone. */
  isKeypadBeside?: boolean;
}>;

/** The space inside the safe area and above the soft keyboard. */
function useAvailableSpace(): Size & { marginBottom: number } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isPhone, isSideBySide, gutter } = useLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const margin = isPhone && isSideBySide ? 4 : gutter;
  const marginBottom = Math.max(insets.bottom, keyboardHeight);
  return {
    width: width - 2 * (Math.max(insets.left, insets.right) + margin),
    height: height - insets.top - marginBottom - 2 * margin,
    marginBottom,
  };
}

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
  const space = useAvailableSpace();
  const isRow = isSideBySide && (isPhone || isKeypadBeside);
  const isContentOnly = space.height < MIN_FULL_HEIGHT;
  // The size is on a view of our own, because on iOS Paper splits a surface's style over two.
  const size = {
    width: Math.min(space.width, maxWidth + (isRow ? SIDE_KEYPAD_WIDTH : 0)),
    maxHeight: space.height,
  };
  const screenKeypad = useKeypadStore();
  useEffect(() => screenKeypad.getState().hideKeypad(), [screenKeypad]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={!hasUnsavedInput}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.closeDialog")}
        style={{ marginBottom: space.marginBottom }}
        contentContainerStyle={styles.surface}
      >
        <KeypadProvider>
          <View role="dialog" aria-modal aria-label={title} style={[styles.dialog, size]}>
            {!isContentOnly && (
              <Text role="heading" variant="headlineSmall" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
            )}
            <View style={[styles.body, isRow && styles.row]}>
              <View style={isRow ? styles.rowContent : styles.body}>
                <FormScrollView isKeyboardAware={false} contentContainerStyle={styles.content}>
                  {children}
                </FormScrollView>
              </View>
              <Keypad isPersistent={isRow && isKeypadBeside} style={isRow && styles.sideKeypad} />
            </View>
            {!isContentOnly && (
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.label} isCompact={isPhone} {...action} />
                ))}
              </View>
            )}
          </View>
        </KeypadProvider>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook(({ palette, gutter, isPhone }) => ({
  surface: { alignSelf: "center", borderRadius: DIALOG_RADIUS },
  dialog: {
    gap: isPhone ? 8 : 12,
    padding: isPhone ? 14 : 24,
    borderRadius: DIALOG_RADIUS,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  title: { flexShrink: 0 },
  body: { flexShrink: 1, gap: 8 },
  row: { flexDirection: "row", gap: gutter },
  rowContent: { flexGrow: 1, width: 0 },
  content: { gap: 16, paddingVertical: 10 },
  sideKeypad: { width: SIDE_KEYPAD_WIDTH },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 8 },
}));
