import type { Point } from "@bendline/bending";

const COORDINATES = {
  angle: [
    [0, 60],
    [0, 0],
    [80, 0],
  ],
  channel: [
    [0, 50],
    [0, 0],
    [100, 0],
    [100, 50],
  ],
  offset: [
    [0, 0],
    [50, 0],
    [50, 45],
    [100, 45],
  ],
  hat: [
    [0, 0],
    [25, 0],
    [25, 40],
    [95, 40],
    [95, 0],
    [120, 0],
  ],
  lippedChannel: [
    [22, 55],
    [0, 55],
    [0, 0],
    [110, 0],
    [110, 55],
    [88, 55],
  ],
};

export type StartingShape = keyof typeof COORDINATES;

export const STARTING_SHAPES = Object.keys(COORDINATES) as StartingShape[];

export function getShapePoints(shape: StartingShape): Point[] {
  return COORDINATES[shape].map(([x, y]) => ({ x, y }));
}
