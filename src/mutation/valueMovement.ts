import type { NumberRange } from '@/src/project/limits';

/** Returns the largest whole change that `depth` percent of `range` allows. */
export function getMaxMovement(range: NumberRange, depth: number): number {
  return Math.max(0, Math.floor(((range.max - range.min) * depth) / 100));
}

/**
 * Returns the values within `maxMovement` of `value` that lie inside `range` or, for a value
 * already outside it, no further out.
 */
export function getReachableRange(
  value: number,
  range: NumberRange,
  maxMovement: number,
): NumberRange {
  return {
    min: value < range.min ? value : Math.max(range.min, value - maxMovement),
    max: value > range.max ? value : Math.min(range.max, value + maxMovement),
  };
}
