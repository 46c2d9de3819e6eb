import { z } from 'zod';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { type SearchKind, type SearchResult, searchResultSchema } from '@/services/SearchClient';
import { getKeysWithPrefix, readStoredValue } from '@/systems/storedValues';
import { runBestEffort } from '@/utils/runBestEffort';

const KEY_PREFIX = 'search:';
const MAX_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_ENTRY_COUNT = 40;
/** Pruning reads every entry, so it frees room for several. */
const RETAINED_ENTRY_COUNT = 30;

const entrySchema = z.object({ results: z.array(searchResultSchema), fetchedAt: z.iso.datetime() });

type CacheEntry = z.infer<typeof entrySchema>;

interface CachedResults {
  results: SearchResult[];
  /** False for an absent entry and for one that is 24 hours old. */
  isFresh: boolean;
}

/** Neither method rejects: search works without its cache. */
export interface SearchCache {
  readResults(kind: SearchKind, query: string): Promise<CachedResults>;
  writeResults(kind: SearchKind, query: string, results: SearchResult[]): Promise<void>;
}

function getEntryKey(kind: SearchKind, query: string): string {
  return `${KEY_PREFIX}${kind}:${query.toLowerCase()}`;
}

export function createSearchCache(keyValueStorage: KeyValueStorage): SearchCache {
  function readEntry(key: string): Promise<CacheEntry | null | undefined> {
    return runBestEffort('read the search cache', () =>
      readStoredValue(keyValueStorage, key, entrySchema)
    );
  }

  async function pruneEntries(): Promise<void> {
    const keys = await getKeysWithPrefix(keyValueStorage, KEY_PREFIX);
    if (keys.length <= MAX_ENTRY_COUNT) {
      return;
    }
    const entries = await Promise.all(
      keys.map(async (key) => ({ key, fetchedAt: (await readEntry(key))?.fetchedAt ?? '' }))
    );
    entries.sort((first, second) => second.fetchedAt.localeCompare(first.fetchedAt));
    for (const { key } of entries.slice(RETAINED_ENTRY_COUNT)) {
      await keyValueStorage.removeItem(key);
    }
  }

  return {
    async readResults(kind, query) {
      const entry = await readEntry(getEntryKey(kind, query));
      if (!entry) {
        return { results: [], isFresh: false };
      }
      // The age is negative after the device's clock is set back.
      const ageMs = Date.now() - Date.parse(entry.fetchedAt);
      return { results: entry.results, isFresh: ageMs >= 0 && ageMs < MAX_AGE_MS };
    },
    async writeResults(kind, query, results) {
      await runBestEffort('write the search cache', async () => {
        const entry: CacheEntry = { results, fetchedAt: new Date().toISOString() };
        await keyValueStorage.setItem(getEntryKey(kind, query), JSON.stringify(entry));
        await pruneEntries();
      });
    },
  };
}
