import { clampToRange, RANGES } from '@/src/project/limits';

const POINTS_PER_BPM = 4;
const MS_PER_MINUTE = 60_000;
const MAX_TAP_COUNT = 8;
/** A longer pause than one beat at the lowest tempo starts a new measurement. */
const MAX_TAP_INTERVAL_MS = MS_PER_MINUTE / RANGES.tempo.min;

/** Returns the tempo in `text` to one decimal, or `null` unless it is a number in range. */
export function parseTempo(text: string): number | null {
  // The decimal keypad has a comma in many regions.
  const tempo = Number(text.replace(',', '.'));
  const isInRange = tempo >= RANGES.tempo.min && tempo <= RANGES.tempo.max;
  return isInRange ? Math.round(tempo * 10) / 10 : null;
}

/** Returns the whole tempo after a drag. Up and right raise it. */
export function getDraggedTempo(startTempo: number, translationX: number, translationY: number) {
  const change = (translationX - translationY) / POINTS_PER_BPM;
  return clampToRange(Math.round(startTempo + change), RANGES.tempo);
}

/** Returns the taps of the current measurement after a tap at `timeMs`. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isContinued = timeMs - (tapTimesMs.at(-1) ?? -Infinity) <= MAX_TAP_INTERVAL_MS;
  return isContinued ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs];
}

/** Returns the whole tempo of the taps' mean interval, or `null` before the second tap. */
export function getTappedTempo(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < 2) return null;
  const durationMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  const meanIntervalMs = durationMs / (tapTimesMs.length - 1);
  return clampToRange(Math.round(MS_PER_MINUTE / meanIntervalMs), RANGES.tempo);
}
