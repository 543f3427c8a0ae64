import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Box } from '@/src/components/Box';
import { Text } from '@/src/components/Text';
import { getPattern } from '@/src/project/lookup';
import { useProjectStore } from '@/src/stores/projectHooks';
import type { ColorName } from '@/src/theme/colors';
import { useAppTheme } from '@/src/theme/theme';

import { usePlayhead } from '../playhead';

import type { SlotStatus } from './slotStatus';

const APPEARANCES = {
  playing: { background: 'accent', foreground: 'onAccent', borderWidth: 0 },
  selected: { background: 'accent', foreground: 'onAccent', borderWidth: 0 },
  queued: { background: 'accentTint', foreground: 'accent', borderWidth: 2 },
  filled: { background: 'control', foreground: 'text', borderWidth: 0 },
  empty: { background: 'transparent', foreground: 'secondaryText', borderWidth: 1 },
} satisfies Record<
  SlotStatus,
  { background: ColorName; foreground: ColorName; borderWidth: number }
>;

function BarProgress({ slot }: { slot: number }) {
  const { colors } = useAppTheme();
  const { stepPosition } = usePlayhead();
  const stepCount = useProjectStore(({ project }) => getPattern(project, slot).stepCount);
  const progress = useAnimatedStyle(() => ({
    transform: [{ scaleX: (Math.max(0, stepPosition.get()) % stepCount) / stepCount }],
  }));
  return (
    <Animated.View style={[styles.progress, { backgroundColor: colors.onAccent }, progress]} />
  );
}

interface SlotFaceProps {
  slot: number;
  status: SlotStatus;
  /** Shown after the slot's number. */
  children?: ReactNode;
}

export function SlotFace({ slot, status, children }: SlotFaceProps) {
  const { background, foreground, borderWidth } = APPEARANCES[status];
  return (
    <Box
      borderRadius="pill"
      borderWidth={borderWidth}
      borderColor={status === 'queued' ? 'accent' : 'separator'}
      backgroundColor={background}
      style={styles.face}
    >
      <Text variant={status === 'empty' ? 'subhead' : 'subheadStrong'} color={foreground} isTabular>
        {slot}
      </Text>
      {children}
      {status === 'playing' && <BarProgress slot={slot} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  progress: {
    position: 'absolute',
    left: 7,
    right: 7,
    bottom: 3,
    height: 3,
    borderRadius: 1.5,
    transformOrigin: 'left',
  },
});
