import type { BeatPosition, MetricLevel } from '@/src/project/beatPositions';
import { createStep } from '@/src/project/defaults';
import type { DrumRole } from '@/src/project/drumRole';
import { getElement } from '@/src/project/getElement';
import { getHighestPlayableDegree, getOctaveDegree } from '@/src/project/scales';
import type { RandomizerSettings, Step, Track } from '@/src/project/trackSchema';

import { deriveSeed, getRandomFraction, getRandomInteger } from './random';
import { listMutableIndices, rankCandidates } from './stepSelection';

const PLACEMENT_WEIGHTS: Record<DrumRole, Record<MetricLevel, number>> = {
  kick: { downbeat: 2000, beat: 12, backbeat: 1, eighth: 6, sixteenth: 1, finer: 0.1 },
  snare: { downbeat: 0.1, beat: 0.2, backbeat: 2000, eighth: 2, sixteenth: 2, finer: 0.2 },
  clap: { downbeat: 0.1, beat: 0.2, backbeat: 200, eighth: 3, sixteenth: 1, finer: 0.1 },
  hat: { downbeat: 100, beat: 100, backbeat: 100, eighth: 100, sixteenth: 2, finer: 0.05 },
  openHat: { downbeat: 0.2, beat: 0.2, backbeat: 0.2, eighth: 50, sixteenth: 0.5, finer: 0.05 },
  crash: { downbeat: 2000, beat: 4, backbeat: 1, eighth: 1, sixteenth: 0.1, finer: 0.01 },
  melody: { downbeat: 200, beat: 5, backbeat: 3, eighth: 6, sixteenth: 2, finer: 0.1 },
  other: { downbeat: 0.5, beat: 1, backbeat: 0.5, eighth: 4, sixteenth: 3, finer: 0.2 },
};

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

/** Equally likely moves between successive notes, in scale degrees. */
const MELODY_INTERVALS = [-2, -1, -1, -1, -1, 0, 1, 1, 1, 1, 2];

const SEED_KEYS = { placement: 0, dynamics: 1, melody: 2 };

interface RandomizerContext {
  positions: readonly BeatPosition[];
  role: DrumRole;
  seed: number;
}

function selectHitIndices(track: Track, { positions, role, seed }: RandomizerContext): number[] {
  const hitCount = Math.round((track.randomizer.density * track.length) / 100);
  const pinnedHits = track.steps.slice(0, track.length).filter((step) => step.pinned && step.on);
  return rankCandidates(
    listMutableIndices(track, () => true),
    (stepIndex) => PLACEMENT_WEIGHTS[role][getElement(positions, stepIndex).level],
    deriveSeed(seed, SEED_KEYS.placement),
  )
    .slice(0, Math.max(0, hitCount - pinnedHits.length))
    .map((candidate) => candidate.stepIndex)
    .sort((left, right) => left - right);
}

function createDynamics(
  settings: RandomizerSettings,
  level: MetricLevel,
  seed: number,
): Pick<Step, 'velocity' | 'probability' | 'ratchet'> {
  const { velMin, velMax, probMin, probMax, ratchetMax } = settings;
  const { accent, dropoutChance, ratchetChance } = HIT_DYNAMICS[level];
  const velocityFraction = accent + VELOCITY_SPREAD * getRandomFraction(seed, 0);
  const hasDropout = getRandomFraction(seed, 1) < dropoutChance;
  const hasRatchet = ratchetMax > 1 && getRandomFraction(seed, 2) < ratchetChance;
  return {
    velocity: Math.round(velMin + velocityFraction * (velMax - velMin)),
    probability: hasDropout ? getRandomInteger(seed, 3, probMin, probMax) : probMax,
    ratchet: hasRatchet ? getRandomInteger(seed, 4, 2, ratchetMax) : 1,
  };
}

/** Returns a walk that starts on the root and stays within one octave. */
function createMelody(track: Track, noteCount: number, seed: number): number[] {
  const maxDegree = getHighestPlayableDegree(track, getOctaveDegree(track));
  const degrees: number[] = [];
  let degree = 1;
  while (degrees.length < noteCount) {
    degrees.push(degree);
    const intervalIndex = getRandomInteger(seed, degrees.length, 0, MELODY_INTERVALS.length - 1);
    const interval = getElement(MELODY_INTERVALS, intervalIndex);
    const isInRange = degree + interval >= 1 && degree + interval <= maxDegree;
    degree += isInRange ? interval : -interval;
  }
  return degrees;
}

/** Returns new steps for `track` from its randomizer settings. CC locks stay on their steps. */
export function randomizeTrack(track: Track, context: RandomizerContext): Step[] {
  const steps = track.steps.slice();
  for (const stepIndex of listMutableIndices(track, () => true)) {
    steps[stepIndex] = { ...createStep(), ccLocks: getElement(steps, stepIndex).ccLocks };
  }

  const hitIndices = selectHitIndices(track, context);
  const dynamicsSeed = deriveSeed(context.seed, SEED_KEYS.dynamics);
  const melodySeed = deriveSeed(context.seed, SEED_KEYS.melody);
  const degrees =
    track.noteMode === 'scale' ? createMelody(track, hitIndices.length, melodySeed) : [];
  hitIndices.forEach((stepIndex, hitIndex) => {
    const { level } = getElement(context.positions, stepIndex);
    Object.assign(
      getElement(steps, stepIndex),
      { on: true, scaleDegree: degrees[hitIndex] ?? null },
      createDynamics(track.randomizer, level, deriveSeed(dynamicsSeed, stepIndex)),
    );
  });
  return steps;
}
