import { TOOL_FILL, type Shape } from "../../../common/drawings/shapes";
import type { Size } from "../../../common/layout/useMeasuredSize";
import { DRAWING_PALETTE, LIGHT_PALETTE, type DrawingPalette } from "../../../common/theme/palette";
import { html, type Markup } from "./markup";

/** Drawings on paper: dark on white, and legible in greyscale. */
export const PRINT_PALETTE: DrawingPalette = {
  ...DRAWING_PALETTE,
  part: "#075985",
  highlight: LIGHT_PALETTE.primary,
  toolLight: "#cbd5e1",
  toolOutline: LIGHT_PALETTE.outline,
  machine: LIGHT_PALETTE.neutralContainer,
  finger: "#94a3b8",
  gaugeContact: LIGHT_PALETTE.success,
  collision: LIGHT_PALETTE.error,
  obstacle: "#fecaca",
  label: LIGHT_PALETTE.card,
  highlightLabel: "#ddd6fe",
  text: LIGHT_PALETTE.text,
  secondaryText: LIGHT_PALETTE.secondaryText,
};

function renderAttributes(attributes: Record<string, string | number | undefined>): Markup[] {
  return Object.entries(attributes).map(([name, value]) => {
    const attributeName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return html` ${attributeName}="${value}"`;
  });
}

function renderShape(shape: Shape): Markup {
  if (shape.kind === "text") {
    const { kind, text, weight, ...attributes } = shape;
    return html`<text ${renderAttributes(attributes)}>${text}</text>`;
  }
  const { kind, ...attributes } = shape;
  const toolPaint = shape.fill === TOOL_FILL && {
    fill: PRINT_PALETTE.toolLight,
    stroke: PRINT_PALETTE.toolOutline,
  };
  return html`<${kind} ${renderAttributes({ fill: "none", ...attributes, ...toolPaint })} />`;
}

export function renderSvg(shapes: readonly Shape[], { width, height }: Size): Markup {
  return html`<svg viewBox="0 0 ${width} ${height}" width="${width}">
    ${shapes.map(renderShape)}
  </svg>`;
}
