import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Role, ScrollView } from 'react-native';

/** Also flushes the promises that the press resolves. */
export async function pressElement(element: ReturnType<typeof screen.getByRole>): Promise<void> {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressByRole(role: Role, name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** Gives every scroll view a size. A Legend List renders no cell before its first layout. */
export async function layOutLists(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 640 };
  await act(async () => {
    for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
      scrollView.props.onLayout?.({ nativeEvent: { layout } });
    }
  });
}
