// Usage: npm run screenshots -- [--variant light-393] [NAME...], where NAME selects scenes/NAME.ts.
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { launchChromium } from '../browser/launchChromium';
import { PreviewPage } from '../browser/PreviewPage';
import { startPreviewServer } from '../browser/startPreviewServer';
import type { Scene } from './scene';

const VARIANTS: Record<string, BrowserContextOptions> = {
  'light-393': { colorScheme: 'light', viewport: { width: 393, height: 852 } },
  'dark-393': { colorScheme: 'dark', viewport: { width: 393, height: 852 } },
  'light-375': { colorScheme: 'light', viewport: { width: 375, height: 667 } },
  'dark-375': { colorScheme: 'dark', viewport: { width: 375, height: 667 } },
};

/** Lets scrolling end and images decode. */
const RENDER_DELAY_MS = 400;

async function captureScene(
  browser: Browser,
  url: string,
  scene: Scene,
  variant: string,
): Promise<void> {
  const options = { ...VARIANTS[variant], deviceScaleFactor: 2 };
  const app = await PreviewPage.open(browser, url + scene.path, options);

  async function saveScreenshot(name: string): Promise<void> {
    await app.page.waitForTimeout(RENDER_DELAY_MS);
    await app.page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }

  try {
    await scene.runScene({ app, browser, saveScreenshot });
  } finally {
    for (const error of app.errors) console.error(`Page error: ${error}`);
    await app.page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) } },
  });
  const allNames = readdirSync('dev/screenshots/scenes').map((name) => basename(name, '.ts'));
  const browser = await launchChromium();
  const server = await startPreviewServer();
  try {
    for (const name of positionals.length > 0 ? positionals : allNames) {
      console.log(`Capturing ${name}`);
      const { scenes } = (await import(`./scenes/${name}.ts`)) as { scenes: Scene[] };
      for (const scene of scenes) {
        await Promise.all(
          values.variant.map((variant) => captureScene(browser, server.url, scene, variant)),
        );
      }
    }
  } finally {
    server.stopServer();
    await browser.close();
  }
}

void captureScreenshots();
