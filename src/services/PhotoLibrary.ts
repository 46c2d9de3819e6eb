export type PhotoAccess = 'undetermined' | 'full' | 'limited' | 'denied';

export interface Album {
  id: string;
  title: string;
  photoCount: number;
}

interface LibraryPhoto {
  /** The library id. It contains "://" and is stable across launches. */
  assetRef: string;
}

export interface PhotoPageRequest {
  /** Null lists the whole library. */
  albumId: string | null;
  cursor: string | null;
  limit: number;
}

export interface PhotoPage {
  /** Newest first. Consecutive pages can overlap after a library change. */
  photos: LibraryPhoto[];
  nextCursor: string | null;
}

export interface PhotoLibrary {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the system picker of limited access. The change listener reports the result. */
  selectMorePhotos(): Promise<void>;
  openSettings(): Promise<void>;
  getAlbums(): Promise<Album[]>;
  getPhotos(request: PhotoPageRequest): Promise<PhotoPage>;
  /** Returns the URI that expo-image and `PhotoDecoder` read. */
  getUri(assetRef: string): string;
  /** Returns the original file name, for messages, or null when the asset does not exist. */
  getFileName(assetRef: string): Promise<string | null>;
  /** Copies the JPEG at `fileUri` into the library. Rejects with `storage-full` or `access-denied`. */
  savePhoto(fileUri: string): Promise<void>;
  /** Reports that access or contents may have changed. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
