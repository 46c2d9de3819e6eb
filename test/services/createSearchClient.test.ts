import { getFakeResults } from '@test/fakes/FakeSearchClient';
import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { createSearchClient } from '@/services/createSearchClient';
import type { SearchResult } from '@/services/SearchClient';
import { getErrorCode } from '@/services/ServiceError';
import { createRange } from '@/utils/createRange';

const [RESULT] = getFakeResults('sticker');

function createAdapter(data: unknown): jest.MockedFunction<AxiosAdapter> {
  return jest.fn(async (config) => ({ data, status: 200, statusText: 'OK', headers: {}, config }));
}

function searchStickers(adapter: AxiosAdapter, query = 'summer'): Promise<SearchResult[]> {
  const client = createSearchClient('https://search.frieze.example', axios.create({ adapter }));
  return client.searchImages('sticker', query, new AbortController().signal);
}

afterEach(() => jest.useRealTimers());

it('keeps reserved characters as text in the URL', async () => {
  const adapter = createAdapter({ results: [] });

  await searchStickers(adapter, 'a&b=c #1+');

  expect(axios.getUri(adapter.mock.calls[0][0])).toBe(
    'https://search.frieze.example/search?kind=sticker&q=a%26b%3Dc+%231%2B'
  );
});

it('sends nothing that identifies the device', async () => {
  const adapter = createAdapter({ results: [] });

  await searchStickers(adapter);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    withCredentials: false,
    headers: { 'User-Agent': 'Frieze', 'Accept-Language': 'en' },
  });
});

it('accepts a result that has only the required fields', async () => {
  const { id, thumbUrl, url, width, height } = RESULT;
  const results = [{ id, thumbUrl, url, width, height }];

  expect(await searchStickers(createAdapter({ results }))).toEqual(results);
});

it('drops a repeated id', async () => {
  expect(await searchStickers(createAdapter({ results: [RESULT, RESULT] }))).toEqual([RESULT]);
});

it('keeps at most 120 results', async () => {
  const results = createRange(200).map((index) => ({ ...RESULT, id: `st_${index}` }));

  expect(await searchStickers(createAdapter({ results }))).toHaveLength(120);
});

it.each([
  ['a web page', '<html>Sign in to this network</html>'],
  ['no results field', {}],
  ['a zero width', { results: [{ ...RESULT, width: 0 }] }],
  ['a file URL', { results: [{ ...RESULT, url: 'file:///photo.jpg' }] }],
  ['a path as an id', { results: [{ ...RESULT, id: '../shelf/photo' }] }],
])('rejects a response with %s as bad-response', async (_description, data) => {
  await expect(searchStickers(createAdapter(data))).rejects.toMatchObject({ code: 'bad-response' });
});

it.each([
  [AxiosError.ERR_NETWORK, 'offline'],
  [AxiosError.ERR_BAD_REQUEST, 'bad-response'],
  [AxiosError.ERR_BAD_RESPONSE, 'bad-response'],
])('maps %s to %s', async (axiosCode, code) => {
  const search = searchStickers(() => Promise.reject(new AxiosError('failed', axiosCode)));

  await expect(search).rejects.toMatchObject({ code });
});

it('times out at 8 seconds', async () => {
  jest.useFakeTimers();
  const errorCodes: string[] = [];
  searchStickers(() => new Promise(() => {})).catch((error) =>
    errorCodes.push(getErrorCode(error))
  );

  await jest.advanceTimersByTimeAsync(7999);
  expect(errorCodes).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);

  expect(errorCodes).toEqual(['timeout']);
});
