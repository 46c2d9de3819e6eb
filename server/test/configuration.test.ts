import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parseConfiguration } from '../src/configuration';

it('listens on loopback by default', () => {
  const { host, port } = parseConfiguration({});

  assert.deepEqual({ host, port }, { host: '127.0.0.1', port: 8787 });
});

it('reads the host and port from the environment', () => {
  const { host, port } = parseConfiguration({ HOST: '::1', PORT: '9100' });

  assert.deepEqual({ host, port }, { host: '::1', port: 9100 });
});

it('removes the trailing slash of the public URL', () => {
  const { publicUrl } = parseConfiguration({ PUBLIC_URL: 'https://cdn.frieze.example/search/' });

  assert.equal(publicUrl, 'https://cdn.frieze.example/search');
});

it('names an invalid variable', () => {
  assert.throws(() => parseConfiguration({ PORT: 'eighty' }), /PORT/);
});
