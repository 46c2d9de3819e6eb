import { batch, type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import isEqual from 'fast-deep-equal';
import {
  createHistory,
  type History,
  pushHistory,
  redoHistory,
  undoHistory,
} from '@/document/history';
import type { Project, ProjectEdit } from '@/document/schema';

export interface EditorDocument {
  /** The project as displayed, including an uncommitted preview. Read it; never set it. */
  project$: ObservablePrimitive<Project>;
  canUndo$: ObservablePrimitive<boolean>;
  canRedo$: ObservablePrimitive<boolean>;
  /** Applies `edit` as one undo entry, or as none when it changes nothing. */
  applyEdit(edit: ProjectEdit): void;
  /** Displays and autosaves `edit`. Consecutive previews become one undo entry on commit. */
  previewEdit(edit: ProjectEdit): void;
  commitPreview(): void;
  cancelPreview(): void;
  undoEdit(): void;
  redoEdit(): void;
}

function hasSameContent(first: Project, second: Project): boolean {
  return isEqual(first, { ...second, updatedAt: first.updatedAt });
}

function setUpdatedAt(project: Project): Project {
  return { ...project, updatedAt: new Date().toISOString() };
}

/** Holds the open project and its undo history. */
export function createEditorDocument(initialProject: Project): EditorDocument {
  const project$ = observablePrimitive(initialProject);
  const canUndo$ = observablePrimitive(false);
  const canRedo$ = observablePrimitive(false);
  let history = createHistory(initialProject);

  function publishProject(project: Project): void {
    const hasPreview = project !== history.present;
    batch(() => {
      project$.set(project);
      canUndo$.set(hasPreview || history.past.length > 0);
      canRedo$.set(!hasPreview && history.future.length > 0);
    });
  }

  function commitPreview(): void {
    if (project$.peek() !== history.present) {
      history = pushHistory(history, project$.peek());
    }
  }

  function previewEdit(edit: ProjectEdit): void {
    const project = edit(project$.peek());
    if (hasSameContent(project, history.present)) {
      publishProject(history.present);
    } else if (!hasSameContent(project, project$.peek())) {
      publishProject(setUpdatedAt(project));
    }
  }

  function stepHistory(step: (history: History) => History): void {
    commitPreview();
    const nextHistory = step(history);
    if (nextHistory !== history) {
      history = { ...nextHistory, present: setUpdatedAt(nextHistory.present) };
      publishProject(history.present);
    }
  }

  return {
    project$,
    canUndo$,
    canRedo$,
    applyEdit(edit) {
      commitPreview();
      previewEdit(edit);
      commitPreview();
    },
    previewEdit,
    commitPreview,
    cancelPreview: () => publishProject(history.present),
    undoEdit: () => stepHistory(undoHistory),
    redoEdit: () => stepHistory(redoHistory),
  };
}
