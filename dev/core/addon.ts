import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import type { CoreBridge, CoreEventName, TransportBridge } from '@/modules/midi/src/coreBridge';
import { getElement } from '@/src/project/getElement';
import type { MidiMessage } from '@/src/services/midi';
import { unpackMessage } from '@/src/services/native/coreEncoding';

import { createEmitter } from '../fakes/emitter';

/** Mirrors `HostBlock` in C++. */
interface HostBlock {
  sampleTime: number;
  sampleRate: number;
  frameCount: number;
  isMoving: boolean;
  tempo: number;
  beat: number;
  isCycling: boolean;
  cycleStartBeat: number;
  cycleEndBeat: number;
  isOffline: boolean;
}

interface AddonPlayer extends Omit<CoreBridge, 'addListener'> {
  takeOutput: () => number[];
}

interface MessageReceiver {
  receiveMessage: (packedMessage: number) => void;
}

type PlayerFactory<Methods> = (onUpdate: (updateFlag: number) => void) => AddonPlayer & Methods;

interface Addon {
  createSimulatedPlayer: PlayerFactory<
    TransportBridge & MessageReceiver & { process: (timeNs: number) => void }
  >;
  createThreadedPlayer: PlayerFactory<TransportBridge>;
  createHostPlayer: PlayerFactory<MessageReceiver & { render: (block: HostBlock) => void }>;
  getMonotonicTimeNs: () => number;
}

const POSITION_UPDATE_FLAG = 1;
const OUTPUT_RECORD_LENGTH = 3;

/** `npm run build:core` builds it. The path is relative to the repository root. */
const ADDON_PATH = resolve('dev/core/build/Release/core.node');

export const addon = createRequire(ADDON_PATH)(ADDON_PATH) as Addon;

/** Creates a player and gives it the events that the native module has on iOS. */
export function createBridge<Methods>(
  createPlayer: PlayerFactory<Methods>,
): CoreBridge & AddonPlayer & Methods {
  const emitters = { onPositionUpdate: createEmitter(), onInput: createEmitter() };
  const player = createPlayer((updateFlag) =>
    emitters[updateFlag === POSITION_UPDATE_FLAG ? 'onPositionUpdate' : 'onInput'].emit(),
  );
  return {
    ...player,
    addListener: (eventName: CoreEventName, listener: () => void) => ({
      remove: emitters[eventName].subscribe(listener),
    }),
  };
}

export interface OutputRecord {
  message: MidiMessage;
  /** Nanoseconds for a standalone player, and a sample offset for a host player. */
  timestamp: number;
  /** The monotonic time at which the player sent the message. */
  sendTimeNs: number;
}

/** Returns the messages that `player` has sent since the last call. */
export function takeOutputRecords(player: AddonPlayer): OutputRecord[] {
  const values = player.takeOutput();
  const records: OutputRecord[] = [];
  for (let index = 0; index < values.length; index += OUTPUT_RECORD_LENGTH) {
    records.push({
      message: unpackMessage(getElement(values, index)),
      timestamp: getElement(values, index + 1),
      sendTimeNs: getElement(values, index + 2),
    });
  }
  return records;
}
