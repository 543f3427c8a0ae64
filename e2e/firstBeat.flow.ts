import { expect } from '@playwright/test';

import { test } from './fixtures';
import { openApp, recordPlayback } from './playback';
import { addHits, selectMenuItem, tapButton, tapControl } from './userActions';

test('a new user taps in a beat and sees its MIDI in the monitor', async ({ page }) => {
  await openApp(page, '/');
  await tapButton(page, 'Create project');
  await addHits(page, 'Kick', [1, 9]);
  await tapButton(page, 'Add track');
  await addHits(page, 'Snare', [5, 13]);

  await tapButton(page, 'Choose');
  await tapControl(page, 'checkbox', 'TR-8S, Hardware');
  await tapButton(page, 'Back');
  await expect(page.getByText('No MIDI output selected')).toHaveCount(0);

  await recordPlayback(page, 2000);
  await selectMenuItem(page, 'More', 'MIDI monitor');

  // The newest message is first.
  await expect(page.getByRole('listitem')).toHaveText([
    /89 26 00$/,
    /99 26 64$/,
    /89 24 00$/,
    /99 24 64$/,
    /89 26 00$/,
    /99 26 64$/,
    /89 24 00$/,
    /99 24 64$/,
  ]);
});
