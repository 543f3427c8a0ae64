import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from './fieldSchemas';
import { patternSchema } from './projectSchema';

export const patternPresetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  data: patternSchema,
});

export type PatternPreset = z.infer<typeof patternPresetSchema>;
