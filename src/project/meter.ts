import type { ClockDivider } from './options';
import type { Pattern } from './projectSchema';

/**
 * Makes every divider, ratchet count, swing amount and the 90 % gate an exact integer.
 * Tick values exceed 32 bits, so bitwise operators must not be applied to them.
 */
export const TICKS_PER_QUARTER_NOTE = 10_080_000;
export const TICKS_PER_WHOLE_NOTE = 4 * TICKS_PER_QUARTER_NOTE;

/** The fields of a pattern that determine the metric position of its steps. */
export type Meter = Pick<Pattern, 'tsNum' | 'tsDen' | 'clockDivider'>;

const STEPS_PER_WHOLE_NOTE: Record<ClockDivider, number> = {
  '1/1': 1,
  '1/2': 2,
  '1/4': 4,
  '1/8': 8,
  '1/16': 16,
  '1/32': 32,
  '1/1T': 1.5,
  '1/2T': 3,
  '1/4T': 6,
  '1/8T': 12,
  '1/16T': 24,
  '1/32T': 48,
};

/** Returns the unswung duration of one step. */
export function getStepTicks(clockDivider: ClockDivider): number {
  return TICKS_PER_WHOLE_NOTE / STEPS_PER_WHOLE_NOTE[clockDivider];
}

/** Returns the duration of one pass through the pattern, the unit of switching and songs. */
export function getBarTicks(pattern: Pick<Pattern, 'stepCount' | 'clockDivider'>): number {
  return pattern.stepCount * getStepTicks(pattern.clockDivider);
}

/** Returns the duration of one measure of the time signature. */
export function getMeasureTicks(meter: Meter): number {
  return (meter.tsNum * TICKS_PER_WHOLE_NOTE) / meter.tsDen;
}

export function getTicksPerSecond(tempo: number): number {
  return (tempo * TICKS_PER_QUARTER_NOTE) / 60;
}
