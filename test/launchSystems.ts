import type { Services } from '@/services/Services';
import { createSystems, type Systems } from '@/systems/createSystems';
import { createEditor, type Editor } from '@/systems/editor';
import { type EditSession, startEditSession } from '@/systems/editSession';
import { loadStoredState } from '@/systems/loadStoredState';

/** Launches the stores without any screen. A second call with the same device is a restart. */
export async function launchSystems(services: Services): Promise<Systems> {
  const systems = createSystems(services);
  await loadStoredState(systems);
  await systems.entitlement.refreshEntitlement();
  return systems;
}

export async function openEditSession(
  systems: Systems,
  projectId: string
): Promise<Editor & EditSession> {
  const { loadProject, saveProject } = systems.projects;
  const editor = createEditor(await loadProject(projectId), saveProject);
  return { ...editor, ...startEditSession(systems, editor) };
}

export function getVisibleIds({ projects }: Systems): string[] {
  return projects.visibleProjects$.peek().map((project) => project.id);
}

export function getShelfPaths({ shelf }: Systems): string[] {
  return shelf.items$.peek().map((item) => item.filePath);
}
