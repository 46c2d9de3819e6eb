import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import manifest from '../assets/manifest.json';
import type { CatalogEntry, CatalogImage, ImageKind } from '../src/catalog/catalogTypes';
import { loadCatalog } from '../src/catalog/loadCatalog';
import { createTestServer, searchImages } from './testServer';

const PACKAGE_COLLECTIONS = ['emoji', 'doodle', 'shape'];

const catalog = await loadCatalog();
const server = await createTestServer(catalog);
const ownEntries = catalog.sticker.filter(
  ({ collection }) => !PACKAGE_COLLECTIONS.includes(collection)
);

function getImages(entries: CatalogEntry[]): CatalogImage[] {
  return entries.flatMap(({ variants }) => variants);
}

/** Returns the ids in the first three rows of a phone's grid, separated by spaces. */
async function getFirstIds(kind: ImageKind, query: string): Promise<string> {
  const results = await searchImages(server, kind, query);
  return results
    .slice(0, 12)
    .map(({ id }) => id)
    .join(' ');
}

describe('contents', () => {
  it('has at least 3,500 stickers', () => {
    assert.ok(getImages(catalog.sticker).length >= 3500);
  });

  it('has at least 40 sticker designs of our own', () => {
    assert.ok(ownEntries.length >= 40);
  });

  it('has at least 120 backgrounds', () => {
    assert.ok(catalog.background.length >= 120);
  });

  it('gives every image a unique id', () => {
    const ids = getImages([...catalog.sticker, ...catalog.background]).map(({ id }) => id);

    assert.equal(new Set(ids).size, ids.length);
  });

  it('has only ids that the app accepts', () => {
    const images = getImages([...catalog.sticker, ...catalog.background]);

    assert.deepEqual(
      images.filter(({ id }) => !/^[\w-]{1,100}$/.test(id)),
      []
    );
  });

  it('records the CC0 license of every image file', async () => {
    const paths = await readdir(new URL('../assets', import.meta.url), { recursive: true });
    const licensed = manifest.filter(({ license }) => license === 'CC0-1.0');

    assert.deepEqual(
      new Set(paths.filter((path) => /\.(png|jpg)$/.test(path))),
      new Set(licensed.map(({ file }) => file))
    );
  });
});

describe('relevance', () => {
  for (const [kind, query, expectedId] of [
    ['sticker', 'summer', /hello-summer/],
    ['sticker', 'love', /drawn-heart/],
    ['sticker', 'birthday', /birthday-cake/],
    ['sticker', 'wedding', /just-married/],
    ['sticker', 'travel', /airplane/],
    ['sticker', 'coffee', /hot-beverage/],
    ['sticker', 'tape', /masking-tape/],
    ['sticker', 'arrow', /loop-arrow/],
    ['sticker', 'featured', /swipe/],
    ['sticker', 'pink tape', /tape-dots-pink/],
    ['sticker', 'happy birthday mom', /happy-birthday/],
    ['sticker', 'vacation', /palm-tree/],
    ['sticker', 'friends', /besties/],
    ['sticker', 'hiking', /hiking-boot/],
    ['sticker', '🍉', /watermelon/],
    ['background', 'paper', /kraft-paper/],
    ['background', 'beige', /beige-paper/],
    ['background', 'sunset', /sunset-sky/],
    ['background', 'pink', /pink-gradient/],
    ['background', 'grid', /beige-grid/],
    ['background', 'featured', /sunset-gradient/],
  ] as const) {
    it(`shows ${expectedId.source} in the first rows for "${query}"`, async () => {
      assert.match(await getFirstIds(kind, query), expectedId);
    });
  }

  for (const [description, query] of [
    ['upper case', 'BUTTERFLY'],
    ['accents', 'bùttérfly'],
    ['a plural', 'butterflies'],
    ['a prefix', 'butterf'],
    ['a prefix of the plural', 'butterflie'],
    ['a missing letter', 'buterfly'],
    ['an extra letter', 'butterrfly'],
    ['a wrong letter', 'butterfky'],
    ['swapped letters', 'butterlfy'],
    ['a plural with a typo', 'buterflies'],
  ]) {
    it(`finds the item despite ${description}`, async () => {
      assert.match(await getFirstIds('sticker', query), /emoji-butterfly/);
    });
  }

  it('finds an accented title without the accent', async () => {
    assert.match(await getFirstIds('sticker', 'pinata'), /emoji-piata/);
  });

  for (const query of ['summer', 'love', 'birthday', 'wedding', 'travel', 'coffee']) {
    it(`mixes styles in the first rows for "${query}"`, async () => {
      const styles = (await getFirstIds('sticker', query)).match(/3d|flat|lettering|badge/g);

      assert.deepEqual(new Set(styles), new Set(['3d', 'flat', 'lettering', 'badge']));
    });
  }

  it('returns at most 72 results', async () => {
    assert.equal((await searchImages(server, 'sticker', 'face')).length, 72);
  });
});

describe('images', () => {
  for (const [kind, query] of [
    ['sticker', 'watermelon'],
    ['sticker', 'doodle burger'],
    ['sticker', 'gradient star'],
    ['sticker', 'torn paper'],
    ['sticker', 'swipe'],
    ['background', 'cork'],
    ['background', 'kraft'],
    ['background', 'lake'],
    ['background', 'gingham'],
    ['background', 'aurora'],
    ['background', 'dunes'],
  ] as const) {
    it(`serves the first result for "${query}" at its stated size`, async () => {
      const [result] = await searchImages(server, kind, query);

      const { rawPayload } = await server.inject(result.url);

      const { width, height } = await sharp(rawPayload).metadata();
      assert.deepEqual([width, height], [result.width, result.height]);
    });
  }

  for (const [id, expectedTone] of [
    ['st_arrow-loop-arrow-black', 'dark'],
    ['st_arrow-loop-arrow-white', 'light'],
    ['st_arrow-loop-arrow-red', undefined],
  ]) {
    it(`gives ${id} the tone ${expectedTone}`, () => {
      assert.equal(getImages(ownEntries).find((image) => image.id === id)?.tone, expectedTone);
    });
  }

  for (const [query, expectedIsTile] of [
    ['cork', true],
    ['kraft', true],
    ['gingham', true],
    ['aurora', undefined],
    ['lake', undefined],
  ] as const) {
    it(`gives the first background for "${query}" isTile ${expectedIsTile}`, async () => {
      const [result] = await searchImages(server, 'background', query);

      assert.equal(result.isTile, expectedIsTile);
    });
  }

  it('draws each of our own designs with a margin of at most 8 thumbnail pixels', async () => {
    const margins = await Promise.all(
      ownEntries.map(async ({ variants: [image] }) => {
        const thumbnail = await image.renderThumbnail();
        const { info } = await thumbnail
          .trim({ background: '#00000000', threshold: 1, lineArt: true })
          .toBuffer({ resolveWithObject: true });
        const { trimOffsetLeft = 0, trimOffsetTop = 0 } = info;
        return { id: image.id, margin: -Math.min(trimOffsetLeft, trimOffsetTop) };
      })
    );

    assert.deepEqual(
      margins.filter(({ margin }) => margin > 8),
      []
    );
  });
});
