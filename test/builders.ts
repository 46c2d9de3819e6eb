import { buildPhotoFrame } from '@/document/photoFrame';
import type { PhotoFrame, PhotoSource, Project, StickerFrame, TextFrame } from '@/document/schema';

export function createPhotoSource(overrides: Partial<PhotoSource> = {}): PhotoSource {
  return {
    assetRef: 'library://travel-beach-cliff.jpg',
    sourceWidth: 1600,
    sourceHeight: 1067,
    subjectBox: null,
    faceBoxes: [],
    ...overrides,
  };
}

/** Defaults to a frame that fills the first carousel slide. */
export function createPhotoFrame(overrides: Partial<PhotoFrame> = {}): PhotoFrame {
  const geometry = { x: 0.5, y: 0.625, width: 1, height: 1.25, rotation: 0 };
  return { ...buildPhotoFrame('photo-1', createPhotoSource(), geometry), ...overrides };
}

export function createTextFrame(overrides: Partial<TextFrame> = {}): TextFrame {
  return {
    id: 'text-1',
    kind: 'text',
    x: 0.5,
    y: 0.625,
    width: 0.8,
    height: 0.2,
    rotation: 0,
    mirrored: false,
    text: 'Summer',
    face: 'bundledSerif',
    sizePt: 48,
    color: '#111111',
    align: 'center',
    outlineWidth: 0,
    outlineColor: '#FFFFFF',
    backingColor: null,
    hasShadow: false,
    ...overrides,
  };
}

export function createStickerFrame(overrides: Partial<StickerFrame> = {}): StickerFrame {
  return {
    id: 'sticker-1',
    kind: 'sticker',
    x: 0.5,
    y: 0.625,
    width: 0.25,
    height: 0.25,
    rotation: 0,
    mirrored: false,
    remoteId: 'st_104',
    localPath: 'downloads/st_104.png',
    naturalWidth: 270,
    naturalHeight: 270,
    ...overrides,
  };
}

/** Defaults to an empty three-slide carousel on white. */
export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    schemaVersion: 1,
    id: 'project-1',
    name: 'West Coast',
    format: 'carousel',
    slideCount: 3,
    background: { type: 'ink', value: 'white' },
    isBackgroundManual: false,
    createdAt: '2027-01-01T10:00:00.000Z',
    updatedAt: '2027-01-01T10:00:00.000Z',
    thumbnailPath: null,
    templateId: null,
    layoutSeed: 0,
    spacing: 0,
    margin: 0,
    frames: [],
    ...overrides,
  };
}
