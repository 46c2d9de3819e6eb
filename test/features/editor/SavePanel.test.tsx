import { createPhotoFrame, createProject } from '@test/builders';
import type { FakeServices } from '@test/fakes/FakeServices';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { createSampleServices } from '@test/seededServices';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { PhotoFrame } from '@/document/schema';
import { ServiceError } from '@/services/ServiceError';

/** Opens three slides, with one photo across the first two. */
async function openEditor(
  entitlement: 'none' | 'yearly',
  overrides: Partial<PhotoFrame> = {}
): Promise<FakeServices> {
  const services = await createSampleServices();
  services.billing.setEntitlement(entitlement);
  const frames = [createPhotoFrame({ x: 1, width: 0.5, height: 0.5, ...overrides })];
  await renderEditor(createProject({ frames }), services);
  return services;
}

async function openSaveSheet(...settings: Parameters<typeof openEditor>): Promise<FakeServices> {
  const services = await openEditor(...settings);
  await pressButton('Save');
  await screen.findByText('1080 × 1350 · no watermark');
  return services;
}

describe('for a free user', () => {
  it('locks every slide but the first', async () => {
    await openSaveSheet('none');

    expect(screen.getByRole('checkbox', { name: 'Slide 1' })).toBeChecked();
    expect(screen.getAllByRole('checkbox', { name: /Slide [23], locked/ })).toHaveLength(2);
  });

  it('opens the paywall from Unlock', async () => {
    await openSaveSheet('none');

    await pressButton('Unlock');

    expect(await screen.findByText('$39.99')).toBeOnTheScreen();
  });

  it('offers the remaining slides after a purchase', async () => {
    const { billing } = await openSaveSheet('none');
    await pressButton('Save to library');
    await screen.findByText('1 slide saved to your library');

    await act(async () => billing.setEntitlement('lifetime'));

    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

it('numbers the saved slides in posting order', async () => {
  await openSaveSheet('yearly');
  await pressByRole('checkbox', 'Slide 2');

  await pressButton('Save to library');

  expect(await screen.findByLabelText('Slide 3, post as number 2')).toBeOnTheScreen();
});

it('disables saving when no slide is checked', async () => {
  await openSaveSheet('yearly');

  await pressButton('Deselect all');

  expect(screen.getByRole('button', { name: 'Save to library' })).toBeDisabled();
});

it('names the saved slides after Cancel', async () => {
  const { photoLibrary } = await openSaveSheet('yearly');
  const writeStart = new Promise<() => void>((resolve) => {
    photoLibrary.savePhoto = () => new Promise((finishWrite) => resolve(finishWrite));
  });
  await pressButton('Save to library');
  const finishWrite = await waitFor(() => writeStart);

  await pressButton('Cancel');
  finishWrite();

  expect(await screen.findByText('Stopped. Frieze saved slide 1.')).toBeOnTheScreen();
});

it('names the saved slides when storage is full', async () => {
  const { photoLibrary } = await openSaveSheet('yearly');
  await act(async () => photoLibrary.setRemainingSaveCount(2));

  await pressButton('Save to library');

  expect(
    await screen.findByText(
      'There isn’t enough space to save slide 3. Free some up and try again. Frieze saved slides 1 and 2.'
    )
  ).toBeOnTheScreen();
});

it('offers the settings when writing is refused', async () => {
  const { photoLibrary } = await openSaveSheet('yearly');
  photoLibrary.savePhoto = () => Promise.reject(new ServiceError('access-denied', 'refused'));

  await pressButton('Save to library');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it.each([
  ['not-found', /^A photo on slides 1 and 2 is missing/],
  ['cloud-only', /^A photo on slides 1 and 2 is only in iCloud/],
  ['unsupported-file', /^A photo on slides 1 and 2 can’t be opened/],
] as const)('names the slides of a photo that fails with %s', async (code, expectedMessage) => {
  const { photoDecoder } = await openEditor('yearly');
  photoDecoder.getInfo = () => Promise.reject(new ServiceError(code, 'unreadable'));
  await pressButton('Save');

  await pressButton('Save to library');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('notes an empty slide', async () => {
  await openSaveSheet('yearly');

  expect(screen.getByText('There’s nothing on slide 3 yet.')).toBeOnTheScreen();
});

it('notes a photo that is enlarged more than twice', async () => {
  await openSaveSheet('yearly', { cropScale: 5 });

  expect(screen.getByText('An enlarged photo may look soft on slides 1 and 2.')).toBeOnTheScreen();
});
