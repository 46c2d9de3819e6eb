import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type ConfigPlugin, withXcodeProject, type XcodeProject } from 'expo/config-plugins';

const TARGET_NAME = 'expo-sharing-extension';

function setDisplayName(iosDirectory: string, displayName: string): void {
  const plistPath = path.join(iosDirectory, TARGET_NAME, 'Info.plist');
  const plist = readFileSync(plistPath, 'utf8');
  writeFileSync(plistPath, plist.replaceAll('$(PRODUCT_NAME)', displayName));
}

/** Expo's own helper finds a build phase by its comment, which expo-sharing mislabels. */
function addExtensionResource(project: XcodeProject, fileName: string): void {
  const { PBXBuildFile, PBXFileReference, PBXResourcesBuildPhase } = project.hash.project.objects;
  const fileRef = Object.keys(PBXFileReference).find((id) =>
    PBXFileReference[id].path?.includes(fileName)
  );
  const phaseReferences: { value: string }[] = project.pbxTargetByName(TARGET_NAME).buildPhases;
  const resourcesPhase = phaseReferences
    .map(({ value }) => PBXResourcesBuildPhase[value])
    .find(Boolean);
  if (!fileRef || !resourcesPhase) {
    throw new Error(`cannot add fileName ${fileName} to the resources of target ${TARGET_NAME}`);
  }

  const buildFileId = project.generateUuid();
  PBXBuildFile[buildFileId] = { isa: 'PBXBuildFile', fileRef };
  resourcesPhase.files.push({ value: buildFileId, comment: `${fileName} in Resources` });
}

/** Gives the share extension that expo-sharing generates the app's name and privacy manifest. */
const withShareExtensionMetadata: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    setDisplayName(projectConfig.modRequest.platformProjectRoot, config.name);
    addExtensionResource(projectConfig.modResults, 'PrivacyInfo.xcprivacy');
    return projectConfig;
  });

export default withShareExtensionMetadata;
