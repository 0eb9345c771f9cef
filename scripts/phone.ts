// The server and Metro on the local network, for a phone's development build.
import { createRequire } from 'node:module';
import getPort from 'get-port';
import { renderUnicodeCompact } from 'uqr';
import { runTogether, watchedServer } from './live-programs';
import { expo, stopWithParent } from './programs';

// The package can be required but not imported.
const { lanNetwork }: typeof import('lan-network') = createRequire(import.meta.url)('lan-network');

stopWithParent();

async function localAddress(): Promise<string> {
  const { address, internal } = await lanNetwork({ noProbe: true, noDhcp: true });
  if (!internal) return address;
  console.error('This computer is on no network. Join the phone’s Wi-Fi, or set HOST to this computer’s address.');
  process.exit(1);
}

const host = process.env.HOST || (await localAddress());
const port = Number(process.env.PORT ?? 3000) || (await getPort());
const metroPort = await getPort({ port: 8081 });
const server = `http://${host}:${port}`;
const link = `exp+rollbook://expo-development-client/?url=${encodeURIComponent(`http://${host}:${metroPort}`)}`;

console.log(`${renderUnicodeCompact(link, { border: 2 })}
Scan this with a phone that has the development build and is on this network.
It opens ${link}
The app will use ${server}. If the phone cannot reach that address, set HOST to another of this computer's.
`);

const metro = expo('start', '--dev-client', '--port', String(metroPort));
await runTogether([
  watchedServer({ HOST: host, PORT: String(port), PUBLIC_URL: server }),
  { ...metro, env: { ...metro.env, EXPO_PUBLIC_SERVER_URL: server, REACT_NATIVE_PACKAGER_HOSTNAME: host } },
]);
