import * as fc from 'fast-check';

import { buildSong } from '@/dev/fixtures/buildProject';
import { RANGES } from '@/src/project/limits';
import { AUTO_MODES, CLOCK_DIVIDERS, CONDITIONS, SWING_GRIDS } from '@/src/project/options';

const PATTERN_COUNT = 3;

const stepArbitrary = fc.record({
  on: fc.constantFrom(true, true, false),
  probability: fc.constantFrom(100, 100, 50),
  condition: fc.oneof(fc.constant('always'), fc.constantFrom(...CONDITIONS)),
  ratchet: fc.integer(RANGES.ratchet),
  scaleDegree: fc.integer({ min: 1, max: 8 }),
  ccLocks: fc.subarray([{ cc: 74, value: 1 }]),
});

function createTrackArbitrary(stepCount) {
  return fc.record({
    length: fc.integer({ min: 1, max: stepCount }),
    noteMode: fc.constantFrom('mapping', 'scale'),
    // Few slots, so that tracks often share a pitch.
    mappingSlot: fc.nat(1),
    steps: fc.array(stepArbitrary, { minLength: stepCount, maxLength: stepCount }),
    mutation: fc
      .constantFrom(...AUTO_MODES)
      .map((mode) => ({ auto: { mode, intervalBarCount: 1 } })),
  });
}

/** Patterns are short, so that a short test crosses many bar lines. */
const patternArbitrary = fc.integer({ min: 1, max: 7 }).chain((stepCount) =>
  fc.record({
    stepCount: fc.constant(stepCount),
    clockDivider: fc.oneof(fc.constant('1/16'), fc.constantFrom(...CLOCK_DIVIDERS)),
    swing: fc.integer(RANGES.swing),
    swingGrid: fc.constantFrom(...SWING_GRIDS),
    tracks: fc.array(createTrackArbitrary(stepCount), { minLength: 1, maxLength: 3 }),
  }),
);

const entryArbitrary = fc.tuple(
  fc.integer({ min: 1, max: PATTERN_COUNT }),
  fc.integer({ min: 1, max: 3 }),
);

const songArbitrary = fc
  .tuple(
    fc.array(entryArbitrary, { minLength: 1, maxLength: 4 }),
    fc.record({ enabled: fc.boolean(), loop: fc.boolean() }),
  )
  .map(([entries, fields]) => buildSong(entries, fields));

/** Generates arguments of `buildProject`. */
export const projectSpecArbitrary = fc.record({
  instantSwitch: fc.boolean(),
  patterns: fc.array(patternArbitrary, { minLength: PATTERN_COUNT, maxLength: PATTERN_COUNT }),
  song: songArbitrary,
});
