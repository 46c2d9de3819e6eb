import { expect, type Page } from '@playwright/test';
import { getSampleSource } from '@test/samplePhotos';
import { createSampleProject } from '@test/sampleProject';
import { subDays } from 'date-fns/subDays';
import type { Project } from '@/document/schema';
import { buildProject } from '@/layout/buildProject';
import {
  getButton,
  grantPro,
  openProject,
  readStoredProjects,
  seedProjects,
  seedStorage,
} from '../e2e/support/app';
import { openFromSettings } from '../e2e/support/settings';
import { shareSamplePhotos } from '../e2e/support/shelf';
import { defineScreenshotFlow } from './support/captureScreen';

const FILE_NAMES_BY_PROJECT = {
  Picos: ['nature-autumn-mountain.jpg', 'nature-meadow.jpg'],
  'Sunday table': ['food-fig.jpg', 'food-coffee.jpg', 'nature-dahlia.jpg', 'home-succulent.jpg'],
  'Lanterns on the last night of the festival': ['travel-lanterns.jpg'],
  'Golden hour': ['panorama-sunset.jpg'],
  Galleries: ['city-gallery.jpg', 'city-museum.jpg', 'city-roof.jpg'],
};

function createProjects(): Project[] {
  const projects = Object.entries(FILE_NAMES_BY_PROJECT).map(([name, fileNames], index) =>
    buildProject({
      id: `built-${index}`,
      name,
      createdAt: subDays(new Date(), 1 + index * 5).toISOString(),
      format: 'carousel',
      photos: fileNames.map((fileName) => ({
        frameId: fileName,
        source: getSampleSource(fileName),
      })),
    })
  );
  return [createSampleProject({ updatedAt: new Date().toISOString() }), ...projects];
}

async function waitForThumbnail(page: Page, projectIndex: number): Promise<void> {
  await expect
    .poll(async () => (await readStoredProjects(page))[projectIndex].thumbnailPath)
    .not.toBeNull();
}

defineScreenshotFlow('projects', { isMain: true }, async (page, captureScreen) => {
  await seedProjects(page, createProjects());
  await openFromSettings(page, 'Projects');
  await waitForThumbnail(page, 0);
  await captureScreen('projects-lapsed');
  await grantPro(page);
  await waitForThumbnail(page, 3);
  await captureScreen('projects');
});

defineScreenshotFlow('projects states', { isMain: false }, async (page, captureScreen) => {
  await seedProjects(page, [createSampleProject()]);
  await openFromSettings(page, 'Projects');
  await waitForThumbnail(page, 0);
  await captureScreen('projects-free');
  await getButton(page, 'Options for West Coast').click();
  await captureScreen('projects-menu');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen('projects-delete');
  await getButton(page, 'Delete').click();
  await captureScreen('projects-empty');
  await seedStorage(page, { 'project:corrupt': '{', 'project:newer': '{"schemaVersion":2}' });
  await seedProjects(page, [createSampleProject()]);
  await openFromSettings(page, 'Projects');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen('projects-unreadable');
});

defineScreenshotFlow('storage failures', { isMain: false }, async (page, captureScreen) => {
  await openProject(page, createSampleProject());
  await page.evaluate(() => {
    devControls.services.keyValueStorage.setItem = () => Promise.reject(new Error('disk full'));
  });
  await page.getByTestId('project-title').click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('textbox').fill('Lisbon');
  await getButton(page, 'Rename').click();
  await getButton(page, 'Back').click();
  await captureScreen('editor-leave-unsaved');
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('storage failed to open');
    };
  });
  await openFromSettings(page, 'Projects');
  await captureScreen('projects-load-failed');
});

defineScreenshotFlow('shelf', { isMain: true }, async (page, captureScreen) => {
  await openFromSettings(page, 'Shelf');
  await captureScreen('shelf-empty');
  await shareSamplePhotos(page, [
    'food-coffee.jpg',
    'travel-lake.jpg',
    'nature-dahlia.jpg',
    'travel-barn.jpg',
    'people-tourist.jpg',
    'city-street.jpg',
    'travel-bridge.jpg',
  ]);
  await page.getByRole('checkbox', { name: 'Shelf photo 3' }).click();
  await page.getByRole('checkbox', { name: 'Shelf photo 1' }).click();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen('shelf');
  await page.getByRole('checkbox', { name: 'Shelf photo 2' }).click({ delay: 1000 });
  await captureScreen('shelf-removed');
});
