import axios from 'axios';
import type { SearchClient } from '@/services/SearchClient';

export function createSearchClient(baseUrl: string): SearchClient {
  return {
    async searchImages(kind, query, signal) {
      const response = await axios.get(`${baseUrl}/search`, { params: { kind, q: query }, signal });
      return response.data.results;
    },
  };
}
