import { produce } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { HeldSteps } from '@/src/engine/renderEvents';
import { getGenerationIndex, isAutoMutating } from '@/src/mutation/generations';
import type { Pattern, Project } from '@/src/project/projectSchema';
import type { Step, Track } from '@/src/project/trackSchema';

import type { PlaybackState, PlaybackStore } from './playbackStore';
import type { ProjectStore } from './projectStore';

export const MAX_SNAPSHOT_COUNT = 4;

export interface GenerationSnapshot {
  id: string;
  generationIndex: number;
  steps: Step[];
}

/** The recent history of one auto-mutating track. */
export interface Variation {
  /** Oldest first. The list gains no entry while a snapshot is held, and Stop keeps it. */
  snapshots: GenerationSnapshot[];
  heldSnapshotId: string | null;
  /**
   * Whether the sounding generation has been edited by hand. It then plays to its end as edited,
   * because deriving it again from the edited steps would move other hits too.
   */
  isEdited: boolean;
  /** Whether the track's pattern is playing. */
  isSounding: boolean;
}

export interface VariationState {
  /** By track id. */
  variations: Record<string, Variation>;
  toggleHold: (trackId: string, snapshotId: string) => void;
  releaseHold: (trackId: string) => void;
  /** Applies a manual edit to the snapshots, so that keeping one does not erase the edit. */
  editSnapshots: (trackId: string, recipe: (draftSteps: Step[]) => void) => void;
}

export type VariationStore = StoreApi<VariationState>;

function findHeldSnapshot(variation: Variation | undefined): GenerationSnapshot | undefined {
  return variation?.snapshots.find(({ id }) => id === variation.heldSnapshotId);
}

/** Returns the snapshot that Keep variation would write: the held one, or else the latest. */
export function findKeepableSnapshot(
  variation: Variation | undefined,
): GenerationSnapshot | undefined {
  return findHeldSnapshot(variation) ?? variation?.snapshots.at(-1);
}

/** Returns the held or sounding generation, which the grid shows instead of the stored steps. */
export function findShownSteps(variation: Variation | undefined): Step[] | undefined {
  return (variation?.isSounding ? findKeepableSnapshot(variation) : findHeldSnapshot(variation))
    ?.steps;
}

function collectHeldSteps(variations: Record<string, Variation>): Record<string, HeldSteps> {
  const heldSteps: Record<string, HeldSteps> = {};
  for (const [trackId, variation] of Object.entries(variations)) {
    const heldSnapshot = findHeldSnapshot(variation);
    const editedSnapshot = variation.isEdited ? variation.snapshots.at(-1) : undefined;
    if (heldSnapshot !== undefined) {
      heldSteps[trackId] = { steps: heldSnapshot.steps, generationIndex: null };
    } else if (editedSnapshot !== undefined) {
      heldSteps[trackId] = editedSnapshot;
    }
  }
  return heldSteps;
}

function areHeldStepsEqual(
  left: Record<string, HeldSteps>,
  right: Record<string, HeldSteps>,
): boolean {
  return Object.keys({ ...left, ...right }).every((trackId) =>
    shallow(left[trackId], right[trackId]),
  );
}

/** Adds the track's current generation to `previous`, or returns `previous` if nothing changed. */
function advanceVariation(
  previous: Variation | undefined,
  track: Track,
  pattern: Pattern,
  { playingSlot, runId, barIndex, getGenerationSteps }: PlaybackState,
): Variation | undefined {
  const isSounding = pattern.slot === playingSlot;
  if (!isSounding || findHeldSnapshot(previous) !== undefined) {
    if (previous === undefined || previous.isSounding === isSounding) return previous;
    return { ...previous, isSounding, isEdited: false };
  }

  const generationIndex = getGenerationIndex(track, barIndex);
  const id = `${runId}:${generationIndex}`;
  if (previous?.isEdited && previous.snapshots.at(-1)?.id === id) return previous;

  const snapshot = { id, generationIndex, steps: getGenerationSteps(track, pattern) };
  if (previous?.isSounding && shallow(previous.snapshots.at(-1), snapshot)) return previous;
  const earlierSnapshots = previous?.snapshots.filter((earlier) => earlier.id !== id) ?? [];
  const snapshots = [...earlierSnapshots, snapshot].slice(-MAX_SNAPSHOT_COUNT);
  return { snapshots, heldSnapshotId: null, isEdited: false, isSounding };
}

/** Advances the variation of every auto-mutating track, and drops those of all other tracks. */
function advanceVariations(
  previousVariations: Record<string, Variation>,
  project: Project,
  playback: PlaybackState,
): Record<string, Variation> {
  const variations: Record<string, Variation> = {};
  for (const pattern of project.patterns) {
    for (const track of pattern.tracks.filter(isAutoMutating)) {
      const variation = advanceVariation(previousVariations[track.id], track, pattern, playback);
      if (variation !== undefined) variations[track.id] = variation;
    }
  }
  return variations;
}

export function createVariationStore(
  projectStore: ProjectStore,
  playbackStore: PlaybackStore,
): VariationStore {
  function editVariation(trackId: string, recipe: (draft: Variation) => void): void {
    store.setState((state) =>
      produce(state, ({ variations }) => {
        const variation = variations[trackId];
        if (variation !== undefined) recipe(variation);
      }),
    );
  }

  const store = createStore<VariationState>(() => ({
    variations: {},
    toggleHold: (trackId, snapshotId) =>
      editVariation(trackId, (variation) => {
        variation.heldSnapshotId = variation.heldSnapshotId === snapshotId ? null : snapshotId;
      }),
    releaseHold: (trackId) =>
      editVariation(trackId, (variation) => {
        variation.heldSnapshotId = null;
        variation.isEdited = false;
      }),
    editSnapshots: (trackId, recipe) =>
      editVariation(trackId, (variation) => {
        variation.snapshots.forEach(({ steps }) => recipe(steps));
        variation.isEdited = variation.isSounding;
      }),
  }));

  // The playback store publishes after every bar line and after every project change.
  playbackStore.subscribe(() => {
    const previousVariations = store.getState().variations;
    const { project } = projectStore.getState();
    const variations = advanceVariations(previousVariations, project, playbackStore.getState());
    if (!shallow(variations, previousVariations)) store.setState({ variations });
  });

  store.subscribe((state, previousState) => {
    const heldSteps = collectHeldSteps(state.variations);
    if (areHeldStepsEqual(heldSteps, collectHeldSteps(previousState.variations))) return;
    playbackStore.getState().setHeldSteps(heldSteps);
  });

  return store;
}
