import { findOutlineCrossing, measureOutline } from "@bendline/bending";
import fc from "fast-check";

import { scaleOutline } from "../../../../src/features/Setup/dxf/drawingUnits";
import { DxfError } from "../../../../src/features/Setup/dxf/DxfError";
import { importDxf, MAX_DXF_SIZE_BYTES } from "../../../../src/features/Setup/dxf/importDxf";
import {
  createBlock,
  createDxf,
  createDxfText,
  createLine,
  createPolyline,
  DIE,
  explodeOutline,
  PUNCH,
} from "./dxfFiles";

const PUNCH_EDGES = explodeOutline(PUNCH);
const PUNCH_TEXT = createDxfText({ entities: PUNCH_EDGES.flat() });

function tryImport(bytes) {
  try {
    return importDxf(bytes);
  } catch (error) {
    if (error instanceof DxfError) return error;
    throw error;
  }
}

function createNestedBlocks(depth, copyCount) {
  const blocks = Array.from({ length: depth }, (_, level) =>
    createBlock(
      `B${level}`,
      Array(copyCount)
        .fill([0, "INSERT", 2, `B${level + 1}`])
        .flat(),
    ),
  );
  return createDxf({ blocks: blocks.flat(), entities: [0, "INSERT", 2, "B0"] });
}

describe("importDxf", () => {
  const splineTip = [
    0,
    "SPLINE",
    ...[PUNCH[0], [0, -0.4], PUNCH[1]].flatMap(([x, y]) => [10, x, 20, y]),
  ];
  const selfInsert = [0, "INSERT", 2, "A"];

  it.each([
    ["tooLarge", "a file over 5 MB", Buffer.alloc(MAX_DXF_SIZE_BYTES + 1)],
    ["dwgFile", "a DWG file", Buffer.from("AC1032\0\0\0\0\0")],
    ["binaryDxf", "a binary DXF file", Buffer.from("AutoCAD Binary DXF\r\n\x1a\0")],
    ["notDxf", "a PDF file", Buffer.from("%PDF-1.7\n1 0 obj\n")],
    ["notDxf", "an empty file", Buffer.alloc(0)],
    ["damaged", "a truncated file", Buffer.from(PUNCH_TEXT.slice(0, 400))],
    [
      "damaged",
      "a coordinate that is no number",
      Buffer.from(PUNCH_TEXT.replace("\n130\n", "\n13O\n")),
    ],
    [
      "damaged",
      "a block that inserts itself",
      createDxf({ blocks: createBlock("A", selfInsert), entities: selfInsert }),
    ],
    ["tooComplex", "blocks that expand to 10^12 inserts", createNestedBlocks(12, 10)],
    ["noGeometry", "a drawing with only text", createDxf({ entities: [0, "TEXT", 1, "Punch"] })],
    [
      "spline",
      "a tip drawn as a spline",
      createDxf({ entities: PUNCH_EDGES.with(0, splineTip).flat() }),
    ],
    [
      "noTool",
      "a rectangle",
      createDxf({
        entities: createPolyline([
          [0, 0],
          [40, 0],
          [40, 90],
          [0, 90],
        ]),
      }),
    ],
    [
      "crossedOutline",
      "edges that cross",
      createDxf({ entities: createPolyline(PUNCH.with(5, [-6, 130]).with(6, [6, 130])) }),
    ],
  ])("fails with %s for %s", (expectedCode, _, bytes) => {
    expect(tryImport(bytes).code).toBe(expectedCode);
  });

  it("locates the gap in an open outline, among other loose lines", () => {
    const edges = PUNCH_EDGES.with(5, createLine([6, 130], [-5.5, 130]));
    const entities = [
      ...edges.flat(),
      ...createLine([20, 100], [45, 100]),
      ...createLine([0, -9], [0, 140]),
    ];

    const error = tryImport(createDxf({ entities }));

    expect(error.code).toBe("openOutline");
    expect(error.location.markers).toEqual(
      expect.arrayContaining([
        { x: -5.5, y: 130 },
        { x: -6, y: 130 },
      ]),
    );
  });
});

describe("importDxf properties", () => {
  function expectToolOrError(bytes) {
    const result = tryImport(bytes);
    if (result instanceof DxfError) return;
    expect(result.length).toBeGreaterThan(0);
    for (const { points, unit, orientation } of result) {
      const [tool] = measureOutline(scaleOutline(points, unit), orientation);
      expect(JSON.stringify(tool)).not.toContain("null");
      expect(tool.angleDeg).toBeGreaterThan(0);
      expect(Math.min(tool.tipRadiusMm, tool.dieShoulderRadiusMm ?? 0)).toBeGreaterThanOrEqual(0);
      expect(findOutlineCrossing(tool.profilePolygon)).toBeUndefined();
    }
  }

  it("reads the same die from its edges in any order and direction", () => {
    const edges = DIE.map((start, index) => {
      const forward = explodeOutline(DIE)[index];
      return [forward, start[2] ? forward : createLine(DIE[(index + 1) % DIE.length], start)];
    });
    fc.assert(
      fc.property(
        fc.shuffledSubarray(edges, { minLength: edges.length }),
        fc.array(fc.nat(1), { minLength: edges.length }),
        (shuffledEdges, directions) => {
          const entities = shuffledEdges.flatMap((edge, index) => edge[directions[index]]);
          const [{ points, orientation }] = importDxf(createDxf({ entities }));

          expect(measureOutline(scaleOutline(points, "mm"), orientation)).toMatchObject([
            { angleDeg: 90, dieOpeningMm: 16, dieShoulderRadiusMm: 2 },
          ]);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  it("gives a tool or a DxfError for a file with corrupted lines", () => {
    const lines = createDxfText({
      blocks: createBlock("A", createPolyline(DIE)),
      entities: [0, "INSERT", 2, "A", 10, 90, 41, 1, ...PUNCH_EDGES.flat()],
    }).split("\n");
    const token = fc.oneof(
      fc.constantFrom(
        "",
        "0",
        "20",
        "42",
        "1e308",
        "1e-300",
        "A",
        "ARC",
        "BLOCK",
        "ENDSEC",
        "__proto__",
      ),
      fc.double().map(String),
      fc.integer({ min: -200, max: 200 }).map(String),
    );
    const edits = fc.array(
      fc.tuple(fc.nat(lines.length - 1), fc.constantFrom(1, 1, 1, 0, 3), token),
      { maxLength: 4 },
    );
    fc.assert(
      fc.property(edits, (splices) => {
        const corrupted = splices.reduce((result, splice) => result.toSpliced(...splice), lines);
        expectToolOrError(Buffer.from(corrupted.join("\n")));
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  it("gives a tool or a DxfError for random polylines on a grid", () => {
    const coordinate = fc.nat(6).map((index) => index * 15);
    const vertices = fc.array(fc.tuple(coordinate, coordinate, fc.constantFrom(0, 0, 0, 0.4, -1)), {
      maxLength: 9,
    });
    fc.assert(
      fc.property(fc.array(vertices, { maxLength: 3 }), (polylines) => {
        expectToolOrError(
          createDxf({ entities: polylines.flatMap((polyline) => createPolyline(polyline)) }),
        );
      }),
      { seed: 3, numRuns: 1000 },
    );
  });

  it("gives a DxfError for random bytes", () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 2000, size: "max" }), (bytes) => {
        expect(tryImport(bytes)).toBeInstanceOf(DxfError);
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});
