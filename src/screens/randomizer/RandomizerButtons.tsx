import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import type { Pattern } from '@/src/project/projectSchema';
import type { Track } from '@/src/project/trackSchema';
import { useMutationStore } from '@/src/stores/projectHooks';

import { MutateModulationButton, MutateTrackButton } from '../shared/MutateButtons';
import { findRandomizeDisabledReason } from '../shared/mutationMessages';
import { useMutationFeedback } from '../shared/useMutationFeedback';

export function RandomizerButtons({ pattern, track }: { pattern: Pattern; track: Track }) {
  const randomizePattern = useMutationStore((state) => state.randomizePattern);
  const reportResult = useMutationFeedback('Nothing changed. Try another density.');
  return (
    <Box gap="s">
      <Box flexDirection="row" gap="s">
        <MutateTrackButton track={track} variant="tinted" />
        <MutateModulationButton track={track} meter={pattern} variant="tinted" />
      </Box>
      <Button
        label="Randomize pattern"
        icon="random"
        disabledReason={findRandomizeDisabledReason(pattern.tracks)}
        onPress={() => reportResult(randomizePattern(pattern.slot))}
      />
    </Box>
  );
}
