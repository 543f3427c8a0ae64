import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Box } from '@/src/components/Box';
import type { BeatPosition } from '@/src/project/beatPositions';
import { useAppTheme } from '@/src/theme/theme';

import { usePlayhead } from '../playhead';

import { useGrid } from './gridContext';
import { findPlayheadColumn, listPageStepIndices } from './gridMetrics';
import { GridText } from './GridText';

/** Returns the steps on a beat, but never two neighbors, whose numbers would touch. */
function listNumberedSteps(positions: readonly BeatPosition[]): number[] {
  const stepIndices: number[] = [];
  positions.forEach(({ offsetTicks }, stepIndex) => {
    if (offsetTicks === 0 && stepIndices.at(-1) !== stepIndex - 1) stepIndices.push(stepIndex);
  });
  return stepIndices;
}

/** Numbers the first step of each beat, and shows the position in the bar as a dot. */
export function Ruler() {
  const { colors } = useAppTheme();
  const { metrics, page, stepCount, positions } = useGrid();
  const { elapsedStepCount } = usePlayhead();
  const width = metrics.cellsWidth / page.columnCount;
  const numberedSteps = listNumberedSteps(positions);
  const markerStyle = useAnimatedStyle(() => {
    const columnIndex = findPlayheadColumn(elapsedStepCount.get(), stepCount, page);
    return {
      opacity: columnIndex === null ? 0 : 1,
      transform: [{ translateX: (columnIndex ?? 0) * width }],
    };
  });

  return (
    <View aria-hidden style={styles.ruler}>
      {listPageStepIndices(page).map((stepIndex) => (
        <View key={stepIndex} style={[styles.column, { width }]}>
          {numberedSteps.includes(stepIndex) && (
            <GridText variant="caption" style={styles.number}>
              {stepIndex + 1}
            </GridText>
          )}
        </View>
      ))}
      <Animated.View
        style={[
          styles.column,
          styles.marker,
          { width, backgroundColor: colors.background },
          markerStyle,
        ]}
      >
        <Box width={7} height={7} borderRadius="round" backgroundColor="accent" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { flexDirection: 'row' },
  column: { height: 20, alignItems: 'center', justifyContent: 'center' },
  number: { minWidth: 20, textAlign: 'center' },
  marker: { position: 'absolute', left: 0 },
});
