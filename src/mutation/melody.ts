import type { BeatPosition } from '@/src/project/beatPositions';
import { getElement } from '@/src/project/getElement';
import {
  getHighestPlayableDegree,
  getOctaveDegree,
  getStepDegree,
  SCALE_INTERVALS,
  type Scale,
} from '@/src/project/scales';
import type { Track } from '@/src/project/trackSchema';

import { getRandomInteger } from './random';

/** Equally likely moves between successive notes, in scale degrees. */
const MELODY_INTERVALS = [-2, -1, -1, -1, -1, 0, 0, 1, 1, 1, 1, 2];

/** The root, either third and the fifth, in semitones above the root. */
const CHORD_INTERVALS = [0, 3, 4, 7];

function isChordTone({ scaleType }: Scale, degree: number): boolean {
  const intervals = SCALE_INTERVALS[scaleType];
  return CHORD_INTERVALS.includes(getElement(intervals, (degree - 1) % intervals.length));
}

/**
 * Returns the degree that sounds at each step, of a walk that starts on the root, stays within one
 * octave, continues from pinned notes and plays chord tones on beats.
 */
export function createMelody(
  track: Track,
  hitIndices: ReadonlySet<number>,
  positions: readonly BeatPosition[],
  seed: number,
): number[] {
  const maxDegree = getHighestPlayableDegree(track, getOctaveDegree(track));
  const firstHitIndex = Math.min(...hitIndices);

  function drawNextDegree(previousDegree: number, stepIndex: number): number {
    const nearbyDegrees = MELODY_INTERVALS.map((interval) => previousDegree + interval).filter(
      (degree) => degree >= 1 && degree <= maxDegree,
    );
    const isOnBeat = getElement(positions, stepIndex).offsetTicks === 0;
    const chordTones = isOnBeat ? nearbyDegrees.filter((degree) => isChordTone(track, degree)) : [];
    const degrees = chordTones.length > 0 ? chordTones : nearbyDegrees;
    return getElement(degrees, getRandomInteger(seed, stepIndex, 0, degrees.length - 1));
  }

  let degree = 1;
  return track.steps.slice(0, track.length).map((step, stepIndex) => {
    if (step.pinned && step.on) {
      degree = Math.min(getStepDegree(step), maxDegree);
    } else if (hitIndices.has(stepIndex) && stepIndex > firstHitIndex) {
      degree = drawNextDegree(degree, stepIndex);
    }
    return degree;
  });
}
