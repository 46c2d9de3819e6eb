import type { DownloadedImage } from '@/document/searchEdits';
import type { SearchKind, SearchResult } from '@/services/SearchClient';
import type { Services } from '@/services/Services';
import { createSearchCache } from '@/systems/searchCache';
import {
  createSearchRecents,
  getFileExtension,
  getRecentPath,
  type SearchRecents,
} from '@/systems/searchRecents';
import { createSearchSession, type SearchSession } from '@/systems/searchSession';
import { createId } from '@/utils/createId';
import { runBestEffort } from '@/utils/runBestEffort';

export interface SearchStore extends SearchRecents {
  createSession(kind: SearchKind): SearchSession;
  /**
   * Stores the whole image in a new file, which the caller places or releases. A recent result
   * needs no connection. After a rejection no file is left.
   */
  downloadImage(kind: SearchKind, result: SearchResult): Promise<DownloadedImage>;
}

function getDownloadPrefix({ id }: SearchResult): string {
  return `downloads/${id}.`;
}

export function isDownloadOfResult(path: string, result: SearchResult): boolean {
  return path.startsWith(getDownloadPrefix(result));
}

export function createSearchStore(services: Services): SearchStore {
  const { fileStorage, keyValueStorage, photoDecoder, searchClient } = services;
  const cache = createSearchCache(keyValueStorage);
  const recents = createSearchRecents(services);

  return {
    ...recents,
    createSession: (kind) => createSearchSession(kind, { searchClient, cache, recents }),
    async downloadImage(kind, result) {
      const localPath = `${getDownloadPrefix(result)}${createId()}.${getFileExtension(result)}`;
      const recentPath = getRecentPath(kind, result);
      if (await fileStorage.hasFile(recentPath)) {
        await fileStorage.importFile(fileStorage.getUri(recentPath), localPath);
      } else {
        await fileStorage.downloadFile(result.url, localPath);
      }
      try {
        // A captive portal answers with status 200 and a web page.
        const { width, height } = await photoDecoder.getInfo(fileStorage.getUri(localPath));
        return { remoteId: result.id, localPath, width, height, isTile: result.isTile ?? false };
      } catch (error) {
        await runBestEffort(`delete path ${localPath}`, () => fileStorage.deleteFile(localPath));
        throw error;
      }
    },
  };
}
