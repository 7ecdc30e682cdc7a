import type { Viewport } from "../../common/drawings/viewport";
import type { Keyframe } from "./timeline";

// These run on the UI thread for every frame, so they call nothing but other worklets.

function mixValues(start: number, end: number, fraction: number): number {
  "worklet";
  return start + (end - start) * fraction;
}

export function interpolateFrame(keyframes: readonly Keyframe[], progress: number): Keyframe {
  "worklet";
  let index = 1;
  while (index < keyframes.length - 1 && keyframes[index].progress < progress) index++;
  const start = keyframes[index - 1];
  const end = keyframes[index];
  const fraction = (progress - start.progress) / (end.progress - start.progress);
  return {
    progress,
    coordinates: start.coordinates.map((value, valueIndex) =>
      mixValues(value, end.coordinates[valueIndex], fraction),
    ),
    punchTipYMm: mixValues(start.punchTipYMm, end.punchTipYMm, fraction),
    retractMm: mixValues(start.retractMm, end.retractMm, fraction),
  };
}

export function buildFramePath(
  { coordinates }: Keyframe,
  { scale, offsetX, offsetY }: Viewport,
): string {
  "worklet";
  let path = "";
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = offsetX + coordinates[index] * scale;
    const y = offsetY - coordinates[index + 1] * scale;
    path += `${index === 0 ? "M" : "L"}${x.toFixed(2)} ${y.toFixed(2)}`;
  }
  return path;
}

export function isInContact(contactProgress: number | null, progress: number): boolean {
  "worklet";
  return contactProgress !== null && progress >= contactProgress;
}
