export const size = {} as const;
