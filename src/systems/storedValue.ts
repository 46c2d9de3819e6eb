import type { z } from 'zod';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** Resolves with null for an absent key. Rejects when the value does not match `schema`. */
export async function readStoredValue<T>(
  keyValueStorage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>
): Promise<T | null> {
  const json = await keyValueStorage.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}
