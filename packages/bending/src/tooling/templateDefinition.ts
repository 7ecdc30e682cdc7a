import type { ToolGeometry } from "./toolGeometry";

export type ParameterRange = { min: number; max: number };

export type TemplateDefinition<Parameter extends string> = {
  /** Each parameter's range regardless of the others, in display order. */
  ranges: Record<Parameter, ParameterRange>;
  defaults: Record<Parameter, number>;
  /** Lower bounds that depend on other parameters. With `ranges` they keep the outline simple. */
  calculateMinimums: (parameters: Record<Parameter, number>) => Partial<Record<Parameter, number>>;
  /** Returns a counter-clockwise outline in the machine frame, not yet rounded. */
  buildGeometry: (parameters: Record<Parameter, number>) => ToolGeometry;
};

/** The shortest straight face that a template leaves between two features. */
export const MIN_FACE_LENGTH_MM = 0.1;
export const TOOL_HEIGHT_RANGE_MM: ParameterRange = { min: 10, max: 600 };
/** A third of the overlap that counts as a collision; more points only slow the planner. */
export const TEMPLATE_CHORD_TOLERANCE_MM = 0.05;
