import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dependencies } from '../../package.json';
import { runPackageScript } from './runExpoCommand';

/** Runs a command that the Podfile runs. */
function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, `--platform=${platform}`, '--json']),
  );
}

test('autolinking finds both local modules', () => {
  const classNames = runAutolinking('resolve', 'apple')
    .modules.flatMap((linkedPackage) => linkedPackage.modules)
    .map((nativeModule) => nativeModule.class);

  assert.ok(classNames.includes('ICloudDocumentsModule'));
  assert.ok(classNames.includes('TextRecognitionModule'));
});

test('autolinking finds every React Native library', () => {
  const linkedPackages = runAutolinking('react-native-config', 'ios').dependencies;

  const unlinkedNames = Object.keys(dependencies)
    .filter((name) => /^@?react-native-/.test(name))
    .filter((name) => !(name in linkedPackages));

  assert.deepEqual(unlinkedNames, []);
});
