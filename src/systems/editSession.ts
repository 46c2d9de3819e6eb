import type { Systems } from '@/systems/createSystems';
import type { Editor } from '@/systems/editor';
import { excludePaths, getContentPaths } from '@/systems/files';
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
  let currentPaths = initialPaths;

  /** A shelf photo that is placed and taken out again in one session counts as unused. */
  async function returnShelfPhotos(removedPaths: string[]): Promise<void> {
    const paths = excludePaths(removedPaths, initialPaths);
    if (paths.length > 0) {
      await shelf.returnPaths(paths);
    }
  }

  const stopTracking = editor.project$.onChange(({ value: project }) => {
    const nextPaths = getContentPaths(project);
    const removedPaths = excludePaths(currentPaths, nextPaths);
    currentPaths = nextPaths;
    for (const path of nextPaths) {
      sessionPaths.add(path);
    }
    void runBestEffort('return photos to the shelf', () => returnShelfPhotos(removedPaths));
  });

  async function releaseUnusedFiles(): Promise<void> {
    const storedPaths = getContentPaths(await projects.loadProject(projectId));
    const unusedPaths = excludePaths([...sessionPaths], storedPaths);
    // The return at the time of the edit may have failed.
    await returnShelfPhotos(unusedPaths);
    await files.releaseFiles(unusedPaths);
  }

  return {
    async storeProgress() {
      await editor.flushAutosave();
      await projectThumbnails.updateThumbnail(projectId);
    },
    async closeSession() {
      editor.stopAutosave();
      stopTracking();
      await editor.flushAutosave();
      stopRetaining();
      await runBestEffort(`release the files of projectId ${projectId}`, releaseUnusedFiles);
      await projectThumbnails.updateThumbnail(projectId);
    },
  };
}
