import { createPhotoFrame, createProject, createStickerFrame } from '@test/builders';
import { getShelfPaths, getVisibleIds, launchSystems } from '@test/launchSystems';
import { createSeededServices } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';

const CONFIRMED = { isReplacementConfirmed: true };
const OLD_PROJECT = createProject({
  id: 'old',
  frames: [createPhotoFrame({ assetRef: 'shelf/a.jpg' }), createStickerFrame()],
});
const NEW_PROJECT = createProject({ id: 'new', updatedAt: '2027-01-08T10:00:00.000Z' });
const FIVE_PROJECTS = [1, 2, 3, 4, 5].map((day) =>
  createProject({
    id: `day-${day}`,
    updatedAt: `2027-01-0${day}T10:00:00.000Z`,
    frames: [createPhotoFrame({ assetRef: `shelf/${day}.jpg` })],
  })
);

beforeEach(silenceWarnings);

describe('saving', () => {
  it('keeps the stored project when the new value is invalid', async () => {
    const { projects } = await launchSystems(await createSeededServices([OLD_PROJECT]));

    await expect(projects.saveProject({ ...OLD_PROJECT, slideCount: 21 })).rejects.toThrow();

    expect(await projects.loadProject('old')).toEqual(OLD_PROJECT);
  });

  it('stores the later of two writes when the earlier one is slow', async () => {
    const services = await createSeededServices([OLD_PROJECT]);
    const { projects } = await launchSystems(services);
    const { setItem } = services.keyValueStorage;
    jest.spyOn(services.keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise(setImmediate);
      await setItem(key, value);
    });

    await Promise.all(
      ['First', 'Second'].map((name) => projects.saveProject({ ...OLD_PROJECT, name }))
    );

    expect((await projects.loadProject('old')).name).toBe('Second');
  });

  it('keeps a newer thumbnail when the editor saves its outdated copy', async () => {
    const { projects } = await launchSystems(await createSeededServices([OLD_PROJECT]));
    await projects.setThumbnailPath('old', 'thumbnails/new.jpg');

    await projects.saveProject(OLD_PROJECT);

    expect((await projects.loadProject('old')).thumbnailPath).toBe('thumbnails/new.jpg');
  });
});

describe('replacement on the free tier', () => {
  it('deletes the old project', async () => {
    const services = await createSeededServices([OLD_PROJECT]);

    await (await launchSystems(services)).projects.addProject(NEW_PROJECT, CONFIRMED);

    expect(await services.keyValueStorage.getItem('project:old')).toBeNull();
  });

  it('deletes the downloads of the old project', async () => {
    const services = await createSeededServices([OLD_PROJECT]);

    await (await launchSystems(services)).projects.addProject(NEW_PROJECT, CONFIRMED);

    expect(services.fileStorage.getPaths()).toEqual(['shelf/a.jpg']);
  });

  it('returns the old project’s shared photos to the shelf', async () => {
    const systems = await launchSystems(await createSeededServices([OLD_PROJECT]));

    await systems.projects.addProject(NEW_PROJECT, CONFIRMED);

    expect(getShelfPaths(systems)).toEqual(['shelf/a.jpg']);
  });

  it('keeps the old project when the new one cannot be stored', async () => {
    const services = await createSeededServices([OLD_PROJECT]);
    const { projects } = await launchSystems(services);
    services.keyValueStorage.setFull(true);

    await expect(projects.addProject(NEW_PROJECT, CONFIRMED)).rejects.toThrow('no space');

    expect(getVisibleIds(await launchSystems(services))).toEqual(['old']);
  });

  it('hides the old project when the user was not asked', async () => {
    const { projects } = await launchSystems(await createSeededServices([OLD_PROJECT]));

    await projects.addProject(NEW_PROJECT, { isReplacementConfirmed: false });

    expect(projects.hiddenProjectCount$.peek()).toBe(1);
  });

  it('keeps both projects when Pro was unlocked after the confirmation', async () => {
    const systems = await launchSystems(await createSeededServices([OLD_PROJECT], 'yearly'));

    await systems.projects.addProject(NEW_PROJECT, CONFIRMED);

    expect(getVisibleIds(systems)).toEqual(['new', 'old']);
  });
});

describe('lapse', () => {
  it('shows only the most recently modified project', async () => {
    const systems = await launchSystems(await createSeededServices(FIVE_PROJECTS));

    expect(getVisibleIds(systems)).toEqual(['day-5']);
  });

  it('returns every project and file on renewal, after a new project was made', async () => {
    const services = await createSeededServices(FIVE_PROJECTS, 'yearly');
    await launchSystems(services);
    services.billing.setEntitlement('none');
    await (await launchSystems(services)).projects.addProject(NEW_PROJECT, CONFIRMED);

    services.billing.setEntitlement('yearly');
    const systems = await launchSystems(services);

    expect(getVisibleIds(systems)).toEqual(['new', 'day-5', 'day-4', 'day-3', 'day-2', 'day-1']);
    expect(
      await Promise.all(FIVE_PROJECTS.map(({ id }) => systems.projects.loadProject(id)))
    ).toEqual(FIVE_PROJECTS);
    expect(services.fileStorage.getPaths()).toHaveLength(5);
  });

  it('shows a new project although the clock was set back', async () => {
    const systems = await launchSystems(await createSeededServices(FIVE_PROJECTS));

    await systems.projects.addProject(
      { ...NEW_PROJECT, updatedAt: '2020-01-01T00:00:00.000Z' },
      CONFIRMED
    );

    expect(getVisibleIds(systems)).toEqual(['new']);
  });

  it('refuses to duplicate', async () => {
    const { projects } = await launchSystems(await createSeededServices(FIVE_PROJECTS));

    await expect(projects.duplicateProject('day-5')).rejects.toThrow('requires isPro');
  });
});

describe('deleting', () => {
  it('deletes the files that only this project refers to', async () => {
    const hiddenProject = { ...FIVE_PROJECTS[0], frames: [createStickerFrame()] };
    const services = await createSeededServices([
      { ...OLD_PROJECT, updatedAt: NEW_PROJECT.updatedAt },
      hiddenProject,
    ]);

    await (await launchSystems(services)).projects.deleteProject('old');

    expect(services.fileStorage.getPaths()).toEqual(['downloads/st_104.png']);
  });

  it('keeps the original’s files when its duplicate is deleted', async () => {
    const services = await createSeededServices([OLD_PROJECT], 'lifetime');
    const systems = await launchSystems(services);
    await systems.projects.duplicateProject('old');

    await systems.projects.deleteProject(getVisibleIds(systems)[0]);

    expect(getVisibleIds(systems)).toEqual(['old']);
    expect(services.fileStorage.getPaths()).toEqual(['shelf/a.jpg', 'downloads/st_104.png']);
  });
});
