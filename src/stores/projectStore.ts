import { freeze, produce } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IdFactory } from '@/src/project/defaults';
import { findTrackLocation, getPattern } from '@/src/project/lookup';
import type { Pattern, Project } from '@/src/project/projectSchema';
import type { Track } from '@/src/project/trackSchema';
import type { Unsubscribe } from '@/src/services/subscription';

type ProjectRecipe = (draft: Project, createId: IdFactory) => void;

export interface ProjectState {
  project: Project;
  /** Increases with every user edit; saving follows this count. */
  editCount: number;
  /** Applies a user edit. Step edits go through `StepEditor` instead. */
  editProject: (recipe: ProjectRecipe) => void;
  editPattern: (slot: number, recipe: (draft: Pattern) => void) => void;
  /** Does nothing if the track has been deleted. */
  editTrack: (trackId: string, recipe: (draft: Track) => void) => void;
  /** Applies a change that the user did not make, which neither saves nor moves `updatedAt`. */
  syncProject: (recipe: ProjectRecipe) => void;
}

export type ProjectStore = StoreApi<ProjectState>;

/** Calls `listener` after each user edit, and not after `syncProject`. */
export function subscribeToEdits(
  projectStore: ProjectStore,
  listener: (project: Project) => void,
): Unsubscribe {
  return projectStore.subscribe((state, previous) => {
    if (state.editCount !== previous.editCount) listener(state.project);
  });
}

export function createProjectStore(initialProject: Project, createId: IdFactory): ProjectStore {
  return createStore((set, get) => {
    function applyRecipe(recipe: ProjectRecipe): Project {
      return produce(get().project, (draft) => {
        recipe(draft, createId);
      });
    }

    function editProject(recipe: ProjectRecipe): void {
      const project = applyRecipe(recipe);
      if (project === get().project) return;
      const updatedAt = new Date().toISOString();
      set({ project: freeze({ ...project, updatedAt }), editCount: get().editCount + 1 });
    }

    return {
      project: freeze(initialProject, true),
      editCount: 0,
      editProject,
      editPattern: (slot, recipe) => editProject((draft) => recipe(getPattern(draft, slot))),
      editTrack: (trackId, recipe) =>
        editProject((draft) => {
          const location = findTrackLocation(draft, trackId);
          if (location !== undefined) recipe(location.track);
        }),
      syncProject(recipe) {
        const project = applyRecipe(recipe);
        if (project !== get().project) set({ project });
      },
    };
  });
}
