import { createPhotoFrame, createProject } from '@test/builders';
import type { NamedFile } from '@test/fakes/BlobStore';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { getShelfPaths, launchSystems } from '@test/launchSystems';
import { readSamplePhoto } from '@test/samplePhotos';
import type { Systems } from '@/systems/createSystems';

const COFFEE = readSamplePhoto('food-coffee.jpg');
const LAKE = readSamplePhoto('travel-lake.jpg');

let services: FakeServices;
let systems: Systems;

async function shareFiles(...files: NamedFile[]): Promise<void> {
  await services.shareReceiver.sharePhotos(files);
  await systems.shares.importShare();
}

function getToastMessage(): string | undefined {
  return systems.feedback.toast$.peek()?.message;
}

beforeEach(async () => {
  services = createFakeServices();
  systems = await launchSystems(services);
});

describe('sharing in', () => {
  it('keeps copies of the photos, in order, across a restart', async () => {
    await shareFiles(COFFEE, LAKE);

    const paths = getShelfPaths(await launchSystems(services));

    expect(paths).toHaveLength(2);
    expect(paths).toEqual(services.fileStorage.getPaths());
  });

  it('imports a share once when it is reported twice', async () => {
    await services.shareReceiver.sharePhotos([COFFEE]);

    await Promise.all([systems.shares.importShare(), systems.shares.importShare()]);

    expect(getShelfPaths(systems)).toHaveLength(1);
  });

  it('imports a share that arrived during an earlier import', async () => {
    const { importFile } = services.fileStorage;
    jest.spyOn(services.fileStorage, 'importFile').mockImplementationOnce(async (uri, path) => {
      await importFile(uri, path);
      await services.shareReceiver.sharePhotos([LAKE]);
    });

    await shareFiles(COFFEE);
    await systems.shares.importShare();

    expect(getShelfPaths(systems)).toHaveLength(2);
  });

  it('names a file that is not an image', async () => {
    await shareFiles({ fileName: 'notes.pdf', bytes: Buffer.from('%PDF-1.7') }, COFFEE);

    expect(getToastMessage()).toMatch(/^1 photo added to your Shelf\. “notes\.pdf” is /);
  });

  it('does not store a file that is not an image', async () => {
    await shareFiles({ fileName: 'notes.pdf', bytes: Buffer.from('%PDF-1.7') }, COFFEE);

    expect(services.fileStorage.getPaths()).toHaveLength(1);
  });

  it('refuses a file above 200 MB without copying it', async () => {
    const info = { width: 4000, height: 3000, byteCount: 200_000_001 };
    jest.spyOn(services.photoDecoder, 'getInfo').mockResolvedValue(info);

    await shareFiles(COFFEE);

    expect(getToastMessage()).toBe('“food-coffee.jpg” is larger than 200 MB.');
    expect(services.fileStorage.getPaths()).toEqual([]);
  });

  it('loses nothing on the shelf when the disk fills', async () => {
    await shareFiles(COFFEE);
    const earlierPaths = getShelfPaths(systems);
    services.fileStorage.setRemainingWriteCount(0);

    await shareFiles(LAKE);

    expect(getToastMessage()).toBe('There isn’t enough space for 1 shared photo.');
    expect(getShelfPaths(await launchSystems(services))).toEqual(earlierPaths);
    expect(services.fileStorage.getPaths()).toEqual(earlierPaths);
  });

  it('deletes the copy when its item cannot be stored', async () => {
    services.keyValueStorage.setFull(true);

    await shareFiles(COFFEE);

    expect(services.fileStorage.getPaths()).toEqual([]);
  });

  it('takes only the extension from the sender’s file name', async () => {
    await shareFiles({ ...COFFEE, fileName: '../Café #1.JPEG' });

    expect(getShelfPaths(systems)).toEqual([expect.stringMatching(/^shelf\/[0-9a-f-]{36}\.jpeg$/)]);
  });
});

describe('leaving the shelf', () => {
  beforeEach(() => shareFiles(COFFEE, LAKE));

  it('takes a photo off once a stored project uses it', async () => {
    const [usedPath, unusedPath] = getShelfPaths(systems);

    await systems.projects.saveProject(
      createProject({ frames: [createPhotoFrame({ assetRef: usedPath })] })
    );

    expect(getShelfPaths(systems)).toEqual([unusedPath]);
  });

  it('restores a removed photo at its index', async () => {
    const items = systems.shelf.items$.peek();

    await systems.shelf.removeItems([items[0]]);
    await systems.shelf.restoreItems([items[0]]);

    expect(systems.shelf.items$.peek()).toEqual(items);
  });

  it('deletes removed photos after a restart', async () => {
    await systems.shelf.removeItems(systems.shelf.items$.peek());

    await (await launchSystems(services)).shelf.purgeRemovedItems();

    expect(services.fileStorage.getPaths()).toEqual([]);
  });

  it('keeps a project’s file when the shelf is cleared', async () => {
    const [usedPath] = getShelfPaths(systems);
    const project = createProject({ frames: [createPhotoFrame({ assetRef: usedPath })] });
    await services.keyValueStorage.setItem('project:project-1', JSON.stringify(project));

    await systems.shelf.removeItems(systems.shelf.items$.peek());
    await systems.shelf.purgeRemovedItems();

    expect(services.fileStorage.getPaths()).toEqual([usedPath]);
  });
});
