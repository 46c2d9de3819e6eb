import { createPhotoSource } from '@test/builders';
import { addFaces, buildFromSources } from '@test/layout/layoutBuilders';
import fc from 'fast-check';
import { FORMAT_IDS } from '@/document/formats';
import { MAX_PHOTO_COUNT, MAX_SLIDE_COUNT } from '@/document/limits';
import type { Project } from '@/document/schema';
import { applyTemplate } from '@/layout/applyTemplate';
import type { Template } from '@/layout/Template';
import { supportsCounts } from '@/layout/templateChoices';
import { createRange } from '@/utils/createRange';

export const COUNT_COMBINATIONS = createRange(MAX_PHOTO_COUNT).flatMap((photoIndex) =>
  createRange(MAX_SLIDE_COUNT).map((slideIndex) => ({
    photoCount: photoIndex + 1,
    slideCount: slideIndex + 1,
  }))
);

/** With a height of 3000: a long screenshot, the usual camera shapes, and two panoramas. */
const SOURCE_WIDTHS = [500, 1688, 2250, 3000, 4000, 4500, 5333, 9000, 30_000];
const SOURCE_HEIGHT = 3000;

function createFractionArbitrary(minPercent: number, maxPercent: number): fc.Arbitrary<number> {
  return fc.integer({ min: minPercent, max: maxPercent }).map((percent) => percent / 100);
}

/** `size` is a fraction of the photo's short side; `x` and `y` are fractions of the free space. */
const faceArbitrary = fc.record({
  size: createFractionArbitrary(4, 60),
  x: createFractionArbitrary(0, 100),
  y: createFractionArbitrary(0, 100),
});

const sourceArbitrary = fc
  .tuple(fc.constantFrom(...SOURCE_WIDTHS), fc.array(faceArbitrary, { maxLength: 3 }))
  .map(([sourceWidth, faces]) => {
    const boxes = faces.map(({ size, x, y }) => {
      const side = size * Math.min(sourceWidth, SOURCE_HEIGHT);
      const [w, h] = [side / sourceWidth, side / SOURCE_HEIGHT];
      return { x: x * (1 - w), y: y * (1 - h), w, h };
    });
    return addFaces(createPhotoSource({ sourceWidth, sourceHeight: SOURCE_HEIGHT }), boxes);
  });

/** Generates the template's layouts of any photos, format, variation and supported counts. */
export function createLayoutArbitrary(template: Template): fc.Arbitrary<Project> {
  const supportedCounts = COUNT_COMBINATIONS.filter(({ photoCount, slideCount }) =>
    supportsCounts(template, photoCount, slideCount)
  );
  return fc
    .constantFrom(...supportedCounts)
    .chain(({ photoCount, slideCount }) =>
      fc
        .tuple(
          fc.array(sourceArbitrary, { minLength: photoCount, maxLength: photoCount }),
          fc.constantFrom(...FORMAT_IDS),
          fc.nat(3)
        )
        .map(([sources, format, layoutSeed]) =>
          applyTemplate({ ...buildFromSources(sources, format), layoutSeed }, template, slideCount)
        )
    );
}
