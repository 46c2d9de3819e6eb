import type { SkImage } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { encodeJpeg } from '@/rendering/encodeJpeg';
import { renderSceneImage, type SceneView } from '@/rendering/renderSceneImage';
import { getBitmapRequests } from '@/rendering/screenBitmaps';
import type { BitmapCache } from '@/systems/bitmapCache';
import type { BitmapSnapshot } from '@/systems/bitmapSnapshot';
import type { FontStore } from '@/systems/fonts';
import { loadDocumentFonts } from '@/systems/loadDocumentFonts';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

const JPEG_QUALITY = 90;
const MAX_CACHED_CHARACTER_COUNT = 8_000_000;

interface RenderedImage {
  image: SkImage;
  hasPlaceholder: boolean;
}

interface Thumbnail {
  jpegBytes: Uint8Array;
  hasPlaceholder: boolean;
}

export interface ThumbnailStore {
  renderThumbnail(view: SceneView, fonts: FontStore): Promise<Thumbnail>;
  /** Draws from the screen's bitmaps. The caller disposes the image. */
  renderImage(view: SceneView, fonts: FontStore): Promise<RenderedImage>;
  getCachedUri(view: SceneView): string | undefined;
  /** Queues a render. Resolves with a data URI, or undefined if aborted before it starts. */
  loadUri(view: SceneView, fonts: FontStore, signal: AbortSignal): Promise<string | undefined>;
  clearCachedUris(): void;
}

export function createThumbnailStore({
  subscribeToBitmaps,
  reuseLargerBitmap,
}: BitmapCache): ThumbnailStore {
  /** Oldest first. */
  const cachedUris = new Map<string, string>();
  const limitRender = pLimit(1);

  async function renderImage(view: SceneView, fontStore: FontStore): Promise<RenderedImage> {
    const { document, range, widthPx } = view;
    const fonts = await loadDocumentFonts(fontStore, document);
    const pixelsPerSlide = widthPx / (range.endIndex - range.startIndex + 1);
    // Reducing the editor's bitmap is much faster than decoding the original again.
    const requests = getBitmapRequests(document, { pixelsPerSlide, visibleSlideRange: range }).map(
      reuseLargerBitmap
    );
    let unsubscribe: (() => void) | undefined;
    try {
      const { bitmaps, assetErrors } = await new Promise<BitmapSnapshot>((resolve) => {
        unsubscribe = subscribeToBitmaps(requests, (snapshot) => {
          if (!snapshot.isLoading) {
            resolve(snapshot);
          }
        });
      });
      const image = renderSceneImage(view, { bitmaps, fonts });
      return { image, hasPlaceholder: assetErrors.size > 0 };
    } finally {
      unsubscribe?.();
    }
  }

  async function renderThumbnail(view: SceneView, fonts: FontStore): Promise<Thumbnail> {
    const { image, hasPlaceholder } = await renderImage(view, fonts);
    return { jpegBytes: encodeJpeg(image, JPEG_QUALITY), hasPlaceholder };
  }

  function getCachedUri(view: SceneView): string | undefined {
    return cachedUris.get(JSON.stringify(view));
  }

  function evictOldestUris(): void {
    let characterCount = 0;
    for (const [key, uri] of [...cachedUris].reverse()) {
      characterCount += key.length + uri.length;
      if (characterCount > MAX_CACHED_CHARACTER_COUNT) {
        cachedUris.delete(key);
      }
    }
  }

  async function renderUri(view: SceneView, fonts: FontStore): Promise<string> {
    const { jpegBytes, hasPlaceholder } = await renderThumbnail(view, fonts);
    const uri = `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
    if (!hasPlaceholder) {
      cachedUris.set(JSON.stringify(view), uri);
    }
    evictOldestUris();
    return uri;
  }

  return {
    renderThumbnail,
    renderImage,
    getCachedUri,
    loadUri: async (view, fonts, signal) =>
      getCachedUri(view) ??
      limitRender(async () => {
        await yieldToEventLoop();
        return signal.aborted ? undefined : (getCachedUri(view) ?? renderUri(view, fonts));
      }),
    clearCachedUris: () => cachedUris.clear(),
  };
}
