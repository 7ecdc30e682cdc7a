import { advancePoint, listSegmentLengths, listTurns } from "../../../src/common/drawings/polyline";
import {
  appendVertex,
  deriveFlanges,
  getSketchPoints,
  moveVertex,
} from "../../../src/features/Sketch/sketchEdits";
import { createFlanges } from "../../support/recordFactories";

const MIN_LENGTH = 10;
const CORNER = [
  { x: 0, y: 0 },
  { x: 100, y: 0 },
  { x: 100, y: 100 },
];

describe("appendVertex", () => {
  it("snaps the turn to a multiple of 15°", () => {
    const { points } = appendVertex(CORNER.slice(0, 2), { x: 150, y: 56 }, MIN_LENGTH);

    expect(listTurns(points)).toEqual([expect.closeTo(45)]);
  });

  it("extends the last segment when the tap continues straight", () => {
    const { points } = appendVertex(CORNER, { x: 103, y: 180 }, MIN_LENGTH);

    expect(listSegmentLengths(points)).toEqual([100, expect.closeTo(180)]);
  });

  it.each([
    ["doublesBack", { x: 102, y: 30 }],
    ["tooShort", { x: 104, y: 100 }],
  ])("refuses with %s", (refusal, target) => {
    expect(appendVertex(CORNER, target, MIN_LENGTH)).toEqual({ refusal });
  });

  it("refuses a 13th segment", () => {
    const zigzag = Array.from({ length: 13 }, (_, index) => ({
      x: 50 * index,
      y: 50 * (index % 2),
    }));

    expect(appendVertex(zigzag, { x: 650, y: 50 }, MIN_LENGTH)).toEqual({
      refusal: "tooManySegments",
    });
  });
});

describe("moveVertex", () => {
  it("keeps every angle when a vertex moves along its segment", () => {
    const points = moveVertex(CORNER, 1, { x: 160, y: 4 }, MIN_LENGTH);

    expect(points[2]).toEqual({ x: expect.closeTo(160), y: expect.closeTo(100) });
  });

  it("refuses a position that removes a bend", () => {
    expect(moveVertex(CORNER, 2, { x: 200, y: 2 }, MIN_LENGTH)).toBeUndefined();
  });
});

describe("deriveFlanges", () => {
  it("keeps typed lengths and angles when a segment is added", () => {
    const flanges = createFlanges([25, 40], [-72.5]);
    const typedPoints = getSketchPoints({ sketch: CORNER, flanges });
    const { points } = appendVertex(typedPoints, advancePoint(typedPoints[2], 20, 80), MIN_LENGTH);

    expect(deriveFlanges(points, flanges)).toMatchObject([
      { lengthMm: 25, bendAngleDeg: 72.5, direction: "down" },
      { lengthMm: 40, bendAngleDeg: 90, direction: "up" },
      { lengthMm: null },
    ]);
  });
});
