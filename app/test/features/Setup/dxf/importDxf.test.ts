import { calculateBounds, findSeatingFaces, measureOutline } from "@bendline/bending";

import { scaleOutline } from "../../../../src/features/Setup/dxf/drawingUnits";
import { importDxf } from "../../../../src/features/Setup/dxf/importDxf";
import {
  createBlock,
  createDxf,
  createDxfText,
  createLegacyPolyline,
  createLine,
  createPolyline,
  DIE,
  explodeOutline,
  PUNCH,
  transformVertices,
} from "./dxfFiles";

const EXPECTED_PUNCH = {
  kind: "punch",
  angleDeg: 90,
  tipRadiusMm: 1,
  heightsMm: [100, 130],
  maxX: 20,
};
const EXPECTED_MIRRORED_PUNCH = { ...EXPECTED_PUNCH, maxX: 10 };
const EXPECTED_DIE = {
  kind: "die",
  angleDeg: 90,
  dieOpeningMm: 16,
  dieShoulderRadiusMm: 2,
  heightsMm: [60],
};
const PUNCH_TEXT = createDxfText({ entities: createPolyline(PUNCH) });
const PUNCH_EDGES = explodeOutline(PUNCH);
const FRAME = createPolyline([
  [-100, -50],
  [200, -50],
  [200, 160],
  [-100, 160],
]);

function importTools(bytes) {
  return importDxf(bytes).map(({ points, unit, orientation }) => {
    const [tool] = measureOutline(scaleOutline(points, unit), orientation);
    const heightsMm = findSeatingFaces(tool).map(({ heightMm }) => heightMm);
    return { ...tool, heightsMm, maxX: calculateBounds(tool.profilePolygon).maxX };
  });
}

describe("entities", () => {
  it.each([
    ["a polyline with a bulge", createPolyline(PUNCH)],
    ["an R12 polyline", createLegacyPolyline(PUNCH)],
    ["lines and arcs", PUNCH_EDGES.flat()],
    ["duplicate lines", [...PUNCH_EDGES.flat(), ...createPolyline(PUNCH)]],
    ["a line of zero length", [...PUNCH_EDGES.flat(), ...createLine([20, 100], [20, 100])]],
    [
      "a line that overlaps part of an edge",
      [...PUNCH_EDGES.flat(), ...createLine([20, 100], [20, 50])],
    ],
    [
      "an edge drawn again in two halves",
      [
        ...PUNCH_EDGES.flat(),
        ...createLine([6, 130], [0, 130]),
        ...createLine([0, 130], [-6, 130]),
      ],
    ],
    [
      "a line across the foot of the tang",
      [...PUNCH_EDGES.flat(), ...createLine([6, 100], [-6, 100])],
    ],
    [
      "a line that overshoots its corner",
      PUNCH_EDGES.with(5, createLine([7, 130], [-6, 130])).flat(),
    ],
    [
      "a gap of 0.01 mm",
      [...PUNCH_EDGES.toSpliced(5, 1).flat(), ...createLine([5.99, 130], [-6, 130])],
    ],
    [
      "a tip saved as an ellipse",
      PUNCH_EDGES.with(0, [
        0,
        "ELLIPSE",
        10,
        0,
        20,
        1,
        11,
        0,
        21,
        -1,
        40,
        1,
        41,
        -Math.PI / 4,
        42,
        Math.PI / 4,
      ]).flat(),
    ],
    [
      "an outline on two layers",
      PUNCH_EDGES.with(5, createLine([6, 130], [-6, 130], "TANG")).flat(),
    ],
  ])("reads a punch from %s", (_, entities) => {
    expect(importTools(createDxf({ entities }))).toMatchObject([EXPECTED_PUNCH]);
  });

  it("reads a die", () => {
    expect(importTools(createDxf({ entities: explodeOutline(DIE).flat() }))).toMatchObject([
      EXPECTED_DIE,
    ]);
  });

  it("mirrors a polyline whose extrusion is negative", () => {
    const entities = [...createPolyline(PUNCH), 210, 0, 220, 0, 230, -1];

    expect(importTools(createDxf({ entities }))).toMatchObject([EXPECTED_MIRRORED_PUNCH]);
  });

  it("returns every tool in the drawing, largest first", () => {
    const entities = [...createPolyline(transformVertices(DIE, 1, 100)), ...createPolyline(PUNCH)];

    expect(importTools(createDxf({ entities }))).toMatchObject([EXPECTED_PUNCH, EXPECTED_DIE]);
  });
});

