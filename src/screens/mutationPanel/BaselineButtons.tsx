import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/Button';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { areStepsEqual } from '@/src/project/stepEquality';
import type { Track } from '@/src/project/trackSchema';
import { useMutationStore } from '@/src/stores/projectHooks';

const NOTHING_TO_REVERT = 'Nothing to revert. After you mutate, Revert brings your own beat back.';
const NOTHING_TO_KEEP = 'Nothing to keep. After you mutate, Keep makes the result your own beat.';

/** Revert and Keep. */
export function BaselineButtons({ track }: { track: Track }) {
  const { haptics } = useControlEnvironment();
  const baselineSteps = useMutationStore((state) => state.baselines[track.id]) ?? track.steps;
  const revertTrack = useMutationStore((state) => state.revertTrack);
  const keepTrack = useMutationStore((state) => state.keepTrack);
  const isAtBaseline = areStepsEqual(track.steps, baselineSteps);

  function applyAction(action: (trackId: string) => void) {
    action(track.id);
    haptics.playImpact();
  }

  return (
    <>
      <Button
        label="Revert"
        variant="tinted"
        style={styles.button}
        disabledReason={isAtBaseline ? NOTHING_TO_REVERT : undefined}
        onPress={() => applyAction(revertTrack)}
      />
      <Button
        label="Keep"
        variant="tinted"
        style={styles.button}
        disabledReason={isAtBaseline ? NOTHING_TO_KEEP : undefined}
        onPress={() => applyAction(keepTrack)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 8 } });
