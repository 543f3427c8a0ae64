import { createStep } from '@/src/project/defaults';
import { checkAllTracks } from '@/test/mutation/arbitraries';
import {
  formatTriggers,
  getBounds,
  getDistanceOutside,
  getHitPercent,
  getPercent,
  listHits,
  sampleSteps,
} from '@/test/mutation/samples';

import { randomizeTrack } from './randomizeTrack';

function sampleRole(role, density, { meter, ...trackSpec } = {}) {
  return sampleSteps(randomizeTrack, { randomizer: { density }, ...trackSpec }, { role, meter });
}

function listNewSteps(track, context) {
  const steps = randomizeTrack(track, context);
  return steps.filter((step, stepIndex) => step !== track.steps[stepIndex]);
}

describe('the number of hits', () => {
  it.each([
    { density: 0, length: 16, expected: 0 },
    { density: 25, length: 16, expected: 4 },
    { density: 50, length: 7, expected: 4 },
    { density: 100, length: 32, expected: 32 },
  ])('is $expected at density $density on $length steps', ({ density, length, expected }) => {
    const [steps] = sampleRole('other', density, { hits: 'xxxxxx', length });

    expect(listHits(steps, length)).toHaveLength(expected);
  });

  it('is round(density × length / 100), pinned hits included, as far as the pins allow', () => {
    checkAllTracks((track, context) => {
      const { length, randomizer } = track;
      const pinnedSteps = track.steps.slice(0, length).filter((step) => step.pinned);
      const minCount = pinnedSteps.filter((step) => step.on).length;
      const maxCount = length - pinnedSteps.filter((step) => !step.on).length;
      const requestedCount = Math.round((randomizer.density * length) / 100);
      const expectedCount = Math.min(maxCount, Math.max(minCount, requestedCount));

      expect(listHits(randomizeTrack(track, context), length)).toHaveLength(expectedCount);
    });
  });
});

it('leaves the rests of an empty track as they are at density 0', () => {
  const [steps] = sampleRole('other', 0, { hits: '' });

  expect(steps[0]).toEqual(createStep());
});

describe('the placement of hits', () => {
  it('puts a kick on the downbeat', () => {
    expect(getHitPercent(sampleRole('kick', 25), 0)).toBeGreaterThan(99);
  });

  it.each([
    { role: 'snare', density: 13, meter: {}, expected: '....x.......x...' },
    { role: 'clap', density: 13, meter: {}, expected: '....x.......x...' },
    { role: 'snare', density: 8, meter: { tsNum: 6, tsDen: 8 }, expected: '......x.....' },
    { role: 'snare', density: 25, meter: { clockDivider: '1/8' }, expected: '..x...x.' },
  ])('gives a $role the backbeat $expected', ({ role, density, meter, expected }) => {
    const { length } = expected;

    const samples = sampleRole(role, density, { length, meter });

    const isExpected = (steps) => formatTriggers(steps, length) === expected;
    expect(getPercent(samples, isExpected)).toBeGreaterThan(95);
  });

  it.each([
    { density: 50, meter: {}, expected: 'x.x.x.x.x.x.x.x.' },
    { density: 67, meter: { clockDivider: '1/8T' }, expected: 'x.xx.xx.xx.x' },
  ])('gives most hats the subdivision $expected', ({ density, meter, expected }) => {
    const { length } = expected;

    const samples = sampleRole('hat', density, { length, meter });

    const isExpected = (steps) => formatTriggers(steps, length) === expected;
    expect(getPercent(samples, isExpected)).toBeGreaterThan(50);
  });

  it('puts percussion at the end of the loop more often than at its start', () => {
    const samples = sampleRole('other', 7);

    expect(getHitPercent(samples, 14)).toBeGreaterThan(2 * getHitPercent(samples, 2));
  });

  it('usually starts the second measure like the first', () => {
    const samples = sampleRole('kick', 25, { length: 32 });

    const isRepeated = (steps) => formatTriggers(steps.slice(16), 8) === formatTriggers(steps, 8);
    expect(getPercent(samples, isRepeated)).toBeGreaterThan(70);
  });
});

