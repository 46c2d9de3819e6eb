import { getFakeResults } from '@test/fakes/FakeSearchClient';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { silenceWarnings } from '@test/silenceWarnings';
import { createSearchStore } from '@/systems/search';
import type { SearchSession } from '@/systems/searchSession';
import { createRange } from '@/utils/createRange';

const DAY_MS = 24 * 60 * 60 * 1000;
const RESULTS = getFakeResults('sticker');

let services: FakeServices;
let session: SearchSession;

async function typeText(text: string, pauseMs = 400): Promise<void> {
  session.scheduleSearch(text);
  await jest.advanceTimersByTimeAsync(pauseMs);
}

/** The next search ignores its abort signal, and answers with no results after `delayMs`. */
function delayNextSearch(delayMs: number): void {
  jest
    .spyOn(services.searchClient, 'searchImages')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, delayMs, [])));
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  session = createSearchStore(services).createSession('sticker');
});

afterEach(() => jest.restoreAllMocks());

describe('query', () => {
  it.each([
    ['trims the text', '  sun hat ', ['sun hat']],
    ['sends two characters', 'ok', ['ok']],
    ['sends nothing for one character', ' a ', []],
    ['sends at most 60 characters', 'x'.repeat(61), ['x'.repeat(60)]],
  ])('%s', async (_title, text, expectedQueries) => {
    await typeText(text);

    expect(services.searchClient.getQueries()).toEqual(expectedQueries);
  });

  it('sends only the text that stayed for 400 ms', async () => {
    await typeText('su', 399);
    await typeText('sum', 399);
    await typeText('summer', 400);

    expect(services.searchClient.getQueries()).toEqual(['summer']);
  });

  it('sends submitted text without a delay', async () => {
    session.submitSearch('tape');
    await jest.advanceTimersByTimeAsync(0);

    expect(services.searchClient.getQueries()).toEqual(['tape']);
  });

  it('returns to the featured results when the text is cleared', async () => {
    await typeText('summer');
    await typeText('');

    expect(session.state$.peek().query).toBe('featured');
  });

  it('ignores a response that arrives after a newer one', async () => {
    delayNextSearch(5000);
    await typeText('slow');

    await typeText('fast', 10_000);

    expect(session.state$.peek()).toMatchObject({ query: 'fast', results: RESULTS });
  });

  it('shows no earlier results while a search loads', async () => {
    await typeText('summer');
    delayNextSearch(5000);

    await typeText('winter');

    expect(session.state$.peek()).toMatchObject({ isLoading: true, results: [] });
  });

  it('sends nothing after it is cancelled', async () => {
    await typeText('summer', 100);

    session.cancelSearch();
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.searchClient.getQueries()).toEqual([]);
  });
});

describe('cache', () => {
  async function repeatSearchAfter(elapsedMs: number, text = 'summer'): Promise<void> {
    jest.setSystemTime(Date.now() + elapsedMs);
    session = createSearchStore(services).createSession('sticker');
    session.submitSearch(text);
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(() => typeText('summer'));

  it('answers for just under 24 hours, in any letter case', async () => {
    services.searchClient.setErrorCode('offline');

    await repeatSearchAfter(DAY_MS - 1, 'Summer');

    expect(session.state$.peek()).toMatchObject({ failure: null, results: RESULTS });
  });

  it.each([
    ['at 24 hours', DAY_MS],
    ['when the clock is set back', -1],
  ])('expires %s', async (_description, elapsedMs) => {
    await repeatSearchAfter(elapsedMs);

    expect(services.searchClient.getQueries()).toEqual(['summer', 'summer']);
  });

  it('keeps the kinds apart', async () => {
    session = createSearchStore(services).createSession('background');

    await typeText('summer');

    expect(session.state$.peek().results).toEqual(getFakeResults('background'));
  });

  it('shows expired results after a timeout', async () => {
    services.searchClient.setErrorCode('timeout');

    await repeatSearchAfter(DAY_MS);

    expect(session.state$.peek()).toMatchObject({ failure: 'timeout', results: RESULTS });
  });

  it('is bypassed by a refresh, which reveals a lost connection', async () => {
    services.searchClient.setErrorCode('offline');

    session.refreshResults();
    await jest.advanceTimersByTimeAsync(0);

    expect(session.state$.peek().failure).toBe('offline');
  });

  it('keeps the newest 30 entries once it exceeds 40', async () => {
    for (const index of createRange(40)) {
      await typeText(`query ${index}`);
    }

    expect(await services.keyValueStorage.getAllKeys()).toEqual(
      createRange(30).map((index) => `search:sticker:query ${index + 10}`)
    );
  });

  it('is bypassed for a corrupt entry', async () => {
    silenceWarnings();
    await services.keyValueStorage.setItem('search:sticker:summer', '{"results":[{');

    await repeatSearchAfter(0);

    expect(session.state$.peek().results).toEqual(RESULTS);
  });

  it('does not fail a search when storage is full', async () => {
    silenceWarnings();
    services.keyValueStorage.setFull(true);

    await typeText('winter');

    expect(session.state$.peek()).toMatchObject({ failure: null, results: RESULTS });
  });
});

describe('failure', () => {
  it.each([
    ['offline', 'offline'],
    ['timeout', 'timeout'],
    ['bad-response', 'unavailable'],
  ] as const)('reports %s as %s', async (errorCode, failure) => {
    services.searchClient.setErrorCode(errorCode);

    await typeText('summer');

    expect(session.state$.peek()).toMatchObject({ failure, isLoading: false, results: [] });
  });

  it('never retries by itself', async () => {
    services.searchClient.setErrorCode('bad-response');

    await typeText('summer', DAY_MS);

    expect(services.searchClient.getQueries()).toEqual(['summer']);
  });
});
