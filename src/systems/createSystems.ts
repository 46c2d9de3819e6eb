import type { Services } from '@/services/Services';
import { createEntitlementStore, type EntitlementStore } from '@/systems/entitlement';
import { createFeedbackStore, type FeedbackStore } from '@/systems/feedback';
import { createFileStore, type FileStore } from '@/systems/files';
import { createFontStore, type FontStore } from '@/systems/fonts';
import { createImageStore, type ImageStore } from '@/systems/images';
import { createPhotoStore, type PhotoStore } from '@/systems/photos';
import { createProjectStore, type ProjectStore } from '@/systems/projects';
import {
  createProjectThumbnailStore,
  type ProjectThumbnailStore,
} from '@/systems/projectThumbnails';
import { createReportDraftStore, type ReportDraftStore } from '@/systems/reportDraft';
import { createSearchStore, type SearchStore } from '@/systems/search';
import { createSettingsStore, type SettingsStore } from '@/systems/settings';
import { createShareStore, type ShareStore } from '@/systems/shares';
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
  projectThumbnails: ProjectThumbnailStore;
  reportDraft: ReportDraftStore;
  search: SearchStore;
  settings: SettingsStore;
  shares: ShareStore;
  shelf: ShelfStore;
}

export function createSystems(services: Services): Systems {
  const entitlement = createEntitlementStore(services);
  const feedback = createFeedbackStore();
  const files = createFileStore(services);
  const fonts = createFontStore(services);
  const images = createImageStore(services);
  const shelf = createShelfStore(services, files);
  const projects = createProjectStore(services, { entitlement, files, shelf });
  return {
    services,
    entitlement,
    feedback,
    files,
    fonts,
    images,
    photos: createPhotoStore(services),
    projects,
    projectThumbnails: createProjectThumbnailStore(services, { files, fonts, images, projects }),
    reportDraft: createReportDraftStore(services),
    search: createSearchStore(services),
    settings: createSettingsStore(services),
    shares: createShareStore(services, { feedback, shelf }),
    shelf,
  };
}
