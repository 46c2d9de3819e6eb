import AsyncStorage from '@react-native-async-storage/async-storage';
import { callNative, STORAGE_FULL_PATTERNS } from '@/native-modules/nativeError';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

export function createKeyValueStorage(): KeyValueStorage {
  return {
    getAllKeys: () => callNative('list the keys', [], () => AsyncStorage.getAllKeys()),
    getItem: (key) => callNative(`read key ${key}`, [], () => AsyncStorage.getItem(key)),
    setItem: (key, value) =>
      callNative(`write key ${key}`, STORAGE_FULL_PATTERNS, () => AsyncStorage.setItem(key, value)),
    removeItem: (key) =>
      callNative(`remove key ${key}`, STORAGE_FULL_PATTERNS, () => AsyncStorage.removeItem(key)),
  };
}
