import { createMemoryBlobStore } from '@test/fakes/BlobStore';
import { createFakeBilling } from '@test/fakes/FakeBilling';
import { createFakeFileStorage } from '@test/fakes/FakeFileStorage';
import { createFakeKeyValueStorage } from '@test/fakes/FakeKeyValueStorage';
import { createFakeMailComposer } from '@test/fakes/FakeMailComposer';
import { createFakePhotoDecoder } from '@test/fakes/FakePhotoDecoder';
import { createFakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';
import { createFakeSearchClient } from '@test/fakes/FakeSearchClient';
import { createFakeShareReceiver } from '@test/fakes/FakeShareReceiver';
import { createFakeSubjectDetector } from '@test/fakes/FakeSubjectDetector';
import { FAKE_CONFIGURATION, FAKE_DEVICE_INFO } from '@test/fakes/fakeConfiguration';
import { createFakeSystemFontSource } from '@test/fakes/fakeSystemFontSource';
import type { Services } from '@/services/Services';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns a fresh fake device with an empty photo library. */
export function createFakeServices(blobStore = createMemoryBlobStore()) {
  const searchClient = createFakeSearchClient();
  return {
    billing: createFakeBilling(),
    configuration: FAKE_CONFIGURATION,
    deviceInfo: FAKE_DEVICE_INFO,
    fileStorage: createFakeFileStorage(blobStore, searchClient.fetchBytes),
    keyValueStorage: createFakeKeyValueStorage(),
    mailComposer: createFakeMailComposer(),
    photoDecoder: createFakePhotoDecoder(blobStore),
    photoLibrary: createFakePhotoLibrary(blobStore),
    searchClient,
    shareReceiver: createFakeShareReceiver(blobStore),
    subjectDetector: createFakeSubjectDetector(),
    systemFontSource: createFakeSystemFontSource(),
  } satisfies Services;
}
