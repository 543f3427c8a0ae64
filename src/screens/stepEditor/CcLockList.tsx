import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { IconButton } from '@/src/components/IconButton';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Pill } from '@/src/components/Pill';
import { Slider } from '@/src/components/Slider';
import { Text } from '@/src/components/Text';
import { MAX_CC_LOCK_COUNT, RANGES } from '@/src/project/limits';
import { removeCcLock, renumberCcLock, setCcLock } from '@/src/project/stepEdits';
import type { CcLock } from '@/src/project/trackSchema';
import { createCcPicker } from '@/src/screens/shared/midiPickers';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { GroupLabel } from './GroupLabel';
import type { EditableStep } from './useEditableStep';

function CcLockRow({ lock, step, editStep }: EditableStep & { lock: CcLock }) {
  const dialogs = useDialogs();

  async function pickCc() {
    const takenCcs = step.ccLocks.map(({ cc }) => cc);
    const cc = await dialogs.pickOption(createCcPicker(lock.cc, RANGES.dataByte, takenCcs));
    if (cc !== null) editStep((draft) => renumberCcLock(draft, lock.cc, cc));
  }

  return (
    <Box flexDirection="row" alignItems="center">
      <Pill
        label={`CC ${lock.cc}`}
        aria-label={`CC number, ${lock.cc}`}
        onPress={() => void pickCc()}
        style={styles.number}
      />
      <Box flex={1} paddingLeft="m">
        <Slider
          label={`CC ${lock.cc} value`}
          range={RANGES.dataByte}
          value={lock.value}
          valueWidth={30}
          onChange={(value) => editStep((draft) => setCcLock(draft, lock.cc, value))}
        />
      </Box>
      <IconButton
        label={`Remove CC ${lock.cc}`}
        icon="remove"
        onPress={() => editStep((draft) => removeCcLock(draft, lock.cc))}
        style={styles.removeButton}
      />
    </Box>
  );
}

export function CcLockList({ step, editStep }: EditableStep) {
  return (
    <>
      <GroupLabel title="CC locks" detail={`${step.ccLocks.length} of ${MAX_CC_LOCK_COUNT}`} />
      {step.ccLocks.map((lock, lockIndex) => (
        <CcLockRow key={lockIndex} lock={lock} step={step} editStep={editStep} />
      ))}
      {step.ccLocks.length === 0 && (
        <Box
          minHeight={TOUCH_TARGET}
          marginTop="xs"
          justifyContent="center"
          paddingHorizontal="s"
          borderRadius="pill"
          borderWidth={1}
          borderStyle="dashed"
          borderColor="separator"
        >
          <Text variant="footnote" textAlign="center">
            Add a lock to set cutoff, pan or any CC here.
          </Text>
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 80 },
  // Aligns the icon, rather than its touch target, with the margin.
  removeButton: { marginRight: -11 },
});
