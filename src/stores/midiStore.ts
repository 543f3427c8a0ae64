import { createStore, type StoreApi } from 'zustand/vanilla';

import { NETWORK_SESSION_ID, type MidiEndpoint } from '@/src/services/midi';
import type { LinkStatus } from '@/src/services/network';
import type { StandaloneServices } from '@/src/services/services';
import type { BufferedStorage } from '@/src/storage/bufferedStorage';
import {
  DEFAULT_MIDI_SETTINGS,
  loadMidiSettings,
  saveMidiSettings,
  type MidiSettings,
} from '@/src/storage/midiSettings';

interface Endpoints {
  /** The endpoints that are present now. */
  outputs: MidiEndpoint[];
  inputs: MidiEndpoint[];
  networkConnectionCount: number;
}

export interface MidiState extends MidiSettings, Endpoints {
  linkStatus: LinkStatus;
  loadSettings: () => Promise<void>;
  /** Selecting the network session first asks for local-network access. */
  toggleOutput: (endpointId: string) => Promise<void>;
  selectInput: (endpointId: string | null) => Promise<void>;
  /** Resolves with whether access is granted. Call it before enabling a network option. */
  requestNetworkAccess: () => Promise<boolean>;
}

export type MidiStore = StoreApi<MidiState>;

function isEndpointAllowed({ networkAccess }: MidiSettings, endpointId: string | null): boolean {
  return endpointId !== NETWORK_SESSION_ID || networkAccess === 'granted';
}

/** Returns the selected outputs that can receive messages now. */
export function listActiveOutputs(state: MidiState): MidiEndpoint[] {
  return state.outputs.filter(
    ({ id }) => state.selectedOutputIds.includes(id) && isEndpointAllowed(state, id),
  );
}

/** Returns the selected input if it can deliver messages now. */
export function findActiveInput(state: MidiState): MidiEndpoint | undefined {
  return state.inputs.find(
    ({ id }) => id === state.selectedInputId && isEndpointAllowed(state, id),
  );
}

/** `denied` means that the input is the network session and local-network access is off. */
export type InputStatus = 'active' | 'unselected' | 'disconnected' | 'denied';

export function getInputStatus(state: MidiState): InputStatus {
  if (state.selectedInputId === null) return 'unselected';
  if (!isEndpointAllowed(state, state.selectedInputId)) return 'denied';
  return findActiveInput(state) === undefined ? 'disconnected' : 'active';
}

export function createMidiStore(services: StandaloneServices, storage: BufferedStorage): MidiStore {
  const { ports, link, localNetwork, lifecycle } = services;

  function readEndpoints(): Endpoints {
    return {
      outputs: ports.listOutputs(),
      inputs: ports.listInputs(),
      networkConnectionCount: ports.getNetworkConnectionCount(),
    };
  }

  return createStore((set, get) => {
    let pendingAccessRequest: Promise<'granted' | 'denied'> | null = null;
    let requestedInputId: string | null = null;

    function applyRouting(): void {
      ports.selectOutputs(listActiveOutputs(get()).map(({ id }) => id));
      ports.selectInput(findActiveInput(get())?.id ?? null);
    }

    function changeSettings(changes: Partial<MidiSettings>): void {
      set(changes);
      saveMidiSettings(storage, get());
      applyRouting();
    }

    async function requestNetworkAccess(): Promise<boolean> {
      pendingAccessRequest ??= localNetwork
        .requestAccess()
        .finally(() => (pendingAccessRequest = null));
      const networkAccess = await pendingAccessRequest;
      if (networkAccess !== get().networkAccess) changeSettings({ networkAccess });
      return networkAccess === 'granted';
    }

    /** The user can change the decision in Settings. Checking a decided one shows no prompt. */
    function recheckNetworkAccess(): void {
      if (get().networkAccess !== 'unknown') void requestNetworkAccess();
    }

    async function authorizeEndpoint(endpointId: string | null): Promise<boolean> {
      return isEndpointAllowed(get(), endpointId) || requestNetworkAccess();
    }

    ports.onEndpointsChange(() => {
      set(readEndpoints());
      applyRouting();
    });
    link.onStatusChange(() => set({ linkStatus: link.getStatus() }));
    lifecycle.onForeground(recheckNetworkAccess);

    return {
      ...DEFAULT_MIDI_SETTINGS,
      ...readEndpoints(),
      linkStatus: link.getStatus(),
      requestNetworkAccess,

      async loadSettings() {
        set(await loadMidiSettings(storage));
        applyRouting();
        recheckNetworkAccess();
      },

      async toggleOutput(endpointId) {
        const isSelected = get().selectedOutputIds.includes(endpointId);
        if (!isSelected && !(await authorizeEndpoint(endpointId))) return;
        const otherIds = get().selectedOutputIds.filter((id) => id !== endpointId);
        changeSettings({ selectedOutputIds: isSelected ? otherIds : [...otherIds, endpointId] });
      },

      async selectInput(endpointId) {
        requestedInputId = endpointId;
        if (!(await authorizeEndpoint(endpointId))) return;
        // The user may have chosen another input while the access request was pending.
        if (requestedInputId === endpointId) changeSettings({ selectedInputId: endpointId });
      },
    };
  });
}
