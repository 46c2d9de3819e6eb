import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// No compiler links TypeScript to Swift and Kotlin, so this test compares their function names.

function findNames(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, name]) => name).sort();
}

function readNativeFunctionNames(directory: string): string[] {
  const source = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((entry) => /Module\.(swift|kt)$/.test(entry))
    .map((entry) => readFileSync(path.join(directory, entry), 'utf8'))
    .join('\n');
  return findNames(source, /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g);
}

function readMethodNames(filePath: string, interfaceName: string): string[] {
  const [, declaration] = readFileSync(filePath, 'utf8').split(`interface ${interfaceName} `);
  const [body] = declaration.split('\n}');
  return findNames(body, /^ {2}(\w+)\(/gm);
}

it.each([
  ['photo-decoder', 'ios', 'PhotoDecoderModule'],
  ['photo-decoder', 'android', 'PhotoDecoderModule'],
  ['subject-detector', 'ios', 'VisionModule'],
  ['subject-detector', 'android', 'LiteRtModule'],
  ['store-billing', 'ios', 'StoreKitModule'],
  ['store-billing', 'android', 'PlayBillingModule'],
])('%s on %s defines the functions of %s', (moduleName, platform, interfaceName) => {
  expect(readNativeFunctionNames(`modules/${moduleName}/${platform}`)).toEqual(
    readMethodNames(`modules/${moduleName}/index.ts`, interfaceName)
  );
});
