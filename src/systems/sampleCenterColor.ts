import { getMeanColor } from '@/rendering/getMeanColor';
import { createSceneView } from '@/rendering/renderSceneImage';
import type { SceneDocument } from '@/rendering/sceneTypes';
import { getSingleSlideRange } from '@/rendering/slideRange';
import type { Systems } from '@/systems/createSystems';

const SLIDE_SAMPLE_WIDTH_PX = 20;
/** The part of the sampled slide that one line of new text covers. */
const TEXT_SIZE_PX = { width: 14, height: 3 };

/** Returns the mean color of a slide's middle, where new text lands. */
export async function sampleCenterColor(
  { fonts, images }: Pick<Systems, 'fonts' | 'images'>,
  document: SceneDocument,
  slideIndex: number
): Promise<string> {
  const view = createSceneView(document, getSingleSlideRange(slideIndex), SLIDE_SAMPLE_WIDTH_PX);
  const { image } = await images.thumbnails.renderImage(view, fonts);
  const x = Math.floor((image.width() - TEXT_SIZE_PX.width) / 2);
  const y = Math.floor((image.height() - TEXT_SIZE_PX.height) / 2);
  try {
    return getMeanColor(image, { x, y, ...TEXT_SIZE_PX });
  } finally {
    image.dispose();
  }
}
