import type { BeatPosition, MetricLevel } from '@/src/project/beatPositions';
import type { DrumRole } from '@/src/project/drumRole';
import { getElement } from '@/src/project/getElement';
import type { Track } from '@/src/project/trackSchema';

import { isInLoopEnd, listMutableIndices, rankCandidates } from './stepSelection';

const PLACEMENT_WEIGHTS: Record<DrumRole, Record<MetricLevel, number>> = {
  kick: { downbeat: 5000, beat: 12, backbeat: 0.5, eighth: 6, sixteenth: 0.5, finer: 0.1 },
  snare: { downbeat: 0.01, beat: 0.2, backbeat: 5000, eighth: 1, sixteenth: 2, finer: 0.2 },
  clap: { downbeat: 0.01, beat: 20, backbeat: 5000, eighth: 3, sixteenth: 0.2, finer: 0.02 },
  hat: { downbeat: 500, beat: 500, backbeat: 500, eighth: 50, sixteenth: 1, finer: 0.05 },
  openHat: { downbeat: 0.1, beat: 0.1, backbeat: 0.1, eighth: 50, sixteenth: 0.2, finer: 0.02 },
  crash: { downbeat: 5000, beat: 4, backbeat: 1, eighth: 1, sixteenth: 0.1, finer: 0.01 },
  melody: { downbeat: 500, beat: 6, backbeat: 3, eighth: 6, sixteenth: 1, finer: 0.1 },
  other: { downbeat: 0.2, beat: 1, backbeat: 0.2, eighth: 4, sixteenth: 1, finer: 0.1 },
};

/** Multiplies the weight of a sixteenth that leads into a beat. */
const PICKUP_FACTOR = 3;

/** The roles that play fills, and the factor on their weights in the last quarter of the loop. */
const FILL_ROLES: DrumRole[] = ['clap', 'other'];
const FILL_FACTOR = 3;

/** Multiplies the weight of a step in `avoidedIndices`, which only a high density then reaches. */
const AVOIDED_STEP_FACTOR = 1e-9;

/** A shorter measure is not repeated, because it has too few distinct rhythms. */
const MIN_MOTIF_STEP_COUNT = 6;

export interface RandomizerContext {
  positions: readonly BeatPosition[];
  role: DrumRole;
  seed: number;
  /** The steps on which another track already plays the same instrument. */
  avoidedIndices?: ReadonlySet<number>;
}

function getPlacementWeight(stepIndex: number, length: number, context: RandomizerContext): number {
  const { positions, role, avoidedIndices } = context;
  const { level } = getElement(positions, stepIndex);
  const isBeforeBeat = getElement(positions, (stepIndex + 1) % length).offsetTicks === 0;
  let weight = PLACEMENT_WEIGHTS[role][level];
  if (level === 'sixteenth' && isBeforeBeat) weight *= PICKUP_FACTOR;
  if (isInLoopEnd(stepIndex, length) && FILL_ROLES.includes(role)) weight *= FILL_FACTOR;
  if (avoidedIndices?.has(stepIndex)) weight *= AVOIDED_STEP_FACTOR;
  return weight;
}

/** Returns the unpinned steps that get a hit, so that the track reaches its density. */
export function selectHitIndices(track: Track, context: RandomizerContext): Set<number> {
  const { length, steps, randomizer } = track;
  const hitCount = Math.round((randomizer.density * length) / 100);
  const pinnedHitCount = steps.slice(0, length).filter((step) => step.pinned && step.on).length;
  const secondDownbeatIndex = context.positions.findIndex(
    ({ level }, stepIndex) => stepIndex > 0 && level === 'downbeat',
  );
  const motifStepCount = secondDownbeatIndex < MIN_MOTIF_STEP_COUNT ? length : secondDownbeatIndex;

  const candidates = rankCandidates(
    listMutableIndices(track, () => true),
    (stepIndex) => getPlacementWeight(stepIndex, length, context),
    context.seed,
    // Measures share their random numbers, so the groove repeats until the end of the loop.
    (stepIndex) => (isInLoopEnd(stepIndex, length) ? stepIndex : stepIndex % motifStepCount),
  );
  const selectedCandidates = candidates.slice(0, Math.max(0, hitCount - pinnedHitCount));
  return new Set(selectedCandidates.map((candidate) => candidate.stepIndex));
}
