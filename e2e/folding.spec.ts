import { expect, type Page } from '@playwright/test';
import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { getButton, openProject } from './support/app';
import {
  expectSelected,
  getFrameElement,
  getFrameRect,
  selectFrame,
  waitForViewToRest,
} from './support/canvas';
import { test } from './support/fixtures';

const POSTURES = {
  opened: { width: 673, height: 841 },
  sideways: { width: 844, height: 390 },
  closed: { width: 390, height: 844 },
};

const PROJECT = createProject({
  slideCount: 12,
  frames: [createPhotoFrame({ x: 4.5 }), createTextFrame({ x: 4.5 })],
});

async function expectInEveryPosture(page: Page, expectState: () => Promise<void>): Promise<void> {
  for (const [name, size] of Object.entries(POSTURES)) {
    await page.setViewportSize(size);
    await waitForViewToRest(page);
    await test.step(name, expectState);
  }
}

test.beforeEach(async ({ page }) => {
  await openProject(page, PROJECT);
  await getButton(page, 'Go to slide 5').click();
});

test('folding keeps the visible slide wholly in view', async ({ page }) => {
  // The element covers only the visible part of the photo, which fills slide 5.
  const getVisibleAspectRatio = async (): Promise<number> => {
    const { width, height } = await getFrameRect(page, 'photo-1');
    return width / height;
  };

  await expectInEveryPosture(page, () => expect.poll(getVisibleAspectRatio).toBeCloseTo(4 / 5));
});

test('folding keeps a text edit in progress', async ({ page }) => {
  const field = page.getByRole('dialog', { name: 'Text' }).getByRole('textbox');
  await selectFrame(page, 'text-1');
  await getButton(page, 'Edit').click();
  await field.fill('Half typed');

  await expectInEveryPosture(page, async () => {
    await expect(field).toHaveValue('Half typed');
    await expect(field).toBeInViewport({ ratio: 1 });
    await expectSelected(page, 'text-1');
    await expect(getFrameElement(page, 'text-1')).toBeInViewport();
  });
});
