import axios, { AxiosError, type AxiosInstance } from 'axios';
import pTimeout, { TimeoutError } from 'p-timeout';
import { z } from 'zod';
import { ANONYMOUS_HEADERS, type SearchClient, searchResultSchema } from '@/services/SearchClient';
import { ServiceError, type ServiceErrorCode } from '@/services/ServiceError';

const SEARCH_TIMEOUT_MS = 8000;
/**
 * React Native on Android reports its own timeout as a network error. So a JavaScript timer
 * decides, and this later timeout only closes the connection.
 */
const CONNECTION_TIMEOUT_MS = SEARCH_TIMEOUT_MS + 2000;
/** Bounds the size of a cache entry. */
const MAX_RESULT_COUNT = 120;

const responseSchema = z.object({ results: z.array(searchResultSchema) });

function classifyError(error: unknown): ServiceErrorCode {
  if (error instanceof TimeoutError) {
    return 'timeout';
  }
  const isOffline = axios.isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
  return isOffline ? 'offline' : 'bad-response';
}

export function createSearchClient(
  baseUrl: string,
  httpClient: AxiosInstance = axios
): SearchClient {
  return {
    async searchImages(kind, query, signal) {
      try {
        const request = httpClient.get('/search', {
          baseURL: baseUrl,
          params: { kind, q: query },
          headers: ANONYMOUS_HEADERS,
          withCredentials: false,
          timeout: CONNECTION_TIMEOUT_MS,
          signal,
        });
        const response = await pTimeout(request, { milliseconds: SEARCH_TIMEOUT_MS });
        const { results } = responseSchema.parse(response.data);
        const resultsById = new Map(results.map((result) => [result.id, result]));
        return [...resultsById.values()].slice(0, MAX_RESULT_COUNT);
      } catch (cause) {
        throw new ServiceError(classifyError(cause), `search for kind ${kind} failed`, { cause });
      }
    },
  };
}
