import { createNativeError } from '@test/native-modules/support/nativeEvents';

// Stands in for @dr.pogodin/react-native-fs, with the stricter rules of its iOS side.

/** Content by absolute path. */
export const files = new Map<string, string>();
export const directories = new Set<string>();

function readFile(path: string): string {
  const content = files.get(path);
  if (content === undefined) {
    throw createNativeError('NSCocoaErrorDomain:260', `no file exists at path ${path}`);
  }
  return content;
}

function createFile(path: string, content: string): void {
  if (files.has(path) || !directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw createNativeError('NSCocoaErrorDomain:512', `path ${path} exists or has no directory`);
  }
  files.set(path, content);
}

function getFilesUnder(path: string): string[] {
  return [...files.keys()].filter((filePath) => `${filePath}/`.startsWith(`${path}/`));
}

export const DocumentDirectoryPath = '/App Data';
export const getFSInfo = jest.fn(async () => ({ freeSpace: 1e10 }));
export const exists = jest.fn(async (path: string) => getFilesUnder(path).length > 0);
export const mkdir = jest.fn(async (path: string) => directories.add(path));
export const writeFile = jest.fn(async (path: string, base64: string) => createFile(path, base64));
export const copyFile = jest.fn(async (from: string, to: string) => createFile(to, readFile(from)));
export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

export async function moveFile(from: string, to: string): Promise<void> {
  createFile(to, readFile(from));
  files.delete(from);
}

export async function unlink(path: string): Promise<void> {
  if (!(await exists(path))) {
    throw createNativeError('ENOENT', `no file exists at path ${path}`);
  }
  for (const filePath of getFilesUnder(path)) {
    files.delete(filePath);
  }
}
