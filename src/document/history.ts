import type { Project } from '@/document/schema';

const MAX_UNDO_COUNT = 200;

export interface History {
  past: Project[];
  present: Project;
  future: Project[];
}

export function createHistory(present: Project): History {
  return { past: [], present, future: [] };
}

export function pushHistory({ past, present }: History, next: Project): History {
  return { past: [...past, present].slice(-MAX_UNDO_COUNT), present: next, future: [] };
}

export function undoHistory(history: History): History {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous
    ? { past: past.slice(0, -1), present: previous, future: [present, ...future] }
    : history;
}

export function redoHistory(history: History): History {
  const [next, ...future] = history.future;
  return next ? { past: [...history.past, history.present], present: next, future } : history;
}
