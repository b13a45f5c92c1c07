import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

interface ObjectReference {
  value: string;
  comment: string;
}

/** The methods in use of the `xcode` package's project, which has no types. */
interface XcodeProject {
  findTargetKey: (name: string) => string | null;
  pbxTargetByName: (name: string) => { buildPhases: ObjectReference[] };
  pbxGroupByName: (name: string | undefined) => { children: ObjectReference[] };
  pbxBuildFileSection: () => Record<string, unknown>;
  generateUuid: () => string;
  addBuildPhase: (
    filePaths: string[],
    type: string,
    name: string,
    targetId: string,
  ) => { buildPhase: { files: ObjectReference[] } };
}

/**
 * Copies the app's privacy manifest into the widget extension, which is a separate executable and
 * reads `UserDefaults`. Remove this once expo-widgets ships a manifest.
 */
const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    const targetId = project.findTargetKey(WIDGET_TARGET_NAME);
    const manifest = project
      .pbxGroupByName(modConfig.modRequest.projectName)
      .children.find((child) => child.comment === MANIFEST_NAME);
    if (!targetId || !manifest) {
      throw new Error(`The Xcode project lacks ${WIDGET_TARGET_NAME} or ${MANIFEST_NAME}.`);
    }

    // Prebuild can run again on a project that already has the phase.
    const { buildPhases } = project.pbxTargetByName(WIDGET_TARGET_NAME);
    if (buildPhases.some((phase) => phase.comment === 'Resources')) return modConfig;

    const buildFiles = project.pbxBuildFileSection();
    const buildFileId = project.generateUuid();
    const comment = `${MANIFEST_NAME} in Resources`;
    buildFiles[buildFileId] = { isa: 'PBXBuildFile', fileRef: manifest.value };
    buildFiles[`${buildFileId}_comment`] = comment;
    project
      .addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId)
      .buildPhase.files.push({ value: buildFileId, comment });
    return modConfig;
  });

export default withWidgetPrivacyManifest;
