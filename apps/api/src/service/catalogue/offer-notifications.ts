import { CATEGORY_FIELDS, type NotificationType, type OfferField } from '@florin/contract';
import { inLondon } from '#lib/time/clock';
import type { Catalogue } from './catalogue-cache';
import type { Partner, StoredOffer } from './listing';
import type { Edit } from './offer-edit';

/** A notification for every customer who has saved the offer. */
export interface OfferNotification {
  offerId: string;
  type: NotificationType;
  title: string;
  body: string;
}

type Offer = Pick<StoredOffer, 'id' | 'fields'>;

const HEADLINE_RATES: [OfferField, name: string][] = [
  ['aer', 'AER'],
  ['initialRate', 'first rate'],
  ['apr', 'representative APR'],
];

const CLOSED = {
  ended: { title: 'A saved offer has closed', state: 'no longer available' },
  paused: { title: 'A saved offer is paused', state: 'not available for now' },
};

/** Dates play no part: savers hear of an expiry when the job sets the status to `ended`. */
function decideState({ fields: { status } }: Offer, partner: Partner) {
  if (status === 'ended') return 'ended';
  return status === 'paused' || partner.paused ? 'paused' : 'open';
}

const nameOffer = ({ fields }: Offer) => `${fields.title} from ${fields.partner}`;

export const buildClosedNotification = (
  offer: Offer,
  how: keyof typeof CLOSED,
): OfferNotification => ({
  offerId: offer.id,
  type: 'offer_closed',
  title: CLOSED[how].title,
  body: `${nameOffer(offer)} is ${CLOSED[how].state}.`,
});

export function buildReopenedNotification(offer: Offer, today: string): OfferNotification {
  const { startsOn = today } = offer.fields;
  const from = startsOn > today ? ` from ${inLondon(startsOn).toFormat('d MMMM yyyy')}` : '';
  return {
    offerId: offer.id,
    type: 'offer_reopened',
    title: 'A saved offer is back',
    body: `${nameOffer(offer)} is available again${from}.`,
  };
}

/** What an edit changes that a saver must hear of. Each ends a sentence that names the offer. */
function describeChanges({ after, changes }: Edit) {
  const { price, tiers } = CATEGORY_FIELDS[after.fields.category];
  const repriced = changes.filter(({ field }) => price.includes(field) || tiers.includes(field));
  const [move = 'its rates or fees'] = HEADLINE_RATES.flatMap(([rate, name]) =>
    repriced
      .filter(({ field, from, to }) => field === rate && from && to)
      .map(({ from, to }) => `its ${name} from ${from}% to ${to}%`),
  );
  const losesCover = changes.some(({ field, from }) => field === 'protection' && from === 'fscs');
  return [
    ...(repriced.length > 0 ? [`has changed ${move}`] : []),
    ...(losesCover ? ['is no longer protected by the FSCS'] : []),
  ];
}

/** A change of terms is told even while the offer is closed, since it may come back with them. */
export function buildEditNotifications(edit: Edit, catalogue: Catalogue, today: string) {
  const { before, after } = edit;
  if (!before?.wasPublished) return [];
  const was = decideState(before, catalogue.getPartner(before));
  const now = decideState(after, catalogue.getPartner(after));
  const changes = describeChanges(edit);

  const notifications: OfferNotification[] = [];
  if (now === 'open' && was !== 'open') notifications.push(buildReopenedNotification(after, today));
  if (changes.length > 0) {
    const stillClosed = now !== 'open' && was !== 'open' ? ` It is ${CLOSED[now].state}.` : '';
    notifications.push({
      offerId: after.id,
      type: 'offer_changed',
      title: 'A saved offer has changed',
      body: `${nameOffer(after)} ${changes.join(', and ')}.${stillClosed}`,
    });
  }
  if (now !== 'open' && now !== was && was !== 'ended') {
    notifications.push(buildClosedNotification(after, now));
  }
  return notifications;
}
