import type { Access, Endpoint } from '@florin/contract';
import type { FastifyRequest } from 'fastify';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { requireFeature } from '#lib/settings/features';
import { refuse, type Outcome } from '#lib/refusal';
import { sameSecret } from '#lib/secrets/crypto';
import { confirm, readConfirmation } from '#service/auth/confirmation.service';
import { SIGN_IN_NEEDED, authenticate, type Caller } from '#service/auth/sessions.service';

export const readHeader = (request: FastifyRequest, name: string) =>
  request.headers[name]?.toString();

export const readBearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Authenticates the caller. Returns undefined for a route that needs no token. */
export async function identify(
  context: Context,
  { access }: Endpoint,
  request: FastifyRequest,
): Promise<Outcome<Caller | undefined>> {
  if (access === 'public') return ok(undefined);
  if (access === 'sandboxKey') {
    const { sandbox } = context.config;
    return sandbox && sameSecret(readHeader(request, 'sandbox-key') ?? '', sandbox.key)
      ? ok(undefined)
      : refuse('forbidden', 'This control needs the Sandbox-Key header.');
  }
  const token = readBearerToken(request);
  return token ? authenticate(context, token) : SIGN_IN_NEEDED;
}

export function authorise(
  context: Context,
  { access, feature }: Endpoint,
  caller?: Caller,
): Outcome {
  return (caller ? checkAccess(access, caller) : ok()).andThen(() =>
    feature ? requireFeature(context, feature) : ok(),
  );
}

function checkAccess(access: Access | undefined, { role, kycStatus, country }: Caller): Outcome {
  if (access === 'reviewer' && role !== 'reviewer')
    return refuse('forbidden', 'Only reviewers can do this.');
  if ((access === 'verified' || access === 'uk') && kycStatus !== 'passed') {
    return refuse('kyc_required', 'Verify your identity first.');
  }
  if (access === 'uk' && country !== 'GB')
    return refuse('region_not_supported', 'This is offered in the UK only.');
  return ok();
}

/**
 * Until a session has passed the PIN, it may call only the routes marked `beforePin`. Any request
 * that carries the right PIN unlocks it.
 */
export async function requirePassedPin(
  context: Context,
  { access, beforePin }: Endpoint,
  request: FastifyRequest,
): Promise<Outcome> {
  const { caller } = request;
  if (!caller) return ok();
  if (!caller.hasPin)
    return access === 'reviewer'
      ? refuse('confirmation_required', 'A reviewer must have a PIN. Set one first.')
      : ok();
  if (caller.pinPassed) return ok();
  const header = readHeader(request, 'confirmation');
  if (readConfirmation(header).pin) {
    const confirmed = await confirm(context, caller, header, 'pin');
    request.caller = { ...caller, pinPassed: confirmed.isOk() };
    return confirmed;
  }
  return beforePin
    ? ok()
    : refuse('confirmation_required', 'Enter your PIN to unlock this session.');
}
