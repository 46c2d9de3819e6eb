import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { createSampleProject } from '@test/sampleProject';
import { getButton, openProject, seedStorage, TOOL_NAMES } from './support/app';
import { selectFrame } from './support/canvas';
import { test } from './support/fixtures';
import { selectLibraryPhotos } from './support/picker';
import { connectSearchStub } from './support/search';

// A scan during a fade would measure the contrast of half-transparent text.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoSeriousViolation(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, screenName).toEqual([]);
}

/** Opens a screen or panel with its button, scans it and closes it. */
async function scanBehindButton(page: Page, buttonName: string | RegExp): Promise<void> {
  await getButton(page, buttonName).click();
  await expectNoSeriousViolation(page, String(buttonName));
  await getButton(page, /^(Back|Close|Done|Cancel)$/)
    .last()
    .click();
}

for (const appearance of ['dark', 'light']) {
  test.describe(`${appearance} theme`, () => {
    test.beforeEach(async ({ page }) => {
      await connectSearchStub(page);
      await seedStorage(page, { appearance });
      await openProject(page, createSampleProject());
    });

    test('the editor and its panels have no serious violation', async ({ page }) => {
      await selectFrame(page, 'cliff', { x: 0.5, y: 0.8 });
      await expectNoSeriousViolation(page, 'Editor');

      for (const buttonName of ['Crop', 'Style', 'Replace', 'Preview', ...TOOL_NAMES]) {
        await scanBehindButton(page, buttonName);
      }
    });

    test('the other screens have no serious violation', async ({ page }) => {
      await getButton(page, 'Back').click();
      await expectNoSeriousViolation(page, 'Start');
      await selectLibraryPhotos(page, [0]);
      await expectNoSeriousViolation(page, 'Picker');
      await scanBehindButton(page, 'Build');
      await getButton(page, 'Close').click();
      await getButton(page, 'Settings').click();
      await expectNoSeriousViolation(page, 'Settings');

      for (const buttonName of [
        /^Unlock/,
        /^Projects/,
        /^Shelf/,
        /^Report/,
        /^Privacy/,
        /^Licenses/,
      ]) {
        await scanBehindButton(page, buttonName);
      }
    });
  });
}
