import { getElement } from '@/src/project/getElement';
import type { Step, Track } from '@/src/project/trackSchema';

import { rankFlipCandidates, type FlipCandidates } from './flipCandidates';
import type { MutationContext } from './mutationContext';
import { countHits, listMutableIndices, type Candidate } from './stepSelection';

/** Divides the weight of a flip for each hit by which the count has already drifted that way. */
const DRIFT_PENALTY = 5;

/** How far Shift moves a hit, unless no hit has a rest that close. */
const SHIFT_DISTANCE_STEPS = 2;

/** `restCount` and `hitCount` count only the steps that may change. */
function getFlipCount(track: Track, restCount: number, hitCount: number): number {
  const requestedCount = Math.max(
    1,
    Math.round((track.randomizer.mutateAmount * track.length) / 100),
  );
  const removableCount = Math.min(hitCount, Math.max(0, countHits(track.steps, track.length) - 1));

  switch (track.mutation.style) {
    case 'mix':
      return Math.min(requestedCount, restCount > 0 ? restCount + hitCount : removableCount);
    case 'shift':
      return 2 * Math.min(Math.ceil(requestedCount / 2), hitCount, restCount);
    case 'add':
      return Math.min(requestedCount, restCount);
    case 'thin':
      return Math.min(requestedCount, removableCount);
  }
}

/** Returns the number of steps that `mutateTriggers` flips, which is the same for every seed. */
export function getTriggerChangeCount(track: Track): number {
  const restCount = listMutableIndices(track, (step) => !step.on).length;
  const hitCount = listMutableIndices(track, (step) => step.on).length;
  return getFlipCount(track, restCount, hitCount);
}

function selectMixFlips(
  { additions, removals }: FlipCandidates,
  flipCount: number,
  initialHitCount: number,
  baselineHitCount: number,
): Candidate[] {
  let additionCount = 0;
  let removalCount = 0;
  while (additionCount + removalCount < flipCount) {
    const hitCount = initialHitCount + additionCount - removalCount;
    const driftFactor = DRIFT_PENALTY ** (hitCount - baselineHitCount);
    const additionCost = (additions[additionCount]?.cost ?? Infinity) * driftFactor;
    const removalCost = hitCount > 1 ? (removals[removalCount]?.cost ?? Infinity) : Infinity;
    if (additionCost < removalCost) additionCount++;
    else removalCount++;
  }
  return [...additions.slice(0, additionCount), ...removals.slice(0, removalCount)];
}

/** Returns the best-ranked hit and rest at most `maxDistance` apart, or no candidates. */
function findShiftPair(
  { additions, removals }: FlipCandidates,
  length: number,
  maxDistance: number,
): Candidate[] {
  for (const removal of removals) {
    const addition = additions.find(({ stepIndex }) => {
      const distance = Math.abs(stepIndex - removal.stepIndex);
      return Math.min(distance, length - distance) <= maxDistance;
    });
    if (addition !== undefined) return [removal, addition];
  }
  return [];
}

function selectShiftFlips(
  candidates: FlipCandidates,
  flipCount: number,
  length: number,
): Candidate[] {
  const flips: Candidate[] = [];
  let { additions, removals } = candidates;
  let maxDistance = SHIFT_DISTANCE_STEPS;
  while (flips.length < flipCount) {
    const pair = findShiftPair({ additions, removals }, length, maxDistance);
    if (pair.length === 0) maxDistance++;
    flips.push(...pair);
    additions = additions.filter((candidate) => !pair.includes(candidate));
    removals = removals.filter((candidate) => !pair.includes(candidate));
  }
  return flips;
}

function selectFlips(track: Track, context: MutationContext): Candidate[] {
  const candidates = rankFlipCandidates(track, context);
  const flipCount = getFlipCount(track, candidates.additions.length, candidates.removals.length);
  switch (track.mutation.style) {
    case 'mix':
      return selectMixFlips(
        candidates,
        flipCount,
        countHits(track.steps, track.length),
        countHits(context.baselineSteps, track.length),
      );
    case 'shift':
      return selectShiftFlips(candidates, flipCount, track.length);
    case 'add':
      return candidates.additions.slice(0, flipCount);
    case 'thin':
      return candidates.removals.slice(0, flipCount);
  }
}

/** Returns the track's steps with `on` flipped on `getTriggerChangeCount(track)` of them. */
export function mutateTriggers(track: Track, context: MutationContext): Step[] {
  const steps = track.steps.slice();
  for (const { stepIndex } of selectFlips(track, context)) {
    const step = getElement(steps, stepIndex);
    steps[stepIndex] = { ...step, on: !step.on };
  }
  return steps;
}
