import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import { type Project, projectSchema } from '@/document/schema';
import type { Services } from '@/services/Services';

const KEY_PREFIX = 'project:';

export type ProjectSummary = Pick<
  Project,
  'id' | 'name' | 'format' | 'slideCount' | 'updatedAt' | 'thumbnailPath'
>;

export interface ProjectStore {
  /** The projects that the user may open, most recently modified first. */
  visibleProjects$: ObservablePrimitive<ProjectSummary[]>;
  loadProjectList(): Promise<void>;
  loadProject(projectId: string): Promise<Project>;
  saveProject(project: Project): Promise<void>;
  /** Stores a newly built project. */
  addProject(project: Project): Promise<void>;
}

export function createProjectStore({ keyValueStorage }: Services): ProjectStore {
  const visibleProjects$ = observablePrimitive<ProjectSummary[]>([]);

  async function loadProject(projectId: string): Promise<Project> {
    const json = await keyValueStorage.getItem(KEY_PREFIX + projectId);
    return projectSchema.parse(JSON.parse(json ?? 'null'));
  }

  async function saveProject(project: Project): Promise<void> {
    const json = JSON.stringify(projectSchema.parse(project));
    await keyValueStorage.setItem(KEY_PREFIX + project.id, json);
    const others = visibleProjects$.peek().filter((other) => other.id !== project.id);
    visibleProjects$.set([project, ...others]);
  }

  return {
    visibleProjects$,
    async loadProjectList() {
      const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const projects = await Promise.all(
        keys.map((key) => loadProject(key.slice(KEY_PREFIX.length)))
      );
      visibleProjects$.set(projects.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)));
    },
    loadProject,
    saveProject,
    addProject: saveProject,
  };
}
