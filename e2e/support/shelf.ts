import type { Page } from '@playwright/test';
import { readSamplePhoto } from '@test/samplePhotos';
import { fromByteArray } from 'base64-js';

/** Shares sample photos in from another app and waits for the toast. */
export async function shareSamplePhotos(page: Page, fileNames: string[]): Promise<void> {
  const files = fileNames.map((fileName) => ({
    fileName,
    base64: fromByteArray(readSamplePhoto(fileName).bytes),
  }));
  await page.evaluate((sharedFiles) => devControls.sharePhotos(sharedFiles), files);
  await page.getByText(/added to your Shelf/).waitFor();
}
