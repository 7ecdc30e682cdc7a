import type { TextStyle } from "react-native";

import { useLayout, type Layout } from "../layout/LayoutProvider";
import type { Palette } from "./palette";
import { usePalette } from "./themes";

type StylesContext = Layout & { palette: Palette };

/** Returns a hook whose styles are built once per palette and layout, for all its callers. */
export function createStylesHook<const Styles extends Record<string, TextStyle>>(
  createStyles: (context: StylesContext) => Styles,
): () => Styles {
  const cache = new WeakMap<Layout, Map<Palette, Styles>>();

  function getStyles(layout: Layout, palette: Palette): Styles {
    const stylesByPalette = cache.get(layout) ?? new Map<Palette, Styles>();
    const styles = stylesByPalette.get(palette) ?? createStyles({ ...layout, palette });
    cache.set(layout, stylesByPalette.set(palette, styles));
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useLayout(), usePalette());
  };
}
