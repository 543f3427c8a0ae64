import * as fc from 'fast-check';

import { buildTrack } from '@/dev/fixtures/buildProject';
import { listBeatPositions } from '@/src/project/beatPositions';
import { RANGES } from '@/src/project/limits';
import {
  CLOCK_DIVIDERS,
  CONDITIONS,
  MUTATION_STYLES,
  SCALE_TYPES,
  TIME_SIGNATURE_DENOMINATORS,
} from '@/src/project/options';

/** Few enough that lanes and locks often share a number. */
const ccArbitrary = fc.integer({ min: 70, max: 76 });

function createBoundsArbitrary(range) {
  return fc
    .tuple(fc.integer(range), fc.integer(range))
    .map((bounds) => ({ min: Math.min(...bounds), max: Math.max(...bounds) }));
}

const stepArbitrary = fc.record({
  on: fc.boolean(),
  velocity: fc.integer(RANGES.velocity),
  probability: fc.integer(RANGES.probability),
  condition: fc.oneof(fc.constant('always'), fc.constantFrom(...CONDITIONS)),
  ratchet: fc.oneof(fc.constant(1), fc.integer(RANGES.ratchet)),
  scaleDegree: fc.option(fc.integer({ min: 1, max: 15 })),
  ccLocks: fc.uniqueArray(fc.record({ cc: ccArbitrary, value: fc.integer(RANGES.dataByte) }), {
    maxLength: 4,
    selector: ({ cc }) => cc,
  }),
  pinned: fc.constantFrom(false, false, false, true),
});

const randomizerArbitrary = fc
  .record({
    density: fc.integer(RANGES.density),
    ratchetMax: fc.integer(RANGES.ratchet),
    mutateAmount: fc.integer(RANGES.mutateAmount),
    velocity: createBoundsArbitrary(RANGES.velocity),
    probability: createBoundsArbitrary(RANGES.probability),
  })
  .map(({ velocity, probability, ...fields }) => ({
    ...fields,
    velMin: velocity.min,
    velMax: velocity.max,
    probMin: probability.min,
    probMax: probability.max,
  }));

const targetArbitrary = fc.record({ enabled: fc.constant(true), depth: fc.integer(RANGES.depth) });

const laneArbitrary = fc
  .tuple(ccArbitrary, createBoundsArbitrary(RANGES.dataByte), fc.integer(RANGES.depth))
  .map(([cc, bounds, depth]) => ({ cc, ...bounds, depth }));

const trackArbitrary = fc
  .record({
    length: fc.integer(RANGES.stepCount),
    steps: fc.array(stepArbitrary, { minLength: 32, maxLength: 32 }),
    noteMode: fc.constantFrom('mapping', 'scale'),
    scaleRoot: fc.integer(RANGES.scaleRoot),
    scaleType: fc.constantFrom(...SCALE_TYPES),
    octave: fc.integer(RANGES.octave),
    randomizer: randomizerArbitrary,
    mutation: fc.record({
      style: fc.constantFrom(...MUTATION_STYLES),
      targets: fc.record({
        velocity: targetArbitrary,
        probability: targetArbitrary,
        ratchet: targetArbitrary,
        condition: targetArbitrary,
        pitch: targetArbitrary,
      }),
      ccLanes: fc.uniqueArray(laneArbitrary, { maxLength: 4, selector: ({ cc }) => cc }),
    }),
  })
  .map(buildTrack);

const meterArbitrary = fc.record({
  tsNum: fc.integer(RANGES.tsNum),
  tsDen: fc.constantFrom(...TIME_SIGNATURE_DENOMINATORS),
  clockDivider: fc.constantFrom(...CLOCK_DIVIDERS),
});

const ROLES = ['kick', 'snare', 'clap', 'hat', 'openHat', 'crash', 'melody', 'other'];

/**
 * Calls `assertLaw(track, context)` for unlocked tracks of every length, meter and role, with
 * every modulation target enabled. The cases are the same on every run.
 */
export function checkAllTracks(assertLaw) {
  const property = fc.property(
    trackArbitrary,
    meterArbitrary,
    fc.constantFrom(...ROLES),
    fc.integer({ min: 0, max: 2 ** 32 - 1 }),
    (track, meter, role, seed) => {
      const positions = listBeatPositions(meter, track.length);
      assertLaw(track, { positions, baselineSteps: track.steps, seed, role, meter });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 150 });
}
