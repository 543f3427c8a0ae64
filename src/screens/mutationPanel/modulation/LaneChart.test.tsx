import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readSavedTrack, renderMutationPanel } from '@/test/mutationPanel';
import { advanceTime, setLayoutSize } from '@/test/renderApp';
import { performAccessibilityAction, pressButton, pressControl } from '@/test/userActions';

/** Shows the lane `pillName` of a four-step track, on a chart whose steps are 100 wide. */
async function renderChart(pillName, track = {}) {
  const tracks = [{ length: 4, hits: 'xxxx', mutation: { ccLanes: [{ cc: 74 }] }, ...track }];
  const app = await renderMutationPanel('Modulation', { tracks });
  await pressControl('radio', pillName);
  setLayoutSize(screen.getByTestId('lane-chart'), { width: 400, height: 60 });
  await advanceTime(0);
  return app;
}

function performGesture(testId, start, end) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

/** Drags from the bottom of step 1 to the top of step 4 in a single move. */
function drawRamp() {
  performGesture('lane-chart-pan', { x: 50, y: 60 }, { x: 350, y: 0 });
}

async function readSavedValues(services, field) {
  return (await readSavedTrack(services)).steps.slice(0, 4).map((step) => step[field]);
}

it.each([
  ['Velocity, on', 'velocity', [1, 43, 85, 127]],
  ['Probability, off', 'probability', [0, 33, 67, 100]],
  ['Ratchet, off', 'ratchet', [1, 3, 6, 8]],
  ['Condition, off', 'condition', ['4:4', '2:4', '2:2', 'always']],
  ['Pitch, off', 'scaleDegree', [1, 3, 6, 8]],
])('draws every step of "%s" in a fast drag', async (pillName, field, expectedValues) => {
  const { services } = await renderChart(pillName, {
    noteMode: 'scale',
    steps: { 0: { scaleDegree: 2 } },
  });

  drawRamp();

  expect(await readSavedValues(services, field)).toEqual(expectedValues);
});

it('draws CC values on rests too', async () => {
  const { services } = await renderChart('CC 74, on', { hits: 'x' });

  drawRamp();

  expect(await readSavedValues(services, 'ccLocks')).toEqual([
    [{ cc: 74, value: 0 }],
    [{ cc: 74, value: 42 }],
    [{ cc: 74, value: 85 }],
    [{ cc: 74, value: 127 }],
  ]);
});

it('draws no velocity on a rest', async () => {
  const { services } = await renderChart('Velocity, on', { hits: 'x..x' });

  drawRamp();

  expect(await readSavedValues(services, 'velocity')).toEqual([1, 100, 100, 127]);
});

it('does not draw over a fill condition', async () => {
  const { services } = await renderChart('Condition, off', { steps: { 1: { condition: 'fill' } } });

  drawRamp();

  expect(await readSavedValues(services, 'condition')).toEqual(['4:4', 'fill', '2:2', 'always']);
});

it('sets one step by a tap', async () => {
  const { services } = await renderChart('Velocity, on');

  performGesture('lane-chart-tap', { x: 150, y: 30 }, { x: 150, y: 30 });

  expect(await readSavedValues(services, 'velocity')).toEqual([100, 64, 100, 100]);
});

it('adjusts one step with VoiceOver', async () => {
  const { services } = await renderChart('Ratchet, off');
  const bar = screen.getByRole('adjustable', { name: 'Ratchet, step 3' });

  await performAccessibilityAction(bar, 'increment');

  expect(await readSavedValues(services, 'ratchet')).toEqual([1, 1, 2, 1]);
});

it('marks the baseline of a mutated value', async () => {
  await renderChart('Velocity, on', { hits: 'x', steps: { 0: { velocity: 127 } }, mutation: {} });

  await pressButton('Mutate modulation');

  expect(screen.getByTestId('baseline-mark')).toHaveStyle({ bottom: '100%' });
});

it('keeps drawn values through Revert', async () => {
  const { services } = await renderChart('Ratchet, off');
  await pressButton('Mutate modulation');
  drawRamp();

  await pressButton('Revert');

  expect(await readSavedValues(services, 'ratchet')).toEqual([1, 3, 6, 8]);
});

it('shows a drawing hint on an empty CC lane', async () => {
  await renderChart('CC 74, on');

  expect(screen.getByText('Drag to draw values')).toBeOnTheScreen();
});

it('hides the drawing hint once a CC lane has values', async () => {
  await renderChart('CC 74, on');

  drawRamp();

  expect(screen.queryByText('Drag to draw values')).not.toBeOnTheScreen();
});
