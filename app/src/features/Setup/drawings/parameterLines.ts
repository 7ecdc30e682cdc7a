import {
  findSeatingFaces,
  toRadians,
  type MeasuredTool,
  type Point,
  type TemplateParameter,
} from "@bendline/bending";

export type DrawnTool = MeasuredTool & {
  heightMm?: number;
  templateParameters?: Record<string, number>;
};
type Line = [Point, Point];

const FLANK_LINE_LENGTH_MM = 25;

function createHorizontalLine(startX: number, endX: number, y: number): Line {
  return [
    { x: startX, y },
    { x: endX, y },
  ];
}

function createCenteredLine(widthMm: number, y: number): Line {
  return createHorizontalLine(-widthMm / 2, widthMm / 2, y);
}

function createVerticalLine(x: number, startY: number, endY: number): Line {
  return [
    { x, y: startY },
    { x, y: endY },
  ];
}

function createFlankLines({ angleDeg, dieOpeningMm = 0 }: DrawnTool): Line[] {
  const halfAngleRad = toRadians(angleDeg / 2);
  const apex = { x: 0, y: -dieOpeningMm / 2 / Math.tan(halfAngleRad) };
  const lengthMm =
    dieOpeningMm > 0 ? dieOpeningMm / 2 / Math.sin(halfAngleRad) : FLANK_LINE_LENGTH_MM;
  return [-1, 1].map((side) => [
    apex,
    { x: side * lengthMm * Math.sin(halfAngleRad), y: apex.y + lengthMm * Math.cos(halfAngleRad) },
  ]);
}

/** The lines, in the machine frame, along which a template's parameter is measured. */
export function getParameterLines(tool: DrawnTool, parameter: TemplateParameter): Line[] {
  const { heightMm = 0, dieOpeningMm = 0, templateParameters: sizes = {} } = tool;
  const throatY =
    tool.profilePolygon.find(({ x }) => Math.abs(x - sizes.throatDepthMm) < 0.001)?.y ?? 0;
  switch (parameter) {
    case "angleDeg":
      return createFlankLines(tool);
    case "bladeWidthMm":
      return [createCenteredLine(sizes.bladeWidthMm, sizes.bladeHeightMm)];
    case "bladeHeightMm":
      return [createVerticalLine(sizes.bladeWidthMm / 2 + 4, 0, sizes.bladeHeightMm)];
    case "shankWidthMm":
      return findSeatingFaces(tool).flatMap(({ spans }) =>
        spans.map(({ minX, maxX }) => createHorizontalLine(minX, maxX, heightMm)),
      );
    case "noseWidthMm":
      return [createHorizontalLine(-sizes.noseWidthMm, 0, 0)];
    case "throatDepthMm":
      return [createHorizontalLine(0, sizes.throatDepthMm, throatY)];
    case "neckWidthMm":
      return [
        createHorizontalLine(sizes.throatDepthMm, sizes.throatDepthMm + sizes.neckWidthMm, throatY),
      ];
    case "dieOpeningMm":
      return [createCenteredLine(dieOpeningMm, 0)];
    case "bodyWidthMm":
      return [createCenteredLine(sizes.bodyWidthMm, 0.85 * (sizes.baseHeightMm - heightMm))];
    case "baseWidthMm":
      return [createCenteredLine(sizes.baseWidthMm, sizes.baseHeightMm / 2 - heightMm)];
    case "baseHeightMm":
      return [createVerticalLine(-sizes.baseWidthMm / 2, -heightMm, sizes.baseHeightMm - heightMm)];
    // These three have a label on the drawing at all times.
    case "heightMm":
    case "tipRadiusMm":
    case "dieShoulderRadiusMm":
      return [];
  }
}
