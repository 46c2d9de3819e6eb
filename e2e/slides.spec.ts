import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject } from '@test/builders';
import type { Point } from '@/document/geometry';
import { getButton, openProject, readStoredProject } from './support/app';
import { test } from './support/fixtures';
import { dragFingers, getElementPoint, startTouch } from './support/touch';

const FRAMES = [0.5, 1.5, 2.5].map((x) => createPhotoFrame({ id: `photo-${x}`, x }));

async function readFrameCenters(page: Page): Promise<number[]> {
  return (await readStoredProject(page)).frames.map((frame) => frame.x);
}

function getSlidePoint(page: Page, slideNumber: number): Promise<Point> {
  return getElementPoint(page.getByRole('radio', { name: `Slide ${slideNumber}` }));
}

test.beforeEach(({ page }) => openProject(page, createProject({ frames: FRAMES })));

test('the slide strip jumps to a slide', async ({ page }) => {
  await getButton(page, 'Go to slide 3').click();

  await expect(page.getByTestId('frame-photo-2.5')).toBeInViewport({ ratio: 0.99 });
});

test('dragging a slide reorders its frames', async ({ page }) => {
  await getButton(page, 'Slides').click();

  await dragFingers(page, [await getSlidePoint(page, 1)], [await getSlidePoint(page, 3)]);

  await expect.poll(() => readFrameCenters(page)).toEqual([2.5, 0.5, 1.5]);
});

test('a cancelled slide drag changes nothing', async ({ page }) => {
  await getButton(page, 'Slides').click();
  const endPoint = await getSlidePoint(page, 3);
  const gesture = await startTouch(page, [await getSlidePoint(page, 1)]);
  await gesture.moveFingers([endPoint]);

  await gesture.cancelTouch();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Undo')).toBeDisabled();
});
