import { StyleSheet, View } from 'react-native';

import { Box } from '@/src/components/Box';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { countHits } from '@/src/mutation/stepSelection';
import { RANGES } from '@/src/project/limits';
import type { Step } from '@/src/project/trackSchema';
import { TOUCH_TARGET, useAppTheme } from '@/src/theme/theme';

import { formatCount } from '../../shared/textFormat';

const REST_HEIGHT = 2;
const MIN_HIT_HEIGHT = 5;
const MAX_HIT_HEIGHT = 15;

function getStepHeight({ on, velocity }: Step): number {
  if (!on) return REST_HEIGHT;
  return MIN_HIT_HEIGHT + ((MAX_HIT_HEIGHT - MIN_HIT_HEIGHT) * velocity) / RANGES.velocity.max;
}

interface GenerationCardProps {
  label: string;
  steps: readonly Step[];
  trackColor: string;
  isHeld: boolean;
  /** Whether "Keep variation" would write this generation. */
  isKeepable: boolean;
  onPress: () => void;
}

export function GenerationCard(props: GenerationCardProps) {
  const { label, steps, trackColor, isHeld, isKeepable, onPress } = props;
  const { colors } = useAppTheme();
  const restStyle = { backgroundColor: colors.secondaryText, opacity: 0.5 };
  return (
    <Touchable
      role="switch"
      aria-label={`Hold variation, ${label}, ${formatCount(countHits(steps, steps.length), 'hit')}`}
      aria-checked={isHeld}
      onPress={onPress}
      style={styles.target}
    >
      <Box
        borderRadius="pill"
        borderColor={isHeld ? 'accent' : 'transparent'}
        backgroundColor={isKeepable ? 'accentTint' : 'control'}
        style={styles.card}
      >
        <View style={[styles.steps, { gap: steps.length > 16 ? 0.5 : 1 }]}>
          {steps.map((step, stepIndex) => (
            <View
              key={stepIndex}
              style={[
                styles.step,
                { height: getStepHeight(step) },
                step.on ? { backgroundColor: trackColor } : restStyle,
              ]}
            />
          ))}
        </View>
        <Text
          variant={isKeepable ? 'captionStrong' : 'caption'}
          color={isKeepable ? 'accent' : 'secondaryText'}
          textAlign="center"
          numberOfLines={1}
        >
          {isHeld ? 'Held' : label}
        </Text>
      </Box>
    </Touchable>
  );
}

/** Reserves the position of a generation that has not played yet. */
export function EmptyGenerationCard() {
  return (
    <View style={styles.target}>
      <Box borderRadius="pill" borderColor="control" style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: TOUCH_TARGET },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 1,
    marginBottom: 6,
    paddingHorizontal: 5,
    borderWidth: 1.5,
  },
  steps: { height: MAX_HIT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  step: { flex: 1, borderRadius: 1 },
});
