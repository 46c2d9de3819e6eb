import type { Locator, Page } from '@playwright/test';
import type { NamedFile } from '@test/fakes/BlobStore';
import type { Project } from '@/document/schema';
import { continueProject, getButton, launchApp, seedProjects } from './app';

/** Launches the app with `files` in the library and `project` open in the editor. */
export async function openProjectWithPhotos(
  page: Page,
  project: Project,
  files: NamedFile[]
): Promise<void> {
  await seedProjects(page, [project]);
  await launchApp(page);
  for (const { fileName, bytes } of files) {
    const file = { fileName, base64: Buffer.from(bytes).toString('base64') };
    await page.evaluate((encodedFile) => devControls.addLibraryPhotos([encodedFile]), file);
  }
  await continueProject(page);
}

export async function openSaveSheet(page: Page): Promise<Locator> {
  await getButton(page, 'Save').click();
  const sheet = page.getByRole('dialog', { name: 'Save slides' });
  await sheet.waitFor();
  return sheet;
}

export function getSavedSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Ready to post' });
}

/** Returns every file that the app has saved to the library, in write order. */
export async function readSavedSlides(page: Page): Promise<Buffer[]> {
  const files = await page.evaluate(() => devControls.getSavedSlides());
  return files.map(({ base64 }) => Buffer.from(base64, 'base64'));
}

/** Saves every unlocked slide through the Save sheet, closes it and returns the new files. */
export async function saveSlides(page: Page): Promise<Buffer[]> {
  const previousCount = (await readSavedSlides(page)).length;
  await getButton(await openSaveSheet(page), 'Save to library').click();
  await getButton(getSavedSheet(page), 'Done').click({ timeout: 90_000 });
  await page.getByText('Ready to post').waitFor({ state: 'detached' });
  return (await readSavedSlides(page)).slice(previousCount);
}
