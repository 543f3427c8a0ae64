import { getCardLayout } from './getCardLayout';

it.each([
  [150, 1, 150],
  [343, 2, 166.5],
  [620, 3, 200],
])('fills %d pt with %d columns of %d pt', (contentWidth, columnCount, cardWidth) => {
  expect(getCardLayout(contentWidth)).toEqual({ columnCount, cardWidth });
});
