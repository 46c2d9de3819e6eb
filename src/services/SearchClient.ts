export type SearchKind = 'sticker' | 'background';

export interface SearchResult {
  id: string;
  thumbUrl: string;
  url: string;
  width: number;
  height: number;
  /** True for a background that repeats. */
  isTile?: boolean;
}

/** Sent with every request, because default headers can carry the device model and locale. */
export const ANONYMOUS_HEADERS = { 'User-Agent': 'Frieze', 'Accept-Language': 'en' };

export interface SearchClient {
  /** Rejects with `offline`, `timeout` or `bad-response`. */
  searchImages(kind: SearchKind, query: string, signal: AbortSignal): Promise<SearchResult[]>;
}
