import pLimit from 'p-limit';
import { z } from 'zod';
import { type SearchKind, type SearchResult, searchResultSchema } from '@/services/SearchClient';
import type { Services } from '@/services/Services';
import { readStoredValue } from '@/systems/storedValues';
import { runBestEffort } from '@/utils/runBestEffort';

const KEY_PREFIX = 'recents:';
/** For each kind. */
const MAX_RECENT_COUNT = 20;

const recentsSchema = z.array(searchResultSchema);

/** The results chosen last. Each has its own copy of the image, which no project refers to. */
export interface SearchRecents {
  /** Most recent first. Unreadable storage gives an empty list. */
  readRecents(kind: SearchKind): Promise<SearchResult[]>;
  /** Copies the file at `sourcePath`. It never rejects. */
  addRecent(kind: SearchKind, result: SearchResult, sourcePath: string): Promise<void>;
}

export function getFileExtension({ url }: SearchResult): string {
  return /\.(jpe?g|png|webp)(?:$|\?)/.exec(url)?.[1] ?? 'png';
}

export function getRecentPath(kind: SearchKind, result: SearchResult): string {
  return `recents/${kind}/${result.id}.${getFileExtension(result)}`;
}

export function createSearchRecents({ fileStorage, keyValueStorage }: Services): SearchRecents {
  const runSerially = pLimit(1);

  async function readRecents(kind: SearchKind): Promise<SearchResult[]> {
    const recents = await runBestEffort(`read the recents of kind ${kind}`, () =>
      readStoredValue(keyValueStorage, KEY_PREFIX + kind, recentsSchema)
    );
    return recents ?? [];
  }

  async function storeRecent(
    kind: SearchKind,
    result: SearchResult,
    sourcePath: string
  ): Promise<void> {
    const others = (await readRecents(kind)).filter(({ id }) => id !== result.id);
    const recents = [result, ...others];
    await fileStorage.importFile(fileStorage.getUri(sourcePath), getRecentPath(kind, result));
    const json = JSON.stringify(recents.slice(0, MAX_RECENT_COUNT));
    await keyValueStorage.setItem(KEY_PREFIX + kind, json);
    for (const evicted of recents.slice(MAX_RECENT_COUNT)) {
      await fileStorage.deleteFile(getRecentPath(kind, evicted));
    }
  }

  return {
    readRecents: (kind) => runSerially(readRecents, kind),
    async addRecent(kind, result, sourcePath) {
      await runBestEffort(`add id ${result.id} to the recents`, () =>
        runSerially(storeRecent, kind, result, sourcePath)
      );
    },
  };
}
