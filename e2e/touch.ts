const DRAG_MOVE_COUNT = 16;
const FRAME_MS = 16;
const LONG_PRESS_MS = 900;

async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the first of `points`, moves through the others and lifts after `holdMs`. */
async function dispatchTouch(page, points, holdMs) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(holdMs);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Drags one finger from the center of `source` to the center of `target`. */
export async function dragByTouch(source, target) {
  const start = await getCenter(source);
  const end = await getCenter(target);
  const points = Array.from({ length: DRAG_MOVE_COUNT + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / DRAG_MOVE_COUNT,
    y: start.y + ((end.y - start.y) * index) / DRAG_MOVE_COUNT,
  }));
  await dispatchTouch(source.page(), points, FRAME_MS);
}

export async function holdByTouch(locator) {
  await dispatchTouch(locator.page(), [await getCenter(locator)], LONG_PRESS_MS);
}
