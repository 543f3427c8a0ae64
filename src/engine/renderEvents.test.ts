import { DENSEST_PROJECT_SPEC } from '@/dev/fixtures/densestProject';
import { createStepRange, renderRange } from '@/test/engine';
import { ALL_HITS, listHitTimesMs, playProject } from '@/test/playback';
import { formatEvents } from '@/test/sentEvents';

describe('step timing', () => {
  it.each([
    ['1/1', 2400],
    ['1/2', 1200],
    ['1/4', 600],
    ['1/8', 300],
    ['1/16', 150],
    ['1/32', 75],
    ['1/1T', 1600],
    ['1/2T', 800],
    ['1/4T', 400],
    ['1/8T', 200],
    ['1/16T', 100],
    ['1/32T', 50],
  ])('divider %s lasts %i ms at tempo 100', (clockDivider, durationMs) => {
    const patterns = [{ clockDivider, tracks: [{ hits: 'xxx' }] }];

    const { events } = playProject({ tempo: 100, patterns }, 3 * durationMs);

    expect(listHitTimesMs(events)).toEqual([0, durationMs, 2 * durationMs]);
  });

  it('does not depend on the time signature', () => {
    const patterns = [{ tsNum: 7, tsDen: 8, tracks: [{ hits: 'xx' }] }];

    expect(listHitTimesMs(playProject({ patterns }, 4000).events)).toEqual([0, 125, 2000, 2125]);
  });

  it('is exact after 24 hours', () => {
    const range = createStepRange(691_200, 691_202);

    const { events } = renderRange({ patterns: [{ swing: 75, tracks: [{ hits: 'xx' }] }] }, range);

    expect(events.map(({ tick }) => tick)).toEqual([1_741_824_000_000, 1_741_827_780_000]);
  });
});

describe('track length', () => {
  it.each([
    [1, 6],
    [2, 5],
    [3, 5],
  ])('runs a 3-step track on through bar %i with %i hits', (barNumber, expectedCount) => {
    const { events } = playProject({ tracks: [{ length: 3, hits: 'x' }] }, 6000);

    const isInBar = (timeMs) => Math.floor(timeMs / 2000) + 1 === barNumber;
    expect(listHitTimesMs(events).filter(isInBar)).toHaveLength(expectedCount);
  });

  it('does not play the hidden steps', () => {
    expect(playProject({ tracks: [{ length: 2, hits: '..xxxx' }] }, 2000).events).toEqual([]);
  });

  it('plays step 32', () => {
    const patterns = [{ stepCount: 32, tracks: [{ steps: { 31: { on: true } } }] }];

    expect(listHitTimesMs(playProject({ patterns }, 8000).events)).toEqual([3875, 7875]);
  });
});

describe('a range', () => {
  it('contains a step whose swung start is after its end', () => {
    const spec = { patterns: [{ swing: 75, tracks: [{ hits: ALL_HITS }] }] };

    const { events } = renderRange(spec, createStepRange(1, 1.25));

    expect(events).toMatchObject([{ stepStartTick: 2_520_000, tick: 3_780_000 }]);
  });

  it('contains no hit of a ratchet that started before it', () => {
    const spec = { tracks: [{ steps: { 0: { on: true, ratchet: 8 } } }] };

    expect(renderRange(spec, createStepRange(0.25, 1)).events).toEqual([]);
  });

  it('ends after the last whole step that fits 16,384 events', () => {
    const { events, endTick } = renderRange(DENSEST_PROJECT_SPEC, createStepRange(0, 120));

    expect({ eventCount: events.length, endTick }).toEqual({
      eventCount: 85 * 192,
      endTick: 85 * 840_000,
    });
  });
});

it('sends each track’s CCs directly before its own note', () => {
  const tracks = [1, 2].map((value) => ({
    steps: { 0: { on: true, ccLocks: [{ cc: 74, value }] } },
  }));

  const { events } = playProject({ tracks }, 50);

  expect(formatEvents(events)).toEqual(['B9 4A 01', '99 24 64', 'B9 4A 02', '99 26 64']);
});
