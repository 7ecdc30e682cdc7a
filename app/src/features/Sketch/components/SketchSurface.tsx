import type { Point } from "@bendline/bending";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GestureArea } from "../../../common/components/GestureArea";
import { listTurns } from "../../../common/drawings/polyline";
import { isTypedLength } from "../../../common/drawings/profile/roughProfile";
import { ShapesSvg } from "../../../common/drawings/ShapesSvg";
import { projectPoints } from "../../../common/drawings/viewport";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { formatExactQuantity, formatNumber } from "../../../common/units/formatQuantity";
import { ANGLE } from "../../../common/units/quantities";
import { useUnits } from "../../../common/units/UnitsProvider";
import { useOpenPart } from "../../../context/part/OpenPartProvider";
import { useSketchGesture } from "../hooks/useSketchGesture";
import { useSketchViewport } from "../hooks/useSketchViewport";
import type { SketchRefusal } from "../sketchEdits";
import { buildSketchShapes } from "../sketchShapes";

type Props = {
  points: Point[];
  size: Size;
  onChange: (points: Point[]) => void;
  onRefusal: (refusal: SketchRefusal) => void;
};

/** The bend at the fixed end of the segment that is being dragged. */
function describeDraggedBend(
  points: Point[],
  vertexIndex: number,
  t: TFunction,
): string | undefined {
  const turnDeg = listTurns(points).at(Math.max(vertexIndex - 2, 0));
  if (turnDeg === undefined) return undefined;
  return t(`part.bend.${turnDeg > 0 ? "up" : "down"}`, {
    angle: formatExactQuantity(Math.abs(turnDeg), ANGLE),
  });
}

export function SketchSurface({ points, size, onChange, onRefusal }: Props): ReactNode {
  const { t } = useTranslation();
  const { length } = useUnits();
  const { flanges } = useOpenPart().content;
  const viewport = useSketchViewport(points, size);
  const { gesture, preview } = useSketchGesture({ points, viewport, onChange, onRefusal });
  const lengthTexts = flanges.map(({ lengthMm }) =>
    isTypedLength(lengthMm) ? formatNumber(lengthMm, length) : undefined,
  );
  const activeVertex = preview && {
    index: preview.vertexIndex,
    angleText: describeDraggedBend(preview.points, preview.vertexIndex, t),
  };
  const viewPoints = projectPoints(preview?.points ?? points, viewport);

  return (
    <>
      <ShapesSvg size={size} shapes={buildSketchShapes(viewPoints, lengthTexts, activeVertex)} />
      <GestureArea gesture={gesture} />
    </>
  );
}
