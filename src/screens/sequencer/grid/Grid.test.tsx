import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, LANDSCAPE, PORTRAIT, renderProject } from '@/test/renderApp';
import { getNoteOnTimesMs } from '@/test/sentEvents';
import { performAccessibilityAction, pressButton } from '@/test/userActions';

const BASS = { name: 'Bass', noteMode: 'scale', scaleRoot: 2, scaleType: 'minor', length: 2 };

async function playOneBar() {
  await pressButton('Play');
  await advanceTime(1900);
}

describe('steps', () => {
  it('plays a tapped step', async () => {
    const { events } = await renderProject({ tracks: [{ hits: 'x' }] });

    await pressButton('Kick, step 5, off');
    await playOneBar();

    expect(getNoteOnTimesMs(events)).toEqual([0, 500]);
  });

  it('turns a tapped hit off', async () => {
    await renderProject({ tracks: [{ hits: 'x' }] });

    await pressButton('Kick, step 1, on, velocity 100');

    expect(screen.getByLabelText('Kick, step 1, off')).toBeOnTheScreen();
  });

  it('opens the Step editor on a long press', async () => {
    await renderProject();

    fireEvent(screen.getByLabelText('Kick, step 3, off'), 'longPress');

    expect(screen.getByText('Step 3')).toBeOnTheScreen();
  });

  it('opens the Step editor with the VoiceOver action', async () => {
    await renderProject();

    await performAccessibilityAction(screen.getByLabelText('Kick, step 3, off'), 'longpress');

    expect(screen.getByText('Step 3')).toBeOnTheScreen();
  });

  it('describes the locks of a step', async () => {
    await renderProject({ tracks: [{ steps: { 0: { probability: 60, ratchet: 3 } } }] });

    expect(screen.getByLabelText('Kick, step 1, off')).toHaveAccessibilityValue({
      text: 'probability 60%, ratchet 3',
    });
  });

  it('has no cells beyond the length of a short track', async () => {
    await renderProject({ tracks: [{ length: 5 }] });

    expect(screen.getAllByLabelText(/^Kick, step/)).toHaveLength(5);
  });

  it.each([
    { hits: '', expectedCount: 1 },
    { hits: 'xxxx', expectedCount: 0 },
  ])('shows $expectedCount hint with the hits "$hits"', async ({ hits, expectedCount }) => {
    await renderProject({ tracks: [{ hits }] });

    expect(screen.queryAllByText(/^Tap a step to add a hit/)).toHaveLength(expectedCount);
  });
});

describe('pages', () => {
  it.each([
    { layout: 'compact', size: PORTRAIT, expected: 16 },
    { layout: 'compact', size: LANDSCAPE, expected: 32 },
    { layout: 'comfort', size: PORTRAIT, expected: 8 },
    { layout: 'comfort', size: LANDSCAPE, expected: 16 },
  ])('fits $expected $layout steps at width $size.width', async ({ layout, size, expected }) => {
    await renderProject({ layout, patterns: [{ stepCount: 32 }] }, { size });

    expect(screen.getAllByLabelText(/^Kick, step/)).toHaveLength(expected);
  });

  it('turns to a tapped page', async () => {
    await renderProject({ patterns: [{ stepCount: 20 }] });

    await pressButton('Steps 17 to 20');

    expect(screen.getByLabelText('Kick, step 20, off')).toBeOnTheScreen();
  });

  it('leaves a page that the next pattern lacks', async () => {
    await renderProject({ patterns: [{ stepCount: 32 }, {}] });
    await pressButton('Steps 17 to 32');

    await pressButton('Pattern 2');

    expect(screen.getByLabelText('Kick, step 1, off')).toBeOnTheScreen();
  });
});

describe('tracks', () => {
  it('silences a muted track', async () => {
    const { events } = await renderProject({ tracks: [{ hits: 'x' }] });

    await pressButton('Mute Kick');
    await playOneBar();

    expect(events).toEqual([]);
  });

  it('adds a track with the next mapping slot', async () => {
    await renderProject();

    await pressButton('Add track');

    expect(screen.getByLabelText('Snare, step 1, off')).toBeOnTheScreen();
  });

  it('explains the track limit', async () => {
    await renderProject({ tracks: Array(16).fill({ length: 1 }) });

    await pressButton('Add track');

    expect(screen.getByText('A pattern holds up to 16 tracks.')).toBeOnTheScreen();
  });

  it('opens the settings of a tapped name', async () => {
    await renderProject({ tracks: [{}, {}] });

    await pressButton('Snare settings');

    expect(screen).toHavePathnameWithParams('/project/project/track?trackId=track-1-1');
  });

  it.each([
    { track: { mappingSlot: null }, text: 'mapping slot missing' },
    { track: { randomLocked: true }, text: 'locked' },
    { track: { mutation: { auto: { mode: 'vary' } } }, text: 'auto mutation' },
  ])('shows the badge "$text"', async ({ track, text }) => {
    await renderProject({ tracks: [track] });

    expect(screen.getByLabelText('Kick settings')).toHaveAccessibilityValue({ text });
  });

  it('states the note, channel and length in the comfort layout', async () => {
    await renderProject({ layout: 'comfort', tracks: [{ length: 5 }] });

    expect(screen.getByText('C2 · Ch 10 · 5 steps')).toBeOnTheScreen();
  });
});

describe('pitch rows', () => {
  it('plays the pitch of the tapped row', async () => {
    const { events } = await renderProject({ tracks: [BASS] });

    await pressButton('Bass, F3, step 1, off');
    await playOneBar();

    expect(events[0].data1).toBe(53);
  });

  it('keeps one pitch per step', async () => {
    await renderProject({ tracks: [{ ...BASS, hits: 'x' }] });

    await pressButton('Bass, A3, step 1, off');

    expect(screen.getByLabelText(/step 1, on/)).toHaveAccessibleName(/^Bass, A3/);
  });

  it('collapses into one row that names the pitches', async () => {
    await renderProject({ tracks: [{ ...BASS, hits: 'x' }] });

    await pressButton('Hide pitches of Bass');

    expect(screen.getByLabelText(/^Bass, step 1, on/)).toHaveAccessibilityValue({ text: 'D3' });
  });
});
