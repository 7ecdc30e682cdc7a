/** Writes DXF text from lists of alternating group codes and values. */

export type Groups = (string | number)[];
export type Vertex = [x: number, y: number, bulge?: number];

const QUARTER_TURN_BULGE = Math.tan(Math.PI / 8);
const TIP_HALF_WIDTH = Math.SQRT1_2;

/** 90°, R1, with shoulders at a height of 100 and a tang up to 130. Its hook points to +x. */
export const PUNCH: Vertex[] = [
  [-TIP_HALF_WIDTH, 1 - TIP_HALF_WIDTH, QUARTER_TURN_BULGE],
  [TIP_HALF_WIDTH, 1 - TIP_HALF_WIDTH],
  [20, 21 - Math.SQRT2],
  [20, 100],
  [6, 100],
  [6, 130],
  [-6, 130],
  [-6, 100],
  [-10, 100],
  [-10, 11 - Math.SQRT2],
];

const SHOULDER_SETBACK = 2 * Math.tan(Math.PI / 8);
const FLANK_OFFSET = SHOULDER_SETBACK * Math.SQRT1_2;

/** V16, 90°, with R2 shoulders and a height of 60. */
export const DIE: Vertex[] = [
  [15, 0],
  [8 + SHOULDER_SETBACK, 0, Math.tan(Math.PI / 16)],
  [8 - FLANK_OFFSET, -FLANK_OFFSET],
  [0, -8],
  [FLANK_OFFSET - 8, -FLANK_OFFSET, Math.tan(Math.PI / 16)],
  [-8 - SHOULDER_SETBACK, 0],
  [-15, 0],
  [-15, -60],
  [15, -60],
];

export function transformVertices(vertices: Vertex[], scale: number, offsetX = 0): Vertex[] {
  return vertices.map(([x, y, bulge]) => [x * scale + offsetX, y * scale, bulge]);
}

export function createLine([x1, y1]: Vertex, [x2, y2]: Vertex, layer = "0"): Groups {
  return [0, "LINE", 8, layer, 10, x1, 20, y1, 11, x2, 21, y2];
}

export function createPolyline(vertices: Vertex[], layer = "0"): Groups {
  const vertexGroups = vertices.flatMap(([x, y, bulge = 0]) => [10, x, 20, y, 42, bulge]);
  return [0, "LWPOLYLINE", 8, layer, 90, vertices.length, 70, 1, ...vertexGroups];
}

export function createLegacyPolyline(vertices: Vertex[]): Groups {
  const vertexGroups = vertices.flatMap(([x, y, bulge = 0]) => [
    0,
    "VERTEX",
    10,
    x,
    20,
    y,
    42,
    bulge,
  ]);
  return [0, "POLYLINE", 66, 1, 70, 1, ...vertexGroups, 0, "SEQEND"];
}

/** One LINE or ARC for each edge of an outline whose bulges are positive. */
export function explodeOutline(vertices: Vertex[], layer = "0"): Groups[] {
  return vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const [x, y, bulge] = start;
    if (!bulge) return createLine(start, end, layer);
    const sweepRad = 4 * Math.atan(bulge);
    const radius = Math.hypot(end[0] - x, end[1] - y) / 2 / Math.sin(sweepRad / 2);
    const startRad = Math.atan2(end[1] - y, end[0] - x) - (Math.PI + sweepRad) / 2;
    const center = [10, x - radius * Math.cos(startRad), 20, y - radius * Math.sin(startRad)];
    const angles = [50, (startRad * 180) / Math.PI, 51, ((startRad + sweepRad) * 180) / Math.PI];
    return [0, "ARC", 8, layer, ...center, 40, radius, ...angles];
  });
}

export function createBlock(name: string, entities: Groups, [x, y]: Vertex = [0, 0]): Groups {
  return [0, "BLOCK", 2, name, 10, x, 20, y, ...entities, 0, "ENDBLK"];
}

type Sections = { entities: Groups; blocks?: Groups; layers?: Groups; unitCode?: number };

export function createDxfText({ entities, blocks = [], layers = [], unitCode = 4 }: Sections) {
  const sections = {
    HEADER: [9, "$INSUNITS", 70, unitCode],
    TABLES: [0, "TABLE", 2, "LAYER", ...layers, 0, "ENDTAB"],
    BLOCKS: blocks,
    ENTITIES: entities,
  };
  const groups = Object.entries(sections).flatMap(([name, content]) => [
    0,
    "SECTION",
    2,
    name,
    ...content,
    0,
    "ENDSEC",
  ]);
  return `${groups.join("\n")}\n0\nEOF\n`;
}

export function createDxf(sections: Sections) {
  return Buffer.from(createDxfText(sections));
}
