import type { Page } from '@playwright/test';
import { createSampleProject } from '@test/sampleProject';
import { getButton, openProject } from '../e2e/support/app';
import { selectFrame } from '../e2e/support/canvas';
import { connectSearchStub, openBackgroundSearch, submitSearch } from '../e2e/support/search';
import { defineScreenshotFlow } from './support/captureScreen';

function showKeyboard(page: Page): Promise<void> {
  return page.evaluate(() => devControls.setKeyboardHeight(Math.max(innerHeight * 0.4, 200)));
}

async function closeKeyboardAndPanel(page: Page): Promise<void> {
  await page.evaluate(() => devControls.setKeyboardHeight(0));
  await getButton(page, 'Done').click();
}

defineScreenshotFlow('keyboard', { isMain: true }, async (page, captureScreen) => {
  await connectSearchStub(page);
  await openProject(page, createSampleProject());
  await selectFrame(page, 'title');
  await getButton(page, 'Edit').click();
  await showKeyboard(page);
  await captureScreen('keyboard-text');
  await getButton(page, 'Done').click();
  await getButton(page, 'Sticker').click();
  await showKeyboard(page);
  await submitSearch(page, 'star');
  await captureScreen('keyboard-sticker');
  await closeKeyboardAndPanel(page);
  await openBackgroundSearch(page);
  await showKeyboard(page);
  await submitSearch(page, 'paper');
  await captureScreen('keyboard-background');
  await closeKeyboardAndPanel(page);
  await page.getByTestId('project-title').click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await showKeyboard(page);
  await captureScreen('keyboard-rename');
});
