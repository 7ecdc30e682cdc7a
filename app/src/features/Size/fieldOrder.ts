/** "Next field" runs down the lengths first, since the sketch has already set the angles. */
export const FIELD_ORDER = { length: 0, sheet: 1, angle: 2 };
