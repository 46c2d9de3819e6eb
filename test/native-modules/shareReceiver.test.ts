import { emitForegroundEvent } from '@test/native-modules/support/nativeEvents';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import { createShareReceiver } from '@/native-modules/createShareReceiver';
import type { ShareReceiver } from '@/services/ShareReceiver';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const getFileName = jest.fn();
let receiver: ShareReceiver;

function mockSharedImage(uri: string): void {
  jest.mocked(getSharedPayloads).mockReturnValue([{ shareType: 'image', value: uri }]);
}

beforeEach(() => {
  jest.clearAllMocks();
  receiver = createShareReceiver({ getFileName });
});

it.each([
  { uri: 'file:///group/1/My%20trip.heic', providerName: null, fileName: 'My trip.heic' },
  { uri: 'content://media/images/7', providerName: 'IMG_7.jpg', fileName: 'IMG_7.jpg' },
  { uri: 'content://media/images/8', providerName: null, fileName: '8' },
])('names $uri $fileName', async ({ uri, providerName, fileName }) => {
  mockSharedImage(uri);
  getFileName.mockResolvedValue(providerName);

  expect(await receiver.getSharedFiles()).toEqual([{ uri, fileName }]);
});

it('ignores shared text and links', async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([
    { shareType: 'text', value: 'Look at this' },
    { shareType: 'url', value: 'https://frieze.example' },
  ]);

  expect(await receiver.getSharedFiles()).toEqual([]);
});

it('keeps the files after a read, because clearing deletes them', async () => {
  mockSharedImage('file:///photo.jpg');

  await receiver.getSharedFiles();

  expect(clearSharedPayloads).not.toHaveBeenCalled();
});

it('clears the share that was read', async () => {
  mockSharedImage('file:///first.jpg');
  await receiver.getSharedFiles();

  await receiver.clearSharedFiles();

  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

it('keeps a share that arrived after the read', async () => {
  mockSharedImage('file:///first.jpg');
  await receiver.getSharedFiles();
  mockSharedImage('file:///second.jpg');

  await receiver.clearSharedFiles();

  expect(clearSharedPayloads).not.toHaveBeenCalled();
});

it.each([
  { url: 'frieze://expo-sharing', callCount: 1 },
  { url: 'frieze://other', callCount: 0 },
])('notifies $callCount times for link $url', ({ url, callCount }) => {
  const listener = jest.fn();
  receiver.addShareListener(listener);

  jest.mocked(Linking.addEventListener).mock.calls[0][1]({ url });

  expect(listener).toHaveBeenCalledTimes(callCount);
});

it('notifies on returning to the foreground', () => {
  const listener = jest.fn();
  receiver.addShareListener(listener);

  emitForegroundEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});
