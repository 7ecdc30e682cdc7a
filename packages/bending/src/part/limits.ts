export const MIN_THICKNESS_MM = 0.5;
export const MAX_THICKNESS_MM = 25;

export const MIN_BEND_ANGLE_DEG = 1;
export const MAX_BEND_ANGLE_DEG = 179;

export const MIN_FLANGE_COUNT = 2;
export const MAX_FLANGE_COUNT = 12;

export const MIN_K_FACTOR = 0.25;
export const MAX_K_FACTOR = 0.5;
