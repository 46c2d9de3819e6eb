import type { Services } from '@/services/Services';

export function isLibraryAsset(assetRef: string): boolean {
  return assetRef.includes('://');
}

/** Returns the readable URI of a library id or an app storage path. */
export function getAssetUri(
  services: Pick<Services, 'fileStorage' | 'photoLibrary'>,
  assetRef: string
): string {
  return isLibraryAsset(assetRef)
    ? services.photoLibrary.getUri(assetRef)
    : services.fileStorage.getUri(assetRef);
}
