import { buildTrack } from '@/dev/fixtures/buildProject';
import { checkAllTracks } from '@/test/mutation/arbitraries';
import { getBounds, getDistanceOutside, pairSteps, sampleSteps } from '@/test/mutation/samples';

import { findLaneBlocker, mutateModulation } from './mutateModulation';

const FOUR_LOCKS = [1, 2, 3, 4].map((cc) => ({ cc, value: 64 }));

function findValue(step, cc) {
  return step.ccLocks.find((lock) => lock.cc === cc)?.value;
}

function listLockedCcs(steps) {
  return steps.slice(0, 4).map((step) => step.ccLocks.map(({ cc }) => cc));
}

function sampleLane(lane, trackSpec) {
  const mutation = { ccLanes: [{ cc: 74, ...lane }] };
  return sampleSteps(mutateModulation, { ...trackSpec, mutation });
}

/** Returns the values before and after a mutation of each existing lock that has a lane. */
function listLaneMoves(track, context) {
  const pairs = pairSteps(track, mutateModulation(track, context));
  return track.mutation.ccLanes
    .flatMap((lane) =>
      pairs.map(({ before, after }) => ({
        ...lane,
        before: findValue(before, lane.cc),
        after: findValue(after, lane.cc),
      })),
    )
    .filter(({ before }) => before !== undefined);
}

describe('a CC lane', () => {
  it('moves a value by at most depth × range', () => {
    const isWithinDepth = ({ before, after, min, max, depth }) =>
      Math.abs(after - before) <= (depth * (max - min)) / 100;

    checkAllTracks((track, context) => {
      expect(listLaneMoves(track, context).filter((move) => !isWithinDepth(move))).toEqual([]);
    });
  });

  it('keeps a value inside its range, and one that is outside from moving further out', () => {
    const isMovingOut = ({ before, after, min, max }) =>
      getDistanceOutside(after, min, max) > getDistanceOutside(before, min, max);

    checkAllTracks((track, context) => {
      expect(listLaneMoves(track, context).filter(isMovingOut)).toEqual([]);
    });
  });

  it('never adds or changes a lock whose CC number has no lane', () => {
    checkAllTracks((track, context) => {
      const hasNoLane = ({ cc }) => track.mutation.ccLanes.every((lane) => lane.cc !== cc);
      const listOtherLocks = (steps) => steps.map((step) => step.ccLocks.filter(hasNoLane));

      expect(listOtherLocks(mutateModulation(track, context))).toEqual(listOtherLocks(track.steps));
    });
  });

  it('starts on every hit when it has no locks yet', () => {
    const [steps] = sampleLane({}, { hits: 'x.xx' });

    expect(listLockedCcs(steps)).toEqual([[74], [], [74], [74]]);
  });

  it('starts from its midpoint', () => {
    const samples = sampleLane({ min: 20, max: 60, depth: 10 }, { hits: 'x' });

    expect(getBounds(samples.map(([hit]) => findValue(hit, 74)))).toEqual({ min: 36, max: 44 });
  });

  it('adds no lock once it has one', () => {
    const ccLocks = [{ cc: 74, value: 64 }];

    const [steps] = sampleLane({}, { hits: 'x.xx', steps: { 1: { ccLocks } } });

    expect(listLockedCcs(steps)).toEqual([[], [74], [], []]);
  });

  it('skips a hit that already has four locks', () => {
    const [steps] = sampleLane({}, { hits: 'xx', steps: { 0: { ccLocks: FOUR_LOCKS } } });

    expect(listLockedCcs(steps)).toEqual([[1, 2, 3, 4], [74], [], []]);
  });

  it('keeps the order in which a step sends its locks', () => {
    const [steps] = sampleLane({ cc: 2 }, { steps: { 0: { ccLocks: FOUR_LOCKS } } });

    expect(listLockedCcs(steps)[0]).toEqual([1, 2, 3, 4]);
  });

  it('does nothing while disabled', () => {
    const [steps] = sampleLane({ enabled: false }, { hits: 'xxxx' });

    expect(listLockedCcs(steps)).toEqual([[], [], [], []]);
  });

  it('is smooth at full depth, also from the last step to the first', () => {
    const samples = sampleLane({ depth: 100 }, { hits: 'x'.repeat(32), length: 32 });

    const jumps = samples
      .map((steps) => steps.map((step) => findValue(step, 74)))
      .flatMap((values) => values.map((value, index) => Math.abs(value - values.at(index - 1))));
    expect(Math.max(...jumps)).toBeLessThan(35);
  });
});

describe('findLaneBlocker', () => {
  it.each([
    [{}, { hits: 'x' }, null],
    [{}, { hits: '' }, 'noEligibleSteps'],
    [{}, { hits: 'x', steps: { 0: { ccLocks: FOUR_LOCKS } } }, 'noEligibleSteps'],
    [{ min: 64, max: 64 }, { hits: 'x' }, 'rangeTooNarrow'],
  ])('for the lane %j on %j is %s', (lane, trackSpec, expected) => {
    const track = buildTrack({ ...trackSpec, mutation: { ccLanes: [{ cc: 74, ...lane }] } });

    expect(findLaneBlocker(track, track.mutation.ccLanes[0])).toBe(expected);
  });
});
