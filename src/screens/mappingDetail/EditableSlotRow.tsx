import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { IconButton } from '@/src/components/IconButton';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Pill } from '@/src/components/Pill';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { formatNumberedNote } from '@/src/project/noteNames';
import type { MappingSlot } from '@/src/project/projectSchema';
import { FALLBACK_NOTE } from '@/src/project/trackNote';
import { createNotePicker } from '@/src/screens/shared/midiPickers';

import { TestNoteButton } from './TestNoteButton';

interface EditableSlotRowProps {
  slot: MappingSlot;
  testChannel: number;
  isOnlySlot: boolean;
  onChange: (slot: MappingSlot) => void;
  onRemove: () => void;
}

export function EditableSlotRow(props: EditableSlotRowProps) {
  const { slot, testChannel, isOnlySlot, onChange, onRemove } = props;
  const dialogs = useDialogs();
  const noteLabel = formatNumberedNote(slot.note);

  async function renameSlot() {
    const label = await dialogs.promptRename('slot', slot.label);
    if (label !== null) onChange({ ...slot, label });
  }

  async function pickNote() {
    const picker = { ...createNotePicker(slot.note), title: `Note for ${slot.label}` };
    const note = await dialogs.pickOption(picker);
    if (note !== null) onChange({ ...slot, note });
  }

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Remove “${slot.label}”?`,
      message: `Its label and note ${slot.note} will be lost. Tracks that use it will play the next slot, or note ${FALLBACK_NOTE} if there is none.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <Box flexDirection="row" alignItems="center" gap="xxs" paddingHorizontal="xs">
      <IconButton
        label={`Remove ${slot.label}`}
        icon="remove"
        iconColor="destructive"
        disabledReason={isOnlySlot ? 'A mapping preset needs at least one slot.' : undefined}
        onPress={() => void confirmRemoval()}
      />
      <Touchable
        aria-label={`Rename ${slot.label}`}
        onPress={() => void renameSlot()}
        style={styles.label}
      >
        <Text>{slot.label}</Text>
      </Touchable>
      <Pill
        label={noteLabel}
        aria-label={`Note for ${slot.label}, ${noteLabel}`}
        onPress={() => void pickNote()}
        style={styles.note}
      />
      <TestNoteButton slot={slot} channel={testChannel} />
    </Box>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: 48, justifyContent: 'center', paddingVertical: 7, paddingRight: 6 },
  note: { minWidth: 86 },
});
