import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { pressButton } from '@test/screenActions';
import { createSampleServices, storeProject } from '@test/seededServices';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import type { Project } from '@/document/schema';

export function resizeWindow(width: number, height: number): void {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId('window'), 'layout', { nativeEvent: { layout } });
}

/** Renders the app on a 390×844 phone, at the Start screen. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'New project' });
  resizeWindow(390, 844);
  return services;
}

export async function waitForEditor(): Promise<void> {
  await screen.findByRole('button', { name: 'Undo' });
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
  await waitForEditor();
  return device;
}

/** Launches the app and opens the screen behind a button of Settings. */
export async function openFromSettings(
  name: string,
  services?: FakeServices
): Promise<FakeServices> {
  const device = await renderApp(services);
  await pressButton('Settings');
  await pressButton(name);
  return device;
}
