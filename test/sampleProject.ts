import { createProject, createTextFrame } from '@test/builders';
import { getSampleSource } from '@test/samplePhotos';
import type { Rect } from '@/document/geometry';
import { buildPhotoFrame } from '@/document/photoFrame';
import type { PhotoFrame, Project } from '@/document/schema';

function createSampleFrame(id: string, fileName: string, geometry: Rect): PhotoFrame {
  return buildPhotoFrame(id, getSampleSource(fileName), { ...geometry, rotation: 0 });
}

/** Returns a finished four-slide carousel of sample photos, with a title. */
export function createSampleProject(overrides: Partial<Project> = {}): Project {
  const textStyle = { color: '#2B2118', align: 'left' } as const;
  return createProject({
    slideCount: 4,
    background: { type: 'ink', value: 'paper' },
    frames: [
      createSampleFrame('cliff', 'travel-beach-cliff.jpg', {
        x: 0.68,
        y: 0.625,
        width: 1.36,
        height: 1.25,
      }),
      createSampleFrame('bridge', 'travel-bridge.jpg', {
        x: 1.87,
        y: 0.39,
        width: 0.86,
        height: 0.58,
      }),
      createSampleFrame('street', 'city-street.jpg', {
        x: 1.93,
        y: 0.95,
        width: 0.62,
        height: 0.42,
      }),
      {
        ...createSampleFrame('portrait', 'people-smiling-woman.jpg', {
          x: 2.64,
          y: 0.65,
          width: 0.52,
          height: 0.66,
        }),
        rotation: 3,
        borderWidth: 7,
        shadowIntensity: 40,
      },
      createSampleFrame('pier', 'travel-pier-seagull.jpg', {
        x: 3.5,
        y: 0.625,
        width: 1,
        height: 1.25,
      }),
      createTextFrame({
        ...textStyle,
        id: 'title',
        text: 'West\nCoast',
        sizePt: 64,
        x: 0.37,
        y: 0.28,
        width: 0.58,
        height: 0.42,
      }),
      createTextFrame({
        ...textStyle,
        id: 'subtitle',
        text: 'summer, slowly',
        face: 'bundledScript',
        sizePt: 32,
        x: 0.37,
        y: 0.57,
        width: 0.58,
        height: 0.12,
      }),
    ],
    ...overrides,
  });
}
