export const sequence = {} as const;
