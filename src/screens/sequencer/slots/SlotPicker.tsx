import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { useDialogs } from '@/src/components/overlays/useDialogs';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { usePlaybackStore, useProjectStore, useProjectStores } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { SlotFace } from './SlotFace';
import { findQueuedSlot, getSlotStatus, SLOTS, type SlotStatus } from './slotStatus';
import { useSelectSlot } from './useSelectSlot';

const STATUS_DETAILS: Partial<Record<SlotStatus, string>> = {
  playing: 'Playing',
  queued: 'Queued',
  empty: 'Empty',
};

/** Replaces the slot row where eight slots do not fit. `slot` is the slot that the grid shows. */
export function SlotPicker({ slot }: { slot: number }) {
  const dialogs = useDialogs();
  const selectSlot = useSelectSlot();
  const { projectStore } = useProjectStores();
  const playingSlot = usePlaybackStore((state) => state.playingSlot);
  const queuedSlot = useProjectStore(({ project }) => findQueuedSlot(project, playingSlot));
  const status = playingSlot === null ? 'selected' : 'playing';

  async function pickSlot() {
    const { project } = projectStore.getState();
    const options = SLOTS.map((value) => ({
      value,
      label: String(value),
      detail: STATUS_DETAILS[getSlotStatus(project, playingSlot, value)],
    }));
    const pickedSlot = await dialogs.pickOption({
      title: 'Pattern',
      options,
      value: slot,
      columnCount: 4,
    });
    if (pickedSlot !== null) selectSlot(pickedSlot);
  }

  return (
    <Touchable
      aria-label="Choose pattern"
      aria-valuetext={`${slot} ${status}${queuedSlot === null ? '' : `, ${queuedSlot} queued`}`}
      onPress={() => void pickSlot()}
      style={styles.target}
    >
      <SlotFace slot={slot} status={status}>
        {queuedSlot === null ? (
          <Icon name="expand" size={16} color="onAccent" />
        ) : (
          <Text variant="subhead" color="onAccent" maxFontSizeMultiplier={1}>
            →{queuedSlot}
          </Text>
        )}
      </SlotFace>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 50, height: TOUCH_TARGET, paddingVertical: 3 },
});
