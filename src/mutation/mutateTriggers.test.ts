import { buildTrack } from '@/dev/fixtures/buildProject';
import { checkAllTracks } from '@/test/mutation/arbitraries';
import {
  formatTriggers,
  getPercent,
  listHits,
  pairSteps,
  sampleSteps,
  sampleSuccessiveSteps,
} from '@/test/mutation/samples';

import { getTriggerChangeCount, mutateTriggers } from './mutateTriggers';

const EIGHTHS = 'x.'.repeat(16);

function listFlippedSteps(track, context, style = track.mutation.style) {
  const steps = mutateTriggers({ ...track, mutation: { ...track.mutation, style } }, context);
  return pairSteps(track, steps)
    .filter(({ before, after }) => before.on !== after.on)
    .map(({ after }) => after);
}

function collectResults(trackSpec) {
  const samples = sampleSteps(mutateTriggers, trackSpec);
  return new Set(samples.map((steps) => formatTriggers(steps, trackSpec.length)));
}

describe('getTriggerChangeCount', () => {
  it.each([
    { mutateAmount: 13, length: 16, expected: 2 },
    { mutateAmount: 13, length: 32, expected: 4 },
    { mutateAmount: 25, length: 14, expected: 4 },
    { mutateAmount: 50, length: 16, expected: 8 },
    { mutateAmount: 1, length: 16, expected: 1 },
  ])('is $expected at amount $mutateAmount on $length steps', (row) => {
    const { mutateAmount, length, expected } = row;
    const track = buildTrack({ hits: EIGHTHS, length, randomizer: { mutateAmount } });

    expect(getTriggerChangeCount(track)).toBe(expected);
  });

  it.each([
    { mutateAmount: 1, expected: 2 },
    { mutateAmount: 13, expected: 2 },
    { mutateAmount: 19, expected: 4 },
  ])('is rounded up to $expected for Shift at amount $mutateAmount', (row) => {
    const randomizer = { mutateAmount: row.mutateAmount };
    const track = buildTrack({ hits: EIGHTHS, randomizer, mutation: { style: 'shift' } });

    expect(getTriggerChangeCount(track)).toBe(row.expected);
  });

  it.each([
    { style: 'add', hits: 'xxxxxxx.', expected: 1 },
    { style: 'add', hits: 'xxxxxxxx', expected: 0 },
    { style: 'thin', hits: 'x.x.x...', expected: 2 },
    { style: 'thin', hits: 'x.......', expected: 0 },
    { style: 'thin', hits: '........', expected: 0 },
    { style: 'shift', hits: 'x.......', expected: 2 },
    { style: 'shift', hits: '........', expected: 0 },
    { style: 'shift', hits: 'xxxxxxxx', expected: 0 },
    { style: 'mix', hits: '........', expected: 4 },
    { style: 'mix', hits: 'xxxxxxxx', expected: 4 },
    { style: 'mix', hits: '.', expected: 1 },
    { style: 'mix', hits: 'x', expected: 0 },
  ])('is $expected for $style on $hits at amount 50', ({ style, hits, expected }) => {
    const randomizer = { mutateAmount: 50 };
    const track = buildTrack({ hits, length: hits.length, randomizer, mutation: { style } });

    expect(getTriggerChangeCount(track)).toBe(expected);
  });

  it.each([
    ['locked', { randomLocked: true }],
    ['fully pinned', { steps: Array(16).fill({ pinned: true }) }],
  ])('is 0 for a %s track', (_state, fields) => {
    expect(getTriggerChangeCount(buildTrack({ hits: EIGHTHS, ...fields }))).toBe(0);
  });
});

describe('mutateTriggers', () => {
  it('flips exactly the number of steps that getTriggerChangeCount states', () => {
    checkAllTracks((track, context) => {
      expect(listFlippedSteps(track, context)).toHaveLength(getTriggerChangeCount(track));
    });
  });

  it('changes no field but on', () => {
    const omitTrigger = ({ on, ...fields }) => fields;

    checkAllTracks((track, context) => {
      expect(mutateTriggers(track, context).map(omitTrigger)).toEqual(track.steps.map(omitTrigger));
    });
  });

  it('never removes the last hit, even when the baseline is empty', () => {
    const baselineSteps = buildTrack().steps;

    checkAllTracks((track, context) => {
      const sparseTrack = { ...track, steps: buildTrack({ hits: 'x..x' }).steps };

      const steps = mutateTriggers(sparseTrack, { ...context, baselineSteps });

      expect(formatTriggers(steps, track.length)).toContain('x');
    });
  });

  it('removes the last unpinned hit when a pinned one remains', () => {
    const trackSpec = { hits: 'x.x.', length: 4, steps: { 2: { pinned: true } } };

    const results = collectResults({ ...trackSpec, mutation: { style: 'thin' } });

    expect(results).toEqual(new Set(['..x.']));
  });

  it('only adds hits in style Add', () => {
    checkAllTracks((track, context) => {
      expect(listFlippedSteps(track, context, 'add').filter((step) => !step.on)).toEqual([]);
    });
  });

  it('only removes hits in style Thin', () => {
    checkAllTracks((track, context) => {
      expect(listFlippedSteps(track, context, 'thin').filter((step) => step.on)).toEqual([]);
    });
  });

  it('keeps the hit count in style Shift', () => {
    checkAllTracks((track, context) => {
      const flippedSteps = listFlippedSteps(track, context, 'shift');

      expect(flippedSteps.filter((step) => step.on)).toHaveLength(flippedSteps.length / 2);
    });
  });

  it('shifts a hit by at most two steps, also across the end of the loop', () => {
    const results = collectResults({ hits: '.......x', length: 8, mutation: { style: 'shift' } });

    expect(results).toEqual(new Set(['.....x..', '......x.', 'x.......', '.x......']));
  });

  it('shifts a hit to the nearest free rest when the nearby ones are pinned', () => {
    const pin = { pinned: true };
    const trackSpec = { hits: 'x.......', length: 8, steps: { 1: pin, 2: pin, 6: pin, 7: pin } };

    const results = collectResults({ ...trackSpec, mutation: { style: 'shift' } });

    expect(results).toEqual(new Set(['...x....', '.....x..']));
  });

  it.each([
    { hits: '....x.......x...', hitCount: 2 },
    { hits: 'x..x..x...x..x..', hitCount: 5 },
    { hits: 'xxxxxxx.xxxxxxx.', hitCount: 14 },
  ])('stays near the $hitCount hits of the baseline through successive mixes', (row) => {
    const samples = sampleSuccessiveSteps(mutateTriggers, { hits: row.hits });

    const isNear = (steps) => Math.abs(listHits(steps).length - row.hitCount) <= 2;
    expect(getPercent(samples, isNear)).toBeGreaterThan(95);
  });
});
