import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { buildFromSources } from '@test/layout/layoutBuilders';
import { getSampleSource, SAMPLE_FILE_NAMES } from '@test/samplePhotos';
import {
  getBorderColorValues,
  getBorderStyleValues,
  setPhotoAppearance,
} from '@/document/appearanceEdits';
import { isBackgroundCovered } from '@/document/background';
import { getPhotoFrames } from '@/document/photoFrame';

describe('setPhotoAppearance', () => {
  it('leaves text unchanged when it applies to every photo', () => {
    const project = createProject({ frames: [createTextFrame()] });

    expect(setPhotoAppearance(project, null, { warmth: 10 }).frames).toEqual([createTextFrame()]);
  });

  it('keeps the crop when a filter changes', () => {
    const project = createProject({ frames: [createPhotoFrame({ cropX: 0.4 })] });

    expect(setPhotoAppearance(project, null, { filterId: 'film' }).frames).toMatchObject([
      { cropX: 0.4 },
    ]);
  });

  it('keeps a manual crop when the border changes', () => {
    const project = createProject({
      frames: [createPhotoFrame({ cropX: 0.4, isCropManual: true })],
    });

    expect(setPhotoAppearance(project, null, { borderWidth: 24 }).frames).toMatchObject([
      { cropX: 0.4 },
    ]);
  });

  it('moves an automatic crop so that a new border does not cover a face', () => {
    const photo = createPhotoFrame({
      sourceHeight: 1000,
      faceBoxes: [{ x: 0.25, y: 0.4, w: 0.05, h: 0.1 }],
      subjectBox: { x: 0.25, y: 0.3, w: 0.5, h: 0.4 },
    });

    const edited = setPhotoAppearance(createProject({ frames: [photo] }), null, {
      borderWidth: 24,
    });

    expect(getPhotoFrames(edited)[0].cropX).toBeLessThan(0.467);
  });
});

describe('border choices', () => {
  it('keeps the width of an existing border when its color changes', () => {
    expect(getBorderColorValues(createPhotoFrame({ borderWidth: 2 }), '#000000').borderWidth).toBe(
      2
    );
  });

  it('keeps the color of an existing border when it becomes film', () => {
    const photo = createPhotoFrame({ borderWidth: 2, borderColor: '#C5603F' });

    expect(getBorderStyleValues(photo, 'film').borderColor).toBe('#C5603F');
  });
});

describe('isBackgroundCovered', () => {
  const firstPhoto = createPhotoFrame();
  const secondPhoto = createPhotoFrame({ id: 'photo-2', x: 1.5 });

  it.each([
    ['photos that meet edge to edge', [firstPhoto, secondPhoto], true],
    ['an empty slide', [firstPhoto], false],
    ['a narrow gap', [firstPhoto, { ...secondPhoto, x: 1.52 }], true],
    ['a wide gap', [firstPhoto, { ...secondPhoto, x: 1.54 }], false],
    ['round corners', [firstPhoto, { ...secondPhoto, cornerRadius: 12 }], false],
  ])('evaluates %s', (_title, frames, expected) => {
    expect(isBackgroundCovered(createProject({ slideCount: 2, frames }))).toBe(expected);
  });

  it.each([4, 8, 12])('is true for the default layout of %i photos', (photoCount) => {
    const project = buildFromSources(SAMPLE_FILE_NAMES.slice(0, photoCount).map(getSampleSource));

    expect(isBackgroundCovered(project)).toBe(true);
  });
});
