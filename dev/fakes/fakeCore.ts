import { createStatusByte, NOTE_ON } from '@/src/project/midiStatus';
import type { MidiMessage } from '@/src/services/midi';
import type { ClockPosition, Transport } from '@/src/services/timing';

import { createEmitter } from './emitter';
import { createNoteOff, FakeDispatcher } from './FakeDispatcher';
import { createFakeMonitor } from './fakeMonitor';
import { FakeTimeline } from './FakeTimeline';
import {
  createTimeAdvancer,
  LOOK_AHEAD_NS,
  NANOSECONDS_PER_MS,
  type SentEvent,
  type SimulatedCore,
} from './simulatedCore';

const MAX_LATENESS_NS = 30 * NANOSECONDS_PER_MS;
const PREVIEW_DURATION_NS = 150 * NANOSECONDS_PER_MS;

/** A TypeScript stand-in for the C++ core. One contract suite runs against both. */
export function createFakeCore(): SimulatedCore {
  const sentEvents = createEmitter<SentEvent>();
  const inputMessages = createEmitter<MidiMessage>();
  const positionUpdates = createEmitter();
  const monitor = createFakeMonitor();
  const timeline = new FakeTimeline();
  const dispatcher = new FakeDispatcher((message, tick) =>
    sendMessage(message, timeline.getTimeNs(tick)),
  );

  let nowNs = 0;
  let runStartNs = 0;
  let lastTimestampNs = 0;
  let isPlaying = false;
  let requestedTick = Infinity;
  let preview: { noteOff: MidiMessage; releaseTimeNs: number } | null = null;
  let reportedPosition = getPosition();

  function getHorizonTick(): number {
    return timeline.getTick(nowNs + LOOK_AHEAD_NS);
  }

  function sendMessage(message: MidiMessage, timeNs: number): void {
    lastTimestampNs = Math.max(lastTimestampNs, timeNs);
    monitor.logMessage('sent', message, (lastTimestampNs - runStartNs) / 1e9);
    sentEvents.emit({ ...message, timestampHostTicks: lastTimestampNs });
  }

  function getPosition(): ClockPosition {
    return {
      isPlaying,
      tempo: timeline.tempo,
      runId: dispatcher.runId,
      runStartTick: 0,
      tick: isPlaying ? timeline.getTick(nowNs) : 0,
      cursorTick: dispatcher.cursorTick,
      cycle: null,
      wrapOffsetTicks: 0,
    };
  }

  function stop(): void {
    dispatcher.endRun(getHorizonTick());
    isPlaying = false;
  }

  function releasePreview(): void {
    if (preview !== null) sendMessage(preview.noteOff, nowNs);
    preview = null;
  }

  function reportPosition(): void {
    const isRequestDue = isPlaying && dispatcher.cursorTick > requestedTick;
    const hasChanged =
      isPlaying !== reportedPosition.isPlaying ||
      dispatcher.runId !== reportedPosition.runId ||
      timeline.tempo !== reportedPosition.tempo;
    if (!isRequestDue && !hasChanged) return;
    if (isRequestDue) requestedTick = Infinity;
    reportedPosition = getPosition();
    positionUpdates.emit();
  }

  function runCycle(timeNs: number): void {
    nowNs = timeNs;
    if (preview !== null && nowNs >= preview.releaseTimeNs) releasePreview();
    if (isPlaying) {
      dispatcher.dispatchUntil(getHorizonTick(), timeline.getTick(nowNs - MAX_LATENESS_NS));
      if (dispatcher.hasSongEnded()) stop();
    }
    reportPosition();
  }

  const transport: Transport = {
    getPosition,
    requestPositionUpdate: (tick) => (requestedTick = tick),
    onPositionUpdate: positionUpdates.subscribe,
    start() {
      stop();
      runStartNs = nowNs + LOOK_AHEAD_NS;
      timeline.setAnchor(0, runStartNs);
      dispatcher.beginRun();
      isPlaying = true;
    },
    stop,
    setTempo(tempo) {
      timeline.setAnchor(getHorizonTick(), timeline.getTimeNs(getHorizonTick()));
      timeline.tempo = tempo;
    },
    // The fake has no Link peers, and without them both timelines behave alike.
    setQuantum: () => undefined,
    selectTimeline: () => undefined,
  };

  return {
    transport,
    dispatcher: {
      replaceBuffer: (buffer) => (dispatcher.buffer = buffer),
      sendPreviewNote(channel, note, velocity) {
        const noteOn = { status: createStatusByte(NOTE_ON, channel), data1: note, data2: velocity };
        releasePreview();
        sendMessage(noteOn, nowNs);
        preview = { noteOff: createNoteOff(noteOn), releaseTimeNs: nowNs + PREVIEW_DURATION_NS };
      },
    },
    midiInput: { onMessage: inputMessages.subscribe },
    midiMonitor: monitor,
    onSend: sentEvents.subscribe,
    injectInput(message) {
      monitor.logMessage('received', message, (nowNs - runStartNs) / 1e9);
      inputMessages.emit(message);
    },
    advanceTime: createTimeAdvancer(runCycle),
  };
}
