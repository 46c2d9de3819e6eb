// Fails unless ios/ and android/ hold what the app config generates.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, PLATFORMS, type Platform, runPrebuild } from './commands';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

/** Removes what varies between runs: object ids, and the distance to node_modules. */
function normalizeXcodeProject(project: string): string {
  return project
    .replace(/\b[0-9A-F]{24}\b/g, 'ID')
    .replace(/"\.\.\/[^"\n]*node_modules\//g, '"node_modules/');
}

function readComparableContent(filePath: string): string | null {
  if (!existsSync(filePath)) {
    return null;
  }
  const content = readFileSync(filePath, 'latin1');
  return filePath.endsWith('.pbxproj') ? normalizeXcodeProject(content) : content;
}

/** Omits Xcode's workspace state, which ios/.gitignore keeps out of the repository. */
function listGeneratedFiles(projectDirectory: string, platform: Platform): string[] {
  return readdirSync(path.join(projectDirectory, platform), { recursive: true, encoding: 'utf8' })
    .map((entry) => path.join(platform, entry))
    .filter((entry) => statSync(path.join(projectDirectory, entry)).isFile())
    .filter((filePath) => !filePath.includes('project.xcworkspace'));
}

const projectCopy = createTemporaryDirectory();
for (const input of PREBUILD_INPUTS) {
  cpSync(input, path.join(projectCopy, input), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(projectCopy, 'node_modules'), 'junction');
runPrebuild(projectCopy);

const generatedPaths = PLATFORMS.flatMap((platform) => listGeneratedFiles(projectCopy, platform));
const stalePaths = generatedPaths.filter(
  (filePath) =>
    readComparableContent(filePath) !== readComparableContent(path.join(projectCopy, filePath))
);

assert(
  stalePaths.length === 0,
  `run "npm run native:generate"; these files differ from the app config:\n${stalePaths.join('\n')}`
);
console.log(`Native projects: ${generatedPaths.length} files match the app config.`);
