import { createNativeCore } from '@/dev/core/nativeCore';
import { createFakeCore } from '@/dev/fakes/fakeCore';

import { formatEvents, recordEvents } from '../sentEvents';

/** At the default tempo of 120. */
export const TICKS_PER_MS = 20_160;

export const CORES = [
  ['the fake', createFakeCore],
  ['the C++ core', createNativeCore],
];

export function buildNote(note, { startMs, durationMs = 100, stepStartMs = startMs }) {
  const [stepStartTick, tick, durationTicks] = [stepStartMs, startMs, durationMs].map(
    (timeMs) => timeMs * TICKS_PER_MS,
  );
  return { stepStartTick, tick, durationTicks, status: 0x99, data1: note, data2: 100 };
}

function buildRange(events, { endMs = 6000, stopMs = null } = {}) {
  const stopTick = stopMs === null ? null : stopMs * TICKS_PER_MS;
  return { startTick: 0, endTick: endMs * TICKS_PER_MS, stopTick, events };
}

/** Starts a core on `events`. Tick 0 is due 20 ms later, so timestamps are the event times + 20. */
export function startCore(createCore, events = [], rangeOptions = {}) {
  const core = createCore();
  const sentEvents = recordEvents(core);
  core.dispatcher.replaceBuffer({
    runId: 0,
    currentRange: null,
    jumpRanges: [buildRange(events, rangeOptions)],
  });
  core.transport.start();
  return {
    ...core,
    replaceEvents: (nextEvents, runId = 1) =>
      core.dispatcher.replaceBuffer({
        runId,
        currentRange: buildRange(nextEvents),
        jumpRanges: [],
      }),
    /** Returns each sent message as "<timestamp in ms>: <bytes>". */
    listOutput: () =>
      formatEvents(sentEvents).map(
        (bytes, index) => `${sentEvents[index].timestampHostTicks / 1e6}: ${bytes}`,
      ),
  };
}
