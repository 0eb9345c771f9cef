import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createProxyServer } from 'httpxy';

/**
 * One browser's only way to the server. Playwright's offline mode is an emulation inside pages;
 * cutting this also cuts off workers, the service worker and requests already under way.
 */
export class Connection {
  isCut = false;
  private readonly proxy = createProxyServer();
  private readonly http = createServer((request, response) => {
    // A proxy is asked for whole URLs.
    if (this.isCut || !request.url?.startsWith(`${this.serverUrl}/`)) return response.destroy();
    request.url = request.url.slice(this.serverUrl.length);
    return this.proxy.web(request, response, { target: this.serverUrl }).catch(() => response.destroy());
  });

  constructor(private readonly serverUrl: string) {}

  get browserProxy() {
    // Chromium goes round a proxy for localhost unless told not to.
    return { server: `http://127.0.0.1:${(this.http.address() as AddressInfo).port}`, bypass: '<-loopback>' };
  }

  async start() {
    await once(this.http.listen(0, '127.0.0.1'), 'listening');
  }

  cut() {
    this.isCut = true;
    this.http.closeAllConnections();
  }

  restore() {
    this.isCut = false;
  }

  stop() {
    this.cut();
    this.http.close();
  }
}
