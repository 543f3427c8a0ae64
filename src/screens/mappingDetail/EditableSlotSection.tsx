import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { createNextSlot } from '@/src/mapping/presetEdits';
import { MAX_MAPPING_SLOT_COUNT } from '@/src/project/limits';
import type { MappingSlot } from '@/src/project/projectSchema';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { useMappingStore } from '@/src/stores/appHooks';

import { EditableSlotRow } from './EditableSlotRow';

interface EditableSlotSectionProps {
  preset: MappingPreset;
  testChannel: number;
}

export function EditableSlotSection({ preset, testChannel }: EditableSlotSectionProps) {
  const { slots } = preset;
  const dialogs = useDialogs();
  const updatePreset = useMappingStore((state) => state.updatePreset);
  const isFull = slots.length >= MAX_MAPPING_SLOT_COUNT;

  function saveSlots(nextSlots: MappingSlot[]) {
    updatePreset({ ...preset, slots: nextSlots });
  }

  function replaceSlot(slotIndex: number, nextSlot: MappingSlot) {
    saveSlots(slots.map((slot, index) => (index === slotIndex ? nextSlot : slot)));
  }

  function removeSlot(slotIndex: number) {
    saveSlots(slots.filter((_, index) => index !== slotIndex));
  }

  async function addSlot() {
    const slot = createNextSlot(slots);
    const label = await dialogs.promptName({
      title: 'New slot',
      initialName: slot.label,
      confirmLabel: 'Add',
    });
    if (label !== null) saveSlots([...slots, { ...slot, label }]);
  }

  return (
    <Section
      title={`Slots · ${slots.length} of ${MAX_MAPPING_SLOT_COUNT}`}
      footer={`Tap a label or a note to change it. A track follows the slot that has its name. Test notes play on channel ${testChannel}.`}
    >
      {slots.map((slot, slotIndex) => (
        <EditableSlotRow
          key={slotIndex}
          slot={slot}
          testChannel={testChannel}
          isOnlySlot={slots.length === 1}
          onChange={(nextSlot) => replaceSlot(slotIndex, nextSlot)}
          onRemove={() => removeSlot(slotIndex)}
        />
      ))}
      <Row
        title="Add slot"
        icon="add"
        titleColor="accent"
        disabledReason={isFull ? LIMIT_MESSAGES.mappingSlots : undefined}
        onPress={() => void addSlot()}
      />
    </Section>
  );
}
