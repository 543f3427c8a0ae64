import { useControlEnvironment } from '@/src/hooks/useControlEnvironment';
import type { Track } from '@/src/project/trackSchema';
import { useProjectStore } from '@/src/stores/projectHooks';

/** Returns the props of an icon button that toggles `track.randomLocked`. */
export function useTrackLockProps(track: Track) {
  const { haptics } = useControlEnvironment();
  const editTrack = useProjectStore((state) => state.editTrack);

  function toggleLock() {
    haptics.playSelection();
    editTrack(track.id, (draft) => (draft.randomLocked = !draft.randomLocked));
  }

  return {
    role: 'switch',
    label: `Lock ${track.name}`,
    'aria-checked': track.randomLocked,
    icon: track.randomLocked ? 'locked' : 'unlocked',
    onPress: toggleLock,
  } as const;
}
