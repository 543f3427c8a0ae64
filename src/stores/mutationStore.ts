import { freeze, produce } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { mutateModulation } from '@/src/mutation/mutateModulation';
import { mutateTriggers } from '@/src/mutation/mutateTriggers';
import type { MutationContext, Mutator } from '@/src/mutation/mutationContext';
import { deriveSeed } from '@/src/mutation/random';
import { randomizeKit } from '@/src/mutation/randomizeKit';
import { countHits } from '@/src/mutation/stepSelection';
import { listBeatPositions } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import { getPattern, getTrackLocation } from '@/src/project/lookup';
import type { Pattern } from '@/src/project/projectSchema';
import { areStepsEqual } from '@/src/project/stepEquality';
import type { Step, Track } from '@/src/project/trackSchema';

import type { ProjectStore } from './projectStore';
import { findKeepableSnapshot, type VariationStore } from './variationStore';

/** Chance-based targets can all miss, and a button press should still change something. */
const MAX_MUTATION_ATTEMPT_COUNT = 32;

interface TrackVersion {
  steps: Step[];
  baselineSteps: Step[] | undefined;
}

/** By track id. */
type TrackVersions = Map<string, TrackVersion>;

export interface MutationState {
  /** Each track's steps before its first mutation, by track id; absent if it has had none. */
  baselines: Record<string, Step[] | undefined>;
  /** Undo is available only while the pattern with `patternId` is shown. */
  undoRecord: { patternId: string; versions: TrackVersions } | null;
  /** The three generating actions return whether they changed a step. */
  mutateTrack: (trackId: string) => boolean;
  mutateTrackModulation: (trackId: string) => boolean;
  randomizePattern: (slot: number) => boolean;
  /** Without a baseline, Revert and Keep do nothing, and so leave Undo as it is. */
  revertTrack: (trackId: string) => void;
  keepTrack: (trackId: string) => void;
  keepVariation: (trackId: string) => void;
  undoMutation: () => void;
  /** Applies a manual step edit to the baseline and ends Undo. `StepEditor` calls it. */
  recordManualEdit: (trackId: string, recipe: (draftSteps: Step[]) => void) => void;
}

export type MutationStore = StoreApi<MutationState>;

/** Returns `null` if no attempt changes a step. */
function mutateUntilChanged(
  mutator: Mutator,
  track: Track,
  context: MutationContext,
): Step[] | null {
  for (let attemptIndex = 0; attemptIndex < MAX_MUTATION_ATTEMPT_COUNT; attemptIndex++) {
    const steps = mutator(track, { ...context, seed: deriveSeed(context.seed, attemptIndex) });
    if (!areStepsEqual(steps, track.steps)) return steps;
  }
  return null;
}

export function createMutationStore(
  projectStore: ProjectStore,
  variationStore: VariationStore,
  createSeed: () => number,
): MutationStore {
  const { editPattern } = projectStore.getState();
  const locateTrack = (trackId: string) =>
    getTrackLocation(projectStore.getState().project, trackId);

  return createStore((set, get) => {
    const getBaseline = (track: Track) => get().baselines[track.id] ?? track.steps;

    /** Stores `versions` and records the versions that they replace for Undo. */
    function commitVersions(pattern: Pattern, versions: TrackVersions): void {
      const baselines = { ...get().baselines };
      const replacedVersions: TrackVersions = new Map();
      const tracks = pattern.tracks.map((track) => {
        const version = versions.get(track.id);
        if (version === undefined) return track;
        replacedVersions.set(track.id, { steps: track.steps, baselineSteps: baselines[track.id] });
        baselines[track.id] = version.baselineSteps;
        return { ...track, steps: version.steps };
      });
      set({ baselines, undoRecord: { patternId: pattern.id, versions: replacedVersions } });
      editPattern(pattern.slot, (draft) => (draft.tracks = freeze(tracks, true)));
      for (const trackId of versions.keys()) variationStore.getState().releaseHold(trackId);
    }

    function commitTrack(trackId: string, steps: Step[], baselineSteps?: Step[]): void {
      commitVersions(locateTrack(trackId).pattern, new Map([[trackId, { steps, baselineSteps }]]));
    }

    function applyMutation(trackId: string, mutator: Mutator): boolean {
      const { pattern, track } = locateTrack(trackId);
      const baselineSteps = getBaseline(track);
      const steps = mutateUntilChanged(mutator, track, {
        positions: listBeatPositions(pattern, track.length),
        baselineSteps,
        seed: createSeed(),
      });
      if (steps === null) return false;
      commitTrack(trackId, steps, baselineSteps);
      return true;
    }

    return {
      baselines: {},
      undoRecord: null,

      mutateTrack: (trackId) => applyMutation(trackId, mutateTriggers),
      mutateTrackModulation: (trackId) => applyMutation(trackId, mutateModulation),

      randomizePattern(slot) {
        const { project } = projectStore.getState();
        const pattern = getPattern(project, slot);
        const versions: TrackVersions = new Map();
        for (const [track, steps] of randomizeKit(pattern, project.activeMapping, createSeed())) {
          if (areStepsEqual(steps, track.steps)) continue;
          const isEmpty = countHits(track.steps, track.length) === 0;
          const baselineSteps = isEmpty ? undefined : getBaseline(track);
          versions.set(track.id, { steps, baselineSteps });
        }
        if (versions.size > 0) commitVersions(pattern, versions);
        return versions.size > 0;
      },

      revertTrack(trackId) {
        const baselineSteps = get().baselines[trackId];
        if (baselineSteps !== undefined) commitTrack(trackId, baselineSteps);
      },

      keepTrack(trackId) {
        if (get().baselines[trackId] === undefined) return;
        commitTrack(trackId, locateTrack(trackId).track.steps);
      },

      keepVariation(trackId) {
        const snapshot = findKeepableSnapshot(variationStore.getState().variations[trackId]);
        if (snapshot === undefined) return;
        const { pattern, track, trackIndex } = locateTrack(trackId);
        const manualPattern = produce(pattern, (draft) => {
          getElement(draft.tracks, trackIndex).mutation.auto.mode = 'off';
        });
        // The track may have been shortened since the snapshot.
        const steps = [
          ...snapshot.steps.slice(0, track.length),
          ...track.steps.slice(track.length),
        ];
        const version = { steps, baselineSteps: getBaseline(track) };
        commitVersions(manualPattern, new Map([[trackId, version]]));
      },

      undoMutation() {
        const { undoRecord } = get();
        if (undoRecord === null) return;
        const { patterns } = projectStore.getState().project;
        const pattern = patterns.find(({ id }) => id === undoRecord.patternId);
        if (pattern !== undefined) commitVersions(pattern, undoRecord.versions);
        set({ undoRecord: null });
      },

      recordManualEdit: (trackId, recipe) =>
        set((state) =>
          produce(state, (draft) => {
            draft.undoRecord = null;
            const baselineSteps = draft.baselines[trackId];
            if (baselineSteps !== undefined) recipe(baselineSteps);
          }),
        ),
    };
  });
}
