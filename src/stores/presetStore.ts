import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IdFactory } from '@/src/project/defaults';
import { getUniqueName } from '@/src/project/names';
import type { Preset, PresetRepository } from '@/src/storage/presetRepository';

export interface PresetState<Item extends Preset> {
  /** The user's presets, sorted by name. */
  presets: Item[];
  /** The stored presets that could not be read. */
  damagedIds: string[];
  loadPresets: () => Promise<void>;
  /** Stores a new preset and returns it, with a numbered name if its own was taken. */
  addPreset: (fields: Omit<Item, 'id'>) => Item;
  /** Replaces the preset with the same id and returns it, likewise with a unique name. */
  updatePreset: (preset: Item) => Item;
  deletePreset: (presetId: string) => void;
  deleteDamagedPresets: () => void;
}

export type PresetStore<Item extends Preset> = StoreApi<PresetState<Item>>;

function sortByName<Item extends Preset>(presets: Item[]): Item[] {
  return [...presets].sort((left, right) => left.name.localeCompare(right.name));
}

export function createPresetStore<Item extends Preset>(
  repository: PresetRepository<Item>,
  createId: IdFactory,
  reservedNames: readonly string[] = [],
): PresetStore<Item> {
  return createStore((set, get) => {
    const listOtherPresets = (presetId: string) =>
      get().presets.filter(({ id }) => id !== presetId);

    function updatePreset(preset: Item): Item {
      const otherPresets = listOtherPresets(preset.id);
      const takenNames = [...reservedNames, ...otherPresets.map(({ name }) => name)];
      const savedPreset = { ...preset, name: getUniqueName(preset.name, takenNames) };
      repository.savePreset(savedPreset);
      set({ presets: sortByName([...otherPresets, savedPreset]) });
      return savedPreset;
    }

    return {
      presets: [],
      damagedIds: [],
      async loadPresets() {
        const initialPresets = get().presets;
        const result = await repository.loadPresets();
        // A preset that was saved or deleted during the reads makes `result` stale.
        if (get().presets !== initialPresets) return get().loadPresets();
        set({ presets: sortByName(result.presets), damagedIds: result.damagedIds });
      },
      addPreset: (fields) => updatePreset({ ...fields, id: createId() } as Item),
      updatePreset,
      deletePreset(presetId) {
        repository.deletePreset(presetId);
        set({ presets: listOtherPresets(presetId) });
      },
      deleteDamagedPresets() {
        for (const presetId of get().damagedIds) repository.deletePreset(presetId);
        set({ damagedIds: [] });
      },
    };
  });
}
