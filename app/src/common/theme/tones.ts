import type { Palette } from "./palette";

export type Tone = "neutral" | "primary" | "info" | "success" | "warning" | "error";

export const TONE_COLORS: Record<Tone, { container: keyof Palette; content: keyof Palette }> = {
  neutral: { container: "neutralContainer", content: "text" },
  primary: { container: "primaryContainer", content: "onPrimaryContainer" },
  info: { container: "infoContainer", content: "onInfoContainer" },
  success: { container: "successContainer", content: "onSuccessContainer" },
  warning: { container: "warningContainer", content: "onWarningContainer" },
  error: { container: "errorContainer", content: "onErrorContainer" },
};
