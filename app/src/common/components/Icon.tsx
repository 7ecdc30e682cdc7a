import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ComponentProps, type ReactNode } from "react";

import type { Palette } from "../theme/palette";
import { usePalette } from "../theme/themes";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

type Props = { name: IconName; size?: number; color?: keyof Palette };

/** Decorative: screen readers skip it. */
export const Icon = memo(function Icon({ name, size = 22, color = "text" }: Props): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
});
