import { Box } from '@/src/components/Box';
import { Row } from '@/src/components/list/Row';
import { SectionFooter } from '@/src/components/list/Section';
import type { Song } from '@/src/project/projectSchema';
import { isSongFull } from '@/src/project/songEdits';
import { LIMIT_MESSAGES } from '@/src/screens/shared/limitMessages';
import { usePlaybackStore, useProjectStore } from '@/src/stores/projectHooks';

import { describeSongLength } from './describeSongLength';

export function ChainFooter({ song, onAdd }: { song: Song; onAdd: () => void }) {
  const tempo = usePlaybackStore((state) => state.tempo);
  const songLength = useProjectStore((state) => describeSongLength(state.project, tempo));
  return (
    <>
      <Box borderBottomLeftRadius="card" borderBottomRightRadius="card" backgroundColor="card">
        <Row
          title="Add pattern"
          titleColor="accent"
          icon="add"
          disabledReason={isSongFull(song) ? LIMIT_MESSAGES.songEntries : undefined}
          onPress={onAdd}
        />
      </Box>
      <SectionFooter>{songLength}</SectionFooter>
    </>
  );
}
