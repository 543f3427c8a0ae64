import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { createFakePluginServices } from '@/dev/fakes/fakePluginServices';
import { buildProject } from '@/dev/fixtures/buildProject';
import { createPluginStores } from '@/src/stores/pluginStores';
import { advanceTime, PORTRAIT, setLayoutSize } from '@/test/renderApp';
import { pressButton, selectMenuItem } from '@/test/userActions';

import { PluginApp } from './PluginApp';

const VALID_STATE = JSON.stringify(buildProject());
const DAMAGED_STATE = '{"version":1,"patterns":[';

jest.useFakeTimers();

/** Mounts one plugin instance for each of `hostStates`, all in one React tree. */
async function renderInstances(...hostStates) {
  const instances = hostStates.map(createFakePluginServices);
  render(
    <View>
      {instances.map((services, index) => (
        <PluginApp key={index} stores={createPluginStores(services)} />
      ))}
    </View>,
  );
  const roots = screen.getAllByTestId('app-root');
  roots.forEach((root) => setLayoutSize(root, PORTRAIT));
  await advanceTime(0);
  return instances.map((services, index) => ({ ...services, view: within(roots[index]) }));
}

it.each(['Back', 'Play', 'Choose'])('opens on a Sequencer without the %s button', async (name) => {
  await renderInstances(VALID_STATE);

  expect(screen.getByRole('button', { name: 'Kick, step 1, off' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name })).toBeNull();
});

it('shows the host’s tempo', async () => {
  const [{ core }] = await renderInstances(VALID_STATE);

  core.transport.setTempo(93);
  act(() => core.advanceTime(5));

  expect(screen.getByText('93')).toBeOnTheScreen();
});

it.each([
  ['Random', 'Randomizer'],
  ['Pattern', 'Pattern 1'],
  ['Song', 'Song'],
  ['Mapping', 'Mapping presets'],
  ['MIDI', 'MIDI & clock'],
])('opens the toolbar item %s', async (itemName, expectedTitle) => {
  await renderInstances(VALID_STATE);

  await pressButton(itemName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it.each(['Preset library', 'MIDI monitor'])('opens the menu item %s', async (name) => {
  await renderInstances(VALID_STATE);

  await selectMenuItem('More', name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('has no clock source selector and no device list', async () => {
  await renderInstances(VALID_STATE);

  await pressButton('MIDI');

  expect(screen.queryByText(/^(Internal|Virtual port)$/)).toBeNull();
});

it('returns to the Sequencer on Back', async () => {
  await renderInstances(VALID_STATE);
  await pressButton('Song');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Kick, step 1, off' })).toBeOnTheScreen();
});

it('keeps the navigation of two instances separate', async () => {
  const [first, second] = await renderInstances(VALID_STATE, VALID_STATE);

  fireEvent.press(first.view.getByRole('button', { name: 'Song' }));

  expect(first.view.getByRole('heading', { name: 'Song' })).toBeOnTheScreen();
  expect(second.view.queryByRole('heading', { name: 'Song' })).toBeNull();
});

it('keeps the projects of two instances separate', async () => {
  const [first, second] = await renderInstances(VALID_STATE, VALID_STATE);

  fireEvent.press(first.view.getByRole('button', { name: 'Kick, step 1, off' }));

  expect(JSON.parse(first.hostDocument.readState()).patterns[0].tracks[0].steps[0].on).toBe(true);
  expect(second.hostDocument.readState()).toBe(VALID_STATE);
});

it('keeps a damaged state when starting over is cancelled', async () => {
  const [{ hostDocument }] = await renderInstances(DAMAGED_STATE);
  await pressButton('Start over');

  await pressButton('Cancel');

  expect(hostDocument.readState()).toBe(DAMAGED_STATE);
});

it('replaces a damaged state once starting over is confirmed', async () => {
  const [{ hostDocument }] = await renderInstances(DAMAGED_STATE);
  await pressButton('Start over');

  await pressButton('Start over');

  expect(JSON.parse(hostDocument.readState()).patterns).toHaveLength(1);
});
