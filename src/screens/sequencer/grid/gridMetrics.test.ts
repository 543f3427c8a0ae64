import { findPlayheadColumn } from './gridMetrics';

it.each([
  { name: 'while idle', elapsed: -1, length: 16, firstStepIndex: 0, expected: null },
  { name: 'on the first step', elapsed: 0, length: 16, firstStepIndex: 0, expected: 0 },
  { name: 'on a later page', elapsed: 8, length: 16, firstStepIndex: 0, expected: null },
  { name: 'on an earlier page', elapsed: 7, length: 16, firstStepIndex: 8, expected: null },
  { name: 'on the second page', elapsed: 10, length: 16, firstStepIndex: 8, expected: 2 },
  { name: 'in a 3-step loop', elapsed: 16, length: 3, firstStepIndex: 0, expected: 1 },
])('returns column $expected $name', ({ elapsed, length, firstStepIndex, expected }) => {
  expect(findPlayheadColumn(elapsed, length, { firstStepIndex, columnCount: 8 })).toBe(expected);
});
