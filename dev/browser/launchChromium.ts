import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findOnPath(): string | undefined {
  return String(process.env.PATH)
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
}

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (executablePath === undefined) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({ executablePath });
}
