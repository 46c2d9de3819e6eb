// Exports both Hermes bundles. Fails when one is too large or holds development code.
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { PLATFORMS, type Platform, runNode } from './commands';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const REPORT_BYTE_COUNT = 0.9 * MAX_BUNDLE_BYTE_COUNT;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|server|e2e|bench|scripts)\//;

interface SourceMap {
  /** Each path starts with "/" at the project root. */
  sources: string[];
  sourcesContent: (string | null)[];
}

function exportBundles(): void {
  // Metro caches inlined variables, so the example values get a cache that no real build reads.
  const cacheDirectory = path.resolve('node_modules/.cache/check-native-bundles');
  mkdirSync(cacheDirectory, { recursive: true });
  runNode(
    [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      ...parseEnv(readFileSync('.env.example', 'utf8')),
      TMPDIR: cacheDirectory,
    }
  );
}

function printLargestPackages({ sources, sourcesContent }: SourceMap): void {
  const sourceLengths = new Map<string, number>();
  for (const [index, source] of sources.entries()) {
    const packageName = source.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? 'frieze';
    sourceLengths.set(
      packageName,
      (sourceLengths.get(packageName) ?? 0) + (sourcesContent[index]?.length ?? 0)
    );
  }
  const largestEntries = [...sourceLengths]
    .sort((first, second) => second[1] - first[1])
    .slice(0, 12);
  console.table(
    largestEntries.map(([packageName, length]) => ({
      packageName,
      sourceKb: Math.round(length / 1000),
    }))
  );
}

function checkBundle(platform: Platform): void {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sourceMap: SourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sourceMap.sources.length} files.`
  );
  if (byteCount > REPORT_BYTE_COUNT) {
    printLargestPackages(sourceMap);
  }

  assert(
    sourceMap.sources.includes('/src/App.tsx'),
    `${bundlePath}.map does not list /src/App.tsx`
  );
  const developmentSources = sourceMap.sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source)
  );
  assert(developmentSources.length === 0, `the ${platform} bundle holds ${developmentSources}`);
  assert(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `${platform} byteCount ${byteCount} exceeds ${MAX_BUNDLE_BYTE_COUNT}`
  );
}

exportBundles();
for (const platform of PLATFORMS) {
  checkBundle(platform);
}
