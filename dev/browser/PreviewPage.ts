import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import type { PreviewServices } from '../preview/createPreviewServices';

/** The first load waits for Metro to bundle the app. */
const LOAD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;
/** An inactive tab stays rendered behind the active one. */
const EXPOSED_ELEMENT = ':visible:not([aria-hidden=true] *)';

export interface UploadedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Drives the preview as a user would, by the labels of its controls. */
export class PreviewPage {
  /** Uncaught exceptions and `console.error` calls. */
  readonly errors: string[] = [];
  readonly requestedUrls: string[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && this.errors.push(message.text()));
    page.context().on('request', (request) => this.requestedUrls.push(request.url()));
  }

  /** Opens `url` with empty storage, as on a fresh install. */
  static async open(
    browser: Browser,
    url: string,
    options: BrowserContextOptions = {},
  ): Promise<PreviewPage> {
    const page = await browser.newPage({
      viewport: { width: 393, height: 852 },
      locale: 'en-US',
      ...options,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // tsx wraps named functions in a __name helper, also those that `page.evaluate` serializes.
    await page.addInitScript('globalThis.__name = (value) => value');
    // A source edit during a run must not reload the page.
    await page.routeWebSocket('**/hot', () => undefined);
    const preview = new PreviewPage(page);
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    await preview.getControl('Add moment').waitFor();
    return preview;
  }

  /** With several matches, returns the last: dialogs and later screens come last in the document. */
  getControl(label: string | RegExp): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator(EXPOSED_ELEMENT))
      .last();
  }

  async pressControl(label: string | RegExp): Promise<void> {
    await this.getControl(label).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label).fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).and(this.page.locator(EXPOSED_ELEMENT)).first().waitFor();
  }

  /** `rowIndex` counts from the top of the screen: recycled rows are out of document order. */
  async openMoment(rowIndex: number): Promise<void> {
    const rows = this.page.getByTestId('moment-row').and(this.page.locator(EXPOSED_ELEMENT));
    await rows.nth(rowIndex).waitFor();
    const tops = await rows.evaluateAll((elements) =>
      elements.map((element) => element.getBoundingClientRect().top),
    );
    const sortedTops = [...tops].sort((first, second) => first - second);
    await rows.nth(tops.indexOf(sortedTops[rowIndex]!)).click();
  }

  /** Presses the control that opens a picker, and chooses `file` in it. */
  async chooseFile(label: string | RegExp, file: UploadedFile | string): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressControl(label),
    ]);
    await chooser.setFiles(file);
  }

  async scrollDown(distance: number): Promise<void> {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, distance);
  }

  /** Runs `configure` in the page. It is serialized, so it cannot use outer variables. */
  async configureServices(configure: (services: PreviewServices) => unknown): Promise<void> {
    const services = await this.page.evaluateHandle<PreviewServices>('window.services');
    await services.evaluate(configure);
  }
}
