import { parseArgs } from 'node:util';
import { z } from 'zod';
import { startSearchStub } from './searchStub';

const numberOptionsSchema = z.object({
  port: z.coerce.number().int().min(0).max(65535).default(8788),
  delay: z.coerce.number().min(0).default(0),
});

async function runSearchStub(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      delay: { type: 'string' },
      error: { type: 'boolean', default: false },
      offline: { type: 'boolean', default: false },
    },
  });
  const { port, delay } = numberOptionsSchema.parse(values);
  const stub = await startSearchStub(port);
  stub.setSwitches({ delayMs: delay, hasServerError: values.error, isOffline: values.offline });
  console.log(`Search stub listening. Open http://localhost:8081/?searchUrl=${stub.url}`);
}

void runSearchStub();
