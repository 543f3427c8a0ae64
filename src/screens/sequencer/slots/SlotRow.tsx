import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Touchable } from '@/src/components/Touchable';
import { usePlaybackStore, useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { SlotFace } from './SlotFace';
import { getSlotStatus, SLOTS } from './slotStatus';
import { SlotThumbnail } from './SlotThumbnail';
import { useSelectSlot } from './useSelectSlot';

const THUMBNAIL_ROW_HEIGHT = 58;

function SlotButton({ slot, hasThumbnail }: { slot: number; hasThumbnail: boolean }) {
  const selectSlot = useSelectSlot();
  const playingSlot = usePlaybackStore((state) => state.playingSlot);
  const status = useProjectStore(({ project }) => getSlotStatus(project, playingSlot, slot));
  return (
    <Touchable
      aria-label={status === 'filled' ? `Pattern ${slot}` : `Pattern ${slot}, ${status}`}
      onPress={() => selectSlot(slot)}
      style={styles.target}
    >
      <SlotFace slot={slot} status={status}>
        {hasThumbnail && <SlotThumbnail slot={slot} />}
      </SlotFace>
    </Touchable>
  );
}

export function SlotRow({ hasThumbnails = false }: { hasThumbnails?: boolean }) {
  return (
    <Box flexDirection="row" height={hasThumbnails ? THUMBNAIL_ROW_HEIGHT : TOUCH_TARGET}>
      {SLOTS.map((slot) => (
        <SlotButton key={slot} slot={slot} hasThumbnail={hasThumbnails} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ target: { flex: 1, padding: 3 } });
