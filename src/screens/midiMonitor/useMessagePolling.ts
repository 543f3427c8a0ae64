import { useLayoutEffect } from 'react';

import type { MessageDirection } from '@/src/services/midi';
import { useMonitorStore } from '@/src/stores/appHooks';

const POLL_INTERVAL_MS = 125;

/**
 * A poll with this many new messages replaces every mounted row. That is the costliest update and
 * cannot be read at the full rate, so the next poll waits `BURST_POLL_INTERVAL_MS`.
 */
const BURST_MESSAGE_COUNT = 32;
const BURST_POLL_INTERVAL_MS = 500;

export function useMessagePolling(shownDirection: MessageDirection, isPaused: boolean): void {
  const pollMessages = useMonitorStore((state) => state.pollMessages);

  // A layout effect fills the log before the first frame, so the empty state does not flash.
  useLayoutEffect(() => {
    if (isPaused) return;
    let timer: ReturnType<typeof setTimeout>;

    function runPoll() {
      const isBurst = pollMessages()[shownDirection] >= BURST_MESSAGE_COUNT;
      timer = setTimeout(runPoll, isBurst ? BURST_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    }

    runPoll();
    return () => clearTimeout(timer);
  }, [shownDirection, isPaused, pollMessages]);
}
