import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Dialog } from '@/src/components/overlays/Dialog';
import { FittedThumbnail } from '@/src/components/steps/FittedThumbnail';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { listRangeValues, RANGES } from '@/src/project/limits';
import { findPattern } from '@/src/project/lookup';
import type { Pattern, Project } from '@/src/project/projectSchema';

export interface PatternPickerOptions {
  title: string;
  selectedSlot: number | null;
}

interface PatternPickerDialogProps extends PatternPickerOptions {
  project: Project;
  onClose: (slot: number | null) => void;
}

interface SlotOptionProps {
  slot: number;
  pattern: Pattern | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function SlotOption({ slot, pattern, isSelected, onPress }: SlotOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-label={pattern ? `Pattern ${slot}` : `New pattern ${slot}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Box
        borderRadius="pill"
        borderStyle={pattern ? 'solid' : 'dashed'}
        borderColor={isSelected ? 'accent' : 'separator'}
        backgroundColor={pattern ? 'card' : 'transparent'}
        style={[styles.face, isSelected && styles.selectedFace]}
      >
        <Text variant="headline" color={pattern ? 'text' : 'secondaryText'} isTabular>
          {slot}
        </Text>
        <Box flex={1}>
          {pattern ? (
            <FittedThumbnail pattern={pattern} height={34} rowCount={4} />
          ) : (
            <Text variant="footnote">New pattern</Text>
          )}
        </Box>
      </Box>
    </Touchable>
  );
}

/** Shows every slot as a picture, since patterns have no names. */
export function PatternPickerDialog({
  title,
  selectedSlot,
  project,
  onClose,
}: PatternPickerDialogProps) {
  const { haptics } = useControlEnvironment();

  function selectOption(slot: number) {
    haptics.playSelection();
    onClose(slot);
  }

  return (
    <Dialog title={title} onCancel={() => onClose(null)}>
      <Box role="radiogroup" style={styles.options}>
        {listRangeValues(RANGES.slot).map((slot) => (
          <SlotOption
            key={slot}
            slot={slot}
            pattern={findPattern(project, slot)}
            isSelected={slot === selectedSlot}
            onPress={() => selectOption(slot)}
          />
        ))}
      </Box>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  option: { width: '50%', padding: 3 },
  face: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderWidth: 1,
  },
  selectedFace: { paddingHorizontal: 9, borderWidth: 2 },
});
