import type { BeatPosition } from '@/src/project/beatPositions';
import type { Step } from '@/src/project/trackSchema';

export interface MutationContext {
  /** The metric position of each step, up to the track's length at least. */
  positions: readonly BeatPosition[];
  /** The user's own steps, near which any number of successive mutations stays. */
  baselineSteps: readonly Step[];
  seed: number;
}
