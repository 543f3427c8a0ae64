import { getElement } from './getElement';
import { RANGES } from './limits';
import type { ScaleType } from './options';
import type { Step, Track } from './trackSchema';

export const SEMITONES_PER_OCTAVE = 12;

export type Scale = Pick<Track, 'scaleRoot' | 'scaleType' | 'octave'>;

/** Semitones above the root, by zero-based degree. */
export const SCALE_INTERVALS: Record<ScaleType, readonly number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  phrygian: [0, 1, 3, 5, 7, 8, 10],
  lydian: [0, 2, 4, 6, 7, 9, 11],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
  locrian: [0, 1, 3, 5, 6, 8, 10],
  harmonicMinor: [0, 2, 3, 5, 7, 8, 11],
  pentatonicMajor: [0, 2, 4, 7, 9],
  pentatonicMinor: [0, 3, 5, 7, 10],
};

/** Returns the one-based degree that `step` plays on a scale track. */
export function getStepDegree(step: Step): number {
  return step.scaleDegree ?? 1;
}

/** Returns the pitch of the one-based `degree`, which may exceed note 127. */
export function getScalePitch(scale: Scale, degree: number): number {
  const intervals = SCALE_INTERVALS[scale.scaleType];
  const octave = scale.octave + Math.floor((degree - 1) / intervals.length);
  const interval = getElement(intervals, (degree - 1) % intervals.length);
  return SEMITONES_PER_OCTAVE * (octave + 1) + scale.scaleRoot + interval;
}

/** Returns the highest degree up to `maxDegree` whose pitch is a MIDI note. */
export function getHighestPlayableDegree(scale: Scale, maxDegree: number): number {
  let degree = maxDegree;
  while (getScalePitch(scale, degree) > RANGES.dataByte.max) degree--;
  return degree;
}

/** Returns the degree one octave above the root. */
export function getOctaveDegree(scale: Scale): number {
  return SCALE_INTERVALS[scale.scaleType].length + 1;
}
