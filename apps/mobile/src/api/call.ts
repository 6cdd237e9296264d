import type { Endpoint, EndpointPart, Problem, EndpointResponse } from '@florin/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { API_URL } from '@/platform/api-address';
import { currentSession, endSession } from '@/state/session.state';
import { Refusal } from './refusal';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

export const http = axios.create({ baseURL: API_URL, validateStatus: null });

type InputPart<Name extends string, Value> = [Value] extends [undefined]
  ? { [N in Name]?: undefined }
  : object extends Value
    ? { [N in Name]?: Value }
    : { [N in Name]: Value };

type RequestBody<E extends Endpoint> = E extends { consumes: string }
  ? FormData | Uint8Array | string
  : EndpointPart<E, 'body'>;

/** What an endpoint takes, by its contract. */
export type Input<E extends Endpoint> = InputPart<'params', EndpointPart<E, 'params'>> &
  InputPart<'query', EndpointPart<E, 'query'>> &
  InputPart<'body', RequestBody<E>>;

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

/** Any endpoint's input, for the untyped code beneath the typed calls. */
export interface AnyInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const buildPath = ({ path }: Endpoint, params: unknown) =>
  path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );

const isProblem = (body: unknown): body is Problem =>
  typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;

/** Only the API's own problem document counts. A proxy's error page does not say what was done. */
async function parseProblem(body: unknown): Promise<Problem | undefined> {
  try {
    const text =
      body instanceof Blob
        ? await new Response(body).text()
        : body instanceof ArrayBuffer
          ? new TextDecoder().decode(body)
          : body;
    const problem: unknown = typeof text === 'string' ? JSON.parse(text) : text;
    return isProblem(problem) ? problem : undefined;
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
      url: buildPath(endpoint, params),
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

  const refusal = new Refusal((await parseProblem(reply?.data)) ?? 'no_answer');
  if (token && refusal.code === 'session_locked') await endSession('wrongPins');
  if (token && refusal.code === 'unauthenticated') await endSession('expired');
  throw refusal;
}

/** Calls an endpoint of the contract. It rejects with a `Refusal`. */
export const call = <E extends Endpoint>(endpoint: E, ...[input, options]: Arguments<E>) =>
  request<EndpointResponse<E>>(endpoint, input, options);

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

/** Fetches a private picture as a `data:` URI, so that `Image` does not cache it on disk. */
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
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Refusal('unexpected'));
    reader.readAsDataURL(image);
  });
}
