import { format } from 'date-fns/format';
import { encodeJpeg } from '@/rendering/encodeJpeg';
import { addCaptureTime } from '@/rendering/exif';
import type { SceneDocument } from '@/rendering/sceneTypes';
import type { Services } from '@/services/Services';
import type { Systems } from '@/systems/createSystems';
import { createSlideRenderer } from '@/systems/slideRenderer';
import { createId } from '@/utils/createId';
import { runBestEffort } from '@/utils/runBestEffort';

const JPEG_QUALITY = 95;
const TEMPORARY_DIRECTORY = 'exports';

interface ExportRequest {
  document: SceneDocument;
  /** Ascending. */
  slideIndexes: number[];
  signal: AbortSignal;
  getNextCaptureTime(): Date;
  onSlideSaved(slideIndex: number): void;
}

async function writeToLibrary(
  { fileStorage, photoLibrary }: Services,
  fileName: string,
  bytes: Uint8Array
): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  await fileStorage.writeFile(path, bytes);
  try {
    await photoLibrary.savePhoto(fileStorage.getUri(path));
  } finally {
    // A failed deletion must not report a saved slide as unsaved: a retry would duplicate it.
    await runBestEffort(`delete path ${path}`, () => fileStorage.deleteFile(path));
  }
}

/** Writes slides to the library one by one, and stops at the first error or when aborted. */
export async function exportSlides(
  systems: Pick<Systems, 'fonts' | 'services'>,
  { document, slideIndexes, signal, getNextCaptureTime, onSlideSaved }: ExportRequest
): Promise<void> {
  const namePrefix = `Frieze-${format(new Date(), 'yyyyMMdd-HHmmss')}-${createId().slice(0, 4)}`;
  const renderer = await createSlideRenderer(systems, document, slideIndexes);

  async function writeSlide(slideIndex: number, jpegBytes: Uint8Array): Promise<void> {
    if (!signal.aborted) {
      const fileName = `${namePrefix}-${String(slideIndex + 1).padStart(2, '0')}.jpg`;
      const bytes = addCaptureTime(jpegBytes, getNextCaptureTime());
      await writeToLibrary(systems.services, fileName, bytes);
      onSlideSaved(slideIndex);
    }
  }

  // Each slide renders while the previous one is written, which takes a second on Android.
  let previousWrite = Promise.resolve();
  try {
    for (const slideIndex of slideIndexes) {
      if (signal.aborted) {
        break;
      }
      const encoding = renderer
        .renderSlide(slideIndex)
        .then((image) => encodeJpeg(image, JPEG_QUALITY));
      // Both settle before either throws, so that every saved slide is reported.
      await Promise.allSettled([previousWrite, encoding]);
      await previousWrite;
      previousWrite = writeSlide(slideIndex, await encoding);
    }
    await previousWrite;
  } finally {
    await renderer.releaseBitmaps();
  }
}
