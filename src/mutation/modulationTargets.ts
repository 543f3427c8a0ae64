import type { BeatPosition, MetricLevel } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import type { NumberRange } from '@/src/project/limits';
import { RATIO_CONDITIONS, type Condition } from '@/src/project/options';
import { getHighestPlayableDegree, getOctaveDegree, getStepDegree } from '@/src/project/scales';
import type { MutationSettings, Step, Track } from '@/src/project/trackSchema';

import { getDynamicBand, getVelocitySpan } from './dynamicBands';
import type { MutationContext } from './mutationContext';
import { deriveSeed, getRandomFraction, getRandomInteger } from './random';
import { isInLoopEnd } from './stepSelection';
import { getMaxMovement, getReachableRange } from './valueMovement';

export type ModulationTarget = keyof MutationSettings['targets'];

/** Changes one field of `hit`, a copy that the caller owns. */
type HitMutator = (hit: Step, stepIndex: number) => void;

interface TargetRule {
  /** Returns whether the track's ranges and `depth` let any value move. */
  canMoveValue: (track: Track, depth: number) => boolean;
  isEligible: (hit: Step, position: BeatPosition) => boolean;
  createMutator: (track: Track, depth: number, context: MutationContext) => HitMutator;
}

/** The chance, at full depth, that a single hit becomes a ratchet. */
const RATCHET_CHANCES: Record<MetricLevel, number> = {
  downbeat: 0.05,
  beat: 0.1,
  backbeat: 0.1,
  eighth: 0.3,
  sixteenth: 0.5,
  finer: 0.5,
};

/** Multiplies the ratchet chance in the last quarter of the loop. */
const LOOP_END_FACTOR = 2;

/** The chance, at full depth, that an unconditional hit gets an A:B condition. */
const CONDITION_CHANCE = 0.5;

/** The chance, at full depth, that the note on a downbeat moves; it carries the harmony. */
const DOWNBEAT_PITCH_CHANCE = 0.2;

function getVelocityRange({ randomizer }: Track): NumberRange {
  return { min: randomizer.velMin, max: randomizer.velMax };
}

function getProbabilityRange({ randomizer }: Track): NumberRange {
  return { min: randomizer.probMin, max: randomizer.probMax };
}

function isRatioCondition(condition: Condition): boolean {
  return condition.includes(':');
}

function rollChance(seed: number, stepIndex: number, percent: number): boolean {
  return getRandomFraction(seed, stepIndex) * 100 < percent;
}

/** Returns `value` plus or minus one, moving inward at or beyond the ends of `range`. */
function getNeighborValue(value: number, range: NumberRange, seed: number): number {
  if (value <= range.min) return value + 1;
  if (value >= range.max) return value - 1;
  return getRandomFraction(seed, 0) < 0.5 ? value - 1 : value + 1;
}

const velocityRule: TargetRule = {
  canMoveValue: (track, depth) => getMaxMovement(getVelocityRange(track), depth) > 0,
  isEligible: () => true,
  createMutator(track, depth, context) {
    const range = getVelocityRange(track);
    const maxMovement = getMaxMovement(range, depth);
    // The baseline's dynamics hold over many mutations; the current ones differ after a randomize.
    const baselineSpan = getVelocitySpan(context.baselineSteps, track.length);
    const currentSpan = getVelocitySpan(track.steps, track.length);

    return (hit, stepIndex) => {
      const reachable = getReachableRange(hit.velocity, range, maxMovement);
      const baselineBand = getDynamicBand(hit.velocity, baselineSpan);
      const currentBand = getDynamicBand(hit.velocity, currentSpan);
      const min = Math.max(reachable.min, baselineBand.min, currentBand.min);
      const max = Math.min(reachable.max, baselineBand.max, currentBand.max);
      hit.velocity = getRandomInteger(context.seed, stepIndex, min, max);
    };
  },
};

const probabilityRule: TargetRule = {
  canMoveValue: (track, depth) => getMaxMovement(getProbabilityRange(track), depth) > 0,
  isEligible: (_, position) => position.offsetTicks > 0,
  createMutator(track, depth, { seed }) {
    const range = getProbabilityRange(track);
    const maxMovement = getMaxMovement(range, depth);
    return (hit, stepIndex) => {
      const { min, max } = getReachableRange(hit.probability, range, maxMovement);
      hit.probability = getRandomInteger(seed, stepIndex, min, max);
    };
  },
};

const ratchetRule: TargetRule = {
  canMoveValue: (track) => track.randomizer.ratchetMax > 1,
  isEligible: () => true,
  createMutator(track, depth, { positions, seed }) {
    const range = { min: 1, max: track.randomizer.ratchetMax };
    return (hit, stepIndex) => {
      const loopFactor = isInLoopEnd(stepIndex, track.length) ? LOOP_END_FACTOR : 1;
      const chance =
        hit.ratchet > 1 ? 1 : RATCHET_CHANCES[getElement(positions, stepIndex).level] * loopFactor;
      if (!rollChance(seed, stepIndex, depth * chance)) return;
      hit.ratchet = getNeighborValue(hit.ratchet, range, deriveSeed(seed, stepIndex));
    };
  },
};

const conditionRule: TargetRule = {
  canMoveValue: () => true,
  isEligible: ({ condition }, position) =>
    position.offsetTicks > 0 && (condition === 'always' || isRatioCondition(condition)),
  createMutator(_, depth, { seed }) {
    return (hit, stepIndex) => {
      const isUnconditional = hit.condition === 'always';
      if (!rollChance(seed, stepIndex, depth * (isUnconditional ? CONDITION_CHANCE : 1))) return;
      const lastIndex = RATIO_CONDITIONS.length - 1;
      const conditionIndex = getRandomInteger(deriveSeed(seed, stepIndex), 0, 0, lastIndex);
      hit.condition = isUnconditional ? getElement(RATIO_CONDITIONS, conditionIndex) : 'always';
    };
  },
};

const pitchRule: TargetRule = {
  canMoveValue: (track) => track.noteMode === 'scale',
  isEligible: () => true,
  createMutator(track, depth, { positions, baselineSteps, seed }) {
    const baselineHits = baselineSteps.slice(0, track.length).filter((step) => step.on);
    const maxDegree = Math.max(getOctaveDegree(track), ...baselineHits.map(getStepDegree));
    const range = { min: 1, max: getHighestPlayableDegree(track, maxDegree) };
    return (hit, stepIndex) => {
      const isDownbeat = getElement(positions, stepIndex).level === 'downbeat';
      if (!rollChance(seed, stepIndex, depth * (isDownbeat ? DOWNBEAT_PITCH_CHANCE : 1))) return;
      const directionSeed = deriveSeed(seed, stepIndex);
      hit.scaleDegree = getNeighborValue(getStepDegree(hit), range, directionSeed);
    };
  },
};

export const TARGET_RULES: Record<ModulationTarget, TargetRule> = {
  velocity: velocityRule,
  probability: probabilityRule,
  ratchet: ratchetRule,
  condition: conditionRule,
  pitch: pitchRule,
};

/** Returns the targets that apply to `track`; only a scale track has pitch. */
export function listModulationTargets(track: Track): ModulationTarget[] {
  const drumTargets: ModulationTarget[] = ['velocity', 'probability', 'ratchet', 'condition'];
  return track.noteMode === 'scale' ? [...drumTargets, 'pitch'] : drumTargets;
}
