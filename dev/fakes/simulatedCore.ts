import type { MidiInput, MidiMessage, MidiMonitor } from '@/src/services/midi';
import type { Unsubscribe } from '@/src/services/subscription';
import type { EventDispatcher, Transport } from '@/src/services/timing';

export const NANOSECONDS_PER_MS = 1e6;

/** How far ahead the core sends. The first step is due this long after Play. */
export const LOOK_AHEAD_NS = 20 * NANOSECONDS_PER_MS;

/** The period at which a simulated core processes, as the real-time thread would. */
export const PROCESS_INTERVAL_MS = 5;

export interface SentEvent extends MidiMessage {
  /** Nanoseconds on the simulated clock. */
  timestampHostTicks: number;
}

/** The standalone real-time core on a simulated clock: the fake, or the C++ core in Node. */
export interface SimulatedCore {
  dispatcher: EventDispatcher;
  transport: Transport;
  midiInput: MidiInput;
  midiMonitor: MidiMonitor;
  /** Advances the clock, sending messages and position updates on the way. */
  advanceTime: (durationMs: number) => void;
  /** Delivers `message` as if the selected input had sent it. */
  injectInput: (message: MidiMessage) => void;
  onSend: (listener: (event: SentEvent) => void) => Unsubscribe;
}

/** Returns an `advanceTime` that calls `runCycle` at each interval and at the end time. */
export function createTimeAdvancer(
  runCycle: (timeNs: number) => void,
  intervalMs = PROCESS_INTERVAL_MS,
): SimulatedCore['advanceTime'] {
  let timeNs = 0;
  return (durationMs) => {
    const endTimeNs = timeNs + Math.round(durationMs * NANOSECONDS_PER_MS);
    while (timeNs < endTimeNs) {
      timeNs = Math.min(endTimeNs, timeNs + intervalMs * NANOSECONDS_PER_MS);
      runCycle(timeNs);
    }
  };
}
