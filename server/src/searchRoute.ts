import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import {
  type Catalog,
  type CatalogImage,
  IMAGE_KINDS,
  type ImageKind,
} from './catalog/catalogTypes';
import { getImagePath } from './imageRoute';
import { createSearchIndex } from './searchIndex';

/** Most traffic is the featured query and the app's suggestions. */
const MAX_CACHED_BODY_COUNT = 500;
const KIND_ERROR = 'kind must be "sticker" or "background"';
const QUERY_ERROR = 'q must be one value of 2 to 60 characters after trimming';

const parametersSchema = z.object({
  kind: z.enum(IMAGE_KINDS, KIND_ERROR),
  // The length is in UTF-16 code units, as in the app's text field.
  q: z
    .string(QUERY_ERROR)
    .trim()
    .refine(({ length }) => length >= 2 && length <= 60, QUERY_ERROR),
});

function serializeResult(image: CatalogImage, publicUrl: string): string {
  const { id, width, height, isTile, title, tone } = image;
  const thumbUrl = publicUrl + getImagePath(image, 'thumbnail');
  const url = publicUrl + getImagePath(image, 'original');
  return JSON.stringify({ id, thumbUrl, url, width, height, isTile, title, tone });
}

export function addSearchRoute(
  server: FastifyInstance,
  catalog: Catalog,
  getPublicUrl: () => string
): void {
  const indexes = {
    sticker: createSearchIndex(catalog.sticker),
    background: createSearchIndex(catalog.background),
  };
  const bodyCache = new LRUCache<string, Buffer>({ max: MAX_CACHED_BODY_COUNT });
  // Each result is serialized once. The catalog bounds this map.
  const jsonByImage = new Map<CatalogImage, string>();

  function getResultJson(image: CatalogImage): string {
    const json = jsonByImage.get(image) ?? serializeResult(image, getPublicUrl());
    jsonByImage.set(image, json);
    return json;
  }

  function getResponseBody(kind: ImageKind, query: string): Buffer {
    const key = `${kind}:${query}`;
    const cachedBody = bodyCache.get(key);
    if (cachedBody) {
      return cachedBody;
    }
    const results = indexes[kind].findImages(query).map(getResultJson);
    const body = Buffer.from(`{"results":[${results.join(',')}]}`);
    bodyCache.set(key, body);
    return body;
  }

  server.get('/search', (request, reply) => {
    const { data, error } = parametersSchema.safeParse(request.query);
    if (error) {
      return reply.code(400).send(new Error(error.issues.map(({ message }) => message).join('; ')));
    }
    // `no-store` keeps queries out of shared caches; the app has its own cache.
    return reply
      .type('application/json; charset=utf-8')
      .header('Cache-Control', 'no-store')
      .send(getResponseBody(data.kind, data.q));
  });
}
