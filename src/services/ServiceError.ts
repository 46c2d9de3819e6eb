export type ServiceErrorCode =
  /** Reading or writing the photo library is not permitted. */
  | 'access-denied'
  /** The library asset or file does not exist. */
  | 'not-found'
  /** The original is only in iCloud and the network is unavailable. */
  | 'cloud-only'
  /** The file is corrupt or is not an image that the system decodes. */
  | 'unsupported-file'
  | 'storage-full'
  /** The search server or the app store is unreachable. */
  | 'offline'
  | 'timeout'
  /** The server answered with an error status or a malformed body. */
  | 'bad-response'
  | 'unknown';

/** Every service rejects with this error; callers branch on `code`. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'unknown';
}
