import type { PhotoDecoder } from '@/services/PhotoDecoder';
import type { Services } from '@/services/Services';

export type ImageStore = PhotoDecoder;

export function createImageStore({ photoDecoder }: Services): ImageStore {
  return photoDecoder;
}
