/** The columns of a program, each of which a machine labels. */
export const COLUMNS = [
  "step",
  "angle",
  "depth",
  "backgauge",
  "r",
  "punch",
  "die",
  "flip",
] as const;
