import type { FormatId } from '@/document/formats';
import { MAX_PHOTO_COUNT } from '@/document/limits';
import { buildPhotoFrame } from '@/document/photoFrame';
import { type PhotoSource, type Project, SCHEMA_VERSION } from '@/document/schema';
import { applyTemplate } from '@/layout/applyTemplate';
import { getDefaultChoice } from '@/layout/templateChoices';

interface BuildRequest {
  id: string;
  name: string;
  /** ISO 8601. */
  createdAt: string;
  format: FormatId;
  /** In pick order. */
  photos: { frameId: string; source: PhotoSource }[];
}

/** The template replaces it. */
const INITIAL_GEOMETRY = { x: 0.5, y: 0.5, width: 1, height: 1, rotation: 0 };

/** Returns a new project with the default template and slide count for its photo count. */
export function buildProject({ photos, ...metadata }: BuildRequest): Project {
  if (photos.length === 0 || photos.length > MAX_PHOTO_COUNT) {
    throw new RangeError(`photos.length ${photos.length} is outside 1..${MAX_PHOTO_COUNT}`);
  }
  const { template, slideCount } = getDefaultChoice(photos.length);
  const project: Project = {
    ...metadata,
    schemaVersion: SCHEMA_VERSION,
    slideCount,
    background: { type: 'ink', value: 'white' },
    isBackgroundManual: false,
    updatedAt: metadata.createdAt,
    thumbnailPath: null,
    templateId: null,
    layoutSeed: 0,
    spacing: 0,
    margin: 0,
    frames: photos.map(({ frameId, source }) => buildPhotoFrame(frameId, source, INITIAL_GEOMETRY)),
  };
  return applyTemplate(project, template, slideCount);
}
