import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { performFrameAction, selectFrame } from '@test/editorActions';
import type { FakeServices } from '@test/fakes/FakeServices';
import { renderEditor } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { createSampleServices, readStoredProject } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import { screen, waitFor } from '@testing-library/react-native';
import { ServiceError } from '@/services/ServiceError';

const PROJECT = createProject({
  frames: [createPhotoFrame({ id: 'photo' }), createTextFrame({ id: 'text', x: 2.5 })],
});

async function waitForStoredPhoto(services: FakeServices, expected: object): Promise<void> {
  await waitFor(async () => {
    expect((await readStoredProject(services, PROJECT.id)).frames[0]).toMatchObject(expected);
  });
}

// A project with an unreadable image gets no thumbnail, which logs a warning.
beforeEach(silenceWarnings);

describe('a screen reader', () => {
  it('selects a frame that is out of view', async () => {
    await renderEditor(PROJECT);

    await selectFrame('text');

    expect(
      screen.getByRole('button', { name: 'Text Summer, slide 3, selected' })
    ).toBeOnTheScreen();
  });

  it.each([
    { action: 'Move right', expected: { x: 0.55 } },
    { action: 'Make larger', expected: { width: 1.1, height: 1.375 } },
    { action: 'Rotate left', expected: { rotation: -15 } },
  ])('performs $action', async ({ action, expected }) => {
    const services = await renderEditor(PROJECT);

    await performFrameAction('photo', action);

    await waitForStoredPhoto(services, expected);
  });

  it('deletes a frame', async () => {
    await renderEditor(PROJECT);

    await performFrameAction('photo', 'Delete');

    expect(screen.queryByTestId('frame-photo')).toBeNull();
  });
});

it('opens the Background panel from the notice of a missing background', async () => {
  const size = { sourceWidth: 600, sourceHeight: 400 };
  const background = { type: 'photo', value: 'library://deleted.jpg', blur: 0, ...size } as const;
  await renderEditor(createProject({ background }));
  await screen.findByText('The background photo is missing.');

  await pressButton('Change');

  expect(await screen.findByRole('heading', { name: 'Background' })).toBeOnTheScreen();
});

describe('a photo that cannot be read', () => {
  async function renderFailingPhoto(code: ServiceError['code']): Promise<void> {
    const services = await createSampleServices();
    const error = new ServiceError(code, `decodeRegion failed with code ${code}`);
    jest.spyOn(services.photoDecoder, 'decodeRegion').mockRejectedValue(error);
    await renderEditor(PROJECT, services);
  }

  it.each([
    ['not-found', 'Photo is missing'],
    ['cloud-only', 'Only in iCloud. Connect to load it.'],
    ['access-denied', 'Photo access is off. Allow it in Settings.'],
    ['unsupported-file', 'Photo won’t open'],
  ] as const)('explains the error %s', async (code, expectedMessage) => {
    await renderFailingPhoto(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens the Replace panel', async () => {
    await renderFailingPhoto('not-found');

    await pressButton('Replace photo');

    expect(await screen.findByRole('heading', { name: /Replace/ })).toBeOnTheScreen();
  });
});

it.each([
  { entitlement: 'none', expectedCount: 2 },
  { entitlement: 'yearly', expectedCount: 0 },
] as const)(
  'locks $expectedCount of 3 slides for $entitlement',
  async ({ entitlement, expectedCount }) => {
    const services = await createSampleServices();
    await services.billing.setEntitlement(entitlement);

    await renderEditor(PROJECT, services);

    const locks = screen.queryAllByTestId('slide-label-lock', { includeHiddenElements: true });
    expect(locks).toHaveLength(expectedCount);
  }
);

it('reports the slide that the view scrolled to', async () => {
  await renderEditor(PROJECT);

  await selectFrame('text');

  expect(screen.getByRole('button', { name: /Go to slide 3/ })).toBeSelected();
});
