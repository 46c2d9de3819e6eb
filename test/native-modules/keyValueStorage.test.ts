import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeyValueStorage } from '@/native-modules/createKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const storage = createKeyValueStorage();

beforeEach(() => AsyncStorage.clear());

it('reads a written value', async () => {
  await storage.setItem('project:1', '{}');

  expect(await storage.getItem('project:1')).toBe('{}');
});

it('lists the keys that were not removed', async () => {
  await storage.setItem('project:1', '{}');
  await storage.setItem('project:2', '{}');

  await storage.removeItem('project:1');

  expect(await storage.getAllKeys()).toEqual(['project:2']);
});

it.each([
  ['database or disk is full (code 13 SQLITE_FULL)', 'storage-full'],
  ['Failed to write value.Error Domain=NSCocoaErrorDomain Code=640', 'storage-full'],
  ['Failed to write value.Error Domain=NSCocoaErrorDomain Code=513', 'unknown'],
])('reports "%s" as %s', async (message, code) => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error(message));

  await expect(storage.setItem('project:1', '{}')).rejects.toMatchObject({ code });
});
