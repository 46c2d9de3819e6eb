import { createProject } from '@test/builders';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function typeProjectName(name: string): Promise<void> {
  await pressButton(/^West Coast/);
  await pressByRole('menuitem', 'Rename');
  fireEvent.changeText(screen.getByLabelText('Project name'), name);
}

it('shows the slide count and format below the name', async () => {
  await renderEditor(createProject({ slideCount: 4, format: 'story' }));

  expect(screen.getByText('4 slides · 9:16')).toBeOnTheScreen();
});

it('renames the project from its title', async () => {
  await renderEditor(createProject());
  await typeProjectName('  Lisbon ');

  await pressButton('Rename');

  expect(screen.getByRole('button', { name: 'Lisbon, 3 slides · 4:5' })).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await renderEditor(createProject());

  await typeProjectName('   ');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
});

it('undoes an edit', async () => {
  await renderEditor(createProject());
  await pressButton('Add slide');

  await pressButton('Undo');

  expect(screen.getByText('3 slides · 4:5')).toBeOnTheScreen();
});

it('redoes an undone edit', async () => {
  await renderEditor(createProject());
  await pressButton('Add slide');
  await pressButton('Undo');

  await pressButton('Redo');

  expect(screen.getByText('4 slides · 4:5')).toBeOnTheScreen();
});
