import { createProject } from '@test/builders';
import { closePanelAndReadProject, dragSlider } from '@test/editorActions';
import type { FakeServices } from '@test/fakes/FakeServices';
import { buildLandscapes } from '@test/layout/layoutBuilders';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { screen, within } from '@testing-library/react-native';
import type { Project } from '@/document/schema';

async function openLayoutPanel(project: Project): Promise<FakeServices> {
  const services = await renderEditor(project);
  await pressButton('Layout');
  await screen.findByRole('heading', { name: 'Layout' });
  return services;
}

it('marks the current template', async () => {
  await openLayoutPanel(buildLandscapes(4));

  expect(screen.getByRole('radio', { name: 'Wall' })).toBeChecked();
});

it('renders a thumbnail of a template', async () => {
  await openLayoutPanel(buildLandscapes(4));

  const tile = within(screen.getByRole('radio', { name: 'Wall' }));

  expect(
    await tile.findByTestId('scene-thumbnail', { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

it('applies a template at the slide count that its label names', async () => {
  const services = await openLayoutPanel(buildLandscapes(4));

  await pressByRole('radio', 'Solo · 4 slides');

  expect(await closePanelAndReadProject(services)).toMatchObject({
    templateId: 'solo',
    slideCount: 4,
  });
});

it('undoes a change of template in one step', async () => {
  await openLayoutPanel(buildLandscapes(4));
  await pressByRole('radio', 'Scrapbook');

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: 'Wall' })).toBeChecked();
});

it('spreads the photo over one more slide', async () => {
  const services = await openLayoutPanel(buildLandscapes(1));

  await pressButton('More slides');

  expect(await closePanelAndReadProject(services)).toMatchObject({
    slideCount: 4,
    frames: [{ width: 4 }],
  });
});

it('shuffles to another arrangement', async () => {
  const project = buildLandscapes(6);
  const services = await openLayoutPanel(project);

  await pressButton('Shuffle');

  expect((await closePanelAndReadProject(services)).frames).not.toEqual(project.frames);
});

it.each([
  ['Spacing', { spacing: 20 }],
  ['Margin', { margin: 20 }],
  ['Corners', { frames: [{ cornerRadius: 20 }, { cornerRadius: 20 }] }],
])('stores the value of the %s slider', async (label, expected) => {
  const services = await openLayoutPanel(buildLandscapes(2));

  await dragSlider(label, [10, 20]);

  expect(await closePanelAndReadProject(services)).toMatchObject(expected);
});

it('disables Spacing and Margin once the photos are arranged by hand', async () => {
  await openLayoutPanel({ ...buildLandscapes(4), templateId: null });

  expect(screen.getByTestId('slider-Spacing')).toBeDisabled();
  expect(screen.getByTestId('slider-Margin')).toBeDisabled();
});

it('leads to Add photo when the project has no photo', async () => {
  await openLayoutPanel(createProject());

  await pressButton('Add a photo');

  expect(await screen.findByRole('heading', { name: 'Add photo' })).toBeOnTheScreen();
});
