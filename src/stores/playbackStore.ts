import { createStore, type StoreApi } from 'zustand/vanilla';

import { createGenerationResolver } from '@/src/mutation/generations';
import type { ClockSource } from '@/src/playback/clockSource';
import {
  getPlaybackStatus,
  getPlayheadMotion,
  type PlaybackStatus,
  type PlayheadMotion,
} from '@/src/playback/playbackStatus';
import {
  createScheduler,
  type SchedulerInput,
  type SchedulerState,
} from '@/src/playback/scheduler';
import { clampToRange, RANGES } from '@/src/project/limits';
import { getPattern } from '@/src/project/lookup';
import { getMeasureTicks, TICKS_PER_QUARTER_NOTE, type Meter } from '@/src/project/meter';
import type { ClockKind } from '@/src/project/options';
import type { Step, Track } from '@/src/project/trackSchema';
import type { CommonServices } from '@/src/services/services';

import type { ProjectStore } from './projectStore';

export interface PlaybackState extends PlaybackStatus {
  /** The clock in use, which is the internal one when the project's choice is unavailable. */
  clockKind: ClockKind;
  isFillActive: boolean;
  play: () => void;
  stop: () => void;
  setTempo: (tempo: number) => void;
  setClockSource: (kind: ClockKind) => void;
  setFillActive: (isFillActive: boolean) => void;
  setHeldSteps: (heldSteps: SchedulerInput['heldSteps']) => void;
  getPlayheadMotion: () => PlayheadMotion | null;
  /** Returns the generation that an auto-mutating track of the playing pattern has in this bar. */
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

  /** A host keeps one seed, so that a bounce matches what was heard; otherwise each run has its own. */
  function drawSeed(): number {
    return initialClock.kind === 'host' ? initialProject.seed : random.createSeed();
  }

  let input: SchedulerInput = {
    project: initialProject,
    clock: initialClock,
    seed: drawSeed(),
    isFillActive: false,
    heldSteps: {},
    resolveGeneration: createGenerationResolver(),
  };
  initialClock.controls?.activate(initialProject.tempo);
  const scheduler = createScheduler(dispatcher, input);

  return createStore((set, get) => {
    let schedulerState = updateScheduler();
    let isDisposed = false;

    /** A screen that is still unmounting must not drive the clock of the next project. */
    function getControls(): ClockSource['controls'] {
      return isDisposed ? null : input.clock.controls;
    }

    function updateScheduler(): SchedulerState {
      const { project, clock } = input;
      const state = scheduler.update(input);
      if (!state.clockPosition.isPlaying) {
        const firstEntry = project.song.enabled ? project.song.entries[0] : undefined;
        const firstPattern = getPattern(project, firstEntry?.patternSlot ?? project.activeSlot);
        clock.controls?.setQuantum(getMeasureTicks(firstPattern) / TICKS_PER_QUARTER_NOTE);
      }
      return state;
    }

    function publishState(state: SchedulerState): void {
      schedulerState = state;
      const status = getPlaybackStatus(state);
      const hasStopped = get().isPlaying && !status.isPlaying;
      set({ ...status, clockKind: input.clock.kind, isFillActive: input.isFillActive });

      if (hasStopped) changeInput({ seed: drawSeed() });
      const { playingSlot, playingEntryId } = status;
      // The selection follows the song, so that leaving song mode stays on the same pattern.
      if (playingEntryId !== null && playingSlot !== null) {
        syncProject((draft) => (draft.activeSlot = playingSlot));
      }
    }

    function changeInput(changes: Partial<SchedulerInput>): void {
      if (isDisposed) return;
      input = { ...input, ...changes };
      publishState(updateScheduler());
    }

    function followClock(): void {
      if (!isDisposed) publishState(scheduler.advance());
    }

    let unsubscribeClock = initialClock.onPositionUpdate(followClock);
    const unsubscribeProject = projectStore.subscribe(({ project }) => changeInput({ project }));

    return {
      ...getPlaybackStatus(schedulerState),
      clockKind: initialClock.kind,
      isFillActive: false,

      play() {
        getControls()?.start();
        followClock();
      },

      stop() {
        getControls()?.stop();
        followClock();
      },

      setTempo(requestedTempo) {
        const tempo = clampToRange(requestedTempo, RANGES.tempo);
        getControls()?.setTempo(tempo);
        editProject((draft) => (draft.tempo = tempo));
      },

      setClockSource(kind) {
        if (isDisposed) return;
        const clock = resolveClock(kind);
        const tempo = clampToRange(get().tempo, RANGES.tempo);
        clock.controls?.activate(tempo);
        unsubscribeClock();
        unsubscribeClock = clock.onPositionUpdate(followClock);
        changeInput({ clock });
        editProject((draft) => Object.assign(draft, { clockSource: kind, tempo }));
      },

      setFillActive: (isFillActive) => changeInput({ isFillActive }),
      setHeldSteps: (heldSteps) => changeInput({ heldSteps }),

      getPlayheadMotion: () =>
        getPlayheadMotion({ ...schedulerState, clockPosition: input.clock.getPosition() }),

      getGenerationSteps(track, meter) {
        // A new divider waits for the next bar, so this bar still has the segment's.
        const { clockDivider } = schedulerState.position?.segment.pattern ?? meter;
        const soundingMeter = { ...meter, clockDivider };
        return input.resolveGeneration(track, soundingMeter, input.seed, get().barIndex);
      },

      dispose() {
        get().stop();
        isDisposed = true;
        unsubscribeClock();
        unsubscribeProject();
        dispatcher.replaceBuffer({ runId: 0, currentRange: null, jumpRanges: [] });
      },
    };
  });
}
