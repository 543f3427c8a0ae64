import { packMessage } from '@/src/services/native/coreEncoding';
import { createCoreServices, createTransport } from '@/src/services/native/coreServices';

import { createEmitter } from '../fakes/emitter';
import { createTimeAdvancer, type SentEvent, type SimulatedCore } from '../fakes/simulatedCore';

import { addon, createBridge, takeOutputRecords } from './addon';

/** The C++ standalone player behind the production adapters, on a simulated clock. */
export function createNativeCore(cycleIntervalMs?: number): SimulatedCore {
  const bridge = createBridge(addon.createSimulatedPlayer);
  const sentEvents = createEmitter<SentEvent>();
  const { dispatcher, midiInput, midiMonitor } = createCoreServices(bridge);
  const transport = createTransport(bridge, bridge);
  const positionUpdates = createEmitter();
  let isUpdatePending = false;
  transport.onPositionUpdate(() => (isUpdatePending = true));

  /** Wraps a call that can send messages, so that listeners have them when it returns. */
  function emitOutputAfter<Arguments extends unknown[]>(call: (...args: Arguments) => void) {
    return (...args: Arguments) => {
      call(...args);
      for (const { message, timestamp } of takeOutputRecords(bridge)) {
        sentEvents.emit({ ...message, timestampHostTicks: timestamp });
      }
    };
  }

  const runCycle = emitOutputAfter(bridge.process);
  return {
    dispatcher: { ...dispatcher, sendPreviewNote: emitOutputAfter(dispatcher.sendPreviewNote) },
    transport: {
      ...transport,
      start: emitOutputAfter(transport.start),
      stop: emitOutputAfter(transport.stop),
      onPositionUpdate: positionUpdates.subscribe,
    },
    midiInput,
    midiMonitor,
    onSend: sentEvents.subscribe,
    injectInput: (message) => bridge.receiveMessage(packMessage(message)),
    advanceTime: createTimeAdvancer((timeNs) => {
      runCycle(timeNs);
      // On a device, an update reaches JavaScript only after the cycle that signalled it.
      if (!isUpdatePending) return;
      isUpdatePending = false;
      positionUpdates.emit();
    }, cycleIntervalMs),
  };
}
