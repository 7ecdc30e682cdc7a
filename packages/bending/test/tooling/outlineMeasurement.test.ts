import fc from "fast-check";

import {
  buildTemplateTool,
  findSeatingFaces,
  findToolOrientation,
  measureOutline,
  mirrorOutline,
  normalizeOutline,
  rotateOutline,
  sampleArc,
} from "../../src/tooling";
import { generateTemplateTools } from "./templateTools";

function parsePoints(text) {
  return text.split(" ").map((pair) => {
    const [x, y] = pair.split(",").map(Number);
    return { x, y };
  });
}

function measurePoints(points) {
  const outline = normalizeOutline(points);
  const orientation = findToolOrientation(outline);
  return orientation ? measureOutline(outline, orientation) : [];
}

function createNose(radius, sweepRad, chordCount) {
  const startRad = -(Math.PI + sweepRad) / 2;
  return sampleArc({ center: { x: 0, y: radius }, radius, startRad, sweepRad }, chordCount);
}

const getSeatHeights = (tool) => findSeatingFaces(tool).map(({ heightMm }) => heightMm);

describe("measureOutline", () => {
  it("recovers a template's numbers at any position, rotation and handedness", () => {
    fc.assert(
      fc.property(
        generateTemplateTools(0.5, 2),
        fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.constantFrom(17.33, 123.47, 301.71)),
        fc.boolean(),
        (tool, rotationDeg, isMirrored) => {
          const outline = isMirrored ? mirrorOutline(tool.profilePolygon) : tool.profilePolygon;
          const drawn = rotateOutline(outline, rotationDeg).map(({ x, y }) => ({
            x: x + 310,
            y: y - 75,
          }));

          const [measured] = measurePoints(drawn.reverse());

          expect(measured.kind).toBe(tool.kind);
          expect(Math.abs(measured.angleDeg - tool.angleDeg)).toBeLessThan(0.21);
          expect(measured.tipRadiusMm).toBeCloseTo(tool.tipRadiusMm, 1);
          expect(measured.dieOpeningMm ?? 0).toBeCloseTo(tool.dieOpeningMm ?? 0, 1);
          expect(measured.dieShoulderRadiusMm ?? 0).toBeCloseTo(tool.dieShoulderRadiusMm ?? 0, 1);
          expect(getSeatHeights(measured).at(-1)).toBeCloseTo(tool.heightMm, 2);
        },
      ),
      { seed: 2, numRuns: 500 },
    );
  });

  it("moves the tip of a punch to the origin", () => {
    const [punch] = measurePoints(parsePoints("100,50 105,55 105,130 95,130 95,55"));

    expect(punch).toMatchObject({ kind: "punch", angleDeg: 90, tipRadiusMm: 0 });
    expect(punch.profilePolygon).toContainEqual({ x: 0, y: 0 });
  });

  it("takes the angle at the tip, not of a longer taper above it", () => {
    const [punch] = measurePoints(parsePoints("0,0 1,1 10,60 10,90 -10,90 -10,60 -1,1"));

    expect(punch.angleDeg).toBe(90);
  });

  it("doubles the flatter flank of an asymmetric tip", () => {
    const [punch] = measurePoints(parsePoints("0,0 10,10 10,90 -5,90 -5,20"));

    expect(punch.angleDeg).toBe(90);
  });

  it("gives a narrow flat tip the radius that meets its flanks at the same width", () => {
    const [punch] = measurePoints(parsePoints("-0.5,0 0.5,0 5.5,5 5.5,80 -5.5,80 -5.5,5"));

    expect(punch).toMatchObject({ angleDeg: 90, tipRadiusMm: 0.705 });
  });

  it("measures a round nose with parallel sides", () => {
    const [punch] = measurePoints([...createNose(10, Math.PI, 36), ...parsePoints("10,90 -10,90")]);

    expect(punch).toMatchObject({ angleDeg: 1, tipRadiusMm: 10 });
  });

  it("limits a radius that ends in corners to the angle of its end tangents", () => {
    const [punch] = measurePoints([
      ...createNose(20, Math.PI / 3, 12),
      ...parsePoints("10,90 -10,90"),
    ]);

    expect(punch).toMatchObject({ angleDeg: 120, tipRadiusMm: 20 });
  });

  it("measures a V above a relief slot", () => {
    const [die] = measurePoints(
      parsePoints("-10,0 -3,0 -1,-2 -1,-6 1,-6 1,-2 3,0 10,0 10,-50 -10,-50"),
    );

    expect(die).toMatchObject({
      kind: "die",
      angleDeg: 90,
      dieOpeningMm: 6,
      dieShoulderRadiusMm: 0,
    });
  });

  it("returns each V of a two-V die, centred on that V", () => {
    const dies = measurePoints(parsePoints("0,0 4,0 8,-4 12,0 30,0 36,-6 42,0 46,0 46,-40 0,-40"));

    expect(dies.map(({ dieOpeningMm }) => dieOpeningMm)).toEqual([8, 12]);
    expect(dies[1].profilePolygon).toContainEqual({ x: 0, y: -6 });
  });

  it.each([
    ["a rectangle", "0,0 40,0 40,90 0,90"],
    ["a block with a square slot", "0,0 40,0 40,60 30,60 30,40 10,40 10,60 0,60"],
  ])("finds no tool in %s", (_, points) => {
    expect(measurePoints(parsePoints(points))).toEqual([]);
  });
});

describe("findSeatingFaces", () => {
  it("lists the shoulders of a punch as one face, below the top of its tang", () => {
    const [punch] = measurePoints(
      parsePoints("0,0 13,13 13,100 6,100 6,130 -6,130 -6,100 -13,100 -13,13"),
    );

    expect(getSeatHeights(punch)).toEqual([100, 130]);
  });

  it("finds a face between two radii", () => {
    const [rearRadius, frontRadius] = [5, -5].map((x, index) =>
      sampleArc(
        { center: { x, y: 99 }, radius: 1, startRad: (index * Math.PI) / 2, sweepRad: Math.PI / 2 },
        18,
      ),
    );
    const outline = normalizeOutline([
      ...parsePoints("-6,6 0,0 6,6"),
      ...rearRadius,
      ...frontRadius,
    ]);
    const [punch] = measureOutline(outline, { kind: "punch", rotationDeg: 0 });

    expect(getSeatHeights(punch)).toEqual([100]);
  });

  it("omits the faces of a die that point up", () => {
    expect(getSeatHeights(buildTemplateTool("vDie"))).toEqual([80]);
  });
});

describe("normalizeOutline", () => {
  it("merges collinear edges", () => {
    expect(normalizeOutline(parsePoints("5,0 10,0 10,10 0,10 0,0"))).toHaveLength(4);
  });

  it("returns undefined for an outline that needs over 2,000 points", () => {
    const serration = Array.from({ length: 2100 }, (_, index) => ({ x: index / 10, y: index % 2 }));

    expect(normalizeOutline([...serration, ...parsePoints("210,50 0,50")])).toBeUndefined();
  });
});
