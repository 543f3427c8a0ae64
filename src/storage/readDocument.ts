import type { z } from 'zod';

import type { BufferedStorage } from './bufferedStorage';

/** Returns the JSON document at `key`, or `null` if it is absent, unreadable or invalid. */
export async function readDocument<Document>(
  storage: BufferedStorage,
  key: string,
  schema: z.ZodType<Document>,
): Promise<Document | null> {
  try {
    const json = await storage.readValue(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
