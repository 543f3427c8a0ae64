import { act, screen } from '@testing-library/react-native';

import { DRUM_MACHINE } from '@/dev/fakes/fakePorts';
import { buildBinding } from '@/test/midiInput';
import { renderProject } from '@/test/renderApp';
import { renderPluginScreen } from '@/test/renderPluginScreen';
import { pressButton, pressControl, readSavedProject } from '@/test/userActions';

import { MidiSettingsScreen } from './MidiSettingsScreen';

function renderSettings(spec = {}) {
  return renderProject(spec, { route: '/midi' });
}

describe('outputs', () => {
  it('selects a second output', async () => {
    const { services } = await renderSettings();

    await pressControl('checkbox', /^Virtual port/);

    expect(services.ports.getRouting().outputIds).toEqual(['1001', 'virtual']);
  });

  it('leaves the project unchanged by a selection', async () => {
    const { services } = await renderSettings();
    const initialProject = await readSavedProject(services);

    await pressControl('checkbox', /^Virtual port/);

    expect(await readSavedProject(services)).toEqual(initialProject);
  });

  it('asks for an output when the last one is deselected', async () => {
    await renderSettings();

    await pressControl('checkbox', 'TR-8S, Hardware');

    expect(screen.getByText(/Select one or more outputs/)).toBeOnTheScreen();
  });

  it('replaces a lost device with the no-hardware hint', async () => {
    const { services } = await renderSettings();

    act(() => services.ports.setDevices({ outputs: [] }));

    expect(screen.queryByText('TR-8S')).toBeNull();
    expect(screen.getByText('No hardware connected')).toBeOnTheScreen();
  });

  it('shows a returning device as selected', async () => {
    const { services } = await renderSettings();
    act(() => services.ports.setDevices({ outputs: [] }));

    act(() => services.ports.setDevices({ outputs: [DRUM_MACHINE] }));

    expect(screen.getByRole('checkbox', { name: 'TR-8S, Hardware' })).toBeChecked();
  });

  it('counts the devices in the network session', async () => {
    const { services } = await renderSettings();

    act(() => services.ports.setDevices({ networkConnectionCount: 2 }));

    expect(screen.getByText('2 devices connected')).toBeOnTheScreen();
  });
});

describe('input', () => {
  it.each([
    ['Virtual port, Other apps', 'virtual'],
    ['None', null],
  ])('selects %s', async (optionName, expectedInputId) => {
    const { services } = await renderSettings();

    await pressButton('Input, Launch Control');
    await pressControl('radio', optionName);

    expect(services.ports.getRouting().inputId).toBe(expectedInputId);
  });

  it('keeps the input when the picker is cancelled', async () => {
    const { services } = await renderSettings();

    await pressButton('Input, Launch Control');
    await pressButton('Cancel');

    expect(services.ports.getRouting().inputId).toBe('2001');
  });

  it('offers no output as an input', async () => {
    await renderSettings();

    await pressButton('Input, Launch Control');

    expect(screen.queryByRole('radio', { name: /TR-8S/ })).toBeNull();
  });

  it('shows a lost input as disconnected', async () => {
    const { services } = await renderSettings();

    act(() => services.ports.setDevices({ inputs: [] }));

    expect(screen.getByRole('button', { name: 'Input, Disconnected' })).toBeOnTheScreen();
  });
});

it.each([
  ['Select pattern, 0 of 8', 'Select pattern'],
  ['Mute track, 1 of 16', 'Mute track'],
  ['MIDI monitor', 'MIDI monitor'],
])('opens the screen of "%s"', async (buttonName, expectedTitle) => {
  await renderSettings({ remoteBindings: [buildBinding()] });

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('saves instant switch', async () => {
  const { services } = await renderSettings();

  await pressControl('switch', 'Instant pattern switch');

  expect(await readSavedProject(services)).toMatchObject({ instantSwitch: true });
});

it('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

describe('in the plugin', () => {
  it('says what the host supplies', async () => {
    await renderPluginScreen(<MidiSettingsScreen />);

    expect(screen.getByRole('heading', { name: 'Supplied by the host' })).toBeOnTheScreen();
  });

  it.each([
    ['checkbox', /^Virtual port/],
    ['radio', /^Clock source/],
    ['button', /^Input/],
  ])('has no %s named %s', async (role, name) => {
    await renderPluginScreen(<MidiSettingsScreen />);

    expect(screen.queryByRole(role, { name })).toBeNull();
  });
});
