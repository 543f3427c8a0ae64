import type { BeatPosition } from '@/src/project/beatPositions';
import type { Step, Track } from '@/src/project/trackSchema';

export interface MutationContext {
  /** The metric position of each step, up to the track's length at least. */
  positions: readonly BeatPosition[];
  /** The user's own steps, near which any number of successive mutations stays. */
  baselineSteps: readonly Step[];
  seed: number;
}

/** Returns new steps for `track`, and leaves its arguments unchanged. */
export type Mutator = (track: Track, context: MutationContext) => Step[];
