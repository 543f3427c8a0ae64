import { BUNDLED_MAPPINGS } from '@/src/mapping/bundledMappings';
import type { MappingPreset } from '@/src/mapping/mappingPreset';
import type { PatternPreset } from '@/src/project/patternPreset';
import type { CommonServices } from '@/src/services/services';
import { createBufferedStorage, type BufferedStorage } from '@/src/storage/bufferedStorage';
import {
  createMappingRepository,
  createPatternPresetRepository,
} from '@/src/storage/presetRepository';

import { createMonitorStore, type MonitorStore } from './monitorStore';
import { createPresetStore, type PresetStore } from './presetStore';
import { createToastStore, type ToastStore } from './toastStore';

/** The state that the standalone app and each plugin instance have in common. */
export interface CommonStores {
  services: CommonServices;
  storage: BufferedStorage;
  toastStore: ToastStore;
  monitorStore: MonitorStore;
  mappingStore: PresetStore<MappingPreset>;
  patternPresetStore: PresetStore<PatternPreset>;
}

export function createCommonStores(services: CommonServices): CommonStores {
  const { createId } = services.random;
  const toastStore = createToastStore();
  const storage = createBufferedStorage(services.storage, () =>
    toastStore.getState().showToast({
      tone: 'warning',
      message: 'Couldn’t save your changes',
      detail: 'Mutabeat keeps them and will try again. Check your free storage.',
    }),
  );
  const bundledNames = BUNDLED_MAPPINGS.map(({ name }) => name);
  return {
    services,
    storage,
    toastStore,
    monitorStore: createMonitorStore(services.midiMonitor),
    mappingStore: createPresetStore(createMappingRepository(storage), createId, bundledNames),
    patternPresetStore: createPresetStore(createPatternPresetRepository(storage), createId),
  };
}

export async function loadPresets({
  mappingStore,
  patternPresetStore,
}: CommonStores): Promise<void> {
  await Promise.all([
    mappingStore.getState().loadPresets(),
    patternPresetStore.getState().loadPresets(),
  ]);
}
