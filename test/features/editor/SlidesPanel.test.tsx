import { createProject, createTextFrame } from '@test/builders';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { readStoredProject } from '@test/seededServices';
import { fireEvent, screen } from '@testing-library/react-native';

const PROJECT = createProject({ frames: [createTextFrame({ x: 2.5 })] });

it('removes the chosen slide', async () => {
  const services = await renderEditor(PROJECT);
  await pressButton('Slides');
  await pressByRole('radio', 'Slide 2');

  await pressButton('Remove slide 2');
  await pressButton('Done');

  expect(await readStoredProject(services, PROJECT.id)).toMatchObject({
    slideCount: 2,
    frames: [{ x: 1.5 }],
  });
});

it('moves a slide with a screen reader action', async () => {
  const services = await renderEditor(PROJECT);
  await pressButton('Slides');

  fireEvent(screen.getByRole('radio', { name: 'Slide 3' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveEarlier' },
  });
  await pressButton('Done');

  expect((await readStoredProject(services, PROJECT.id)).frames[0].x).toBe(1.5);
});

it('cannot remove the only slide', async () => {
  await renderEditor(createProject({ slideCount: 1 }));

  await pressButton('Slides');

  expect(screen.getByRole('button', { name: 'Remove slide 1' })).toBeDisabled();
});

it('cannot add a 21st slide', async () => {
  await renderEditor(createProject({ slideCount: 20 }));

  await pressButton('Slides');

  expect(screen.getByRole('button', { name: 'Add slide' })).toBeDisabled();
});
