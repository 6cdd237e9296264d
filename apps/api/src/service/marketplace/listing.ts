import { marketplaceApi, type MarketOffer } from '@florin/contract';
import type { Row } from '@florin/database';
import { limitsOf, type Limits } from './criteria';
import { penceOf } from './figures';
import { pricingOf, type Pricing } from './pricing';

export type Partner = Row<'marketPartners'>;
export type StoredOffer = Row<'marketOffers'>;

/** An offer made ready to be filtered and ranked many times. */
export interface Listing extends StoredOffer {
  pricing: Pricing;
  limits: Limits;
  words: string;
  chargesFees: boolean;
}

export const searchable = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[_-]/g, ' ')
    .toLowerCase();

/** A test of `searchable` text for every word of a search. */
export function searchFor(q = '') {
  const wanted = searchable(q).split(/\s+/).filter(Boolean);
  return (words: string) => wanted.every(word => words.includes(word));
}

/** A fictional partner has no site, so the API serves its pages. */
export const linkOf = ({ id, fields }: StoredOffer, partner: Partner, publicUrl: string) =>
  partner.fictional
    ? publicUrl + marketplaceApi.landingPage.path.replace(':id', id)
    : (fields.url ?? '');

export function toListing(offer: StoredOffer): Listing {
  const { title, partner, summary, category, kind, upfrontFee, monthlyFee } = offer.fields;
  return {
    ...offer,
    pricing: pricingOf(offer.fields),
    limits: limitsOf(offer.fields),
    words: searchable([title, partner, summary, category, kind].join(' ')),
    chargesFees: penceOf(upfrontFee) + penceOf(monthlyFee) > 0,
  };
}

/** Undefined for an offer that customers do not know of yet. Both dates are days on offer. */
export function availabilityOf(
  { fields: { status, startsOn, endsOn }, wasPublished }: StoredOffer,
  partner: Pick<Partner, 'paused'>,
  today: string,
): MarketOffer['availability'] | undefined {
  if (!wasPublished || (startsOn && startsOn > today)) return undefined;
  if (status === 'ended' || (endsOn && endsOn < today)) return 'ended';
  return status === 'paused' || partner.paused ? 'paused' : 'open';
}
