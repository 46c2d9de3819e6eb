/**
 * Writes the data of the Licenses screen. Its libraries are the direct dependencies plus every
 * package in the source maps below the export directory, which is the first argument.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/features/settings/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;

interface Entry {
  name: string;
  license: string;
  text: string;
}

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen's width. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^\/\//gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

/** Returns the unmodified terms of `license`, taken from a package that ships them. */
function readStandardTerms(license: string): string {
  if (license === 'Apache-2.0') {
    return readLicenseText('node_modules/sharp/LICENSE');
  }
  if (license === 'MIT') {
    const text = readLicenseText('node_modules/react/LICENSE');
    return text.slice(text.indexOf('Permission is hereby granted'));
  }
  throw new Error(`license ${license} has no standard terms`);
}

function createEntry(name: string, license: string, notice: string): Entry {
  return { name, license, text: `${notice}\n\n${readStandardTerms(license)}` };
}

function readPackageEntry(directory: string): Entry {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find((file) => /^licen[cs]e(\.\w+)?$/i.test(file));
  return fileName
    ? { name, license, text: readLicenseText(path.join(directory, fileName)) }
    : createEntry(name, license, `Copyright (c) the authors of ${name}`);
}

function readFontEntry(name: string, packageName: string): Entry {
  const text = readLicenseText(`node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`);
  return { name, license: 'OFL-1.1', text };
}

function readLibraryEntries(exportDirectory: string): Entry[] {
  const sourcePaths: string[] = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8')).sources);
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...sourcePaths.flatMap((sourcePath) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN) ?? []),
  ]);
  const entries = [...directories]
    .filter((directory) => !/@expo-google-fonts|@mediapipe/.test(directory))
    .map(readPackageEntry);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  return [...entriesByName.values()].sort((first, second) => first.name.localeCompare(second.name));
}

function readGroups(exportDirectory: string): Record<string, Entry[]> {
  return {
    Fonts: [
      readFontEntry('Playfair Display', 'playfair-display'),
      readFontEntry('Montserrat', 'montserrat'),
      readFontEntry('Great Vibes', 'great-vibes'),
    ],
    'Stickers and photos': [
      createEntry('Fluent Emoji', 'MIT', 'Copyright (c) Microsoft Corporation.'),
      createEntry(
        'Doodle Icons',
        'MIT',
        'Drawn by Khushmeen Sidhu and packaged by Srivatsa Rampalli.'
      ),
      { ...readPackageEntry('node_modules/coolshapes-react'), name: 'Coolshapes' },
      {
        name: 'Start screen photos',
        license: 'CC0-1.0',
        text: 'By Brooke Cagle and photographers on StockSnap, who dedicated them to the public domain under CC0 1.0.',
      },
    ],
    'Face detection on Android': [
      createEntry('BlazeFace model', 'Apache-2.0', 'From MediaPipe, by Google.'),
      createEntry('LiteRT', 'Apache-2.0', 'By Google.'),
    ],
    Libraries: [
      createEntry('Hermes', 'MIT', 'Copyright (c) Meta Platforms, Inc. and affiliates.'),
      {
        name: 'Skia',
        license: 'BSD-3-Clause',
        text: readLicenseText('node_modules/canvaskit-wasm/LICENSE'),
      },
      ...readLibraryEntries(exportDirectory),
    ],
  };
}

function writeLicenses(exportDirectory: string): void {
  const entriesByTitle = readGroups(exportDirectory);
  const texts = [
    ...new Set(
      Object.values(entriesByTitle)
        .flat()
        .map(({ text }) => text)
    ),
  ];
  const groups = Object.entries(entriesByTitle).map(([title, entries]) => ({
    title,
    entries: entries.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) })),
  }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ groups, texts }, null, 2)}\n`);
}

writeLicenses(process.argv[2]);
