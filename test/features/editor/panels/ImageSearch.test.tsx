import { createProject } from '@test/builders';
import { waitForStoredProject } from '@test/editorActions';
import { createFakeServices, type FakeServices } from '@test/fakes/FakeServices';
import { renderEditor, resizeWindow } from '@test/renderApp';
import { layOutLists, pressButton, pressByRole } from '@test/screenActions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ServiceError } from '@/services/ServiceError';

let services: FakeServices;

/** The list renders no tile until it has a size. */
async function layOutResults(): Promise<void> {
  await screen.findByTestId('search-results');
  await layOutLists();
}

async function openStickerResults(): Promise<void> {
  await pressButton('Sticker');
  await layOutResults();
}

async function openBackgroundResults(): Promise<void> {
  await pressButton('Background');
  await pressByRole('radio', 'Search');
  await layOutResults();
}

/** Suspends the next download, and returns the function that completes it. */
function suspendNextDownload(): () => Promise<void> {
  const { downloadFile } = services.fileStorage;
  let resolveDownload: () => void;
  const spy = jest.spyOn(services.fileStorage, 'downloadFile').mockReturnValueOnce(
    new Promise((resolve) => {
      resolveDownload = resolve;
    })
  );
  return () => act(() => downloadFile(...spy.mock.calls[0]).then(resolveDownload));
}

beforeEach(async () => {
  services = await renderEditor(createProject(), createFakeServices());
});

describe('Sticker panel', () => {
  it('adds the chosen sticker from its local file', async () => {
    await openStickerResults();

    await pressButton('Red sticker');

    await waitForStoredProject(services, {
      frames: [{ remoteId: 'st_104', localPath: expect.stringMatching(/^downloads\//) }],
    });
  });

  it('selects the placed sticker', async () => {
    await openStickerResults();

    await pressButton('Red sticker');

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });

  it('downloads once for a double tap', async () => {
    await openStickerResults();
    suspendNextDownload();

    await pressButton('Red sticker');
    await pressButton('Red sticker');

    expect(services.fileStorage.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('reports full storage and adds nothing', async () => {
    await openStickerResults();
    const error = new ServiceError('storage-full', 'no space left');
    jest.spyOn(services.fileStorage, 'downloadFile').mockRejectedValue(error);

    await pressButton('Red sticker');

    expect(await screen.findByText('There isn’t enough space to add this sticker.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('reports a failed download and adds nothing', async () => {
    await openStickerResults();
    services.searchClient.setErrorCode('bad-response');

    await pressButton('Red sticker');

    expect(await screen.findByText('This sticker couldn’t be downloaded. Try again.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('requests thumbnails with anonymous headers', async () => {
    await openStickerResults();

    const tile = await screen.findByRole('button', { name: 'Red sticker' });

    expect(tile.findByType(Image).props.source.headers).toEqual({
      'User-Agent': 'Frieze',
      'Accept-Language': 'en',
    });
  });

  it('searches for a suggestion', async () => {
    await openStickerResults();

    await pressByRole('radio', 'Tape');

    expect(services.searchClient.getQueries()).toEqual(['featured', 'Tape']);
  });

  it('names a query that has no results', async () => {
    await openStickerResults();
    jest.spyOn(services.searchClient, 'searchImages').mockResolvedValue([]);

    fireEvent.changeText(screen.getByLabelText('Search stickers'), 'qwzx');

    expect(await screen.findByText('Nothing matches “qwzx”. Try another word.')).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'Sticker search needs a connection.'],
    ['timeout', 'Search took too long.'],
    ['bad-response', 'Search unavailable'],
  ] as const)('explains the error %s', async (errorCode, message) => {
    services.searchClient.setErrorCode(errorCode);

    await pressButton('Sticker');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('shows the whole failure state in a short window', async () => {
    resizeWindow(320, 568);
    services.searchClient.setErrorCode('offline');

    await pressButton('Sticker');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  });
});

describe('Background search', () => {
  it('applies a tile as a repeating background', async () => {
    await openBackgroundResults();

    await pressByRole('radio', 'Green tile');

    await waitForStoredProject(services, {
      background: { type: 'search', isTile: true, sourceWidth: 256 },
    });
  });

  it('marks the applied background', async () => {
    await openBackgroundResults();

    await pressByRole('radio', 'Green tile');

    expect(await screen.findByRole('radio', { name: 'Green tile', checked: true })).toBeTruthy();
  });

  it('discards a download that a later choice supersedes', async () => {
    await openBackgroundResults();
    const completeDownload = suspendNextDownload();
    await pressByRole('radio', 'Green tile');
    await pressByRole('radio', 'Blue panorama');
    await screen.findByRole('radio', { name: 'Blue panorama', checked: true });

    await completeDownload();

    await waitFor(() => expect(services.fileStorage.getPaths().join()).not.toContain('bg_201'));
    expect(screen.getByRole('radio', { name: 'Blue panorama' })).toBeChecked();
  });
});
