const DRAG_MOVE_COUNT = 16;

async function getCenter(locator) {
  // A trial hover scrolls the element into view and waits until nothing covers it.
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a function that dispatches one touch event and waits for the next frame. */
async function createTouchDispatcher(page) {
  const devTools = await page.context().newCDPSession(page);
  return async (type, ...touchPoints) => {
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  };
}

/** Drags one finger from the center of `source` to the center of `target`. */
export async function dragByTouch(source, target) {
  const start = await getCenter(source);
  const end = await getCenter(target);
  const dispatchTouch = await createTouchDispatcher(source.page());
  await dispatchTouch('touchStart', start);
  for (let moveNumber = 1; moveNumber <= DRAG_MOVE_COUNT; moveNumber++) {
    await dispatchTouch('touchMove', {
      x: start.x + ((end.x - start.x) * moveNumber) / DRAG_MOVE_COUNT,
      y: start.y + ((end.y - start.y) * moveNumber) / DRAG_MOVE_COUNT,
    });
  }
  await dispatchTouch('touchEnd');
}

/** Holds one finger on `target` until `expectedElement` is visible. */
export async function holdUntilVisible(target, expectedElement) {
  const dispatchTouch = await createTouchDispatcher(target.page());
  await dispatchTouch('touchStart', await getCenter(target));
  await expectedElement.waitFor();
  await dispatchTouch('touchEnd');
}
