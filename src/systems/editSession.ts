import type { Systems } from '@/systems/createSystems';
import type { Editor } from '@/systems/editor';
import { getContentPaths } from '@/systems/files';
import { runBestEffort } from '@/utils/runBestEffort';

export interface EditSession {
  /** Stores the project and its thumbnail now. */
  storeProgress(): Promise<void>;
  /** Stores the progress and releases the files that only the undo history referred to. */
  closeSession(): Promise<void>;
}

/** Retains every file that the open project refers to at any time, because Undo can restore it. */
export function startEditSession(
  { files, projects, shelf, projectThumbnails }: Systems,
  editor: Editor
): EditSession {
  const projectId = editor.project$.peek().id;
  const initialPaths = getContentPaths(editor.project$.peek());
  const sessionPaths = new Set(initialPaths);
  const stopRetaining = files.retainFiles(sessionPaths);
  const stopTracking = editor.project$.onChange(({ value: project }) => {
    for (const path of getContentPaths(project)) {
      sessionPaths.add(path);
    }
  });

  async function storeProgress(): Promise<void> {
    await editor.flushAutosave();
    await projectThumbnails.updateThumbnail(projectId);
  }

  async function releaseUnusedFiles(): Promise<void> {
    const storedPaths = getContentPaths(await projects.loadProject(projectId));
    const unusedPaths = [...sessionPaths].filter((path) => !storedPaths.includes(path));
    // A shelf photo that was added and taken out again in this session was never used.
    await shelf.returnPaths(unusedPaths.filter((path) => !initialPaths.includes(path)));
    await files.releaseFiles(unusedPaths);
  }

  return {
    storeProgress,
    async closeSession() {
      editor.stopAutosave();
      stopTracking();
      await storeProgress();
      stopRetaining();
      await runBestEffort(`release the files of projectId ${projectId}`, releaseUnusedFiles);
    },
  };
}
