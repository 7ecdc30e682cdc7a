import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../../../common/components/Card";
import { FormScrollView } from "../../../common/fields/FormScrollView";
import { Keypad } from "../../../common/fields/Keypad";
import { useIsKeypadActive } from "../../../common/fields/KeypadProvider";
import { useLayout } from "../../../common/layout/LayoutProvider";
import { createStylesHook } from "../../../common/theme/createStylesHook";

type Props = PropsWithChildren<{
  /** Stays in view while the fields scroll. It must fill its parent. */
  preview: ReactNode;
  footer?: ReactNode;
  /** The panel is a narrow column on a wide screen. */
  isNarrow?: boolean;
}>;

/** A live preview, the fields and their actions. On a wide screen `TabLayout` has the keypad. */
export function EditorPanel({ preview, footer, isNarrow = false, children }: Props): ReactNode {
  const styles = useStyles();
  const { isWide, isSideBySide } = useLayout();
  const isKeypadActive = useIsKeypadActive();
  const isRow = isSideBySide && !(isWide && isNarrow);
  const doesKeypadReplacePreview = isRow && !isWide && isKeypadActive;

  return (
    <Card style={[styles.panel, isRow && styles.row]}>
      <View
        style={
          isRow
            ? styles.sidePreview
            : [styles.topPreview, isKeypadActive && !isWide && styles.shortPreview]
        }
      >
        {doesKeypadReplacePreview ? <Keypad /> : preview}
      </View>
      <View style={styles.form}>
        <FormScrollView style={styles.scrollView} contentContainerStyle={styles.fields}>
          {children}
        </FormScrollView>
        {footer}
        {!isSideBySide && <Keypad />}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ gutter, isPhone }) => ({
  panel: { flex: 1, gap: 6 },
  row: { flexDirection: "row", gap: gutter },
  sidePreview: { flexGrow: 1, width: 0, justifyContent: "flex-end" },
  topPreview: { height: isPhone ? "34%" : "41%" },
  shortPreview: { height: isPhone ? "22%" : "28%" },
  form: { flex: 1, gap: 8 },
  scrollView: { flex: 1 },
  fields: { gap: 18, paddingVertical: 10 },
}));
