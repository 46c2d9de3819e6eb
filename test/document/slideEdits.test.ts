import {
  createPhotoFrame,
  createProject,
  createStickerFrame,
  createTextFrame,
} from '@test/builders';
import { addSlide, moveSlide, removeSlide } from '@/document/slideEdits';

describe('addSlide', () => {
  it('appends a slide', () => {
    expect(addSlide(createProject({ slideCount: 3 })).slideCount).toBe(4);
  });

  it('stops at 20 slides', () => {
    expect(addSlide(createProject({ slideCount: 20 })).slideCount).toBe(20);
  });
});

describe('removeSlide', () => {
  it('keeps the only slide', () => {
    expect(removeSlide(createProject({ slideCount: 1 }), 0).slideCount).toBe(1);
  });

  it('deletes a frame that lies wholly on the slide', () => {
    expect(
      removeSlide(createProject({ frames: [createPhotoFrame({ x: 1.5 })] }), 1).frames
    ).toEqual([]);
  });

  it('deletes a frame that lies on the slide and bleeds off the canvas', () => {
    expect(
      removeSlide(createProject({ frames: [createPhotoFrame({ x: 0.2 })] }), 0).frames
    ).toEqual([]);
  });

  it('leaves earlier frames unchanged', () => {
    const frame = createPhotoFrame({ x: 0.5 });

    expect(removeSlide(createProject({ frames: [frame] }), 1).frames).toEqual([frame]);
  });

  it('shifts later frames left by one slide', () => {
    const project = createProject({ frames: [createPhotoFrame({ x: 2.5 })] });

    expect(removeSlide(project, 1).frames[0].x).toBe(1.5);
  });

  it('shortens a spanning photo', () => {
    const project = createProject({ frames: [createPhotoFrame({ x: 1.5, width: 3 })] });

    expect(removeSlide(project, 1).frames[0]).toMatchObject({ x: 1, width: 2 });
  });

  it('moves spanning text intact onto the slide that it overlaps', () => {
    const project = createProject({ frames: [createTextFrame({ x: 1.1, width: 0.5 })] });

    expect(removeSlide(project, 1).frames[0]).toMatchObject({ x: 0.75, width: 0.5 });
  });
});

describe('moveSlide', () => {
  it('moves each frame with the slide that holds its center', () => {
    const frames = [0.5, 1.5, 2.5].map((x) => createStickerFrame({ id: `sticker-${x}`, x }));

    const project = moveSlide(createProject({ frames }), 0, 2);

    expect(project.frames.map((frame) => frame.x)).toEqual([2.5, 0.5, 1.5]);
  });

  it('clamps a moved frame to the canvas', () => {
    const project = createProject({ frames: [createPhotoFrame({ x: 0.75, width: 1.5 })] });

    expect(moveSlide(project, 0, 2).frames[0].x).toBe(2.25);
  });

  it('leaves a frame that spans every slide', () => {
    const project = createProject({ frames: [createPhotoFrame({ x: 1.5, width: 2.8 })] });

    expect(moveSlide(project, 1, 0).frames[0].x).toBe(1.5);
  });
});
