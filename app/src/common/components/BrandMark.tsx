import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { LIGHT_PALETTE } from "../theme/palette";

type Props = { size: number };

export function BrandMark({ size }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={LIGHT_PALETTE.primary} />
      <Path
        d="M9 32h8V16h14v16h8"
        fill="none"
        stroke={LIGHT_PALETTE.onPrimary}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
