import type { Locator, Page } from '@playwright/test';
import type { NamedFile } from '@test/fakes/BlobStore';
import { getButton } from './app';
import { waitForViewToRest } from './canvas';
import { getElementPoint, startTouch, type TouchGesture } from './touch';

/** Puts `files` first in the library, in that order. */
export async function addLibraryPhotos(page: Page, files: NamedFile[]): Promise<void> {
  for (const { fileName, bytes } of [...files].reverse()) {
    const file = { fileName, base64: Buffer.from(bytes).toString('base64') };
    await page.evaluate((encodedFile) => devControls.addLibraryPhotos([encodedFile]), file);
  }
}

export function getLibraryPhoto(page: Page, photoIndex: number): Locator {
  return page.getByTestId(`library-photo-${photoIndex}`);
}

/** The grid renders only the cells near its viewport, so this scrolls until the cell exists. */
export async function clickLibraryPhoto(page: Page, photoIndex: number): Promise<void> {
  await page.waitForFunction((index) => {
    const getDistance = (cell: HTMLElement): number =>
      Math.abs(Number(cell.dataset.testid?.split('-').at(-1)) - index);
    const cells = [...document.querySelectorAll<HTMLElement>('[data-testid^="library-photo-"]')];
    const nearestCell = cells
      .sort((first, second) => getDistance(first) - getDistance(second))
      .at(0);
    nearestCell?.scrollIntoView({ block: 'nearest' });
    return nearestCell && getDistance(nearestCell) === 0;
  }, photoIndex);
  await getLibraryPhoto(page, photoIndex).click();
}

/** Opens the Picker from the Start screen and selects photos in the given order. */
export async function selectLibraryPhotos(page: Page, photoIndexes: number[]): Promise<void> {
  await getButton(page, 'New project').click();
  for (const photoIndex of photoIndexes) {
    await clickLibraryPhoto(page, photoIndex);
  }
}

/** Goes from the Start screen to the open editor. It confirms a free user's replacement. */
export async function buildFromLibrary(
  page: Page,
  photoIndexes: number[],
  format: 'carousel' | 'story' = 'carousel'
): Promise<void> {
  await selectLibraryPhotos(page, photoIndexes);
  await page.getByRole('radio', { name: format }).click();
  await getButton(page, 'Build').click();
  const replaceButton = getButton(page.getByRole('dialog'), 'Replace');
  await getButton(page, 'Undo').or(replaceButton).waitFor();
  if (await replaceButton.isVisible()) {
    await replaceButton.click();
    await getButton(page, 'Undo').waitFor();
  }
}

/** Holds a cell of the Add photo panel until its drag starts. */
export async function startPhotoDrag(page: Page, cell: Locator): Promise<TouchGesture> {
  await cell.click({ trial: true });
  await waitForViewToRest(page);
  const gesture = await startTouch(page, [await getElementPoint(cell)]);
  await page.getByTestId('drag-preview').waitFor();
  return gesture;
}

/** Makes the library list `photoCount` photos, by repeating the ones that it holds. */
export function expandLibrary(page: Page, photoCount: number): Promise<void> {
  return page.evaluate(async (count) => {
    const { photoLibrary } = devControls.services;
    const { getPhotos, getUri } = photoLibrary;
    const { photos } = await getPhotos({ albumId: null, cursor: null, limit: count });
    const copies = Array.from({ length: count }, (_, index) => ({
      assetRef: `${photos[index % photos.length].assetRef}?${index}`,
    }));
    photoLibrary.getUri = (assetRef) => getUri(assetRef.split('?')[0]);
    photoLibrary.getPhotos = async ({ cursor, limit }) => {
      const endIndex = Number(cursor) + limit;
      const nextCursor = endIndex < count ? String(endIndex) : null;
      return { photos: copies.slice(Number(cursor), endIndex), nextCursor };
    };
  }, photoCount);
}
