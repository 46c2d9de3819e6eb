import type { Services } from '@/services/Services';
import { createEntitlementStore, type EntitlementStore } from '@/systems/entitlement';
import { createFeedbackStore, type FeedbackStore } from '@/systems/feedback';
import { createFileStore, type FileStore } from '@/systems/files';
import { createFontStore, type FontStore } from '@/systems/fonts';
import { createImageStore, type ImageStore } from '@/systems/images';
import { createPhotoStore, type PhotoStore } from '@/systems/photos';
import { createProjectStore, type ProjectStore } from '@/systems/projects';
import { createSearchStore, type SearchStore } from '@/systems/search';
import { createSettingsStore, type SettingsStore } from '@/systems/settings';
import { createShelfStore, type ShelfStore } from '@/systems/shelf';

export interface Systems {
  services: Services;
  entitlement: EntitlementStore;
  feedback: FeedbackStore;
  files: FileStore;
  fonts: FontStore;
  images: ImageStore;
  photos: PhotoStore;
  projects: ProjectStore;
  search: SearchStore;
  settings: SettingsStore;
  shelf: ShelfStore;
}

export function createSystems(services: Services): Systems {
  const entitlement = createEntitlementStore(services);
  const files = createFileStore(services);
  const shelf = createShelfStore(services, files);
  return {
    services,
    entitlement,
    feedback: createFeedbackStore(),
    files,
    fonts: createFontStore(services),
    images: createImageStore(services),
    photos: createPhotoStore(services),
    projects: createProjectStore(services, { entitlement, files, shelf }),
    search: createSearchStore(services),
    settings: createSettingsStore(services),
    shelf,
  };
}
