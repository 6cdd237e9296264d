import type { FieldProblem } from '@florin/contract';
import { ok } from 'neverthrow';
import { getDomain } from 'tldts';
import { invalidField, type Outcome } from '#lib/refusal';

const HOST = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

/** Sites where anyone can have a page or a redirect, and which the Public Suffix List omits. */
const OPEN_SITES = new Set([
  ...['bit.ly', 'tinyurl.com', 't.co', 'ow.ly', 'is.gd', 'goo.gl', 'linktr.ee', 'forms.gle'],
  ...['google.com', 'facebook.com', 'instagram.com', 'x.com', 'linkedin.com', 'youtube.com'],
  ...['github.com', 'medium.com', 'substack.com', 'wordpress.com', 'weebly.com', 'dropbox.com'],
]);

/** The part of a host that one owner controls. Null for `co.uk` or `github.io`, which are shared. */
function findOwnedDomain(host: string) {
  const domain = getDomain(host, { allowPrivateDomains: true });
  return domain && !OPEN_SITES.has(domain) ? domain : null;
}

/** People paste a whole address as often as they type a domain. */
export function readDomain(typed: string): Outcome<string> {
  const address = `https://${typed.trim().replace(/^https?:\/\//i, '')}`;
  const host = URL.canParse(address) ? new URL(address).hostname.replace(/^www\./, '') : '';
  if (!HOST.test(host)) {
    return invalidField('domains', `“${typed}” is not a firm’s domain, such as bank.example.`);
  }
  return findOwnedDomain(host)
    ? ok(host)
    : invalidField('domains', `Anyone can have a site at ${host}. Give the firm’s own domain.`);
}

export function checkLink(url: string | undefined, domains: readonly string[]): FieldProblem[] {
  if (url === undefined) return [];
  const link = URL.canParse(url) ? new URL(url) : undefined;
  if (link?.protocol !== 'https:') {
    return [{ field: 'url', message: 'The link must start with https://.' }];
  }
  // A subdomain can have another owner, as a customer's bucket under amazonaws.com does.
  const owned = findOwnedDomain(link.hostname);
  const isOnDomain = domains.some(
    domain => `.${link.hostname}`.endsWith(`.${domain}`) && `.${domain}`.endsWith(`.${owned}`),
  );
  if (isOnDomain && !link.username && !link.password && !link.port) return [];
  const message = `The link must be on the partner’s domain: ${domains.join(' or ')}.`;
  return [{ field: 'url', message }];
}
