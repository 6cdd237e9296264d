import { OFFER_FIELDS, formatCell, type OfferFields } from '@florin/contract';
import { ok } from 'neverthrow';
import { londonDay } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { notFound } from '#lib/refusal';
import { readCatalogue } from '#service/catalogue/catalogue-cache';
import { changeCatalogue } from '#service/catalogue/catalogue-writer';
import { readOfferCells } from '#service/catalogue/sheet/offer-cells';
import { renderLandingPage } from './landing-page';
import { buildFictionalOffers } from './offers';
import { FICTIONAL_PARTNERS } from './partners';

/** Normalises an offer as the editor does, so that importing an export changes nothing. */
const asSaved = (fields: OfferFields) =>
  readOfferCells(
    Object.fromEntries(OFFER_FIELDS.map(field => [field, formatCell(fields[field]) ?? ''])),
    undefined,
  ).fields;

/** Adds the fictional partners and offers, unless the catalogue already has a partner. */
export async function addFictionalCatalogue(context: Context) {
  const today = londonDay(context.clock.now());
  await changeCatalogue(context, async ({ catalogue, savePartner, saveOffers }) => {
    if (catalogue.partners.size > 0) return;
    const offers = buildFictionalOffers(today).map(asSaved);
    for (const details of Object.values(FICTIONAL_PARTNERS)) {
      const partnerId = newId();
      await savePartner({
        ...details,
        id: partnerId,
        registerCheckedBy: 'Nobody: the firm is fictional',
        registerCheckedOn: today,
        paused: false,
        fictional: true,
      });
      const edits = offers
        .filter(fields => fields.partner === details.name)
        .map(fields => ({
          before: undefined,
          after: { id: newId(), partnerId, wasPublished: true, fields },
          changes: [],
        }));
      await saveOffers(edits, { reviewerId: null, source: 'schedule' });
    }
  });
}

export async function readLandingPage(context: Context, offerId: string) {
  const catalogue = await readCatalogue(context);
  const offer = catalogue.findVisibleOffer(offerId, londonDay(context.clock.now()));
  const partner = offer && catalogue.getPartner(offer);
  return offer && partner?.fictional
    ? ok(renderLandingPage(offer.fields, partner))
    : notFound('page');
}
