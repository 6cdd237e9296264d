import { randomUUID } from 'node:crypto';

export const SANDBOX_KEY = 'test-sandbox-key';

type Headers = Record<string, string | undefined>;

export interface Reply {
  status: number;
  headers: Response['headers'];
  /** Parsed if it is JSON, text if it is text, and otherwise a Buffer. */
  body: any;
}

/** Calls a running Florin over HTTP. A header set to undefined is left out. */
export function client(address: string, usual: () => Headers = () => ({})) {
  const send =
    (method: string) =>
    async (path: string, body?: unknown, extra: Headers = {}): Promise<Reply> => {
      const isRaw =
        typeof body === 'string' || body instanceof FormData || body instanceof Uint8Array;
      const isJson = body !== undefined && !isRaw;
      const headers = Object.entries({
        'content-type': isJson ? 'application/json' : undefined,
        ...usual(),
        ...extra,
      });
      const response = await fetch(address + path, {
        method,
        headers: headers.filter(([, value]) => value !== undefined) as [string, string][],
        body: isJson ? JSON.stringify(body) : (body as any),
      });
      const type = response.headers.get('content-type') ?? '';
      const bytes = Buffer.from(await response.arrayBuffer());
      const parsed = type.includes('json')
        ? JSON.parse(String(bytes))
        : /text|xml/.test(type)
          ? String(bytes)
          : bytes;
      return { status: response.status, headers: response.headers, body: parsed };
    };
  return {
    get: (path: string, headers?: Headers) => send('GET')(path, undefined, headers),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** The body of a reply that must have succeeded. */
export async function succeed(pending: Promise<Reply>) {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A signed-in user. Each call carries a new idempotency key, and their device key if they have one. */
export function signedIn(address: string, account: any) {
  const http = client(address, () => ({
    authorization: `Bearer ${account.token}`,
    confirmation: account.deviceKey && `device ${account.deviceKey}`,
    'idempotency-key': randomUUID(),
  }));
  const wallet = async (asset: string) =>
    (await succeed(http.get('/wallets'))).items.find((item: any) => item.asset === asset);
  return {
    ...(account as {
      token: string;
      email: string;
      password: string;
      pin: string;
      deviceKey: string;
      user: any;
    }),
    ...http,
    id: account.user.id as string,
    handle: account.user.handle as string,
    wallet,
    balance: async (asset = 'GBP'): Promise<string> => (await wallet(asset))?.balance,
    notifications: async (): Promise<any[]> => (await succeed(http.get('/notifications'))).items,
    /** Pays a customer or bank details, in GBP unless `more` says otherwise. */
    pay: (to: any, amount: string, more = {}, headers?: Headers) =>
      http.post(
        '/transfers',
        { to: to.handle ? { handle: to.handle } : to, amount, currency: 'GBP', ...more },
        headers,
      ),
  };
}

export type Customer = ReturnType<typeof signedIn>;

/** The sandbox's controls on a running Florin. */
export function sandboxAt(address: string) {
  const sandbox = client(address, () => ({ 'sandbox-key': SANDBOX_KEY }));
  const customer = async (options = {}) =>
    signedIn(address, await succeed(sandbox.post('/sandbox/customers', options)));
  const anonymous = client(address);
  return {
    address,
    anonymous,
    sandbox,
    customer,
    reviewer: () => customer({ role: 'reviewer' }),
    /** Signed up, but with no PIN and no identity check. */
    async newcomer() {
      const handle = `new_${randomUUID().slice(0, 8)}`;
      const signIn = { email: `${handle}@example.com`, password: 'correct horse' };
      return signedIn(address, {
        ...signIn,
        ...(await succeed(anonymous.post('/auth/signup', { ...signIn, handle }))),
      });
    },
    advance: (advanceSeconds: number) =>
      succeed(sandbox.post('/sandbox/clock', { advanceSeconds })),
    holdPrice: (asset: string, gbp: string) =>
      succeed(sandbox.put(`/sandbox/prices/${asset}`, { gbp })),
  };
}
