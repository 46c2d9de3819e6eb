import { createSceneView } from '@/rendering/renderSceneImage';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { getSingleSlideRange } from '@/rendering/slideRange';
import type { FontStore } from '@/systems/fonts';
import type { ImageStore } from '@/systems/images';

const THUMBNAIL_WIDTH_PX = 540;

/** Returns the first slide as a JPEG. Rejects when one of its images is unreadable. */
export async function renderProjectThumbnail(
  { images, fonts }: { images: ImageStore; fonts: FontStore },
  project: SceneDocument
): Promise<Uint8Array> {
  const view = createSceneView(project, getSingleSlideRange(0), THUMBNAIL_WIDTH_PX);
  const { jpegBytes, hasPlaceholder } = await images.thumbnails.renderThumbnail(view, fonts);
  if (hasPlaceholder) {
    throw new Error('project has an unreadable image at slideIndex 0');
  }
  return jpegBytes;
}
