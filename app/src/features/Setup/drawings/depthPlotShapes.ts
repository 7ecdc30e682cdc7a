import { calculateBounds, createDepthCurve, type Point } from "@bendline/bending";

import { createLabel } from "../../../common/drawings/labels";
import { buildPolylinePath, type Paint, type Shape } from "../../../common/drawings/shapes";
import { DRAWING_PALETTE } from "../../../common/theme/palette";
import { convertAngle } from "../../../common/units/convertAngle";
import type { TestBendGroup } from "../testBends/groupTestBends";
import { type DrawingContext } from "./annotations";

const MARGIN = { left: 48, right: 22, top: 36, bottom: 46 };
const MIN_TICK_SPACING = { x: 60, y: 36 };
const LEGEND_ROW_HEIGHT = 20;
const CURVE_PAINTS = {
  calculated: { stroke: DRAWING_PALETTE.secondaryText, strokeWidth: 2, strokeDasharray: "5 6" },
  corrected: { stroke: DRAWING_PALETTE.part, strokeWidth: 3 },
} satisfies Record<string, Paint>;

/** About `maxCount` multiples of 1, 2 or 5 times a power of ten that span [min, max]. */
function createTicks(min: number, max: number, maxCount: number): number[] {
  const minStep = (max - min || 1) / Math.max(2, maxCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const length = Math.max(2, Math.ceil(max / step) - firstIndex + 1);
  return Array.from({ length }, (_, index) => Number(((firstIndex + index) * step).toPrecision(6)));
}

function createMarker({ x, y }: Point, isEffective: boolean): Shape {
  if (isEffective)
    return {
      kind: "circle",
      cx: x,
      cy: y,
      r: 7,
      fill: DRAWING_PALETTE.highlight,
      stroke: DRAWING_PALETTE.canvas,
      strokeWidth: 2,
    };
  return {
    kind: "path",
    d: `M${x - 5} ${y - 5}l10 10m0 -10l-10 10`,
    stroke: DRAWING_PALETTE.text,
    strokeWidth: 2,
  };
}

/** Plots depth against angle: both curves, a dot for each test bend in use, a cross for others. */
export function createDepthPlotShapes(
  { t, length, size }: DrawingContext,
  group: TestBendGroup,
): Shape[] {
  const toDataPoint = (bendAngleDeg: number, depthMm: number): Point => ({
    x: convertAngle(bendAngleDeg, group.machine.angleConvention),
    y: depthMm / length.scale,
  });
  const depths = createDepthCurve(group, group.effective);
  const curves = (["calculated", "corrected"] as const)
    .map((name) => ({
      name,
      points: depths.flatMap(({ bendAngleDeg, [`${name}DepthMm` as const]: depthMm }) =>
        depthMm === null ? [] : toDataPoint(bendAngleDeg, depthMm),
      ),
    }))
    .filter(({ points }) => points.length > 0);
  const markers = group.entries.map(({ testBend }) =>
    toDataPoint(testBend.measuredBendAngleDeg, testBend.depthMm),
  );

  const [left, right] = [MARGIN.left, size.width - MARGIN.right];
  const [top, bottom] = [MARGIN.top, size.height - MARGIN.bottom];
  const { minX, maxX, maxY } = calculateBounds([
    ...markers,
    ...curves.flatMap(({ points }) => points),
  ]);
  const xTicks = createTicks(minX, maxX, (right - left) / MIN_TICK_SPACING.x);
  const yTicks = createTicks(0, maxY, (bottom - top) / MIN_TICK_SPACING.y);
  const getFraction = (value: number, ticks: number[]): number =>
    (value - ticks[0]) / (ticks[ticks.length - 1] - ticks[0]);
  const projectX = (x: number): number => left + (right - left) * getFraction(x, xTicks);
  const projectY = (y: number): number => bottom - (bottom - top) * getFraction(y, yTicks);
  const project = ({ x, y }: Point): Point => ({ x: projectX(x), y: projectY(y) });
  const gridLines = [
    ...xTicks.map((x) => `M${projectX(x)} ${top}V${bottom}`),
    ...yTicks.map((y) => `M${left} ${projectY(y)}H${right}`),
  ];
  const { secondaryText } = DRAWING_PALETTE;

  return [
    { kind: "path", d: gridLines.join(""), stroke: DRAWING_PALETTE.grid },
    ...xTicks.map((x) =>
      createLabel(`${x}°`, { x: projectX(x), y: bottom + 13 }, "middle", secondaryText),
    ),
    ...yTicks.map((y) =>
      createLabel(String(y), { x: left - 8, y: projectY(y) }, "end", secondaryText),
    ),
    createLabel(t("setup.testBends.depthAxis", { unit: length.symbol }), { x: 14, y: 16 }, "start"),
    createLabel(
      t(`setup.machines.choices.${group.machine.angleConvention}`),
      { x: (left + right) / 2, y: size.height - 14 },
      "middle",
    ),
    ...curves.flatMap(({ name, points }, index): Shape[] => {
      // Both curves stay below the middle of the top edge, whichever way the angle runs.
      const legend = { x: (left + right) / 2 - 20, y: top + (index + 0.5) * LEGEND_ROW_HEIGHT };
      return [
        { kind: "path", d: buildPolylinePath(points.map(project)), ...CURVE_PAINTS[name] },
        { kind: "path", d: `M${legend.x - 36} ${legend.y}h28`, ...CURVE_PAINTS[name] },
        createLabel(t(`setup.testBends.${name}`), legend, "start"),
      ];
    }),
    ...markers.map((point, index) =>
      createMarker(project(point), group.entries[index].status === "effective"),
    ),
  ];
}
