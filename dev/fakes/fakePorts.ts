import { BUILT_IN_ENDPOINTS, type MidiEndpoint, type MidiPorts } from '@/src/services/midi';
import type { Unsubscribe } from '@/src/services/subscription';

import { createEmitter } from './emitter';

export const DRUM_MACHINE: MidiEndpoint = { id: '1001', name: 'TR-8S', kind: 'hardware' };
export const CONTROLLER: MidiEndpoint = { id: '2001', name: 'Launch Control', kind: 'hardware' };

interface Devices {
  outputs: MidiEndpoint[];
  inputs: MidiEndpoint[];
  networkConnectionCount: number;
}

export interface FakePorts extends MidiPorts {
  /** Simulates plugging devices in and out. */
  setDevices: (changes: Partial<Devices>) => void;
  getRouting: () => { outputIds: string[]; inputId: string | null };
  onInputChange: (listener: () => void) => Unsubscribe;
}

/** Starts with `DRUM_MACHINE` and `CONTROLLER` connected. */
export function createFakePorts(): FakePorts {
  const endpointChanges = createEmitter();
  const inputChanges = createEmitter();
  const devices: Devices = {
    outputs: [DRUM_MACHINE],
    inputs: [CONTROLLER],
    networkConnectionCount: 0,
  };
  let outputIds: string[] = [];
  let inputId: string | null = null;

  return {
    listOutputs: () => [...devices.outputs, ...BUILT_IN_ENDPOINTS],
    listInputs: () => [...devices.inputs, ...BUILT_IN_ENDPOINTS],
    getNetworkConnectionCount: () => devices.networkConnectionCount,
    onEndpointsChange: endpointChanges.subscribe,
    selectOutputs: (endpointIds) => (outputIds = endpointIds),
    selectInput(endpointId) {
      inputId = endpointId;
      inputChanges.emit();
    },
    onInputChange: inputChanges.subscribe,
    getRouting: () => ({ outputIds, inputId }),
    setDevices(changes) {
      Object.assign(devices, changes);
      endpointChanges.emit();
    },
  };
}
