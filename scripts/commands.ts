import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const EXPO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_GIT_STATUS: '1',
  // Expo's JavaScript image library writes the same icon bytes on every machine.
  EXPO_IMAGE_UTILS_NO_SHARP: '1',
};

/** Runs Node with Expo offline, and returns its standard output. Throws when it fails. */
export function runNode(nodeArguments: string[], variables: object = {}): string {
  return execFileSync(process.execPath, nodeArguments, {
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_VARIABLES, ...variables },
    maxBuffer: Number.POSITIVE_INFINITY,
    stdio: 'pipe',
  });
}

/** Recreates ios/ and android/ in `projectDirectory` from its app config. */
export function runPrebuild(projectDirectory: string): void {
  runNode([
    require.resolve('expo/bin/cli'),
    'prebuild',
    projectDirectory,
    '--clean',
    '--no-install',
  ]);
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'frieze-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
