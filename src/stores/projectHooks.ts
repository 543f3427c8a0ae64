import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { getPattern } from '@/src/project/lookup';
import type { Step, Track } from '@/src/project/trackSchema';

import type { MutationState } from './mutationStore';
import type { PlaybackState } from './playbackStore';
import type { ProjectState } from './projectStore';
import type { ProjectStores } from './projectStores';
import type { RemoteState } from './remoteStore';
import { findShownSteps, type VariationState } from './variationStore';

export const ProjectStoresContext = createContext<ProjectStores | null>(null);

export function useProjectStores(): ProjectStores {
  return useRequiredContext(ProjectStoresContext, 'ProjectStoresContext');
}

export function useProjectStore<Slice>(selector: (state: ProjectState) => Slice): Slice {
  return useStore(useProjectStores().projectStore, selector);
}

export function usePlaybackStore<Slice>(selector: (state: PlaybackState) => Slice): Slice {
  return useStore(useProjectStores().playbackStore, selector);
}

export function useMutationStore<Slice>(selector: (state: MutationState) => Slice): Slice {
  return useStore(useProjectStores().mutationStore, selector);
}

export function useVariationStore<Slice>(selector: (state: VariationState) => Slice): Slice {
  return useStore(useProjectStores().variationStore, selector);
}

export function useRemoteStore<Slice>(selector: (state: RemoteState) => Slice): Slice {
  return useStore(useProjectStores().remoteStore, selector);
}

/** Returns the slot that the grid shows: the playing one or, while stopped, the selected one. */
export function useShownSlot(): number {
  const activeSlot = useProjectStore((state) => state.project.activeSlot);
  return usePlaybackStore((state) => state.playingSlot) ?? activeSlot;
}

/** Returns the track's held or sounding generation or, without one, its stored steps. */
export function useShownSteps(track: Track): Step[] {
  return useVariationStore((state) => findShownSteps(state.variations[track.id])) ?? track.steps;
}

/** Returns whether Undo would restore a track of the pattern in `slot`. */
export function useCanUndo(slot: number): boolean {
  const versions = useMutationStore((state) => state.undoRecord?.versions);
  return useProjectStore(({ project }) =>
    getPattern(project, slot).tracks.some(({ id }) => versions?.has(id)),
  );
}
