import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

interface Cut {
  marker: string;
  /** `request` loses the message itself. `reply` delivers it, and loses only the answer. */
  loses: 'request' | 'reply';
  done(): void;
}

/** Relays loopback connections, and breaks one on request just as a given message passes. */
export async function cuttingProxy(targetPort: () => number) {
  const sockets = new Set<Socket>();
  const silenced = new WeakSet<Socket>();
  let armed: Cut | undefined;

  const server = createServer({ noDelay: true }, near => {
    const far = connect({ host: '127.0.0.1', port: targetPort(), noDelay: true });
    let awaitingReply = false;
    let cut: Cut | undefined;
    const sever = () => {
      for (const socket of [near, far]) sockets.delete(socket.destroy());
      cut?.done();
    };
    for (const socket of [near, far]) sockets.add(socket.on('error', sever).on('close', sever));

    near.on('data', chunk => {
      if (silenced.has(near)) return;
      if (armed && chunk.includes(armed.marker)) {
        [cut, armed] = [armed, undefined];
        if (cut.loses === 'request') return sever();
        awaitingReply = true;
      }
      far.write(chunk);
    });
    far.on('data', chunk => (awaitingReply ? sever() : near.write(chunk)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** Resolves once a connection has been broken. */
    cut: (marker: string, loses: Cut['loses']) =>
      new Promise<void>(done => (armed = { marker, loses, done })),
    /** Those open now swallow whatever is sent, as after a failover. New ones work. */
    silence: () => sockets.forEach(socket => silenced.add(socket)),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
