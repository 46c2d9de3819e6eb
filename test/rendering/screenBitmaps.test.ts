import { createPhotoFrame, createProject } from '@test/builders';
import type { PhotoFrame } from '@/document/schema';
import { getTotalByteCount } from '@/rendering/imageLayers';
import { getBitmapRequests } from '@/rendering/screenBitmaps';
import { createRange } from '@/utils/createRange';

describe('getBitmapRequests', () => {
  const visibleSlideRange = { startIndex: 0, endIndex: 1 };

  function createLargeFrame(overrides: Partial<PhotoFrame>): PhotoFrame {
    return createPhotoFrame({ sourceWidth: 8000, sourceHeight: 6000, ...overrides });
  }

  it('asks for a small bitmap outside the visible slides', () => {
    const frames = [createLargeFrame({ x: 0.5 }), createLargeFrame({ x: 5.5 })];

    const requests = getBitmapRequests(createProject({ slideCount: 6, frames }), {
      pixelsPerSlide: 1080,
      visibleSlideRange,
    });

    expect(requests.map(({ region }) => region.clipRect.width)).toEqual([2048, 512]);
  });

  it('asks for the photos nearest to the visible slides first', () => {
    const frames = [0.5, 3.5, 6.5].map((x) => createPhotoFrame({ id: `photo-${x}`, x }));

    const requests = getBitmapRequests(createProject({ slideCount: 7, frames }), {
      pixelsPerSlide: 1080,
      visibleSlideRange: { startIndex: 6, endIndex: 6 },
    });

    expect(requests.map(({ layerId }) => layerId)).toEqual(['photo-6.5', 'photo-3.5', 'photo-0.5']);
  });

  it('adds the visible part of a very wide photo at screen resolution', () => {
    const frames = [createLargeFrame({ x: 3, width: 6 })];

    const requests = getBitmapRequests(createProject({ slideCount: 6, frames }), {
      pixelsPerSlide: 1080,
      visibleSlideRange,
    });

    expect(requests[1].region).toMatchObject({
      scaledSize: { width: 6144 },
      clipRect: { x: 0, width: 2572 },
    });
  });

  it('asks for no side above 4096 px at any zoom', () => {
    const frames = [createLargeFrame({ x: 1.5, width: 3 })];

    const requests = getBitmapRequests(createProject({ frames }), { pixelsPerSlide: 9000 });

    expect(Math.max(...requests.map(({ region }) => region.clipRect.width))).toBeLessThanOrEqual(
      4096
    );
  });

  it('asks for at most 128 MB', () => {
    const frames = createRange(12).map(() => createLargeFrame({ x: 1.5, width: 3 }));

    const requests = getBitmapRequests(createProject({ frames }), { pixelsPerSlide: 9000 });

    expect(getTotalByteCount(requests)).toBeLessThanOrEqual(128_000_000);
  });
});
