import { buildTrack } from '@/dev/fixtures/buildProject';

import { areStepsEqual } from './stepEquality';

function buildSteps(lastStepFields = {}) {
  return buildTrack({ steps: { 31: { ccLocks: [{ cc: 1, value: 2 }], ...lastStepFields } } }).steps;
}

it('compares by value', () => {
  expect(areStepsEqual(buildSteps(), buildSteps())).toBe(true);
});

it.each([
  { on: true },
  { velocity: 1 },
  { probability: 1 },
  { condition: 'fill' },
  { ratchet: 2 },
  { scaleDegree: 2 },
  { pinned: true },
  { ccLocks: [] },
  { ccLocks: [{ cc: 9, value: 2 }] },
  { ccLocks: [{ cc: 1, value: 9 }] },
])('detects the difference %j', (fields) => {
  expect(areStepsEqual(buildSteps(fields), buildSteps())).toBe(false);
});
