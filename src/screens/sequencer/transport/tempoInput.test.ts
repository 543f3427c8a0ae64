import { appendTap, getDraggedTempo, getTappedTempo, parseTempo } from './tempoInput';

it.each([
  ['20', 20],
  ['300', 300],
  [' 97.5 ', 97.5],
  ['97,5', 97.5],
  ['120.26', 120.3],
])('parses "%s" as %d', (text, expected) => {
  expect(parseTempo(text)).toBe(expected);
});

it.each(['', '19.9', '301', '-120', 'fast', '1.2.3'])('rejects "%s"', (text) => {
  expect(parseTempo(text)).toBeNull();
});

it.each([
  { x: 0, y: -40, expected: 130 },
  { x: 40, y: 0, expected: 130 },
  { x: 0, y: 40, expected: 110 },
  { x: 0, y: 2000, expected: 20 },
  { x: 0, y: -2000, expected: 300 },
])('drags 120 BPM by ($x, $y) to $expected', ({ x, y, expected }) => {
  expect(getDraggedTempo(120, x, y)).toBe(expected);
});

it.each([
  { tapTimesMs: [0], expected: null },
  { tapTimesMs: [0, 500], expected: 120 },
  { tapTimesMs: [0, 580, 1220, 1800], expected: 100 },
  { tapTimesMs: [0, 0], expected: 300 },
])('measures taps at $tapTimesMs as $expected', ({ tapTimesMs, expected }) => {
  expect(getTappedTempo(tapTimesMs)).toBe(expected);
});

it('starts a new measurement after a pause of over 3 s', () => {
  expect(appendTap([0, 500], 3501)).toEqual([3501]);
});

it('keeps the last eight taps', () => {
  expect(appendTap([1, 2, 3, 4, 5, 6, 7, 8], 9)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
});
