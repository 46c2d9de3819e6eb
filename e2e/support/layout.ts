import { expect, type Page } from '@playwright/test';
import { SAMPLE_FILE_NAMES } from '@test/samplePhotos';
import { getButton, launchApp } from './app';
import { buildFromLibrary } from './picker';

/** Launches the app and builds a project from sample photos, with the real face model. */
export async function buildFromSamples(
  page: Page,
  fileNames: string[],
  format?: 'carousel' | 'story'
): Promise<void> {
  const photoIndexes = fileNames.map((fileName) => SAMPLE_FILE_NAMES.indexOf(fileName));
  await launchApp(page);
  await buildFromLibrary(page, photoIndexes, format);
}

/** Opens the Layout panel and waits until every template has its thumbnail. */
export async function openLayoutPanel(page: Page): Promise<void> {
  await getButton(page, 'Layout').click();
  const tiles = page.getByRole('radiogroup', { name: 'Layouts' }).getByRole('radio');
  await tiles.first().waitFor();
  await expect(tiles.filter({ hasNot: page.getByTestId('scene-thumbnail') })).toHaveCount(0);
}
