import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Box } from '@/src/components/Box';
import { getElement } from '@/src/project/getElement';
import type { Step, Track } from '@/src/project/trackSchema';

import { getCellContent } from './cellContent';
import { GridCell, type CellFrame } from './GridCell';
import { useGrid } from './gridContext';
import { listPageStepIndices } from './gridMetrics';
import { RowPlayhead } from './RowPlayhead';
import { useCellGestures } from './useCellGestures';

export interface TrackContent {
  track: Track;
  trackColor: string;
  /** The stored steps, or the generation that replaces them. */
  steps: readonly Step[];
  /** The steps that added and removed hits are marked against. */
  referenceSteps: readonly Step[];
}

interface CellRowProps extends TrackContent {
  /** The degree of a pitch row; `null` for a row that shows the whole track. */
  degree: number | null;
  width: number;
  cellHeight: number;
  /** The vertical space between rows, which belongs to the cells' touch targets. */
  rowGap: number;
}

/** Stands in for a step of the pattern that lies beyond the track's length. */
function UnusedStep({ width }: { width: number }) {
  return (
    <Box width={width} alignItems="center" justifyContent="center">
      <Box width={3} height={3} borderRadius="round" backgroundColor="separator" />
    </Box>
  );
}

/** The cells of one track, or of one of its pitches, on the current page. */
export function CellRow(props: CellRowProps) {
  const { track, trackColor, steps, referenceSteps, degree, width, cellHeight, rowGap } = props;
  const { page, stepCount, isPinMode } = useGrid();
  const columnWidth = width / page.columnCount;
  const frame = useMemo<CellFrame>(
    () => ({ columnWidth, cellHeight, rowGap }),
    [columnWidth, cellHeight, rowGap],
  );

  const stepIndices = listPageStepIndices(page).filter((stepIndex) => stepIndex < stepCount);
  const cells = stepIndices
    .filter((stepIndex) => stepIndex < track.length)
    .map((stepIndex) => {
      const step = getElement(steps, stepIndex);
      const referenceStep = getElement(referenceSteps, stepIndex);
      const content = getCellContent({ track, stepIndex, step, referenceStep, degree });
      return { ...content, stepIndex, isSet: isPinMode ? step.pinned : content.step.on };
    });
  const { paintGesture, toggleCell, openEditor } = useCellGestures({
    trackId: track.id,
    degree,
    cells,
    columnWidth,
  });

  return (
    <GestureDetector gesture={paintGesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.row, { width, height: cellHeight + rowGap }, track.muted && styles.muted]}
      >
        {cells.map((cell, columnIndex) => (
          <GridCell
            key={columnIndex}
            {...cell}
            frame={frame}
            trackColor={trackColor}
            onToggle={toggleCell}
            onEdit={openEditor}
          />
        ))}
        {stepIndices.slice(cells.length).map((stepIndex) => (
          <UnusedStep key={stepIndex} width={columnWidth} />
        ))}
        <RowPlayhead
          length={track.length}
          frame={frame}
          hitFlags={cells.map(({ step }) => step.on)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, muted: { opacity: 0.35 } });