describe('the dynamics', () => {
  it('keep every hit’s probability inside its range', () => {
    checkAllTracks((track, context) => {
      const { probMin, probMax } = track.randomizer;
      const isOutside = ({ probability }) => getDistanceOutside(probability, probMin, probMax) > 0;

      expect(listHits(listNewSteps(track, context), 32).filter(isOutside)).toEqual([]);
    });
  });

  it('keep every hit’s ratchet at or below the maximum', () => {
    checkAllTracks((track, context) => {
      const isAbove = ({ ratchet }) => ratchet > track.randomizer.ratchetMax;

      expect(listNewSteps(track, context).filter(isAbove)).toEqual([]);
    });
  });

  it('keep the velocity inside its range, also on rests that a mutation may turn on', () => {
    checkAllTracks((track, context) => {
      const { velMin, velMax } = track.randomizer;
      const isOutside = ({ velocity }) => getDistanceOutside(velocity, velMin, velMax) > 0;

      expect(listNewSteps(track, context).filter(isOutside)).toEqual([]);
    });
  });

  it('make beats louder than eighths, and eighths louder than sixteenths', () => {
    const isOrdered = ([beat, sixteenth, eighth]) =>
      beat.velocity > eighth.velocity && eighth.velocity > sixteenth.velocity;

    expect(getPercent(sampleRole('hat', 100), isOrdered)).toBe(100);
  });

  it.each([
    ['lower probabilities', (step) => step.probability < 100],
    ['ratchets', (step) => step.ratchet > 1],
  ])('give %s to the steps between beats only', (_description, isAffected) => {
    const offsetsInBeat = sampleRole('hat', 100).flatMap((steps) =>
      [...steps.keys()].filter((index) => isAffected(steps[index])).map((index) => index % 4),
    );

    expect(new Set(offsetsInBeat)).toEqual(new Set([1, 2, 3]));
  });

  it('reset a step’s condition', () => {
    const [steps] = sampleRole('kick', 25, { steps: { 0: { condition: 'fill' } } });

    expect(steps[0].condition).toBe('always');
  });

  it('keep a step’s CC locks', () => {
    const [steps] = sampleRole('kick', 25, { steps: { 0: { ccLocks: [{ cc: 74, value: 20 }] } } });

    expect(steps[0].ccLocks).toEqual([{ cc: 74, value: 20 }]);
  });
});

describe('the melody of a scale track', () => {
  const sampleMelody = (fields = {}) => sampleRole('melody', 100, { noteMode: 'scale', ...fields });
  const listDegrees = (steps) => listHits(steps).map((hit) => hit.scaleDegree);
  const collectDegrees = (samples, index) =>
    new Set(samples.map((steps) => steps[index].scaleDegree));

  it('moves mostly stepwise', () => {
    const intervals = sampleMelody()
      .map(listDegrees)
      .flatMap((degrees) => degrees.slice(1).map((degree, index) => degree - degrees[index]));

    expect(getPercent(intervals, (interval) => Math.abs(interval) === 1)).toBeGreaterThan(55);
  });

  it('starts on the root', () => {
    expect(collectDegrees(sampleMelody(), 0)).toEqual(new Set([1]));
  });

  it('plays chord tones on beats', () => {
    expect(collectDegrees(sampleMelody(), 12)).toEqual(new Set([1, 3, 5, 8]));
  });

  it('continues from a pinned note', () => {
    const samples = sampleMelody({ steps: { 1: { on: true, pinned: true, scaleDegree: 6 } } });

    expect(collectDegrees(samples, 2)).toEqual(new Set([4, 5, 6, 7, 8]));
  });

  it.each([
    ['one octave', {}, 8],
    ['the MIDI notes', { scaleRoot: 11, octave: 8 }, 5],
  ])('stays within %s', (_description, scale, max) => {
    expect(getBounds(sampleMelody(scale).flatMap(listDegrees))).toEqual({ min: 1, max });
  });
});
