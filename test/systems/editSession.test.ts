import { createPhotoFrame, createProject, createStickerFrame } from '@test/builders';
import type { FakeServices } from '@test/fakes/FakeServices';
import { getShelfPaths, launchSystems, openEditSession } from '@test/launchSystems';
import { readSamplePhoto } from '@test/samplePhotos';
import { createSeededServices } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import type { Frame, ProjectEdit } from '@/document/schema';
import type { Systems } from '@/systems/createSystems';

const STICKER_PATH = 'downloads/st_104.png';

let services: FakeServices;
let systems: Systems;
let session: Awaited<ReturnType<typeof openEditSession>>;

function setFrames(...frames: Frame[]): ProjectEdit {
  return (project) => ({ ...project, frames });
}

function getThumbnailPaths(): string[] {
  return services.fileStorage.getPaths().filter((path) => path.startsWith('thumbnails/'));
}

beforeEach(async () => {
  silenceWarnings();
  services = await createSeededServices([createProject({ frames: [createStickerFrame()] })]);
  systems = await launchSystems(services);
  session = await openEditSession(systems, 'project-1');
});

afterEach(() => session.stopAutosave());

describe('files', () => {
  it('keeps the file of a deleted frame while Undo can restore it', async () => {
    session.applyEdit(setFrames());
    await session.flushAutosave();

    await systems.files.releaseFiles([STICKER_PATH]);

    expect(await services.fileStorage.hasFile(STICKER_PATH)).toBe(true);
  });

  it('deletes the file of a deleted frame on close', async () => {
    session.applyEdit(setFrames());

    await session.closeSession();

    expect(await services.fileStorage.hasFile(STICKER_PATH)).toBe(false);
  });

  it('keeps the file when the deletion of its frame was not stored', async () => {
    session.applyEdit(setFrames());
    services.keyValueStorage.setFull(true);

    await session.closeSession();

    expect(await services.fileStorage.hasFile(STICKER_PATH)).toBe(true);
  });

  it('returns a shelf photo as soon as its placement is undone', async () => {
    await systems.shelf.returnPaths(['shelf/a.jpg']);
    session.applyEdit(setFrames(createPhotoFrame({ assetRef: 'shelf/a.jpg' })));
    await session.flushAutosave();

    session.undoEdit();
    await session.flushAutosave();

    expect(getShelfPaths(await launchSystems(services))).toEqual(['shelf/a.jpg']);
  });
});

describe('thumbnail', () => {
  it('is stored on close without changing updatedAt', async () => {
    await session.closeSession();

    expect(await systems.projects.loadProject('project-1')).toMatchObject({
      thumbnailPath: 'thumbnails/project-1-1798797600000.jpg',
      updatedAt: '2027-01-01T10:00:00.000Z',
    });
  });

  it('replaces its file with one of a new name after an edit', async () => {
    await session.storeProgress();
    const [oldPath] = getThumbnailPaths();

    session.applyEdit(setFrames());
    await session.storeProgress();

    expect(getThumbnailPaths()).toEqual([expect.not.stringContaining(oldPath)]);
  });

  it('is not rendered again for an unchanged project', async () => {
    await session.storeProgress();
    const writeFile = jest.spyOn(services.fileStorage, 'writeFile');

    await session.closeSession();

    expect(writeFile).not.toHaveBeenCalled();
  });
});

it('stores edits and keeps the photo’s reference after access is revoked', async () => {
  await services.photoLibrary.addLibraryPhotos([readSamplePhoto('travel-beach-cliff.jpg')]);
  session.applyEdit(setFrames(createPhotoFrame()));

  services.photoLibrary.setPhotoAccess('denied');
  session.applyEdit(setFrames(createPhotoFrame({ x: 0.75 })));
  await session.closeSession();

  const { frames } = await (await launchSystems(services)).projects.loadProject('project-1');
  expect(frames).toMatchObject([{ assetRef: 'library://travel-beach-cliff.jpg', x: 0.75 }]);
});
