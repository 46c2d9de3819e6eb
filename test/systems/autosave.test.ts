import { observablePrimitive } from '@legendapp/state';
import { createProject } from '@test/builders';
import type { Project } from '@/document/schema';
import { type Autosave, startAutosave } from '@/systems/autosave';

const saveProject = jest.fn<Promise<void>, [Project]>();

function startEditing(): Autosave & { editName(name: string): void } {
  const project$ = observablePrimitive(createProject());
  return {
    ...startAutosave(project$, saveProject),
    editName: (name) => project$.set(createProject({ name })),
  };
}

function getWrittenNames(): string[] {
  return saveProject.mock.calls.map(([project]) => project.name);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  saveProject.mockReset();
});

it('does not write before 1 s has passed', async () => {
  startEditing().editName('A');

  await jest.advanceTimersByTimeAsync(999);

  expect(getWrittenNames()).toEqual([]);
});

it('writes the latest change 1 s after the first, although edits continue', async () => {
  const { editName } = startEditing();

  editName('A');
  await jest.advanceTimersByTimeAsync(900);
  editName('B');
  await jest.advanceTimersByTimeAsync(100);

  expect(getWrittenNames()).toEqual(['B']);
});

it('writes once for two flushes of one change', async () => {
  const { editName, flushAutosave } = startEditing();
  editName('A');

  await Promise.all([flushAutosave(), flushAutosave()]);

  expect(getWrittenNames()).toEqual(['A']);
});

it('writes nothing when an unchanged project is flushed', async () => {
  await startEditing().flushAutosave();

  expect(getWrittenNames()).toEqual([]);
});

it('writes a change that was made during a write', async () => {
  const { editName } = startEditing();
  saveProject.mockImplementationOnce(async () => editName('B'));

  editName('A');
  await jest.advanceTimersByTimeAsync(2000);

  expect(getWrittenNames()).toEqual(['A', 'B']);
});

it('reports a failed write', async () => {
  const { editName, hasSaveError$ } = startEditing();
  saveProject.mockRejectedValue(new Error('disk full'));

  editName('A');
  await jest.advanceTimersByTimeAsync(1000);

  expect(hasSaveError$.peek()).toBe(true);
});

it('retries a failed write after 3 s', async () => {
  const { editName } = startEditing();
  saveProject.mockRejectedValueOnce(new Error('disk full'));

  editName('A');
  await jest.advanceTimersByTimeAsync(4000);

  expect(getWrittenNames()).toEqual(['A', 'A']);
});

it('clears the error after a successful retry', async () => {
  const { editName, hasSaveError$ } = startEditing();
  saveProject.mockRejectedValueOnce(new Error('disk full'));

  editName('A');
  await jest.advanceTimersByTimeAsync(4000);

  expect(hasSaveError$.peek()).toBe(false);
});

it('does not retry once stopped', async () => {
  const { editName, flushAutosave, stopAutosave } = startEditing();
  saveProject.mockRejectedValue(new Error('disk full'));
  editName('A');

  stopAutosave();
  await flushAutosave();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getWrittenNames()).toEqual(['A']);
});
