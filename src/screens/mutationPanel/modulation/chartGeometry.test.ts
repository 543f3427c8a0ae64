import { createStrokeTracker, getBarPercent } from './chartGeometry';

/** Each step is 10 wide, and each value 10 high. */
const geometry = { width: 80, height: 80, stepCount: 8, range: { min: 1, max: 8 } };

function beginStrokeAt(point) {
  const tracker = createStrokeTracker();
  tracker.beginStroke(point, geometry);
  return tracker;
}

it.each([
  [1, 12.5],
  [4, 50],
  [8, 100],
  [9, 100],
])('gives value %d of 1 to 8 a bar of %d percent', (value, expectedPercent) => {
  expect(getBarPercent(value, geometry.range)).toBe(expectedPercent);
});

it.each([
  [{ x: 5, y: 5 }, 0, 8],
  [{ x: 35, y: 45 }, 3, 4],
  [{ x: -20, y: -20 }, 0, 8],
  [{ x: 200, y: 200 }, 7, 1],
])('maps %j to step index %d and value %d', (point, stepIndex, value) => {
  expect(beginStrokeAt(point).extendStroke(point)).toEqual([{ stepIndex, value }]);
});

it.each([
  ['rightward', { x: 5, y: 75 }, { x: 35, y: 15 }],
  ['leftward', { x: 35, y: 15 }, { x: 5, y: 75 }],
])('interpolates the steps that a fast %s drag jumps over', (_, start, end) => {
  expect(beginStrokeAt(start).extendStroke(end)).toEqual([
    { stepIndex: 0, value: 1 },
    { stepIndex: 1, value: 3 },
    { stepIndex: 2, value: 5 },
    { stepIndex: 3, value: 7 },
  ]);
});

it('continues from the previous point', () => {
  const tracker = beginStrokeAt({ x: 5, y: 75 });
  tracker.extendStroke({ x: 35, y: 5 });

  expect(tracker.extendStroke({ x: 45, y: 75 })).toEqual([
    { stepIndex: 3, value: 8 },
    { stepIndex: 4, value: 1 },
  ]);
});
