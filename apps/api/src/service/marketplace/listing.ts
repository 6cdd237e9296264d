import { marketplaceApi, type MarketOffer, type OfferFields } from '@florin/contract';
import type { Row } from '@florin/database';
import { limitsOf, type Limits } from './criteria';
import { penceOf } from './figures';
import { pricingOf, type Pricing } from './pricing';

export type Partner = Row<'marketPartners'>;
export type StoredOffer = Row<'marketOffers'>;

type Facet = 'code' | 'category' | 'kind' | 'status' | 'startsOn' | 'endsOn' | 'fixedMonths';

/**
 * An offer made ready to be filtered and ranked many times. What a scan reads is copied out of
 * `fields`, whose shape differs from offer to offer, which makes it several times slower to read.
 */
export interface Listing extends StoredOffer, Pick<OfferFields, Facet> {
  pricing: Pricing;
  limits: Limits;
  words: string;
  chargesFees: boolean;
  hasBonus: boolean;
  checkedAt: number;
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
  const { id, partnerId, revision, wasPublished, updatedAt, fields } = offer;
  const { code, category, kind, status, startsOn, endsOn, fixedMonths } = fields;
  return {
    id,
    partnerId,
    revision,
    wasPublished,
    updatedAt,
    fields,
    code,
    category,
    kind,
    status,
    startsOn,
    endsOn,
    fixedMonths,
    pricing: pricingOf(fields),
    limits: limitsOf(fields),
    words: searchable([fields.title, fields.partner, fields.summary, category, kind].join(' ')),
    chargesFees: penceOf(fields.upfrontFee) + penceOf(fields.monthlyFee) > 0,
    hasBonus: fields.bonusMonths !== undefined,
    checkedAt: Date.parse(fields.termsCheckedOn ?? ''),
  };
}

/** Undefined for an offer that customers do not know of yet. Both dates are days on offer. */
export function availabilityOf(
  { status, startsOn, endsOn, wasPublished }: Listing,
  partner: Pick<Partner, 'paused'>,
  today: string,
): MarketOffer['availability'] | undefined {
  if (!wasPublished || (startsOn && startsOn > today)) return undefined;
  if (status === 'ended' || (endsOn && endsOn < today)) return 'ended';
  return status === 'paused' || partner.paused ? 'paused' : 'open';
}
