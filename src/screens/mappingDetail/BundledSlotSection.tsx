import { StyleSheet } from 'react-native';

import { Row } from '@/src/components/list/Row';
import { Section } from '@/src/components/list/Section';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Text } from '@/src/components/Text';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import { formatNumberedNote } from '@/src/project/noteNames';

import { TestNoteButton } from './TestNoteButton';

const READ_ONLY_MESSAGE = 'Bundled presets can’t be edited. Duplicate this one and edit your copy.';

interface BundledSlotSectionProps {
  preset: MappingPreset;
  testChannel: number;
  onDuplicate: () => void;
}

export function BundledSlotSection({ preset, testChannel, onDuplicate }: BundledSlotSectionProps) {
  const dialogs = useDialogs();

  async function offerDuplicate() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Edit a copy?',
      message: READ_ONLY_MESSAGE,
      confirmLabel: 'Duplicate',
      isDestructive: false,
    });
    if (isConfirmed) onDuplicate();
  }

  return (
    <>
      <Section title="Slots" footer={`Test notes play on channel ${testChannel}.`}>
        {preset.slots.map((slot, slotIndex) => (
          <Row
            key={slotIndex}
            title={slot.label}
            value={formatNumberedNote(slot.note)}
            onPress={() => void offerDuplicate()}
            leading={
              <Text variant="footnote" isTabular style={styles.slotNumber}>
                {slotIndex + 1}
              </Text>
            }
            isAccessoryIcon
            accessory={<TestNoteButton slot={slot} channel={testChannel} />}
          />
        ))}
      </Section>
      <Section footer={READ_ONLY_MESSAGE}>
        <Row title="Duplicate to edit" icon="duplicate" titleColor="accent" onPress={onDuplicate} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ slotNumber: { minWidth: 18, textAlign: 'center' } });
