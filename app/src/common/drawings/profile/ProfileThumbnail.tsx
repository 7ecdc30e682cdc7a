import { calculateBounds, type Point } from "@bendline/bending";
import type { ReactNode } from "react";

import type { Size } from "../../layout/useMeasuredSize";
import { DRAWING_PALETTE } from "../../theme/palette";
import { buildPolylinePath } from "../shapes";
import { Thumbnail } from "../Thumbnail";
import { fitViewport, projectPoints } from "../viewport";
import { estimateLengths, traceProfile, type RoughProfile } from "./roughProfile";

const PADDING = 11;

export function PolylineThumbnail({
  points,
  size,
}: {
  points: readonly Point[];
  size: Size;
}): ReactNode {
  const viewport = fitViewport(calculateBounds(points), size, PADDING);
  const d = buildPolylinePath(projectPoints(points, viewport));
  return (
    <Thumbnail
      size={size}
      shapes={[{ kind: "path", d, stroke: DRAWING_PALETTE.part, strokeWidth: 3 }]}
    />
  );
}

export function ProfileThumbnail({
  profile,
  size,
}: {
  profile: RoughProfile;
  size: Size;
}): ReactNode {
  return <PolylineThumbnail points={traceProfile(profile, estimateLengths(profile))} size={size} />;
}
