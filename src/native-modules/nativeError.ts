import { ServiceError, type ServiceErrorCode } from '@/services/ServiceError';

/** The first pattern that matches `describeNativeError` selects the code. */
export type ErrorPatterns = [RegExp, ServiceErrorCode][];

/** In order: POSIX, SQLite, Foundation's `fileWriteOutOfSpace`, Photos' `notEnoughSpace`. */
export const STORAGE_FULL_PATTERNS: ErrorPatterns = [
  [/No space left on device/, 'storage-full'],
  [/database or disk is full/, 'storage-full'],
  [/NSCocoaErrorDomain\D+640\b/, 'storage-full'],
  [/PHPhotosErrorDomain\D+3305\b/, 'storage-full'],
];

/** Joins the `code`, `domain` and `message` of a native module's rejection, where present. */
export function describeNativeError(error: unknown): string {
  const { code, domain, message = String(error) } = Object(error);
  return [code, domain, message].filter(Boolean).join(' ');
}

/** Runs `request`, and rethrows a failure as a `ServiceError` that names `operation`. */
export async function callNative<Result>(
  operation: string,
  errorPatterns: ErrorPatterns,
  request: () => Promise<Result>
): Promise<Result> {
  try {
    return await request();
  } catch (cause) {
    if (cause instanceof ServiceError) {
      throw cause;
    }
    const description = describeNativeError(cause);
    const code = errorPatterns.find(([pattern]) => pattern.test(description))?.[1] ?? 'unknown';
    throw new ServiceError(code, `failed to ${operation}: ${description}`, { cause });
  }
}
