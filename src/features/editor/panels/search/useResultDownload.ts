import { useEffect, useRef, useState } from 'react';
import type { DownloadedImage } from '@/document/searchEdits';
import { useSystems } from '@/hooks/useSystems';
import type { SearchKind, SearchResult } from '@/services/SearchClient';
import { getErrorCode } from '@/services/ServiceError';
import { playSelectionHaptic } from '@/utils/haptics';

interface ResultDownload {
  /** The id of the result that is downloading. */
  pendingId: string | null;
  chooseResult(result: SearchResult): Promise<void>;
}

function describeDownloadError(kind: SearchKind, error: unknown): string {
  switch (getErrorCode(error)) {
    case 'storage-full':
      return `There isn’t enough space to add this ${kind}.`;
    case 'offline':
      return `Connect to the internet to add this ${kind}.`;
    default:
      return `This ${kind} couldn’t be downloaded. Try again.`;
  }
}

/** Downloads the chosen result. A later choice, or closing the panel, discards the download. */
export function useResultDownload(
  kind: SearchKind,
  onDownloaded: (image: DownloadedImage) => void
): ResultDownload {
  const { feedback, files, search } = useSystems();
  const [pendingId, setPendingId] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function chooseResult(result: SearchResult): Promise<void> {
    if (result.id === pendingId) {
      return;
    }
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setPendingId(result.id);
    try {
      const image = await search.downloadImage(kind, result);
      if (signal.aborted) {
        await files.releaseFiles([image.localPath]);
        return;
      }
      setPendingId(null);
      onDownloaded(image);
      playSelectionHaptic();
      await search.addRecent(kind, result, image.localPath);
    } catch (error) {
      if (!signal.aborted) {
        setPendingId(null);
        feedback.showToast({ tone: 'error', message: describeDownloadError(kind, error) });
      }
    }
  }

  return { pendingId, chooseResult };
}
