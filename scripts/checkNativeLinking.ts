// Fails unless autolinking finds every native package, and codegen accepts each one's spec.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { createTemporaryDirectory, PLATFORMS, type Platform, runNode } from './commands';

function runAutolinking(command: string, platform: Platform): string {
  return runNode([
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ]);
}

function getLinkedPackageNames(platform: Platform): string[] {
  const expoModules: { packageName: string }[] = JSON.parse(
    runAutolinking('resolve', platform)
  ).modules;
  const reactNativeConfig = JSON.parse(runAutolinking('react-native-config', platform));
  return [
    ...expoModules.map((module) => module.packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ];
}

function getGeneratedFileNames(platform: Platform): string[] {
  const outputDirectory = createTemporaryDirectory();
  const script = require.resolve('react-native/scripts/generate-codegen-artifacts.js');
  runNode([script, '--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map((entry) =>
    path.basename(entry)
  );
}

function getSpecName(packageName: string): string | undefined {
  const manifest = readFileSync(`node_modules/${packageName}/package.json`, 'utf8');
  return JSON.parse(manifest).codegenConfig?.name;
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return directoryNames.some((name) => existsSync(`node_modules/${packageName}/${name}`));
}

const localModuleNames = readdirSync('modules').filter((name) => !name.startsWith('.'));

for (const platform of PLATFORMS) {
  const nativeDependencies = Object.keys(dependencies).filter((name) =>
    hasNativeCode(name, platform)
  );
  const packageNames = [...nativeDependencies, ...localModuleNames];
  const specNames = nativeDependencies.flatMap((name) => getSpecName(name) ?? []);

  const linkedNames = getLinkedPackageNames(platform);
  const unlinkedNames = packageNames.filter((name) => !linkedNames.includes(name));
  assert(unlinkedNames.length === 0, `${platform} autolinking misses packages ${unlinkedNames}`);

  const fileNames = getGeneratedFileNames(platform);
  const missingSpecNames = specNames.filter(
    (name) => !fileNames.some((fileName) => fileName.startsWith(name))
  );
  assert(missingSpecNames.length === 0, `${platform} codegen misses specs ${missingSpecNames}`);

  console.log(
    `${platform}: ${packageNames.length} packages linked, ${specNames.length} specs generated.`
  );
}
