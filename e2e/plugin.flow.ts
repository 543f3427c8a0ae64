import { expect } from '@playwright/test';

import { getNoteOnTimesMs } from '../test/sentEvents';

import { test } from './fixtures';
import { formatNoteOns, openApp, recordPlayback } from './playback';
import { addHits, expectHits, getControl, tapButton } from './userActions';

const HOST_BUTTON_NAMES = { play: 'Play host', stop: 'Stop host' };

test.beforeEach(async ({ page }) => {
  await openApp(page, '/?scenario=plugin');
  await tapButton(page, 'Choose pattern');
  await getControl(page, 'radio', /^5/).tap();
  await addHits(page, 'Kick', [1, 5]);
});

test('the plugin plays on the transport and the tempo of the host', async ({ page }) => {
  await tapButton(page, 'Slower');
  await tapButton(page, 'Slower');
  await expect(page.getByLabel(/^Tempo/)).toContainText('100');

  const events = await recordPlayback(page, 2400, HOST_BUTTON_NAMES);

  expect(formatNoteOns(events)).toEqual(['99 24 64', '99 24 64']);
  expect(getNoteOnTimesMs(events)).toEqual([0, 600]);
});

test('the host restores the state that it took after an edit', async ({ page }) => {
  const hostState = await page.evaluate(() => window.fakes.hostDocument.readState());
  await addHits(page, 'Kick', [9]);
  await expectHits(page, 'Kick', 'x...x...x.......');

  await page.evaluate((json) => window.fakes.hostDocument.restoreState(json), hostState);

  await expectHits(page, 'Kick', 'x...x...........');
});

test('the plugin has no clock source selector', async ({ page }) => {
  await tapButton(page, 'Clock source, Host');

  await expect(getControl(page, 'heading', 'Supplied by the host')).toBeVisible();
  await expect(getControl(page, 'radio', /^Clock source/)).toHaveCount(0);
});
