import type { MetricLevel } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { Step, Track } from '@/src/project/trackSchema';

import type { MutationContext } from './mutationContext';
import { countHits, listMutableIndices, rankCandidates, type Candidate } from './stepSelection';

const ADDITION_WEIGHTS: Record<MetricLevel, number> = {
  downbeat: 1.5,
  beat: 1.5,
  backbeat: 1.5,
  eighth: 4,
  sixteenth: 1.5,
  finer: 0.25,
};

const REMOVAL_WEIGHTS: Record<MetricLevel, number> = {
  downbeat: 0.1,
  beat: 1,
  backbeat: 0.25,
  eighth: 8,
  sixteenth: 16,
  finer: 24,
};

/** Multiplies the weight of a rest whose offset within the beat the track plays in another beat. */
const REPEATED_OFFSET_FACTOR = 2;

/** Divides the weight of a flip for each hit by which the count has already drifted that way. */
const DRIFT_PENALTY = 5;

/** How far Shift moves a hit, unless no hit has a rest that close. */
const SHIFT_DISTANCE_STEPS = 2;

interface Candidates {
  additions: Candidate[];
  removals: Candidate[];
}

/** Returns the number of steps that `mutateTriggers` flips, which is the same for every seed. */
export function getTriggerChangeCount(track: Track): number {
  const requestedCount = Math.max(
    1,
    Math.round((track.randomizer.mutateAmount * track.length) / 100),
  );
  const restCount = listMutableIndices(track, (step) => !step.on).length;
  const hitCount = listMutableIndices(track, (step) => step.on).length;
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

function rankFlips(track: Track, { positions, seed }: MutationContext): Candidates {
  const playedOffsets = positions
    .filter((_, stepIndex) => stepIndex < track.length && track.steps[stepIndex]?.on)
    .map((position) => position.offsetTicks);

  function getAdditionWeight(stepIndex: number): number {
    const { level, offsetTicks } = getElement(positions, stepIndex);
    const factor = playedOffsets.includes(offsetTicks) ? REPEATED_OFFSET_FACTOR : 1;
    return ADDITION_WEIGHTS[level] * factor;
  }

  function getRemovalWeight(stepIndex: number): number {
    return REMOVAL_WEIGHTS[getElement(positions, stepIndex).level];
  }

  const restIndices = listMutableIndices(track, (step) => !step.on);
  const hitIndices = listMutableIndices(track, (step) => step.on);
  return {
    additions: rankCandidates(restIndices, getAdditionWeight, seed),
    removals: rankCandidates(hitIndices, getRemovalWeight, seed),
  };
}

function selectMixFlips(
  { additions, removals }: Candidates,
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
  { additions, removals }: Candidates,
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

function selectShiftFlips(candidates: Candidates, flipCount: number, length: number): Candidate[] {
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
  const flipCount = getTriggerChangeCount(track);
  const candidates = rankFlips(track, context);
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
