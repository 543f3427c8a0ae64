import { buildPattern } from '@/dev/fixtures/buildProject';

import { describePatternLength } from './describePatternLength';

it.each([
  [{}, '16 steps last one bar.'],
  [{ stepCount: 32 }, '32 steps last 2 bars.'],
  [{ stepCount: 14, tsNum: 7, tsDen: 8 }, '14 steps last one bar.'],
  [{ stepCount: 1, clockDivider: '1/1' }, '1 step lasts one bar.'],
  [{ clockDivider: '1/16T' }, '16 steps last 2/3 of a bar. A bar has 24 steps.'],
  [{ stepCount: 20 }, '20 steps last 1 and 1/4 bars. A bar has 16 steps.'],
  [{ stepCount: 1, tsNum: 3, clockDivider: '1/2' }, '1 step lasts 2/3 of a bar.'],
])('describes the pattern %j', (fields, expectedText) => {
  expect(describePatternLength(buildPattern(fields))).toBe(expectedText);
});
