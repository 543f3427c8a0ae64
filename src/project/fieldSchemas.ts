import { z } from 'zod';

import { MAX_NAME_LENGTH, type NumberRange } from './limits';

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const timestampSchema = z.iso.datetime({ offset: true });

export function createIntegerSchema(range: NumberRange) {
  return z.int().min(range.min).max(range.max);
}
