import type { FakeServices } from '@test/fakes/FakeServices';
import { pressButton, pressElement } from '@test/screenActions';
import { readStoredProject } from '@test/seededServices';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Project } from '@/document/schema';

/** Performs one of a frame's screen-reader actions. */
export async function performFrameAction(frameId: string, actionName: string): Promise<void> {
  const element = await screen.findByTestId(`frame-${frameId}`);
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export function selectFrame(frameId: string): Promise<void> {
  return performFrameAction(frameId, 'activate');
}

/** Starts a drag and moves through `offsets`, each measured from the slider's minimum. */
export function moveSlider(label: string, offsets: number[]): void {
  fireEvent(screen.getByTestId(`slider-${label}`), 'slidingStart');
  for (const offset of offsets) {
    fireEvent(screen.getByTestId(`slider-${label}`), 'valueChange', offset);
  }
}

export async function dragSlider(label: string, offsets: number[]): Promise<void> {
  moveSlider(label, offsets);
  await act(async () =>
    fireEvent(screen.getByTestId(`slider-${label}`), 'slidingComplete', offsets.at(-1))
  );
}

export async function pressSwatch(groupLabel: string, name: string): Promise<void> {
  const swatch = within(screen.getByLabelText(groupLabel)).getByRole('radio', { name });
  await pressElement(swatch);
}

/** Closing a panel stores the project at once. */
export async function closePanelAndReadProject(services: FakeServices): Promise<Project> {
  await pressButton('Done');
  return readStoredProject(services, 'project-1');
}

/** Waits until autosave has stored a project that matches `expected`. */
export async function waitForStoredProject(
  services: FakeServices,
  expected: object
): Promise<void> {
  await waitFor(async () =>
    expect(await readStoredProject(services, 'project-1')).toMatchObject(expected)
  );
}
