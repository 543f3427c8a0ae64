import type { BeatPosition } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { CcLane, Step, Track } from '@/src/project/trackSchema';

import { listModulationTargets, TARGET_RULES, type ModulationTarget } from './modulationTargets';
import { listLaneIndices, mutateCcLane } from './mutateCcLane';
import type { MutationContext } from './mutationContext';
import { deriveSeed } from './random';
import { listMutableIndices } from './stepSelection';
import { getMaxMovement } from './valueMovement';

/** Why a target or lane cannot change: its range and depth allow no move, or no step qualifies. */
export type ModulationBlocker = 'rangeTooNarrow' | 'noEligibleSteps';

/** Separates the seeds of the targets from those of the lanes, which are keyed by CC number. */
const FIRST_TARGET_SEED_KEY = 128;

function listTargetIndices(
  track: Track,
  target: ModulationTarget,
  positions: readonly BeatPosition[],
): number[] {
  const { isEligible } = TARGET_RULES[target];
  return listMutableIndices(
    track,
    (step, stepIndex) => step.on && isEligible(step, getElement(positions, stepIndex)),
  );
}

export function findTargetBlocker(
  track: Track,
  target: ModulationTarget,
  positions: readonly BeatPosition[],
): ModulationBlocker | null {
  if (!TARGET_RULES[target].canMoveValue(track, track.mutation.targets[target].depth)) {
    return 'rangeTooNarrow';
  }
  return listTargetIndices(track, target, positions).length === 0 ? 'noEligibleSteps' : null;
}

export function findLaneBlocker(track: Track, lane: CcLane): ModulationBlocker | null {
  if (getMaxMovement(lane, lane.depth) === 0) return 'rangeTooNarrow';
  return listLaneIndices(track, lane.cc).length === 0 ? 'noEligibleSteps' : null;
}

function mutateTargets(track: Track, context: MutationContext): Step[] {
  const steps = track.steps.map((step) => (step.on ? { ...step } : step));
  listModulationTargets(track).forEach((target, targetIndex) => {
    const { enabled, depth } = track.mutation.targets[target];
    if (!enabled || !TARGET_RULES[target].canMoveValue(track, depth)) return;
    const seed = deriveSeed(context.seed, FIRST_TARGET_SEED_KEY + targetIndex);
    const mutateHit = TARGET_RULES[target].createMutator(track, depth, { ...context, seed });
    for (const stepIndex of listTargetIndices(track, target, context.positions)) {
      mutateHit(getElement(steps, stepIndex), stepIndex);
    }
  });
  return steps;
}

/** Returns the track's steps with every enabled target and CC lane mutated. `on` is unchanged. */
export function mutateModulation(track: Track, context: MutationContext): Step[] {
  let steps = mutateTargets(track, context);
  for (const lane of track.mutation.ccLanes) {
    if (!lane.enabled || getMaxMovement(lane, lane.depth) === 0) continue;
    steps = mutateCcLane({ ...track, steps }, lane, deriveSeed(context.seed, lane.cc));
  }
  return steps;
}
