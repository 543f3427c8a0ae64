import { getMenuLayout } from './menuLayout';

it.each([
  { width: 377, height: 743, expected: { columnCount: 1, rowCount: 11, maxHeight: 743 } },
  { width: 804, height: 404, expected: { columnCount: 2, rowCount: 6, maxHeight: 404 } },
  { width: 359, height: 224, expected: { columnCount: 1, rowCount: 11, maxHeight: 162 } },
])('lays out 11 items in $width × $height', ({ width, height, expected }) => {
  expect(getMenuLayout(11, { width, height })).toEqual(expected);
});
