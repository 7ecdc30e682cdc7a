import { getOutlineEdges } from "./outlineEdges";
import { FACE_TOLERANCE_MM, roundMeasuredLength, type ToolGeometry } from "./toolGeometry";

/** The horizontal edges at one height that face the ram (on a punch) or the table (on a die). */
export type SeatingFace = {
  /** The tool's working height if it seats here. */
  heightMm: number;
  spans: { minX: number; maxX: number }[];
};

const MIN_SEAT_WIDTH_MM = 1;
const MIN_WORKING_HEIGHT_MM = 5;

/** Lists the faces on which a tool in the machine frame could seat, by rising working height. */
export function findSeatingFaces(
  tool: Pick<ToolGeometry, "kind" | "profilePolygon">,
): SeatingFace[] {
  // On a counter-clockwise outline, an edge that faces up runs toward -x.
  const sign = tool.kind === "punch" ? 1 : -1;
  const faces: SeatingFace[] = [];
  for (const { start, end } of getOutlineEdges(tool.profilePolygon)) {
    const heightMm = roundMeasuredLength(sign * start.y);
    const isLevel = Math.abs(end.y - start.y) <= FACE_TOLERANCE_MM;
    const widthMm = sign * (start.x - end.x);
    if (!isLevel || widthMm < MIN_SEAT_WIDTH_MM || heightMm < MIN_WORKING_HEIGHT_MM) continue;

    const span = { minX: Math.min(start.x, end.x), maxX: Math.max(start.x, end.x) };
    const face = faces.find((other) => Math.abs(other.heightMm - heightMm) <= FACE_TOLERANCE_MM);
    if (face) face.spans.push(span);
    else faces.push({ heightMm, spans: [span] });
  }
  return faces.sort((a, b) => a.heightMm - b.heightMm);
}
