import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import appConfig from '../../app.config';
import { version } from '../../package.json';
import { getLinkUrl } from '../../src/domain/deepLinks';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/colors';
import { prebuildProject } from './prebuildProject';

const APP_TARGET = 'WineJournal';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const BUNDLE_IDENTIFIER = appConfig.ios!.bundleIdentifier;
const APP_GROUPS = { 'com.apple.security.application-groups': [`group.${BUNDLE_IDENTIFIER}`] };
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const iosDirectory = prebuildProject();
const project = IOSConfig.XcodeUtils.getPbxproj(path.dirname(iosDirectory));
const projectObjects = project.hash.project.objects;
const infoPlist = readPlist(`${APP_TARGET}/Info.plist`);

function readFile(filePath: string) {
  return readFileSync(path.join(iosDirectory, filePath));
}

function readPlist(filePath: string) {
  // The parser's objects have no prototype, which a strict comparison would report.
  return structuredClone(plist.parse(readFile(filePath).toString()));
}

function readAssetCatalog(name: string) {
  return JSON.parse(readFile(`${APP_TARGET}/Images.xcassets/${name}/Contents.json`).toString());
}

/** Returns the build phases of `targetName` that are of `phaseType`. */
function findBuildPhases(targetName: string, phaseType: string) {
  return project
    .pbxTargetByName(targetName)
    .buildPhases.flatMap(({ value }) => projectObjects[phaseType][value] ?? []);
}

function listPhaseFileNames(targetName: string, phaseType: string) {
  return findBuildPhases(targetName, phaseType)
    .flatMap((phase) => phase.files)
    .map((file) => file.comment.split(' in ')[0]);
}

test("the app registers its links' URL scheme", () => {
  const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

  assert.ok(schemes.includes(getLinkUrl('capture').split(':')[0]));
});

test('the app is entitled to iCloud Documents and its App Group, and nothing else', () => {
  assert.deepEqual(readPlist(`${APP_TARGET}/${APP_TARGET}.entitlements`), {
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': [`iCloud.${BUNDLE_IDENTIFIER}`],
    'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${BUNDLE_IDENTIFIER}`],
    'com.apple.developer.icloud-container-environment': 'Production',
    ...APP_GROUPS,
  });
});

test('the widget is entitled to the App Group only', () => {
  assert.deepEqual(readPlist(`${WIDGET_TARGET}/${WIDGET_TARGET}.entitlements`), APP_GROUPS);
});

test('the app describes only the permissions that it or the development client uses', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("a release build strips the development client's local network permission", () => {
  const scripts = findBuildPhases(APP_TARGET, 'PBXShellScriptBuildPhase');

  assert.ok(scripts.some(({ name }) => name.includes('Strip Local Network Keys for Release')));
  // The script keeps any other description.
  assert.match(infoPlist.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
});

test('view controllers own the status bar, as the statusBarStyle option requires', () => {
  assert.equal(infoPlist.UIViewControllerBasedStatusBarAppearance, true);
});

test('the Face ID permission says what it is for', () => {
  assert.equal(infoPlist.NSFaceIDUsageDescription, 'Unlock your journal with Face ID.');
});

for (const key of [
  'NSSupportsLiveActivities',
  'NSUbiquitousContainers',
  'UIBackgroundModes',
  'UIFileSharingEnabled',
]) {
  test(`the app does not declare ${key}`, () => {
    assert.equal(infoPlist[key], undefined);
  });
}

test('the privacy manifest declares no tracking and no collected data', () => {
  const manifest = readPlist(`${APP_TARGET}/PrivacyInfo.xcprivacy`);

  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
});

test('the privacy manifest lists the required-reason APIs of the libraries', () => {
  const { NSPrivacyAccessedAPITypes } = readPlist(`${APP_TARGET}/PrivacyInfo.xcprivacy`);

  assert.deepEqual(NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType).sort(), [
    'NSPrivacyAccessedAPICategoryDiskSpace',
    'NSPrivacyAccessedAPICategoryFileTimestamp',
    'NSPrivacyAccessedAPICategorySystemBootTime',
    'NSPrivacyAccessedAPICategoryUserDefaults',
  ]);
});

for (const targetName of [APP_TARGET, WIDGET_TARGET]) {
  test(`${targetName} has the version in package.json`, () => {
    assert.equal(readPlist(`${targetName}/Info.plist`).CFBundleShortVersionString, version);
  });

  test(`${targetName} ships the privacy manifest`, () => {
    const resourceNames = listPhaseFileNames(targetName, 'PBXResourcesBuildPhase');

    assert.ok(resourceNames.includes('PrivacyInfo.xcprivacy'));
  });

  test(`the Podfile has a target for ${targetName}`, () => {
    assert.match(readFile('Podfile').toString(), new RegExp(`^target ['"]${targetName}['"]`, 'm'));
  });
}

test('the Podfile has one post_install hook, as CocoaPods requires', () => {
  assert.equal(
    readFile('Podfile')
      .toString()
      .match(/post_install do/g)?.length,
    1,
  );
});

test('the app embeds the widget extension', () => {
  const embeddedNames = listPhaseFileNames(APP_TARGET, 'PBXCopyFilesBuildPhase');

  assert.deepEqual(embeddedNames, [`${WIDGET_TARGET}.appex`]);
});

test('the widget is offered only in a size that supports two links', () => {
  const source = readFile(`${WIDGET_TARGET}/QuickActionsWidget.swift`).toString();

  assert.ok(source.includes('.supportedFamilies([.systemMedium])'));
});

test('the app target compiles the intents', () => {
  const directoryPaths = project
    .pbxTargetByName(APP_TARGET)
    .fileSystemSynchronizedGroups.map(
      ({ value }) => projectObjects.PBXFileSystemSynchronizedRootGroup[value].path,
    );

  assert.deepEqual(directoryPaths, ['../app-intents']);
});

test('the icon has a light, a dark and a tinted appearance', () => {
  const { images } = readAssetCatalog('AppIcon.appiconset');

  const appearances = images.map((image) => image.appearances?.[0].value ?? 'light');

  assert.deepEqual(appearances, ['light', 'dark', 'tinted']);
});

test('the light icon has no alpha channel', () => {
  const [{ filename }] = readAssetCatalog('AppIcon.appiconset').images;

  const icon = readFile(`${APP_TARGET}/Images.xcassets/AppIcon.appiconset/${filename}`);

  assert.equal(icon[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB);
});

test("the splash screen has the app's light and dark background colors", () => {
  const { colors } = readAssetCatalog('SplashScreenBackground.colorset');

  const hexColors = colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    const bytes = Buffer.from([red, green, blue].map((component) => Math.round(component * 255)));
    return `#${bytes.toString('hex').toUpperCase()}`;
  });

  assert.deepEqual(hexColors, [LIGHT_COLORS.background, DARK_COLORS.background]);
});
