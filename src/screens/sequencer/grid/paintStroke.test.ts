import { createPaintStroke } from './paintStroke';

/** Begins a stroke on a row with one character per cell, where `x` is a hit. */
function beginStroke(row, columnIndex) {
  const cells = Array.from(row, (symbol, stepIndex) => ({ stepIndex, isSet: symbol === 'x' }));
  const stroke = createPaintStroke();
  stroke.beginAt(columnIndex, cells);
  return {
    cancel: stroke.cancel,
    extendTo: (endIndex) => stroke.extendTo(endIndex, cells).map(({ stepIndex }) => stepIndex),
  };
}

it('fills only the rests when it begins on a rest', () => {
  expect(beginStroke('..x...', 1).extendTo(4)).toEqual([1, 3, 4]);
});

it('erases only the hits when it begins on a hit', () => {
  expect(beginStroke('x.x.xx', 0).extendTo(4)).toEqual([0, 2, 4]);
});

it.each([
  { endIndex: -3, expected: [0, 1, 2] },
  { endIndex: 9, expected: [2, 3] },
])('stops at the end of the row when dragged to column $endIndex', ({ endIndex, expected }) => {
  expect(beginStroke('....', 2).extendTo(endIndex)).toEqual(expected);
});

it('paints a cell once', () => {
  const stroke = beginStroke('....', 0);
  stroke.extendTo(1);

  expect(stroke.extendTo(2)).toEqual([2]);
});

it('paints nothing after it is canceled', () => {
  const stroke = beginStroke('....', 0);
  stroke.cancel();

  expect(stroke.extendTo(2)).toEqual([]);
});
