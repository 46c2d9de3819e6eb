import { createProject } from '@test/builders';
import { findLibraryPhoto } from '@test/photoGridActions';
import { renderEditor } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { findWorkletErrors } from '@test/workletClosures';
import { screen } from '@testing-library/react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { DraggablePhoto } from '@/features/editor/panels/photo/DraggablePhoto';
import { SlidePager } from '@/features/editor/preview/SlidePager';
import { DraggableCell } from '@/features/editor/slides/DraggableCell';

it.each([
  ['Slides', DraggableCell],
  ['Preview', SlidePager],
])('calls only worklets from both gestures of %s', async (buttonName, Component) => {
  await renderEditor(createProject({ slideCount: 1 }));
  await pressButton(buttonName);

  const detector = screen.UNSAFE_root.findByType(Component).findByType(GestureDetector);
  const gestures: GestureType[] = detector.props.gesture.toGestureArray();

  expect(gestures.map(({ handlers }) => findWorkletErrors(handlers))).toEqual([[], []]);
});

it('calls only worklets from the drag of a photo in Add photo', async () => {
  await renderEditor(createProject());
  await pressButton('Add photo');
  await findLibraryPhoto(0);

  const [photo] = screen.UNSAFE_root.findAllByType(DraggablePhoto);
  const { handlers }: GestureType = photo.findByType(GestureDetector).props.gesture;

  expect(handlers).toHaveProperty('onEnd');
  expect(findWorkletErrors(handlers)).toEqual([]);
});
