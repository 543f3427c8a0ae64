import type { CoreBridge, Subscription, TransportBridge } from '@/modules/midi/src/coreBridge';
import { createStatusByte, NOTE_ON } from '@/src/project/midiStatus';

import {
  MONITOR_CAPACITY,
  type LoggedMessage,
  type MessageDirection,
  type MidiInput,
} from '../midi';
import type { CommonServices } from '../services';
import type { Unsubscribe } from '../subscription';
import type { PositionSource, Transport } from '../timing';

import { decodeMessages, decodePosition, encodeEventBuffer, packMessage } from './coreEncoding';

/** The capacity of the core's log. */
const MAX_INPUT_BATCH_SIZE = 8192;

export function createUnsubscribe(subscription: Subscription): Unsubscribe {
  return () => subscription.remove();
}

/** Returns, oldest first, the latest `maxCount` messages that follow `afterSequenceNumber`. */
function readLog(
  bridge: CoreBridge,
  direction: MessageDirection,
  afterSequenceNumber: number,
  maxCount: number,
): LoggedMessage[] {
  return decodeMessages(bridge.readMessages(direction === 'sent', afterSequenceNumber, maxCount));
}

/** Reads input from the core's log in batches, so that a burst costs one event. */
function createMidiInput(bridge: CoreBridge): MidiInput {
  return {
    onMessage(listener) {
      const [latestMessage] = readLog(bridge, 'received', 0, 1);
      let sequenceNumber = latestMessage?.sequenceNumber ?? 0;

      function deliverMessages(): void {
        for (const message of readLog(bridge, 'received', sequenceNumber, MAX_INPUT_BATCH_SIZE)) {
          sequenceNumber = message.sequenceNumber;
          listener(message);
        }
      }

      return createUnsubscribe(bridge.addListener('onInput', deliverMessages));
    },
  };
}

export function createCoreServices(
  bridge: CoreBridge,
): Pick<CommonServices, 'dispatcher' | 'midiInput' | 'midiMonitor'> {
  return {
    dispatcher: {
      replaceBuffer: (buffer) => bridge.replaceBuffer(encodeEventBuffer(buffer)),
      sendPreviewNote(channel, note, velocity) {
        const status = createStatusByte(NOTE_ON, channel);
        bridge.sendPreviewNote(packMessage({ status, data1: note, data2: velocity }));
      },
    },
    midiInput: createMidiInput(bridge),
    midiMonitor: {
      readMessages: (direction, afterSequenceNumber) =>
        readLog(bridge, direction, afterSequenceNumber, MONITOR_CAPACITY),
    },
  };
}

export function createPositionSource(bridge: CoreBridge): PositionSource {
  return {
    getPosition: () => decodePosition(bridge.getPosition()),
    requestPositionUpdate: (tick) => bridge.requestPositionUpdate(tick),
    onPositionUpdate: (listener) =>
      createUnsubscribe(bridge.addListener('onPositionUpdate', listener)),
  };
}

export function createTransport(
  coreBridge: CoreBridge,
  transportBridge: TransportBridge,
): Transport {
  return {
    ...createPositionSource(coreBridge),
    start: () => transportBridge.start(),
    stop: () => transportBridge.stop(),
    setTempo: (tempo) => transportBridge.setTempo(tempo),
    setQuantum: (quarterNoteCount) => transportBridge.setQuantum(quarterNoteCount),
    selectTimeline: (timeline) => transportBridge.setLinkSelected(timeline === 'link'),
  };
}
