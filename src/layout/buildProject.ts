import { type FormatId, getSlideHeight } from '@/document/formats';
import { buildPhotoFrame } from '@/document/photoFrame';
import { type PhotoSource, type Project, SCHEMA_VERSION } from '@/document/schema';

export interface BuildRequest {
  id: string;
  name: string;
  /** ISO 8601. */
  createdAt: string;
  format: FormatId;
  /** In pick order. */
  photos: { frameId: string; source: PhotoSource }[];
}

export function buildProject({ photos, ...metadata }: BuildRequest): Project {
  const slideCount =
    photos.length <= 3 ? Math.max(photos.length + 1, 3) : Math.ceil(photos.length / 3);
  const width = slideCount / photos.length;
  const height = getSlideHeight(metadata.format);
  return {
    ...metadata,
    schemaVersion: SCHEMA_VERSION,
    slideCount,
    background: { type: 'ink', value: 'white' },
    isBackgroundManual: false,
    updatedAt: metadata.createdAt,
    thumbnailPath: null,
    templateId: 'strip',
    layoutSeed: 0,
    spacing: 0,
    margin: 0,
    frames: photos.map(({ frameId, source }, index) =>
      buildPhotoFrame(frameId, source, {
        x: (index + 0.5) * width,
        y: height / 2,
        width,
        height,
        rotation: 0,
      })
    ),
  };
}
