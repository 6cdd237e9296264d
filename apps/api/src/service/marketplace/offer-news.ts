import { CATEGORY_FIELDS, type OfferField } from '@florin/contract';
import type { StoredOffer } from './listing';
import type { Edit } from './offer-edit';

/** What those who saved an offer are told. */
export interface OfferNews {
  offerId: string;
  type: 'offer_changed' | 'offer_closed';
  title: string;
  body: string;
}

const HEADLINE_RATES: [OfferField, name: string][] = [
  ['aer', 'AER'],
  ['initialRate', 'first rate'],
  ['apr', 'representative APR'],
];

export const closedNews = (
  { id, fields }: Pick<StoredOffer, 'id' | 'fields'>,
  how: 'paused' | 'ended',
): OfferNews => ({
  offerId: id,
  type: 'offer_closed',
  title: how === 'ended' ? 'A saved offer has closed' : 'A saved offer is paused',
  body: `${fields.title} from ${fields.partner} is ${how === 'ended' ? 'no longer available' : 'not available for now'}.`,
});

export function newsOf({ before, after, changes }: Edit): OfferNews[] {
  if (!before?.wasPublished) return [];
  const { status, category, title, partner } = after.fields;
  if (status !== before.fields.status && before.fields.status !== 'ended') {
    if (status === 'paused' || status === 'ended') return [closedNews(after, status)];
  }

  const { price, tiers } = CATEGORY_FIELDS[category];
  const repriced = changes.filter(({ field }) => price.includes(field) || tiers.includes(field));
  if (repriced.length === 0 || status === 'ended') return [];
  const [move = 'its rates or fees'] = HEADLINE_RATES.flatMap(([rate, name]) =>
    repriced
      .filter(({ field, from, to }) => field === rate && from && to)
      .map(({ from, to }) => `its ${name} from ${from}% to ${to}%`),
  );
  return [
    {
      offerId: after.id,
      type: 'offer_changed',
      title: 'A saved offer has changed',
      body: `${title} from ${partner} has changed ${move}.`,
    },
  ];
}
