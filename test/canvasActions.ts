import { act, fireEvent, screen } from '@testing-library/react-native';

/** Performs one of a frame's screen-reader actions. */
export async function performFrameAction(frameId: string, actionName: string): Promise<void> {
  const element = await screen.findByTestId(`frame-${frameId}`);
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export function selectFrame(frameId: string): Promise<void> {
  return performFrameAction(frameId, 'activate');
}
