import {
  MAX_BEND_ANGLE_DEG,
  MAX_FLANGE_COUNT,
  MAX_THICKNESS_MM,
  MIN_BEND_ANGLE_DEG,
  MIN_FLANGE_COUNT,
  MIN_THICKNESS_MM,
} from "@bendline/bending";
import { z } from "zod";

// Each message in this file is a key of `part.fieldErrors`.

/** The server's limit for a length. */
export const MAX_LENGTH_MM = 100_000;

const lengthSchema = z
  .number("lengthRequired")
  .positive("lengthNotPositive")
  .max(MAX_LENGTH_MM, "lengthTooLarge");

const referenceSchema = z.enum(["outside", "inside", "tangent"]).optional();

const flangeSchema = z.object({
  lengthMm: lengthSchema,
  bendAngleDeg: z
    .number("angleRequired")
    .min(MIN_BEND_ANGLE_DEG, "angleRange")
    .max(MAX_BEND_ANGLE_DEG, "angleRange")
    .optional(),
  direction: z.enum(["up", "down"]),
  critical: z.boolean(),
  startReference: referenceSchema,
  endReference: referenceSchema,
});

/** The values of the Size step. */
export const sizeSchema = z.object({
  materialId: z.string("material"),
  thicknessMm: z
    .number("thicknessRequired")
    .min(MIN_THICKNESS_MM, "thicknessRange")
    .max(MAX_THICKNESS_MM, "thicknessRange"),
  insideRadiusOverrideMm: z
    .number()
    .nonnegative("radiusNegative")
    .max(MAX_LENGTH_MM, "lengthTooLarge")
    .nullable(),
  bendLengthMm: lengthSchema.nullable(),
  flanges: z.array(flangeSchema).min(MIN_FLANGE_COUNT).max(MAX_FLANGE_COUNT),
});

export const blankLengthSchema = lengthSchema.nullable();
