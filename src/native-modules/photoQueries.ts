import { CameraRoll, type GetPhotosParams } from '@react-native-camera-roll/camera-roll';
import type { Album, PhotoPage, PhotoPageRequest } from '@/services/PhotoLibrary';

// camera-roll selects an album by its type and title, so an album id holds both.
const SMART_ALBUM_PREFIX = 'smart:';
const USER_ALBUM_PREFIX = 'user:';

function parseAlbumId(albumId: string): Pick<GetPhotosParams, 'groupTypes' | 'groupName'> {
  return albumId.startsWith(SMART_ALBUM_PREFIX)
    ? { groupTypes: 'SmartAlbum', groupName: albumId.slice(SMART_ALBUM_PREFIX.length) }
    : { groupTypes: 'Album', groupName: albumId.slice(USER_ALBUM_PREFIX.length) };
}

/** Returns the albums, largest first. Albums that share a title are listed as one. */
export async function queryAlbums(): Promise<Album[]> {
  const nativeAlbums = await CameraRoll.getAlbums({ assetType: 'Photos', albumType: 'All' });
  const albumsById = new Map<string, Album>();
  for (const { type, title, count } of nativeAlbums) {
    const id = (type === 'SmartAlbum' ? SMART_ALBUM_PREFIX : USER_ALBUM_PREFIX) + title;
    albumsById.set(id, { id, title, photoCount: count + (albumsById.get(id)?.photoCount ?? 0) });
  }
  const albums = [...albumsById.values()].sort(
    (first, second) => second.photoCount - first.photoCount
  );
  // The largest smart album on iOS is the whole library, under a localized title.
  const wholeLibrary = albums.find((album) => album.id.startsWith(SMART_ALBUM_PREFIX));
  return albums.filter((album) => album !== wholeLibrary);
}

export async function queryPhotos({
  albumId,
  cursor,
  limit,
}: PhotoPageRequest): Promise<PhotoPage> {
  const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
    first: limit,
    assetType: 'Photos',
    ...(cursor !== null && { after: cursor }),
    ...(albumId !== null && parseAlbumId(albumId)),
  });
  return {
    photos: edges.map((edge) => ({ assetRef: edge.node.image.uri })),
    nextCursor: pageInfo.has_next_page ? (pageInfo.end_cursor ?? null) : null,
  };
}
