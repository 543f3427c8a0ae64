import { z } from 'zod';

import { createIntegerSchema, idSchema } from '@/src/project/fieldSchemas';
import { RANGES } from '@/src/project/limits';
import { mappingSchema } from '@/src/project/projectSchema';

export const mappingPresetSchema = mappingSchema.extend({
  id: idSchema,
  /** The channel on which the instrument listens with its factory settings. */
  defaultChannel: createIntegerSchema(RANGES.channel).nullable().default(null),
  /** The device mode that the notes require, as text for the user. */
  setupHint: z.string().nullable().default(null),
});

export type MappingPreset = z.infer<typeof mappingPresetSchema>;
