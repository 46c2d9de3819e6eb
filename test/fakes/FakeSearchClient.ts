import type { SearchClient } from '@/services/SearchClient';
import { ServiceError } from '@/services/ServiceError';

export interface FakeSearchClient extends SearchClient {
  /** Serves the results' images to the fake file storage. */
  fetchBytes(url: string): Promise<Uint8Array>;
}

export function createFakeSearchClient(): FakeSearchClient {
  return {
    searchImages: async () => [],
    async fetchBytes(url) {
      throw new ServiceError('bad-response', `url ${url} answered with status 404`);
    },
  };
}
