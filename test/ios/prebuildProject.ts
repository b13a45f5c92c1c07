import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { PROJECT_DIRECTORY, runExpoCommand } from './runExpoCommand';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'app-intents', 'assets', 'plugins'];

/** Generates `ios` in a temporary directory and returns its path. It is removed after the tests. */
export function prebuildProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'wine-journal-prebuild-'));
  after(() => rmSync(directory, { recursive: true, force: true }));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpoCommand(['prebuild', '--platform=ios', '--no-install'], directory);
  return path.join(directory, 'ios');
}
