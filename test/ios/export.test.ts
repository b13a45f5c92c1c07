import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { devDependencies } from '../../package.json';
import { runExpoCommand } from './runExpoCommand';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wine-journal-export-'));

function findOutputFiles(pattern: RegExp) {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(outputDirectory, filePath));
}

/** A source's path is relative to the project and starts with a slash. */
function findBundledSources(pattern: RegExp) {
  return findOutputFiles(/\.map$/)
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
    .filter((sourcePath) => pattern.test(sourcePath));
}

function listBundledPackages() {
  const packagePattern = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;
  const names = findBundledSources(packagePattern).map((source) => packagePattern.exec(source)![1]);
  return [...new Set(names)];
}

before(() => {
  runExpoCommand(['export', '--platform=ios', '--source-maps', `--output-dir=${outputDirectory}`]);
});

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

test('the export compiles to Hermes bytecode', () => {
  const [bundlePath] = findOutputFiles(/\.hbc$/);

  assert.equal(readFileSync(bundlePath).readBigUInt64LE(), HERMES_MAGIC_NUMBER);
});

test('the bundle holds the device services', () => {
  assert.deepEqual(findBundledSources(/createDeviceServices/), [
    '/src/platform/createDeviceServices.ts',
  ]);
});

test('the bundle holds nothing from dev or test', () => {
  assert.deepEqual(findBundledSources(/^\/(dev|test)\/|\.test\.tsx?$/), []);
});

test('the bundle holds nothing from the server, scripts or benchmarks', () => {
  assert.deepEqual(findBundledSources(/^\/(server|scripts|bench)\//), []);
});

test('the bundle holds the native database package', () => {
  assert.ok(listBundledPackages().includes('expo-sqlite'));
});

test("the bundle holds none of the preview's packages or any other development dependency", () => {
  const bundledDevDependencies = listBundledPackages().filter((name) => name in devDependencies);

  assert.deepEqual(bundledDevDependencies, []);
});
