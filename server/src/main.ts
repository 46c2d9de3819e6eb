import { loadCatalog } from './catalog/loadCatalog';
import { parseConfiguration } from './configuration';
import { createServer } from './createServer';

const configuration = parseConfiguration(process.env);
const server = await createServer(await loadCatalog(), configuration);
await server.listen({ host: configuration.host, port: configuration.port });
console.log(`Search server listening at ${server.listeningOrigin}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => server.close());
}
