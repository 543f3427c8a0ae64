import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Text } from '@/src/components/Text';
import type { Step } from '@/src/project/trackSchema';

import type { Lane } from './lanes';

interface ValueReadoutProps {
  lane: Lane;
  step: Step;
  stepIndex: number;
}

function describeValue(lane: Lane, step: Step): string {
  if (lane.isEditable(step)) return lane.formatValue(step);
  if (typeof lane.id === 'number') return 'no room for another CC';
  return step.on ? 'set in the step editor' : 'no hit';
}

/** Floats above the chart, where the drawing finger does not cover it. */
export function ValueReadout({ lane, step, stepIndex }: ValueReadoutProps) {
  return (
    <Box borderRadius="round" backgroundColor="text" style={styles.bubble}>
      <Text variant="subheadStrong" color="background" isTabular>
        {`Step ${stepIndex + 1} · ${describeValue(lane, step)}`}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    bottom: '100%',
    alignSelf: 'center',
    minWidth: 140,
    minHeight: 40,
    marginBottom: 6,
    paddingHorizontal: 16,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
