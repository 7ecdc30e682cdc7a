import type { Point } from "../records";

export type Arc = { center: Point; radius: number; startRad: number; sweepRad: number };

/** The even chord count whose sagitta is within `tolerance`. Even keeps the arc's midpoint. */
export function countArcChords(arc: Arc, tolerance: number, minChordCount: number): number {
  const maxChordSweepRad = 2 * Math.acos(Math.max(0, 1 - tolerance / arc.radius));
  const chordCount = Math.max(minChordCount, Math.abs(arc.sweepRad) / maxChordSweepRad);
  return 2 * Math.ceil(chordCount / 2);
}

/** Returns `chordCount + 1` evenly spaced points, including both ends of the arc. */
export function sampleArc(arc: Arc, chordCount: number): Point[] {
  return Array.from({ length: chordCount + 1 }, (_, index) => {
    const angleRad = arc.startRad + (arc.sweepRad * index) / chordCount;
    return {
      x: arc.center.x + arc.radius * Math.cos(angleRad),
      y: arc.center.y + arc.radius * Math.sin(angleRad),
    };
  });
}
