import * as fileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { downloadToFile } from '@/native-modules/downloadToFile';
import {
  callNative,
  type ErrorPatterns,
  STORAGE_FULL_PATTERNS,
} from '@/native-modules/nativeError';
import type { FileStorage } from '@/services/FileStorage';
import { ServiceError } from '@/services/ServiceError';
import { createId } from '@/utils/createId';
import { runBestEffort } from '@/utils/runBestEffort';

const FILE_URI_PREFIX = 'file://';
/** A write that fails with less free space than this is reported as `storage-full`. */
const MIN_FREE_BYTE_COUNT = 50_000_000;

const IMPORT_ERROR_PATTERNS: ErrorPatterns = [
  ...STORAGE_FULL_PATTERNS,
  [/^(ENOENT|NSCocoaErrorDomain:260)\b/, 'not-found'],
];

type WriteContent = (absolutePath: string) => Promise<void>;

async function removePath(absolutePath: string): Promise<void> {
  if (await fileSystem.exists(absolutePath)) {
    await fileSystem.unlink(absolutePath);
  }
}

function copyFromUri(sourceUri: string, absolutePath: string): Promise<void> {
  // The library reads a `content://` URI as it is, but does not percent-decode a file URI.
  const source = sourceUri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(sourceUri.slice(FILE_URI_PREFIX.length))
    : sourceUri;
  return callNative(`copy sourceUri ${sourceUri}`, IMPORT_ERROR_PATTERNS, () =>
    fileSystem.copyFile(source, absolutePath)
  );
}

/** `writeFile` on iOS and `mkdir` on Android fail without giving the reason. */
async function rethrowWriteError(cause: unknown, path: string): Promise<never> {
  const { freeSpace } = await fileSystem.getFSInfo();
  if (cause instanceof ServiceError || freeSpace >= MIN_FREE_BYTE_COUNT) {
    throw cause;
  }
  const message = `failed to write path ${path} with freeSpace ${freeSpace}`;
  throw new ServiceError('storage-full', message, { cause });
}

export function createFileStorage(): FileStorage {
  const mediaDirectory = `${fileSystem.DocumentDirectoryPath}/media`;
  const temporaryDirectory = `${mediaDirectory}/.temporary`;
  const getAbsolutePath = (path: string): string => `${mediaDirectory}/${path}`;
  const startupCleanup = runBestEffort('remove the files of interrupted writes', () =>
    removePath(temporaryDirectory)
  );

  /** Writes to a temporary file and renames it, so `path` never holds a partial file. */
  async function replaceFile(path: string, writeContent: WriteContent): Promise<void> {
    const absolutePath = getAbsolutePath(path);
    const temporaryPath = `${temporaryDirectory}/${createId()}`;
    await startupCleanup;
    try {
      await fileSystem.mkdir(mediaDirectory, { NSURLIsExcludedFromBackupKey: true });
      await fileSystem.mkdir(temporaryDirectory);
      await fileSystem.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
      await writeContent(temporaryPath);
      // iOS refuses to move onto an existing file.
      await removePath(absolutePath);
      await fileSystem.moveFile(temporaryPath, absolutePath);
    } catch (error) {
      await runBestEffort(`remove temporaryPath ${temporaryPath}`, () => removePath(temporaryPath));
      await rethrowWriteError(error, path);
    }
  }

  function writePath(path: string, writeContent: WriteContent): Promise<void> {
    return callNative(`write path ${path}`, STORAGE_FULL_PATTERNS, () =>
      replaceFile(path, writeContent)
    );
  }

  return {
    getUri: (path) =>
      FILE_URI_PREFIX + getAbsolutePath(path).split('/').map(encodeURIComponent).join('/'),
    hasFile: (path) =>
      callNative(`check path ${path}`, [], () => fileSystem.exists(getAbsolutePath(path))),
    writeFile: (path, bytes) =>
      writePath(path, (target) => fileSystem.writeFile(target, fromByteArray(bytes), 'base64')),
    importFile: (sourceUri, path) => writePath(path, (target) => copyFromUri(sourceUri, target)),
    downloadFile: (url, path) => writePath(path, (target) => downloadToFile(url, target)),
    deleteFile: (path) =>
      callNative(`delete path ${path}`, [], () => removePath(getAbsolutePath(path))),
  };
}
