import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { readSamplePhoto, SAMPLE_FILE_NAMES } from '@test/samplePhotos';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { App } from '@/App';
import type { Project } from '@/document/schema';

/** Returns a fake device whose library holds the sample photos. */
export async function createSampleServices(): Promise<FakeServices> {
  const services = createFakeServices();
  await services.photoLibrary.addLibraryPhotos(SAMPLE_FILE_NAMES.map(readSamplePhoto));
  return services;
}

export async function storeProject(services: FakeServices, project: Project): Promise<void> {
  await services.keyValueStorage.setItem(`project:${project.id}`, JSON.stringify(project));
}

export async function readStoredProject(services: FakeServices, id: string): Promise<Project> {
  return JSON.parse((await services.keyValueStorage.getItem(`project:${id}`)) ?? 'null');
}

export function resizeWindow(width: number, height: number): void {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId('window'), 'layout', { nativeEvent: { layout } });
}

export async function pressByRole(role: Role, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** Renders the app on a 390×844 phone, at the Start screen. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'New project' });
  resizeWindow(390, 844);
  return services;
}

/** Renders the app with `project` open in the editor. */
export async function renderEditor(
  project: Project,
  services?: FakeServices
): Promise<FakeServices> {
  const device = services ?? (await createSampleServices());
  await storeProject(device, project);
  await renderApp(device);
  await pressButton('Continue project');
  await screen.findByRole('button', { name: 'Undo' });
  return device;
}
