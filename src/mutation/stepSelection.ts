import type { Step, Track } from '@/src/project/trackSchema';

import { getRandomFraction } from './random';

export function countHits(steps: readonly Step[], length: number): number {
  let hitCount = 0;
  for (let stepIndex = 0; stepIndex < length; stepIndex++) {
    if (steps[stepIndex]?.on) hitCount++;
  }
  return hitCount;
}

/** Returns whether `stepIndex` is in the last quarter of the loop, where a drummer plays fills. */
export function isInLoopEnd(stepIndex: number, length: number): boolean {
  return stepIndex >= 0.75 * length;
}

/** Returns the indices of the steps that match `predicate` and that mutation may change. */
export function listMutableIndices(
  track: Track,
  predicate: (step: Step, stepIndex: number) => boolean,
): number[] {
  const stepIndices: number[] = [];
  if (track.randomLocked) return stepIndices;
  const { steps, length } = track;
  for (let stepIndex = 0; stepIndex < length; stepIndex++) {
    const step = steps[stepIndex];
    if (step?.pinned === false && predicate(step, stepIndex)) stepIndices.push(stepIndex);
  }
  return stepIndices;
}

export interface Candidate {
  stepIndex: number;
  /** An exponentially distributed sort key whose rate is the step's weight; lowest goes first. */
  cost: number;
}

/**
 * Orders `stepIndices` by weighted sampling without replacement. Each step's cost depends on its
 * own index only, so pinning one step leaves the order of the others as it was. Steps for which
 * `getSeedKey` returns the same key share one random number.
 */
export function rankCandidates(
  stepIndices: readonly number[],
  getWeight: (stepIndex: number) => number,
  seed: number,
  getSeedKey?: (stepIndex: number) => number,
): Candidate[] {
  return stepIndices
    .map((stepIndex) => {
      const fraction = getRandomFraction(seed, getSeedKey?.(stepIndex) ?? stepIndex);
      return { stepIndex, cost: -Math.log(1 - fraction) / getWeight(stepIndex) };
    })
    .sort((left, right) => left.cost - right.cost);
}
