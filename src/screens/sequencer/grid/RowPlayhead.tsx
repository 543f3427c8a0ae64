import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppTheme } from '@/src/theme/theme';

import { usePlayhead } from '../playhead';

import type { CellFrame } from './GridCell';
import { useGrid } from './gridContext';
import { findPlayheadColumn } from './gridMetrics';

const REST_OPACITY = 0.4;

interface RowPlayheadProps {
  /** The track's length, at which its playhead wraps. */
  length: number;
  frame: CellFrame;
  /** Whether each column has a hit. */
  hitFlags: boolean[];
}

/** Outlines the row's current cell: strongly on a hit, and faintly on a rest. */
export function RowPlayhead({ length, frame, hitFlags }: RowPlayheadProps) {
  const { colors } = useAppTheme();
  const { metrics, page } = useGrid();
  const { elapsedStepCount } = usePlayhead();
  const { columnWidth, cellHeight, rowGap } = frame;

  const position = useAnimatedStyle(() => {
    const columnIndex = findPlayheadColumn(elapsedStepCount.get(), length, page);
    if (columnIndex === null) return { opacity: 0, transform: [{ translateX: 0 }] };
    return {
      opacity: hitFlags[columnIndex] ? 1 : REST_OPACITY,
      transform: [{ translateX: columnIndex * columnWidth }],
    };
  });

  const shape = {
    top: rowGap / 2,
    left: metrics.cellGap / 2,
    width: columnWidth - metrics.cellGap,
    height: cellHeight,
    borderRadius: metrics.cellRadius,
    borderColor: colors.text,
  };
  return <Animated.View style={[styles.outline, shape, position]} />;
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 2, pointerEvents: 'none' },
});
