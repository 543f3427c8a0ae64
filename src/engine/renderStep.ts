import { deriveTrackSeed, getRandomInteger } from '@/src/mutation/random';
import { RANGES } from '@/src/project/limits';
import { TICKS_PER_QUARTER_NOTE } from '@/src/project/meter';
import { CONTROL_CHANGE, createStatusByte, NOTE_ON } from '@/src/project/midiStatus';
import type { Mapping, Pattern } from '@/src/project/projectSchema';
import { getScalePitch, getStepDegree } from '@/src/project/scales';
import { getDrumNote } from '@/src/project/trackNote';
import type { Step, Track } from '@/src/project/trackSchema';

import { evaluateCondition } from './conditions';
import type { SequencerEvent } from './events';
import type { Segment } from './segment';

const GATE_PERCENT = 90;
const MAX_NOTE = RANGES.dataByte.max;

/** Every divider is a multiple of this, so it gives each step of a run a distinct 32-bit key. */
const STEP_KEY_TICKS = TICKS_PER_QUARTER_NOTE / 24;

/** The values of one track that stay constant throughout a segment. */
export interface Voice {
  track: Track;
  /** The steps of the bar being rendered, which auto mutation replaces at bar lines. */
  steps: readonly Step[];
  length: number;
  originLoopIndex: number;
  /** `null` on a scale track. */
  drumNote: number | null;
  noteOnStatus: number;
  controlChangeStatus: number;
  seed: number;
}

export interface StepTiming {
  /** The number of steps between the segment's origin and this one. */
  elapsedStepCount: number;
  stepStartTick: number;
  swungStartTick: number;
  swungDurationTicks: number;
}

export function createVoices(
  pattern: Pattern,
  segment: Segment,
  mapping: Mapping | null,
  seed: number,
): Voice[] {
  // The track lengths that follow from a new step count wait for the next bar, as it does.
  const lengthSources =
    pattern.stepCount === segment.pattern.stepCount ? [] : segment.pattern.tracks;
  return pattern.tracks
    .filter((track) => !track.muted)
    .map((track) => ({
      track,
      steps: track.steps,
      length: (lengthSources.find(({ id }) => id === track.id) ?? track).length,
      originLoopIndex: segment.originLoopIndices[track.id] ?? 0,
      drumNote: track.noteMode === 'scale' ? null : getDrumNote(track, mapping),
      noteOnStatus: createStatusByte(NOTE_ON, track.channel),
      controlChangeStatus: createStatusByte(CONTROL_CHANGE, track.channel),
      seed: deriveTrackSeed(seed, track.id),
    }));
}

/** Appends the CCs and notes of `step` to `events`, if its condition and probability pass. */
export function renderStep(
  events: SequencerEvent[],
  voice: Voice,
  step: Step,
  timing: StepTiming,
  isFillActive: boolean,
): void {
  const { stepStartTick, swungStartTick } = timing;
  if (step.condition !== 'always') {
    const loopIndex = voice.originLoopIndex + Math.floor(timing.elapsedStepCount / voice.length);
    if (!evaluateCondition(step.condition, loopIndex, isFillActive)) return;
  }
  if (step.probability < 100) {
    const stepKey = Math.floor(stepStartTick / STEP_KEY_TICKS);
    if (getRandomInteger(voice.seed, stepKey, 0, 99) >= step.probability) return;
  }

  for (const lock of step.ccLocks) {
    events.push({
      stepStartTick,
      tick: swungStartTick,
      durationTicks: 0,
      status: voice.controlChangeStatus,
      data1: lock.cc,
      data2: lock.value,
    });
  }

  const note = voice.drumNote ?? getScalePitch(voice.track, getStepDegree(step));
  if (!step.on || note > MAX_NOTE) return;
  const { ratchet, velocity } = step;
  const hitTicks = timing.swungDurationTicks / ratchet;
  const durationTicks = (hitTicks * GATE_PERCENT) / 100;
  for (let hitIndex = 0; hitIndex < ratchet; hitIndex++) {
    events.push({
      stepStartTick,
      tick: swungStartTick + hitIndex * hitTicks,
      durationTicks,
      status: voice.noteOnStatus,
      data1: note,
      data2: velocity,
    });
  }
}
