// One address for the browser, as in production: the API goes to the server, and all else to Metro.
import { createServer } from 'node:http';
import { INTERFACE_PATH } from '@rollbook/server/http/served-paths';
import getPort from 'get-port';
import { createProxyServer, proxyUpgrade } from 'httpxy';
import { runTogether, watchedServer } from './live-programs';
import { expo, stopWithParent } from './programs';

stopWithParent();

const port = Number(process.env.PORT ?? 3000);
const address = `http://localhost:${port}`;
const [serverPort, metroPort] = [await getPort(), await getPort()];
const server = `http://127.0.0.1:${serverPort}`;
const metro = `http://localhost:${metroPort}`;

const proxy = createProxyServer();
const front = createServer((request, response) => {
  proxy.web(request, response, { target: INTERFACE_PATH.test(request.url ?? '') ? server : metro }).catch(() => {
    if (!response.headersSent) response.writeHead(503, { refresh: '1' });
    response.end('Rollbook is starting.');
  });
});
front.on('upgrade', (request, socket, head) => {
  proxyUpgrade(metro, request, socket, head).catch(() => socket.destroy());
});
front.on('error', (error) => {
  console.error(`Cannot listen on port ${port} (${error.message}). Set PORT to another.`);
  process.exit(1);
});

front.listen(port, '127.0.0.1', () => {
  console.log(`Open ${address}. Edits to the app and the server apply as you save.`);
  void runTogether([
    watchedServer({ HOST: '127.0.0.1', PORT: String(serverPort), PUBLIC_URL: address }),
    expo('start', '--port', String(metroPort)),
  ]);
});
