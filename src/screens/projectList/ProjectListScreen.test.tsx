import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/fakeServices';
import { buildProject } from '@/dev/fixtures/buildProject';
import { renderApp } from '@/test/renderApp';
import { pressButton, readSavedProject, selectMenuItem, submitName } from '@/test/userActions';

const projects = [
  buildProject({ id: 'older', name: 'Garage', updatedAt: '2026-05-01T10:00:00.000Z' }),
  buildProject({ id: 'newer', name: 'Café Dub', updatedAt: '2026-06-01T10:00:00.000Z' }),
];

function listProjectNames() {
  return screen
    .queryAllByRole('button', { name: /^Actions for/ })
    .map((button) => button.props.accessibilityLabel.replace('Actions for ', ''));
}

function renderStoredDocument(json) {
  const services = createFakeServices();
  services.storage.values.set('project:broken', json);
  return renderApp({ services });
}

it('lists the latest edit first', async () => {
  await renderApp({ projects });

  expect(listProjectNames()).toEqual(['Café Dub', 'Garage']);
});

it('finds a project regardless of case and accents', async () => {
  await renderApp({ projects });
  await pressButton('Search projects');

  fireEvent.changeText(screen.getByLabelText('Search'), 'cafe');

  expect(listProjectNames()).toEqual(['Café Dub']);
});

it('says so when a search matches nothing', async () => {
  await renderApp({ projects });
  await pressButton('Search projects');

  fireEvent.changeText(screen.getByLabelText('Search'), 'polka');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('saves a new name', async () => {
  const { services } = await renderApp({ projects });
  await selectMenuItem('Actions for Garage', 'Rename');

  await submitName('  Speed Garage ', 'Rename');

  expect((await readSavedProject(services, 'older')).name).toBe('Speed Garage');
});

it('refuses a blank name', async () => {
  await renderApp({ projects });
  await selectMenuItem('Actions for Garage', 'Rename');

  await submitName('   ', 'Rename');

  expect(screen.getByText('Enter a name first.')).toBeOnTheScreen();
});

it('numbers a duplicate', async () => {
  await renderApp({ projects });

  await selectMenuItem('Actions for Garage', 'Duplicate');

  expect(listProjectNames()).toContain('Garage (2)');
});

it('deletes a project after confirmation', async () => {
  const { services } = await renderApp({ projects });
  await selectMenuItem('Actions for Garage', 'Delete');

  await pressButton('Delete');

  expect(listProjectNames()).toEqual(['Café Dub']);
  expect(services.storage.values.has('project:older')).toBe(false);
});

it('keeps a project when its deletion is cancelled', async () => {
  await renderApp({ projects });
  await selectMenuItem('Actions for Garage', 'Delete');

  await pressButton('Cancel');

  expect(listProjectNames()).toEqual(['Café Dub', 'Garage']);
});

it.each([
  ['{"version":1,"name":"Warehouse"}', 'Warehouse, This project can’t be opened'],
  ['{"version":2,"name":"Warehouse"}', 'Warehouse, Update Mutabeat to open this'],
  ['{"version":1,"na', 'Unknown project, This project can’t be opened'],
])('flags the document %s', async (json, expectedLabel) => {
  await renderStoredDocument(json);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('leaves a damaged document intact when it is tapped', async () => {
  const { services } = await renderStoredDocument('{"version":1,"na');

  await pressButton(/^Unknown project/);

  expect(services.storage.values.get('project:broken')).toBe('{"version":1,"na');
});

it('loads the projects on a second try after storage could not be listed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('storage is locked'));
  await renderApp({ services, projects });

  await pressButton('Try again');

  expect(listProjectNames()).toEqual(['Café Dub', 'Garage']);
});
