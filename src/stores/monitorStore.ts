import { createStore, type StoreApi } from 'zustand/vanilla';

import { addMessages, EMPTY_MONITOR_LOG, type MonitorLog } from '@/src/midi/monitorLog';
import type { MessageDirection, MidiMonitor } from '@/src/services/midi';

/** Outlives the monitor screen, so that cleared messages stay cleared when it opens again. */
export interface MonitorState extends Record<MessageDirection, MonitorLog> {
  /** Reads the core's new messages. A log without new messages keeps its identity. */
  pollMessages: () => void;
  /** Discards every message logged so far, including those that no poll has read. */
  clearMessages: (direction: MessageDirection) => void;
}

export type MonitorStore = StoreApi<MonitorState>;

export function createMonitorStore(midiMonitor: MidiMonitor): MonitorStore {
  return createStore((set, get) => {
    function readLog(direction: MessageDirection): MonitorLog {
      const log = get()[direction];
      return addMessages(log, midiMonitor.readMessages(direction, log.lastSequenceNumber));
    }

    return {
      sent: EMPTY_MONITOR_LOG,
      received: EMPTY_MONITOR_LOG,
      pollMessages: () => set({ sent: readLog('sent'), received: readLog('received') }),
      clearMessages: (direction) => set({ [direction]: { ...readLog(direction), messages: [] } }),
    };
  });
}
