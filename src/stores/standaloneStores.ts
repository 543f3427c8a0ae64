import type { StandaloneServices } from '@/src/services/services';

import { createCommonStores, type CommonStores } from './commonStores';
import { createLibraryStore, type LibraryStore } from './libraryStore';
import { createMidiStore, type MidiStore } from './midiStore';

export interface StandaloneStores extends CommonStores {
  services: StandaloneServices;
  libraryStore: LibraryStore;
  midiStore: MidiStore;
}

export function createStandaloneStores(services: StandaloneServices): StandaloneStores {
  const commonStores = createCommonStores(services);
  services.lifecycle.onBackground(() => void commonStores.storage.flushWrites());
  return {
    ...commonStores,
    services,
    libraryStore: createLibraryStore(services, commonStores),
    midiStore: createMidiStore(services, commonStores.storage),
  };
}

/** Loads what the first screen needs. The library's `status` reports the result. */
export async function loadStandaloneStores(stores: StandaloneStores): Promise<void> {
  await stores.midiStore.getState().loadSettings();
  await stores.libraryStore.getState().loadLibrary();
}
