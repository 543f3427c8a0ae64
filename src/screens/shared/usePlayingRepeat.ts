import type { SongEntry } from '@/src/project/projectSchema';
import { usePlaybackStore } from '@/src/stores/projectHooks';

/** Returns the one-based repeat of `entry` that sounds; `null` while another entry or nothing plays. */
export function usePlayingRepeat(entry: SongEntry | undefined): number | null {
  return usePlaybackStore(({ playingEntryId, playingRepeatIndex }) => {
    if (entry?.id !== playingEntryId) return null;
    // An entry whose repeats were just lowered still finishes its bar.
    return Math.min(playingRepeatIndex + 1, entry.repeats);
  });
}
