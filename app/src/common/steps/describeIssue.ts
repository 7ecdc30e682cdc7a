import type { Issue } from "@bendline/bending";
import type { TFunction } from "i18next";

import type { Machine } from "../../services/api/records";
import { formatExactQuantity, formatQuantity } from "../units/formatQuantity";
import {
  ANGLE,
  FORCE,
  LENGTH,
  LINEAR_LOAD,
  PROGRAM_ANGLE,
  type LengthUnit,
} from "../units/quantities";

export type TextContext = { t: TFunction; lengthUnit: LengthUnit };

export function describeIssue(
  issue: Issue,
  { forceUnit = "tonne" }: Machine,
  { t, lengthUnit }: TextContext,
): string {
  function formatLength(lengthMm: number | null): string {
    return formatQuantity(lengthMm ?? 0, LENGTH[lengthUnit]);
  }

  switch (issue.code) {
    case "collision":
      return t(`steps.issues.${issue.strokeAngleDeg === 0 ? "loadingCollision" : "collision"}`, {
        number: issue.flangeIndex + 1,
        obstacle: t(`steps.issues.obstacles.${issue.obstacle}`),
      });
    case "shortFlange":
    case "insufficientShoulderSupport":
      return t(`steps.issues.${issue.code}`, {
        number: issue.flangeIndex + 1,
        length: formatLength(issue.lengthMm),
        minLength: formatLength(issue.minLengthMm),
      });
    case "angleUnreachable":
      return t("steps.issues.angleUnreachable", {
        angle: formatQuantity(issue.requiredInsideAngleDeg, PROGRAM_ANGLE),
        toolKind: t(`steps.issues.obstacles.${issue.toolKind}`),
        toolAngle: formatExactQuantity(issue.toolAngleDeg, ANGLE),
      });
    case "depthOutOfRange":
      return t(`steps.issues.depthOutOfRange.${issue.reason}`);
    case "dieOpeningOutOfRange":
      return t("steps.issues.dieOpeningOutOfRange", {
        opening: formatLength(issue.dieOpeningMm),
        minOpening: formatLength(issue.minOpeningMm),
        maxOpening: formatLength(issue.maxOpeningMm),
      });
    case "insideRadiusTooLarge":
      return t("steps.issues.insideRadiusTooLarge", {
        radius: formatLength(issue.insideRadiusMm),
        maxRadius: formatLength(Math.max(issue.maxInsideRadiusMm, 0)),
      });
    case "gaugeUnreachable":
      return t(`steps.issues.gaugeUnreachable.${issue.reason}`, {
        required: formatLength(issue.requiredMm),
        limit: formatLength(issue.limitMm),
      });
    case "machineOverload":
      return t("steps.issues.machineOverload", {
        force: formatQuantity(issue.forceKn, FORCE[forceUnit]),
        maxForce: formatQuantity(issue.maxForceKn, FORCE[forceUnit]),
      });
    case "toolOverload":
      return t("steps.issues.toolOverload", {
        toolKind: t(`steps.issues.obstacles.${issue.toolKind}`),
        force: formatQuantity(issue.forceKnPerM, LINEAR_LOAD[forceUnit]),
        maxForce: formatQuantity(issue.maxLoadKnPerM, LINEAR_LOAD[forceUnit]),
      });
    case "punchRadiusTooLarge":
      return t("steps.issues.punchRadiusTooLarge", {
        punchRadius: formatLength(issue.punchRadiusMm),
        radius: formatLength(issue.insideRadiusMm),
      });
    case "unstableGauge":
      return t("steps.issues.unstableGauge", { number: issue.flangeIndex + 1 });
    case "missingTools":
      return t("steps.issues.missingTools");
    case "staleSequence":
      return t(`steps.issues.staleSequence.${issue.reason}`);
    case "blankLengthMismatch":
      return t("steps.issues.blankLengthMismatch", {
        difference: formatLength(Math.abs(issue.differenceMm)),
      });
  }
}
