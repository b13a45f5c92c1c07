import type { Browser } from 'playwright-core';
import type { PreviewPage } from '../browser/PreviewPage';

export interface SceneContext {
  app: PreviewPage;
  browser: Browser;
  saveScreenshot: (name: string) => Promise<void>;
}

/** A walk through part of the app. Each file in `scenes/` exports an array named `scenes`. */
export interface Scene {
  path: '/' | '/?sample' | '/?sample=overflow';
  runScene: (context: SceneContext) => Promise<void>;
}
