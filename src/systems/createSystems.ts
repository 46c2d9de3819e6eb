import type { Services } from '@/services/Services';
import { createEntitlementStore, type EntitlementStore } from '@/systems/entitlement';
import { createFeedbackStore, type FeedbackStore } from '@/systems/feedback';
import { createFontStore, type FontStore } from '@/systems/fonts';
import { createImageStore, type ImageStore } from '@/systems/images';
import { createPhotoStore, type PhotoStore } from '@/systems/photos';
import { createProjectStore, type ProjectStore } from '@/systems/projects';
import { createSearchStore, type SearchStore } from '@/systems/search';
import { createSettingsStore, type SettingsStore } from '@/systems/settings';

export interface Systems {
  services: Services;
  entitlement: EntitlementStore;
  feedback: FeedbackStore;
  fonts: FontStore;
  images: ImageStore;
  photos: PhotoStore;
  projects: ProjectStore;
  search: SearchStore;
  settings: SettingsStore;
}

export function createSystems(services: Services): Systems {
  return {
    services,
    entitlement: createEntitlementStore(services),
    feedback: createFeedbackStore(),
    fonts: createFontStore(services),
    images: createImageStore(services),
    photos: createPhotoStore(services),
    projects: createProjectStore(services),
    search: createSearchStore(services),
    settings: createSettingsStore(services),
  };
}
