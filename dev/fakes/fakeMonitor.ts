import {
  MONITOR_CAPACITY,
  type LoggedMessage,
  type MessageDirection,
  type MidiMessage,
  type MidiMonitor,
} from '@/src/services/midi';

interface FakeMonitor extends MidiMonitor {
  logMessage: (direction: MessageDirection, message: MidiMessage, timeSeconds: number) => void;
}

export function createFakeMonitor(): FakeMonitor {
  const logs: Record<MessageDirection, LoggedMessage[]> = { sent: [], received: [] };
  return {
    logMessage(direction, message, timeSeconds) {
      const log = logs[direction];
      log.push({ ...message, timeSeconds, sequenceNumber: (log.at(-1)?.sequenceNumber ?? 0) + 1 });
      if (log.length > MONITOR_CAPACITY) log.shift();
    },
    readMessages: (direction, afterSequenceNumber) =>
      logs[direction].filter(({ sequenceNumber }) => sequenceNumber > afterSequenceNumber),
  };
}
