import { buildTrack } from '@/dev/fixtures/buildProject';
import { checkAllTracks } from '@/test/mutation/arbitraries';
import {
  getBounds,
  getDistanceOutside,
  getPercent,
  pairSteps,
  sampleSteps,
  sampleSuccessiveSteps,
} from '@/test/mutation/samples';

import { mutateModulation } from './mutateModulation';

function buildSpec(target, depth, fields = {}) {
  const mutation = { targets: { [target]: { enabled: true, depth } } };
  return { hits: 'x'.repeat(16), noteMode: 'scale', mutation, ...fields };
}

function sampleTarget(target, depth, fields = {}) {
  return sampleSteps(mutateModulation, buildSpec(target, depth, fields));
}

describe.each([
  ['velocity', 'velMin', 'velMax'],
  ['probability', 'probMin', 'probMax'],
])('the range of %s', (field, minKey, maxKey) => {
  it('limits a move to depth × range', () => {
    checkAllTracks((track, context) => {
      const { [minKey]: min, [maxKey]: max } = track.randomizer;
      const { depth } = track.mutation.targets[field];

      const pairs = pairSteps(track, mutateModulation(track, context));

      const moves = pairs.map(({ before, after }) => Math.abs(after[field] - before[field]));
      expect(Math.max(...moves)).toBeLessThanOrEqual((depth * (max - min)) / 100);
    });
  });

  it('keeps a value inside, and one that is outside from moving further out', () => {
    checkAllTracks((track, context) => {
      const { [minKey]: min, [maxKey]: max } = track.randomizer;
      const getExcess = (step) => getDistanceOutside(step[field], min, max);

      const pairs = pairSteps(track, mutateModulation(track, context));

      expect(pairs.filter(({ before, after }) => getExcess(after) > getExcess(before))).toEqual([]);
    });
  });
});

describe('velocity', () => {
  const dynamicSpec = buildSpec('velocity', 100, {
    hits: 'xxx',
    steps: [{ velocity: 120 }, { velocity: 92 }, { velocity: 60 }],
  });
  const isDescending = ([accent, normal, ghost]) =>
    accent.velocity > normal.velocity && normal.velocity > ghost.velocity;

  it('moves by up to 18 with the default depth and range', () => {
    const samples = sampleSteps(mutateModulation, { hits: 'x' });

    expect(getBounds(samples.map(([hit]) => hit.velocity))).toEqual({ min: 82, max: 118 });
  });

  it('keeps accents, normal hits and ghost notes in order through successive mutations', () => {
    const samples = sampleSuccessiveSteps(mutateModulation, dynamicSpec);

    expect(getPercent(samples, isDescending)).toBe(100);
  });

  it('keeps that order when the baseline has no accents', () => {
    const baselineSteps = buildTrack({ hits: 'xxx' }).steps;

    const samples = sampleSteps(mutateModulation, dynamicSpec, { baselineSteps });

    expect(getPercent(samples, isDescending)).toBe(100);
  });

  it('moves a normal hit in both directions', () => {
    const samples = sampleSteps(mutateModulation, dynamicSpec);

    expect(getBounds(samples.map((steps) => steps[1].velocity))).toEqual({ min: 81, max: 99 });
  });
});

describe('a hit on a beat', () => {
  it.each(['probability', 'condition'])('keeps its %s', (field) => {
    checkAllTracks((track, context) => {
      const beatPairs = pairSteps(track, mutateModulation(track, context)).filter(
        ({ stepIndex }) => context.positions[stepIndex].offsetTicks === 0,
      );

      expect(beatPairs.filter(({ before, after }) => before[field] !== after[field])).toEqual([]);
    });
  });
});

describe('the chance of a change', () => {
  it.each([
    ['ratchet', (steps) => steps[1].ratchet > 1],
    ['condition', (steps) => steps[1].condition !== 'always'],
    ['pitch', (steps) => steps[1].scaleDegree > 1],
  ])('in %s grows with depth', (target, isChanged) => {
    const shallowPercent = getPercent(sampleTarget(target, 20), isChanged);
    const deepPercent = getPercent(sampleTarget(target, 80), isChanged);

    expect(deepPercent).toBeGreaterThan(2 * shallowPercent);
  });
});

describe('ratchet', () => {
  it.each([
    { ratchet: 1, expected: [1, 2] },
    { ratchet: 3, expected: [2, 3, 4] },
    { ratchet: 4, expected: [3, 4] },
    { ratchet: 8, expected: [7, 8] },
  ])('goes from $ratchet to $expected when ratchetMax is 4', ({ ratchet, expected }) => {
    const fields = { steps: { 1: { ratchet } }, randomizer: { ratchetMax: 4 } };

    const samples = sampleTarget('ratchet', 50, fields);

    expect(new Set(samples.map((steps) => steps[1].ratchet))).toEqual(new Set(expected));
  });

  it.each([
    ['a weak step over a beat', 5, 4],
    ['the end of the loop over its start', 15, 3],
  ])('favors %s', (_description, favoredIndex, otherIndex) => {
    const samples = sampleTarget('ratchet', 50);

    const getRatchetPercent = (index) => getPercent(samples, (steps) => steps[index].ratchet > 1);
    expect(getRatchetPercent(favoredIndex)).toBeGreaterThan(1.5 * getRatchetPercent(otherIndex));
  });
});

describe('condition', () => {
  it.each([
    { condition: 'always', expected: ['always', '1:2', '2:2', '1:4', '2:4', '3:4', '4:4'] },
    { condition: '3:4', expected: ['3:4', 'always'] },
    { condition: 'first', expected: ['first'] },
    { condition: 'notFirst', expected: ['notFirst'] },
    { condition: 'fill', expected: ['fill'] },
    { condition: 'notFill', expected: ['notFill'] },
  ])('goes from $condition to $expected on an off-beat hit', ({ condition, expected }) => {
    const samples = sampleTarget('condition', 50, { steps: { 1: { condition } } });

    expect(new Set(samples.map((steps) => steps[1].condition))).toEqual(new Set(expected));
  });
});

describe('pitch', () => {
  it.each([
    { scaleDegree: 1, expected: [1, 2] },
    { scaleDegree: 5, expected: [4, 5, 6] },
    { scaleDegree: 8, expected: [7, 8] },
  ])('goes from degree $scaleDegree to $expected', ({ scaleDegree, expected }) => {
    const samples = sampleTarget('pitch', 50, { steps: { 1: { scaleDegree } } });

    expect(new Set(samples.map((steps) => steps[1].scaleDegree))).toEqual(new Set(expected));
  });

  it('stops at degree 5 of B major in octave 8, the last one below note 128', () => {
    const trackSpec = buildSpec('pitch', 100, { scaleRoot: 11, octave: 8 });

    const samples = sampleSuccessiveSteps(mutateModulation, trackSpec);

    expect(getBounds(samples.map((steps) => steps[1].scaleDegree))).toEqual({ min: 1, max: 5 });
  });

  it('rarely moves the note on the downbeat', () => {
    const samples = sampleTarget('pitch', 30);

    expect(getPercent(samples, (steps) => steps[0].scaleDegree > 1)).toBeLessThan(10);
  });
});
