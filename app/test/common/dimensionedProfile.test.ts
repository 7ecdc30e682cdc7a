import { createPartDrawing } from "@bendline/bending";
import fc from "fast-check";

import {
  advancePoint,
  calculateDistance,
  calculateHeading,
} from "../../src/common/drawings/polyline";
import { buildDimensionedProfile } from "../../src/common/drawings/profile/dimensionedProfile";
import { DRAWING_PALETTE } from "../../src/common/theme/palette";
import { createMaterial } from "../support/recordFactories";

const flangeLists = fc.array(
  fc.record({
    lengthMm: fc.oneof(fc.integer({ min: 10, max: 120 }), fc.integer({ min: 10, max: 2000 })),
    bendAngleDeg: fc.constantFrom(15, 45, 90, 90, 135),
    direction: fc.constantFrom("up", "down"),
  }),
  { minLength: 2, maxLength: 12, size: "max" },
);

function buildLayout(flanges, size) {
  const drawing = createPartDrawing({
    part: { thicknessMm: 2, flanges },
    material: createMaterial(),
    tools: [],
  });
  const dimensions = flanges.map(({ lengthMm }) => ({ text: lengthMm.toFixed(2) }));
  return buildDimensionedProfile({ drawing, dimensions, bendLabels: [] }, size);
}

function doBoxesIntersect(first, second) {
  return (
    Math.abs(first.center.x - second.center.x) < (first.width + second.width) / 2 &&
    Math.abs(first.center.y - second.center.y) < (first.height + second.height) / 2
  );
}

/** Points at most 2 px apart along the drawn outline of the sheet. */
function sampleOutline(shapes) {
  const { d } = shapes.find(({ fill }) => fill === DRAWING_PALETTE.part);
  const points = [...d.matchAll(/([\d.-]+) ([\d.-]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    return Array.from({ length: Math.ceil(calculateDistance(start, end) / 2) }, (_, step) =>
      advancePoint(start, calculateHeading(start, end), 2 * step),
    );
  });
}

describe.each([
  ["tablet", { width: 760, height: 516 }],
  ["phone", { width: 366, height: 210 }],
])("dimension labels on a %s", (_, size) => {
  function assertLayouts(checkLayout) {
    fc.assert(
      fc.property(flangeLists, (flanges) => checkLayout(buildLayout(flanges, size))),
      { seed: 1, numRuns: 200 },
    );
  }

  it("exist for every flange", () => {
    assertLayouts(({ labelBoxes }) => expect(labelBoxes).not.toContain(undefined));
  });

  it("never overlap each other", () => {
    assertLayouts(({ labelBoxes }) => {
      expect(
        labelBoxes.filter((box) =>
          labelBoxes.some((other) => other !== box && doBoxesIntersect(box, other)),
        ),
      ).toEqual([]);
    });
  });

  it("never overlap the part", () => {
    assertLayouts(({ labelBoxes, shapes }) => {
      expect(
        sampleOutline(shapes).filter((center) =>
          labelBoxes.some((box) => doBoxesIntersect(box, { center, width: 0, height: 0 })),
        ),
      ).toEqual([]);
    });
  });
});
