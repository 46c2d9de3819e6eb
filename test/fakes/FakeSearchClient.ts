import { getFixedResults, renderFixedImage } from '@test/fakes/searchFixtures';
import type { SearchClient, SearchKind, SearchResult } from '@/services/SearchClient';
import { ServiceError } from '@/services/ServiceError';

type NetworkErrorCode = 'offline' | 'timeout' | 'bad-response';

export interface FakeSearchClient extends SearchClient {
  /** Serves the results' images to the fake file storage. */
  fetchBytes(url: string): Promise<Uint8Array>;
  /** The query of each search so far. */
  getQueries(): string[];
  /** Makes every search and download reject; null restores them. */
  setErrorCode(code: NetworkErrorCode | null): void;
}

export function getFakeResults(kind: SearchKind): SearchResult[] {
  return getFixedResults(kind, 'https://search.frieze.example');
}

export function createFakeSearchClient(): FakeSearchClient {
  const queries: string[] = [];
  let errorCode: NetworkErrorCode | null = null;

  function assertReachable(): void {
    if (errorCode) {
      throw new ServiceError(errorCode, `the request failed with errorCode ${errorCode}`);
    }
  }

  return {
    async searchImages(kind, query) {
      queries.push(query);
      assertReachable();
      return getFakeResults(kind);
    },
    async fetchBytes(url) {
      assertReachable();
      const bytes = await renderFixedImage(url);
      if (!bytes) {
        throw new ServiceError('bad-response', `url ${url} answered with status 404`);
      }
      return bytes;
    },
    getQueries: () => [...queries],
    setErrorCode(code) {
      errorCode = code;
    },
  };
}
