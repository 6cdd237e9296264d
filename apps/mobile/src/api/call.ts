import type { Endpoint, PartOf, Problem, ResponseOf } from '@florin/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { API_URL } from '@/platform/api-address';
import { currentSession, endSession } from '@/state/session.state';
import { Refusal } from './refusal';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

export const http = axios.create({ baseURL: API_URL, validateStatus: null });

type Given<Name extends string, Value> = [Value] extends [undefined]
  ? { [N in Name]?: undefined }
  : object extends Value
    ? { [N in Name]?: Value }
    : { [N in Name]: Value };

type BodyOf<E extends Endpoint> = E extends { consumes: string }
  ? FormData | Uint8Array | string
  : PartOf<E, 'body'>;

/** What an endpoint takes, by its contract. */
export type Input<E extends Endpoint> = Given<'params', PartOf<E, 'params'>> &
  Given<'query', PartOf<E, 'query'>> &
  Given<'body', BodyOf<E>>;

interface CallOptions {
  confirmation?: string;
  idempotencyKey?: string;
  accept?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** The input, which may be left out when the endpoint needs none, and then `Options`. */
export type Arguments<E extends Endpoint, Options = CallOptions> =
  object extends Input<E>
    ? [input?: Input<E>, options?: Options]
    : [input: Input<E>, options?: Options];

/** Any endpoint's input, for the plumbing beneath the typed calls. */
export interface AnyInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const pathOf = ({ path }: Endpoint, params: unknown) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(Object(params)[name]));

/** Only the API's own problem document counts: a proxy's error page says nothing of the work. */
async function problemIn(body: unknown): Promise<Problem | undefined> {
  try {
    const text =
      body instanceof Blob
        ? await new Response(body).text()
        : body instanceof ArrayBuffer
          ? new TextDecoder().decode(body)
          : body;
    const problem = typeof text === 'string' ? JSON.parse(text) : text;
    return problem.code && problem.detail ? problem : undefined;
  } catch {
    return undefined;
  }
}

export async function request<T>(
  endpoint: Endpoint,
  { params, query, body }: AnyInput = {},
  options: CallOptions & Pick<AxiosRequestConfig, 'responseType'> = {},
): Promise<T> {
  const token = endpoint.access === 'public' ? undefined : currentSession()?.token;
  const reply = await http
    .request<T>({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: body,
      signal: options.signal,
      responseType: options.responseType,
      timeout:
        options.timeoutMs ??
        (endpoint.consumes || endpoint.produces ? FILE_TIMEOUT_MS : TIMEOUT_MS),
      headers: {
        Accept: options.accept ?? 'application/json',
        Authorization: token && `Bearer ${token}`,
        Confirmation: options.confirmation,
        'Content-Type': body === undefined ? false : (endpoint.consumes ?? 'application/json'),
        'Idempotency-Key': options.idempotencyKey,
      },
    })
    .catch(() => undefined);

  if (token && token !== currentSession()?.token) throw new Refusal('cancelled');
  if (reply && reply.status < 300) return reply.data;

  const refusal = new Refusal((await problemIn(reply?.data)) ?? 'no_answer');
  if (token && refusal.code === 'session_locked') await endSession('wrongPins');
  if (token && refusal.code === 'unauthenticated') await endSession('expired');
  throw refusal;
}

/** Calls an endpoint of the contract. It rejects with a `Refusal`. */
export const call = <E extends Endpoint>(endpoint: E, ...[input, options]: Arguments<E>) =>
  request<ResponseOf<E>>(endpoint, input, options);

export const callForText = <E extends Endpoint>(endpoint: E, ...[input, options]: Arguments<E>) =>
  request<string>(endpoint, input, {
    accept: endpoint.produces?.[0],
    ...options,
    responseType: 'text',
  });

export const callForBytes = async <E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E>
) =>
  new Uint8Array(
    await request<ArrayBuffer>(endpoint, input, {
      accept: endpoint.produces?.[0],
      ...options,
      responseType: 'arraybuffer',
    }),
  );

/** A picture that needs the token, as a `data:` URI for `Image`, which keeps it off the disk. */
export async function callForImage<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: Arguments<E>
) {
  const image = await request<Blob>(endpoint, input, {
    accept: 'image/*',
    ...options,
    responseType: 'blob',
  });
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(new Refusal('unexpected'));
    reader.readAsDataURL(image);
  });
}
