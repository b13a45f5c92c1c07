import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { getLinkUrl } from '../../src/domain/deepLinks';
import { PROJECT_DIRECTORY } from './runExpoCommand';

const INTENT_URLS = { LogDrinkIntent: getLinkUrl('capture'), ScanMenuIntent: getLinkUrl('scan') };

function readSwiftSource(typeName: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'app-intents', `${typeName}.swift`), 'utf8');
}

for (const [intentName, url] of Object.entries(INTENT_URLS)) {
  test(`${intentName} opens the app with ${url}`, () => {
    const source = readSwiftSource(intentName);

    assert.ok(source.includes('openAppWhenRun: Bool = true'));
    assert.ok(source.includes(`["url": .string("${url}")]`));
  });

  test(`${intentName} is an App Shortcut`, () => {
    assert.ok(readSwiftSource('AppShortcuts').includes(`intent: ${intentName}()`));
  });
}

test("every Siri phrase contains the app's name", () => {
  const phraseLists = readSwiftSource('AppShortcuts').match(/phrases: \[[^\]]*\]/g)!;

  const invalidPhrases = phraseLists
    .flatMap((phraseList) => phraseList.match(/"[^"]*"/g)!)
    .filter((phrase) => !phrase.includes('\\(.applicationName)'));

  assert.deepEqual(invalidPhrases, []);
});
