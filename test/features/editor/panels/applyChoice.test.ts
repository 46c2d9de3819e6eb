import { createPhotoSource } from '@test/builders';
import { addFaces, buildFromSources, buildLandscapes } from '@test/layout/layoutBuilders';
import { applyChoice } from '@/features/editor/panels/layout/applyChoice';
import { gallery } from '@/layout/templates/gallery';

const CHOICE = { template: gallery, slideCount: 3 };

it('drops the slides that a close-up would leave empty', () => {
  const square = createPhotoSource({ sourceWidth: 1080, sourceHeight: 1080 });
  const project = buildFromSources([addFaces(square, [{ x: 0.1, y: 0.3, w: 0.5, h: 0.55 }])]);

  expect(applyChoice(project, CHOICE).slideCount).toBe(1);
});

it('keeps the slide count when a photo reaches every slide', () => {
  expect(applyChoice(buildLandscapes(1), CHOICE).slideCount).toBe(3);
});
