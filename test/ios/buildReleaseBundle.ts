import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCommand } from './runExpoCommand';

/** Returns the JavaScript that a release build would compile for `entryPath`. */
export function buildReleaseBundle(entryPath: string) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wine-journal-bundle-'));
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  try {
    runExpoCommand([
      'export:embed',
      '--platform=ios',
      '--dev=false',
      `--entry-file=${entryPath}`,
      `--bundle-output=${bundlePath}`,
    ]);
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
