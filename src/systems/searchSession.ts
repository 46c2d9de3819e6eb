import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import type { SearchClient, SearchKind, SearchResult } from '@/services/SearchClient';
import { getErrorCode } from '@/services/ServiceError';
import type { SearchCache } from '@/systems/searchCache';
import type { SearchRecents } from '@/systems/searchRecents';

const DEBOUNCE_DELAY_MS = 400;
const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 60;
/** The query while the text is too short to search for. */
export const DEFAULT_QUERY = 'featured';

type SearchFailure = 'offline' | 'timeout' | 'unavailable';

export interface SearchState {
  query: string;
  isLoading: boolean;
  failure: SearchFailure | null;
  results: SearchResult[];
  /** Read with each search, so that choosing a result moves nothing under the finger. */
  recents: SearchResult[];
}

/** The state of one open search panel. */
export interface SearchSession {
  state$: ObservablePrimitive<SearchState>;
  /** Searches once `text` has been unchanged for the debounce delay. */
  scheduleSearch(text: string): void;
  submitSearch(text: string): void;
  /** Asks the server even when the results are cached, which reveals a lost connection. */
  refreshResults(): void;
  cancelSearch(): void;
}

interface SearchSources {
  searchClient: SearchClient;
  cache: SearchCache;
  recents: SearchRecents;
}

function parseQuery(text: string): string {
  const query = text.trim().slice(0, MAX_QUERY_LENGTH).trimEnd();
  return query.length < MIN_QUERY_LENGTH ? DEFAULT_QUERY : query;
}

function classifyFailure(error: unknown): SearchFailure {
  const code = getErrorCode(error);
  return code === 'offline' || code === 'timeout' ? code : 'unavailable';
}

export function createSearchSession(kind: SearchKind, sources: SearchSources): SearchSession {
  const state$ = observablePrimitive<SearchState>({
    query: DEFAULT_QUERY,
    isLoading: true,
    failure: null,
    results: [],
    recents: [],
  });
  let latestQuery = DEFAULT_QUERY;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let abortController: AbortController | undefined;

  function cancelSearch(): void {
    clearTimeout(debounceTimer);
    abortController?.abort();
  }

  async function runSearch(query: string, { isRefresh = false } = {}): Promise<void> {
    cancelSearch();
    latestQuery = query;
    abortController = new AbortController();
    const { signal } = abortController;
    const [cached, recents] = await Promise.all([
      sources.cache.readResults(kind, query),
      sources.recents.readRecents(kind),
    ]);

    function publishState(state: Partial<SearchState>): void {
      if (!signal.aborted) {
        state$.set({ query, recents, isLoading: false, failure: null, results: [], ...state });
      }
    }

    const needsRequest = isRefresh || !cached.isFresh;
    publishState({ isLoading: needsRequest, results: cached.isFresh ? cached.results : [] });
    if (!needsRequest || signal.aborted) {
      return;
    }
    try {
      const results = await sources.searchClient.searchImages(kind, query, signal);
      publishState({ results });
      await sources.cache.writeResults(kind, query, results);
    } catch (error) {
      const failure = classifyFailure(error);
      // Only a slow server can still deliver the image of a cached result.
      publishState({ failure, results: failure === 'timeout' ? cached.results : [] });
    }
  }

  return {
    state$,
    scheduleSearch(text) {
      const query = parseQuery(text);
      if (query !== latestQuery) {
        cancelSearch();
        latestQuery = query;
        debounceTimer = setTimeout(() => runSearch(query), DEBOUNCE_DELAY_MS);
      }
    },
    submitSearch: (text) => void runSearch(parseQuery(text)),
    refreshResults: () => void runSearch(latestQuery, { isRefresh: true }),
    cancelSearch,
  };
}
