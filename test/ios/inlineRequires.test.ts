import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { runExpoCommand } from './runExpoCommand';

/** arktype creates this global when it loads. */
const ARKTYPE_GLOBAL_NAME = '$ark';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wine-journal-bundle-'));

function buildReleaseBundle(entryPath: string) {
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  runExpoCommand([
    'export:embed',
    '--platform=ios',
    '--dev=false',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
  ]);
  return readFileSync(bundlePath, 'utf8');
}

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

test('loading the moment commands in a release bundle does not load arktype', () => {
  const bundle = buildReleaseBundle('src/store/commands/moments.ts');
  const globals = {};

  runInNewContext(bundle, globals);

  assert.ok(bundle.includes(ARKTYPE_GLOBAL_NAME), 'The bundle must contain arktype');
  assert.equal(ARKTYPE_GLOBAL_NAME in globals, false);
});
