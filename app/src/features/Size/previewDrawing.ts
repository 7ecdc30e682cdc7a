import { createPartDrawing, type PartDrawing } from "@bendline/bending";

import {
  estimateBendAngles,
  estimateLengths,
  getSketchHeading,
  PREVIEW_MATERIAL,
} from "../../common/drawings/profile/roughProfile";
import type { OpenPart } from "../../context/part/OpenPartProvider";
import { sizeSchema } from "../../context/part/partSchema";

/** Without a valid thickness, the sheet is drawn at this fraction of its longest flange. */
const PREVIEW_THICKNESS_RATIO = 0.02;

/** Draws a part whose sizes may be incomplete, with estimates in place of the missing ones. */
export function createPreviewDrawing({
  content,
  material,
  tools,
  activeSequence,
}: OpenPart): PartDrawing {
  const lengthsMm = estimateLengths(content);
  const anglesDeg = estimateBendAngles(content);
  const thicknessMm = sizeSchema.shape.thicknessMm.safeParse(content.thicknessMm).data;
  const part = {
    thicknessMm: thicknessMm ?? PREVIEW_THICKNESS_RATIO * Math.max(...lengthsMm),
    insideRadiusOverrideMm:
      sizeSchema.shape.insideRadiusOverrideMm.safeParse(content.insideRadiusOverrideMm).data ??
      undefined,
    flanges: content.flanges.map((flange, index) => ({
      ...flange,
      lengthMm: lengthsMm[index],
      bendAngleDeg: anglesDeg[index],
    })),
  };
  return createPartDrawing(
    { part, material: material ?? PREVIEW_MATERIAL, tools: thicknessMm === undefined ? [] : tools },
    { stepParameters: activeSequence?.steps, headingDeg: getSketchHeading(content.sketch) },
  );
}
