import type { Frame, Project } from '@/document/schema';
import { isLibraryAsset } from '@/services/assetUri';
import type { Services } from '@/services/Services';
import {
  getKeysWithPrefix,
  PROJECT_KEY_PREFIX,
  readRequiredItem,
  SHELF_KEY_PREFIX,
} from '@/systems/storedValues';
import { runBestEffort } from '@/utils/runBestEffort';

const PROBE_KEY = 'storageProbe';

export interface FileStore {
  /** Protects `paths`, including later additions, until the returned function is called. */
  retainFiles(paths: ReadonlySet<string>): () => void;
  /** Deletes each of `paths` that nothing refers to. After a storage error it deletes none. */
  releaseFiles(paths: string[]): Promise<void>;
}

function getFrameAssetRefs(frame: Frame): string[] {
  switch (frame.kind) {
    case 'photo':
      return [frame.assetRef];
    case 'sticker':
      return [frame.localPath];
    case 'text':
      return [];
  }
}

/** Returns the app storage paths of a project's photos, stickers and background. */
export function getContentPaths({ frames, background }: Project): string[] {
  const assetRefs = frames.flatMap(getFrameAssetRefs);
  if (background.type === 'photo' || background.type === 'search') {
    assetRefs.push(background.value);
  }
  return [...new Set(assetRefs)].filter((assetRef) => !isLibraryAsset(assetRef));
}

export function excludePaths(paths: string[], excludedPaths: string[]): string[] {
  return paths.filter((path) => !excludedPaths.includes(path));
}

export function createFileStore({ fileStorage, keyValueStorage }: Services): FileStore {
  const retainedPathSets = new Set<ReadonlySet<string>>();

  /** Storage that failed to open can list no keys. Storage that works lists a key once written. */
  async function assertStorageOpen(): Promise<void> {
    if ((await keyValueStorage.getAllKeys()).length > 0) {
      return;
    }
    await keyValueStorage.setItem(PROBE_KEY, 'true');
    if (!(await keyValueStorage.getAllKeys()).includes(PROBE_KEY)) {
      throw new Error(`key ${PROBE_KEY} is stored but not listed`);
    }
  }

  async function readReferringValues(): Promise<string[]> {
    await assertStorageOpen();
    const keys = await getKeysWithPrefix(keyValueStorage, PROJECT_KEY_PREFIX, SHELF_KEY_PREFIX);
    return Promise.all(keys.map((key) => readRequiredItem(keyValueStorage, key)));
  }

  async function deleteUnreferencedFiles(paths: string[]): Promise<void> {
    const values = await readReferringValues();
    for (const path of paths) {
      // A text search also finds the references of corrupt and newer-version projects.
      const isStored = values.some((value) => value.includes(path));
      const isRetained = [...retainedPathSets].some((pathSet) => pathSet.has(path));
      if (!isStored && !isRetained) {
        await fileStorage.deleteFile(path);
      }
    }
  }

  return {
    retainFiles(paths) {
      retainedPathSets.add(paths);
      return () => retainedPathSets.delete(paths);
    },
    async releaseFiles(paths) {
      if (paths.length > 0) {
        await runBestEffort(`release paths ${paths}`, () => deleteUnreferencedFiles(paths));
      }
    },
  };
}
