import { buildTrack } from '@/dev/fixtures/buildProject';
import { FOUR_FOUR, getPercent, listHits, SEEDS } from '@/test/mutation/samples';

import { createGenerationResolver, getGenerationIndex, isAutoMutating } from './generations';

function buildAutoTrack(auto, fields = {}) {
  const mutation = { auto: { intervalBarCount: 1, ...auto } };
  return buildTrack({ hits: 'x..x..x...x..x..', mutation, ...fields });
}

function resolveBar(track, barIndex, seed = 1, meter = FOUR_FOUR) {
  return createGenerationResolver()(track, meter, seed, barIndex);
}

function countFlips(leftSteps, rightSteps) {
  return leftSteps.filter((step, stepIndex) => step.on !== rightSteps[stepIndex].on).length;
}

describe('isAutoMutating', () => {
  it.each([
    { mode: 'off', randomLocked: false, expected: false },
    { mode: 'vary', randomLocked: false, expected: true },
    { mode: 'evolve', randomLocked: false, expected: true },
    { mode: 'evolve', randomLocked: true, expected: false },
  ])('is $expected for $mode when randomLocked is $randomLocked', (row) => {
    const { mode, randomLocked, expected } = row;

    expect(isAutoMutating(buildAutoTrack({ mode }, { randomLocked }))).toBe(expected);
  });
});

describe('getGenerationIndex', () => {
  it.each([
    { intervalBarCount: 1, expected: [0, 1, 2, 7, 8] },
    { intervalBarCount: 2, expected: [0, 0, 1, 3, 4] },
    { intervalBarCount: 4, expected: [0, 0, 0, 1, 2] },
    { intervalBarCount: 8, expected: [0, 0, 0, 0, 1] },
  ])('advances every $intervalBarCount bars', ({ intervalBarCount, expected }) => {
    const track = buildAutoTrack({ intervalBarCount });

    const indices = [0, 1, 2, 7, 8].map((barIndex) => getGenerationIndex(track, barIndex));

    expect(indices).toEqual(expected);
  });
});

describe('a generation', () => {
  it.each(['vary', 'evolve'])('of %s is the stored steps in the first bar', (mode) => {
    const track = buildAutoTrack({ mode });

    expect(resolveBar(track, 0)).toEqual(track.steps);
  });

  it.each([1, 2, 8, 1_000_000])(
    'of Vary is one mutation from the stored steps in bar %i',
    (barIndex) => {
      const track = buildAutoTrack({ mode: 'vary' });

      expect(countFlips(resolveBar(track, barIndex), track.steps)).toBe(2);
    },
  );

  it.each([1, 2, 7, 1_000_007])(
    'of Evolve is one mutation from its parent in bar %i',
    (barIndex) => {
      const track = buildAutoTrack({ mode: 'evolve' });

      expect(countFlips(resolveBar(track, barIndex), resolveBar(track, barIndex - 1))).toBe(2);
    },
  );

  it.each([
    { cycleLength: 4, expected: [1, 4, 1, 4, 1, 4, 1] },
    { cycleLength: 8, expected: [1, 4, 5, 8, 1, 8, 1] },
    { cycleLength: 16, expected: [1, 4, 5, 8, 9, 16, 1] },
  ])('of Evolve returns to the stored steps every $cycleLength', ({ cycleLength, expected }) => {
    const mutation = { style: 'add', auto: { mode: 'evolve', intervalBarCount: 1, cycleLength } };
    const track = buildTrack({ hits: 'x', randomizer: { mutateAmount: 1 }, mutation });

    const hitCounts = [0, 3, 4, 7, 8, 15, 16].map(
      (barIndex) => listHits(resolveBar(track, barIndex)).length,
    );

    expect(hitCounts).toEqual(expected);
  });

  it('of Evolve stays near the stored hit count to the end of the cycle', () => {
    const track = buildAutoTrack({ mode: 'evolve', cycleLength: 16 }, { hits: 'xxxxxxx.xxxxxxx.' });

    const hitCounts = SEEDS.map((seed) => listHits(resolveBar(track, 15, seed)).length);

    expect(getPercent(hitCounts, (hitCount) => hitCount >= 12)).toBeGreaterThan(95);
  });

  it('of Evolve differs from the same one of the previous cycle', () => {
    const track = buildAutoTrack({ mode: 'evolve' });

    expect(resolveBar(track, 11)).not.toEqual(resolveBar(track, 3));
  });

  it.each([
    { scope: 'triggers', flipCount: 2, isVelocityChanged: false },
    { scope: 'modulation', flipCount: 0, isVelocityChanged: true },
    { scope: 'both', flipCount: 2, isVelocityChanged: true },
  ])('changes what the scope $scope selects', ({ scope, flipCount, isVelocityChanged }) => {
    const track = buildAutoTrack({ mode: 'vary', scope });

    const steps = resolveBar(track, 1);

    expect(countFlips(steps, track.steps)).toBe(flipCount);
    expect(steps.some((step) => step.velocity !== 100)).toBe(isVelocityChanged);
  });

  it('differs between seeds', () => {
    const track = buildAutoTrack({ mode: 'vary', scope: 'both' });

    expect(resolveBar(track, 1, 2)).not.toEqual(resolveBar(track, 1, 1));
  });

  it('differs between two tracks with the same steps', () => {
    const track = buildAutoTrack({ mode: 'vary', scope: 'both' });

    expect(resolveBar({ ...track, id: 'other' }, 1)).not.toEqual(resolveBar(track, 1));
  });
});

describe('a resolver that has been used', () => {
  it.each([
    ['an earlier bar', 5, 1, FOUR_FOUR],
    ['another seed', 47, 2, FOUR_FOUR],
    ['another time signature', 47, 1, { ...FOUR_FOUR, tsNum: 6, tsDen: 8 }],
    ['another divider', 47, 1, { ...FOUR_FOUR, clockDivider: '1/8T' }],
  ])('agrees with a new one on %s', (_description, barIndex, seed, meter) => {
    const track = buildAutoTrack({ mode: 'evolve', scope: 'both', cycleLength: 16 });
    const resolveGeneration = createGenerationResolver();
    resolveGeneration(track, FOUR_FOUR, 1, 15);
    resolveGeneration(track, FOUR_FOUR, 1, 47);

    const steps = resolveGeneration(track, meter, seed, barIndex);

    expect(steps).toEqual(resolveBar(track, barIndex, seed, meter));
  });
});
