import { listRangeValues } from '@/src/project/limits';
import { formatScaleNote } from '@/src/project/noteNames';
import { getHighestPlayableDegree, SCALE_INTERVALS, type Scale } from '@/src/project/scales';

/** Lists the notes of the scale's first octave, as far as MIDI's note range reaches. */
export function describeScale(scale: Scale): string {
  const degreeCount = SCALE_INTERVALS[scale.scaleType].length;
  const highestDegree = getHighestPlayableDegree(scale, degreeCount);
  const noteNames = listRangeValues({ min: 1, max: highestDegree })
    .map((degree) => formatScaleNote(scale, degree))
    .join(' ');
  return highestDegree === degreeCount
    ? noteNames
    : `${noteNames}. Higher notes are beyond MIDI’s range and stay silent.`;
}
