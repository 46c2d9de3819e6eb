import { layOutLists, pressElement } from '@test/screenActions';
import { screen } from '@testing-library/react-native';

export async function findLibraryPhoto(photoIndex: number): ReturnType<typeof screen.findByTestId> {
  await layOutLists();
  return screen.findByTestId(`library-photo-${photoIndex}`);
}

/** Taps cells of the library grid, in the Picker or in a panel. */
export async function pressPhotos(photoIndexes: number[]): Promise<void> {
  for (const photoIndex of photoIndexes) {
    await pressElement(await findLibraryPhoto(photoIndex));
  }
}
