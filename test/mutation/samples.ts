import { buildTrack } from '@/dev/fixtures/buildProject';
import { listBeatPositions } from '@/src/project/beatPositions';

export const FOUR_FOUR = { tsNum: 4, tsDen: 4, clockDivider: '1/16' };

export const SEEDS = Array.from({ length: 500 }, (_, seed) => seed);

/** Returns one character per step: `x` for a hit and `.` for a rest. */
export function formatTriggers(steps, length = 16) {
  return steps
    .slice(0, length)
    .map((step) => (step.on ? 'x' : '.'))
    .join('');
}

export function listHits(steps, length = 16) {
  return steps.slice(0, length).filter((step) => step.on);
}

/** Pairs each step within the track's length with its version in `steps`. */
export function pairSteps(track, steps) {
  return track.steps
    .slice(0, track.length)
    .map((before, stepIndex) => ({ before, after: steps[stepIndex], stepIndex }));
}

/** Returns, for each of `SEEDS`, the result of `generateSteps` on the track in `trackSpec`. */
export function sampleSteps(generateSteps, trackSpec, { meter = {}, ...contextFields } = {}) {
  const track = buildTrack(trackSpec);
  const positions = listBeatPositions({ ...FOUR_FOUR, ...meter }, track.length);
  return SEEDS.map((seed) =>
    generateSteps(track, { positions, baselineSteps: track.steps, seed, ...contextFields }),
  );
}

/** Like `sampleSteps` in 4/4, but each mutation starts from the previous result. */
export function sampleSuccessiveSteps(mutator, trackSpec) {
  let steps;
  return sampleSteps((track, context) => {
    steps = mutator({ ...track, steps: steps ?? track.steps }, context);
    return steps;
  }, trackSpec);
}

/** Returns the percentage of `samples` that match `predicate`. */
export function getPercent(samples, predicate) {
  return (100 * samples.filter(predicate).length) / samples.length;
}

/** Returns the percentage of `samples` with a hit on the zero-based `stepIndex`. */
export function getHitPercent(samples, stepIndex) {
  return getPercent(samples, (steps) => steps[stepIndex].on);
}

export function getBounds(values) {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Returns how far `value` lies outside the inclusive range from `min` to `max`. */
export function getDistanceOutside(value, min, max) {
  return Math.max(0, min - value, value - max);
}
