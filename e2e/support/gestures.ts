import type { Point } from "@bendline/bending";
import type { Locator, Page } from "@playwright/test";

const MOVE_COUNT = 12;
const FRAME_MS = 16;
const REST_MS = 200;

type TouchPath = { from: Point; to: Point };

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error("locator has no bounding box: its element is not visible");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger along each of `paths`, after holding still for `holdMs`. */
export async function dragByTouch(page: Page, paths: TouchPath[], holdMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);

  async function sendTouch(type: "touchStart" | "touchMove", progress: number): Promise<void> {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  await sendTouch("touchStart", 0);
  await page.waitForTimeout(holdMs);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    await sendTouch("touchMove", moveIndex / MOVE_COUNT);
    await page.waitForTimeout(FRAME_MS);
  }
  // Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(REST_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
