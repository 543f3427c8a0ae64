import { expect } from '@playwright/test';

import { test } from './fixtures';

test('Fill stays held while a second pointer mutes a track', async ({ page }) => {
  await page.goto('/project/demo?scenario=demo');
  const fillButton = page.getByRole('button', { name: 'Fill' });
  await fillButton.hover();
  await page.mouse.down();

  await page.getByRole('button', { name: 'Mute Kick' }).tap();
  await page.getByRole('button', { name: 'Unmute Kick' }).waitFor();

  await expect(fillButton).toHaveAttribute('aria-selected', 'true');
});
