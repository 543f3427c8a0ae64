import { screen } from '@testing-library/react-native';

import { readSavedMappings } from '../presetStorage';
import { formatEvents } from '../sentEvents';
import { pickOption, pressButton, selectMenuItem, submitName } from '../userActions';

import { createProject, playBars } from './userFlows';

function importFile({ files }, text) {
  files.pickedBytes = new TextEncoder().encode(text);
  return pressButton('Import preset');
}

/** Creates the preset "Modular", whose kick is note 35, then exports, deletes and imports it. */
async function roundTripPreset(services) {
  await pressButton('Mapping');
  await pressButton('New preset');
  await submitName('Modular', 'Create');
  await pickOption('Note for Kick, 36 · C2', '35, B1');
  await pressButton('Back');

  await selectMenuItem('Actions for Modular', 'Export');
  await selectMenuItem('Actions for Modular', 'Delete');
  await pressButton('Delete');
  await importFile(services, services.files.sharedFiles[0].text);
}

it('check 9: an exported, deleted and imported preset has the same name and slots', async () => {
  const { services } = await createProject();

  await roundTripPreset(services);

  expect(screen.getByRole('button', { name: 'Modular, 4 slots' })).toBeOnTheScreen();
  expect(readSavedMappings(services)).toMatchObject([
    {
      name: 'Modular',
      slots: [
        { label: 'Kick', note: 35 },
        { label: 'Snare', note: 38 },
        { label: 'Closed Hat', note: 42 },
        { label: 'Open Hat', note: 46 },
      ],
    },
  ]);
});

it('check 9: an exported, deleted and imported preset plays the same note', async () => {
  const { services, events } = await createProject();
  await pressButton('Kick, step 1, off');
  await roundTripPreset(services);

  await selectMenuItem('Actions for Modular', 'Set active');
  await playBars(1);

  expect(formatEvents(events)).toEqual(['99 23 64', '89 23 00']);
});

it('check 10: a file with note 200 shows the error message and adds nothing', async () => {
  const { services } = await createProject();
  await pressButton('Mapping');

  await importFile(services, '{"version":1,"name":"Kit","slots":[{"label":"Kick","note":200}]}');

  expect(screen.getByText('File is not a valid mapping preset')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Actions for Kit')).toBeNull();
  expect(readSavedMappings(services)).toEqual([]);
});
