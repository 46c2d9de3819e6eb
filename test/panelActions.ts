import type { FakeServices } from '@test/fakes/FakeServices';
import { pressButton, readStoredProject } from '@test/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Project } from '@/document/schema';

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
  await act(async () => fireEvent.press(swatch));
}

/** Closing a panel stores the project at once. */
export async function closePanelAndReadProject(services: FakeServices): Promise<Project> {
  await pressButton('Done');
  return readStoredProject(services, 'project-1');
}
