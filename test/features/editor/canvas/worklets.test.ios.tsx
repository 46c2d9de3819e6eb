import { createPhotoFrame, createProject, createTextFrame } from '@test/builders';
import { selectFrame } from '@test/editorActions';
import { renderEditor } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { findWorkletErrors } from '@test/workletClosures';
import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const mockHookCallbacks: unknown[] = [];

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const hookNames = [
    'useAnimatedProps',
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
  ];
  const recordingHooks = hookNames.map((hookName) => [
    hookName,
    (...parameters: unknown[]) => {
      mockHookCallbacks.push(...parameters.filter((parameter) => typeof parameter === 'function'));
      return reanimated[hookName](...parameters);
    },
  ]);
  return { __esModule: true, ...reanimated, ...Object.fromEntries(recordingHooks) };
});

const PROJECT = createProject({
  format: 'story',
  frames: [
    createPhotoFrame({ id: 'photo' }),
    createPhotoFrame({ id: 'missing', x: 1.5, assetRef: 'library://deleted.jpg' }),
    createTextFrame({ id: 'text' }),
  ],
});

describe('the canvas', () => {
  it('runs only worklets in its gesture callbacks', async () => {
    await renderEditor(PROJECT);
    await selectFrame('text');

    const { handlers } = getByGestureTestId('canvas-gesture');

    expect(handlers).toHaveProperty('onTouchesMove');
    expect(findWorkletErrors(handlers)).toEqual([]);
  });

  it('runs only worklets in its derived values and animated styles', async () => {
    await renderEditor(PROJECT);
    await screen.findByRole('button', { name: 'Replace photo' });

    await selectFrame('text');
    await selectFrame('photo');
    await pressButton('Crop');

    expect(mockHookCallbacks).not.toHaveLength(0);
    expect(findWorkletErrors(mockHookCallbacks)).toEqual([]);
  });
});
