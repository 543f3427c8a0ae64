import { expect } from '@playwright/test';

import { parseMessage } from '../test/midiInput';

import { test } from './fixtures';
import { getControl, pickOption, tapButton } from './userActions';

/** Delivers hexadecimal `bytes` from the fake controller. */
function receiveMessage(page, bytes) {
  return page.evaluate((message) => window.fakes.core.injectInput(message), parseMessage(bytes));
}

/** Assigns `bytes` to `targetName` in the list `listName`, and returns to the Sequencer. */
async function learnMessage(page, listName, targetName, bytes) {
  await tapButton(page, listName);
  await tapButton(page, `Learn ${targetName}`);
  await expect(getControl(page, 'button', `Cancel listening for ${targetName}`)).toBeVisible();
  await receiveMessage(page, bytes);
  await tapButton(page, 'Back');
  await expect(getControl(page, 'heading', 'MIDI & clock')).toBeVisible();
  await tapButton(page, 'Back');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Create project');
  await tapButton(page, 'MIDI');
  await pickOption(page, 'Input, None', 'Launch Control, Hardware');
});

test('a learned CC mutes its track', async ({ page }) => {
  await learnMessage(page, 'Mute track, 0 of 16', 'track 1, Kick', 'B0 14 7F');
  await expect(getControl(page, 'button', 'Mute Kick')).toBeVisible();

  await receiveMessage(page, 'B0 14 7F');

  await expect(getControl(page, 'button', 'Unmute Kick')).toBeVisible();
});

test('a learned note selects its pattern', async ({ page }) => {
  await learnMessage(page, 'Select pattern, 0 of 8', 'pattern 2', '90 3C 64');
  await expect(getControl(page, 'button', 'Pattern 1, selected')).toBeVisible();

  await receiveMessage(page, '90 3C 64');

  await expect(getControl(page, 'button', 'Pattern 2, selected')).toBeVisible();
});
