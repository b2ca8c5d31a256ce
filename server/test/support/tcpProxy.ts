import { once } from 'node:events';
import {
  type AddressInfo,
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';

/** Starts a loopback proxy to `target` that can drop and refuse connections like a restarting server. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let isAccepting = true;

  const server = createServer(client => {
    if (!isAccepting) return client.destroy();
    const upstream = connect(target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(source);
      source.on('error', () => destination.destroy());
      source.pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    disconnect() {
      isAccepting = false;
      sockets.forEach(socket => socket.destroy());
    },
    reconnect() {
      isAccepting = true;
    },
    close: () => server.close(),
  };
}
