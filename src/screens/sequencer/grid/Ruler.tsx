import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Box } from '@/src/components/Box';
import { useAppTheme } from '@/src/theme/theme';

import { usePlayhead } from '../playhead';

import { useGrid } from './gridContext';
import { findPlayheadColumn, listPageStepIndices } from './gridMetrics';
import { GridText } from './GridText';

/** Numbers the first step of each beat, and shows the position in the bar as a dot. */
export function Ruler() {
  const { colors } = useAppTheme();
  const { metrics, page, stepCount, positions } = useGrid();
  const { elapsedStepCount } = usePlayhead();
  const width = metrics.cellsWidth / page.columnCount;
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
          {positions[stepIndex]?.offsetTicks === 0 && (
            <GridText variant="caption">{stepIndex + 1}</GridText>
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
  marker: { position: 'absolute', left: 0 },
});
