import { batch, type ObservablePrimitive, observablePrimitive, observe } from '@legendapp/state';
import pLimit from 'p-limit';
import { MAX_NAME_LENGTH } from '@/document/limits';
import type { Project } from '@/document/schema';
import type { ProjectSummary } from '@/document/serialization';
import type { Services } from '@/services/Services';
import type { EntitlementStore } from '@/systems/entitlement';
import { excludePaths, type FileStore, getContentPaths } from '@/systems/files';
import { createProjectRepository, type ProjectIndex } from '@/systems/projectRepository';
import type { ShelfStore } from '@/systems/shelf';
import { createId } from '@/utils/createId';
import { runBestEffort } from '@/utils/runBestEffort';

export interface ProjectStore {
  /** The projects that the user may open, most recently modified first. */
  visibleProjects$: ObservablePrimitive<ProjectSummary[]>;
  /** The projects that return with Pro. */
  hiddenProjectCount$: ObservablePrimitive<number>;
  index$: ObservablePrimitive<ProjectIndex>;
  loadProjectList(): Promise<void>;
  loadProject(projectId: string): Promise<Project>;
  /** Stores an edit. The stored `thumbnailPath` is kept, because the editor's may be outdated. */
  saveProject(project: Project): Promise<void>;
  willReplaceProject(): boolean;
  /**
   * Stores a newly built project, then deletes a free user's only other project. Without
   * `isReplacementConfirmed`, as after a lapse during the build, that project is hidden instead.
   */
  addProject(project: Project, options: { isReplacementConfirmed: boolean }): Promise<void>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** Rejects without Pro. */
  duplicateProject(projectId: string): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  /** Leaves `updatedAt` unchanged and releases the previous thumbnail. */
  setThumbnailPath(projectId: string, thumbnailPath: string): Promise<void>;
}

interface ProjectStoreDependencies {
  entitlement: EntitlementStore;
  files: FileStore;
  shelf: ShelfStore;
}

function getCopyName(name: string): string {
  const copyName = `${name} copy`;
  return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}

function getThumbnailPaths({ thumbnailPath }: Project): string[] {
  return thumbnailPath === null ? [] : [thumbnailPath];
}

export function createProjectStore(
  { keyValueStorage }: Services,
  { entitlement: { entitlement$ }, files, shelf }: ProjectStoreDependencies
): ProjectStore {
  const { index$, loadIndex, readProject, writeProject, removeProject } =
    createProjectRepository(keyValueStorage);
  const visibleProjects$ = observablePrimitive<ProjectSummary[]>([]);
  const hiddenProjectCount$ = observablePrimitive(0);
  const runSerially = pLimit(1);

  observe(() => {
    const { summaries } = index$.get();
    const visibleProjects = entitlement$.get().isPro ? summaries : summaries.slice(0, 1);
    batch(() => {
      visibleProjects$.set(visibleProjects);
      hiddenProjectCount$.set(summaries.length - visibleProjects.length);
    });
  });

  /** Keeps an edited project the most recent, and so visible, after the clock is set back. */
  function getEditTime({ id, updatedAt }: Project): string {
    const latestOther = index$.peek().summaries.find((summary) => summary.id !== id);
    const minimumTime = latestOther ? Date.parse(latestOther.updatedAt) + 1 : 0;
    return Date.parse(updatedAt) < minimumTime ? new Date(minimumTime).toISOString() : updatedAt;
  }

  async function saveProject(project: Project): Promise<void> {
    const { thumbnailPath } =
      index$.peek().summaries.find((summary) => summary.id === project.id) ?? project;
    await writeProject({ ...project, thumbnailPath, updatedAt: getEditTime(project) });
    await runBestEffort('take used photos off the shelf', () =>
      shelf.consumePaths(getContentPaths(project))
    );
  }

  async function deleteProject(project: Project): Promise<void> {
    await removeProject(project.id);
    await files.releaseFiles([...getContentPaths(project), ...getThumbnailPaths(project)]);
  }

  async function replaceProject(oldProjectId: string, newProject: Project): Promise<void> {
    const oldProject = await readProject(oldProjectId);
    await shelf.returnPaths(excludePaths(getContentPaths(oldProject), getContentPaths(newProject)));
    await deleteProject(oldProject);
  }

  async function addProject(project: Project, isReplacementConfirmed: boolean): Promise<void> {
    await saveProject(project);
    const others = index$.peek().summaries.filter((summary) => summary.id !== project.id);
    if (isReplacementConfirmed && !entitlement$.peek().isPro && others.length === 1) {
      await runBestEffort(`replace projectId ${others[0].id}`, () =>
        replaceProject(others[0].id, project)
      );
    }
  }

  async function renameProject(projectId: string, name: string): Promise<void> {
    const project = await readProject(projectId);
    if (name !== project.name) {
      await saveProject({ ...project, name, updatedAt: new Date().toISOString() });
    }
  }

  async function duplicateProject(projectId: string): Promise<void> {
    if (!entitlement$.peek().isPro) {
      throw new Error(`duplicating projectId ${projectId} requires isPro`);
    }
    const project = await readProject(projectId);
    const now = new Date().toISOString();
    const name = getCopyName(project.name);
    await saveProject({ ...project, id: createId(), name, createdAt: now, updatedAt: now });
  }

  async function setThumbnailPath(projectId: string, thumbnailPath: string): Promise<void> {
    const project = await readProject(projectId);
    await writeProject({ ...project, thumbnailPath });
    await files.releaseFiles(getThumbnailPaths(project));
  }

  // Reads share the queue with writes, so a read returns every write requested before it.
  return {
    visibleProjects$,
    hiddenProjectCount$,
    index$,
    loadProjectList: () => runSerially(loadIndex),
    loadProject: (projectId) => runSerially(readProject, projectId),
    saveProject: (project) => runSerially(saveProject, project),
    willReplaceProject: () => !entitlement$.peek().isPro && visibleProjects$.peek().length > 0,
    addProject: (project, { isReplacementConfirmed }) =>
      runSerially(addProject, project, isReplacementConfirmed),
    renameProject: (projectId, name) => runSerially(renameProject, projectId, name),
    duplicateProject: (projectId) => runSerially(duplicateProject, projectId),
    deleteProject: (projectId) =>
      runSerially(async () => deleteProject(await readProject(projectId))),
    setThumbnailPath: (projectId, path) => runSerially(setThumbnailPath, projectId, path),
  };
}
