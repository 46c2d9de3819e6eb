import { createPhotoFrame, createProject } from '@test/builders';
import { selectFrame } from '@test/editorActions';
import { renderEditor } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

function pressBack(): Promise<void> {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
}

beforeEach(async () => {
  await renderEditor(createProject({ frames: [createPhotoFrame()] }));
  await selectFrame('photo-1');
});

it.each(['More', 'Crop', 'Format', 'Preview'])(
  'closes %s and keeps the selection',
  async (buttonName) => {
    await pressButton(buttonName);

    await pressBack();

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  }
);

it('clears the selection before it leaves the editor', async () => {
  await pressBack();

  expect(screen.getByRole('button', { name: 'Photo 1, slide 1' })).toBeOnTheScreen();
});

it('leaves the editor once nothing is open', async () => {
  await pressBack();

  await pressBack();

  expect(await screen.findByRole('button', { name: 'New project' })).toBeOnTheScreen();
});
