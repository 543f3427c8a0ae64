import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClockSource } from '@/src/playback/clockSource';
import { createPlaybackController } from '@/src/playback/playbackController';
import {
  getGenerationSteps,
  getPlaybackStatus,
  getPlayheadMotion,
  type PlaybackStatus,
  type PlayheadMotion,
} from '@/src/playback/playbackStatus';
import type { SchedulerInput, SchedulerState } from '@/src/playback/scheduler';
import { clampToRange, RANGES } from '@/src/project/limits';
import type { Meter } from '@/src/project/meter';
import type { ClockKind } from '@/src/project/options';
import type { Step, Track } from '@/src/project/trackSchema';
import type { CommonServices } from '@/src/services/services';

import type { ProjectStore } from './projectStore';

export interface PlaybackState extends PlaybackStatus {
  play: () => void;
  stop: () => void;
  setTempo: (tempo: number) => void;
  setClockSource: (kind: ClockKind) => void;
  setFillActive: (isFillActive: boolean) => void;
  setHeldSteps: (heldSteps: SchedulerInput['heldSteps']) => void;
  getPlayheadMotion: () => PlayheadMotion | null;
  getGenerationSteps: (track: Track, meter: Meter) => Step[];
  /** Stops playback and detaches from the clock and the dispatcher, which outlive the project. */
  dispose: () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

/** Returns the clock that serves a project's `clockSource`. */
export type ClockResolver = (kind: ClockKind) => ClockSource;

export function createPlaybackStore(
  projectStore: ProjectStore,
  { dispatcher, random }: Pick<CommonServices, 'dispatcher' | 'random'>,
  resolveClock: ClockResolver,
): PlaybackStore {
  const { project: initialProject, editProject, syncProject } = projectStore.getState();
  const initialClock = resolveClock(initialProject.clockSource);

  return createStore((set, get) => {
    function publishStatus(state: SchedulerState): void {
      const status = getPlaybackStatus(state);
      set(status);
      const { playingSlot, playingEntryId } = status;
      // The selection follows the song, so that leaving song mode stays on the same pattern.
      if (playingEntryId !== null && playingSlot !== null) {
        syncProject((draft) => (draft.activeSlot = playingSlot));
      }
    }

    const controller = createPlaybackController({
      initialProject,
      initialClock,
      dispatcher,
      // Under a host, every run has the same seed, so that a bounce matches what was heard.
      createRunSeed: initialClock.kind === 'host' ? () => initialProject.seed : random.createSeed,
      onStateChange: publishStatus,
    });
    const unsubscribeProject = projectStore.subscribe(({ project }) =>
      controller.changeInput({ project }),
    );

    return {
      ...getPlaybackStatus(controller.getState()),
      play: controller.play,
      stop: controller.stop,
      setFillActive: (isFillActive) => controller.changeInput({ isFillActive }),
      setHeldSteps: (heldSteps) => controller.changeInput({ heldSteps }),
      getPlayheadMotion: () => getPlayheadMotion(controller.getState()),
      getGenerationSteps: (track, meter) => getGenerationSteps(controller.getState(), track, meter),

      setTempo(requestedTempo) {
        const tempo = clampToRange(requestedTempo, RANGES.tempo);
        controller.setTempo(tempo);
        editProject((draft) => (draft.tempo = tempo));
      },

      setClockSource(kind) {
        const tempo = clampToRange(get().tempo, RANGES.tempo);
        controller.selectClock(resolveClock(kind), tempo);
        editProject((draft) => Object.assign(draft, { clockSource: kind, tempo }));
      },

      dispose() {
        controller.dispose();
        unsubscribeProject();
      },
    };
  });
}
