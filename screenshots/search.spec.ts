import { expect, type Page } from '@playwright/test';
import { createSampleProject } from '@test/sampleProject';
import { getButton, openProject } from '../e2e/support/app';
import { test } from '../e2e/support/fixtures';
import {
  connectSearchServer,
  connectSearchStub,
  getSearchResult,
  openBackgroundSearch,
  submitSearch,
} from '../e2e/support/search';
import { defineScreenshotFlow } from './support/captureScreen';

test.use({ expectedErrorPattern: /Failed to load resource/ });

async function waitForThumbnails(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const tiles = [...document.querySelectorAll('[data-testid^="search-result-"]')];
    return tiles.length > 0 && tiles.every((tile) => tile.querySelector('img'));
  });
}

defineScreenshotFlow('sticker search', { isMain: true }, async (page, captureScreen) => {
  const server = await connectSearchServer(page);
  await openProject(page, createSampleProject());
  await getButton(page, 'Sticker').click();
  await waitForThumbnails(page);
  await captureScreen('sticker-featured');
  await getSearchResult(page, 'st_badge-swipe-gold').click();
  await page.getByTestId('search-results').waitFor({ state: 'detached' });
  await captureScreen('sticker-placed');
  await getButton(page, 'Sticker').click();
  await waitForThumbnails(page);
  await captureScreen('sticker-recents');
  await submitSearch(page, 'qwzx');
  await captureScreen('sticker-no-results');
  await submitSearch(page, 'summer');
  await waitForThumbnails(page);
  await captureScreen('sticker-results');
  await server.stopServer();
  await getSearchResult(page, 'st_die-cut-hello-summer-orange').click();
  await page.getByText('Connect to the internet').waitFor();
  await captureScreen('sticker-download-failed');
  await page.getByRole('radio', { name: 'Tape' }).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('sticker-offline-recents');
});

defineScreenshotFlow('background search', { isMain: true }, async (page, captureScreen) => {
  await connectSearchServer(page);
  const frames = createSampleProject().frames.filter(({ id }) => id !== 'cliff');
  await openProject(page, createSampleProject({ frames }));
  await openBackgroundSearch(page);
  await getSearchResult(page, 'bg_sunset-gradient').click();
  await expect(getSearchResult(page, 'bg_sunset-gradient')).toBeChecked();
  await waitForThumbnails(page);
  await captureScreen('background-search');
  await submitSearch(page, 'Paper');
  await getSearchResult(page, 'bg_kraft-paper').click();
  await expect(getSearchResult(page, 'bg_kraft-paper')).toBeChecked();
  await waitForThumbnails(page);
  await captureScreen('background-search-paper');
});

defineScreenshotFlow('search failures', { isMain: false }, async (page, captureScreen) => {
  const stub = await connectSearchStub(page);
  stub.setSwitches({ isOffline: true });
  await openProject(page, createSampleProject());
  await getButton(page, 'Sticker').click();
  await page.getByText('No connection').waitFor();
  await captureScreen('sticker-offline');
  stub.setSwitches({ isOffline: false, hasServerError: true });
  await getButton(page, 'Retry').click();
  await page.getByText('Search unavailable').waitFor();
  await captureScreen('sticker-unavailable');
  stub.setSwitches({ delayMs: 60_000 });
  await getButton(page, 'Retry').click();
  await captureScreen('sticker-loading');
  await page.getByText('Search took too long.').waitFor();
  await captureScreen('sticker-slow');
});
