import type { CcLock, Step } from './trackSchema';

function areCcLocksEqual(left: readonly CcLock[], right: readonly CcLock[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ cc, value }, index) => cc === right[index]?.cc && value === right[index].value)
  );
}

function isStepEqual(left: Step, right: Step | undefined): boolean {
  return (
    left.on === right?.on &&
    left.velocity === right.velocity &&
    left.probability === right.probability &&
    left.condition === right.condition &&
    left.ratchet === right.ratchet &&
    left.scaleDegree === right.scaleDegree &&
    left.pinned === right.pinned &&
    areCcLocksEqual(left.ccLocks, right.ccLocks)
  );
}

/** Compares the steps of two tracks by value. */
export function areStepsEqual(left: readonly Step[], right: readonly Step[]): boolean {
  return left.every((step, index) => isStepEqual(step, right[index]));
}
