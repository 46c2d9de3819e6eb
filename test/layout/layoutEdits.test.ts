import { createPhotoSource, createStickerFrame, createTextFrame } from '@test/builders';
import { getFrameIds } from '@test/getFrameIds';
import { isCutByFrame } from '@test/layout/faceChecks';
import { addFaces, buildFromSources, buildLandscapes } from '@test/layout/layoutBuilders';
import { changeFormat } from '@/document/formatEdits';
import { addFrame, deleteFrame, updateFrame } from '@/document/frameEdits';
import { getFrameBounds } from '@/document/geometry';
import { replacePhoto } from '@/document/photoEdits';
import { getPhotoFrames } from '@/document/photoFrame';
import type { Project } from '@/document/schema';
import { moveSlide } from '@/document/slideEdits';
import { applyTemplate } from '@/layout/applyTemplate';
import { setCornerRadius } from '@/layout/frameStyle';
import { canSetSpacing, setMargin, setSpacing } from '@/layout/gapEdits';
import { shuffleLayout } from '@/layout/shuffleLayout';
import {
  canDecrementSlideCount,
  changeSlideCount,
  incrementSlideCount,
} from '@/layout/slideCountEdits';
import { listTemplateChoices } from '@/layout/templateChoices';
import { editorial } from '@/layout/templates/editorial';
import { gallery } from '@/layout/templates/gallery';
import { panorama } from '@/layout/templates/panorama';
import { scrapbook } from '@/layout/templates/scrapbook';
import { solo } from '@/layout/templates/solo';
import { strip } from '@/layout/templates/strip';
import { wall } from '@/layout/templates/wall';

/** Returns the farthest that any frame's center moved, in slide widths. */
function getLargestMove(previous: Project, next: Project): number {
  return Math.max(
    ...previous.frames.map(({ x, y }, index) =>
      Math.hypot(next.frames[index].x - x, next.frames[index].y - y)
    )
  );
}

describe('moveSlide', () => {
  it('gives the same frames whether the margin is set before or after the move', () => {
    const project = buildLandscapes(9);
    const expected = moveSlide(setMargin(project, 20), 2, 0);

    expect(getLargestMove(expected, setMargin(moveSlide(project, 2, 0), 20))).toBeCloseTo(0, 6);
  });

  it('keeps the template of a wall', () => {
    expect(moveSlide(buildLandscapes(9), 2, 0).templateId).toBe('wall');
  });

  it('drops a template that spans slides', () => {
    expect(moveSlide(buildLandscapes(3), 2, 0).templateId).toBeNull();
  });
});

describe('applyTemplate', () => {
  it('keeps the frame ids in order', () => {
    const project = applyTemplate(buildLandscapes(3), scrapbook, 2);

    expect(getFrameIds(project)).toEqual(['photo-1', 'photo-2', 'photo-3']);
  });

  it('repeats a panorama once after its wide frame is deleted', () => {
    const project = applyTemplate(buildLandscapes(1), panorama, 3);
    const withoutWideFrame = deleteFrame(project, project.frames[0]);

    const result = applyTemplate(applyTemplate(withoutWideFrame, panorama, 3), panorama, 4);

    expect(result.frames).toHaveLength(2);
  });

  it('keeps the order of reordered slides', () => {
    const project = moveSlide(applyTemplate(buildLandscapes(3), solo, 3), 2, 0);

    expect(getFrameIds(applyTemplate(project, gallery, 3))).toEqual([
      'photo-3',
      'photo-1',
      'photo-2',
    ]);
  });

  it('keeps the adjustments of a photo', () => {
    const built = buildLandscapes(3);
    const adjustments = {
      filterId: 'golden',
      filterIntensity: 40,
      warmth: 12,
      mirrored: true,
    } as const;
    const project = updateFrame(built, { ...getPhotoFrames(built)[1], ...adjustments });

    expect(applyTemplate(project, gallery, 3).frames[1]).toMatchObject(adjustments);
  });

  it('keeps text and stickers unchanged, in front', () => {
    const overlays = [createTextFrame(), createStickerFrame()];
    const project = overlays.reduce(addFrame, buildLandscapes(3));

    expect(applyTemplate(project, gallery, 3).frames.slice(3)).toEqual(overlays);
  });

  it('moves a sticker from a removed slide to the same position on the last one', () => {
    const project = addFrame(buildLandscapes(3), createStickerFrame({ x: 3.25 }));

    expect(applyTemplate(project, strip, 2).frames[3].x).toBe(1.25);
  });

  it('sets the background of the template', () => {
    const { background } = applyTemplate(buildLandscapes(3), scrapbook, 4);

    expect(background).toEqual({ type: 'ink', value: 'kraft' });
  });

  it('keeps a background that the user chose', () => {
    const background = { type: 'color', value: '#123456' } as const;
    const project = { ...buildLandscapes(3), background, isBackgroundManual: true };

    expect(applyTemplate(project, scrapbook, 4).background).toEqual(background);
  });

  it.each(listTemplateChoices(6, 2))('restores the built wall after $template.label', (choice) => {
    const built = buildLandscapes(6);

    const project = applyTemplate(built, choice.template, choice.slideCount);

    expect(applyTemplate(project, wall, 2)).toEqual(built);
  });

  it('thins a border that would cover a face at the edge of its photo', () => {
    const face = { x: 0.01, y: 0.3, w: 0.2, h: 0.3 };
    const built = buildFromSources([addFaces(createPhotoSource(), [face])]);

    const [frame] = getPhotoFrames(applyTemplate(built, gallery, 1));

    expect(isCutByFrame(frame, face)).toBe(false);
  });

  it('closes a panorama with its full view on the last slide', () => {
    const [, fullView] = applyTemplate(buildLandscapes(1), panorama, 3).frames;

    expect([fullView.x, fullView.width / fullView.height]).toEqual([
      expect.closeTo(2.5),
      expect.closeTo(1.5),
    ]);
  });

  it('lays out the full view once the panorama itself is deleted', () => {
    const project = applyTemplate(buildLandscapes(1), panorama, 3);

    const relaid = applyTemplate(deleteFrame(project, project.frames[0]), strip, 3);

    expect(getFrameIds(relaid)).toEqual(['photo-1:repeat']);
  });
});

