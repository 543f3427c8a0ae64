import { act, screen } from '@testing-library/react-native';

import { buildBinding, receiveMessages } from '@/test/midiInput';
import { renderProject } from '@/test/renderApp';
import { renderPluginScreen } from '@/test/renderPluginScreen';
import { pressButton, pressControl, readSavedProject } from '@/test/userActions';

import { RemoteControlScreen } from './RemoteControlScreen';

const KICK_BINDING_NAME = 'CC 20, channel 1, assigned to track 1, Kick';

/** Shows the mutes of a kick, which is bound to CC 20, and an unbound snare. */
async function renderMutes({ bindingFields = {}, ...options } = {}) {
  const spec = {
    tracks: [{ name: 'Kick' }, { name: 'Snare' }],
    remoteBindings: [buildBinding(bindingFields)],
  };
  const { services } = await renderProject(spec, { route: '/remote?action=muteTrack', ...options });
  return services;
}

async function readSavedBindings(services) {
  return (await readSavedProject(services)).remoteBindings;
}

it.each([
  ['selectPattern', 8],
  ['muteTrack', 16],
  ['unknown', 8],
])('lists the action %s with %d targets', async (action, expectedCount) => {
  await renderProject({}, { route: `/remote?action=${action}` });

  expect(screen.getAllByRole('button', { name: /^Learn / })).toHaveLength(expectedCount);
});

it('names the mutes after the tracks of the shown pattern', async () => {
  const spec = { activeSlot: 2, patterns: [{}, { tracks: [{ name: 'Conga' }] }] };

  await renderProject(spec, { route: '/remote?action=muteTrack' });

  expect(screen.getByRole('button', { name: 'Learn track 1, Conga' })).toBeOnTheScreen();
});

describe('learning', () => {
  it('binds a note to a slot', async () => {
    const { services } = await renderProject({}, { route: '/remote?action=selectPattern' });
    await pressButton('Learn pattern 8');

    act(() => receiveMessages(services, '99 24 64'));

    expect(await readSavedBindings(services)).toMatchObject([
      { source: 'note', channel: 10, number: 36, action: 'selectPattern', target: 8 },
    ]);
  });

  it('listens for the last tapped target only', async () => {
    const services = await renderMutes();
    await pressButton('Learn track 2, Snare');
    await pressButton('Learn track 16');

    act(() => receiveMessages(services, 'B0 15 7F'));

    expect(await readSavedBindings(services)).toMatchObject([{ target: 0 }, { target: 15 }]);
  });

  it.each(['Cancel listening for track 2, Snare', 'Back'])('ends with "%s"', async (buttonName) => {
    const services = await renderMutes();
    await pressButton('Learn track 2, Snare');

    await pressButton(buttonName);
    act(() => receiveMessages(services, 'B0 15 7F'));

    expect(await readSavedBindings(services)).toMatchObject([{ number: 20 }]);
  });

  it('names the track that loses a moved control', async () => {
    const services = await renderMutes();
    await pressButton('Learn track 2, Snare');

    act(() => receiveMessages(services, 'B0 14 7F'));

    expect(screen.getByText('CC 20 moved here from Kick')).toBeOnTheScreen();
  });

  it('takes the messages of the host in the plugin', async () => {
    const { services } = await renderPluginScreen(<RemoteControlScreen action="muteTrack" />);
    await pressButton('Learn track 1, Kick');

    act(() => receiveMessages(services, 'B0 14 7F'));

    expect(screen.getByRole('button', { name: KICK_BINDING_NAME })).toBeOnTheScreen();
  });
});

describe('a binding', () => {
  it('is reassigned', async () => {
    const services = await renderMutes();
    await pressButton(KICK_BINDING_NAME);
    await pressButton('Reassign');

    act(() => receiveMessages(services, 'B0 15 7F'));

    expect(await readSavedBindings(services)).toMatchObject([{ number: 21, target: 0 }]);
  });

  it('survives a cancelled reassignment', async () => {
    await renderMutes();
    await pressButton(KICK_BINDING_NAME);
    await pressButton('Reassign');

    await pressButton('Cancel listening for track 1, Kick');

    expect(screen.getByRole('button', { name: KICK_BINDING_NAME })).toBeOnTheScreen();
  });

  it('is cleared', async () => {
    const services = await renderMutes();
    await pressButton(KICK_BINDING_NAME);

    await pressButton('Clear');

    expect(await readSavedBindings(services)).toEqual([]);
  });

  it('of a CC is made latching', async () => {
    const services = await renderMutes();
    await pressButton(KICK_BINDING_NAME);

    await pressControl('switch', 'Latching button');

    expect(await readSavedBindings(services)).toMatchObject([{ latching: true }]);
  });

  it('of a note has no latching switch', async () => {
    await renderMutes({ bindingFields: { source: 'note', number: 36 } });

    await pressButton('Note C2, channel 1, assigned to track 1, Kick');

    expect(screen.queryByRole('switch', { name: 'Latching button' })).toBeNull();
  });

  it('shows its effect in the row', async () => {
    const services = await renderMutes();

    act(() => receiveMessages(services, 'B0 14 7F'));

    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });
});

describe('without an input', () => {
  it('disables Learn', async () => {
    await renderMutes({ midiSettings: {} });

    expect(screen.getByRole('button', { name: 'Learn track 2, Snare' })).toBeDisabled();
  });

  it('enables Learn once an input is chosen from the banner', async () => {
    await renderMutes({ midiSettings: {} });

    await pressButton('Choose');
    await pressControl('radio', 'Launch Control, Hardware');

    expect(screen.getByRole('button', { name: 'Learn track 2, Snare' })).toBeEnabled();
  });

  it('says when the selected input is disconnected', async () => {
    const { ports } = await renderMutes();

    act(() => ports.setDevices({ inputs: [] }));

    expect(screen.getByText('Your MIDI input is disconnected')).toBeOnTheScreen();
  });
});
