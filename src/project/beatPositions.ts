import { getMeasureTicks, getStepTicks, TICKS_PER_WHOLE_NOTE, type Meter } from './meter';

/**
 * The metric strength of a step, named after its position in 4/4: `backbeat` is every second beat,
 * `eighth` the first subdivision of a beat and `sixteenth` the second.
 */
export type MetricLevel = 'downbeat' | 'beat' | 'backbeat' | 'eighth' | 'sixteenth' | 'finer';

export interface BeatPosition {
  /** The zero-based beat that contains the step, counted across measures. */
  beatIndex: number;
  /** The distance from the start of that beat; 0 for a step on the beat. */
  offsetTicks: number;
  level: MetricLevel;
}

/** Eighth and sixteenth meters group their notes: in threes (6/8, 12/8), otherwise in twos. */
function getNotesPerBeat({ tsNum, tsDen }: Meter): number {
  if (tsDen < 8 || tsNum === 1) return 1;
  return tsNum % 3 === 0 ? 3 : 2;
}

function getOnBeatLevel(beatIndexInMeasure: number): MetricLevel {
  if (beatIndexInMeasure === 0) return 'downbeat';
  return beatIndexInMeasure % 2 === 1 ? 'backbeat' : 'beat';
}

function getOffBeatLevel(
  offsetTicks: number,
  subdivisionTicks: number,
  stepTicks: number,
): MetricLevel {
  if (offsetTicks % subdivisionTicks === 0) return 'eighth';
  // With three steps to two subdivisions, the last one is the shuffled eighth.
  const isShuffle = 3 * stepTicks === 2 * subdivisionTicks;
  if (isShuffle) return offsetTicks === 2 * stepTicks ? 'eighth' : 'sixteenth';
  const isSixteenth = (2 * offsetTicks) % subdivisionTicks === 0;
  const isSixteenthTriplet = (3 * offsetTicks) % subdivisionTicks === 0;
  return isSixteenth || isSixteenthTriplet ? 'sixteenth' : 'finer';
}

/** Returns the position of each of the first `stepCount` steps. 7/8 counts as 2 + 2 + 3. */
export function listBeatPositions(meter: Meter, stepCount: number): BeatPosition[] {
  const stepTicks = getStepTicks(meter.clockDivider);
  const measureTicks = getMeasureTicks(meter);
  const noteTicks = TICKS_PER_WHOLE_NOTE / meter.tsDen;
  const notesPerBeat = getNotesPerBeat(meter);
  const beatTicks = notesPerBeat * noteTicks;
  const beatsPerMeasure = Math.floor(meter.tsNum / notesPerBeat);
  const subdivisionTicks = notesPerBeat === 1 ? noteTicks / 2 : noteTicks;

  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const measureIndex = Math.floor((stepIndex * stepTicks) / measureTicks);
    const tickInMeasure = (stepIndex * stepTicks) % measureTicks;
    const beatIndexInMeasure = Math.min(Math.floor(tickInMeasure / beatTicks), beatsPerMeasure - 1);
    const offsetTicks = tickInMeasure - beatIndexInMeasure * beatTicks;
    return {
      beatIndex: measureIndex * beatsPerMeasure + beatIndexInMeasure,
      offsetTicks,
      level:
        offsetTicks === 0
          ? getOnBeatLevel(beatIndexInMeasure)
          : getOffBeatLevel(offsetTicks, subdivisionTicks, stepTicks),
    };
  });
}
