export { sampleArc } from "./arcSampling";
export { calculateDistanceToEdge, calculateOutlineArea, findOutlineCrossing } from "./outlineEdges";
export {
  findToolOrientation,
  MAX_OUTLINE_POINT_COUNT,
  measureOutline,
  mirrorOutline,
  normalizeOutline,
  rotateOutline,
  type MeasuredTool,
  type ToolOrientation,
} from "./outlineMeasurement";
export { findSeatingFaces, type SeatingFace } from "./seatingFaces";
export {
  buildTemplateTool,
  resolveTemplateParameters,
  TOOL_TEMPLATES,
  validateTemplateParameters,
  type TemplateParameter,
  type TemplateParameters,
  type TemplateTool,
  type TemplateViolation,
  type ToolTemplate,
} from "./templates";
export type { ToolGeometry } from "./toolGeometry";
