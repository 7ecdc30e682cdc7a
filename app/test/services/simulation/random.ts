import { createHash } from "node:crypto";

export function createRandom(seed: number) {
  let drawCount = 0;

  function drawInteger(exclusiveMaximum: number) {
    drawCount += 1;
    return (
      createHash("sha1").update(`${seed}/${drawCount}`).digest().readUInt32BE() % exclusiveMaximum
    );
  }

  return {
    drawInteger,
    /** Returns undefined when `items` is empty. */
    pickItem: <Item>(items: Item[]) => items[drawInteger(items.length)],
  };
}
