import { createDivider, getStraightDivider } from './dividers';

it.each([
  [false, '1/8'],
  [true, '1/8T'],
])('creates the divider for isTriplet %s', (isTriplet, expectedDivider) => {
  expect(createDivider('1/8', isTriplet)).toBe(expectedDivider);
});

it.each(['1/16', '1/16T'])('finds the straight divider of %s', (clockDivider) => {
  expect(getStraightDivider(clockDivider)).toBe('1/16');
});
