import { MONITOR_CAPACITY, type LoggedMessage } from '@/src/services/midi';

export interface MonitorLog {
  /** Newest first, and at most `MONITOR_CAPACITY`. */
  messages: readonly LoggedMessage[];
  /** The newest message read so far, including cleared ones; 0 before the first. */
  lastSequenceNumber: number;
}

export const EMPTY_MONITOR_LOG: MonitorLog = { messages: [], lastSequenceNumber: 0 };

/** Adds `newMessages`, which are oldest first. Returns `log` itself when there are none. */
export function addMessages(log: MonitorLog, newMessages: readonly LoggedMessage[]): MonitorLog {
  const newestMessage = newMessages.at(-1);
  if (newestMessage === undefined) return log;
  return {
    messages: [...newMessages].reverse().concat(log.messages).slice(0, MONITOR_CAPACITY),
    lastSequenceNumber: newestMessage.sequenceNumber,
  };
}
