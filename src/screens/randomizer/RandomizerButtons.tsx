import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import type { Pattern } from '@/src/project/projectSchema';
import type { Track } from '@/src/project/trackSchema';
import { MutateModulationButton, MutateTrackButton } from '@/src/screens/shared/MutateButtons';
import { findRandomizeDisabledReason } from '@/src/screens/shared/mutationMessages';
import { useMutationFeedback } from '@/src/screens/shared/useMutationFeedback';
import { useMutationStore } from '@/src/stores/projectHooks';

interface RandomizerButtonsProps {
  pattern: Pattern;
  track: Track;
  direction: 'row' | 'column' | 'column-reverse';
}

export function RandomizerButtons({ pattern, track, direction }: RandomizerButtonsProps) {
  const randomizePattern = useMutationStore((state) => state.randomizePattern);
  const reportResult = useMutationFeedback('Nothing changed. Try another density.');
  const isSingleRow = direction === 'row';
  return (
    <Box flexDirection={direction} gap="s">
      <Box flex={isSingleRow ? 2 : undefined} flexDirection="row" gap="s">
        <MutateTrackButton track={track} variant="tinted" />
        <MutateModulationButton track={track} meter={pattern} variant="tinted" />
      </Box>
      <Button
        label="Randomize pattern"
        icon="random"
        isFlexible={isSingleRow}
        disabledReason={findRandomizeDisabledReason(pattern.tracks)}
        onPress={() => reportResult(randomizePattern(pattern.slot))}
      />
    </Box>
  );
}
