import { observable } from '@legendapp/state';
import { createMemoryBlobStore } from '@test/fakes/BlobStore';
import { createFakePhotoLibrary, createLibraryState } from '@test/fakes/FakePhotoLibrary';
import { createLibraryBrowser } from '@/systems/libraryBrowser';
import { createRange } from '@/utils/createRange';

const NEW_FILE = { fileName: 'food-new.jpg', bytes: new Uint8Array() };

async function openLibrary(photoCount: number) {
  const fileNames = createRange(photoCount).map((index) => `travel-${index}.jpg`);
  const library = createFakePhotoLibrary(
    createMemoryBlobStore(),
    observable(createLibraryState(fileNames))
  );
  const browser = createLibraryBrowser(library);
  await browser.reloadLibrary();
  return { ...browser, library };
}

it('loads only the first page of 50,000 photos', async () => {
  const { state$ } = await openLibrary(50_000);

  expect(state$.peek().assetRefs).toHaveLength(120);
});

it('requests nothing after the last page', async () => {
  const { library, loadNextPage } = await openLibrary(130);
  await loadNextPage();
  const getPhotos = jest.spyOn(library, 'getPhotos');

  await loadNextPage();

  expect(getPhotos).not.toHaveBeenCalled();
});

it('lists a photo once when two pages overlap', async () => {
  const { library, loadNextPage, state$ } = await openLibrary(130);
  await library.addLibraryPhotos([NEW_FILE]);

  await loadNextPage();

  expect(state$.peek().assetRefs).toHaveLength(130);
});

it('reloads as many photos as were loaded', async () => {
  const { library, loadNextPage, reloadLibrary, state$ } = await openLibrary(1000);
  await loadNextPage();
  await library.addLibraryPhotos([NEW_FILE]);

  await reloadLibrary();

  expect(state$.peek().assetRefs).toHaveLength(240);
  expect(state$.peek().assetRefs[0]).toBe('library://food-new.jpg');
});

it('publishes nothing when a reload finds no change', async () => {
  const { reloadLibrary, state$ } = await openLibrary(10);
  const listener = jest.fn();
  state$.onChange(listener);

  await reloadLibrary();

  expect(listener).not.toHaveBeenCalled();
});

it('adds no pending page to a newly selected album', async () => {
  const { library, loadNextPage, selectAlbum, state$ } = await openLibrary(1000);
  await library.addLibraryPhotos([NEW_FILE]);

  await Promise.all([loadNextPage(), selectAlbum({ id: 'food', title: 'Food', photoCount: 1 })]);

  expect(state$.peek().assetRefs).toEqual(['library://food-new.jpg']);
});

it('keeps the loaded photos when a page fails', async () => {
  const { library, loadNextPage, state$ } = await openLibrary(130);
  jest.spyOn(library, 'getPhotos').mockRejectedValueOnce(new Error('the query failed'));

  await loadNextPage();

  expect(state$.peek()).toMatchObject({ status: 'ready', hasPageError: true });
  expect(state$.peek().assetRefs).toHaveLength(120);
});

it('retries a failed page', async () => {
  const { library, loadNextPage, state$ } = await openLibrary(130);
  jest.spyOn(library, 'getPhotos').mockRejectedValueOnce(new Error('the query failed'));
  await loadNextPage();

  await loadNextPage();

  expect(state$.peek().hasPageError).toBe(false);
  expect(state$.peek().assetRefs).toHaveLength(130);
});

it('clears the photos when access is revoked', async () => {
  const { library, reloadLibrary, state$ } = await openLibrary(10);
  library.setPhotoAccess('denied');

  await reloadLibrary();

  expect(state$.peek()).toMatchObject({ status: 'denied', assetRefs: [] });
});
