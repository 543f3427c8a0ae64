import { createStep, DEFAULT_VELOCITY } from './defaults';
import { MAX_CC_LOCK_COUNT } from './limits';
import type { CcLock, Step } from './trackSchema';

export function findCcLock(step: Step, cc: number): CcLock | undefined {
  return step.ccLocks.find((lock) => lock.cc === cc);
}

/** Returns whether `clearLocks` would change `step`. */
export function hasLocks(step: Step): boolean {
  return (
    step.velocity !== DEFAULT_VELOCITY ||
    step.probability < 100 ||
    step.condition !== 'always' ||
    step.ratchet > 1 ||
    step.ccLocks.length > 0
  );
}

/** Resets everything but the trigger, the scale degree and the pin. */
export function clearLocks(step: Step): void {
  const { on, scaleDegree, pinned } = step;
  Object.assign(step, createStep(), { on, scaleDegree, pinned });
}

/** Sets the value of `cc`, adding a lock unless the step already has the maximum. */
export function setCcLock(step: Step, cc: number, value: number): void {
  const lock = findCcLock(step, cc);
  if (lock !== undefined) lock.value = value;
  else if (step.ccLocks.length < MAX_CC_LOCK_COUNT) step.ccLocks.push({ cc, value });
}

export function removeCcLock(step: Step, cc: number): void {
  step.ccLocks = step.ccLocks.filter((lock) => lock.cc !== cc);
}

/** Changes a lock's CC number, keeping its value and its index in the list. */
export function renumberCcLock(step: Step, previousCc: number, nextCc: number): void {
  const lock = findCcLock(step, previousCc);
  if (lock !== undefined && findCcLock(step, nextCc) === undefined) lock.cc = nextCc;
}
