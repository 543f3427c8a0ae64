import { getElement } from '@/src/project/getElement';
import { clampToRange, MAX_CC_LOCK_COUNT } from '@/src/project/limits';
import { findCcLock } from '@/src/project/stepEdits';
import type { CcLane, Step, Track } from '@/src/project/trackSchema';

import { getRandomFraction } from './random';
import { listMutableIndices } from './stepSelection';
import { getMaxMovement, getReachableRange } from './valueMovement';

const FUNDAMENTAL_AMPLITUDE = 0.7;
const SECOND_HARMONIC_AMPLITUDE = 0.3;

/** Returns a smooth random function into [-1, 1] whose period is 1. */
function createLoopCurve(seed: number): (loopFraction: number) => number {
  const fundamentalPhase = getRandomFraction(seed, 0);
  const harmonicPhase = getRandomFraction(seed, 1);
  return (loopFraction) =>
    FUNDAMENTAL_AMPLITUDE * Math.sin(2 * Math.PI * (loopFraction + fundamentalPhase)) +
    SECOND_HARMONIC_AMPLITUDE * Math.sin(2 * Math.PI * (2 * loopFraction + harmonicPhase));
}

/** Returns the steps that lock `cc` or, if the track has none, the hits below the lock limit. */
export function listLaneIndices(track: Track, cc: number): number[] {
  const hasLock = (step: Step) => findCcLock(step, cc) !== undefined;
  const acceptsLock = (step: Step) => step.on && step.ccLocks.length < MAX_CC_LOCK_COUNT;
  const isLaneEmpty = !track.steps.slice(0, track.length).some(hasLock);
  return listMutableIndices(track, isLaneEmpty ? acceptsLock : hasLock);
}

/** Returns the track's steps with the values of `lane` moved along a curve that wraps. */
export function mutateCcLane(track: Track, lane: CcLane, seed: number): Step[] {
  const maxMovement = getMaxMovement(lane, lane.depth);
  const midpoint = Math.round((lane.min + lane.max) / 2);
  const evaluateCurve = createLoopCurve(seed);
  const steps = track.steps.slice();

  for (const stepIndex of listLaneIndices(track, lane.cc)) {
    const step = getElement(steps, stepIndex);
    const previousLock = findCcLock(step, lane.cc);
    const previousValue = previousLock?.value ?? midpoint;
    const movement = Math.round(evaluateCurve(stepIndex / track.length) * maxMovement);
    const reachableRange = getReachableRange(previousValue, lane, maxMovement);
    const nextLock = { cc: lane.cc, value: clampToRange(previousValue + movement, reachableRange) };
    const ccLocks =
      previousLock === undefined
        ? [...step.ccLocks, nextLock]
        : step.ccLocks.map((lock) => (lock === previousLock ? nextLock : lock));
    steps[stepIndex] = { ...step, ccLocks };
  }
  return steps;
}
