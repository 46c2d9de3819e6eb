import type { PhotoSource } from '@/document/schema';
import { getAssetUri } from '@/services/assetUri';
import type { Services } from '@/services/Services';

export interface PhotoStore {
  /** Reads a photo's size and subjects. */
  analyzePhoto(assetRef: string): Promise<PhotoSource>;
}

export function createPhotoStore(services: Services): PhotoStore {
  return {
    async analyzePhoto(assetRef) {
      const uri = getAssetUri(services, assetRef);
      const { width, height } = await services.photoDecoder.getInfo(uri);
      const { faceBoxes, salientBox } = await services.subjectDetector.detectSubjects(uri, {
        width,
        height,
      });
      return {
        assetRef,
        sourceWidth: width,
        sourceHeight: height,
        faceBoxes,
        subjectBox: salientBox,
      };
    },
  };
}
