import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import {
  createStrokeTracker,
  getStepIndexAt,
  type ChartGeometry,
  type Point,
  type StepValue,
} from './chartGeometry';

interface DrawingOptions {
  geometry: ChartGeometry;
  /** Leaves drags that start vertically to the enclosing scroll view. */
  isInScrollingPanel: boolean;
  onDraw: (values: StepValue[]) => void;
}

/** Returns the chart's drag and tap gesture, and the index of the step under the finger. */
export function useDrawingGesture({ geometry, isInScrollingPanel, onDraw }: DrawingOptions) {
  const [{ beginStroke, extendStroke }] = useState(createStrokeTracker);
  const [touchedStepIndex, setTouchedStepIndex] = useState<number | null>(null);

  function beginDrawing({ x, y }: Point) {
    beginStroke({ x, y }, geometry);
    setTouchedStepIndex(getStepIndexAt(x, geometry));
  }

  function drawToPoint({ x, y }: Point) {
    onDraw(extendStroke({ x, y }));
    setTouchedStepIndex(getStepIndexAt(x, geometry));
  }

  const pan = isInScrollingPanel
    ? Gesture.Pan().activeOffsetX([-4, 4]).failOffsetY([-8, 8])
    : Gesture.Pan().minDistance(2);
  pan
    .withTestId('lane-chart-pan')
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(beginDrawing)
    .onStart(drawToPoint)
    .onUpdate(drawToPoint)
    .onFinalize(() => setTouchedStepIndex(null));
  const tap = Gesture.Tap()
    .withTestId('lane-chart-tap')
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x, y }) => {
      beginStroke({ x, y }, geometry);
      onDraw(extendStroke({ x, y }));
    });

  return { gesture: Gesture.Race(pan, tap), touchedStepIndex };
}
