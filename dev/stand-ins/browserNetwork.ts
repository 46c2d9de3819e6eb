import axios from 'axios';
import { createSearchClient } from '@/services/createSearchClient';
import { ANONYMOUS_HEADERS, type SearchClient } from '@/services/SearchClient';
import { ServiceError } from '@/services/ServiceError';

const DEFAULT_SEARCH_URL = 'http://localhost:8787';
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

// A page cannot set User-Agent: XMLHttpRequest logs an error, while fetch omits the header.
const httpClient = axios.create({ adapter: 'fetch' });

/** The query parameter or local storage key `searchUrl` selects another server on this machine. */
function getSearchUrl(): string {
  const searchUrl =
    new URLSearchParams(location.search).get('searchUrl') ??
    localStorage.getItem('searchUrl') ??
    DEFAULT_SEARCH_URL;
  if (!LOOPBACK_HOSTNAMES.includes(new URL(searchUrl).hostname)) {
    throw new Error(`searchUrl ${searchUrl} is not a loopback URL`);
  }
  return searchUrl;
}

export function createBrowserSearchClient(): SearchClient {
  return createSearchClient(getSearchUrl(), httpClient);
}

/** Rejects as `FileStorage.downloadFile` does. */
export async function fetchBytes(url: string): Promise<Uint8Array> {
  try {
    const { data } = await httpClient.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      headers: ANONYMOUS_HEADERS,
      withCredentials: false,
    });
    return new Uint8Array(data);
  } catch (cause) {
    const code = axios.isAxiosError(cause) && cause.response ? 'bad-response' : 'offline';
    throw new ServiceError(code, `download of url ${url} failed`, { cause });
  }
}
