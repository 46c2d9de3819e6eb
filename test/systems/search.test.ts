import { getFakeResults } from '@test/fakes/FakeSearchClient';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import type { SearchResult } from '@/services/SearchClient';
import { createSearchStore, type SearchStore } from '@/systems/search';
import { createRange } from '@/utils/createRange';

const [RED_STICKER, BLACK_STICKER] = getFakeResults('sticker');

let services: FakeServices;
let search: SearchStore;

/** Leaves only the recent copy, as when the project that used the sticker is deleted. */
async function addRecentSticker(result: SearchResult): Promise<void> {
  const { localPath } = await search.downloadImage('sticker', result);
  await search.addRecent('sticker', result, localPath);
  await services.fileStorage.deleteFile(localPath);
}

beforeEach(() => {
  services = createFakeServices();
  search = createSearchStore(services);
});

describe('downloadImage', () => {
  it('gives each download its own file under downloads/', async () => {
    await search.downloadImage('sticker', RED_STICKER);
    await search.downloadImage('sticker', RED_STICKER);

    const downloadPath = expect.stringMatching(/^downloads\/st_104\.[\w-]+\.png$/);
    expect(services.fileStorage.getPaths()).toEqual([downloadPath, downloadPath]);
  });

  it('takes the size from the file rather than the response', async () => {
    const image = await search.downloadImage('sticker', { ...RED_STICKER, width: 9, height: 9 });

    expect(image).toMatchObject({ width: 540, height: 270 });
  });

  it('leaves no file when the download is not an image', async () => {
    jest
      .spyOn(services.fileStorage, 'downloadFile')
      .mockImplementation((_url, path) => services.fileStorage.writeFile(path, Buffer.from('<p>')));

    const download = search.downloadImage('sticker', RED_STICKER);

    await expect(download).rejects.toMatchObject({ code: 'unsupported-file' });
    expect(services.fileStorage.getPaths()).toEqual([]);
  });

  it('copies a recent result while offline', async () => {
    await addRecentSticker(RED_STICKER);
    services.searchClient.setErrorCode('offline');

    const { localPath } = await createSearchStore(services).downloadImage('sticker', RED_STICKER);

    expect(services.fileStorage.getPaths()).toEqual(['recents/sticker/st_104.png', localPath]);
  });
});

describe('recents', () => {
  it('lists a result once, most recent first', async () => {
    await addRecentSticker(RED_STICKER);
    await addRecentSticker(BLACK_STICKER);
    await addRecentSticker(RED_STICKER);

    expect(await search.readRecents('sticker')).toEqual([RED_STICKER, BLACK_STICKER]);
  });

  it('keeps both of two concurrent additions', async () => {
    await Promise.all([addRecentSticker(RED_STICKER), addRecentSticker(BLACK_STICKER)]);

    expect(await search.readRecents('sticker')).toHaveLength(2);
  });

  it('keeps the kinds apart', async () => {
    await addRecentSticker(RED_STICKER);

    expect(await search.readRecents('background')).toEqual([]);
  });

  it('keeps 20 results and their files', async () => {
    for (const index of createRange(22)) {
      await addRecentSticker({ ...RED_STICKER, id: `st_${index}` });
    }

    expect(await search.readRecents('sticker')).toHaveLength(20);
    expect(services.fileStorage.getPaths()).toEqual(
      createRange(20).map((index) => `recents/sticker/st_${index + 2}.png`)
    );
  });
});
