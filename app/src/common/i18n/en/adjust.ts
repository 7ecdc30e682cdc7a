export const adjust = {} as const;
