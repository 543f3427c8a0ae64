import type { Unsubscribe } from './subscription';

export interface MidiMessage {
  status: number;
  data1: number;
  data2: number;
}

export interface MidiInput {
  /** Calls `listener` for each channel message from the selected input or the plugin's host. */
  onMessage: (listener: (message: MidiMessage) => void) => Unsubscribe;
}

export const MONITOR_CAPACITY = 500;

export type MessageDirection = 'sent' | 'received';

export interface LoggedMessage extends MidiMessage {
  /** Starts at 1 and increases by one per message of one direction. */
  sequenceNumber: number;
  /** The message's timestamp relative to the start of the latest run, or to launch before one. */
  timeSeconds: number;
}

/** The core's log of the latest messages. Logging runs no JavaScript. */
export interface MidiMonitor {
  /** Returns, oldest first, the logged messages that follow `afterSequenceNumber`. */
  readMessages: (direction: MessageDirection, afterSequenceNumber: number) => LoggedMessage[];
}

/** As an output, the app's virtual source; as an input, its virtual destination. Always listed. */
export const VIRTUAL_PORT_ID = 'virtual';
/** The network session. Always listed; it is enabled when first selected. */
export const NETWORK_SESSION_ID = 'network';

export interface MidiEndpoint {
  /** Stable across launches and reconnections. */
  id: string;
  name: string;
  /** `app` is a virtual endpoint of another app. */
  kind: 'hardware' | 'app' | 'virtual' | 'network';
}

export const BUILT_IN_ENDPOINTS: readonly MidiEndpoint[] = [
  { id: VIRTUAL_PORT_ID, name: 'Virtual port', kind: 'virtual' },
  { id: NETWORK_SESSION_ID, name: 'Network session', kind: 'network' },
];

export interface MidiPorts {
  listOutputs: () => MidiEndpoint[];
  listInputs: () => MidiEndpoint[];
  /** Returns the number of peers in the network session, without enabling it. */
  getNetworkConnectionCount: () => number;
  /** Calls `listener` when an endpoint or a network connection appears or disappears. */
  onEndpointsChange: (listener: () => void) => Unsubscribe;
  /** Routes to the listed outputs that are present, and releases the notes of the removed ones. */
  selectOutputs: (endpointIds: string[]) => void;
  selectInput: (endpointId: string | null) => void;
}
