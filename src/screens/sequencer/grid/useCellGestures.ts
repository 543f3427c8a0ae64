import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { useProjectStores } from '@/src/stores/projectHooks';

import { createDragGuard } from '../dragGuard';

import { useGrid } from './gridContext';
import { createPaintStroke, type CellValue } from './paintStroke';

/** A drag paints if it first travels this far sideways, and scrolls if it does so vertically. */
const DRAG_THRESHOLD = 10;

interface CellGestureOptions {
  trackId: string;
  degree: number | null;
  /** By column. */
  cells: readonly CellValue[];
  columnWidth: number;
}

/** Returns a function that stores the opposite of what a cell shows. */
function useInvertCell(trackId: string, degree: number | null): (cell: CellValue) => void {
  const { haptics } = useControlEnvironment();
  const { stepEditor } = useProjectStores();
  const { isPinMode } = useGrid();
  return useCallback(
    ({ stepIndex, isSet }) => {
      if (isPinMode) {
        stepEditor.editStep(trackId, stepIndex, (draft) => (draft.pinned = !isSet));
      } else {
        const pitch = degree === null ? {} : { scaleDegree: degree };
        stepEditor.setTrigger(trackId, stepIndex, { on: !isSet, ...pitch });
      }
      haptics.playSelection();
    },
    [trackId, degree, isPinMode, stepEditor, haptics],
  );
}

/** Returns a row's paint gesture, and press handlers whose identity survives step edits. */
export function useCellGestures({ trackId, degree, cells, columnWidth }: CellGestureOptions) {
  const { haptics } = useControlEnvironment();
  const { onEditStep } = useGrid();
  const invertCell = useInvertCell(trackId, degree);
  const [dragGuard] = useState(createDragGuard);
  const [stroke] = useState(createPaintStroke);
  // A stroke must not continue into the pattern that replaces this one.
  useEffect(() => stroke.cancel, [stroke, trackId]);

  const getColumnIndex = (x: number) => Math.floor(x / columnWidth);
  const paintTo = (x: number) => stroke.extendTo(getColumnIndex(x), cells).forEach(invertCell);
  const paintGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => {
      dragGuard.reset();
      stroke.beginAt(getColumnIndex(x), cells);
    })
    .onStart(({ x }) => {
      dragGuard.startDrag();
      paintTo(x);
    })
    .onUpdate(({ x }) => paintTo(x))
    .onEnd(dragGuard.endDrag)
    .onFinalize(({ translationY }, hasPainted) => {
      // A vertical drag fails this gesture, and ends as a press unless the list scrolls.
      if (!hasPainted && Math.abs(translationY) >= DRAG_THRESHOLD) dragGuard.startDrag();
    });

  const toggleCell = useCallback(
    (cell: CellValue) => {
      if (!dragGuard.isPressSuppressed()) invertCell(cell);
    },
    [dragGuard, invertCell],
  );

  const openEditor = useCallback(
    (stepIndex: number) => {
      if (dragGuard.isPressSuppressed()) return;
      // The finger is still down, and must not paint behind the editor.
      stroke.cancel();
      haptics.playImpact();
      onEditStep({ trackId, stepIndex });
    },
    [trackId, dragGuard, stroke, haptics, onEditStep],
  );

  return { paintGesture, toggleCell, openEditor };
}
