import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Services } from '@/services/Services';
import type { SharedFile } from '@/services/ShareReceiver';
import type { FileStore } from '@/systems/files';
import { getKeysWithPrefix, readStoredValue, SHELF_KEY_PREFIX } from '@/systems/storedValues';
import { createId } from '@/utils/createId';
import { runBestEffort } from '@/utils/runBestEffort';

const SHELF_DIRECTORY = 'shelf/';
const FILE_EXTENSION_PATTERN = /\.[a-z0-9]{1,5}$/i;

const shelfItemSchema = z.object({
  id: z.string().min(1),
  /** Relative to app storage; it is the photo's `assetRef`. */
  filePath: z.string().min(1),
  addedAt: z.iso.datetime(),
  /** A removed item keeps its file until `purgeRemovedItems`, so that Undo can restore it. */
  isRemoved: z.boolean().default(false),
});

export type ShelfItem = z.infer<typeof shelfItemSchema>;

export interface ShelfStore {
  /** In the order they were added, without removed items. */
  items$: ObservablePrimitive<ShelfItem[]>;
  loadShelf(): Promise<void>;
  /** Copies the file into app storage and adds its item. */
  importFile(file: SharedFile): Promise<void>;
  removeItems(items: ShelfItem[]): Promise<void>;
  restoreItems(items: ShelfItem[]): Promise<void>;
  purgeRemovedItems(): Promise<void>;
  /** Deletes the items, but not the files, of `paths`, which a stored project now uses. */
  consumePaths(paths: string[]): Promise<void>;
  /** Adds an item for each of `paths` that came from the shelf. */
  returnPaths(paths: string[]): Promise<void>;
}

export function createShelfStore(
  { fileStorage, keyValueStorage }: Services,
  files: FileStore
): ShelfStore {
  const items$ = observablePrimitive<ShelfItem[]>([]);
  const itemsById = new Map<string, ShelfItem>();
  const runSerially = pLimit(1);

  function filterItems(isMatch: (item: ShelfItem) => boolean): ShelfItem[] {
    return [...itemsById.values()].filter(isMatch);
  }

  function publishItems(): void {
    const items = filterItems((item) => !item.isRemoved);
    items$.set(
      items.sort((first, second) => Date.parse(first.addedAt) - Date.parse(second.addedAt))
    );
  }

  /** Publishes after a failure too, because the change may be partly stored. */
  function changeItems(applyChange: () => Promise<void>): Promise<void> {
    return runSerially(() => applyChange().finally(publishItems));
  }

  async function loadItem(key: string): Promise<void> {
    const item = await readStoredValue(keyValueStorage, key, shelfItemSchema);
    if (item) {
      itemsById.set(item.id, item);
    }
  }

  async function writeItem(item: ShelfItem): Promise<void> {
    await keyValueStorage.setItem(SHELF_KEY_PREFIX + item.id, JSON.stringify(item));
    itemsById.set(item.id, item);
  }

  function addItem(filePath: string): Promise<void> {
    // Distinct times keep the order of one share, because storage lists its keys in any order.
    const previousTimes = [...itemsById.values()].map((item) => Date.parse(item.addedAt));
    const addedAt = new Date(Math.max(Date.now(), Math.max(...previousTimes) + 1)).toISOString();
    return writeItem({ id: createId(), filePath, addedAt, isRemoved: false });
  }

  async function deleteItems(items: ShelfItem[]): Promise<void> {
    for (const { id } of items) {
      await keyValueStorage.removeItem(SHELF_KEY_PREFIX + id);
      itemsById.delete(id);
    }
  }

  async function setRemoved(items: ShelfItem[], isRemoved: boolean): Promise<void> {
    for (const item of items.filter(({ id }) => itemsById.has(id))) {
      await writeItem({ ...item, isRemoved });
    }
  }

  async function loadShelf(): Promise<void> {
    const keys = await getKeysWithPrefix(keyValueStorage, SHELF_KEY_PREFIX);
    await Promise.all(keys.map((key) => runBestEffort(`read key ${key}`, () => loadItem(key))));
  }

  async function importFile({ uri, fileName }: SharedFile): Promise<void> {
    const extension = fileName.match(FILE_EXTENSION_PATTERN)?.[0] ?? '.jpg';
    const filePath = SHELF_DIRECTORY + createId() + extension.toLowerCase();
    await fileStorage.importFile(uri, filePath);
    try {
      await changeItems(() => addItem(filePath));
    } catch (error) {
      await files.releaseFiles([filePath]);
      throw error;
    }
  }

  async function purgeRemovedItems(): Promise<void> {
    const removedItems = filterItems((item) => item.isRemoved);
    await deleteItems(removedItems);
    await files.releaseFiles(removedItems.map((item) => item.filePath));
  }

  async function consumePaths(paths: string[]): Promise<void> {
    const usedItems = filterItems((item) => paths.includes(item.filePath));
    if (usedItems.length > 0) {
      await changeItems(() => deleteItems(usedItems));
    }
  }

  async function returnPaths(paths: string[]): Promise<void> {
    const listedPaths = items$.peek().map((item) => item.filePath);
    for (const path of paths) {
      if (path.startsWith(SHELF_DIRECTORY) && !listedPaths.includes(path)) {
        await addItem(path);
      }
    }
  }

  return {
    items$,
    loadShelf: () => changeItems(loadShelf),
    importFile,
    removeItems: (items) => changeItems(() => setRemoved(items, true)),
    restoreItems: (items) => changeItems(() => setRemoved(items, false)),
    purgeRemovedItems: () =>
      runBestEffort('purge removed shelf items', () => runSerially(purgeRemovedItems)),
    consumePaths,
    returnPaths: (paths) => changeItems(() => returnPaths(paths)),
  };
}
