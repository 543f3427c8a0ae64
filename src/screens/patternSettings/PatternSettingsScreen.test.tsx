import { screen } from '@testing-library/react-native';

import { renderProject } from '@/test/renderApp';
import { getNoteOnTimesMs } from '@/test/sentEvents';
import {
  performAccessibilityAction,
  pickOption,
  playProject,
  pressButton,
  pressControl,
  readSavedProject,
} from '@/test/userActions';

function openPatternSettings(pattern = {}, otherPatterns = []) {
  return renderProject({ patterns: [pattern, ...otherPatterns] }, { route: '/pattern?slot=1' });
}

it('wraps at the picked step count', async () => {
  const { events } = await openPatternSettings({ tracks: [{ hits: 'x.....x' }] });

  await pickOption('Steps, 16', '4');
  await playProject(900);

  expect(getNoteOnTimesMs(events)).toEqual([0, 500]);
});

it('reveals the hidden steps when the pattern grows again', async () => {
  const { events } = await openPatternSettings({ tracks: [{ hits: 'x.....x' }] });
  await pickOption('Steps, 16', '4');

  await pickOption('Steps, 4', '16');
  await playProject(900);

  expect(getNoteOnTimesMs(events)).toEqual([0, 750]);
});

it('saves the time signature', async () => {
  const { services } = await openPatternSettings();

  await pickOption('Beats per bar, 4', '7');
  await pickOption('Beat unit, 4', '8');

  expect((await readSavedProject(services)).patterns[0]).toMatchObject({ tsNum: 7, tsDen: 8 });
});

it('keeps triplets on when the divider changes', async () => {
  const { services } = await openPatternSettings();
  await pressControl('switch', 'Triplets');

  await pressControl('radio', 'Clock divider, 1/8');

  expect((await readSavedProject(services)).patterns[0].clockDivider).toBe('1/8T');
});

it('says how long the steps last', async () => {
  await openPatternSettings();

  await pressControl('radio', 'Clock divider, 1/8');

  expect(screen.getByText('16 steps last 2 bars.')).toBeOnTheScreen();
});

it('swings by the chosen amount on the chosen grid', async () => {
  const { events } = await openPatternSettings({ swing: 74, tracks: [{ hits: 'xxxx' }] });

  await performAccessibilityAction(screen.getByLabelText('Swing amount'), 'increment');
  await pressControl('radio', 'Swing grid, 1/8');
  await playProject(600);

  expect(getNoteOnTimesMs(events)).toEqual([0, 187.5, 375, 437.5]);
});

it.each([
  [{ clockDivider: '1/16T' }, 'Swing moves nothing while Triplets is on.'],
  [{ swingGrid: 32 }, 'Swing moves nothing while its grid is finer than the clock divider.'],
])('says that swing has no effect on %j', async (pattern, expectedText) => {
  await openPatternSettings(pattern);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('copies the pattern to the picked slot', async () => {
  const { services } = await openPatternSettings({ stepCount: 12 });

  await pickOption('Copy to slot', /^Slot 5/);

  expect((await readSavedProject(services)).patterns[1]).toMatchObject({ slot: 5, stepCount: 12 });
});

it('duplicates the pattern into the first empty slot', async () => {
  const { services } = await openPatternSettings({ stepCount: 12 }, [{}]);

  await pressButton('Duplicate pattern');

  expect((await readSavedProject(services)).patterns[2]).toMatchObject({ slot: 3, stepCount: 12 });
});

it('explains the limit instead of creating a ninth pattern', async () => {
  await openPatternSettings({}, Array(7).fill({}));

  await pressButton('Duplicate pattern');

  expect(screen.getByText('A project holds up to 8 patterns.')).toBeOnTheScreen();
});

it('sends neither notes nor CCs after clearing', async () => {
  const lockedTrack = { steps: { 1: { ccLocks: [{ cc: 74, value: 100 }] } } };
  const { events } = await openPatternSettings({ tracks: [{ hits: 'xx' }, lockedTrack] });
  await pressButton('Clear pattern');

  await pressButton('Clear');
  await playProject(500);

  expect(events).toEqual([]);
});

it('keeps the tracks and their settings when clearing', async () => {
  const track = { name: 'Bass', channel: 2, length: 5 };
  const { services } = await openPatternSettings({ tracks: [{ ...track, hits: 'x' }] });
  await pressButton('Clear pattern');

  await pressButton('Clear');

  expect((await readSavedProject(services)).patterns[0].tracks).toMatchObject([track]);
});

it('keeps the steps when clearing is cancelled', async () => {
  const { events } = await openPatternSettings({ tracks: [{ hits: 'xx' }] });
  await pressButton('Clear pattern');

  await pressButton('Cancel');
  await playProject(500);

  expect(getNoteOnTimesMs(events)).toEqual([0, 125]);
});

it('shows a notice for an empty slot', async () => {
  await renderProject({}, { route: '/pattern?slot=7' });

  expect(screen.getByText('Empty slot')).toBeOnTheScreen();
});
