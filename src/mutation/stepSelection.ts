import type { Step, Track } from '@/src/project/trackSchema';

import { getRandomFraction } from './random';

export function countHits(steps: readonly Step[], length: number): number {
  return steps.slice(0, length).filter((step) => step.on).length;
}

/** Returns the indices of the steps that match `predicate` and that mutation may change. */
export function listMutableIndices(
  track: Track,
  predicate: (step: Step, stepIndex: number) => boolean,
): number[] {
  const stepIndices: number[] = [];
  if (track.randomLocked) return stepIndices;
  track.steps.slice(0, track.length).forEach((step, stepIndex) => {
    if (!step.pinned && predicate(step, stepIndex)) stepIndices.push(stepIndex);
  });
  return stepIndices;
}

export interface Candidate {
  stepIndex: number;
  /** An exponentially distributed sort key whose rate is the step's weight; lowest goes first. */
  cost: number;
}

/**
 * Orders `stepIndices` by weighted sampling without replacement. Each step's cost depends on its
 * own index only, so pinning one step leaves the order of the others as it was.
 */
export function rankCandidates(
  stepIndices: readonly number[],
  getWeight: (stepIndex: number) => number,
  seed: number,
): Candidate[] {
  return stepIndices
    .map((stepIndex) => ({
      stepIndex,
      cost: -Math.log(1 - getRandomFraction(seed, stepIndex)) / getWeight(stepIndex),
    }))
    .sort((left, right) => left.cost - right.cost);
}
