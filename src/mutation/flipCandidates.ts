import type { MetricLevel } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { Track } from '@/src/project/trackSchema';

import type { MutationContext } from './mutationContext';
import { isInLoopEnd, listMutableIndices, rankCandidates, type Candidate } from './stepSelection';

const ADDITION_WEIGHTS: Record<MetricLevel, number> = {
  downbeat: 0.5,
  beat: 1,
  backbeat: 1,
  eighth: 4,
  sixteenth: 1,
  finer: 0.25,
};

const REMOVAL_WEIGHTS: Record<MetricLevel, number> = {
  downbeat: 0.05,
  beat: 1,
  backbeat: 0.1,
  eighth: 8,
  sixteenth: 16,
  finer: 24,
};

/** Multiplies the weight of a rest whose offset within the beat the track plays in another beat. */
const REPEATED_OFFSET_FACTOR = 2;

/** Multiplies the weight of a rest next to a hit, so that new hits do not cluster. */
const ADJACENT_HIT_FACTOR = 0.5;

/** Multiplies the weight of a flip in the last quarter of the loop. */
const LOOP_END_FACTOR = 2;

/** The weight of restoring a hit that the baseline has on a beat, so that the pulse returns. */
const MISSING_BEAT_WEIGHT = 50;

/** The rests and hits that may flip, each list in the order in which they are chosen. */
export interface FlipCandidates {
  additions: Candidate[];
  removals: Candidate[];
}

function hasAdjacentHit({ steps, length }: Track, stepIndex: number): boolean {
  const previousStep = getElement(steps, (stepIndex + length - 1) % length);
  const nextStep = getElement(steps, (stepIndex + 1) % length);
  return previousStep.on || nextStep.on;
}

function rankAdditions(track: Track, context: MutationContext): Candidate[] {
  const { positions, baselineSteps, seed } = context;
  const playedOffsets = new Set<number>();
  for (let stepIndex = 0; stepIndex < track.length; stepIndex++) {
    if (track.steps[stepIndex]?.on) playedOffsets.add(getElement(positions, stepIndex).offsetTicks);
  }

  return rankCandidates(
    listMutableIndices(track, (step) => !step.on),
    (stepIndex) => {
      const { level, offsetTicks } = getElement(positions, stepIndex);
      if (offsetTicks === 0 && baselineSteps[stepIndex]?.on) return MISSING_BEAT_WEIGHT;
      let weight = ADDITION_WEIGHTS[level];
      if (playedOffsets.has(offsetTicks)) weight *= REPEATED_OFFSET_FACTOR;
      if (hasAdjacentHit(track, stepIndex)) weight *= ADJACENT_HIT_FACTOR;
      if (isInLoopEnd(stepIndex, track.length)) weight *= LOOP_END_FACTOR;
      return weight;
    },
    seed,
  );
}

function rankRemovals(track: Track, { positions, seed }: MutationContext): Candidate[] {
  return rankCandidates(
    listMutableIndices(track, (step) => step.on),
    (stepIndex) => {
      const loopFactor = isInLoopEnd(stepIndex, track.length) ? LOOP_END_FACTOR : 1;
      return REMOVAL_WEIGHTS[getElement(positions, stepIndex).level] * loopFactor;
    },
    seed,
  );
}

export function rankFlipCandidates(track: Track, context: MutationContext): FlipCandidates {
  return { additions: rankAdditions(track, context), removals: rankRemovals(track, context) };
}
