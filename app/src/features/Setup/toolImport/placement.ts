import {
  findToolOrientation,
  measureOutline,
  mirrorOutline,
  rotateOutline,
  type MeasuredTool,
  type Point,
  type ToolOrientation,
} from "@bendline/bending";

import { isToolSize, scaleOutline, type DrawingUnit } from "../dxf/drawingUnits";
import { calculateSize } from "../dxf/findGap";
import type { ToolOutline } from "../dxf/importDxf";

/** The user's choices that turn a drawn outline into a tool in the machine frame. */
export type Placement = ToolOrientation & {
  outline: ToolOutline;
  unit: DrawingUnit;
  isMirrored: boolean;
  /** Which V of a die that has several. */
  featureIndex: number;
};

export type PlacedOutline = {
  /** As the placement turns it, whether or not it is then a tool. */
  points: Point[];
  /** One for each tip or V that is in working position. */
  tools: MeasuredTool[];
  hasToolSize: boolean;
};

export function createPlacement(outline: ToolOutline): Placement {
  return {
    outline,
    unit: outline.unit,
    ...outline.orientation,
    isMirrored: false,
    featureIndex: 0,
  };
}

/** A quarter turn clockwise as displayed, which is counter-clockwise before the mirroring. */
export function rotatePlacement(placement: Placement): Placement {
  return {
    ...placement,
    rotationDeg: placement.rotationDeg + (placement.isMirrored ? 90 : -90),
    featureIndex: 0,
  };
}

/** Also turns the outline to where it works as `kind`, if it does anywhere. */
export function changePlacementKind(placement: Placement, kind: Placement["kind"]): Placement {
  const points = scaleOutline(placement.outline.points, placement.outline.unit);
  return {
    ...placement,
    kind,
    featureIndex: 0,
    ...(points && findToolOrientation(points, [kind])),
  };
}

export function applyPlacement(placement: Placement): PlacedOutline {
  const { outline, unit, rotationDeg, isMirrored } = placement;
  const applyMirror = (points: Point[]): Point[] => (isMirrored ? mirrorOutline(points) : points);
  const scaled = isToolSize(calculateSize(outline.points), unit)
    ? scaleOutline(outline.points, unit)
    : undefined;
  return {
    points: applyMirror(rotateOutline(outline.points, rotationDeg)),
    tools: (scaled ? measureOutline(scaled, placement) : []).map((tool) => ({
      ...tool,
      profilePolygon: applyMirror(tool.profilePolygon),
    })),
    hasToolSize: scaled !== undefined,
  };
}
