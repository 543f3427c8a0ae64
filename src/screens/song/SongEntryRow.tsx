import type { ReactNode } from 'react';

import { Box } from '@/src/components/Box';
import { IconButton } from '@/src/components/IconButton';
import { Separator } from '@/src/components/list/Separator';
import { Stepper } from '@/src/components/Stepper';
import { Text } from '@/src/components/Text';
import { RANGES } from '@/src/project/limits';
import type { SongEntry } from '@/src/project/projectSchema';
import {
  duplicateSongEntry,
  isSongFull,
  removeSongEntry,
  setSongEntryRepeats,
} from '@/src/project/songEdits';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { formatCount } from '@/src/screens/shared/textFormat';
import { usePlayingRepeat } from '@/src/screens/shared/usePlayingRepeat';
import { useProjectStore } from '@/src/stores/projectHooks';
import { useAppTheme } from '@/src/theme/theme';

import { EntryPatternButton } from './EntryPatternButton';

/** Fits "16/16". */
const REPEAT_COUNT_WIDTH = 56;

interface EntryProps {
  entry: SongEntry;
  entryIndex: number;
}

interface SongEntryRowProps extends EntryProps {
  /** Replaces the repeat stepper with Duplicate and Remove. */
  isEditing: boolean;
  isDragged: boolean;
  /** The reorder handle. */
  children: ReactNode;
}

function RepeatCount({
  repeats,
  playingRepeat,
}: {
  repeats: number;
  playingRepeat: number | null;
}) {
  const isPlaying = playingRepeat !== null;
  return (
    <Box minWidth={REPEAT_COUNT_WIDTH} paddingRight="s">
      <Text
        aria-label={
          isPlaying
            ? `Playing repeat ${playingRepeat} of ${repeats}`
            : formatCount(repeats, 'repeat')
        }
        variant="subhead"
        color={isPlaying ? 'accent' : 'secondaryText'}
        textAlign="right"
        isTabular
      >
        {isPlaying ? `${playingRepeat}/${repeats}` : `×${repeats}`}
      </Text>
    </Box>
  );
}

function RepeatStepper({ entry, entryIndex }: EntryProps) {
  const editProject = useProjectStore((state) => state.editProject);
  return (
    <Stepper
      label={`repeats of entry ${entryIndex + 1}`}
      range={RANGES.repeats}
      value={entry.repeats}
      onChange={(repeats) =>
        editProject(({ song }) => setSongEntryRepeats(song, entry.id, repeats))
      }
    />
  );
}

function EditButtons({ entry, entryIndex }: EntryProps) {
  const editProject = useProjectStore((state) => state.editProject);
  const isFull = useProjectStore((state) => isSongFull(state.project.song));
  return (
    <>
      <IconButton
        label={`Duplicate entry ${entryIndex + 1}`}
        icon="duplicate"
        iconColor="accent"
        disabledReason={isFull ? LIMIT_MESSAGES.songEntries : undefined}
        onPress={() =>
          editProject(({ song }, createId) => duplicateSongEntry(song, entry.id, createId))
        }
      />
      <IconButton
        label={`Remove entry ${entryIndex + 1}`}
        icon="delete"
        iconColor="destructive"
        onPress={() => editProject(({ song }) => removeSongEntry(song, entry.id))}
      />
    </>
  );
}

export function SongEntryRow({
  entry,
  entryIndex,
  isEditing,
  isDragged,
  children,
}: SongEntryRowProps) {
  const { shadows, borderRadii } = useAppTheme();
  const playingRepeat = usePlayingRepeat(entry);
  const Controls = isEditing ? EditButtons : RepeatStepper;
  const topRadius = entryIndex === 0 ? 'card' : undefined;
  return (
    <Box
      backgroundColor={isDragged ? 'elevated' : 'card'}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      style={isDragged && { borderRadius: borderRadii.card, boxShadow: shadows.overlay }}
    >
      <Box flexDirection="row" alignItems="center" paddingLeft="l">
        <EntryPatternButton entry={entry} entryIndex={entryIndex} playingRepeat={playingRepeat} />
        <RepeatCount repeats={entry.repeats} playingRepeat={playingRepeat} />
        <Controls entry={entry} entryIndex={entryIndex} />
        {children}
      </Box>
      <Box opacity={isDragged ? 0 : 1}>
        <Separator isInset />
      </Box>
    </Box>
  );
}
