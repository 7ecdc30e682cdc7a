/** The part of the `dxf` package that the import uses. It ships no types for version 5. */
declare module "dxf" {
  export type Vertex = { x?: number; y?: number; bulge?: number };

  type EntityBase = {
    layer?: string;
    lineTypeName?: string;
    visible?: boolean;
    paperSpace?: number;
    extrusionX?: number;
    extrusionY?: number;
    extrusionZ?: number;
  };

  /** Angles are in radians, except an insert's `rotation`, which is in degrees. */
  type EntityFields = {
    LINE: { start: Vertex; end: Vertex };
    ARC: Vertex & { r?: number; startAngle?: number; endAngle?: number };
    ELLIPSE: Vertex & {
      majorX?: number;
      majorY?: number;
      axisRatio?: number;
      startAngle?: number;
      endAngle?: number;
    };
    LWPOLYLINE: { vertices: Vertex[]; closed?: boolean };
    POLYLINE: {
      vertices: Vertex[];
      closed?: boolean;
      polygonMesh?: boolean;
      polyfaceMesh?: boolean;
    };
    SPLINE: { controlPoints: Vertex[] };
    INSERT: Vertex & { block?: string; scaleX?: number; scaleY?: number; rotation?: number };
    /** Stands for every entity type that can't be part of an outline. */
    TEXT: unknown;
  };

  export type EntityOf<Type extends keyof EntityFields> = EntityBase & {
    type: Type;
  } & EntityFields[Type];
  export type Entity = { [Type in keyof EntityFields]: EntityOf<Type> }[keyof EntityFields];

  export type Block = Vertex & { name?: string; entities?: Entity[] };

  export type Drawing = {
    header: { insUnits?: number };
    blocks: Block[];
    entities: Entity[];
    tables: {
      layers: Partial<
        Record<string, { lineTypeName?: string; colorNumber?: number; flags?: number }>
      >;
      ltypes: Partial<Record<string, { elementCount?: number }>>;
    };
  };

  export function parseString(text: string): Drawing;
}
