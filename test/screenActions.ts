import type { FakeServices } from '@test/fakes/FakeServices';
import { pressButton, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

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

/** Legend List renders no cell before its first layout, which Jest does not run. */
export async function layOutScreenGrid(): Promise<void> {
  const grid = await screen.findByTestId('screen-grid');
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  await act(async () => fireEvent(grid, 'layout', { nativeEvent: { layout } }));
}
