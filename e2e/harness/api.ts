import type { CustomerWish, Fault, User } from '@florin/contract';
import { randomUUID } from 'node:crypto';
import type { Server } from './server';

export interface Customer {
  token: string;
  user: User;
  email: string;
  password: string;
  pin: string;
}

/** Calls the API directly, to set the scene and to check what really happened. */
export function apiOf({ url, sandboxKey }: Server) {
  /** `route` is "POST /transfers". It carries a fresh key and the PIN, and throws on a refusal. */
  async function call(
    who: Pick<Customer, 'token' | 'pin'> | null,
    route: string,
    body?: unknown,
  ): Promise<any> {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const reply = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | Blob | undefined),
      headers: {
        'Sandbox-Key': sandboxKey,
        'Idempotency-Key': randomUUID(),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(who && { Authorization: `Bearer ${who.token}` }),
        ...(who?.pin && { Confirmation: `pin ${who.pin}` }),
      },
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${route} answered ${reply.status}: ${text}`);
    return reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
  }

  return {
    call,
    customer: (wish: CustomerWish = {}): Promise<Customer> =>
      call(null, 'POST /sandbox/customers', wish),
    fault: (fault: Fault) => call(null, 'POST /sandbox/faults', fault),
    advanceClock: (advanceSeconds: number) => call(null, 'POST /sandbox/clock', { advanceSeconds }),
    async balance(who: Customer, asset: string): Promise<string> {
      const { items } = await call(who, 'GET /wallets');
      return items.find((wallet: any) => wallet.asset === asset)?.balance;
    },
  };
}

export type Api = ReturnType<typeof apiOf>;
