import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
