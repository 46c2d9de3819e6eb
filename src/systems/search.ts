import type { SearchClient } from '@/services/SearchClient';
import type { Services } from '@/services/Services';

export type SearchStore = SearchClient;

export function createSearchStore({ searchClient }: Services): SearchStore {
  return searchClient;
}
