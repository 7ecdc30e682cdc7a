import type { Point } from "@bendline/bending";

export type DxfErrorCode =
  | "tooLarge"
  | "dwgFile"
  | "binaryDxf"
  | "notDxf"
  | "damaged"
  | "tooComplex"
  | "noGeometry"
  | "spline"
  | "openOutline"
  | "crossedOutline"
  | "noTool";

/** Where the drawing is at fault, in the drawing's own coordinates. */
export type DxfErrorLocation = { paths: Point[][]; markers: Point[] };

export class DxfError extends Error {
  readonly code: DxfErrorCode;
  readonly location?: DxfErrorLocation;

  constructor(code: DxfErrorCode, location?: DxfErrorLocation) {
    super(`DXF import failed with code ${code}`);
    this.code = code;
    this.location = location;
  }
}
