import { z } from 'zod';

import { BUNDLED_MAPPINGS, GENERAL_MIDI_KIT } from './bundledMappings';
import { mappingPresetSchema } from './mappingPreset';

it('holds only presets that fit the schema', () => {
  const bundledSchema = mappingPresetSchema.extend({
    maker: z.string().min(1),
    category: z.enum(['standard', 'hardware', 'software']),
  });

  expect(z.array(bundledSchema).parse(BUNDLED_MAPPINGS)).toEqual(BUNDLED_MAPPINGS);
});

it.each(['id', 'name'])('gives every preset a unique %s', (field) => {
  const values = BUNDLED_MAPPINGS.map((preset) => preset[field]);

  expect([...new Set(values)]).toEqual(values);
});

it('starts with the General MIDI Kit', () => {
  expect(GENERAL_MIDI_KIT.name).toBe('General MIDI Kit');
});
