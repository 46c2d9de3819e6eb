import { expect, type Locator } from '@playwright/test';
import { createProject, createTextFrame } from '@test/builders';
import { getButton, openProject } from './support/app';
import { getFrameRect, selectFrame } from './support/canvas';
import { test } from './support/fixtures';

const KEYBOARD_TOP = 508;

async function getBottomEdge(locator: Locator): Promise<number> {
  return locator.evaluate((element) => Math.round(element.getBoundingClientRect().bottom));
}

test.beforeEach(async ({ page }) => {
  const frames = [createTextFrame({ y: 1.1, width: 0.8, height: 0.2 })];
  await openProject(page, createProject({ frames }));
  await selectFrame(page, 'text-1');
  await getButton(page, 'Edit').click();
  await page.evaluate((top) => devControls.setKeyboardHeight(innerHeight - top), KEYBOARD_TOP);
});

test('the panel rests on the keyboard', async ({ page }) => {
  await expect.poll(() => getBottomEdge(page.getByRole('dialog'))).toBe(KEYBOARD_TOP);
});

test('text at the bottom of a slide stays wholly in view above the keyboard', async ({ page }) => {
  // The element covers only the part of the frame that no panel hides.
  const { width, height } = await getFrameRect(page, 'text-1');

  expect(width / height).toBeCloseTo(4, 1);
});

test('the panel closes together with the keyboard', async ({ page }) => {
  await getButton(page, 'Done').click();

  await expect(page.locator('[role="dialog"]')).toHaveCount(0);
});
