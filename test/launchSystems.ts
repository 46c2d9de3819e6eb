import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { readSamplePhoto } from '@test/samplePhotos';
import type { Project } from '@/document/schema';
import type { Entitlement } from '@/services/Billing';
import type { Services } from '@/services/Services';
import { createSystems, type Systems } from '@/systems/createSystems';
import { createEditor, type Editor } from '@/systems/editor';
import { type EditSession, startEditSession } from '@/systems/editSession';
import { getContentPaths } from '@/systems/files';
import { loadStoredState } from '@/systems/loadStoredState';

/** Returns a device that stores `projects` and the files that they refer to. */
export async function createSeededServices(
  projects: Project[],
  entitlementKind: Entitlement['kind'] = 'none'
): Promise<FakeServices> {
  const services = createFakeServices();
  services.billing.setEntitlement(entitlementKind);
  for (const project of projects) {
    await services.keyValueStorage.setItem(`project:${project.id}`, JSON.stringify(project));
    for (const path of getContentPaths(project)) {
      await services.fileStorage.writeFile(path, readSamplePhoto('travel-beach-cliff.jpg').bytes);
    }
  }
  return services;
}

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

/** For tests that cause the failures which `runBestEffort` logs. */
export function silenceWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}
