import { writeFile } from 'node:fs/promises';
import { loadStickerEntries } from '../src/catalog/stickers/loadStickerEntries';
import {
  METRICS_FILE_URL,
  measureSticker,
  readStickerMetrics,
} from '../src/catalog/stickers/stickerMetrics';

// Measures new stickers, and again those of each collection named as an argument.
const changedCollections = process.argv.slice(2);
const metricsById = await readStickerMetrics();
const lines: string[] = [];

for (const { collection, variants } of await loadStickerEntries()) {
  for (const artwork of variants) {
    const stored = changedCollections.includes(collection) ? undefined : metricsById[artwork.id];
    const metrics = stored ?? (await measureSticker(artwork));
    lines.push(`  "${artwork.id}": ${JSON.stringify(metrics).replaceAll(',', ', ')}`);
  }
}

await writeFile(METRICS_FILE_URL, `{\n${lines.join(',\n')}\n}\n`);
console.log(`Wrote the metrics of ${lines.length} stickers`);
