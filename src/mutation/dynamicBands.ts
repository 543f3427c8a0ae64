import { RANGES, type NumberRange } from '@/src/project/limits';
import type { Step } from '@/src/project/trackSchema';

/** The velocity difference from which a track counts as having accents and ghost notes. */
const MIN_ACCENT_CONTRAST = 10;

/** Returns the lowest and highest velocity of the hits; without hits, `min` exceeds `max`. */
export function getVelocitySpan(steps: readonly Step[], length: number): NumberRange {
  let min: number = RANGES.velocity.max;
  let max: number = RANGES.velocity.min;
  for (let stepIndex = 0; stepIndex < length; stepIndex++) {
    const step = steps[stepIndex];
    if (!step?.on) continue;
    if (step.velocity < min) min = step.velocity;
    if (step.velocity > max) max = step.velocity;
  }
  return { min, max };
}

/**
 * Returns the velocities at which a hit keeps its dynamic level. Ghost notes are in the lowest
 * third of `span` or below it, accents in the highest third or above it, and normal hits between.
 */
export function getDynamicBand(velocity: number, span: NumberRange): NumberRange {
  const contrast = span.max - span.min;
  if (contrast < MIN_ACCENT_CONTRAST) return RANGES.velocity;
  const bandWidth = Math.floor(contrast / 3);
  const maxGhostVelocity = span.min + bandWidth;
  const minAccentVelocity = span.max - bandWidth;
  if (velocity <= maxGhostVelocity) return { min: RANGES.velocity.min, max: maxGhostVelocity };
  if (velocity >= minAccentVelocity) return { min: minAccentVelocity, max: RANGES.velocity.max };
  return { min: maxGhostVelocity + 1, max: minAccentVelocity - 1 };
}
