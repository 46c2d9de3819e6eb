import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import pTimeout from 'p-timeout';
import {
  callNative,
  type ErrorPatterns,
  STORAGE_FULL_PATTERNS,
} from '@/native-modules/nativeError';
import { ANONYMOUS_HEADERS } from '@/services/SearchClient';
import { ServiceError } from '@/services/ServiceError';

const DOWNLOAD_TIMEOUT_MS = 60_000;

const ERROR_PATTERNS: ErrorPatterns = [
  ...STORAGE_FULL_PATTERNS,
  [/^NSURLErrorDomain:-1001|timeout|timed out/, 'timeout'],
  // Android gives every network failure the code RNFS.
  [/^(NSURLErrorDomain|RNFS)/, 'offline'],
];

export async function downloadToFile(url: string, absolutePath: string): Promise<void> {
  const { jobId, promise } = downloadFile({
    fromUrl: url,
    toFile: absolutePath,
    headers: ANONYMOUS_HEADERS,
  });
  // On iOS the promise never settles when the connection drops during a resumable download.
  const { statusCode } = await callNative(`download url ${url}`, ERROR_PATTERNS, () =>
    pTimeout(promise, {
      milliseconds: DOWNLOAD_TIMEOUT_MS,
      fallback() {
        stopDownload(jobId);
        throw new ServiceError('timeout', `url ${url} took over ${DOWNLOAD_TIMEOUT_MS} ms`);
      },
    })
  );
  if (statusCode !== 200) {
    throw new ServiceError('bad-response', `url ${url} returned statusCode ${statusCode}`);
  }
}
