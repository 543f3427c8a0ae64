import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import { isSongActive } from '@/src/project/lookup';
import { selectSlot } from '@/src/project/patternEdits';
import { useProjectStores } from '@/src/stores/projectHooks';

/** Returns a function that selects or queues a slot, and says so if that ends song mode. */
export function useSelectSlot(): (slot: number) => void {
  const { haptics, showToast } = useControlEnvironment();
  const { projectStore } = useProjectStores();
  return (slot) => {
    const { project, editProject } = projectStore.getState();
    editProject((draft, createId) => selectSlot(draft, slot, createId));
    haptics.playSelection();
    if (isSongActive(project.song)) showToast({ tone: 'info', message: 'Song mode is off' });
  };
}
