import { buildSong } from '@/dev/fixtures/buildProject';

import { BAR_MS, playTracks, TRACK_ID } from './openTracks';
import { formatTriggers } from './samples';

const STORED_HITS = '.xxxxxxxxxxxxxx.';
const FILLED_HITS = 'xxxxxxxxxxxxxxxx';

/** Builds a track whose later generations differ from the first on both sides of the bar line. */
function buildFillingTrack(auto) {
  return { hits: STORED_HITS, mutation: { style: 'add', auto } };
}

function buildModulatedTrack(mode) {
  const auto = { mode, scope: 'both', intervalBarCount: 1 };
  return { hits: 'x..x..x...x..x..', mutation: { auto, ccLanes: [{ cc: 74, min: 1 }] } };
}

function getSentBar(app, barIndex) {
  return { velocities: app.getSentVelocities(barIndex), ccValues: app.getSentCcValues(barIndex) };
}

function getShownBar(app) {
  const steps = app.getShownSteps().slice(0, 16);
  return {
    velocities: steps.map((step) => (step.on ? step.velocity : 0)),
    ccValues: steps.map((step) => step.ccLocks[0]?.value ?? 0),
  };
}

describe('a new generation', () => {
  it.each([1, 2, 4, 8])('starts exactly on the bar line after %i bars', (intervalBarCount) => {
    const tracks = [buildFillingTrack({ mode: 'vary', intervalBarCount })];

    const app = playTracks({ tracks }, (intervalBarCount + 1) * BAR_MS);

    expect(app.getSentTriggers(intervalBarCount - 1)).toBe(STORED_HITS);
    expect(app.getSentTriggers(intervalBarCount)).toBe(FILLED_HITS);
  });

  it('starts on the bar line also in the middle of a shorter track’s loop', () => {
    const track = buildFillingTrack({ mode: 'vary', intervalBarCount: 1 });

    const app = playTracks({ tracks: [{ ...track, hits: 'x.x', length: 3 }] }, 2 * BAR_MS);

    expect([0, 1].map(app.getSentTriggers)).toEqual(['x.xx.xx.xx.xx.xx', FILLED_HITS]);
  });

  it('is the stored steps again when Evolve returns', () => {
    const tracks = [buildFillingTrack({ mode: 'evolve', intervalBarCount: 1, cycleLength: 4 })];

    const app = playTracks({ tracks }, 6 * BAR_MS);

    expect([3, 4, 5].map(app.getSentTriggers)).toEqual([FILLED_HITS, STORED_HITS, FILLED_HITS]);
  });

  it('is counted from Play, not from entering the pattern', () => {
    const patterns = [{}, { tracks: [buildFillingTrack({ mode: 'vary', intervalBarCount: 2 })] }];
    const song = buildSong([
      [1, 1],
      [2, 2],
    ]);

    const app = playTracks({ patterns, song }, 3 * BAR_MS);

    expect([1, 2].map(app.getSentTriggers)).toEqual([STORED_HITS, FILLED_HITS]);
  });
});

describe('the shown steps', () => {
  it.each([
    { elapsedMs: 2000, expected: STORED_HITS },
    { elapsedMs: 2001, expected: FILLED_HITS },
  ])('are $expected when $elapsedMs ms have been sent', ({ elapsedMs, expected }) => {
    const tracks = [buildFillingTrack({ mode: 'vary', intervalBarCount: 1 })];

    const app = playTracks({ tracks }, elapsedMs);

    expect(formatTriggers(app.getShownSteps())).toBe(expected);
  });

  it.each([
    ['vary', 0],
    ['vary', 1],
    ['vary', 9],
    ['evolve', 7],
    ['evolve', 8],
    ['evolve', 9],
  ])('are the notes and CCs that %s sends in bar %i', (mode, barIndex) => {
    const app = playTracks({ tracks: [buildModulatedTrack(mode)] }, barIndex * BAR_MS + 10);
    const shownBar = getShownBar(app);

    app.advanceTime(BAR_MS);

    expect(getSentBar(app, barIndex)).toEqual(shownBar);
  });

  it.each([
    ['a step edit', (app) => app.setTrigger(TRACK_ID, 5, { on: true })],
    ['Mutate track', (app) => app.mutateTrack(TRACK_ID)],
    ['a new divider', (app) => app.editPattern(1, (pattern) => (pattern.clockDivider = '1/8T'))],
    ['a new time signature', (app) => app.editPattern(1, (pattern) => (pattern.tsDen = 2))],
  ])('are what is sent from the next step on after %s', (_description, performAction) => {
    const app = playTracks({ tracks: [buildModulatedTrack('evolve')] }, 5 * BAR_MS + 10);

    performAction(app);
    const { velocities } = getShownBar(app);
    app.advanceTime(BAR_MS);

    expect(app.getSentVelocities(5).slice(1)).toEqual(velocities.slice(1));
  });
});

describe.each(['vary', 'evolve'])('a variation kept from %s', (mode) => {
  it('replays the same notes and CCs in the following bars', () => {
    const app = playTracks({ tracks: [buildModulatedTrack(mode)] }, 3.5 * BAR_MS);
    const keptBar = getShownBar(app);

    app.keepVariation(TRACK_ID);
    app.advanceTime(2.5 * BAR_MS);

    const sentBars = [3, 4, 5].map((barIndex) => getSentBar(app, barIndex));
    expect(sentBars).toEqual([keptBar, keptBar, keptBar]);
  });
});
