import { expect, test } from '@playwright/test';

import { dragByTouch, holdByTouch } from './touch';

function getCell(page, stepNumber, trackName = 'Clap') {
  return page.getByRole('button', { name: `${trackName}, step ${stepNumber},` });
}

/** Expects the Clap row, which starts as `....x.......x...`, to show `expectedHits`. */
async function expectClapHits(page, expectedHits) {
  const readHits = () =>
    page
      .getByRole('button', { name: 'Clap, step' })
      .evaluateAll((cells) =>
        cells.map((cell) => (cell.ariaLabel.endsWith('off') ? '.' : 'x')).join(''),
      );
  await expect.poll(readHits).toBe(expectedHits);
}

async function dragByMouse(source, ...waypoints) {
  const { mouse } = source.page();
  await source.hover();
  const boxes = await Promise.all(waypoints.map((waypoint) => waypoint.boundingBox()));
  await mouse.down();
  for (const { x, y, width, height } of boxes) {
    await mouse.move(x + width / 2, y + height / 2, { steps: 2 });
  }
  await mouse.up();
}

test.beforeEach(({ page }) => page.goto('/project/demo?scenario=demo'));

test('a horizontal drag paints', async ({ page }) => {
  await dragByTouch(getCell(page, 2), getCell(page, 15));

  await expectClapHits(page, '.xxxxxxxxxxxxxx.');
});

test('a vertical drag scrolls without toggling', async ({ page }) => {
  await dragByTouch(getCell(page, 2), getCell(page, 2, 'Kick'));

  await expect(getCell(page, 2, 'Kick')).not.toBeInViewport();
  await expectClapHits(page, '....x.......x...');
});

test('a long press opens the Step editor without toggling', async ({ page }) => {
  await holdByTouch(getCell(page, 2));

  await expect(page.getByRole('dialog', { name: 'Step editor' })).toBeVisible();
  await expectClapHits(page, '....x.......x...');
});

test('a drag changes the tempo', async ({ page }) => {
  const tempo = page.getByRole('slider', { name: 'Tempo' });

  await dragByTouch(tempo, getCell(page, 1));

  await expect(tempo).not.toHaveText('124');
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a stroke that returns to its first cell does not toggle it', async ({ page }) => {
    await dragByMouse(getCell(page, 1), getCell(page, 3), getCell(page, 1));

    await expectClapHits(page, 'xxx.x.......x...');
  });

  test('only the click after a vertical drag toggles', async ({ page }) => {
    await dragByMouse(getCell(page, 1), getCell(page, 1, 'Kick'));
    await getCell(page, 2).click();

    await expectClapHits(page, '.x..x.......x...');
  });
});
