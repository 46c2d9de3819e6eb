import type { FastifyInstance } from 'fastify';
import type { Catalog, CatalogImage, ImageKind } from '../src/catalog/catalogTypes';
import { parseConfiguration } from '../src/configuration';
import { createServer } from '../src/createServer';

interface SearchResult extends Pick<CatalogImage, 'id' | 'width' | 'height' | 'isTile'> {
  url: string;
}

export function createTestServer(
  catalog: Catalog,
  environment: NodeJS.ProcessEnv = {}
): Promise<FastifyInstance> {
  const publicUrl = 'https://search.frieze.example';
  return createServer(catalog, parseConfiguration({ PUBLIC_URL: publicUrl, ...environment }));
}

export async function searchImages(
  server: FastifyInstance,
  kind: ImageKind,
  query: string
): Promise<SearchResult[]> {
  const response = await server.inject({ url: '/search', query: { kind, q: query } });
  return response.json().results;
}
