import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Catalog, CatalogImage } from './catalog/catalogTypes';

/** Part of every image URL. Increment it when existing artwork changes: images are immutable. */
const CATALOG_REVISION = 1;
const MAX_CACHE_BYTES = 96 * 1024 * 1024;
const RENDITIONS = ['original', 'thumbnail'] as const;

const ENCODER_OPTIONS = {
  png: {},
  jpeg: { quality: 92, chromaSubsampling: '4:4:4' },
  webp: { quality: 88, effort: 1 },
};

type Rendition = (typeof RENDITIONS)[number];

interface ImageFile {
  image: CatalogImage;
  rendition: Rendition;
}

function getFormat({ image, rendition }: ImageFile): keyof typeof ENCODER_OPTIONS {
  return rendition === 'thumbnail' ? 'webp' : image.format;
}

function getFileName(file: ImageFile): string {
  return `${file.image.id}${file.rendition === 'thumbnail' ? '_t' : ''}.${getFormat(file)}`;
}

export function getImagePath(image: CatalogImage, rendition: Rendition): string {
  return `/images/${CATALOG_REVISION}/${getFileName({ image, rendition })}`;
}

async function encodeFile(file: ImageFile): Promise<Buffer> {
  const { image, rendition } = file;
  const format = getFormat(file);
  const pixels = await (rendition === 'thumbnail' ? image.renderThumbnail() : image.renderImage());
  return pixels.toFormat(format, ENCODER_OPTIONS[format]).toBuffer();
}

export function addImageRoute(server: FastifyInstance, catalog: Catalog): void {
  const files = [...catalog.sticker, ...catalog.background]
    .flatMap((entry) => entry.variants)
    .flatMap((image) => RENDITIONS.map((rendition) => ({ image, rendition })));
  const filesByName = new Map(files.map((file) => [getFileName(file), file]));
  // Concurrent requests for one file share one render.
  const cache = new LRUCache<ImageFile, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: encodeFile,
    ignoreFetchAbort: true,
  });

  server.get<{ Params: { revision: string; fileName: string } }>(
    '/images/:revision(^\\d+$)/:fileName',
    async ({ params: { revision, fileName } }, reply) => {
      const file = filesByName.get(fileName);
      // Apps hold URLs of earlier revisions. A later one reaches this process during a rollout.
      if (!file || Number(revision) > CATALOG_REVISION) {
        const message = `fileName ${fileName} does not exist at revision ${revision}`;
        return reply.code(404).send(new Error(message));
      }
      const bytes = await cache.forceFetch(file);
      return reply
        .type(`image/${getFormat(file)}`)
        .header('Cache-Control', 'public, max-age=31536000, immutable')
        .send(bytes);
    }
  );
}
