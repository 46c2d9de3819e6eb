import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { assertReleaseEnvironment, readEnvironment } from '@/native-modules/environment';

const EXAMPLE_VARIABLES = { ...parseEnv(readFileSync('.env.example', 'utf8')) };

it('accepts .env.example for a release', () => {
  expect(() => assertReleaseEnvironment(EXAMPLE_VARIABLES)).not.toThrow();
});

it.each(Object.keys(EXAMPLE_VARIABLES))('names %s when a release lacks it', (name) => {
  expect(() => assertReleaseEnvironment({ ...EXAMPLE_VARIABLES, [name]: undefined })).toThrow(name);
});

it('refuses an unencrypted search URL for a release', () => {
  const variables = { ...EXAMPLE_VARIABLES, EXPO_PUBLIC_SEARCH_URL: 'http://localhost:8787' };

  expect(() => assertReleaseEnvironment(variables)).toThrow('EXPO_PUBLIC_SEARCH_URL');
});

it('points a debug build at the local search server', () => {
  expect(readEnvironment().searchUrl).toBe('http://localhost:8787');
});
