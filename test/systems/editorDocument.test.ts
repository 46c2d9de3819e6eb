import { createProject } from '@test/builders';
import type { ProjectEdit } from '@/document/schema';
import { createEditorDocument } from '@/systems/editorDocument';

function createRename(name: string): ProjectEdit {
  return (project) => ({ ...project, name });
}

it('undoes an edit', () => {
  const document = createEditorDocument(createProject({ name: 'First' }));
  document.applyEdit(createRename('Second'));

  document.undoEdit();

  expect(document.project$.peek().name).toBe('First');
});

it('redoes an undone edit', () => {
  const document = createEditorDocument(createProject());
  document.applyEdit(createRename('Second'));
  document.undoEdit();

  document.redoEdit();

  expect(document.project$.peek().name).toBe('Second');
});

it('clears the redo entries on a new edit', () => {
  const document = createEditorDocument(createProject());
  document.applyEdit(createRename('Second'));
  document.undoEdit();

  document.applyEdit(createRename('Third'));

  expect(document.canRedo$.peek()).toBe(false);
});

it('records consecutive previews as one undo entry', () => {
  const document = createEditorDocument(createProject({ name: 'First' }));
  document.previewEdit(createRename('S'));
  document.previewEdit(createRename('Se'));
  document.commitPreview();

  document.undoEdit();

  expect(document.project$.peek().name).toBe('First');
});

it('reverts a cancelled preview', () => {
  const document = createEditorDocument(createProject({ name: 'First' }));
  document.previewEdit(createRename('Second'));

  document.cancelPreview();

  expect(document.project$.peek().name).toBe('First');
});

it('records no undo entry for an edit that changes nothing', () => {
  const document = createEditorDocument(createProject({ name: 'First' }));

  document.applyEdit(createRename('First'));

  expect(document.canUndo$.peek()).toBe(false);
});

describe('updatedAt', () => {
  const project = createProject({ name: 'First', updatedAt: '2027-01-01T10:00:00.000Z' });

  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-03T04:05:06.000Z') }));
  afterEach(() => jest.useRealTimers());

  it('is the time of the last edit', () => {
    const document = createEditorDocument(project);

    document.applyEdit(createRename('Second'));

    expect(document.project$.peek().updatedAt).toBe('2027-02-03T04:05:06.000Z');
  });

  it('is unchanged by an edit that changes nothing', () => {
    const document = createEditorDocument(project);

    document.applyEdit(createRename('First'));

    expect(document.project$.peek().updatedAt).toBe('2027-01-01T10:00:00.000Z');
  });

  it('is unchanged by a cancelled preview', () => {
    const document = createEditorDocument(project);
    document.previewEdit(createRename('Second'));

    document.cancelPreview();

    expect(document.project$.peek().updatedAt).toBe('2027-01-01T10:00:00.000Z');
  });
});
