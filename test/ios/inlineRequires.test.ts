import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { buildReleaseBundle } from './buildReleaseBundle';

/** arktype creates this global when it loads. */
const ARKTYPE_GLOBAL_NAME = '$ark';

test('loading the moment commands in a release bundle does not load arktype', () => {
  const bundle = buildReleaseBundle('src/store/commands/moments.ts');
  const globals = {};

  runInNewContext(bundle, globals);

  assert.ok(bundle.includes(ARKTYPE_GLOBAL_NAME), 'The bundle must contain arktype');
  assert.equal(ARKTYPE_GLOBAL_NAME in globals, false);
});
