import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { readSamplePhoto, SAMPLE_FILE_NAMES } from '@test/samplePhotos';
import type { Project } from '@/document/schema';
import type { Entitlement } from '@/services/Billing';
import { getContentPaths } from '@/systems/files';

export async function storeProject(services: FakeServices, project: Project): Promise<void> {
  await services.keyValueStorage.setItem(`project:${project.id}`, JSON.stringify(project));
}

export async function readStoredProject(services: FakeServices, id: string): Promise<Project> {
  return JSON.parse((await services.keyValueStorage.getItem(`project:${id}`)) ?? 'null');
}

/** Returns a fake device whose library holds the sample photos. */
export async function createSampleServices(): Promise<FakeServices> {
  const services = createFakeServices();
  await services.photoLibrary.addLibraryPhotos(SAMPLE_FILE_NAMES.map(readSamplePhoto));
  return services;
}

/** Returns a device that stores `projects` and the files that they refer to. */
export async function createSeededServices(
  projects: Project[],
  entitlementKind: Entitlement['kind'] = 'none'
): Promise<FakeServices> {
  const services = createFakeServices();
  services.billing.setEntitlement(entitlementKind);
  for (const project of projects) {
    await storeProject(services, project);
    for (const path of getContentPaths(project)) {
      await services.fileStorage.writeFile(path, readSamplePhoto('travel-beach-cliff.jpg').bytes);
    }
  }
  return services;
}
