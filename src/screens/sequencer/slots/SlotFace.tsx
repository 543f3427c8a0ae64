import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Box } from '@/src/components/Box';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';
import { getPattern } from '@/src/project/lookup';
import { useProjectStore } from '@/src/stores/projectHooks';
import type { ColorName } from '@/src/theme/colors';

import { usePlayhead } from '../playhead';

import type { SlotStatus } from './slotStatus';

const APPEARANCES = {
  playing: { background: 'accent', foreground: 'onAccent', borderWidth: 0 },
  selected: { background: 'accent', foreground: 'onAccent', borderWidth: 0 },
  queued: { background: 'accentTint', foreground: 'onAccentTint', borderWidth: 2 },
  filled: { background: 'control', foreground: 'text', borderWidth: 0 },
  empty: { background: 'transparent', foreground: 'secondaryText', borderWidth: 1 },
} satisfies Record<
  SlotStatus,
  { background: ColorName; foreground: ColorName; borderWidth: number }
>;

function BarProgress({ slot }: { slot: number }) {
  const { stepPosition } = usePlayhead();
  const stepCount = useProjectStore(({ project }) => getPattern(project, slot).stepCount);
  const progress = useDerivedValue(() => (Math.max(0, stepPosition.get()) % stepCount) / stepCount);
  return <ProgressBar progress={progress} color="onAccent" />;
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
});
