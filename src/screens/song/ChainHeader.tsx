import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/Box';
import { SwitchRow } from '@/src/components/list/controlRows';
import { Section, SectionTitle } from '@/src/components/list/Section';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { MAX_SONG_ENTRY_COUNT } from '@/src/project/limits';
import type { Song } from '@/src/project/projectSchema';
import { useProjectStore } from '@/src/stores/projectHooks';
import { TOUCH_TARGET } from '@/src/theme/theme';

interface ChainHeaderProps {
  song: Song;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

function describePlayback({ enabled, loop }: Song): string {
  if (!enabled) return 'Turn on Song mode to play the chain.';
  return loop ? 'The chain plays, then starts over.' : 'The chain plays once, then stops.';
}

export function ChainHeader({ song, isEditing, onEditingChange }: ChainHeaderProps) {
  const editProject = useProjectStore((state) => state.editProject);
  const editLabel = isEditing ? 'Done' : 'Edit';
  return (
    <>
      <Section footer={describePlayback(song)}>
        <SwitchRow
          label="Song mode"
          value={song.enabled}
          onChange={(enabled) => editProject((draft) => (draft.song.enabled = enabled))}
        />
        <SwitchRow
          label="Loop"
          value={song.loop}
          onChange={(loop) => editProject((draft) => (draft.song.loop = loop))}
        />
      </Section>
      <Box flexDirection="row" alignItems="flex-end" justifyContent="space-between">
        <SectionTitle>{`Chain · ${song.entries.length} of ${MAX_SONG_ENTRY_COUNT}`}</SectionTitle>
        <Touchable
          aria-label={editLabel}
          onPress={() => onEditingChange(!isEditing)}
          style={styles.editButton}
        >
          <Text variant="subheadStrong" color="accent">
            {editLabel}
          </Text>
        </Touchable>
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  editButton: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'flex-end',
    paddingHorizontal: 16,
    paddingBottom: 7,
  },
});
