import { expect, type Page } from '@playwright/test';
import { createSampleProject } from '@test/sampleProject';
import sharp from 'sharp';
import { getPhotoFrames } from '@/document/photoFrame';
import {
  getButton,
  grantPro,
  launchApp,
  openProject,
  readStoredProject,
  readStoredProjects,
  seedProjects,
} from './support/app';
import { test } from './support/fixtures';
import { buildFromLibrary, selectLibraryPhotos } from './support/picker';
import { getSavedSheet, openSaveSheet, readSavedSlides, saveSlides } from './support/save';
import { openFromSettings } from './support/settings';
import { shareSamplePhotos } from './support/shelf';

async function openProjectsFromEditor(page: Page): Promise<void> {
  await page.getByTestId('project-title').click();
  await page.getByRole('menuitem', { name: 'Projects' }).click();
}

test('a free user’s second project replaces the first after a confirmation', async ({ page }) => {
  await seedProjects(page, [createSampleProject()]);
  await launchApp(page);
  await selectLibraryPhotos(page, [1]);

  await getButton(page, 'Build').click();
  const dialog = page.getByRole('dialog').filter({ hasText: 'Your last project will be replaced' });
  await getButton(dialog, 'Replace').click();
  await openProjectsFromEditor(page);

  await expect(getButton(page, /^Options for /)).toHaveCount(1);
  await expect(getButton(page, 'Options for West Coast')).toHaveCount(0);
  expect(await readStoredProjects(page)).toHaveLength(1);
});

test('two shared photos appear on the Shelf and go into a project', async ({ page }) => {
  await openFromSettings(page, 'Shelf');

  await shareSamplePhotos(page, ['food-coffee.jpg', 'travel-lake.jpg']);
  await page.getByRole('checkbox', { name: 'Shelf photo 1' }).click();
  await page.getByRole('checkbox', { name: 'Shelf photo 2' }).click();
  await getButton(page, 'Use photos').click();
  await getButton(page, 'Build').click();

  // Save refuses a slide whose photo is missing.
  expect(await saveSlides(page)).toHaveLength(1);
  const shelfPhoto = { assetRef: expect.stringMatching(/^shelf\//) };
  expect(getPhotoFrames(await readStoredProject(page))).toMatchObject([shelfPhoto, shelfPhoto]);
});

test('a purchase from the Save sheet returns to it and saves every slide', async ({ page }) => {
  await openProject(page, createSampleProject());
  const sheet = await openSaveSheet(page);

  await getButton(sheet, 'Unlock').click();
  await getButton(page, 'Continue').click();
  await getButton(sheet, 'Save to library').click();
  await getSavedSheet(page).waitFor({ timeout: 90_000 });

  const slides = await readSavedSlides(page);
  const metadata = await Promise.all(slides.map((slide) => sharp(slide).metadata()));
  expect(metadata).toMatchObject(Array(4).fill({ width: 1080, height: 1350 }));
});

test('five projects return on renewal, after a new one was built during the lapse', async ({
  page,
}) => {
  const names = ['Alps', 'Berlin', 'Cairo', 'Delhi', 'Essen'];
  await seedProjects(
    page,
    names.map((name) => createSampleProject({ id: name, name }))
  );
  await launchApp(page);
  await grantPro(page);
  await page.evaluate(() => devControls.setEntitlement('none'));
  await buildFromLibrary(page, [0]);
  await openProjectsFromEditor(page);
  await page.getByText('5 more projects are hidden').waitFor();

  await getButton(page, 'Renew').click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, /^Options for /)).toHaveCount(6);
});

test('a double tap on Back leaves only the editor', async ({ page }) => {
  await seedProjects(page, [createSampleProject()]);
  await openFromSettings(page, 'Projects');
  await getButton(page, /^West Coast, /).click();
  await getButton(page, 'Undo').waitFor();

  await getButton(page, 'Back').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getButton(page, 'Options for West Coast')).toBeVisible();
});
