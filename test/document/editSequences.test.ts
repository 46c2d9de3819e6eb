import { applyRandomEdit, editSequenceArbitrary } from '@test/document/arbitraryEdits';
import { createFakeServices } from '@test/fakes/FakeServices';
import { buildLandscapes } from '@test/layout/layoutBuilders';
import { createSampleProject } from '@test/sampleProject';
import fc from 'fast-check';
import { getCanvasSize } from '@/document/canvas';
import { getVisibleBox } from '@/document/crop';
import { getFrameBounds, intersectRects } from '@/document/geometry';
import { getPhotoFrames } from '@/document/photoFrame';
import { projectSchema } from '@/document/schema';
import { moveSlide } from '@/document/slideEdits';
import { applyTemplate } from '@/layout/applyTemplate';
import { TEMPLATES } from '@/layout/templates/templates';
import { createSystems } from '@/systems/createSystems';
import { createEditorDocument } from '@/systems/editorDocument';

const OPTIONS = { seed: 20270109, numRuns: 150 };

const LAID_OUT_PROJECTS = TEMPLATES.map((template) =>
  applyTemplate(buildLandscapes(5), template, template.getSlideCountRange(5).maximum)
);

const projectArbitrary = fc
  .tuple(
    fc.oneof(fc.constant(createSampleProject()), fc.constantFrom(...LAID_OUT_PROJECTS)),
    editSequenceArbitrary
  )
  .map(([project, edits]) => edits.reduce(applyRandomEdit, project));

it.each(LAID_OUT_PROJECTS)(
  'leaves $templateId valid when its first slide moves last',
  (project) => {
    const moved = moveSlide(project, 0, project.slideCount - 1);

    expect(projectSchema.parse(moved)).toEqual(moved);
  }
);

it('leaves a valid project', () => {
  const property = fc.property(projectArbitrary, (project) => {
    expect(projectSchema.parse(project)).toEqual(project);
  });

  fc.assert(property, OPTIONS);
});

it('leaves every photo covering its frame', () => {
  const property = fc.property(projectArbitrary, (project) => {
    const overhangs = getPhotoFrames(project)
      .map(getVisibleBox)
      .flatMap(({ x, y, w, h }) => [-x, -y, x + w - 1, y + h - 1]);

    expect(Math.max(0, ...overhangs)).toBeLessThan(1e-9);
  });

  fc.assert(property, OPTIONS);
});

it('leaves part of every frame on the canvas', () => {
  const property = fc.property(projectArbitrary, (project) => {
    const canvas = { x: 0, y: 0, ...getCanvasSize(project) };

    expect(
      project.frames.filter((frame) => !intersectRects(getFrameBounds(frame), canvas))
    ).toEqual([]);
  });

  fc.assert(property, OPTIONS);
});

it('restores the original project exactly when every edit is undone', () => {
  const property = fc.property(editSequenceArbitrary, (edits) => {
    const document = createEditorDocument(createSampleProject());
    for (const edit of edits) {
      document.applyEdit((project) => applyRandomEdit(project, edit));
    }

    edits.forEach(document.undoEdit);

    expect(document.project$.peek()).toEqual(
      createSampleProject({ updatedAt: expect.any(String) })
    );
  });

  fc.assert(property, OPTIONS);
});

it('loads the same project that was stored', async () => {
  const property = fc.asyncProperty(projectArbitrary, async (project) => {
    const services = createFakeServices();
    await createSystems(services).projects.addProject(project, { isReplacementConfirmed: false });

    expect(await createSystems(services).projects.loadProject(project.id)).toEqual(project);
  });

  await fc.assert(property, { ...OPTIONS, numRuns: 50 });
});
