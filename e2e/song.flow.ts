import { expect } from '@playwright/test';

import { test } from './fixtures';
import { formatNoteOns, openApp, recordPlayback } from './playback';
import { dragByTouch } from './touch';
import {
  addHits,
  getControl,
  pickOption,
  selectMenuItem,
  tapButton,
  tapControl,
} from './userActions';

/** It maps the kick to note 0 and the snare to note 1. */
const HARDWARE_MAPPING = 'Elektron Analog Rytm MKII';

const SONG_DURATION_MS = 6000;

/** The bass line of pattern 3 on channel 2, the kicks of pattern 1, the snare of pattern 2. */
const EXPECTED_NOTE_ONS = ['91 32 64', '91 35 64', '91 39 64', '99 00 64', '99 00 64', '99 01 64'];

async function createDrumPatterns(page) {
  await addHits(page, 'Kick', [1, 9]);
  await tapButton(page, 'Pattern 2, empty');
  await tapButton(page, 'Add track');
  await addHits(page, 'Snare', [5]);
}

async function createBassPattern(page) {
  await tapButton(page, 'Pattern 3, empty');
  await tapButton(page, 'Kick settings');
  await tapButton(page, 'Name, Kick');
  await getControl(page, 'textbox', 'Name').fill('Bass');
  await tapButton(page, 'Rename');
  await pickOption(page, 'MIDI channel, 10', '2');
  await tapControl(page, 'switch', 'Scale mode');
  await pickOption(page, 'Root, C', 'D');
  await pickOption(page, 'Scale, Major', 'Minor');
  await tapButton(page, 'Back');
  await addHits(page, 'Bass, D3', [1]);
  await addHits(page, 'Bass, F3', [7]);
  await addHits(page, 'Bass, A3', [11]);
}

async function activateHardwareMapping(page) {
  await tapButton(page, 'Mapping');
  await page.getByLabel('Search', { exact: true }).fill('rytm');
  await selectMenuItem(page, `Actions for ${HARDWARE_MAPPING}`, 'Set active');
  await tapButton(page, 'Back');
}

async function chainPatterns(page) {
  await tapButton(page, 'Song');
  await pickOption(page, 'Add pattern', 'Pattern 1');
  await pickOption(page, 'Add pattern', 'Pattern 2');
  await pickOption(page, 'Add pattern', 'Pattern 3');
  await tapControl(page, 'switch', 'Song mode');
}

async function expectEntries(page, expectedSlots) {
  for (const [index, slot] of expectedSlots.entries()) {
    await expect(getControl(page, 'button', `Entry ${index + 1}, pattern ${slot}`)).toBeVisible();
  }
}

test('a reordered song with a bass line and a mapping survives a reload', async ({ page }) => {
  await openApp(page, '/');
  await tapButton(page, 'Create project');
  await tapButton(page, 'Choose');
  await tapControl(page, 'checkbox', 'TR-8S, Hardware');
  await tapButton(page, 'Back');
  await createDrumPatterns(page);
  await createBassPattern(page);
  await activateHardwareMapping(page);
  await chainPatterns(page);
  await dragByTouch(page.getByLabel('Reorder entry 3'), page.getByLabel('Reorder entry 1'));
  await expectEntries(page, [3, 1, 2]);
  expect(formatNoteOns(await recordPlayback(page, SONG_DURATION_MS))).toEqual(EXPECTED_NOTE_ONS);

  await page.reload();

  await expectEntries(page, [3, 1, 2]);
  expect(formatNoteOns(await recordPlayback(page, SONG_DURATION_MS))).toEqual(EXPECTED_NOTE_ONS);
});
