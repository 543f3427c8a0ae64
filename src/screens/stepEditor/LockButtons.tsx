import { Box } from '@/src/components/Box';
import { Button } from '@/src/components/Button';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { MAX_CC_LOCK_COUNT, RANGES } from '@/src/project/limits';
import { clearLocks, hasLocks, setCcLock } from '@/src/project/stepEdits';
import type { Track } from '@/src/project/trackSchema';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { createCcPicker } from '@/src/screens/shared/midiPickers';

import type { EditableStep } from './useEditableStep';

const CUTOFF_CC = 74;
const CENTER_CC_VALUE = 64;

interface LockButtonsProps extends EditableStep {
  track: Track;
  onLockAdded: () => void;
}

/** Prefers a CC that the track already locks, since a sweep locks the same one on many steps. */
function suggestCc(track: Track, takenCcs: readonly number[]): number | null {
  const trackCcs = track.steps.flatMap((step) => step.ccLocks.map(({ cc }) => cc));
  return [...trackCcs, CUTOFF_CC].find((cc) => !takenCcs.includes(cc)) ?? null;
}

export function LockButtons({ track, step, editStep, onLockAdded }: LockButtonsProps) {
  const dialogs = useDialogs();
  const isFull = step.ccLocks.length >= MAX_CC_LOCK_COUNT;

  async function addCcLock() {
    const takenCcs = step.ccLocks.map(({ cc }) => cc);
    const picker = createCcPicker(suggestCc(track, takenCcs), RANGES.dataByte, takenCcs);
    const cc = await dialogs.pickOption(picker);
    if (cc === null) return;
    editStep((draft) => setCcLock(draft, cc, CENTER_CC_VALUE));
    onLockAdded();
  }

  return (
    <Box flexDirection="row" gap="s">
      <Button
        label="Add CC lock"
        icon="add"
        variant="tinted"
        isFlexible
        disabledReason={isFull ? LIMIT_MESSAGES.ccLocks : undefined}
        onPress={() => void addCcLock()}
      />
      <Button
        label="Clear locks"
        variant="destructive"
        isFlexible
        disabledReason={hasLocks(step) ? undefined : 'This step has no locks.'}
        onPress={() => editStep(clearLocks)}
      />
    </Box>
  );
}
