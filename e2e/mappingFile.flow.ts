import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getControl, pickOption, selectMenuItem, tapButton } from './userActions';

/** Exports `presetName` and returns the path of the downloaded file. */
async function exportPreset(page, presetName) {
  const pendingDownload = page.waitForEvent('download');
  await selectMenuItem(page, `Actions for ${presetName}`, 'Export');
  const download = await pendingDownload;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

async function importPreset(page, filePath) {
  const pendingFileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import preset');
  await (await pendingFileChooser).setFiles(filePath);
}

test('a deleted mapping returns from its exported file', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Create project');
  await tapButton(page, 'Mapping');
  await tapButton(page, 'New preset');
  await getControl(page, 'textbox', 'Name').fill('Café Rack');
  await tapButton(page, 'Create');
  await pickOption(page, 'Note for Kick, 36 · C2', '35, B1');
  await tapButton(page, 'Back');
  const filePath = await exportPreset(page, 'Café Rack');
  await selectMenuItem(page, 'Actions for Café Rack', 'Delete');
  await tapButton(page, 'Delete');
  await expect(page.getByText(/^None yet/)).toBeVisible();

  await importPreset(page, filePath);
  await tapButton(page, 'Café Rack, 4 slots');

  await expect(getControl(page, 'button', /^Rename /)).toContainText([
    'Kick',
    'Snare',
    'Closed Hat',
    'Open Hat',
  ]);
  await expect(getControl(page, 'button', /^Note for /)).toHaveText([/35/, /38/, /42/, /46/]);
});
