import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';

export interface Relay {
  /** The same database, through the relay. */
  databaseUrl: string;
  /** Drops every connection without a word, and refuses new ones. */
  cut(): Promise<void>;
  mend(): Promise<void>;
}

/** A loopback port in front of the test cluster's socket, so that one server alone can lose its database. */
export async function startRelay(databaseUrl: string): Promise<Relay> {
  const url = new URL(databaseUrl);
  const clusterSocket = join(String(url.searchParams.get('host')), `.s.PGSQL.${url.port}`);
  const sockets = new Set<Socket>();
  const relay = createServer((near) => {
    const far = connect(clusterSocket);
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket
        .on('error', () => {})
        .on('close', () => {
          sockets.delete(socket);
          near.destroy();
          far.destroy();
        });
    }
    near.pipe(far).pipe(near);
  });
  const listen = (port: number): Promise<unknown> => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = relay.address() as AddressInfo;
  return {
    databaseUrl: `postgres://${url.username}@127.0.0.1:${port}${url.pathname}`,
    async cut(): Promise<void> {
      const closed = once(relay.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    mend: async () => void (await listen(port)),
  };
}
