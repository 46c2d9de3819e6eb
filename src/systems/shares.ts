import pLimit from 'p-limit';
import { getErrorCode } from '@/services/ServiceError';
import type { Services } from '@/services/Services';
import type { SharedFile } from '@/services/ShareReceiver';
import type { FeedbackStore, ToastRequest } from '@/systems/feedback';
import {
  describePhotoFailures,
  getExceededLimit,
  type PhotoFailure,
} from '@/systems/photoFailures';
import type { ShelfStore } from '@/systems/shelf';
import { formatCount } from '@/utils/formatCount';
import { runBestEffort } from '@/utils/runBestEffort';

export interface ShareStore {
  /** Copies the unread share, if any, to the shelf and reports the outcome in a toast. */
  importShare(): Promise<void>;
}

function describeImport(fileCount: number, failures: PhotoFailure[]): ToastRequest {
  const addedCount = fileCount - failures.length;
  const refusals = failures.filter(({ cause }) => cause !== 'storage-full');
  const noSpaceCount = failures.length - refusals.length;
  const sentences = [
    addedCount > 0 && `${formatCount(addedCount, 'photo')} added to your Shelf.`,
    describePhotoFailures(refusals),
    noSpaceCount > 0 &&
      `There isn’t enough space for ${formatCount(noSpaceCount, 'shared photo')}.`,
  ];
  return {
    message: sentences.filter(Boolean).join(' '),
    tone: failures.length === 0 ? 'success' : 'error',
  };
}

export function createShareStore(
  { photoDecoder, shareReceiver }: Services,
  { feedback, shelf }: { feedback: FeedbackStore; shelf: ShelfStore }
): ShareStore {
  const runSerially = pLimit(1);

  /** Resolves with the cause of a failure, or null once the file is on the shelf. */
  async function importFile(file: SharedFile): Promise<PhotoFailure['cause'] | null> {
    try {
      const exceededLimit = getExceededLimit(await photoDecoder.getInfo(file.uri));
      if (exceededLimit === null) {
        await shelf.importFile(file);
      }
      return exceededLimit;
    } catch (error) {
      return getErrorCode(error);
    }
  }

  async function importShare(): Promise<void> {
    const files = await shareReceiver.getSharedFiles();
    if (files.length === 0) {
      return;
    }
    const failures: PhotoFailure[] = [];
    for (const file of files) {
      const cause = await importFile(file);
      if (cause !== null) {
        failures.push({ fileName: file.fileName, cause });
      }
    }
    feedback.showToast(describeImport(files.length, failures));
    await shareReceiver.clearSharedFiles();
  }

  return { importShare: () => runBestEffort('import a share', () => runSerially(importShare)) };
}
