import { createPhotoFrame, createProject, createStickerFrame } from '@test/builders';
import { createMemoryBlobStore } from '@test/fakes/BlobStore';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { getShelfPaths, getVisibleIds, launchSystems } from '@test/launchSystems';
import { readSamplePhoto } from '@test/samplePhotos';
import { createSeededServices } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import { getContentPaths } from '@/systems/files';

const PROJECT = createProject({ id: 'readable', frames: [createStickerFrame()] });
const OTHER_PROJECT = { ...PROJECT, id: 'other' };

beforeEach(silenceWarnings);

describe.each([
  { reason: 'corrupt', json: JSON.stringify(OTHER_PROJECT).slice(0, -5) },
  { reason: 'newer-version', json: JSON.stringify({ ...OTHER_PROJECT, schemaVersion: 2 }) },
])('a $reason project', ({ reason, json }) => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await createSeededServices([PROJECT]);
    await services.keyValueStorage.setItem('project:other', json);
  });

  it('is reported while the others still open', async () => {
    const systems = await launchSystems(services);

    expect(systems.projects.index$.peek().unreadableReasons).toEqual([reason]);
    expect(getVisibleIds(systems)).toEqual(['readable']);
  });

  it('causes a toast on the first launch only', async () => {
    const launches = [await launchSystems(services), await launchSystems(services)];

    expect(launches.map(({ feedback }) => feedback.toast$.peek()?.message)).toEqual([
      '1 project can’t be opened. Nothing was changed or deleted.',
      undefined,
    ]);
  });

  it('keeps its value and its files through a replacement', async () => {
    const { projects } = await launchSystems(services);

    await projects.addProject(createProject({ id: 'new' }), { isReplacementConfirmed: true });

    expect(await services.keyValueStorage.getItem('project:other')).toBe(json);
    expect(services.fileStorage.getPaths()).toEqual(['downloads/st_104.png']);
  });
});

it('does not replace a listed project whose frames turn out to be corrupt', async () => {
  const services = await createSeededServices([
    createProject({ frames: [createStickerFrame({ width: -1 })] }),
  ]);
  const { projects } = await launchSystems(services);

  await projects.addProject(createProject({ id: 'new' }), { isReplacementConfirmed: true });

  expect(await services.keyValueStorage.getAllKeys()).toContain('project:project-1');
  expect(projects.index$.peek().unreadableReasons).toEqual(['corrupt']);
});

it.each(['entitlement', 'appearance', 'reportDraft', 'shelf:item'])(
  'loads the projects when the value of %s is corrupt',
  async (key) => {
    const services = await createSeededServices([PROJECT]);
    await services.keyValueStorage.setItem(key, '{"unterminated');

    expect(getVisibleIds(await launchSystems(services))).toEqual(['readable']);
  }
);

it('deletes no file while storage reads as empty', async () => {
  const services = await createSeededServices([PROJECT]);
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockResolvedValue([]);

  await (await launchSystems(services)).files.releaseFiles(['downloads/st_104.png']);

  expect(services.fileStorage.getPaths()).toEqual(['downloads/st_104.png']);
});

it('deletes no file while a value cannot be read', async () => {
  const services = await createSeededServices([PROJECT]);
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValue(new Error('row too large'));

  await (await launchSystems(services)).files.releaseFiles(['downloads/st_104.png']);

  expect(services.fileStorage.getPaths()).toEqual(['downloads/st_104.png']);
});

it('finds a project’s shared photo after the storage root has changed', async () => {
  const oldBlobStore = createMemoryBlobStore('file:///old-container/');
  const newBlobStore = createMemoryBlobStore('file:///new-container/');
  const services = createFakeServices(oldBlobStore);
  const systems = await launchSystems(services);
  await services.shareReceiver.sharePhotos([readSamplePhoto('travel-bridge.jpg')]);
  await systems.shares.importShare();
  const frames = getShelfPaths(systems).map((assetRef) => createPhotoFrame({ assetRef }));
  await systems.projects.saveProject(createProject({ frames }));

  for (const key of oldBlobStore.getKeys()) {
    await newBlobStore.writeBlob(key, await oldBlobStore.readUri(oldBlobStore.getUri(key)));
  }
  const { keyValueStorage } = services;
  const { photos, projects } = await launchSystems({
    ...createFakeServices(newBlobStore),
    keyValueStorage,
  });

  const [path] = getContentPaths(await projects.loadProject('project-1'));
  expect(await photos.analyzePhoto(path)).toMatchObject({ source: { sourceWidth: 1600 } });
});
