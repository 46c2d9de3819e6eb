import { type ObservablePrimitive, observablePrimitive } from '@legendapp/state';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import type { Album, PhotoAccess, PhotoLibrary } from '@/services/PhotoLibrary';

const PAGE_SIZE = 120;

type LibraryStatus = 'loading' | 'undetermined' | 'denied' | 'failed' | 'empty' | 'ready';

interface LibraryState {
  status: LibraryStatus;
  isLimited: boolean;
  /** Null is the whole library. */
  album: Album | null;
  /** The loaded pages, newest first. */
  assetRefs: string[];
  hasPageError: boolean;
}

/** No method rejects: failures are reported in `state$`. */
export interface LibraryBrowser {
  state$: ObservablePrimitive<LibraryState>;
  /** Reads as many photos as were loaded, so that a list keeps its scroll position. */
  reloadLibrary(): Promise<void>;
  loadNextPage(): Promise<void>;
  selectAlbum(album: Album | null): Promise<void>;
  requestAccess(): Promise<void>;
}

/** Returns false when the library is known to be unreadable or to have no photos at all. */
export function canChooseAlbum({ status, album }: LibraryState): boolean {
  return status === 'loading' || status === 'ready' || album !== null;
}

/** Pages through the photo library for one grid. */
export function createLibraryBrowser(photoLibrary: PhotoLibrary): LibraryBrowser {
  const state$ = observablePrimitive<LibraryState>({
    status: 'loading',
    isLimited: false,
    album: null,
    assetRefs: [],
    hasPageError: false,
  });
  // Requests run in order, so a page is never appended to a list from another album or reload.
  const runSerially = pLimit(1);
  let nextCursor: string | null = null;

  function updateState(changes: Partial<LibraryState>): void {
    const nextState = { ...state$.peek(), ...changes };
    if (!isEqual(nextState, state$.peek())) {
      state$.set(nextState);
    }
  }

  async function fetchPage(cursor: string | null, limit: number): Promise<string[]> {
    const albumId = state$.peek().album?.id ?? null;
    const page = await photoLibrary.getPhotos({ albumId, cursor, limit });
    nextCursor = page.nextCursor;
    return page.photos.map((photo) => photo.assetRef);
  }

  async function loadFromStart(getAccess: () => Promise<PhotoAccess>): Promise<void> {
    nextCursor = null;
    try {
      const access = await getAccess();
      if (access === 'undetermined' || access === 'denied') {
        updateState({ status: access, isLimited: false, album: null, assetRefs: [] });
        return;
      }
      const assetRefs = await fetchPage(null, Math.max(state$.peek().assetRefs.length, PAGE_SIZE));
      const status = assetRefs.length > 0 ? 'ready' : 'empty';
      updateState({ status, isLimited: access === 'limited', assetRefs, hasPageError: false });
    } catch {
      updateState({ status: 'failed', assetRefs: [] });
    }
  }

  async function appendPage(): Promise<void> {
    if (nextCursor === null) {
      return;
    }
    try {
      const pageAssetRefs = await fetchPage(nextCursor, PAGE_SIZE);
      const assetRefs = [...new Set([...state$.peek().assetRefs, ...pageAssetRefs])];
      updateState({ assetRefs, hasPageError: false });
    } catch {
      updateState({ hasPageError: true });
    }
  }

  return {
    state$,
    reloadLibrary: () => runSerially(loadFromStart, () => photoLibrary.getAccess()),
    loadNextPage: () => runSerially(appendPage),
    selectAlbum: (album) =>
      runSerially(() => {
        updateState({ status: 'loading', album, assetRefs: [] });
        return loadFromStart(() => photoLibrary.getAccess());
      }),
    requestAccess: () => runSerially(loadFromStart, () => photoLibrary.requestAccess()),
  };
}
