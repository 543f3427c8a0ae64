import { expect } from '@playwright/test';

import { test } from './fixtures';
import { openApp, pauseClock } from './playback';

const DOUBLE_TAP_DELAY_MS = 40;

test('a double tap on a row opens its picker and picks nothing', async ({ page }) => {
  await openApp(page, '/project/demo/pattern?slot=1&scenario=demo');
  const row = page.getByRole('button', { name: 'Steps, 16' });
  await pauseClock(row);

  await row.dblclick({ delay: DOUBLE_TAP_DELAY_MS });

  await expect(page.getByRole('radio', { name: '16', exact: true })).toBeChecked();
});

test('a dialog closes with its screen', async ({ page }) => {
  await page.goto('/project/demo?scenario=demo');
  await page.getByRole('button', { name: 'Snare settings' }).tap();
  await page.getByRole('button', { name: 'Delete track' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a paint stroke ends when the pattern switches under it', async ({ page }) => {
  await page.goto('/project/demo?scenario=demo');
  await page.getByRole('button', { name: 'Kick, step 2, off' }).hover();
  await page.mouse.down();
  await page.getByRole('button', { name: /^Kick, step 3,/ }).hover();

  await page.getByRole('button', { name: 'Pattern 2' }).dispatchEvent('click');
  await page.getByRole('button', { name: 'Pattern 2, selected' }).waitFor();
  await page.getByRole('button', { name: /^Kick, step 8,/ }).hover();
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Kick, step \d+, on/ })).toHaveCount(4);
});
