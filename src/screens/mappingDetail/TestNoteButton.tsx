import { IconButton } from '@/src/components/IconButton';
import { DEFAULT_VELOCITY } from '@/src/project/defaults';
import type { MappingSlot } from '@/src/project/projectSchema';
import { useServices } from '@/src/stores/appHooks';

export function TestNoteButton({ slot, channel }: { slot: MappingSlot; channel: number }) {
  const { dispatcher, haptics } = useServices();

  function sendTestNote() {
    dispatcher.sendPreviewNote(channel, slot.note, DEFAULT_VELOCITY);
    haptics.playImpact();
  }

  return (
    <IconButton
      label={`Test ${slot.label}`}
      icon="unmuted"
      iconColor="accent"
      onPress={sendTestNote}
    />
  );
}
