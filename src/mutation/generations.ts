import { listBeatPositions, type BeatPosition } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { Meter } from '@/src/project/meter';
import type { Step, Track } from '@/src/project/trackSchema';

import { mutateModulation } from './mutateModulation';
import { mutateTriggers } from './mutateTriggers';
import type { MutationContext } from './mutationContext';
import { deriveSeed, deriveTrackSeed } from './random';

const MAX_CACHED_GENERATION_COUNT = 16;

/** Negative keys cannot collide with the step indices and positions that key other decisions. */
const SEED_KEYS = { generations: -2, modulation: -3 };

export function isAutoMutating(track: Track): boolean {
  return track.mutation.auto.mode !== 'off' && !track.randomLocked;
}

/** Returns the generation that sounds in the zero-based bar `barIndex`, counted from Play. */
export function getGenerationIndex(track: Track, barIndex: number): number {
  return Math.floor(barIndex / track.mutation.auto.intervalBarCount);
}

function mutateGeneration(parent: Track, context: MutationContext): Step[] {
  const { scope } = parent.mutation.auto;
  const steps = scope === 'modulation' ? parent.steps : mutateTriggers(parent, context);
  if (scope === 'triggers') return steps;
  const seed = deriveSeed(context.seed, SEED_KEYS.modulation);
  return mutateModulation({ ...parent, steps }, { ...context, seed });
}

type GenerationSequence = (generationIndex: number) => Step[];

function createGenerationSequence(
  track: Track,
  positions: readonly BeatPosition[],
  playbackSeed: number,
): GenerationSequence {
  const { mode, cycleLength } = track.mutation.auto;
  const sequenceSeed = deriveSeed(deriveTrackSeed(playbackSeed, track.id), SEED_KEYS.generations);
  const stepsByGeneration = new Map<number, Step[]>();

  return function getSteps(generationIndex): Step[] {
    const isOriginal =
      mode === 'evolve' ? generationIndex % cycleLength === 0 : generationIndex === 0;
    if (isOriginal) return track.steps;
    const cachedSteps = stepsByGeneration.get(generationIndex);
    if (cachedSteps !== undefined) return cachedSteps;

    const parent = mode === 'evolve' ? { ...track, steps: getSteps(generationIndex - 1) } : track;
    const seed = deriveSeed(sequenceSeed, generationIndex);
    const steps = mutateGeneration(parent, { positions, baselineSteps: track.steps, seed });
    if (stepsByGeneration.size >= MAX_CACHED_GENERATION_COUNT) {
      const oldestIndex = getElement([...stepsByGeneration.keys()], 0);
      stepsByGeneration.delete(oldestIndex);
    }
    stepsByGeneration.set(generationIndex, steps);
    return steps;
  };
}

/** Returns the steps of an auto-mutating `track` in the zero-based bar `barIndex`. */
export type GenerationResolver = (
  track: Track,
  meter: Meter,
  seed: number,
  barIndex: number,
) => Step[];

/**
 * Creates a memoized resolver. Its results depend on the arguments alone; the memoization lets an
 * edit recompute only the track that it changed.
 */
export function createGenerationResolver(): GenerationResolver {
  const entriesByTrack = new WeakMap<Track, { key: string; getSteps: GenerationSequence }>();

  return (track, meter, seed, barIndex) => {
    const key = `${seed} ${meter.tsNum}/${meter.tsDen} ${meter.clockDivider}`;
    let entry = entriesByTrack.get(track);
    if (entry?.key !== key) {
      const positions = listBeatPositions(meter, track.length);
      entry = { key, getSteps: createGenerationSequence(track, positions, seed) };
      entriesByTrack.set(track, entry);
    }
    return entry.getSteps(getGenerationIndex(track, barIndex));
  };
}
