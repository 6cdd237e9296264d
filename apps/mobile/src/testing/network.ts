import type { AxiosAdapter } from 'axios';
import { request as nodeRequest } from 'node:http';
import { device } from './device';

export const API = process.env.TEST_API_URL!;

type Mishap = 'requestLost' | 'replyLost' | Promise<unknown>;

/** The wire between the app and the real API. */
export const network = {
  /** Each call that the app made, as "POST /transfers". */
  calls: [] as string[],
  /** What befalls calls whose name matches. A promise holds the reply back until it resolves. */
  mishaps: new Map<RegExp, Mishap>(),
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
  (uriOf: (config: any) => string): AxiosAdapter =>
  async config => {
    const method = config.method!.toUpperCase();
    const name = `${method} ${config.url}`;
    const mishap = [...network.mishaps].find(([pattern]) => pattern.test(name))?.[1];
    network.calls.push(name);
    if (!device.connected || mishap === 'requestLost') throw new Error('Network Error');

    const reply = await exchange(
      method,
      uriOf(config),
      config.headers.toJSON(),
      config.data,
      config.signal,
    );
    if ((await mishap) === 'replyLost') throw new Error('Network Error');
    return { ...reply, statusText: '', headers: {}, config };
  };
