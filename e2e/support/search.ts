import type { Locator, Page } from '@playwright/test';
import { type SearchStub, startSearchStub } from '../../dev/searchStub';
import { getButton } from './app';
import { type SearchServer, startSearchServer } from './searchServerProcess';

async function connectPage<T extends SearchServer | SearchStub>(page: Page, server: T): Promise<T> {
  page.once('close', server.stopServer);
  await page.addInitScript((url) => localStorage.setItem('searchUrl', url), server.url);
  return server;
}

/** Points the app at its own stand-in server until the page closes. Call it before the launch. */
export async function connectSearchStub(page: Page): Promise<SearchStub> {
  return connectPage(page, await startSearchStub(0));
}

/** Points the app at its own real server until the page closes. Call it before the launch. */
export async function connectSearchServer(page: Page): Promise<SearchServer> {
  return connectPage(page, await startSearchServer());
}

function getSearchField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Search / });
}

export function getSearchResult(page: Page, resultId: string): Locator {
  return page.getByTestId(`search-result-${resultId}`);
}

/** Places a sticker from the editor's toolbar, and waits for the panel to close. */
export async function addSticker(page: Page, query: string, resultId: string): Promise<void> {
  await getButton(page, 'Sticker').click();
  await submitSearch(page, query);
  await getSearchResult(page, resultId).click();
  await page.getByTestId('search-results').waitFor({ state: 'detached' });
}

export async function openBackgroundSearch(page: Page): Promise<void> {
  await getButton(page, 'Background').click();
  await page.getByRole('dialog').getByText('Search', { exact: true }).click();
}

/** Searches for an uncached `query`, and waits for the server's answer. */
export async function submitSearch(page: Page, query: string): Promise<void> {
  await Promise.all([
    page.waitForResponse((response) => new URL(response.url()).searchParams.get('q') === query),
    getSearchField(page).fill(query),
  ]);
}
