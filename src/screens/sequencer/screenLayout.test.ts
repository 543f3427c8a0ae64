import { getScreenLayout } from './screenLayout';

function getOpenPanelLayout(width, height, isShort = false) {
  return getScreenLayout({ safeSize: { width, height }, isShort, isPanelOpen: true });
}

it.each([
  { width: 393, height: 759, isShort: false, expected: 'bottom' },
  { width: 734, height: 372, isShort: true, expected: 'side' },
  { width: 667, height: 375, isShort: true, expected: 'side' },
  { width: 375, height: 240, isShort: true, expected: 'cover' },
])(
  'gives the panel the $expected placement at $width × $height',
  ({ width, height, isShort, expected }) => {
    expect(getOpenPanelLayout(width, height, isShort).panelPlacement).toBe(expected);
  },
);

it('narrows the grid beside the panel', () => {
  expect(getOpenPanelLayout(734, 372, true).gridWidth).toBe(390);
});

it.each([
  { height: 647, expected: true },
  { height: 759, expected: false },
])('sets isHeaderCondensed to $expected at height $height', ({ height, expected }) => {
  expect(getOpenPanelLayout(375, height).isHeaderCondensed).toBe(expected);
});
