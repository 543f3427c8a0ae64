import type { AppLifecycle, FileExchange, Haptics, KeyValueStorage, RandomSource } from './device';
import type { HostDocument } from './hostDocument';
import type { MidiInput, MidiMonitor, MidiPorts } from './midi';
import type { LinkService, LocalNetworkAccess } from './network';
import type { EventDispatcher, PositionSource, Transport } from './timing';

/** The device access that the standalone app and each plugin instance have in common. */
export interface CommonServices {
  appVersion: string;
  dispatcher: EventDispatcher;
  files: FileExchange;
  haptics: Haptics;
  midiInput: MidiInput;
  midiMonitor: MidiMonitor;
  random: RandomSource;
  storage: KeyValueStorage;
}

export interface StandaloneServices extends CommonServices {
  lifecycle: AppLifecycle;
  link: LinkService;
  localNetwork: LocalNetworkAccess;
  ports: MidiPorts;
  transport: Transport;
}

export interface PluginServices extends CommonServices {
  hostClock: PositionSource;
  hostDocument: HostDocument;
}
