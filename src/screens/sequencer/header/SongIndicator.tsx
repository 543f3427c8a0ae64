import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { Icon } from '@/src/components/Icon';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useProjectNavigation } from '@/src/navigation/navigation';
import { formatCount } from '@/src/screens/shared/textFormat';
import { usePlayingRepeat } from '@/src/screens/shared/usePlayingRepeat';
import { usePlaybackStore, useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

interface SongProgress {
  description: string;
  /** The abbreviation of the entry, such as "2/5". */
  entryText: string;
  /** The playing repeat divided by the entry's repeats; `null` while nothing plays. */
  entryProgress: number | null;
}

function useSongProgress(): SongProgress {
  const entries = useProjectStore((state) => state.project.song.entries);
  const playingEntryId = usePlaybackStore((state) => state.playingEntryId);
  const entryIndex = entries.findIndex(({ id }) => id === playingEntryId);
  const entry = entries[entryIndex];
  const repeat = usePlayingRepeat(entry);
  if (entry === undefined || repeat === null) {
    const barCount = entries.reduce((sum, { repeats }) => sum + repeats, 0);
    return { description: formatCount(barCount, 'bar'), entryText: 'On', entryProgress: null };
  }
  return {
    description: `Entry ${entryIndex + 1} of ${entries.length} · repeat ${repeat} of ${entry.repeats}`,
    entryText: `${entryIndex + 1}/${entries.length}`,
    entryProgress: repeat / entry.repeats,
  };
}

function SongChip({ entryText, entryProgress }: SongProgress) {
  return (
    <Box backgroundColor="accentTint" borderRadius="pill" style={styles.chip}>
      <Box flexDirection="row" alignItems="center" gap="xxs">
        <Icon name="song" size={14} color="accent" />
        <Text variant="captionStrong" maxFontSizeMultiplier={1} isTabular>
          {entryText}
        </Text>
      </Box>
      {entryProgress !== null && <ProgressBar progress={entryProgress} color="accent" />}
    </Box>
  );
}

function SongBar({ description, entryProgress }: SongProgress) {
  return (
    <Box backgroundColor="accentTint" borderRadius="pill" style={styles.bar}>
      <Icon name="song" size={18} color="accent" />
      <Text variant="footnoteStrong">Song mode</Text>
      <Text variant="footnote" numberOfLines={1} isTabular style={styles.description}>
        {description}
      </Text>
      <Icon name="forward" size={12} color="secondaryText" />
      {entryProgress !== null && <ProgressBar progress={entryProgress} color="accent" />}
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
