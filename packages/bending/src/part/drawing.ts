import { calculateBounds } from "../geometry/points";
import { advanceStation, getArcStation, offsetStation, type Station } from "../geometry/stations";
import type { Bounds, Flange, LengthReference, PartInput, Point } from "../records";
import { toRadians } from "../units";
import { resolveLengthReference } from "./lengthReferences";
import { resolvePart, type Bend, type Profile } from "./profile";
import {
  createSheetShape,
  getTurnSign,
  traceSheetPath,
  type PathLine,
  type SheetShape,
} from "./sheetPath";
import { selectDieOpenings, type DieChoice } from "./toolSelection";

export type FlangeDimension = {
  /**
   * The measured points, where the extension lines end. They can lie on different faces, so the
   * length is their distance along `direction`.
   */
  start: Point;
  end: Point;
  /** Unit vector along the flange. */
  direction: Point;
  /** Unit vector to the outside of the flange's bends; of its first bend when they are opposed. */
  normal: Point;
};

/** The middle of a bend's outer face, with the unit vector that points away from the part. */
export type BendMarker = { point: Point; normal: Point };

/** The finished part in millimetres, with +y up. */
export type PartDrawing = SheetShape & {
  /** Of `outline`. */
  bounds: Bounds;
  dimensions: FlangeDimension[];
  bendMarkers: BendMarker[];
};

export type PartDrawingOptions = {
  /** The active sequence, whose dies set the radii. */
  stepParameters?: readonly DieChoice[];
  /** Direction of flange 0, counter-clockwise from +x. Default: 0. */
  headingDeg?: number;
  /** Use the lengths adjusted to the blank. Default: the drawing's lengths. */
  isAdjusted?: boolean;
};

/** `sideSign` is +1 for the left of the heading and −1 for its right. */
function getNormal({ headingRad }: Station, sideSign: number): Point {
  return offsetStation({ x: 0, y: 0, headingRad }, sideSign);
}

/** `station` is where the flange meets the radius; `endSign` is +1 at its end, −1 at its start. */
function findMeasuredPoint(
  station: Station,
  endSign: number,
  bend: Bend,
  reference?: LengthReference,
): Point {
  const { angleDeg, insideRadiusMm, thicknessMm } = bend;
  const [alongMm, inwardMm] = {
    outside: [bend.setbackMm, -thicknessMm / 2],
    inside: [insideRadiusMm * Math.tan(toRadians(angleDeg) / 2), thicknessMm / 2],
    tangent: [insideRadiusMm + thicknessMm, insideRadiusMm + thicknessMm / 2],
  }[resolveLengthReference(reference, angleDeg)];
  return offsetStation(advanceStation(station, endSign * alongMm), getTurnSign(bend) * inwardMm);
}

function createDimension(
  { bends, thicknessMm }: Profile,
  flange: Flange,
  flangeIndex: number,
  { start, end }: PathLine,
): FlangeDimension {
  const outsideSign = -getTurnSign(bends[Math.max(0, flangeIndex - 1)]);
  const faceOffsetMm = (outsideSign * thicknessMm) / 2;
  return {
    start:
      flangeIndex > 0
        ? findMeasuredPoint(start, -1, bends[flangeIndex - 1], flange.startReference)
        : offsetStation(start, faceOffsetMm),
    end:
      flangeIndex < bends.length
        ? findMeasuredPoint(end, 1, bends[flangeIndex], flange.endReference)
        : offsetStation(end, faceOffsetMm),
    direction: { x: Math.cos(start.headingRad), y: Math.sin(start.headingRad) },
    normal: getNormal(start, outsideSign),
  };
}

export function createPartDrawing(input: PartInput, options: PartDrawingOptions = {}): PartDrawing {
  const resolved = resolvePart(input, selectDieOpenings(input, options.stepParameters).openingsMm);
  const profile = options.isAdjusted ? resolved.adjustedProfile : resolved.nominalProfile;
  const path = traceSheetPath(profile, profile.bends, toRadians(options.headingDeg ?? 0));
  const shape = createSheetShape(profile, path);
  return {
    ...shape,
    bounds: calculateBounds(shape.outline),
    dimensions: input.part.flanges.map((flange, index) =>
      createDimension(profile, flange, index, path.lines[index]),
    ),
    bendMarkers: path.arcs.map((arc, index) => {
      const middle = getArcStation(arc, 0.5);
      const outsideSign = -getTurnSign(profile.bends[index]);
      return {
        point: offsetStation(middle, (outsideSign * profile.thicknessMm) / 2),
        normal: getNormal(middle, outsideSign),
      };
    }),
  };
}
