import { COUNT_COMBINATIONS, createLayoutArbitrary } from '@test/layout/arbitraryLayouts';
import { isCutByFrame } from '@test/layout/faceChecks';
import { buildLandscapes } from '@test/layout/layoutBuilders';
import fc from 'fast-check';
import { getSlideRect } from '@/document/canvas';
import { SLIDE_WIDTH_PX } from '@/document/formats';
import { getFrameBounds, intersectRects, type Rect } from '@/document/geometry';
import { MAX_MARGIN_PT, MAX_PHOTO_COUNT, MAX_SPACING_PT } from '@/document/limits';
import { getPhotoFrames } from '@/document/photoFrame';
import { type Project, projectSchema } from '@/document/schema';
import { applyTemplate } from '@/layout/applyTemplate';
import { setMargin, setSpacing } from '@/layout/gapEdits';
import { getDefaultChoice, supportsCounts } from '@/layout/templateChoices';
import { TEMPLATES } from '@/layout/templates/templates';
import { createRange } from '@/utils/createRange';

const SAMPLE_OPTIONS = { seed: 2027, numRuns: 40 };

function listCutFrameIds(project: Project): string[] {
  return getPhotoFrames(project)
    .filter((frame) =>
      frame.faceBoxes.some((face) => isCutByFrame({ ...frame, borderWidth: 0 }, face))
    )
    .map(({ id }) => id);
}

/** Returns, for each slide, the part of each frame's bounds that lies on it. */
function listPartsBySlide(project: Project): Rect[][] {
  return createRange(project.slideCount).map((slideIndex) =>
    project.frames.flatMap(
      (frame) => intersectRects(getFrameBounds(frame), getSlideRect(project, slideIndex)) ?? []
    )
  );
}

function listSlivers(project: Project): Rect[] {
  return project.frames
    .map((frame) => listPartsBySlide({ ...project, frames: [frame] }).flat())
    .filter((parts) => parts.length > 1)
    .flat()
    .filter(({ width }) => width > 2 / SLIDE_WIDTH_PX && width < 0.075);
}

function countTemplates(photoCount: number, slideCount: number): number {
  return TEMPLATES.filter((template) => supportsCounts(template, photoCount, slideCount)).length;
}

describe.each(TEMPLATES)('$label', (template) => {
  let projects: Project[];
  beforeAll(() => {
    projects = fc.sample(createLayoutArbitrary(template), SAMPLE_OPTIONS);
  });

  it('makes a valid project', () => {
    const issues = projects.flatMap(
      (project) => projectSchema.safeParse(project).error?.issues ?? []
    );

    expect(issues).toEqual([]);
  });

  it('holds every face inside its frame', () => {
    expect(projects.flatMap(listCutFrameIds)).toEqual([]);
  });

  it('holds every face inside its frame at the largest spacing and margin', () => {
    const spaced = projects.map((project) =>
      setMargin(setSpacing(project, MAX_SPACING_PT), MAX_MARGIN_PT)
    );

    expect(spaced.flatMap(listCutFrameIds)).toEqual([]);
  });

  it('leaves no sliver of a photo on a slide', () => {
    expect(projects.flatMap(listSlivers)).toEqual([]);
  });

  it('puts every edge on a whole export pixel, before rotation', () => {
    const edges = projects
      .flatMap(({ frames }) => frames)
      .flatMap(({ x, y, width, height }) => [
        x - width / 2,
        x + width / 2,
        y - height / 2,
        y + height / 2,
      ])
      .map((edge) => edge * SLIDE_WIDTH_PX);

    expect(edges.filter((edge) => Math.abs(edge - Math.round(edge)) > 1e-6)).toEqual([]);
  });

  it('leaves no slide empty at its largest slide counts, with faceless photos', () => {
    const sparseProjects = COUNT_COMBINATIONS.filter(
      ({ photoCount, slideCount }) => slideCount === template.getSlideCountRange(photoCount).maximum
    ).map(({ photoCount, slideCount }) =>
      applyTemplate(buildLandscapes(photoCount), template, slideCount)
    );

    expect(sparseProjects.flatMap(listPartsBySlide)).not.toContainEqual([]);
  });
});

it('has at least 5 templates for each photo count at its default slide count', () => {
  const templateCounts = createRange(MAX_PHOTO_COUNT).map((index) =>
    countTemplates(index + 1, getDefaultChoice(index + 1).slideCount)
  );

  expect(Math.min(...templateCounts)).toBeGreaterThanOrEqual(5);
});

it('has a template for every combination of 1–12 photos and 1–20 slides', () => {
  const unsupportedCounts = COUNT_COMBINATIONS.filter(
    ({ photoCount, slideCount }) => countTemplates(photoCount, slideCount) === 0
  );

  expect(unsupportedCounts).toEqual([]);
});
