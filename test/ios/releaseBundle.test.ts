// Jest and the preview use neither inlined requires, Expo's streams, nor the libraries' native builds.
import assert from 'node:assert/strict';
import nodeCrypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runInThisContext } from 'node:vm';
import { createSqlJsDatabase } from '../../dev/stand-ins/sqlJsDatabase';
import { createCryptoAdapter } from '../../src/platform/createCryptoAdapter';
import { buildReleaseBundle } from './buildReleaseBundle';

/** Node has these, and Hermes does not. */
const NODE_ONLY_PROPERTIES = [
  [globalThis, 'Buffer'],
  [globalThis, 'crypto'],
  [globalThis, 'WebAssembly'],
  [Array.prototype, 'toSorted'],
  [Intl, 'ListFormat'],
  [Intl, 'PluralRules'],
  [Intl, 'RelativeTimeFormat'],
  [Intl, 'Segmenter'],
] as const;

const bundle = buildReleaseBundle('test/ios/releaseScenarios.ts');

/** Loads the bundle again, so that each scenario is the first to require its modules. */
async function runScenario(name: string, ...scenarioArguments: unknown[]) {
  const descriptors = NODE_ONLY_PROPERTIES.map(([owner, key]) =>
    Object.getOwnPropertyDescriptor(owner, key),
  );
  for (const [owner, key] of NODE_ONLY_PROPERTIES) delete owner[key];
  try {
    // @exodus/bytes selects its implementation by this global.
    globalThis.HermesInternal = {};
    runInThisContext(bundle);
    return await globalThis.releaseScenarios[name](...scenarioArguments);
  } finally {
    NODE_ONLY_PROPERTIES.forEach(([owner, key], index) =>
      Object.defineProperty(owner, key, descriptors[index]),
    );
  }
}

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/format-1', fileName)));
}

for (const [description, password] of [
  ['a plain', undefined],
  ['an encrypted', 'correct horse'],
]) {
  test(`the release bundle writes and reads ${description} backup`, async () => {
    const services = {
      crypto: createCryptoAdapter(() => nodeCrypto),
      database: await createSqlJsDatabase(),
      random: { getRandomBytes: nodeCrypto.randomBytes },
    };

    const manifest = await runScenario(
      'copyBackup',
      services,
      readFixture('plain.winejournal'),
      password,
    );

    assert.equal(manifest.photoIds.length, 2);
  });
}

for (const [encoding, byteOrderMark] of [
  ['utf8', ''],
  ['latin1', ''],
  ['utf16le', '\uFEFF'],
] as const) {
  test(`the release bundle imports a spreadsheet in ${encoding}`, async () => {
    const text = `${byteOrderMark}Name,Note\nChâteau Rosé,The best of the evening\n`;

    const names = await runScenario(
      'listImportedNames',
      new Uint8Array(Buffer.from(text, encoding)),
    );

    assert.deepEqual(names, ['Château Rosé']);
  });
}

test('the release bundle accepts a changeset', async () => {
  const changeset = await runScenario('decodeChangeset', readFixture('changeset.json'));

  assert.equal(changeset.kind, 'valid');
});

test('the release bundle rejects a moment without a name', async () => {
  assert.deepEqual(await runScenario('listInvalidFields', ''), ['name']);
});
