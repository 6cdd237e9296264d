import { marketplaceApi, type MarketOffer, type OfferFields } from '@florin/contract';
import type { Row } from '@florin/database';
import { parseLimits, type Limits } from './limits';
import { parsePence } from './figures';
import { buildPricing, type Pricing } from './pricing';

export type Partner = Row<'marketPartners'>;
export type StoredOffer = Row<'marketOffers'>;

type Facet = 'code' | 'category' | 'kind' | 'status' | 'startsOn' | 'endsOn' | 'fixedMonths';

/**
 * An offer prepared for repeated filtering and ranking. The fields that a scan reads are copied out
 * of `fields`: its keys differ from offer to offer, which makes V8 several times slower to read it.
 */
export interface Listing extends StoredOffer, Pick<OfferFields, Facet> {
  pricing: Pricing;
  limits: Limits;
  words: string;
  chargesFees: boolean;
  hasBonus: boolean;
  isProtected: boolean;
  checkedAt: number;
}

export const toSearchText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[_-]/g, ' ')
    .toLowerCase();

/** Returns a test of whether text from `toSearchText` contains every word of the search. */
export function createSearchMatcher(q = '') {
  const wanted = toSearchText(q).split(/\s+/).filter(Boolean);
  return (words: string) => wanted.every(word => words.includes(word));
}

/** A fictional partner has no site, so the API serves its pages. */
export const buildOfferLink = ({ id, fields }: StoredOffer, partner: Partner, publicUrl: string) =>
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
    pricing: buildPricing(fields),
    limits: parseLimits(fields),
    words: toSearchText(
      [fields.title, fields.partner, fields.summary, category, kind, fields.isa && 'cash isa'].join(
        ' ',
      ),
    ),
    chargesFees: parsePence(fields.upfrontFee) + parsePence(fields.monthlyFee) > 0,
    hasBonus: fields.bonusMonths !== undefined,
    isProtected: fields.protection === 'fscs',
    checkedAt: Date.parse(fields.termsCheckedOn ?? ''),
  };
}

/** Undefined for an offer that is unpublished or has not started. Both dates are inclusive. */
export function decideAvailability(
  { status, startsOn, endsOn, wasPublished }: Listing,
  partner: Pick<Partner, 'paused'>,
  today: string,
): MarketOffer['availability'] | undefined {
  if (!wasPublished || (startsOn && startsOn > today)) return undefined;
  if (status === 'ended' || (endsOn && endsOn < today)) return 'ended';
  return status === 'paused' || partner.paused ? 'paused' : 'open';
}