describe('spacing and margin', () => {
  it('sets the gap between neighbors', () => {
    const [first, second] = setSpacing(buildLandscapes(3), 18).frames.map(getFrameBounds);

    expect(second.x - first.x - first.width).toBeCloseTo(0.05, 6);
  });

  it('insets the photos from the canvas edges', () => {
    const [frame] = setMargin(buildLandscapes(1), 36).frames;

    expect([frame.width, frame.height]).toEqual([2.8, 1.05]);
  });

  it('returns to the same frames after a drag there and back', () => {
    const project = applyTemplate(buildLandscapes(9), gallery, 3);

    const dragged = [60, 0, 17, gallery.margin].reduce(setMargin, project);

    expect(dragged).toEqual(project);
  });

  it.each(listTemplateChoices(9, 3))(
    'moves no photo of $template.label far in one step',
    (choice) => {
      const project = applyTemplate(buildLandscapes(9), choice.template, choice.slideCount);

      const stepped = setMargin(setSpacing(project, project.spacing + 1), project.margin + 1);

      expect(getLargestMove(project, stepped)).toBeLessThan(0.01);
    }
  );

  it('keeps the arrangement after a photo of another shape replaces one', () => {
    const built = buildLandscapes(6);
    const portrait = createPhotoSource({ sourceWidth: 1000, sourceHeight: 2000 });
    const project = replacePhoto(built, getPhotoFrames(built)[0], portrait);

    expect(getLargestMove(project, setSpacing(project, 5))).toBeLessThan(0.01);
  });

  it('keeps the arrangement after a format change', () => {
    const project = changeFormat(buildLandscapes(6), 'story');

    expect(getLargestMove(project, setSpacing(project, 5))).toBeLessThan(0.01);
  });

  it('leaves photos that are arranged by hand', () => {
    const project = { ...buildLandscapes(6), templateId: null };

    expect(setMargin(setSpacing(project, 20), 20)).toBe(project);
  });

  it('has no spacing where no two photos share a slide', () => {
    expect(canSetSpacing(applyTemplate(buildLandscapes(3), solo, 3))).toBe(false);
  });
});

describe('setCornerRadius', () => {
  it('rounds every photo but the full-bleed ones', () => {
    const project = setCornerRadius(applyTemplate(buildLandscapes(2), editorial, 3), 20);

    expect(project.frames).toMatchObject([{ cornerRadius: 0 }, { cornerRadius: 20 }]);
  });
});

describe('slide count', () => {
  it('keeps the template, spacing and corners', () => {
    const project = setCornerRadius(setSpacing(buildLandscapes(2), 10), 8);

    expect(changeSlideCount(project, 4)).toMatchObject({
      templateId: 'strip',
      spacing: 10,
      frames: [{ cornerRadius: 8 }, { cornerRadius: 8 }],
    });
  });

  it('changes to a template that supports the new count', () => {
    expect(changeSlideCount(buildLandscapes(3), 1).templateId).toBe('wall');
  });

  it('appends an empty slide to photos that are arranged by hand', () => {
    const project = { ...buildLandscapes(3), templateId: null };

    expect(incrementSlideCount(project)).toEqual({ ...project, slideCount: 5 });
  });

  it('cannot drop a slide that holds photos arranged by hand', () => {
    expect(canDecrementSlideCount({ ...buildLandscapes(6), templateId: null })).toBe(false);
  });
});

describe('shuffleLayout', () => {
  it('moves the photos of a wall', () => {
    const project = buildLandscapes(9);

    expect(getLargestMove(project, shuffleLayout(project))).toBeGreaterThan(0.1);
  });

  it('keeps the photo order of a wall', () => {
    const project = buildLandscapes(9);

    expect(getFrameIds(shuffleLayout(project))).toEqual(getFrameIds(project));
  });

  it('moves the first photo to the end when the template has no variation', () => {
    const project = applyTemplate(buildLandscapes(3), solo, 3);

    expect(getFrameIds(shuffleLayout(project))).toEqual(['photo-2', 'photo-3', 'photo-1']);
  });
});
