import { screen } from '@testing-library/react-native';

import { advanceTime, renderProject } from '@/test/renderApp';
import { formatEvents, getNoteOnTimesMs, isNoteOn } from '@/test/sentEvents';
import {
  pickOption,
  pressButton,
  pressControl,
  readSavedProject,
  submitName,
} from '@/test/userActions';

const KICK_ONLY_MAPPING = {
  activeMappingId: 'deleted',
  activeMapping: { name: 'Kick Only', slots: [{ label: 'Kick', note: 48 }] },
};

function openTrackSettings(spec = {}, options = {}) {
  return renderProject(spec, { route: '/track?trackId=track-1-0', ...options });
}

/** Returns the bytes of the note-ons that have been sent. */
async function sendTestNote(events) {
  await pressButton('Send test note');
  await advanceTime(50);
  return formatEvents(events.filter(isNoteOn));
}

it('saves a new name', async () => {
  const { services } = await openTrackSettings();
  await pressButton('Name, Kick');

  await submitName('Sub', 'Rename');

  expect((await readSavedProject(services)).patterns[0].tracks[0].name).toBe('Sub');
});

it('sends on the picked channel', async () => {
  const { events } = await openTrackSettings();

  await pickOption('MIDI channel, 10', '2');

  expect(await sendTestNote(events)).toEqual(['91 24 64']);
});

it('says that the test note has no output', async () => {
  await openTrackSettings({}, { midiSettings: {} });

  expect(screen.getByText('No MIDI output selected')).toBeOnTheScreen();
});

it('applies a length during playback', async () => {
  const { events } = await openTrackSettings({ tracks: [{ hits: 'x' }] });
  await pressButton('Play');
  await advanceTime(100);

  await pickOption('Length, 16', '3');
  await advanceTime(800);

  expect(getNoteOnTimesMs(events)).toEqual([0, 375, 750]);
});

it('limits the length to the step count of the pattern', async () => {
  await openTrackSettings();

  await pressButton('Increase length');

  expect(screen.getByText(/^The pattern has 16 steps/)).toBeOnTheScreen();
});

it('shows a notice for an unknown trackId', async () => {
  await openTrackSettings({}, { route: '/track?trackId=unknown' });

  expect(screen.getByText('Track deleted')).toBeOnTheScreen();
});

describe('note source', () => {
  it('plays the picked mapping slot', async () => {
    const { events } = await openTrackSettings();

    await pickOption('Slot, Kick · 36', 'Snare, 38 · D2');

    expect(await sendTestNote(events)).toEqual(['99 26 64']);
  });

  it('renames the track after its new slot', async () => {
    await openTrackSettings();

    await pickOption('Slot, Kick · 36', 'Snare, 38 · D2');

    expect(screen.getByRole('button', { name: 'Name, Snare' })).toBeOnTheScreen();
  });

  it('plays the picked fixed note', async () => {
    const { events } = await openTrackSettings();
    await pressControl('radio', 'Note source, Fixed note');

    await pickOption('Note, 36 · C2', '60, C4');

    expect(await sendTestNote(events)).toEqual(['99 3C 64']);
  });

  it('plays the root of the scale', async () => {
    const { events } = await openTrackSettings();
    await pressControl('switch', 'Scale mode');

    await pickOption('Root, C', 'D');
    await pressButton('Increase octave');

    expect(await sendTestNote(events)).toEqual(['99 3E 64']);
  });

  it('lists the notes of the picked scale', async () => {
    await openTrackSettings({ tracks: [{ noteMode: 'scale' }] });

    await pickOption('Scale, Major', 'Pentatonic minor');

    expect(screen.getByText('C3 E♭3 F3 G3 B♭3')).toBeOnTheScreen();
  });

  it('returns from scale mode to the fixed note', async () => {
    const { events } = await openTrackSettings({ tracks: [{ noteMode: 'fixed', note: 70 }] });
    await pressControl('switch', 'Scale mode');

    await pressControl('switch', 'Scale mode');

    expect(await sendTestNote(events)).toEqual(['99 46 64']);
  });

  it.each([
    ['the mapping lacks the slot', KICK_ONLY_MAPPING],
    ['no mapping is active', { activeMappingId: null, activeMapping: null }],
  ])('warns that note 36 plays when %s', async (_, mappingFields) => {
    await openTrackSettings({ ...mappingFields, tracks: [{ mappingSlot: 1 }] });

    expect(screen.getByText(/so note 36 plays/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  it('deletes the track after confirmation', async () => {
    const { services } = await openTrackSettings({ tracks: [{}, {}] });
    await pressButton('Delete track');

    await pressButton('Delete');

    expect((await readSavedProject(services)).patterns[0].tracks).toMatchObject([
      { name: 'Snare' },
    ]);
  });

  it('returns to the Sequencer', async () => {
    await openTrackSettings({ tracks: [{}, {}] });
    await pressButton('Delete track');

    await pressButton('Delete');

    expect(screen.getByLabelText('Snare, step 1, off')).toBeOnTheScreen();
  });

  it('keeps the track when cancelled', async () => {
    const { services } = await openTrackSettings({ tracks: [{}, {}] });
    await pressButton('Delete track');

    await pressButton('Cancel');

    expect((await readSavedProject(services)).patterns[0].tracks).toHaveLength(2);
  });

  it('is disabled on the only track', async () => {
    await openTrackSettings();

    expect(screen.getByRole('button', { name: 'Delete track' })).toBeDisabled();
  });
});
