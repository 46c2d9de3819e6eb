import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface SearchServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Starts the real search server in its own process, on a free loopback port. */
export async function startSearchServer(
  environment: Record<string, string> = {}
): Promise<SearchServer> {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: path.join(__dirname, '../../server'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', PUBLIC_URL: undefined, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  async function stopServer(): Promise<void> {
    // A graceful shutdown would wait for the connections that the browser opened in advance.
    serverProcess.kill('SIGKILL');
    await exit;
  }

  for await (const line of createInterface(serverProcess.stdout)) {
    const url = /listening at (\S+)/.exec(line)?.[1];
    if (url) {
      return { url, stopServer };
    }
  }
  throw new Error('the search server exited before listening');
}
