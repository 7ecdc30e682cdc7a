import type { Body } from "../collision/bodies";
import { createSweep, isSegmentClear, type Sweep } from "../collision/strokeCollision";
import type { SideSegment, SideTree } from "../step/sides";
import type { Stroke } from "../step/stroke";

const UNKNOWN = 0;
const CLEAR = 1;
const COLLIDING = 2;

/** The collision results of one side of one bend against one body, by `SideSegment.id`. */
export type SweepCache = { sweep: Sweep; results: Uint8Array };

export type SideCache = { tree: SideTree; sweeps: Map<Body, SweepCache[]> };

/**
 * In a valid step, the motion relative to a body depends on the other tool only through the formed
 * radius. All setups with that body and radius therefore share their results.
 */
export function getSweepCache({ tree, sweeps }: SideCache, stroke: Stroke, body: Body): SweepCache {
  const caches = sweeps.get(body) ?? [];
  let cache = caches.find(({ sweep }) => sweep.stroke.insideRadiusMm === stroke.insideRadiusMm);
  if (!cache) {
    cache = { sweep: createSweep(stroke, body), results: new Uint8Array(tree.segments.length) };
    sweeps.set(body, [...caches, cache]);
  }
  return cache;
}

/** Whether the side is clear from the active bend up to and including `segment`. */
export function isPrefixClear(cache: SweepCache, segment: SideSegment): boolean {
  if (cache.results[segment.id] === UNKNOWN) {
    const isClear =
      (!segment.previous || isPrefixClear(cache, segment.previous)) &&
      isSegmentClear(segment, cache.sweep);
    cache.results[segment.id] = isClear ? CLEAR : COLLIDING;
  }
  return cache.results[segment.id] === CLEAR;
}
