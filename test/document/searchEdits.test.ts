import { createPhotoFrame, createProject } from '@test/builders';
import { addSticker, type DownloadedImage, setSearchBackground } from '@/document/searchEdits';

function createImage(overrides: Partial<DownloadedImage> = {}): DownloadedImage {
  const size = { width: 540, height: 270 };
  return { remoteId: 'st_104', localPath: 'downloads/a.png', isTile: false, ...size, ...overrides };
}

describe('addSticker', () => {
  it('maps one sticker pixel to one export pixel', () => {
    const { frames } = addSticker(createProject(), 'new', createImage(), 0);

    expect(frames[0]).toMatchObject({ width: 0.5, height: 0.25 });
  });

  it('centers the sticker on the given slide', () => {
    const { frames } = addSticker(createProject(), 'new', createImage(), 2);

    expect(frames[0]).toMatchObject({ x: 2.5, y: 0.625 });
  });

  it('reduces a wide sticker to the slide width', () => {
    const { frames } = addSticker(createProject(), 'new', createImage({ width: 2160 }), 0);

    expect(frames[0]).toMatchObject({ width: 1, height: 0.125, naturalWidth: 2160 });
  });

  it('reduces a tall sticker to the slide height', () => {
    const { frames } = addSticker(createProject(), 'new', createImage({ height: 2700 }), 0);

    expect(frames[0]).toMatchObject({ width: 0.25, height: 1.25, naturalHeight: 2700 });
  });

  it('puts the sticker in front', () => {
    const project = createProject({ frames: [createPhotoFrame()] });

    const { frames } = addSticker(project, 'new', createImage(), 0);

    expect(frames.map(({ id }) => id)).toEqual(['photo-1', 'new']);
  });
});

describe('setSearchBackground', () => {
  it('refers to the local file', () => {
    const { background } = setSearchBackground(createProject(), createImage({ isTile: true }));

    expect(background).toEqual({
      type: 'search',
      value: 'downloads/a.png',
      sourceWidth: 540,
      sourceHeight: 270,
      isTile: true,
    });
  });

  it('marks the background as chosen by the user', () => {
    expect(setSearchBackground(createProject(), createImage()).isBackgroundManual).toBe(true);
  });
});
