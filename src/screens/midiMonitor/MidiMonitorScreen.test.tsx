import { screen } from '@testing-library/react-native';

import * as messageText from '@/src/midi/messageText';
import { receiveMessages } from '@/test/midiInput';
import { advanceTime, renderProject } from '@/test/renderApp';
import { renderPluginScreen } from '@/test/renderPluginScreen';
import { pressButton, pressControl } from '@/test/userActions';

import { MidiMonitorScreen } from './MidiMonitorScreen';

const CC_1_LABEL = 'CC 1, value 64, channel 1, B0 01 40';

function listRowLabels() {
  return screen.queryAllByRole('listitem').map((row) => row.props['aria-label']);
}

async function receiveAndPoll(services, ...messages) {
  receiveMessages(services, ...messages);
  await advanceTime(500);
}

/** Opens the monitor from MIDI & clock and shows one received message, `CC_1_LABEL`. */
async function renderReceivedLog(options = {}) {
  const { services } = await renderProject({}, { route: '/midi', ...options });
  receiveMessages(services, 'B0 01 40');
  await pressButton('MIDI monitor');
  await pressControl('radio', 'Messages, Received');
  return services;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('lists the sent messages, newest first', async () => {
  const steps = { 0: { on: true, velocity: 127, ccLocks: [{ cc: 74, value: 100 }] } };
  await renderProject({ tracks: [{ steps }] }, { route: '/monitor' });

  await pressButton('Play');
  await advanceTime(500);

  expect(listRowLabels()).toEqual([
    'Note off, C2, channel 10, 89 24 00',
    'Note on, C2, velocity 127, channel 10, 99 24 7F',
    'CC 74, value 100, channel 10, B9 4A 64',
  ]);
});

it('lists at once what was received before it opened', async () => {
  await renderReceivedLog();

  expect(listRowLabels()).toEqual([CC_1_LABEL]);
});

it('keeps the last 500 messages', async () => {
  const services = await renderReceivedLog();

  await receiveAndPoll(services, ...Array(600).fill('B0 02 00'));

  expect(screen.getByText('Last 500 messages')).toBeOnTheScreen();
});

it('catches up on resuming', async () => {
  const services = await renderReceivedLog();
  await pressButton('Pause monitor');
  await receiveAndPoll(services, 'B0 02 00');

  await pressButton('Resume monitor');

  expect(listRowLabels()).toEqual(['CC 2, value 0, channel 1, B0 02 00', CC_1_LABEL]);
});

it('keeps cleared messages cleared when it opens again', async () => {
  await renderReceivedLog();
  await pressButton('Clear messages');
  await pressButton('Back');

  await pressButton('MIDI monitor');
  await pressControl('radio', 'Messages, Received');

  expect(listRowLabels()).toEqual([]);
});

describe('cost', () => {
  it.each(['Pause monitor', 'Back'])('stops polling after "%s"', async (buttonName) => {
    const { midiMonitor } = await renderReceivedLog();
    await pressButton(buttonName);
    jest.spyOn(midiMonitor, 'readMessages');

    await advanceTime(1000);

    expect(midiMonitor.readMessages).not.toHaveBeenCalled();
  });

  it.each([
    ['renders nothing when nothing is new', [], false],
    ['renders when a message is new', ['B0 02 00'], true],
  ])('%s', async (_description, messages, hasRendered) => {
    const onRender = jest.fn();
    const services = await renderReceivedLog({ onRender });
    await advanceTime(1000);
    onRender.mockClear();

    await receiveAndPoll(services, ...messages);

    expect(onRender.mock.calls.length > 0).toBe(hasRendered);
  });

  it('waits 500 ms after a poll that replaces the whole screen', async () => {
    const services = await renderReceivedLog();
    receiveMessages(services, ...Array(100).fill('B0 02 00'));
    await advanceTime(125);
    jest.spyOn(services.midiMonitor, 'readMessages');

    await advanceTime(499);

    expect(services.midiMonitor.readMessages).not.toHaveBeenCalled();
  });

  it('renders only the new row', async () => {
    const services = await renderReceivedLog();
    jest.spyOn(messageText, 'describeMessage');

    await receiveAndPoll(services, 'B0 02 00');

    expect(messageText.describeMessage).toHaveBeenCalledTimes(1);
  });

  it('mounts only the rows near the viewport', async () => {
    const services = await renderReceivedLog();

    await receiveAndPoll(services, ...Array(500).fill('B0 02 00'));

    expect(listRowLabels().length).toBeLessThan(40);
  });
});

describe('empty state', () => {
  it.each([
    ['Sent', /^Press Play/],
    ['Received', /^Listening to Launch Control/],
  ])('of %s says what to do', async (directionLabel, expectedText) => {
    await renderProject({}, { route: '/monitor' });

    await pressControl('radio', `Messages, ${directionLabel}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Sent', /^Start playback in your host/],
    ['Received', /^Route a controller/],
  ])('of %s refers to the host in the plugin', async (directionLabel, expectedText) => {
    await renderPluginScreen(<MidiMonitorScreen />);

    await pressControl('radio', `Messages, ${directionLabel}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers the input picker when no input is selected', async () => {
    const { services } = await renderProject({}, { route: '/monitor', midiSettings: {} });
    await pressControl('radio', 'Messages, Received');

    await pressButton('Choose input');
    await pressControl('radio', 'Launch Control, Hardware');

    expect(services.ports.getRouting().inputId).toBe('2001');
  });

  it('offers Resume while paused', async () => {
    await renderProject({}, { route: '/monitor' });
    await pressButton('Pause monitor');

    await pressButton('Resume');

    expect(screen.getByText('Nothing sent yet')).toBeOnTheScreen();
  });
});
