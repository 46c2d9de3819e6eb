import { createPhotoFrame, createProject, createStickerFrame } from '@test/builders';
import { getFakeResults } from '@test/fakes/FakeSearchClient';
import type { FakeServices } from '@test/fakes/FakeServices';
import { getShelfPaths, launchSystems, openEditSession } from '@test/launchSystems';
import { readSamplePhoto } from '@test/samplePhotos';
import { createSeededServices } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import { FAULT_KINDS, runWithWriteFault, type WriteFault } from '@test/writeFaults';
import type { Frame } from '@/document/schema';
import type { Systems } from '@/systems/createSystems';
import { getContentPaths } from '@/systems/files';
import { createSaveSession } from '@/systems/saveSession';
import { createRange } from '@/utils/createRange';

const USED_PHOTO = createPhotoFrame({
  id: 'used',
  assetRef: 'shelf/used.jpg',
  width: 0.1,
  height: 0.1,
});
const SHELF_PHOTO = { ...USED_PHOTO, id: 'shelved', assetRef: 'shelf/shelved.jpg' };
const OLD_PROJECT = createProject({ id: 'old', name: 'Old', slideCount: 2, frames: [USED_PHOTO] });
const NEW_PROJECT = createProject({ id: 'new', name: 'New', frames: [SHELF_PHOTO] });

interface Flow {
  name: string;
  isFree?: boolean;
  /** Every state that a restart may find, as `name(frame ids)`, from the initial to the final. */
  states: string[];
  runFlow(systems: Systems, services: FakeServices): Promise<void>;
}

async function buildProject({ projects, projectThumbnails }: Systems): Promise<void> {
  await projects.addProject(NEW_PROJECT, { isReplacementConfirmed: projects.willReplaceProject() });
  await projectThumbnails.updateThumbnail('new');
}

async function editFrames(systems: Systems, frames: Frame[]): Promise<void> {
  const session = await openEditSession(systems, 'old');
  await session.storeProgress();
  session.applyEdit((project) => ({ ...project, frames }));
  await session.closeSession();
}

const FLOWS: Flow[] = [
  { name: 'build', states: ['Old(used)', 'New(shelved) Old(used)'], runFlow: buildProject },
  {
    name: 'replace',
    isFree: true,
    states: ['Old(used)', 'New(shelved) Old(used)', 'New(shelved)'],
    runFlow: buildProject,
  },
  {
    name: 'edit',
    states: ['Old(used)', 'Old(shelved)'],
    runFlow: (systems) => editFrames(systems, [SHELF_PHOTO]),
  },
  {
    name: 'rename',
    states: ['Old(used)', 'Lisbon(used)'],
    runFlow: ({ projects }) => projects.renameProject('old', 'Lisbon'),
  },
  {
    name: 'duplicate, then delete the original',
    states: ['Old(used)', 'Old copy(used) Old(used)', 'Old copy(used)'],
    async runFlow({ projects, projectThumbnails }) {
      await projectThumbnails.updateThumbnail('old');
      await projects.duplicateProject('old');
      await projects.deleteProject('old');
    },
  },
  {
    name: 'delete',
    states: ['Old(used)', ''],
    runFlow: ({ projects }) => projects.deleteProject('old'),
  },
  {
    name: 'share in',
    states: ['Old(used)'],
    async runFlow({ shares }, { shareReceiver }) {
      await shareReceiver.sharePhotos(['food-coffee.jpg', 'travel-lake.jpg'].map(readSamplePhoto));
      await shares.importShare();
    },
  },
  {
    name: 'download',
    states: ['Old(used)', 'Old(used,sticker-1)'],
    async runFlow(systems) {
      const [result] = getFakeResults('sticker');
      const { localPath } = await systems.search.downloadImage('sticker', result);
      await editFrames(systems, [USED_PHOTO, createStickerFrame({ localPath })]);
    },
  },
  {
    name: 'save',
    states: ['Old(used)', 'Lisbon(used)'],
    async runFlow(systems) {
      const session = await openEditSession(systems, 'old');
      session.applyEdit((project) => ({ ...project, name: 'Lisbon' }));
      await createSaveSession(systems, session).saveSlides([0, 1]);
      session.stopAutosave();
    },
  },
];

interface Outcome {
  state: string;
  unreadableCount: number;
  /** Paths that a project or shelf item refers to and that have no file. */
  missingPaths: string[];
  isShelfPhotoKept: boolean;
}

async function readOutcome(services: FakeServices): Promise<Outcome> {
  const systems = await launchSystems(services);
  const { summaries, unreadableReasons } = systems.projects.index$.peek();
  const projects = await Promise.all(summaries.map(({ id }) => systems.projects.loadProject(id)));
  const paths = [
    ...getShelfPaths(systems),
    ...projects.flatMap(getContentPaths),
    ...projects.flatMap(({ thumbnailPath }) => thumbnailPath ?? []),
  ];
  return {
    state: projects.map(({ name, frames }) => `${name}(${frames.map(({ id }) => id)})`).join(' '),
    unreadableCount: unreadableReasons.length,
    missingPaths: paths.filter((path) => !services.fileStorage.getPaths().includes(path)),
    isShelfPhotoKept: paths.includes(SHELF_PHOTO.assetRef),
  };
}

/** Runs `flow` on a new device, then restarts the app on that device without the fault. */
async function runAndRestart(
  flow: Flow,
  fault: WriteFault | null
): Promise<Outcome & { writeCount: number }> {
  const services = await createSeededServices([OLD_PROJECT], flow.isFree ? 'none' : 'yearly');
  await services.fileStorage.importFile(
    services.fileStorage.getUri(USED_PHOTO.assetRef),
    SHELF_PHOTO.assetRef
  );
  await (await launchSystems(services)).shelf.returnPaths([SHELF_PHOTO.assetRef]);
  const writeCount = await runWithWriteFault(services, fault, async (faultyServices) =>
    flow.runFlow(await launchSystems(faultyServices), faultyServices)
  );
  return { ...(await readOutcome(services)), writeCount };
}

beforeEach(silenceWarnings);

describe.each(FLOWS)('$name', (flow) => {
  let faultlessRun: Awaited<ReturnType<typeof runAndRestart>>;

  beforeAll(async () => {
    faultlessRun = await runAndRestart(flow, null);
  });

  it('reaches its final state without a fault', () => {
    expect(faultlessRun.state).toBe(flow.states.at(-1));
    // The first write is the launch's entitlement.
    expect(faultlessRun.writeCount).toBeGreaterThan(1);
  });

  it.each(FAULT_KINDS)('keeps every project and file when any write is %s', async (kind) => {
    for (const writeIndex of createRange(faultlessRun.writeCount)) {
      const outcome = await runAndRestart(flow, { kind, writeIndex });

      expect(flow.states).toContain(outcome.state);
      expect(outcome).toMatchObject({
        unreadableCount: 0,
        missingPaths: [],
        isShelfPhotoKept: true,
      });
    }
  });
});
