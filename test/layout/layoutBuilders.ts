import { createPhotoSource } from '@test/builders';
import { computeHeadBounds } from '@/detection/subjectBox';
import type { FormatId } from '@/document/formats';
import type { Box, PhotoSource, Project } from '@/document/schema';
import { buildProject } from '@/layout/buildProject';
import { createRange } from '@/utils/createRange';

/** Returns `source` as the detector reports it when it finds `faceBoxes`. */
export function addFaces(source: PhotoSource, faceBoxes: Box[]): PhotoSource {
  return { ...source, faceBoxes, subjectBox: computeHeadBounds(faceBoxes) };
}

/** Frame ids are `photo-1`, `photo-2` and so on. */
export function buildFromSources(sources: PhotoSource[], format: FormatId = 'carousel'): Project {
  return buildProject({
    id: 'project-1',
    name: 'West Coast',
    createdAt: '2027-01-01T10:00:00.000Z',
    format,
    photos: sources.map((source, index) => ({ frameId: `photo-${index + 1}`, source })),
  });
}

/** Builds a carousel of 3:2 photos with no subject. */
export function buildLandscapes(photoCount: number): Project {
  return buildFromSources(createRange(photoCount).map(() => createPhotoSource()));
}
