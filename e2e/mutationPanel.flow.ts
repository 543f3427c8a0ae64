import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getControl, tapButton, tapControl } from './userActions';

test.beforeEach(async ({ page }) => {
  await page.goto('/project/demo?scenario=demo');
  await tapButton(page, 'Mutate');
});

test('the selected track is in view after a switch to a pattern of fewer rows', async ({
  page,
}) => {
  await tapButton(page, 'Select Crash');

  await tapButton(page, 'Pattern 2');

  await expect(getControl(page, 'button', /^Select Bass/)).toBeInViewport();
});

test('the tabs stay where they are when another tab opens', async ({ page }) => {
  const triggersTab = getControl(page, 'radio', 'Mutation, Triggers');
  await triggersTab.tap();
  const { y } = await triggersTab.boundingBox();

  await tapControl(page, 'radio', 'Mutation, Modulation');

  expect(Math.abs((await triggersTab.boundingBox()).y - y)).toBeLessThan(2);
});
