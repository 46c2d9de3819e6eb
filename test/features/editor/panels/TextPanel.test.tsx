import { createProject, createTextFrame } from '@test/builders';
import {
  closePanelAndReadProject,
  dragSlider,
  pressSwatch,
  selectFrame,
} from '@test/editorActions';
import type { FakeServices } from '@test/fakes/FakeServices';
import { renderEditor } from '@test/renderApp';
import { pressButton, pressByRole } from '@test/screenActions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TextFrame } from '@/document/schema';

async function editExistingText(overrides: Partial<TextFrame> = {}): Promise<FakeServices> {
  const services = await renderEditor(createProject({ frames: [createTextFrame(overrides)] }));
  await selectFrame('text-1');
  await pressButton('Edit');
  return services;
}

function typeText(text: string): Promise<void> {
  return act(async () => fireEvent.changeText(screen.getByPlaceholderText('Your text'), text));
}

it('stores pasted CRLF, tabs and decomposed accents as clean text', async () => {
  const services = await renderEditor(createProject());
  await pressButton('Text');

  await typeText('Cafe\u0301\tau\r\nlait');

  expect((await closePanelAndReadProject(services)).frames).toMatchObject([
    { text: 'Caf\u00e9 au\nlait' },
  ]);
});

it('leaves the stored project unchanged when it closes without text', async () => {
  const services = await renderEditor(createProject());
  await pressButton('Text');

  const project = await closePanelAndReadProject(services);

  expect(project).toMatchObject({ frames: [], updatedAt: '2027-01-01T10:00:00.000Z' });
});

it('adds a second caption while the first is selected', async () => {
  const services = await renderEditor(createProject({ frames: [createTextFrame()] }));
  await selectFrame('text-1');

  await pressButton('Text');
  await typeText('Winter');

  expect((await closePanelAndReadProject(services)).frames).toMatchObject([
    { text: 'Summer' },
    { text: 'Winter' },
  ]);
});

it('shows the counter at the length limit', async () => {
  await editExistingText();

  await typeText('a '.repeat(300));

  expect(screen.getByText('500/500')).toBeOnTheScreen();
});

it('shows each of the seven face chips in its own font', async () => {
  await editExistingText();

  const labels = screen.getAllByText(/^(Headline|Modern|Script|Classic|Book|Mono|Narrow)$/);

  expect(new Set(labels.map(({ props }) => StyleSheet.flatten(props.style).fontFamily)).size).toBe(
    7
  );
});

it.each([
  ['radio', 'Script', { face: 'bundledScript' }],
  ['radio', 'Align right', { align: 'right' }],
  ['radio', 'Clay', { color: '#C5603F' }],
  ['switch', 'Shadow', { hasShadow: true }],
  ['switch', 'Outline', { outlineWidth: 2, outlineColor: '#2B2118' }],
  ['switch', 'Backing', { backingColor: '#2B2118' }],
] as const)('applies the %s %s to white text', async (role, name, expected) => {
  const services = await editExistingText({ color: '#FFFFFF' });

  await pressByRole(role, name);

  expect((await closePanelAndReadProject(services)).frames).toMatchObject([expected]);
});

it('sets the outline color without changing the text color', async () => {
  const services = await editExistingText({ outlineWidth: 4 });

  await pressSwatch('Outline color', 'Navy');

  expect((await closePanelAndReadProject(services)).frames).toMatchObject([
    { color: '#111111', outlineColor: '#27405F' },
  ]);
});

it('keeps the outline controls open when the width is dragged to 0', async () => {
  await editExistingText({ outlineWidth: 4 });

  await dragSlider('Width', [2, 0]);

  expect(screen.getByLabelText('Outline color')).toBeOnTheScreen();
});

it('applies a three-digit hex color', async () => {
  const services = await editExistingText();
  await pressSwatch('Text color', 'Custom color');

  fireEvent.changeText(screen.getByLabelText('Hex color'), 'f80');

  expect((await closePanelAndReadProject(services)).frames).toMatchObject([{ color: '#FF8800' }]);
});

it('explains an invalid hex color when the field loses focus', async () => {
  await editExistingText();
  await pressSwatch('Text color', 'Custom color');

  fireEvent.changeText(screen.getByLabelText('Hex color'), 'orange');
  fireEvent(screen.getByLabelText('Hex color'), 'blur', { nativeEvent: {} });

  expect(screen.getByRole('alert')).toHaveTextContent('Use 3 or 6 hex digits, like #C5603F.');
});
