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
