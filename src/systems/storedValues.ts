import type { z } from 'zod';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

export const PROJECT_KEY_PREFIX = 'project:';
export const SHELF_KEY_PREFIX = 'shelf:';

export async function getKeysWithPrefix(
  keyValueStorage: KeyValueStorage,
  ...prefixes: string[]
): Promise<string[]> {
  const keys = await keyValueStorage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

export async function readRequiredItem(
  keyValueStorage: KeyValueStorage,
  key: string
): Promise<string> {
  const value = await keyValueStorage.getItem(key);
  if (value === null) {
    throw new Error(`key ${key} has no stored value`);
  }
  return value;
}

/** Resolves with null for an absent key. Rejects when the value does not match `schema`. */
export async function readStoredValue<T>(
  keyValueStorage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>
): Promise<T | null> {
  const json = await keyValueStorage.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}
