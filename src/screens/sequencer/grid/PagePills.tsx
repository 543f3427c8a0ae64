import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Box } from '@/src/components/Box';
import { Pill } from '@/src/components/Pill';
import { useAppTheme } from '@/src/theme/theme';

import { usePlayhead } from '../playhead';

import { useGrid } from './gridContext';
import { findPlayheadColumn, type Page } from './gridMetrics';

function PlayingPageMark({ page }: { page: Page }) {
  const { colors } = useAppTheme();
  const { stepCount } = useGrid();
  const { elapsedStepCount } = usePlayhead();
  const visibility = useAnimatedStyle(() => ({
    opacity: findPlayheadColumn(elapsedStepCount.get(), stepCount, page) === null ? 0 : 1,
  }));
  return <Animated.View style={[styles.mark, { backgroundColor: colors.accent }, visibility]} />;
}

function PagePill({ page, onPress }: { page: Page; onPress: () => void }) {
  const grid = useGrid();
  const firstStep = page.firstStepIndex + 1;
  const lastStep = Math.min(page.firstStepIndex + page.columnCount, grid.stepCount);
  const isSingleStep = firstStep === lastStep;
  const isSelected = page.firstStepIndex === grid.page.firstStepIndex;
  return (
    <Box flex={1} flexDirection="row" justifyContent="center">
      <Pill
        label={isSingleStep ? String(firstStep) : `${firstStep}–${lastStep}`}
        aria-label={isSingleStep ? `Step ${firstStep}` : `Steps ${firstStep} to ${lastStep}`}
        aria-selected={isSelected}
        isSelected={isSelected}
        emphasis="tinted"
        isFlexible
        onPress={onPress}
      />
      <PlayingPageMark page={page} />
    </Box>
  );
}

export function PagePills({ onSelectPage }: { onSelectPage: (firstStepIndex: number) => void }) {
  const { pageCount, columnCount } = useGrid().metrics;
  return (
    <Box flexDirection="row" gap="xs" paddingHorizontal="xxs">
      {Array.from({ length: pageCount }, (_, pageIndex) => {
        const firstStepIndex = pageIndex * columnCount;
        return (
          <PagePill
            key={pageIndex}
            page={{ firstStepIndex, columnCount }}
            onPress={() => onSelectPage(firstStepIndex)}
          />
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: 7,
    width: 16,
    height: 3,
    borderRadius: 2,
    pointerEvents: 'none',
  },
});
