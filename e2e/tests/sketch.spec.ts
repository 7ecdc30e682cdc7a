import { enterNumber, getButton, getField, openPart, signIn, tapButton } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { dragByTouch } from "../support/gestures";
import { getSketchPosition, tapCorners } from "../support/partActions";

test.beforeEach(async ({ page, shop }) => {
  await signIn(page, shop.administrator);
  await tapButton(page, "New part");
  await tapCorners(page, [
    [0.2, 0.8],
    [0.5, 0.8],
    [0.5, 0.3],
  ]);
});

test("changes a bend by dragging a vertex", async ({ page }) => {
  const from = await getSketchPosition(page, [0.5, 0.3]);
  const corner = await getSketchPosition(page, [0.5, 0.8]);

  await dragByTouch(page, [{ from, to: { x: corner.x + 200, y: corner.y - 205 } }]);
  await tapButton(page, "Next");

  await expect(getField(page, "Bend 1 angle")).toHaveValue("45");
});

test("keeps an unfinished part as a draft over a restart", async ({ page }) => {
  await tapButton(page, "Next");
  await enterNumber(page, "Flange 1 length", "42.5");
  await enterNumber(page, "Thickness", "3");
  await tapButton(page, "Back");
  await expect(getButton(page, "Open Untitled part")).toContainText(/3.00 mm.*Draft/);

  await page.reload();
  await openPart(page, "Untitled part");

  await expect(getField(page, "Flange 1 length")).toHaveValue("42.50");
});
