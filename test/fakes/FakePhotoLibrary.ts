import { type Observable, observable } from '@legendapp/state';
import type { BlobStore, NamedFile } from '@test/fakes/BlobStore';
import type { PhotoAccess, PhotoLibrary } from '@/services/PhotoLibrary';
import { ServiceError } from '@/services/ServiceError';

const ASSET_PREFIX = 'library://';
/** Limited access shows this many photos, and each "Select more" as many again. */
const LIMITED_PHOTO_COUNT = 6;
/** A photo is in the album that its file name starts with. */
const ALBUM_TITLES = ['Travel', 'People', 'Nature', 'City', 'Panorama', 'Food'];

export interface FakeLibraryState {
  access: PhotoAccess;
  limitedPhotoCount: number;
  /** Newest first. */
  fileNames: string[];
  /** In write order. */
  savedFileNames: string[];
  remainingSaveCount: number | null;
}

export interface FakePhotoLibrary extends PhotoLibrary {
  addLibraryPhotos(files: NamedFile[]): Promise<void>;
  removeLibraryPhoto(fileName: string): Promise<void>;
  getSavedSlides(): Promise<NamedFile[]>;
  setPhotoAccess(access: PhotoAccess): void;
  setRemainingSaveCount(count: number | null): void;
}

export function getLibraryBlobKey(fileName: string): string {
  return `library/${fileName}`;
}

export function createLibraryState(fileNames: string[] = []): FakeLibraryState {
  return {
    access: 'full',
    limitedPhotoCount: LIMITED_PHOTO_COUNT,
    fileNames,
    savedFileNames: [],
    remainingSaveCount: null,
  };
}

export function createFakePhotoLibrary(
  blobStore: BlobStore,
  state$: Observable<FakeLibraryState> = observable(createLibraryState())
): FakePhotoLibrary {
  function getReadableFileNames(albumId: string | null): string[] {
    const { access, fileNames, limitedPhotoCount } = state$.peek();
    if (access === 'denied' || access === 'undetermined') {
      throw new ServiceError('access-denied', `photo access is ${access}`);
    }
    const readable = access === 'limited' ? fileNames.slice(0, limitedPhotoCount) : fileNames;
    return albumId === null ? readable : readable.filter((name) => name.startsWith(albumId));
  }

  async function addLibraryPhotos(files: NamedFile[]): Promise<void> {
    for (const { fileName, bytes } of files) {
      await blobStore.writeBlob(getLibraryBlobKey(fileName), bytes);
    }
    const addedNames = files.map((file) => file.fileName);
    state$.fileNames.set([...new Set([...addedNames, ...state$.fileNames.peek()])]);
  }

  return {
    getAccess: async () => state$.access.peek(),
    async requestAccess() {
      if (state$.access.peek() === 'undetermined') {
        state$.access.set('full');
      }
      return state$.access.peek();
    },
    async selectMorePhotos() {
      state$.limitedPhotoCount.set((count) => count + LIMITED_PHOTO_COUNT);
    },
    // Stands for the user allowing access in the system settings.
    async openSettings() {
      state$.access.set('full');
    },
    async getAlbums() {
      return ALBUM_TITLES.map((title) => {
        const id = title.toLowerCase();
        return { id, title, photoCount: getReadableFileNames(id).length };
      }).filter((album) => album.photoCount > 0);
    },
    async getPhotos({ albumId, cursor, limit }) {
      const fileNames = getReadableFileNames(albumId);
      const endIndex = Number(cursor) + limit;
      const pageNames = fileNames.slice(Number(cursor), endIndex);
      return {
        photos: pageNames.map((fileName) => ({ assetRef: ASSET_PREFIX + fileName })),
        nextCursor: endIndex < fileNames.length ? String(endIndex) : null,
      };
    },
    // Without access the URI is the bare id, which the fake decoders reject as `access-denied`.
    getUri: (assetRef) =>
      state$.access.peek() === 'denied'
        ? assetRef
        : blobStore.getUri(getLibraryBlobKey(assetRef.slice(ASSET_PREFIX.length))),
    async getFileName(assetRef) {
      const fileName = assetRef.slice(ASSET_PREFIX.length);
      return state$.fileNames.peek().includes(fileName) ? fileName : null;
    },
    async savePhoto(fileUri) {
      const { access, remainingSaveCount } = state$.peek();
      if (access === 'denied') {
        throw new ServiceError('access-denied', 'photo access is denied');
      }
      if (remainingSaveCount === 0) {
        throw new ServiceError('storage-full', `no space left to save fileUri ${fileUri}`);
      }
      const fileName = fileUri.slice(fileUri.lastIndexOf('/') + 1);
      await addLibraryPhotos([{ fileName, bytes: await blobStore.readUri(fileUri) }]);
      state$.assign({
        savedFileNames: [...state$.savedFileNames.peek(), fileName],
        remainingSaveCount: remainingSaveCount === null ? null : remainingSaveCount - 1,
      });
    },
    addChangeListener: (listener) => state$.onChange(() => listener()),
    addLibraryPhotos,
    async removeLibraryPhoto(fileName) {
      await blobStore.deleteBlob(getLibraryBlobKey(fileName));
      const isOther = (name: string): boolean => name !== fileName;
      state$.assign({
        fileNames: state$.fileNames.peek().filter(isOther),
        savedFileNames: state$.savedFileNames.peek().filter(isOther),
      });
    },
    getSavedSlides: () =>
      Promise.all(
        state$.savedFileNames.peek().map(async (fileName) => ({
          fileName,
          bytes: await blobStore.readUri(blobStore.getUri(getLibraryBlobKey(fileName))),
        }))
      ),
    setPhotoAccess: (access) => state$.access.set(access),
    setRemainingSaveCount: (count) => state$.remainingSaveCount.set(count),
  };
}

/** Throws as the phone decoders do for a library photo once access is revoked. */
export function assertUriAccess(uri: string): void {
  if (uri.startsWith(ASSET_PREFIX)) {
    throw new ServiceError('access-denied', `photo access is denied for uri ${uri}`);
  }
}
