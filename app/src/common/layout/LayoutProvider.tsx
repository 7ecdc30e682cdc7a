import { createContext, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useRequiredContext } from "../hooks/useRequiredContext";

const TABLET_MIN_SIZE = 600;
const WIDE_MIN_WIDTH = 1024;

export type Layout = {
  /** The window is at least 1024 dp wide. */
  isWide: boolean;
  /** The window's shorter side is under 600 dp, in either orientation. */
  isPhone: boolean;
  /** Drawing and controls sit in a row: the window is wide, or in landscape. */
  isSideBySide: boolean;
  /** Space around and between the panels of a screen. */
  gutter: number;
};

const LayoutContext = createContext<Layout | null>(null);

export function LayoutProvider({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_MIN_WIDTH;
  const isPhone = Math.min(width, height) < TABLET_MIN_SIZE;
  const isSideBySide = isWide || (width > height && width >= TABLET_MIN_SIZE);
  const layout = useMemo(
    () => ({ isWide, isPhone, isSideBySide, gutter: isPhone ? 12 : 16 }),
    [isWide, isPhone, isSideBySide],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  return useRequiredContext(LayoutContext, "LayoutProvider");
}
