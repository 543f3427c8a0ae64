import { getElement } from '@/src/project/getElement';

import type { LoggedMessage, MidiMessage } from '../midi';
import type { ClockPosition, EventBuffer } from '../timing';

const BUFFER_HEADER_LENGTH = 3;
const RANGE_HEADER_LENGTH = 4;
const EVENT_LENGTH = 4;
const LOGGED_MESSAGE_LENGTH = 3;
const NO_STOP_TICK = -1;

export function packMessage({ status, data1, data2 }: MidiMessage): number {
  return (status << 16) | (data1 << 8) | data2;
}

/** Flattens `buffer` for `decodeEventBuffer` in C++. Ticks exceed 32 bits, hence the doubles. */
export function encodeEventBuffer({ runId, currentRange, jumpRanges }: EventBuffer): Float64Array {
  const ranges = currentRange === null ? jumpRanges : [currentRange, ...jumpRanges];
  const values = new Float64Array(
    ranges.reduce(
      (length, range) => length + RANGE_HEADER_LENGTH + EVENT_LENGTH * range.events.length,
      BUFFER_HEADER_LENGTH,
    ),
  );
  values.set([runId, currentRange === null ? 0 : 1, jumpRanges.length]);

  let index = BUFFER_HEADER_LENGTH;
  for (const { startTick, endTick, stopTick, events } of ranges) {
    values.set([startTick, endTick, stopTick ?? NO_STOP_TICK, events.length], index);
    index += RANGE_HEADER_LENGTH;
    for (const event of events) {
      values[index++] = event.stepStartTick;
      values[index++] = event.tick;
      values[index++] = event.durationTicks;
      values[index++] = packMessage(event);
    }
  }
  return values;
}

/** Decodes the result of `Player::getEncodedPosition`, in which an empty cycle means none. */
export function decodePosition(values: readonly number[]): ClockPosition {
  const cycle = { startTick: getElement(values, 6), endTick: getElement(values, 7) };
  return {
    isPlaying: getElement(values, 0) === 1,
    tempo: getElement(values, 1),
    runId: getElement(values, 2),
    runStartTick: getElement(values, 3),
    tick: getElement(values, 4),
    cursorTick: getElement(values, 5),
    cycle: cycle.endTick > cycle.startTick ? cycle : null,
    wrapOffsetTicks: getElement(values, 8),
  };
}

export function unpackMessage(bits: number): MidiMessage {
  return { status: bits >> 16, data1: (bits >> 8) & 0xff, data2: bits & 0xff };
}

/** Decodes the result of `MessageLog::read`. */
export function decodeMessages(values: readonly number[]): LoggedMessage[] {
  const messages: LoggedMessage[] = [];
  for (let index = 0; index < values.length; index += LOGGED_MESSAGE_LENGTH) {
    messages.push({
      ...unpackMessage(getElement(values, index + 2)),
      sequenceNumber: getElement(values, index),
      timeSeconds: getElement(values, index + 1),
    });
  }
  return messages;
}
