import { createProject } from '@test/builders';
import { pressButton, renderEditor } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

it('shows the slide count and format below the name', async () => {
  await renderEditor(createProject({ slideCount: 4, format: 'story' }));

  expect(screen.getByText('4 slides · 9:16')).toBeOnTheScreen();
});

it('opens the panel of a tool', async () => {
  await renderEditor(createProject());

  await pressButton('Format');

  expect(await screen.findByRole('heading', { name: 'Format' })).toBeOnTheScreen();
});
