import { buildTemplateTool } from "@bendline/bending";

import {
  createDie,
  createFlanges,
  createPart,
  createPunch,
  createSequence,
  createSetupRecords,
} from "./recordFactories";

/** The default setup with one part, and `sequences` for it. */
export function createPartRecords(partOverrides = {}, sequences = []) {
  return { ...createSetupRecords(), parts: [createPart(partOverrides)], sequences };
}

/** The default channel with its valid sequence: Y 6.35 and X 47.97 in both steps. */
export function createPlannedRecords(overrides = {}) {
  return { ...createPartRecords({}, [createSequence()]), ...overrides };
}

/** A 60/50/60 channel, whose second step hits the straight punch but clears the gooseneck. */
export function createCollidingRecords() {
  const gooseneck = createPunch({
    ...buildTemplateTool("gooseneckPunch"),
    id: "punch-gooseneck",
    name: "Gooseneck 85°",
  });
  return createPlannedRecords({
    parts: [createPart({ flanges: createFlanges([60, 50, 60]) })],
    tools: [createPunch(), gooseneck, createDie()],
  });
}
