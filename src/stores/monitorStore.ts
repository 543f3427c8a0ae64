import { createStore, type StoreApi } from 'zustand/vanilla';

import { addMessages, EMPTY_MONITOR_LOG, type MonitorLog } from '@/src/midi/monitorLog';
import type { MessageDirection, MidiMonitor } from '@/src/services/midi';

/** Outlives the monitor screen, so that cleared messages stay cleared when it opens again. */
export interface MonitorState extends Record<MessageDirection, MonitorLog> {
  /** Returns the number of new messages per log. A log without any keeps its identity. */
  pollMessages: () => Record<MessageDirection, number>;
  /** Discards every message logged so far, including those that no poll has read. */
  clearMessages: (direction: MessageDirection) => void;
}

export type MonitorStore = StoreApi<MonitorState>;

export function createMonitorStore(midiMonitor: MidiMonitor): MonitorStore {
  return createStore((set, get) => {
    function pollLog(direction: MessageDirection): number {
      const log = get()[direction];
      const newMessages = midiMonitor.readMessages(direction, log.lastSequenceNumber);
      set({ [direction]: addMessages(log, newMessages) });
      return newMessages.length;
    }

    return {
      sent: EMPTY_MONITOR_LOG,
      received: EMPTY_MONITOR_LOG,
      pollMessages: () => ({ sent: pollLog('sent'), received: pollLog('received') }),
      clearMessages(direction) {
        pollLog(direction);
        set((state) => ({ [direction]: { ...state[direction], messages: [] } }));
      },
    };
  });
}
