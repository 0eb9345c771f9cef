import { type BrowserContext, chromium, expect, type Page } from '@playwright/test';
import { Connection } from './connection';

export type BrowserOptions = Parameters<typeof chromium.launchPersistentContext>[1];

/** Installing the service worker is a sixth of a test's work, so the app's call for it waits until a test needs it. */
function holdBackServiceWorker() {
  const container = navigator.serviceWorker;
  if (!container || location.protocol !== 'http:' || localStorage.keepsApp) return;
  const needed = new Promise((resolve) => window.addEventListener('keepapp', resolve));
  const register = container.register.bind(container);
  container.register = (...request) => needed.then(() => register(...request));
}

/** A browser with a profile on disk, which can lose its connection, be closed and be opened again. */
export class Device {
  /** Uncaught errors, breaches of the Content Security Policy and calls to another host. Any of them fails the test. */
  readonly faults: string[] = [];
  /** A new page after each `open`. */
  page!: Page;
  private context?: BrowserContext;
  private readonly connection: Connection;

  constructor(
    private readonly profileDir: string,
    private readonly serverUrl: string,
    private readonly options: BrowserOptions,
  ) {
    this.connection = new Connection(serverUrl);
  }

  async start() {
    await this.connection.start();
    await this.open();
  }

  async stop() {
    await this.close();
    this.connection.stop();
  }

  async open(path = '/') {
    const context = await chromium.launchPersistentContext(this.profileDir, {
      ...this.options,
      baseURL: this.serverUrl,
      proxy: this.connection.browserProxy,
      offline: this.connection.isCut,
    });
    this.context = context;
    await context.addInitScript(holdBackServiceWorker);
    context.on('weberror', (fault) => this.faults.push(fault.error().stack ?? fault.error().message));
    context.on('console', (message) => {
      if (/Content.Security.Policy/i.test(message.text())) this.faults.push(message.text());
    });
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== this.serverUrl) this.faults.push(`The app called ${origin}`);
    });
    this.page = context.pages()[0] ?? (await context.newPage());
    await this.page.goto(path);
  }

  async close() {
    await this.context?.close();
    this.context = undefined;
  }

  /** Lets the app fetch itself for use offline, and waits until it has. */
  async keepApp() {
    await this.page.evaluate(() => {
      localStorage.keepsApp = 'yes';
      window.dispatchEvent(new Event('keepapp'));
    });
    const state = () =>
      this.page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.active?.state);
    await expect.poll(state, 'the service worker has the app').toBe('activated');
  }

  async goOffline() {
    await this.keepApp();
    this.connection.cut();
    await this.context?.setOffline(true);
  }

  async goOnline() {
    this.connection.restore();
    await this.context?.setOffline(false);
  }
}
