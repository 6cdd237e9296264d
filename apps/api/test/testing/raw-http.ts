import { connect } from 'node:net';

type Headers = Record<string, string | number>;

/** A request's first line and headers, as they go over the wire. */
export function formatHead(methodAndPath: string, headers: Headers = {}) {
  const lines = Object.entries({ host: 'localhost', ...headers }).map(pair => pair.join(': '));
  return [`${methodAndPath} HTTP/1.1`, ...lines, '', ''].join('\r\n');
}

/** A bare connection, for what an HTTP client will not do: pipeline, stall or hang up. */
export function openConnection(address: string, ...parts: (string | Buffer)[]) {
  const { hostname, port } = new URL(address);
  // The server may reset a connection that misbehaves.
  const socket = connect(Number(port), hostname).on('error', () => undefined);
  for (const part of parts) socket.write(part);
  return socket;
}

/** A form as the head and body of a `POST /kyc`. */
export async function encodeUpload(form: FormData) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const type = encoded.headers.get('content-type') ?? '';
  const head = (token: string) =>
    formatHead('POST /kyc', {
      authorization: `Bearer ${token}`,
      'content-type': type,
      'content-length': body.length,
    });
  return { head, type, body };
}
