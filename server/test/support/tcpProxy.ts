import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Puts a proxy in front of the test database, so that a test can interrupt the connection. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isDroppingData = false;

  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => isDroppingData || destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer((client) => {
    const upstream = connect(target);
    forward(client, upstream);
    forward(upstream, client);
  });
  const listen = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  /** Closes every connection and refuses new ones, as a stopped PostgreSQL does. */
  function stop() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stop);

  return {
    url: url.href,
    stop,
    restart: () => listen(port),
    /** Keeps connections open but delivers nothing, as a network partition does. */
    setDroppingData: (isDropping: boolean) => (isDroppingData = isDropping),
  };
}
