import type { MappingPreset } from './mappingPreset';

import mappingsAsset from '@/assets/mappings.json';
import { getElement } from '@/src/project/getElement';


export interface BundledMapping extends MappingPreset {
  maker: string;
  category: 'standard' | 'hardware' | 'software';
}

/** Read-only presets. Projects store their ids, so an id must never change. */
export const BUNDLED_MAPPINGS = mappingsAsset as readonly BundledMapping[];

export const GENERAL_MIDI_KIT = getElement(BUNDLED_MAPPINGS, 0);
