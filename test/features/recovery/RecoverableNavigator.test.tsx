import { createPhotoFrame, createProject } from '@test/builders';
import type { FakeServices } from '@test/fakes/FakeServices';
import { pressButton, pressByRole, readStoredProject, renderEditor } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

let services: FakeServices;

// Adds a fourth slide, then makes a service throw during a render.
beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  services = await renderEditor(createProject({ frames: [createPhotoFrame()] }));
  await pressButton('Add slide');
  await pressButton('Preview');
  jest.spyOn(services.photoLibrary, 'getUri').mockImplementation(() => {
    throw new TypeError('assetRef is malformed');
  });
  await pressByRole('radio', 'Profile');
});

afterEach(() => jest.mocked(console.error).mockRestore());

it('explains that the screen failed', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('stores the edit that preceded the error', async () => {
  await waitFor(async () =>
    expect((await readStoredProject(services, 'project-1')).slideCount).toBe(4)
  );
});

it('returns to Start', async () => {
  await pressButton('Back to start');

  expect(await screen.findByRole('button', { name: 'Continue project' })).toBeOnTheScreen();
});

it('opens the report form', async () => {
  await pressButton('Report a problem');

  expect(await screen.findByRole('heading', { name: 'Report a problem' })).toBeOnTheScreen();
});
