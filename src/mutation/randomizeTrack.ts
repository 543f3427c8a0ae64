import type { MetricLevel } from '@/src/project/beatPositions';
import type { DrumRole } from '@/src/project/drumRole';
import { getElement } from '@/src/project/getElement';
import type { RandomizerSettings, Step, Track } from '@/src/project/trackSchema';

import { selectHitIndices, type RandomizerContext } from './hitPlacement';
import { createMelody } from './melody';
import { deriveSeed, getRandomFraction, getRandomInteger } from './random';
import { listMutableIndices } from './stepSelection';

interface HitDynamics {
  /** The lowest velocity, as a fraction of the velocity range. */
  accent: number;
  /** The chance of a probability below the maximum. */
  dropoutChance: number;
  ratchetChance: number;
}

const HIT_DYNAMICS: Record<MetricLevel, HitDynamics> = {
  downbeat: { accent: 0.8, dropoutChance: 0, ratchetChance: 0 },
  beat: { accent: 0.7, dropoutChance: 0, ratchetChance: 0 },
  backbeat: { accent: 0.75, dropoutChance: 0, ratchetChance: 0 },
  eighth: { accent: 0.4, dropoutChance: 0.2, ratchetChance: 0.03 },
  sixteenth: { accent: 0.1, dropoutChance: 0.7, ratchetChance: 0.15 },
  finer: { accent: 0, dropoutChance: 1, ratchetChance: 0.05 },
};

/** The random part of a velocity, as a fraction of the velocity range. */
const VELOCITY_SPREAD = 0.2;

/** Multiplies `ratchetChance`: rolls suit short sounds, and blur low or ringing ones. */
const RATCHET_FACTORS: Record<DrumRole, number> = {
  kick: 0.1,
  snare: 1,
  clap: 0.25,
  hat: 0.5,
  openHat: 0.1,
  crash: 0.1,
  melody: 0.1,
  other: 0.25,
};

const SEED_KEYS = { placement: 0, dynamics: 1, melody: 2 };

function drawVelocity(settings: RandomizerSettings, level: MetricLevel, seed: number): number {
  const fraction = HIT_DYNAMICS[level].accent + VELOCITY_SPREAD * getRandomFraction(seed, 0);
  return Math.round(settings.velMin + fraction * (settings.velMax - settings.velMin));
}

function drawProbability(settings: RandomizerSettings, level: MetricLevel, seed: number): number {
  const { probMin, probMax } = settings;
  const hasDropout = getRandomFraction(seed, 1) < HIT_DYNAMICS[level].dropoutChance;
  return hasDropout ? getRandomInteger(seed, 2, probMin, probMax) : probMax;
}

function drawRatchet({ ratchetMax }: RandomizerSettings, chance: number, seed: number): number {
  const hasRatchet = ratchetMax > 1 && getRandomFraction(seed, 3) < chance;
  return hasRatchet ? getRandomInteger(seed, 4, 2, ratchetMax) : 1;
}

/**
 * Returns new steps for `track` from its randomizer settings. CC locks stay on their steps. Rests
 * get a velocity and a scale degree too, so that a hit that `mutateTriggers` adds later fits in.
 * If only rests would change, it returns `track.steps`.
 */
export function randomizeTrack(track: Track, context: RandomizerContext): Step[] {
  const { positions, role, seed } = context;
  const { randomizer } = track;
  const placementSeed = deriveSeed(seed, SEED_KEYS.placement);
  const dynamicsSeed = deriveSeed(seed, SEED_KEYS.dynamics);
  const melodySeed = deriveSeed(seed, SEED_KEYS.melody);
  const hitIndices = selectHitIndices(track, { ...context, seed: placementSeed });
  const isHit = (step: Step, stepIndex: number) => step.on || hitIndices.has(stepIndex);
  if (listMutableIndices(track, isHit).length === 0) return track.steps;
  const degrees =
    track.noteMode === 'scale' ? createMelody(track, hitIndices, positions, melodySeed) : [];

  const steps = track.steps.slice();
  for (const stepIndex of listMutableIndices(track, () => true)) {
    const { level } = getElement(positions, stepIndex);
    const on = hitIndices.has(stepIndex);
    const stepSeed = deriveSeed(dynamicsSeed, stepIndex);
    const ratchetChance = HIT_DYNAMICS[level].ratchetChance * RATCHET_FACTORS[role];
    steps[stepIndex] = {
      on,
      velocity: drawVelocity(randomizer, level, stepSeed),
      probability: on ? drawProbability(randomizer, level, stepSeed) : 100,
      condition: 'always',
      ratchet: on ? drawRatchet(randomizer, ratchetChance, stepSeed) : 1,
      scaleDegree: degrees[stepIndex] ?? null,
      ccLocks: getElement(steps, stepIndex).ccLocks,
      pinned: false,
    };
  }
  return steps;
}
