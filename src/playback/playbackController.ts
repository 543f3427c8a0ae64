import { createGenerationResolver } from '@/src/mutation/generations';
import { getPattern } from '@/src/project/lookup';
import { getMeasureTicks, TICKS_PER_QUARTER_NOTE } from '@/src/project/meter';
import type { Project } from '@/src/project/projectSchema';
import type { EventDispatcher } from '@/src/services/timing';

import type { ClockSource } from './clockSource';
import { createScheduler, type SchedulerInput, type SchedulerState } from './scheduler';

interface ControllerOptions {
  initialProject: Project;
  initialClock: ClockSource;
  dispatcher: EventDispatcher;
  createRunSeed: () => number;
  /** Called after every change of the input and every position update, but not on creation. */
  onStateChange: (state: SchedulerState) => void;
}

/** Connects one project's scheduler to the clock and the dispatcher, which outlive the project. */
interface PlaybackController {
  getState: () => SchedulerState;
  changeInput: (changes: Partial<Omit<SchedulerInput, 'clock'>>) => void;
  selectClock: (clock: ClockSource, tempo: number) => void;
  setTempo: (tempo: number) => void;
  play: () => void;
  stop: () => void;
  /**
   * Stops playback and detaches. Later calls change nothing, because a screen that is still
   * unmounting must not drive the clock of the next project.
   */
  dispose: () => void;
}

/** While stopped, sets Link's quantum to one measure of the pattern that the next run starts on. */
function updateQuantum({ input: { project, clock }, clockPosition }: SchedulerState): void {
  if (clockPosition.isPlaying) return;
  const firstEntry = project.song.enabled ? project.song.entries[0] : undefined;
  const firstPattern = getPattern(project, firstEntry?.patternSlot ?? project.activeSlot);
  clock.controls?.setQuantum(getMeasureTicks(firstPattern) / TICKS_PER_QUARTER_NOTE);
}

export function createPlaybackController(options: ControllerOptions): PlaybackController {
  const { initialProject, initialClock, dispatcher, createRunSeed, onStateChange } = options;
  initialClock.controls?.activateClock(initialProject.tempo);
  const scheduler = createScheduler(dispatcher, {
    project: initialProject,
    clock: initialClock,
    seed: createRunSeed(),
    isFillActive: false,
    heldSteps: {},
    resolveGeneration: createGenerationResolver(),
  });
  updateQuantum(scheduler.getState());
  let unsubscribeClock = initialClock.onPositionUpdate(syncWithClock);
  let isDisposed = false;

  function getControls(): ClockSource['controls'] {
    return isDisposed ? null : scheduler.getState().input.clock.controls;
  }

  function publishState(previousState: SchedulerState): void {
    const state = scheduler.getState();
    onStateChange(state);
    const hasStopped = previousState.clockPosition.isPlaying && !state.clockPosition.isPlaying;
    if (hasStopped) changeInput({ seed: createRunSeed() });
  }

  function changeInput(changes: Partial<SchedulerInput>): void {
    if (isDisposed) return;
    const previousState = scheduler.getState();
    scheduler.changeInput(changes);
    updateQuantum(scheduler.getState());
    publishState(previousState);
  }

  function syncWithClock(): void {
    if (isDisposed) return;
    const previousState = scheduler.getState();
    scheduler.syncWithClock();
    publishState(previousState);
  }

  function selectClock(clock: ClockSource, tempo: number): void {
    if (isDisposed) return;
    clock.controls?.activateClock(tempo);
    unsubscribeClock();
    unsubscribeClock = clock.onPositionUpdate(syncWithClock);
    changeInput({ clock });
  }

  function setTempo(tempo: number): void {
    getControls()?.setTempo(tempo);
  }

  function play(): void {
    getControls()?.start();
    syncWithClock();
  }

  function stop(): void {
    getControls()?.stop();
    syncWithClock();
  }

  function dispose(): void {
    stop();
    isDisposed = true;
    unsubscribeClock();
    dispatcher.replaceBuffer({ runId: 0, currentRange: null, jumpRanges: [] });
  }

  return { getState: scheduler.getState, changeInput, selectClock, setTempo, play, stop, dispose };
}
