import { screen } from '@testing-library/react-native';

import { STUDIO_RACK } from '@/dev/fixtures/userPresets';
import { createServicesWithPresets, readSavedMappings } from '@/test/presetStorage';
import { renderProject } from '@/test/renderApp';
import { pressButton, selectMenuItem } from '@/test/userActions';

const INVALID_FILE = '{"version":1,"name":"Kit","slots":[{"label":"Kick","note":200}]}';

async function renderList() {
  const services = createServicesWithPresets({ mappingPresets: [STUDIO_RACK] });
  await renderProject({}, { route: '/mappings', services });
  return services;
}

function importText({ files }, text) {
  files.pickedBytes = new TextEncoder().encode(text);
  return pressButton('Import preset');
}

async function exportStudioRack({ files }) {
  await selectMenuItem('Actions for Studio Rack', 'Export');
  return files.sharedFiles[0];
}

it('names an exported file after its preset', async () => {
  const services = await renderList();

  const { fileName } = await exportStudioRack(services);

  expect(fileName).toBe('Studio Rack.json');
});

it('imports an exported preset under a numbered name', async () => {
  const services = await renderList();
  const { text } = await exportStudioRack(services);

  await importText(services, text);

  expect(readSavedMappings(services)[1]).toMatchObject({
    name: 'Studio Rack (2)',
    slots: STUDIO_RACK.slots,
  });
});

it('shows why a file is invalid', async () => {
  const services = await renderList();

  await importText(services, INVALID_FILE);

  expect(screen.getByText('File is not a valid mapping preset')).toBeOnTheScreen();
  expect(screen.getByText('Slot 1 has note 200. Notes go from 0 to 127.')).toBeOnTheScreen();
});

it('adds nothing for an invalid file', async () => {
  const services = await renderList();

  await importText(services, INVALID_FILE);

  expect(readSavedMappings(services)).toHaveLength(1);
});

it('refuses a file over 1 MB without reading it', async () => {
  const { files } = await renderList();
  const readBytes = jest.fn();
  jest.spyOn(files, 'pickFile').mockResolvedValue({ byteCount: 1_000_001, readBytes });

  await pressButton('Import preset');

  expect(screen.getByText('It is larger than 1 MB.')).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('is silent when the file picker is cancelled', async () => {
  await renderList();

  await pressButton('Import preset');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports a failure to read', async () => {
  const { files } = await renderList();
  const readBytes = () => Promise.reject(new Error('read failed'));
  jest.spyOn(files, 'pickFile').mockResolvedValue({ byteCount: 10, readBytes });

  await pressButton('Import preset');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t read the file/);
});

it('reports a failure to share', async () => {
  const services = await renderList();
  jest.spyOn(services.files, 'shareJsonFile').mockRejectedValue(new Error('write failed'));

  await exportStudioRack(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export the preset/);
});
