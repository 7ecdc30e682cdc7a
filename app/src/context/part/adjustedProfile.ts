import { analyzePart, createPartDrawing, type StepParameters } from "@bendline/bending";
import type { TFunction } from "i18next";

import {
  listBendLabels,
  type DimensionedProfile,
} from "../../common/drawings/profile/dimensionedProfile";
import { getSketchHeading } from "../../common/drawings/profile/roughProfile";
import { formatNumber } from "../../common/units/formatQuantity";
import type { Quantity } from "../../common/units/quantities";
import type { SizedPart } from "./sizedPart";

/** The part as the blank in hand makes it, with its critical flanges highlighted. */
export function createAdjustedProfile(
  input: Pick<SizedPart, "part" | "material" | "tools">,
  stepParameters: readonly StepParameters[] | undefined,
  length: Quantity,
  t: TFunction,
): DimensionedProfile {
  const { flanges, sketch } = input.part;
  const { bends, adjustment } = analyzePart(input, stepParameters);
  return {
    drawing: createPartDrawing(input, {
      stepParameters,
      headingDeg: getSketchHeading(sketch),
      isAdjusted: true,
    }),
    bendLabels: listBendLabels(
      bends.map(({ angleDeg }) => angleDeg),
      t,
    ),
    dimensions: adjustment.flanges.map(({ lengthMm }, index) => ({
      text: formatNumber(lengthMm, length),
      isHighlighted: flanges[index].critical,
      hasError: lengthMm <= 0,
    })),
  };
}
