import { format } from 'date-fns/format';
import { addCaptureTime } from '@/rendering/exif';
import type { Services } from '@/services/Services';
import type { SlideEncoding } from '@/systems/slideEncoding';
import { createId } from '@/utils/createId';
import { runBestEffort } from '@/utils/runBestEffort';

const TEMPORARY_DIRECTORY = 'exports';

interface WriteOptions {
  signal: AbortSignal;
  getNextCaptureTime(): Date;
  onSlideSaved(slideIndex: number): void;
}

/** Writes slides to the library one by one, and stops at the first error or when aborted. */
export async function writeSlides(
  { fileStorage, photoLibrary }: Services,
  encoding: SlideEncoding,
  { signal, getNextCaptureTime, onSlideSaved }: WriteOptions
): Promise<void> {
  const namePrefix = `Frieze-${format(new Date(), 'yyyyMMdd-HHmmss')}-${createId().slice(0, 4)}`;
  const deletions: Promise<void>[] = [];

  async function writeToLibrary(fileName: string, bytes: Uint8Array): Promise<void> {
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    await fileStorage.writeFile(path, bytes);
    try {
      await photoLibrary.savePhoto(fileStorage.getUri(path));
    } finally {
      // A failed deletion must not report a saved slide as unsaved: a retry would duplicate it.
      deletions.push(runBestEffort(`delete path ${path}`, () => fileStorage.deleteFile(path)));
    }
  }

  try {
    for (const [index, slideIndex] of encoding.slideIndexes.entries()) {
      const jpegBytes = await encoding.jpegPromises[index];
      if (signal.aborted) {
        break;
      }
      const fileName = `${namePrefix}-${String(slideIndex + 1).padStart(2, '0')}.jpg`;
      await writeToLibrary(fileName, addCaptureTime(jpegBytes, getNextCaptureTime()));
      onSlideSaved(slideIndex);
    }
  } finally {
    await Promise.all([encoding.stopEncoding(), ...deletions]);
  }
}
