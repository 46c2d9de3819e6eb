import { createProject } from '@test/builders';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { renderEditor } from '@test/renderApp';
import { readSamplePhoto } from '@test/samplePhotos';
import { pressButton, pressByRole } from '@test/screenActions';
import { readStoredProject } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

let services: FakeServices;

async function renameProject(): Promise<void> {
  await pressButton(/^West Coast, /);
  await pressByRole('menuitem', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Lisbon');
  await pressButton('Rename');
}

async function readStoredName(): Promise<string> {
  return (await readStoredProject(services, 'project-1')).name;
}

async function moveToBackground(): Promise<void> {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => {
    for (const [, listener] of subscriptions.filter(([type]) => type === 'change')) {
      listener('background');
    }
  });
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  silenceWarnings();
  services = await renderEditor(createProject(), createFakeServices());
});

it('stores an edit at once on leaving', async () => {
  await renameProject();

  await pressButton('Back');

  expect(await readStoredName()).toBe('Lisbon');
});

it('stores an edit at once when the app moves to the background', async () => {
  await renameProject();

  await moveToBackground();

  expect(await readStoredName()).toBe('Lisbon');
});

it('stays in the editor and shows a toast when a share arrives', async () => {
  await act(() => services.shareReceiver.sharePhotos([readSamplePhoto('food-coffee.jpg')]));

  expect(await screen.findByText('1 photo added to your Shelf.')).toBeOnTheScreen();
  expect(screen.getByTestId('project-title')).toBeOnTheScreen();
});

describe('leaving after a failed write', () => {
  beforeEach(async () => {
    services.keyValueStorage.setFull(true);
    await renameProject();
    await pressButton('Back');
  });

  it('keeps the edit and shows the banner on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByTestId('project-title')).toHaveTextContent(/Lisbon/);
    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t stored yet/);
  });

  it('stores the edit on "Try again" once there is space', async () => {
    services.keyValueStorage.setFull(false);

    await pressButton('Try again');

    expect(await readStoredName()).toBe('Lisbon');
  });

  it('returns to Start with the last stored version on "Leave without them"', async () => {
    await pressButton('Leave without them');

    expect(await screen.findByRole('button', { name: 'New project' })).toBeOnTheScreen();
    expect(await readStoredName()).toBe('West Coast');
  });
});
