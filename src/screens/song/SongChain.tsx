import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Song } from '@/src/project/projectSchema';
import { moveSongEntry } from '@/src/project/songEdits';
import { useProjectStore } from '@/src/stores/projectHooks';

import { ChainFooter } from './ChainFooter';
import { ChainHeader } from './ChainHeader';
import { ReorderableList } from './ReorderableList';
import { ReorderHandle } from './ReorderHandle';
import { SongEntryRow } from './SongEntryRow';

export function SongChain({ song, onAdd }: { song: Song; onAdd: () => void }) {
  const editProject = useProjectStore((state) => state.editProject);
  const [isEditing, setIsEditing] = useState(false);

  function moveEntry(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return;
    editProject((draft) => moveSongEntry(draft.song, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
  }

  return (
    <ReorderableList
      data={song.entries}
      keyExtractor={({ id }) => id}
      onDragEnd={({ from, to }) => moveEntry(from, to)}
      ListHeaderComponent={
        <ChainHeader song={song} isEditing={isEditing} onEditingChange={setIsEditing} />
      }
      ListFooterComponent={<ChainFooter song={song} onAdd={onAdd} />}
      renderItem={({ item, drag, isActive }) => {
        const entryIndex = song.entries.indexOf(item);
        return (
          <SongEntryRow
            entry={item}
            entryIndex={entryIndex}
            isEditing={isEditing}
            isDragged={isActive}
          >
            <ReorderHandle
              entryIndex={entryIndex}
              entryCount={song.entries.length}
              onDragStart={drag}
              onMove={(toIndex) => moveEntry(entryIndex, toIndex)}
            />
          </SongEntryRow>
        );
      }}
    />
  );
}
