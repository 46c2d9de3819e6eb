import type { NamedFile } from '@test/fakes/BlobStore';
import type { FakeBilling } from '@test/fakes/FakeBilling';
import type { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';
import { fromByteArray, toByteArray } from 'base64-js';
import type { PreviewDevice, PreviewServices } from './previewDevice';
import { installKeyboard } from './stand-ins/browserKeyboard';

export interface EncodedFile {
  fileName: string;
  base64: string;
}

export interface DevControls
  extends Pick<FakeBilling, 'setEntitlement' | 'setPurchaseResult' | 'setStoreReachable'>,
    Pick<FakePhotoLibrary, 'removeLibraryPhoto' | 'setPhotoAccess' | 'setRemainingSaveCount'> {
  addLibraryPhotos(files: EncodedFile[]): Promise<void>;
  sharePhotos(files: EncodedFile[]): Promise<void>;
  getSavedSlides(): Promise<EncodedFile[]>;
  setMailAvailable(isAvailable: boolean): void;
  /** Shows a blank on-screen keyboard; 0 hides it. */
  setKeyboardHeight(height: number): void;
  /** The stand-ins themselves, for tests that observe or delay a call. */
  services: PreviewServices;
}

declare global {
  var devControls: DevControls;
}

function decodeFile({ fileName, base64 }: EncodedFile): NamedFile {
  return { fileName, bytes: toByteArray(base64) };
}

function encodeFile({ fileName, bytes }: NamedFile): EncodedFile {
  return { fileName, base64: fromByteArray(bytes) };
}

export function createDevControls({ services }: PreviewDevice): DevControls {
  const { billing, mailComposer, photoLibrary, shareReceiver } = services;
  return {
    addLibraryPhotos: (files) => photoLibrary.addLibraryPhotos(files.map(decodeFile)),
    removeLibraryPhoto: photoLibrary.removeLibraryPhoto,
    sharePhotos: (files) => shareReceiver.sharePhotos(files.map(decodeFile)),
    getSavedSlides: async () => (await photoLibrary.getSavedSlides()).map(encodeFile),
    setPhotoAccess: photoLibrary.setPhotoAccess,
    setEntitlement: billing.setEntitlement,
    setRemainingSaveCount: photoLibrary.setRemainingSaveCount,
    setPurchaseResult: billing.setPurchaseResult,
    setStoreReachable: billing.setStoreReachable,
    setMailAvailable: (isAvailable) =>
      mailComposer.setMailResult(isAvailable ? 'opened' : 'unavailable'),
    setKeyboardHeight: installKeyboard(),
    services,
  };
}
