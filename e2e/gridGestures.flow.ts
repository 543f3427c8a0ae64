import { expect } from '@playwright/test';

import { test } from './fixtures';
import { dragByTouch, holdUntilVisible } from './touch';
import { expectHits } from './userActions';

function getCell(page, stepNumber, trackName = 'Clap') {
  return page.getByRole('button', { name: `${trackName}, step ${stepNumber},` });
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

// The Clap row starts as `....x.......x...`.
test.beforeEach(({ page }) => page.goto('/project/demo?scenario=demo'));

test('a horizontal drag paints', async ({ page }) => {
  await dragByTouch(getCell(page, 2), getCell(page, 15));

  await expectHits(page, 'Clap', '.xxxxxxxxxxxxxx.');
});

test('a vertical drag scrolls without toggling', async ({ page }) => {
  await dragByTouch(getCell(page, 2), getCell(page, 2, 'Kick'));

  await expect(getCell(page, 2, 'Kick')).not.toBeInViewport();
  await expectHits(page, 'Clap', '....x.......x...');
});

test('a long press opens the Step editor without toggling', async ({ page }) => {
  const stepEditor = page.getByRole('dialog', { name: 'Step editor' });

  await holdUntilVisible(getCell(page, 2), stepEditor);

  await expect(stepEditor).toBeVisible();
  await expectHits(page, 'Clap', '....x.......x...');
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

    await expectHits(page, 'Clap', 'xxx.x.......x...');
  });

  test('only the click after a vertical drag toggles', async ({ page }) => {
    await dragByMouse(getCell(page, 1), getCell(page, 1, 'Kick'));
    await getCell(page, 2).click();

    await expectHits(page, 'Clap', '.x..x.......x...');
  });
});
