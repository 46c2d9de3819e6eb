import { z } from 'zod';

export type SearchKind = 'sticker' | 'background';

const imageUrlSchema = z.string().regex(/^https?:\/\/\S{1,500}$/);

export const searchResultSchema = z.object({
  /** Part of a file name, so it holds no dot or separator. */
  id: z.string().regex(/^[\w-]{1,100}$/),
  thumbUrl: imageUrlSchema,
  url: imageUrlSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  /** True for a background that repeats. */
  isTile: z.boolean().optional(),
  /** Read by screen readers. */
  title: z.string().max(200).optional(),
  /** Set on a sticker that is nearly black or nearly white, which needs a contrasting tile. */
  tone: z.enum(['dark', 'light']).optional(),
});

export type SearchResult = z.infer<typeof searchResultSchema>;

/** Sent with every request, because default headers can carry the device model and locale. */
export const ANONYMOUS_HEADERS = { 'User-Agent': 'Frieze', 'Accept-Language': 'en' };

export interface SearchClient {
  /** Rejects with `offline`, `timeout` or `bad-response`. */
  searchImages(kind: SearchKind, query: string, signal: AbortSignal): Promise<SearchResult[]>;
}
