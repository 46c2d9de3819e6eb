import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { getCanvasSize } from '@/document/canvas';
import { getFrameBounds } from '@/document/geometry';
import type { Frame, Project } from '@/document/schema';
import { getButton, openProject, readStoredProject } from './support/app';
import { test } from './support/fixtures';

const STORY = createProject({
  format: 'story',
  frames: [
    createPhotoFrame({ id: 'strip', x: 1.5, y: 8 / 9, width: 3, height: 16 / 9 }),
    createPhotoFrame({ id: 'tall', x: 1.5, y: 0.9, width: 0.7, height: 1.5, rotation: 6 }),
    createTextFrame({ id: 'top', y: 0.3, rotation: 30 }),
    createTextFrame({ id: 'bottom', y: 1.67 }),
  ],
});

function getFramesOutsideCanvas(project: Project): Frame[] {
  const canvas = getCanvasSize(project);
  return project.frames.filter((frame) => {
    const { x, y, width, height } = getFrameBounds(frame);
    return Math.max(-x, -y, x + width - canvas.width, y + height - canvas.height) > 1e-6;
  });
}

async function chooseFormat(page: Page, label: string): Promise<Project> {
  await page.getByRole('radio', { name: label }).click();
  await expect.poll(async () => (await readStoredProject(page)).format).toBe(label.toLowerCase());
  return readStoredProject(page);
}

test.beforeEach(async ({ page }) => {
  await openProject(page, STORY);
  await getButton(page, 'Format').click();
});

test('no frame lies outside the canvas after a story becomes a carousel and a story again', async ({
  page,
}) => {
  const projects = [await chooseFormat(page, 'Carousel'), await chooseFormat(page, 'Story')];

  expect(projects.flatMap(getFramesOutsideCanvas)).toEqual([]);
});

test('a full-bleed strip stays full-bleed', async ({ page }) => {
  const { frames } = await chooseFormat(page, 'Carousel');

  expect(getFrameBounds(frames[0])).toEqual({ x: 0, y: 0, width: 3, height: 1.25 });
});
