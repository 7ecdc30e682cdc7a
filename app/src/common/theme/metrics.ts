export const CARD_RADIUS = 16;
export const CARD_BORDER_WIDTH = 2;
export const FIELD_RADIUS = 12;
export const CONTROL_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 48;
export const MAX_FONT_SCALE = 1.3;
export const TRANSITION_MS = 200;
export const SPINNER_DELAY_MS = 400;
/** A half-typed number is often briefly invalid, so a message about its effects waits this long. */
export const TYPING_DELAY_MS = 700;
