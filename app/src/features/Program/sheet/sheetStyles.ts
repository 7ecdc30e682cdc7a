import { LIGHT_PALETTE } from "../../../common/theme/palette";
import { html } from "./markup";

const { text, secondaryText, outline, error, warning } = LIGHT_PALETTE;

export const SHEET_STYLES = html`<style>
  @page {
    margin: 12mm;
  }
  body {
    max-width: 700px;
    margin: 0 auto;
    font:
      12px/1.35 system-ui,
      sans-serif;
    color: ${text};
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0;
    font-size: 24px;
  }
  h2 {
    margin: 12px 0 4px;
    font-size: 13px;
    break-after: avoid;
  }
  p {
    margin: 2px 0;
  }
  small {
    display: block;
    font-size: 10px;
    font-weight: 400;
    color: ${secondaryText};
  }
  svg {
    display: block;
    max-width: 100%;
    stroke-linejoin: round;
    font-weight: 600;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3px 6px;
    text-align: left;
    overflow-wrap: break-word;
  }
  td svg {
    max-width: none;
  }
  tbody {
    border-top: 1px solid ${outline};
    break-inside: avoid;
  }
  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 28px;
    margin: 6px 0;
    font-size: 15px;
    font-weight: 600;
  }
  .tool {
    display: flex;
    align-items: center;
    gap: 6px;
    font-size: 13px;
  }
  .angle,
  .depth,
  .backgauge,
  .r {
    text-align: right;
  }
  .punch,
  .die {
    min-width: 60px;
    overflow-wrap: anywhere;
  }
  td.depth,
  td.backgauge,
  td.step {
    font-size: 20px;
    font-weight: 700;
  }
  td.backgauge small {
    font-weight: 700;
    color: ${text};
  }
  .error {
    color: ${error};
    font-weight: 700;
  }
  .warning {
    color: ${warning};
  }
</style>`;
