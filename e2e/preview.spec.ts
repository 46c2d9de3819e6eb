import { expect, type Locator, type Page } from '@playwright/test';
import { createSampleProject } from '@test/sampleProject';
import { changeFormat } from '@/document/formatEdits';
import type { FormatId } from '@/document/formats';
import { getButton, openProject } from './support/app';
import { test } from './support/fixtures';
import { dragFingers, getElementPoint } from './support/touch';

async function openPreview(page: Page, format: FormatId): Promise<Locator> {
  await openProject(page, changeFormat(createSampleProject(), format));
  await getButton(page, 'Preview').click();
  return page.getByRole('slider', { name: 'Slide' });
}

async function tapPager(pager: Locator, fraction: number): Promise<void> {
  const { x, y } = await getElementPoint(pager, fraction);
  await pager.page().touchscreen.tap(x, y);
}

test('a swipe advances a carousel by one slide', async ({ page }) => {
  const pager = await openPreview(page, 'carousel');

  await dragFingers(page, [await getElementPoint(pager, 0.9)], [await getElementPoint(pager, 0.1)]);

  await expect(page.getByText('2/4')).toBeVisible();
});

test('a tap on the right advances a story', async ({ page }) => {
  const pager = await openPreview(page, 'story');

  await tapPager(pager, 0.8);

  await expect(pager).toHaveAttribute('aria-valuenow', '2');
});

test('a tap on the left goes back in a story', async ({ page }) => {
  const pager = await openPreview(page, 'story');
  await tapPager(pager, 0.8);
  await tapPager(pager, 0.8);

  await tapPager(pager, 0.1);

  await expect(pager).toHaveAttribute('aria-valuenow', '2');
});

test('the profile tab shows the cover as a 3:4 tile', async ({ page }) => {
  await openPreview(page, 'carousel');

  await page.getByRole('radio', { name: 'Profile' }).click();

  expect(await page.getByTestId('profile-tile').boundingBox()).toMatchObject({
    width: 128,
    height: 170,
  });
});
