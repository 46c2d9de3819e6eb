import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { getFixedResults, renderFixedImage } from '@test/fakes/searchFixtures';

/** Each switch applies to searches and to images. */
interface SearchStubSwitches {
  delayMs: number;
  /** Answers with status 500. */
  hasServerError: boolean;
  /** Drops the connection without an answer. */
  isOffline: boolean;
}

export interface SearchStub {
  url: string;
  setSwitches(switches: Partial<SearchStubSwitches>): void;
  stopServer(): void;
}

/** Starts a stand-in for the search server on loopback. Port 0 takes a free port. */
export async function startSearchStub(port: number): Promise<SearchStub> {
  const switches: SearchStubSwitches = { delayMs: 0, hasServerError: false, isOffline: false };

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (switches.isOffline) {
      response.destroy();
      return;
    }
    await waitForDelay(switches.delayMs, null, { ref: false });
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    const { pathname, searchParams } = new URL(request.url ?? '/', url);
    if (switches.hasServerError) {
      response.writeHead(500).end();
    } else if (pathname === '/search') {
      const kind = searchParams.get('kind') === 'background' ? 'background' : 'sticker';
      const json = JSON.stringify({ results: getFixedResults(kind, url) });
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(json);
    } else {
      const image = await renderFixedImage(pathname);
      response.writeHead(image ? 200 : 404, { 'Content-Type': 'image/png' }).end(image);
    }
  }

  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  // The address is a string only for a pipe, and null only before listening.
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    setSwitches: (changes) => Object.assign(switches, changes),
    stopServer: () => server.close().closeAllConnections(),
  };
}
