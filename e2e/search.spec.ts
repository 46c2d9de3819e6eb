import { expect, type Request } from '@playwright/test';
import { createProject } from '@test/builders';
import { decodePixels, getColorDistance, getPixelColor } from '@test/pixels';
import {
  continueProject,
  getButton,
  launchApp,
  openProject,
  readStoredProject,
} from './support/app';
import { PREVIEW_URL } from './support/browser';
import { test } from './support/fixtures';
import { buildFromLibrary } from './support/picker';
import { saveSlides } from './support/save';
import {
  addSticker,
  connectSearchServer,
  connectSearchStub,
  getSearchResult,
  openBackgroundSearch,
  submitSearch,
} from './support/search';

/** On a phone these are reads of the app's own bundle and files. */
function isLocalRead(request: Request): boolean {
  const url = request.url();
  return (
    request.method() === 'GET' && (url.startsWith(`${PREVIEW_URL}/`) || url.startsWith('blob:'))
  );
}

test('reopens and exports a sticker and a searched background with the server down', async ({
  page,
}) => {
  const server = await connectSearchServer(page);
  await openProject(page, createProject());
  await addSticker(page, 'with love', 'st_badge-with-love-blush');
  await openBackgroundSearch(page);
  await submitSearch(page, 'green grid');
  await getSearchResult(page, 'bg_green-grid').click();
  await expect
    .poll(() => readStoredProject(page))
    .toMatchObject({ background: { type: 'search' } });

  await server.stopServer();
  await launchApp(page);
  await continueProject(page);
  const slide = await decodePixels((await saveSlides(page))[0]);

  // The badge's red heart, and the green between the lines of the grid.
  expect(getColorDistance(getPixelColor(slide, 540, 675), [220, 68, 51])).toBeLessThan(6);
  expect(getColorDistance(getPixelColor(slide, 1026, 1296), [53, 96, 75])).toBeLessThan(6);
});

test('sends only kind, q and image requests in a whole edit and save', async ({
  page,
  context,
}) => {
  const stub = await connectSearchStub(page);
  const requests: Request[] = [];
  const socketUrls: string[] = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));

  await launchApp(page);
  await buildFromLibrary(page, [0, 4]);
  await addSticker(page, 'a&b=c #1', 'st_104');
  await openBackgroundSearch(page);
  await getSearchResult(page, 'bg_201').click();
  await expect(getSearchResult(page, 'bg_201')).toBeChecked();
  await getButton(page, 'Done').click();
  await saveSlides(page);

  const outgoingRequests = requests.filter((request) => !isLocalRead(request));
  const requestLines = outgoingRequests.map(
    (request) => `${request.method()} ${request.url().replace(stub.url, '')}`
  );
  expect(requestLines.filter((line) => !/^GET \/thumbnails\/\w+\.png$/.test(line))).toEqual([
    'GET /search?kind=sticker&q=featured',
    'GET /search?kind=sticker&q=a%26b%3Dc+%231',
    'GET /images/st_104.png',
    'GET /search?kind=background&q=featured',
    'GET /images/bg_201.png',
  ]);
  const headerNames = outgoingRequests.flatMap((request) => Object.keys(request.headers()));
  const browserHeaderPattern = /^(accept|accept-language|origin|referer|sec-.+|user-agent)$/;
  expect(headerNames.filter((name) => !browserHeaderPattern.test(name))).toEqual([]);
  expect(socketUrls).toEqual([]);
});

test('offers a retry when the server is slow', async ({ page }) => {
  const stub = await connectSearchStub(page);
  stub.setSwitches({ delayMs: 60_000 });
  await openProject(page, createProject());

  await getButton(page, 'Sticker').click();

  await expect(page.getByText('Search took too long.')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test.describe('with failing requests', () => {
  test.use({ expectedErrorPattern: /Failed to load resource/ });

  test('creates, edits and saves a project in airplane mode', async ({ page, context }) => {
    await connectSearchStub(page);
    await launchApp(page);
    await context.setOffline(true);

    await buildFromLibrary(page, [0]);
    await getButton(page, 'Text').click();
    await page.getByRole('textbox').fill('Summer');
    await getButton(page, 'Done').click();
    await getButton(page, 'Sticker').click();
    await expect(page.getByText('Sticker search needs a connection.')).toBeVisible();
    await getButton(page, 'Done').click();

    expect(await saveSlides(page)).toHaveLength(1);
    expect((await readStoredProject(page)).frames).toMatchObject([
      { kind: 'photo' },
      { text: 'Summer' },
    ]);
  });

  test('places a recent sticker while the server is unreachable', async ({ page }) => {
    const stub = await connectSearchStub(page);
    await openProject(page, createProject());
    await addSticker(page, 'red', 'st_104');
    stub.setSwitches({ isOffline: true });

    await getButton(page, 'Sticker').click();
    await expect(page.getByText('Sticker search needs a connection.')).toBeVisible();
    await page.getByTestId('search-recent-st_104').click();

    await expect.poll(async () => (await readStoredProject(page)).frames).toHaveLength(2);
  });

  test('recovers from a server error on Retry', async ({ page }) => {
    const stub = await connectSearchStub(page);
    stub.setSwitches({ hasServerError: true });
    await openProject(page, createProject());
    await getButton(page, 'Sticker').click();
    await expect(page.getByText('Search unavailable')).toBeVisible();

    stub.setSwitches({ hasServerError: false });
    await getButton(page, 'Retry').click();

    await expect(getSearchResult(page, 'st_104')).toBeVisible();
  });
});
