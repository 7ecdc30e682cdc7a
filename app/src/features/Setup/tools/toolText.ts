import type { MeasuredTool, ToolTemplate } from "@bendline/bending";
import type { TFunction } from "i18next";

import { formatExactQuantity, formatShortLength } from "../../../common/units/formatQuantity";
import { ANGLE, type Quantity } from "../../../common/units/quantities";

export function formatToolSizes(
  tool: MeasuredTool,
  length: Quantity,
): Record<"angle" | "radius" | "opening", string> {
  return {
    angle: formatExactQuantity(tool.angleDeg, ANGLE),
    radius: formatShortLength(tool.dieShoulderRadiusMm ?? tool.tipRadiusMm, length),
    opening: formatShortLength(tool.dieOpeningMm ?? 0, length),
  };
}

/** `Gooseneck 85°`, `V16 85°` */
export function suggestToolName(
  t: TFunction,
  tool: MeasuredTool & { template: ToolTemplate },
  length: Quantity,
): string {
  return t(`setup.tools.names.${tool.template}`, formatToolSizes(tool, length));
}
