import type { Locator, Page } from '@playwright/test';
import { getButton } from './app';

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
