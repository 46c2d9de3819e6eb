import { createProject } from '@test/builders';
import type { FakeServices } from '@test/fakes/FakeServices';
import { openFromSettings } from '@test/renderApp';
import { layOutLists, pressButton, pressByRole } from '@test/screenActions';
import { createSeededServices, readStoredProject } from '@test/seededServices';
import { silenceWarnings } from '@test/silenceWarnings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { formatModifiedDate } from '@/features/projects/formatModifiedDate';
import type { Entitlement } from '@/services/Billing';

const PROJECTS = [
  createProject({ id: 'coast', name: 'West Coast', updatedAt: '2020-03-01T12:00:00.000Z' }),
  createProject({ id: 'picos', name: 'Picos', updatedAt: '2020-03-04T12:00:00.000Z' }),
];

async function openProjects(entitlementKind: Entitlement['kind']): Promise<FakeServices> {
  const services = await openFromSettings(
    'Projects',
    await createSeededServices(PROJECTS, entitlementKind)
  );
  await screen.findByTestId('screen-grid');
  await layOutLists();
  return services;
}

async function chooseOption(label: string): Promise<void> {
  await pressButton('Options for Picos');
  await pressByRole('menuitem', label);
}

beforeEach(silenceWarnings);

it('opens a project from its card', async () => {
  await openProjects('yearly');

  await pressButton(/^West Coast, 3 slides · \d Mar 2020$/);

  expect(await screen.findByTestId('project-title')).toHaveTextContent(/West Coast/);
});

it('renames a project', async () => {
  const services = await openProjects('yearly');

  await chooseOption('Rename');
  fireEvent.changeText(screen.getByLabelText('Project name'), ' Asturias ');
  await pressButton('Rename');

  expect((await readStoredProject(services, 'picos')).name).toBe('Asturias');
});

it('duplicates a project', async () => {
  await openProjects('yearly');

  await chooseOption('Duplicate');

  expect(await screen.findByText('Picos copy')).toBeOnTheScreen();
});

it('makes one duplicate for a double tap', async () => {
  await openProjects('yearly');
  await pressButton('Options for Picos');
  const menuItem = screen.getByRole('menuitem', { name: 'Duplicate' });

  await act(async () => {
    fireEvent.press(menuItem);
    fireEvent.press(menuItem);
  });

  expect(screen.getByText('3 projects')).toBeOnTheScreen();
});

it('says so when there is no space for a duplicate', async () => {
  const services = await openProjects('yearly');
  services.keyValueStorage.setFull(true);

  await chooseOption('Duplicate');

  expect(
    await screen.findByText('There isn’t enough space to duplicate this project.')
  ).toBeOnTheScreen();
});

it('offers Pro when a free user duplicates', async () => {
  await openProjects('none');

  await chooseOption('Duplicate');

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
});

it('deletes a project after confirmation', async () => {
  const services = await openProjects('yearly');

  await chooseOption('Delete');
  await pressButton('Delete');

  expect(await readStoredProject(services, 'picos')).toBeNull();
});

it('keeps a project when the deletion is cancelled', async () => {
  await openProjects('yearly');

  await chooseOption('Delete');
  await pressButton('Cancel');

  expect(screen.getByText('2 projects')).toBeOnTheScreen();
});

it('counts the projects that a lapse hides', async () => {
  await openProjects('none');

  expect(screen.getByText(/^1 more project is hidden/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^West Coast/ })).toBeNull();
});

it('asks for an update when a project has a newer version', async () => {
  const services = await createSeededServices([]);
  await services.keyValueStorage.setItem('project:next', '{"schemaVersion":2}');

  await openFromSettings('Projects', services);

  expect(
    screen.getByText('Update Frieze to open 1 project made with a newer version.')
  ).toBeOnTheScreen();
});

it('reaches Start when storage fails at launch, and loads the projects on retry', async () => {
  const services = await createSeededServices(PROJECTS, 'yearly');
  const workingStorage = { ...services.keyValueStorage };
  const rejectRead = (): Promise<never> => Promise.reject(new Error('database is locked'));
  Object.assign(services.keyValueStorage, { getAllKeys: rejectRead, getItem: rejectRead });
  await openFromSettings('Projects', services);

  Object.assign(services.keyValueStorage, workingStorage);
  await pressButton('Try again');

  expect(await screen.findByText('2 projects')).toBeOnTheScreen();
});

it.each([
  ['2027-01-09T00:01', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('labels %s as %s', (localTime, expectedLabel) => {
  expect(formatModifiedDate(new Date(localTime), new Date('2027-01-09T00:05'))).toBe(expectedLabel);
});
