import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

/** Gives every scroll view a size. A Legend List renders no cell before its first layout. */
export async function layOutLists(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 640 };
  await act(async () => {
    for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
      scrollView.props.onLayout?.({ nativeEvent: { layout } });
    }
  });
}

export async function findLibraryPhoto(photoIndex: number): ReturnType<typeof screen.findByTestId> {
  await layOutLists();
  return screen.findByTestId(`library-photo-${photoIndex}`);
}

/** Taps cells of the library grid, in the Picker or in a panel. */
export async function pressPhotos(photoIndexes: number[]): Promise<void> {
  for (const photoIndex of photoIndexes) {
    const cell = await findLibraryPhoto(photoIndex);
    await act(async () => {
      fireEvent.press(cell);
    });
  }
}
