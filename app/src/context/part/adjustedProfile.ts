import { analyzePart, createPartDrawing, type StepParameters } from "@bendline/bending";

import {
  listBendLabels,
  type DimensionedProfile,
} from "../../common/drawings/profile/dimensionedProfile";
import { getSketchHeading } from "../../common/drawings/profile/roughProfile";
import type { TextContext } from "../../common/steps/describeIssue";
import type { AngleConvention } from "../../common/units/convertAngle";
import { formatNumber } from "../../common/units/formatQuantity";
import { LENGTH } from "../../common/units/quantities";
import type { SizedPart } from "./sizedPart";

/** The part as the blank in hand makes it, with its critical flanges highlighted. */
export function createAdjustedProfile(
  input: Pick<SizedPart, "part" | "material" | "tools">,
  stepParameters: readonly StepParameters[] | undefined,
  angleConvention: AngleConvention,
  { t, lengthUnit }: TextContext,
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
      angleConvention,
      t,
    ),
    dimensions: adjustment.flanges.map(({ lengthMm }, index) => ({
      text: formatNumber(lengthMm, LENGTH[lengthUnit]),
      isHighlighted: flanges[index].critical,
      hasError: lengthMm <= 0,
    })),
  };
}
