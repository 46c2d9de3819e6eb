import {
  createPhotoFrame,
  createProject,
  createStickerFrame,
  createTextFrame,
} from '@test/builders';
import { getFrameIds } from '@test/getFrameIds';
import {
  addFrame,
  deleteFrame,
  duplicateFrame,
  mirrorFrame,
  restackFrame,
  updateFrame,
} from '@/document/frameEdits';
import { createRange } from '@/utils/createRange';

describe('addFrame', () => {
  it('puts the frame in front', () => {
    const project = addFrame(createProject({ frames: [createPhotoFrame()] }), createTextFrame());

    expect(getFrameIds(project)).toEqual(['photo-1', 'text-1']);
  });

  it('ignores a 13th photo', () => {
    const frames = createRange(12).map((index) => createPhotoFrame({ id: `photo-${index}` }));

    expect(
      addFrame(createProject({ frames }), createPhotoFrame({ id: 'extra' })).frames
    ).toHaveLength(12);
  });
});

describe('updateFrame', () => {
  const project = createProject({
    templateId: 'strip',
    frames: [createPhotoFrame(), createTextFrame()],
  });

  it('detaches the template when a photo moves', () => {
    expect(updateFrame(project, createPhotoFrame({ x: 0.7 })).templateId).toBeNull();
  });

  it('keeps the template when only the crop changes', () => {
    expect(updateFrame(project, createPhotoFrame({ cropScale: 2 })).templateId).toBe('strip');
  });

  it('keeps the template when text moves', () => {
    expect(updateFrame(project, createTextFrame({ x: 0.7 })).templateId).toBe('strip');
  });

  it('does not restore a deleted frame', () => {
    expect(updateFrame(project, createStickerFrame())).toBe(project);
  });
});

it('deletes only the given frame', () => {
  const project = createProject({ frames: [createPhotoFrame(), createTextFrame()] });

  expect(getFrameIds(deleteFrame(project, createPhotoFrame()))).toEqual(['text-1']);
});

it('mirrors a frame', () => {
  const frame = createStickerFrame();

  expect(mirrorFrame(createProject({ frames: [frame] }), frame).frames[0].mirrored).toBe(true);
});

describe('duplicateFrame', () => {
  it('offsets the duplicate from its original', () => {
    const frame = createStickerFrame({ x: 0.5, y: 0.5 });

    const { frames } = duplicateFrame(createProject({ frames: [frame] }), frame, 'copy');

    expect(frames[1]).toMatchObject({ id: 'copy', x: 0.55, y: 0.55 });
  });

  it('offsets inward from the bottom right corner of the canvas', () => {
    const frame = createStickerFrame({ x: 2.875, y: 1.125 });

    const { frames } = duplicateFrame(createProject({ frames: [frame] }), frame, 'copy');

    expect(frames[1]).toMatchObject({ x: 2.825, y: 1.075 });
  });
});

describe('restackFrame', () => {
  const back = createStickerFrame({ id: 'back', x: 0.5 });
  const distant = createStickerFrame({ id: 'distant', x: 2.5 });
  const front = createStickerFrame({ id: 'front', x: 0.6 });
  const project = createProject({ frames: [back, distant, front] });

  it('moves forward past the next overlapping frame', () => {
    expect(getFrameIds(restackFrame(project, back, 'forward'))).toEqual([
      'distant',
      'front',
      'back',
    ]);
  });

  it('moves backward past the previous overlapping frame', () => {
    expect(getFrameIds(restackFrame(project, front, 'backward'))).toEqual([
      'front',
      'back',
      'distant',
    ]);
  });

  it('leaves the front frame in front', () => {
    expect(restackFrame(project, front, 'forward')).toBe(project);
  });
});
