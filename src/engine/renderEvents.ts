import {
  getGenerationIndex,
  isAutoMutating,
  type GenerationResolver,
} from '@/src/mutation/generations';
import { MAX_CC_LOCK_COUNT, MAX_TRACK_COUNT, RANGES } from '@/src/project/limits';
import { getPattern } from '@/src/project/lookup';
import { getStepTicks, type Meter } from '@/src/project/meter';
import type { Project } from '@/src/project/projectSchema';
import type { Step, Track } from '@/src/project/trackSchema';

import {
  MAX_RANGE_EVENT_COUNT,
  type EventRange,
  type SequencerEvent,
  type TickRange,
} from './events';
import { getNextSegment, type PlaybackPosition } from './playbackPosition';
import { createVoices, renderStep } from './renderStep';
import { getBarIndex, type Segment } from './segment';
import { createSwingFunction } from './swing';

const MAX_STEP_EVENT_COUNT = MAX_TRACK_COUNT * (RANGES.ratchet.max + MAX_CC_LOCK_COUNT);

export interface HeldSteps {
  steps: readonly Step[];
  /** The one generation that `steps` replaces; `null` replaces every generation. */
  generationIndex: number | null;
}

/** Everything but the position that determines what plays. */
export interface RenderInput {
  project: Project;
  seed: number;
  isFillActive: boolean;
  /** What plays instead of a computed generation, by track id. */
  heldSteps: Readonly<Record<string, HeldSteps>>;
  resolveGeneration: GenerationResolver;
}

function replacesGeneration(held: HeldSteps, generationIndex: number): boolean {
  return held.generationIndex === null || held.generationIndex === generationIndex;
}

function getSoundingSteps(
  input: RenderInput,
  track: Track,
  meter: Meter,
  barIndex: number,
): readonly Step[] {
  if (!isAutoMutating(track)) return track.steps;
  const held = input.heldSteps[track.id];
  if (held && replacesGeneration(held, getGenerationIndex(track, barIndex))) return held.steps;
  return input.resolveGeneration(track, meter, input.seed, barIndex);
}

/** Appends the steps that start in `range` to `events`, and returns the tick that it reached. */
function renderSegment(
  events: SequencerEvent[],
  input: RenderInput,
  segment: Segment,
  range: TickRange,
): number {
  const { project, seed, isFillActive } = input;
  const { originTick } = segment;
  const { slot, stepCount, clockDivider } = segment.pattern;
  const pattern = getPattern(project, slot);
  const grid = { ...pattern, clockDivider };
  const stepTicks = getStepTicks(clockDivider);
  const applySwing = createSwingFunction(grid);
  const voices = createVoices(pattern, segment, project.activeMapping, seed);
  const firstStepIndex = Math.ceil((range.startTick - originTick) / stepTicks);
  const endStepIndex = Math.ceil((range.endTick - originTick) / stepTicks);

  for (let elapsedStepCount = firstStepIndex; elapsedStepCount < endStepIndex; elapsedStepCount++) {
    const offsetTicks = elapsedStepCount * stepTicks;
    const stepStartTick = originTick + offsetTicks;
    if (events.length + MAX_STEP_EVENT_COUNT > MAX_RANGE_EVENT_COUNT) return stepStartTick;

    if (elapsedStepCount === firstStepIndex || elapsedStepCount % stepCount === 0) {
      const barIndex = getBarIndex(segment, stepStartTick);
      for (const voice of voices) {
        voice.steps = getSoundingSteps(input, voice.track, grid, barIndex);
      }
    }

    const swungOffsetTicks = applySwing(offsetTicks);
    const timing = {
      elapsedStepCount,
      stepStartTick,
      swungStartTick: originTick + swungOffsetTicks,
      swungDurationTicks: applySwing(offsetTicks + stepTicks) - swungOffsetTicks,
    };
    for (const voice of voices) {
      const step = voice.steps[elapsedStepCount % voice.length];
      if (step !== undefined && (step.on || step.ccLocks.length > 0)) {
        renderStep(events, voice, step, timing, isFillActive);
      }
    }
  }
  return range.endTick;
}

/**
 * Renders the steps whose unswung start is in `range`, which must not begin before the position's
 * cursor. Any split of a range yields the same events. The result ends early, at a step boundary,
 * rather than exceed `MAX_RANGE_EVENT_COUNT`.
 */
export function renderEvents(
  input: RenderInput,
  position: PlaybackPosition,
  range: TickRange,
): EventRange {
  const result: EventRange = { ...range, events: [], stopTick: null };
  let segment: Segment | null = position.segment;

  while (segment !== null && segment.startTick < range.endTick) {
    const next = getNextSegment(input.project, { ...position, segment });
    const startTick = Math.max(segment.startTick, range.startTick);
    const endTick = Math.min(next?.startTick ?? Infinity, range.endTick);
    if (segment.isSilent) {
      result.stopTick ??= segment.startTick;
    } else if (startTick < endTick) {
      const reachedTick = renderSegment(result.events, input, segment, { startTick, endTick });
      if (reachedTick < endTick) return { ...result, endTick: reachedTick };
    }
    segment = next;
  }
  return result;
}
