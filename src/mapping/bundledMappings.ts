import mappingsAsset from '@/assets/mappings.json';
import { getElement } from '@/src/project/getElement';

import type { MappingPreset } from './mappingPreset';

export interface BundledMapping extends MappingPreset {
  maker: string;
  category: 'standard' | 'hardware' | 'software';
}

/** Read-only presets. Projects store their ids, so an id must never change. */
export const BUNDLED_MAPPINGS = mappingsAsset as readonly BundledMapping[];

export const GENERAL_MIDI_KIT = getElement(BUNDLED_MAPPINGS, 0);

/** Looks `presetId` up among `userPresets` and the bundled presets. */
export function findMappingPreset(
  userPresets: readonly MappingPreset[],
  presetId: string | null,
): MappingPreset | undefined {
  return [...userPresets, ...BUNDLED_MAPPINGS].find(({ id }) => id === presetId);
}

export function isBundledMapping(presetId: string): boolean {
  return BUNDLED_MAPPINGS.some(({ id }) => id === presetId);
}
