import type { Endpoint } from '@florin/contract';
import type { Row } from '@florin/database';
import { Err, Ok, ok } from 'neverthrow';
import stringify from 'safe-stable-stringify';
import { DAY_MS, MINUTE_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { BUSY, RefusalError, refuse } from '#lib/refusal';
import { deriveKey, digest, seal, unseal } from '#lib/secrets/crypto';

// Idempotency for writes that move no money. Their handlers open their own transactions, so the key
// is claimed before the work and marked after it. A crash in between leaves the outcome unknown,
// and the work is never run again under that key. Times here are real, whatever the sandbox's clock.

const KEPT_MS = 7 * DAY_MS;
/** A write still running after this long is taken to have died with its process. */
const LONGEST_WRITE_MS = 5 * MINUTE_MS;
const MAX_REPLY_LENGTH = 32_000;

interface WriteKey {
  userId: string;
  key: string;
}

interface Write extends WriteKey {
  /** The route and its input. */
  request: unknown;
  endpoint: Pick<Endpoint, 'response' | 'secretReply'>;
  /** The reply as it is sent, with only its schema's fields. Undefined if it is too long to keep. */
  serialise(value: unknown): string | undefined;
}

/**
 * Derives a row's encryption key from the idempotency key. The database holds only that key's hash,
 * so a copy of it can neither decrypt a reply nor check a guessed password against the request's
 * hash.
 */
const deriveRowKey = ({ config }: Context, { key }: WriteKey) =>
  deriveKey(config.secretKey, `write ${digest(`reply ${key}`)}`);

const identify = ({ userId, key }: WriteKey) => ({ userId, keyHash: digest(key) });

/** Claims a key. Returns undefined if it was free, and otherwise the earlier claim. */
async function claim(
  { db }: Context,
  write: WriteKey,
  values: Pick<Row<'writeKeys'>, 'state' | 'requestHash'>,
): Promise<Row<'writeKeys'> | undefined> {
  const id = identify(write);
  // Loops because an earlier claim can be released between the insert and the select.
  for (;;) {
    const claimed = await db
      .insertInto('writeKeys')
      .values({ ...id, ...values, createdAt: new Date() })
      .onConflict(conflict => conflict.doNothing())
      .returning('state')
      .executeTakeFirst();
    if (claimed) return undefined;
    const earlier = await db
      .selectFrom('writeKeys')
      .selectAll()
      .where(row => row.and(id))
      .executeTakeFirst();
    if (earlier) return earlier;
  }
}

function readOutcome(context: Context, write: WriteKey, row: Row<'writeKeys'>) {
  const { state, sealedReply, createdAt } = row;
  const isOverdue = state === 'running' && Date.now() - createdAt.getTime() > LONGEST_WRITE_MS;
  const reply = sealedReply && unseal(deriveRowKey(context, write), write.userId, sealedReply);
  return {
    outcome: isOverdue ? ('unknown' as const) : state,
    result: reply ? (JSON.parse(reply.toString()) as unknown) : undefined,
  };
}

function answerRepeat(context: Context, write: Write, earlier: Row<'writeKeys'>) {
  const { outcome, result } = readOutcome(context, write, earlier);
  if (outcome === 'running') throw new RefusalError(BUSY);
  if (outcome === 'unknown')
    return refuse('wrong_state', 'That attempt was interrupted. Check whether it was saved.');
  return write.endpoint.response && result === undefined
    ? refuse('already_exists', 'That was done already, and its answer is given only once.')
    : ok(result);
}

function sealReply(rowKey: Buffer, { endpoint, serialise, userId }: Write, value: unknown) {
  if (!endpoint.response || endpoint.secretReply) return null;
  const reply = serialise(value);
  return !reply || reply.length > MAX_REPLY_LENGTH
    ? null
    : seal(rowKey, userId, Buffer.from(reply));
}

/** Runs a route's handler at most once for a key. A refusal leaves the key free. */
export async function runIdempotentWrite(context: Context, write: Write, work: () => unknown) {
  const { db } = context;
  const rowKey = deriveRowKey(context, write);
  const requestHash = digest(rowKey.toString('hex') + stringify(write.request));
  const earlier = await claim(context, write, { state: 'running', requestHash });
  if (earlier?.state === 'abandoned')
    return refuse('operation_abandoned', 'That attempt was called off. Start it again.');
  if (earlier) {
    return earlier.requestHash === requestHash
      ? answerRepeat(context, write, earlier)
      : refuse(
          'idempotency_key_reused',
          'That Idempotency-Key was already used for a different request.',
        );
  }

  const id = identify(write);
  const release = () =>
    db
      .deleteFrom('writeKeys')
      .where(row => row.and(id))
      .execute();
  const mark = (state: 'done' | 'unknown', sealedReply: Buffer | null = null) =>
    db
      .updateTable('writeKeys')
      .set({ state, sealedReply })
      .where(row => row.and(id))
      .execute();

  let answer: unknown;
  try {
    answer = await work();
  } catch (error) {
    await (error instanceof RefusalError ? release() : mark('unknown'));
    throw error;
  }
  if (answer instanceof Err) {
    await release();
    return answer;
  }
  await mark('done', sealReply(rowKey, write, answer instanceof Ok ? answer.value : answer));
  return answer;
}

/**
 * Resolves a write whose reply never arrived. It claims the same key, so either the write has
 * already begun or it never will.
 */
export async function abandonWrite(context: Context, write: WriteKey) {
  const earlier = await claim(context, write, { state: 'abandoned', requestHash: null });
  return earlier ? readOutcome(context, write, earlier) : { outcome: 'abandoned' as const };
}

export const dropOldWriteKeys = ({ db }: Context) =>
  db
    .deleteFrom('writeKeys')
    .where('createdAt', '<', new Date(Date.now() - KEPT_MS))
    .execute();
