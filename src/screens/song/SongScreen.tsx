import { Button } from '@/src/components/Button';
import { DoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { EmptyState } from '@/src/components/EmptyState';
import { ScreenScrollView } from '@/src/components/Screen';
import { addSongEntry } from '@/src/project/songEdits';
import { ProjectScreen } from '@/src/screens/shared/ProjectScreen';
import { useProjectStore } from '@/src/stores/projectHooks';

import { SongChain } from './SongChain';
import { usePatternPicker } from './usePatternPicker';

function EmptySong({ onAdd }: { onAdd: () => void }) {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="song"
        title="No song yet"
        message="Chain your patterns in any order, and choose how often each one repeats."
        action={<Button label="Add pattern" icon="add" onPress={onAdd} />}
      />
    </ScreenScrollView>
  );
}

export function SongScreen() {
  const song = useProjectStore((state) => state.project.song);
  const editProject = useProjectStore((state) => state.editProject);
  const pickPattern = usePatternPicker();

  async function addEntry() {
    const slot = await pickPattern({ title: 'Add pattern', selectedSlot: null });
    if (slot !== null) editProject((draft, createId) => addSongEntry(draft, slot, createId));
  }

  return (
    <ProjectScreen title="Song">
      {song.entries.length === 0 ? (
        <EmptySong onAdd={() => void addEntry()} />
      ) : (
        <SongChain song={song} onAdd={() => void addEntry()} />
      )}
      <DoubleTapGuard contentKey={song.entries.length} />
    </ProjectScreen>
  );
}
