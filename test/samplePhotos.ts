import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { NamedFile } from '@test/fakes/BlobStore';
import type { PhotoSource } from '@/document/schema';
import manifest from '../dev/public/sample-photos/manifest.json';

/** In the order of the preview's library. */
export const SAMPLE_FILE_NAMES = manifest.map(({ file }) => file);

export const CORRUPT_FILE: NamedFile = { fileName: 'broken.jpg', bytes: new Uint8Array([1, 2, 3]) };

export function getSamplePath(fileName: string): string {
  return path.join(__dirname, '../dev/public/sample-photos', fileName);
}

export function readSamplePhoto(fileName: string): NamedFile {
  return { fileName, bytes: readFileSync(getSamplePath(fileName)) };
}

/** Returns a sample's source fields, with no detected subject. */
export function getSampleSource(fileName: string): PhotoSource {
  const sample = manifest.find(({ file }) => file === fileName);
  if (!sample) {
    throw new Error(`fileName ${fileName} is not a sample photo`);
  }
  return {
    assetRef: `library://${fileName}`,
    sourceWidth: sample.width,
    sourceHeight: sample.height,
    subjectBox: null,
    faceBoxes: [],
  };
}
