import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import type { Option } from '@/src/components/option';
import { Dialog } from '@/src/components/overlays/Dialog';
import { useOverlayPresenter } from '@/src/components/overlays/OverlayHost';
import { FittedThumbnail } from '@/src/components/steps/FittedThumbnail';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { listRangeValues, RANGES } from '@/src/project/limits';
import { findPattern } from '@/src/project/lookup';
import type { Pattern } from '@/src/project/projectSchema';
import { useProjectStores } from '@/src/stores/projectHooks';

/** `label` is spoken only, because a card shows its slot number. `detail` is shown and spoken. */
type SlotDescription = Omit<Option<number>, 'value'>;

interface SlotDialogOptions {
  title: string;
  selectedSlot: number | null;
  describeSlot: (slot: number, pattern: Pattern | undefined) => SlotDescription;
}

interface SlotCardProps extends Pick<SlotDialogOptions, 'describeSlot'> {
  slot: number;
  pattern: Pattern | undefined;
  isSelected: boolean;
  onSelect: (slot: number) => void;
}

function SlotCard({ slot, pattern, isSelected, describeSlot, onSelect }: SlotCardProps) {
  const { haptics } = useControlEnvironment();
  const { label, detail, disabledReason } = describeSlot(slot, pattern);

  function handlePress() {
    haptics.playSelection();
    onSelect(slot);
  }

  return (
    <Touchable
      role="radio"
      aria-label={[label, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabledReason={disabledReason}
      onPress={handlePress}
      style={styles.card}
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
        {pattern ? (
          <Box flex={1} gap="xs">
            <FittedThumbnail pattern={pattern} height={32} rowCount={4} />
            {detail !== undefined && <Text variant="caption">{detail}</Text>}
          </Box>
        ) : (
          <Box flex={1}>
            <Text variant="footnote">{detail ?? 'New pattern'}</Text>
          </Box>
        )}
      </Box>
    </Touchable>
  );
}

/**
 * Returns a function that asks for a pattern slot, and resolves with `null` on Cancel. Each slot
 * is shown as a thumbnail, since patterns have no names.
 */
export function useSlotDialog(): (options: SlotDialogOptions) => Promise<number | null> {
  const presentOverlay = useOverlayPresenter();
  const { projectStore } = useProjectStores();

  return ({ title, selectedSlot, describeSlot }) =>
    presentOverlay<number>((close) => (
      <Dialog title={title} onCancel={() => close(null)}>
        <Box role="radiogroup" style={styles.cards}>
          {listRangeValues(RANGES.slot).map((slot) => (
            <SlotCard
              key={slot}
              slot={slot}
              pattern={findPattern(projectStore.getState().project, slot)}
              isSelected={slot === selectedSlot}
              describeSlot={describeSlot}
              onSelect={close}
            />
          ))}
        </Box>
      </Dialog>
    ));
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  card: { width: '50%', padding: 3 },
  face: {
    flexGrow: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 9,
    borderWidth: 1,
  },
  selectedFace: { padding: 8, borderWidth: 2 },
});
