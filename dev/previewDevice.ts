import { type Observable, observable } from '@legendapp/state';
import { ObservablePersistLocalStorage } from '@legendapp/state/persist-plugins/local-storage';
import { syncObservable } from '@legendapp/state/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createBillingState,
  createFakeBilling,
  type FakeBilling,
  type FakeBillingState,
} from '@test/fakes/FakeBilling';
import { createFakeFileStorage, type FakeFileStorage } from '@test/fakes/FakeFileStorage';
import { createFakeMailComposer, type FakeMailComposer } from '@test/fakes/FakeMailComposer';
import {
  createFakePhotoLibrary,
  createLibraryState,
  type FakeLibraryState,
  type FakePhotoLibrary,
  getLibraryBlobKey,
} from '@test/fakes/FakePhotoLibrary';
import { createFakeShareReceiver, type FakeShareReceiver } from '@test/fakes/FakeShareReceiver';
import { FAKE_CONFIGURATION, FAKE_DEVICE_INFO } from '@test/fakes/fakeConfiguration';
import { createFakeSystemFontSource } from '@test/fakes/fakeSystemFontSource';
import type { Services } from '@/services/Services';
import samplePhotos from './public/sample-photos/manifest.json';
import { loadBrowserBlobStore } from './stand-ins/browserBlobStore';
import { createBrowserSearchClient, fetchBytes } from './stand-ins/browserNetwork';
import { createBrowserPhotoDecoder } from './stand-ins/browserPhotoDecoder';
import { loadBrowserSubjectDetector } from './stand-ins/browserSubjectDetector';

export interface PreviewServices extends Services {
  billing: FakeBilling;
  fileStorage: FakeFileStorage;
  mailComposer: FakeMailComposer;
  photoLibrary: FakePhotoLibrary;
  shareReceiver: FakeShareReceiver;
}

export interface PreviewDevice {
  services: PreviewServices;
  billingState$: Observable<FakeBillingState>;
  libraryState$: Observable<FakeLibraryState>;
}

/** Loads every sample up front, so that the preview keeps working offline. */
function fetchSampleBlobs(): Promise<[string, Blob][]> {
  return Promise.all(
    samplePhotos.map(async ({ file }): Promise<[string, Blob]> => {
      const response = await fetch(`/sample-photos/${file}`);
      return [getLibraryBlobKey(file), await response.blob()];
    })
  );
}

/** Builds a fake phone whose files, library and purchases survive a reload. */
export async function createPreviewDevice(): Promise<PreviewDevice> {
  const billingState$ = observable(createBillingState());
  const libraryState$ = observable(createLibraryState(samplePhotos.map(({ file }) => file)));
  const plugin = ObservablePersistLocalStorage;
  syncObservable(billingState$, { persist: { name: 'device:billing', plugin } });
  syncObservable(libraryState$, { persist: { name: 'device:library', plugin } });

  const blobStore = await loadBrowserBlobStore(await fetchSampleBlobs());
  const photoDecoder = createBrowserPhotoDecoder(blobStore);
  const services: PreviewServices = {
    billing: createFakeBilling(billingState$),
    configuration: FAKE_CONFIGURATION,
    deviceInfo: FAKE_DEVICE_INFO,
    fileStorage: createFakeFileStorage(blobStore, fetchBytes),
    keyValueStorage: AsyncStorage,
    mailComposer: createFakeMailComposer(),
    photoDecoder,
    photoLibrary: createFakePhotoLibrary(blobStore, libraryState$),
    searchClient: createBrowserSearchClient(),
    shareReceiver: createFakeShareReceiver(blobStore),
    subjectDetector: loadBrowserSubjectDetector(photoDecoder),
    systemFontSource: createFakeSystemFontSource(),
  };
  return { services, billingState$, libraryState$ };
}
