import { z } from 'zod';

import { mappingPresetSchema, type MappingPreset } from '@/src/mapping/mappingPreset';
import { patternPresetSchema, type PatternPreset } from '@/src/project/patternPreset';

import type { BufferedStorage } from './bufferedStorage';
import { readDocument } from './readDocument';

const PRESET_FORMAT_VERSION = 1;

export interface Preset {
  id: string;
  name: string;
}

export interface PresetRepository<Item extends Preset> {
  /** Loads every readable preset. A damaged one is reported by its id and left as it is. */
  loadPresets: () => Promise<{ presets: Item[]; damagedIds: string[] }>;
  savePreset: (preset: Item) => void;
  deletePreset: (presetId: string) => void;
}

/** Stores each preset under its own key, so that one bad document cannot affect another. */
function createPresetRepository<Item extends Preset>(
  storage: BufferedStorage,
  keyPrefix: string,
  presetSchema: z.ZodType<Item>,
): PresetRepository<Item> {
  const documentSchema = z
    .looseObject({ version: z.literal(PRESET_FORMAT_VERSION) })
    .transform((document) => presetSchema.parse(document));

  async function readPreset(id: string): Promise<Item | null> {
    const preset = await readDocument(storage, keyPrefix + id, documentSchema);
    // The key is the identity: a write must not affect a preset whose id this document repeats.
    return preset && { ...preset, id };
  }

  return {
    async loadPresets() {
      const keys = await storage.listKeys(keyPrefix);
      const ids = keys.map((key) => key.slice(keyPrefix.length));
      const documents = await Promise.all(ids.map(readPreset));
      return {
        presets: documents.filter((document) => document !== null),
        damagedIds: ids.filter((_, index) => documents[index] === null),
      };
    },

    savePreset(preset) {
      const document = { version: PRESET_FORMAT_VERSION, ...preset };
      storage.writeValue(keyPrefix + preset.id, JSON.stringify(document));
    },

    deletePreset: (presetId) => storage.removeValue(keyPrefix + presetId),
  };
}

export function createMappingRepository(storage: BufferedStorage): PresetRepository<MappingPreset> {
  return createPresetRepository(storage, 'mapping-preset:', mappingPresetSchema);
}

export function createPatternPresetRepository(
  storage: BufferedStorage,
): PresetRepository<PatternPreset> {
  return createPresetRepository(storage, 'pattern-preset:', patternPresetSchema);
}
