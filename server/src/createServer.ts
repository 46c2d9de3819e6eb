import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Catalog } from './catalog/catalogTypes';
import type { Configuration } from './configuration';
import { addImageRoute } from './imageRoute';
import { addSearchRoute } from './searchRoute';

const CLIENT_ERROR_CODES = [400, 404, 429];

export async function createServer(
  catalog: Catalog,
  configuration: Configuration
): Promise<FastifyInstance> {
  // Fastify's logger records queries and addresses, so it stays off.
  const server = Fastify({ logger: false, trustProxy: configuration.trustedProxies ?? false });
  await server.register(cors, { methods: ['GET'] });
  await server.register(rateLimit, { max: configuration.rateLimitPerMinute, timeWindow: 60_000 });

  server.addHook('onError', async (request, reply, error) => {
    if (!CLIENT_ERROR_CODES.includes(error.statusCode ?? reply.statusCode)) {
      console.error(`Route ${request.routeOptions.url} failed`, error);
    }
  });

  server.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok' }));
  addSearchRoute(server, catalog, () => configuration.publicUrl ?? server.listeningOrigin);
  addImageRoute(server, catalog);
  return server;
}
