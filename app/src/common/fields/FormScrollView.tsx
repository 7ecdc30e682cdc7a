import { createContext, use, useCallback, useRef, type ReactNode, type RefObject } from "react";
import { StyleSheet, View, type ScrollViewProps, type ViewInstance } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

/** Space kept around a field, for its label and one line of error text. */
const FIELD_MARGIN = 28;

type FieldRef = RefObject<ViewInstance | null>;
type ScrollIntoView = (fieldRef: FieldRef) => void;

type Props = Pick<ScrollViewProps, "style" | "contentContainerStyle" | "children"> & {
  /** False inside a container that already moves clear of the soft keyboard. */
  isKeyboardAware?: boolean;
};

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** Keeps the field being edited in view, above the soft keyboard or the docked keypad. */
export function FormScrollView({
  isKeyboardAware = true,
  style,
  contentContainerStyle,
  children,
}: Props): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const lastFieldRef = useRef<FieldRef>(null);

  const scrollIntoView = useCallback<ScrollIntoView>((fieldRef) => {
    lastFieldRef.current = fieldRef;
    if (!contentRef.current || viewportRef.current.height === 0) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = top + fieldHeight + FIELD_MARGIN - height;
      const y = Math.max(0, Math.min(top - FIELD_MARGIN / 2, Math.max(offset, minOffset)));
      if (y !== offset) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  function handleHeightChange(height: number): void {
    const hasGrown = viewportRef.current.height > 0 && height >= viewportRef.current.height;
    viewportRef.current.height = height;
    if (!hasGrown && lastFieldRef.current) scrollIntoView(lastFieldRef.current);
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      enabled={isKeyboardAware}
      bottomOffset={2 * FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={style}
      contentContainerStyle={styles.content}
      onLayout={(event) => handleHeightChange(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollIntoViewContext);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
