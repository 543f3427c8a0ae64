import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { formatCount } from '@/src/screens/shared/textFormat';
import { usePlaybackStore, useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

interface SongProgress {
  description: string;
  /** The abbreviations of the entry and the repeat, such as "2/5" and "×1/4". */
  entryText: string;
  repeatText: string | null;
}

function useSongProgress(): SongProgress {
  const entries = useProjectStore((state) => state.project.song.entries);
  const playingEntryId = usePlaybackStore((state) => state.playingEntryId);
  const repeat = usePlaybackStore((state) => state.playingRepeatIndex + 1);
  const entryIndex = entries.findIndex(({ id }) => id === playingEntryId);
  const entry = entries[entryIndex];
  if (entry === undefined) {
    const barCount = entries.reduce((sum, { repeats }) => sum + repeats, 0);
    return { description: formatCount(barCount, 'bar'), entryText: 'On', repeatText: null };
  }
  return {
    description: `Entry ${entryIndex + 1} of ${entries.length} · repeat ${repeat} of ${entry.repeats}`,
    entryText: `${entryIndex + 1}/${entries.length}`,
    repeatText: `×${repeat}/${entry.repeats}`,
  };
}

function SongChip({ entryText, repeatText }: SongProgress) {
  return (
    <Box backgroundColor="accentTint" borderRadius="pill" style={styles.chip}>
      <Box flexDirection="row" alignItems="center" gap="xxs">
        <Icon name="song" size={14} color="accent" />
        <Text variant="captionStrong" maxFontSizeMultiplier={1} isTabular>
          {entryText}
        </Text>
      </Box>
      {repeatText !== null && (
        <Text variant="caption" maxFontSizeMultiplier={1} isTabular>
          {repeatText}
        </Text>
      )}
    </Box>
  );
}

function SongBar({ description }: SongProgress) {
  return (
    <Box backgroundColor="accentTint" borderRadius="pill" style={styles.bar}>
      <Icon name="song" size={18} color="accent" />
      <Text variant="footnoteStrong">Song mode</Text>
      <Text variant="footnote" numberOfLines={1} isTabular style={styles.description}>
        {description}
      </Text>
      <Icon name="forward" size={12} color="secondaryText" />
    </Box>
  );
}

/** Shows that song mode is on and how far the song has played, and opens the Song screen. */
export function SongIndicator({ appearance }: { appearance: 'bar' | 'chip' }) {
  const { openScreen } = useProjectNavigation();
  const progress = useSongProgress();
  return (
    <Touchable
      aria-label="Song mode is on"
      aria-valuetext={progress.description}
      onPress={() => openScreen({ screen: 'song' })}
      style={styles.target}
    >
      {appearance === 'bar' ? <SongBar {...progress} /> : <SongChip {...progress} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: { width: 50, height: 38, alignItems: 'center', justifyContent: 'center' },
  bar: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 3,
    paddingHorizontal: 12,
  },
  description: { flex: 1, textAlign: 'right' },
});
