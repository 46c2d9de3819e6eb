import { expect, type Locator, type Page } from '@playwright/test';
import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { getLineBounds } from '@test/lineBounds';
import { decodePixels, getMismatchRatio, type Pixels } from '@test/pixels';
import { rotateVector } from '@/document/geometry';
import { TEXT_FACES } from '@/document/schema';
import { addVectors } from '@/document/vectors';
import {
  continueProject,
  getButton,
  launchApp,
  openProject,
  readStoredProject,
  seedProjects,
  seedStorage,
} from './support/app';
import { doubleTapFrame, getFramePoint, getFrameRect } from './support/canvas';
import { test } from './support/fixtures';
import { saveSlides } from './support/save';
import { dragFingers } from './support/touch';

function getCaptionField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Text', exact: true });
}

async function addText(page: Page, text: string): Promise<void> {
  await getButton(page, 'Text').click();
  await getCaptionField(page).fill(text);
  await getButton(page, 'Done').click();
  await page.getByPlaceholder('Your text').waitFor({ state: 'detached' });
}

async function rotateFrame(page: Page, frameId: string, degrees: number): Promise<void> {
  const center = await getFramePoint(page, frameId);
  const offsets = [
    { x: -60, y: 0 },
    { x: 60, y: 0 },
  ];
  await dragFingers(
    page,
    offsets.map((offset) => addVectors(center, offset)),
    offsets.map((offset) => addVectors(center, rotateVector(offset, degrees)))
  );
}

async function exportFirstSlide(page: Page): Promise<Pixels> {
  const [slide] = await saveSlides(page);
  return decodePixels(slide);
}

/** Returns the width of each line of text, as a share of the image's width. */
function measureLines(pixels: Pixels): number[] {
  return getLineBounds(pixels).map(({ left, right }) => (right - left) / pixels.width);
}

test('rotated, outlined text is restored identically after a restart', async ({ page }) => {
  await openProject(page, createProject({ frames: [createPhotoFrame()] }));
  await addText(page, 'Summer');
  await rotateFrame(page, (await readStoredProject(page)).frames[1].id, 30);
  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Outline' }).click();
  await page.getByRole('slider', { name: 'Width' }).tap();
  await expect
    .poll(async () => (await readStoredProject(page)).frames[1])
    .toMatchObject({ text: 'Summer', rotation: 30, outlineWidth: 4 });
  await getButton(page, 'Done').click();
  const expectedSlide = await exportFirstSlide(page);
  const expectedProject = await readStoredProject(page);

  await launchApp(page);
  await continueProject(page);

  expect(getMismatchRatio(await exportFirstSlide(page), expectedSlide, 0)).toBe(0);
  // The thumbnail is a cache that the Start screen may render again.
  expect({ ...(await readStoredProject(page)), thumbnailPath: null }).toEqual({
    ...expectedProject,
    thumbnailPath: null,
  });
});

test('typing after a double tap continues the text and shows on the canvas', async ({ page }) => {
  await openProject(page, createProject({ frames: [createTextFrame({ text: 'Sum' })] }));
  await doubleTapFrame(page, 'text-1');
  await expect(getCaptionField(page)).toBeFocused();

  await page.keyboard.type('mer');

  await expect(page.getByTestId('frame-text-1')).toHaveAccessibleName(/^Text Summer,/);
});

test('text stored in the legacy headline face exports in the serif face', async ({ page }) => {
  const project = createProject({ frames: [createTextFrame({ face: 'bundledSerif' })] });
  await openProject(page, project);
  const expectedSlide = await exportFirstSlide(page);

  await seedStorage(page, {
    'project:project-1': JSON.stringify(project).replace('bundledSerif', 'headline'),
  });
  await launchApp(page);
  await continueProject(page);

  expect(getMismatchRatio(await exportFirstSlide(page), expectedSlide, 0)).toBe(0);
});

test('emoji and CJK typed offline export as they do online', async ({ page, context }) => {
  await seedProjects(page, [createProject()]);
  await launchApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await continueProject(page);
  await addText(page, 'Summer 夏 여름 🌊');
  const offlineSlide = await exportFirstSlide(page);

  await context.setOffline(false);
  await launchApp(page);
  await continueProject(page);

  const onlineSlide = await exportFirstSlide(page);
  expect(getMismatchRatio(offlineSlide, onlineSlide, 0)).toBe(0);
});

test.describe('at a phone’s pixel density', () => {
  test.use({ deviceScaleFactor: 2 });

  test('all seven faces break lines in the editor as in the export', async ({ page }) => {
    // These letters have no ascender or descender, so blank rows separate the lines.
    const text =
      'summer sun over warm sea waves as we come across a narrow cove near our own caravan';
    const frames = TEXT_FACES.map((face, index) =>
      createTextFrame({
        id: face,
        face,
        text,
        sizePt: 14,
        align: 'left',
        width: 0.76,
        y: 0.1 + index * 0.175,
      })
    );
    await openProject(page, createProject({ slideCount: 1, frames }));
    const expectedWidths = measureLines(await exportFirstSlide(page));
    const first = await getFrameRect(page, 'bundledSerif');
    const last = await getFrameRect(page, 'sys4');
    const clip = { ...first, y: first.y + 2, height: last.y + last.height - first.y - 4 };

    const editorWidths = measureLines(await decodePixels(await page.screenshot({ clip })));

    expect(expectedWidths.length).toBeGreaterThanOrEqual(14);
    expect(editorWidths.map((width) => width * 0.76)).toEqual(
      expectedWidths.map((width) => expect.closeTo(width, 1.7))
    );
  });
});
