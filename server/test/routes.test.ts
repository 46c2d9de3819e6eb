import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp, { type Sharp } from 'sharp';
import type { Catalog } from '../src/catalog/catalogTypes';
import { createTestServer, searchImages } from './testServer';

const SEARCH_URL = '/search?kind=background&q=linen';
const IMAGE_URL = '/images/1/bg_linen.png';

function renderRedImage(): Sharp {
  return sharp({ create: { width: 8, height: 4, channels: 3, background: 'red' } });
}

function createCatalog(renderImage = renderRedImage): Catalog {
  const image = {
    id: 'bg_linen',
    title: 'Linen',
    width: 8,
    height: 4,
    format: 'png',
    isTile: true,
  } as const;
  const variants = [{ ...image, renderImage, renderThumbnail: renderImage }];
  return {
    sticker: [],
    background: [{ collection: 'texture', title: 'Linen', keywords: '', weight: 1, variants }],
  };
}

const server = await createTestServer(createCatalog());

describe('GET /search', () => {
  it('answers with URLs under the public URL', async () => {
    const response = await server.inject(SEARCH_URL);

    assert.deepEqual(response.json(), {
      results: [
        {
          id: 'bg_linen',
          thumbUrl: 'https://search.frieze.example/images/1/bg_linen_t.webp',
          url: 'https://search.frieze.example/images/1/bg_linen.png',
          width: 8,
          height: 4,
          isTile: true,
          title: 'Linen',
        },
      ],
    });
  });

  it('keeps the kinds apart', async () => {
    await searchImages(server, 'background', 'linen');

    assert.deepEqual(await searchImages(server, 'sticker', 'linen'), []);
  });

  for (const query of ['a&b=c #1', '?!', 'the', '夏の海', 'constructor', 'x'.repeat(60)]) {
    it(`answers the query "${query}" with no results`, async () => {
      assert.deepEqual(await searchImages(server, 'background', query), []);
    });
  }

  for (const [description, parameters, name] of [
    ['a missing kind', 'q=linen', 'kind'],
    ['an unknown kind', 'kind=photo&q=linen', 'kind'],
    ['a missing q', 'kind=sticker', 'q'],
    ['a q of one character after trimming', 'kind=sticker&q=+a+', 'q'],
    ['a q of 61 characters', `kind=sticker&q=${'x'.repeat(61)}`, 'q'],
    ['a repeated q', 'kind=sticker&q=sun&q=sea', 'q'],
  ]) {
    it(`answers ${description} with a 400 that names it`, async () => {
      const response = await server.inject(`/search?${parameters}`);

      assert.equal(response.statusCode, 400);
      assert.match(response.json().message, new RegExp(`^${name} must be`));
    });
  }

  it('keeps queries out of shared caches', async () => {
    assert.equal((await server.inject(SEARCH_URL)).headers['cache-control'], 'no-store');
  });

  it('sets no cookie', async () => {
    assert.deepEqual((await server.inject(SEARCH_URL)).cookies, []);
  });
});

describe('GET /images', () => {
  it('serves the image in its format', async () => {
    const response = await server.inject(IMAGE_URL);

    assert.equal(response.headers['content-type'], 'image/png');
    assert.equal((await sharp(response.rawPayload).metadata()).format, 'png');
  });

  for (const url of [IMAGE_URL, '/images/1/bg_linen_t.webp']) {
    it(`marks ${url} as immutable`, async () => {
      const { headers } = await server.inject(url);

      assert.equal(headers['cache-control'], 'public, max-age=31536000, immutable');
    });
  }

  for (const [description, url, statusCode] of [
    ['an unknown id', '/images/1/bg_silk.png', 404],
    ['another format', '/images/1/bg_linen.jpeg', 404],
    ['a later revision', '/images/999/bg_linen.png', 404],
    ['an earlier revision', '/images/0/bg_linen.png', 200],
  ] as const) {
    it(`answers ${description} with ${statusCode}`, async () => {
      assert.equal((await server.inject(url)).statusCode, statusCode);
    });
  }

  it('renders an image once for concurrent and later requests', async ({ mock }) => {
    const renderImage = mock.fn(renderRedImage);
    const countingServer = await createTestServer(createCatalog(renderImage));

    await Promise.all([countingServer.inject(IMAGE_URL), countingServer.inject(IMAGE_URL)]);
    await countingServer.inject(IMAGE_URL);

    assert.equal(renderImage.mock.callCount(), 1);
  });
});

describe('rate limit', () => {
  async function getSecondStatusCode(url: string, environment = {}): Promise<number> {
    const limitedServer = await createTestServer(createCatalog(), {
      RATE_LIMIT_PER_MINUTE: '1',
      ...environment,
    });
    await limitedServer.inject({ url, headers: { 'x-forwarded-for': '192.0.2.1' } });
    const response = await limitedServer.inject({
      url,
      headers: { 'x-forwarded-for': '192.0.2.2' },
    });
    return response.statusCode;
  }

  it('answers excess searches with 429', async () => {
    assert.equal(await getSecondStatusCode(SEARCH_URL), 429);
  });

  it('answers excess image requests with 429', async () => {
    assert.equal(await getSecondStatusCode(IMAGE_URL), 429);
  });

  it('counts each client of a trusted proxy separately', async () => {
    assert.equal(await getSecondStatusCode(SEARCH_URL, { TRUSTED_PROXIES: '127.0.0.1' }), 200);
  });

  it('never limits the health route', async () => {
    assert.equal(await getSecondStatusCode('/health'), 200);
  });

  it('allows the thumbnails of 20 full grids in a minute by default', async () => {
    const requests = Array.from({ length: 20 * 72 }, () => server.inject(IMAGE_URL));

    const statusCodes = (await Promise.all(requests)).map(({ statusCode }) => statusCode);

    assert.deepEqual(new Set(statusCodes), new Set([200]));
  });
});

describe('logging', () => {
  it('logs no error for a refused request', async ({ mock }) => {
    const logError = mock.method(console, 'error', () => {});

    await server.inject('/search?kind=photo&q=private');
    await server.inject('/images/1/bg_silk.png');

    assert.equal(logError.mock.callCount(), 0);
  });

  it('logs a failed render by its route pattern only', async ({ mock }) => {
    const logError = mock.method(console, 'error', () => {});
    const failingServer = await createTestServer(createCatalog(() => sharp(Buffer.from('text'))));

    await failingServer.inject(`${IMAGE_URL}?q=private`);

    assert.match(
      logError.mock.calls[0].arguments[0],
      /^Route \/images\/:revision\S+:fileName failed$/
    );
  });
});
