import { createProject } from '@test/builders';
import { pressButton, renderEditor } from '@test/renderApp';
import { findWorkletErrors } from '@test/workletClosures';
import { screen } from '@testing-library/react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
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
