import { createPhotoFrame, createProject } from '@test/builders';
import { waitForStoredProject } from '@test/editorActions';
import type { FakeServices } from '@test/fakes/FakeServices';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { screen } from '@testing-library/react-native';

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
  await waitForStoredProject(services, { slideCount: 4 });
});

it('returns to Start', async () => {
  await pressButton('Back to start');

  expect(await screen.findByRole('button', { name: 'Continue project' })).toBeOnTheScreen();
});

it('opens the report form', async () => {
  await pressButton('Report a problem');

  expect(await screen.findByRole('heading', { name: 'Report a problem' })).toBeOnTheScreen();
});
