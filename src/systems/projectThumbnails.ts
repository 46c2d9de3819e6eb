import pLimit from 'p-limit';
import type { ProjectSummary } from '@/document/serialization';
import type { Services } from '@/services/Services';
import type { Systems } from '@/systems/createSystems';
import { renderProjectThumbnail } from '@/systems/renderProjectThumbnail';
import { runBestEffort } from '@/utils/runBestEffort';

export interface ProjectThumbnailStore {
  /** Renders the stored project unless its thumbnail is current. A failure keeps the old one. */
  updateThumbnail(projectId: string): Promise<void>;
}

/** Each edit has its own path, which identifies an outdated thumbnail and avoids image caches. */
function getCurrentThumbnailPath({ id, updatedAt }: ProjectSummary): string {
  return `thumbnails/${id}-${Date.parse(updatedAt)}.jpg`;
}

export function createProjectThumbnailStore(
  { fileStorage }: Services,
  { files, fonts, images, projects }: Pick<Systems, 'files' | 'fonts' | 'images' | 'projects'>
): ProjectThumbnailStore {
  const runSerially = pLimit(1);

  async function updateThumbnail(projectId: string): Promise<void> {
    const summary = projects.index$.peek().summaries.find(({ id }) => id === projectId);
    if (!summary || summary.thumbnailPath === getCurrentThumbnailPath(summary)) {
      return;
    }
    const project = await projects.loadProject(projectId);
    const path = getCurrentThumbnailPath(project);
    await fileStorage.writeFile(path, await renderProjectThumbnail({ images, fonts }, project));
    try {
      await projects.setThumbnailPath(projectId, path);
    } catch (error) {
      await files.releaseFiles([path]);
      throw error;
    }
  }

  return {
    updateThumbnail: (projectId) =>
      runBestEffort(`update the thumbnail of projectId ${projectId}`, () =>
        runSerially(updateThumbnail, projectId)
      ),
  };
}
