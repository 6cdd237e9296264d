import type { Access, Endpoint } from '@florin/contract';
import type { FastifyRequest } from 'fastify';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { requireFeature } from '#lib/features';
import { refuse, type Outcome } from '#lib/refusal';
import { sameSecret } from '#lib/secrets';
import { SIGN_IN_NEEDED, authenticate, type Caller } from '#service/auth/sessions.service';

export const headerOf = (request: FastifyRequest, name: string) =>
  request.headers[name]?.toString();

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Who is calling; nobody on a route that needs no token. */
export async function identify(
  context: Context,
  { access }: Endpoint,
  request: FastifyRequest,
): Promise<Outcome<Caller | undefined>> {
  if (access === 'public') return ok(undefined);
  if (access === 'sandboxKey') {
    const { sandbox } = context.config;
    return sandbox && sameSecret(headerOf(request, 'sandbox-key') ?? '', sandbox.key)
      ? ok(undefined)
      : refuse('forbidden', 'This control needs the Sandbox-Key header.');
  }
  const token = bearerOf(request);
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
