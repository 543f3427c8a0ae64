import { expect } from '@playwright/test';

import { getNoteOnTimesMs } from '../test/sentEvents';

import { test } from './fixtures';
import { openApp, recordPlayback } from './playback';
import { addHits, expectHits, getControl, tapButton, tapControl } from './userActions';

const BAR_MS = 2000;

function getKickHits(page) {
  return getControl(page, 'button', /^Kick, step \d+, on/);
}

// The seed is random, but at the default amount the style Add always adds two hits.
test.beforeEach(async ({ page }) => {
  await openApp(page, '/');
  await tapButton(page, 'Create project');
  await addHits(page, 'Kick', [1, 5, 9, 13]);
  await tapButton(page, 'Mutate');
  await tapControl(page, 'radio', 'Style, Add');
});

test('Undo takes back a mutation', async ({ page }) => {
  await tapButton(page, 'Mutate track');
  await expect(getKickHits(page)).toHaveCount(6);

  await tapButton(page, 'Undo');

  await expectHits(page, 'Kick', 'x...x...x...x...');
});

test('a kept variation replays the bar that auto mutation sent', async ({ page }) => {
  await tapControl(page, 'radio', 'Mutation, Auto');
  await tapControl(page, 'radio', 'Mode, Evolve');
  await tapControl(page, 'radio', 'Every, 1 bar');
  const secondBarTimesMs = getNoteOnTimesMs(await recordPlayback(page, 2 * BAR_MS))
    .filter((timeMs) => timeMs >= BAR_MS)
    .map((timeMs) => timeMs - BAR_MS);

  await tapButton(page, 'Keep variation');

  await expect(getKickHits(page)).toHaveCount(6);
  expect(getNoteOnTimesMs(await recordPlayback(page, BAR_MS))).toEqual(secondBarTimesMs);
});
