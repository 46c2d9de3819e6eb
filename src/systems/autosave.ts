import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import pLimit from 'p-limit';
import type { Project } from '@/document/schema';

const AUTOSAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 3000;

export interface Autosave {
  hasSaveError$: ObservablePrimitive<boolean>;
  /** Writes any unsaved change now. Resolves with whether the project is stored. */
  flushAutosave(): Promise<boolean>;
  stopAutosave(): void;
}

/** Writes the project 1 s after a change. Further changes do not postpone the write. */
export function startAutosave(
  project$: ObservablePrimitive<Project>,
  saveProject: (project: Project) => Promise<void>
): Autosave {
  const hasSaveError$ = observablePrimitive(false);
  const runSerially = pLimit(1);
  let storedProject = project$.peek();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleWrite(delayMs: number): void {
    if (timer === undefined && !isStopped) {
      timer = setTimeout(flushAutosave, delayMs);
    }
  }

  function cancelWrite(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flushAutosave(): Promise<boolean> {
    cancelWrite();
    return runSerially(writeLatestProject);
  }

  async function writeLatestProject(): Promise<boolean> {
    const project = project$.peek();
    try {
      if (project !== storedProject) {
        await saveProject(project);
        storedProject = project;
      }
      hasSaveError$.set(false);
      return true;
    } catch {
      hasSaveError$.set(true);
      scheduleWrite(RETRY_DELAY_MS);
      return false;
    }
  }

  const unsubscribe = project$.onChange(() => scheduleWrite(AUTOSAVE_DELAY_MS));

  return {
    hasSaveError$,
    flushAutosave,
    stopAutosave() {
      isStopped = true;
      cancelWrite();
      unsubscribe();
    },
  };
}
