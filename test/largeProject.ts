import { createProject, createStickerFrame, createTextFrame } from '@test/builders';
import { getSampleSource, SAMPLE_FILE_NAMES } from '@test/samplePhotos';
import { buildPhotoFrame } from '@/document/photoFrame';
import type { Frame, Project } from '@/document/schema';
import { createRange } from '@/utils/createRange';

const STICKER_SOURCE = getSampleSource('nature-dahlia.jpg');

/** Alternates text and stickers, five to a slide. */
function createDecoration(index: number): Frame {
  const fields = { id: `decoration-${index}`, x: 0.1 + index * 0.2, y: 1.05, rotation: index % 20 };
  return index % 2 === 0
    ? createTextFrame({ ...fields, text: `Day ${index}`, sizePt: 18, width: 0.25, height: 0.07 })
    : createStickerFrame({
        ...fields,
        width: 0.15,
        height: 0.1,
        localPath: STICKER_SOURCE.assetRef,
        naturalWidth: STICKER_SOURCE.sourceWidth,
        naturalHeight: STICKER_SOURCE.sourceHeight,
      });
}

/** Returns 20 slides with 12 photos, `photo-0` to `photo-11`, and `decorationCount` other frames. */
export function createLargeProject(decorationCount: number): Project {
  const photos = SAMPLE_FILE_NAMES.slice(0, 12).map((fileName, index) => {
    const geometry = { x: 0.5 + index * 1.7, y: 0.5, width: 0.6, height: 0.5, rotation: 0 };
    return buildPhotoFrame(`photo-${index}`, getSampleSource(fileName), geometry);
  });
  const decorations = createRange(decorationCount).map(createDecoration);
  return createProject({ slideCount: 20, frames: [...photos, ...decorations] });
}
