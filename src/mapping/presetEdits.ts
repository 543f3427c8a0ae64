import { getElement } from '@/src/project/getElement';
import { clampToRange, RANGES } from '@/src/project/limits';
import { getUniqueName } from '@/src/project/names';
import type { Mapping, MappingSlot } from '@/src/project/projectSchema';

import { GENERAL_MIDI_KIT } from './bundledMappings';
import type { MappingPreset } from './mappingPreset';

/** The slots of a new preset: kick, snare, closed hat and open hat. */
export const INITIAL_SLOTS = GENERAL_MIDI_KIT.slots.slice(0, 4);

/** Returns the fields of a user preset that copies `source`, which may be a bundled preset. */
export function copyPresetFields(
  source: Mapping & Partial<MappingPreset>,
): Omit<MappingPreset, 'id'> {
  const { name, slots, defaultChannel = null, setupHint = null } = source;
  return { name, slots, defaultChannel, setupHint };
}

/** Returns a slot to append, one semitone above the last, since most pad banks are chromatic. */
export function createNextSlot(slots: readonly MappingSlot[]): MappingSlot {
  const labels = slots.map(({ label }) => label);
  const lastNote = getElement(slots, slots.length - 1).note;
  return {
    label: getUniqueName(`Slot ${slots.length + 1}`, labels),
    note: clampToRange(lastNote + 1, RANGES.dataByte),
  };
}
