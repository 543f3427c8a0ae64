import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { ProgressBar } from '@/src/components/ProgressBar';
import { FittedThumbnail } from '@/src/components/steps/FittedThumbnail';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { getPattern } from '@/src/project/lookup';
import type { SongEntry } from '@/src/project/projectSchema';
import { setSongEntrySlot } from '@/src/project/songEdits';
import { useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

import { usePatternPicker } from './usePatternPicker';

interface EntryPatternButtonProps {
  entry: SongEntry;
  entryIndex: number;
  /** The one-based repeat that sounds; `null` while another entry or nothing plays. */
  playingRepeat: number | null;
}

function SlotBadge({ entry, playingRepeat }: Omit<EntryPatternButtonProps, 'entryIndex'>) {
  const isPlaying = playingRepeat !== null;
  return (
    <Box
      borderRadius="pill"
      backgroundColor={isPlaying ? 'accent' : 'control'}
      style={styles.badge}
    >
      <Text variant="headline" color={isPlaying ? 'onAccent' : 'text'}>
        {entry.patternSlot}
      </Text>
      {isPlaying && <ProgressBar progress={playingRepeat / entry.repeats} color="onAccent" />}
    </Box>
  );
}

/** Shows an entry's slot and pattern. A tap chooses another. */
export function EntryPatternButton({ entry, entryIndex, playingRepeat }: EntryPatternButtonProps) {
  const pattern = useProjectStore((state) => getPattern(state.project, entry.patternSlot));
  const editProject = useProjectStore((state) => state.editProject);
  const pickPattern = usePatternPicker();

  async function changePattern() {
    const slot = await pickPattern({ title: 'Change pattern', selectedSlot: entry.patternSlot });
    if (slot === null) return;
    editProject((draft, createId) => setSongEntrySlot(draft, entry.id, slot, createId));
  }

  return (
    <Touchable
      aria-label={`Entry ${entryIndex + 1}, pattern ${entry.patternSlot}`}
      accessibilityHint="Changes the pattern."
      onPress={() => void changePattern()}
      style={styles.button}
    >
      <SlotBadge entry={entry} playingRepeat={playingRepeat} />
      <Box flex={1} maxWidth={200}>
        <FittedThumbnail pattern={pattern} height={38} rowCount={4} />
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  badge: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
