import type { AxiosAdapter } from 'axios';
import { request as nodeRequest } from 'node:http';
import { device } from './device';

type NetworkFault = 'requestLost' | 'replyLost' | Promise<unknown>;

/** The wire between the app and the real API. */
export const network = {
  /** Each call that the app made, as "POST /transfers". */
  calls: [] as string[],
  /** The fault for calls whose name matches. A promise holds the reply back until it resolves. */
  mishaps: new Map<RegExp, NetworkFault>(),
};

/** React Native's `XMLHttpRequest` and `fetch` have no native half under Jest. */
export const exchange = (
  method: string,
  url: string,
  headers: object,
  body?: string,
  signal?: any,
) =>
  new Promise<{ status: number; data: string }>((resolve, reject) => {
    const sending = nodeRequest(
      url,
      { method, headers: { ...headers }, agent: false },
      async reply => {
        const chunks = await reply.toArray().catch(() => []);
        resolve({ status: reply.statusCode!, data: chunks.join('') });
      },
    );
    signal?.addEventListener('abort', () => sending.destroy(new Error('Aborted')));
    sending.on('error', reject).end(body);
  });

export const adapter =
  (buildUri: (config: any) => string): AxiosAdapter =>
  async config => {
    const method = config.method!.toUpperCase();
    const name = `${method} ${config.url}`;
    const fault = [...network.mishaps].find(([pattern]) => pattern.test(name))?.[1];
    network.calls.push(name);
    if (!device.connected || fault === 'requestLost') throw new Error('Network Error');

    const reply = await exchange(
      method,
      buildUri(config),
      config.headers.toJSON(),
      config.data,
      config.signal,
    );
    if ((await fault) === 'replyLost') throw new Error('Network Error');
    return { ...reply, statusText: '', headers: {}, config };
  };
