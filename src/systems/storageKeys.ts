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