describe("annotations", () => {
  it.each([
    [
      "a frame and a title block",
      [...FRAME, ...createLine([120, -50], [120, -20]), ...createLine([120, -20], [200, -20])],
    ],
    ["a leader that joins the tool to the frame", [...FRAME, ...createLine([20, 100], [200, 160])]],
    ["a centre line", createLine([0, -10], [0, 140])],
    ["dashed lines that close a loop", [...createLine([20, 100], [6, 130]), 6, "HIDDEN"]],
    [
      "an exploded dimension on its own layer",
      explodeOutline(
        [
          [20, 100],
          [40, 100],
          [40, 130],
          [6, 130],
        ],
        "DIM",
      )
        .slice(0, 3)
        .flat(),
    ],
    [
      "an arrowhead",
      createPolyline([
        [50, 0],
        [51, 3],
        [49, 3],
      ]),
    ],
    [
      "text and a dimension",
      [0, "MTEXT", 10, 0, 20, 0, 1, "R1 90°", 0, "DIMENSION", 2, "*D1", 10, 40, 20, 0],
    ],
    ["a hatch", [0, "HATCH", 91, 1, 73, 1]],
    ["a mounting hole", [0, "CIRCLE", 10, 0, 20, 115, 40, 3]],
  ])("ignores %s", (_, annotation) => {
    const entities = [...annotation, ...PUNCH_EDGES.flat()];

    expect(importTools(createDxf({ entities }))).toMatchObject([EXPECTED_PUNCH]);
  });

  it("ignores a layer that is turned off", () => {
    const entities = [...createPolyline(PUNCH, "OLD"), ...createPolyline(DIE)];
    const layers = [0, "LAYER", 2, "OLD", 62, -7];

    expect(importTools(createDxf({ entities, layers }))).toMatchObject([EXPECTED_DIE]);
  });
});

describe("blocks", () => {
  const blocks = [
    ...createBlock("HALF", explodeOutline(transformVertices(PUNCH, 0.5)).flat(), [3, 4]),
    ...createBlock("OUTER", [0, "INSERT", 2, "HALF", 10, 7, 20, 9, 41, 2, 42, 2, 50, 90]),
  ];

  it.each([
    ["scaled", [2, "HALF", 41, 2, 42, 2], EXPECTED_PUNCH],
    ["mirrored", [2, "HALF", 41, -2, 42, 2], EXPECTED_MIRRORED_PUNCH],
    ["seen from behind", [2, "HALF", 41, 2, 42, 2, 230, -1], EXPECTED_MIRRORED_PUNCH],
    ["nested and rotated", [2, "outer", 10, 500, 20, -300, 50, 33], EXPECTED_PUNCH],
  ])("reads an insert that is %s", (_, insert, expectedTool) => {
    expect(importTools(createDxf({ blocks, entities: [0, "INSERT", ...insert] }))).toMatchObject([
      expectedTool,
    ]);
  });
});

describe("units", () => {
  const inchEntities = createPolyline(transformVertices(PUNCH, 1 / 25.4));

  it("converts inches to millimetres", () => {
    expect(importTools(createDxf({ entities: inchEntities, unitCode: 1 }))).toMatchObject([
      EXPECTED_PUNCH,
    ]);
  });

  it.each([
    ["inch", false, 1, inchEntities],
    ["inch", true, 0, inchEntities],
    ["inch", true, 4, inchEntities],
    ["mm", true, 0, createPolyline(PUNCH)],
    ["mm", true, 1, createPolyline(PUNCH)],
  ])(
    "chooses %s (inferred: %s) when $INSUNITS is %d",
    (unit, isUnitInferred, unitCode, entities) => {
      expect(importDxf(createDxf({ entities, unitCode }))).toMatchObject([
        { unit, isUnitInferred },
      ]);
    },
  );
});

describe("text formats", () => {
  it.each([
    ["CRLF", Buffer.from(PUNCH_TEXT.replaceAll("\n", "\r\n"))],
    ["CR", Buffer.from(PUNCH_TEXT.replaceAll("\n", "\r"))],
    ["a byte order mark", Buffer.from(`\uFEFF${PUNCH_TEXT}`)],
    ["UTF-16", Buffer.from(`\uFEFF${PUNCH_TEXT}`, "utf16le")],
    ["padded codes and values", Buffer.from(PUNCH_TEXT.replaceAll("\n", "  \n  "))],
    ["decimal commas", Buffer.from(PUNCH_TEXT.replaceAll(".", ","))],
    [
      "a Windows-1252 comment",
      Buffer.from(PUNCH_TEXT.replace("ENTITIES", "ENTITIES\n999\n90° Stößel"), "latin1"),
    ],
  ])("reads a file with %s", (_, bytes) => {
    expect(importTools(bytes)).toMatchObject([EXPECTED_PUNCH]);
  });
});
