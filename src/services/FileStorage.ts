/**
 * The app's private media directory. Every `path` is relative to it, because the absolute path
 * changes when iOS updates the app. Each write creates the parent directories, replaces an
 * existing file, leaves no partial file at `path`, and can reject with `storage-full`.
 */
export interface FileStorage {
  /** Returns the URI that expo-image, `PhotoDecoder` and `PhotoLibrary.savePhoto` read. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies a file that another app shared. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Also rejects with `offline`, `timeout` or `bad-response`. */
  downloadFile(url: string, path: string): Promise<void>;
  /** Resolves when the file is already absent. */
  deleteFile(path: string): Promise<void>;
}
