import { OFFER_FIELDS, cellText, type OfferFields } from '@florin/contract';
import { ok } from 'neverthrow';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { newId } from '#lib/ids';
import { notFound } from '#lib/refusal';
import { readCatalogue } from '#service/marketplace/catalogue-cache';
import { changeCatalogue } from '#service/marketplace/catalogue-writer';
import { readOfferCells } from '#service/marketplace/sheet/offer-cells';
import { landingPage } from './landing-page';
import { fictionalOffers } from './offers';
import { FICTIONAL_PARTNERS } from './partners';

/** Written as the editor would save it, so that importing an export changes nothing. */
const asSaved = (fields: OfferFields) =>
  readOfferCells(
    Object.fromEntries(OFFER_FIELDS.map(field => [field, cellText(fields[field]) ?? ''])),
    undefined,
  )._unsafeUnwrap();

/** Stocks a sandbox whose catalogue is empty. */
export async function addFictionalCatalogue(context: Context) {
  const today = londonDay(context.clock.now());
  await changeCatalogue(context, async ({ catalogue, savePartner, saveOffers }) => {
    if (catalogue.partners.size > 0) return;
    const offers = fictionalOffers(today).map(asSaved);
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
  const offer = catalogue.visibleOffer(offerId, londonDay(context.clock.now()));
  const partner = offer && catalogue.partnerOf(offer);
  return offer && partner?.fictional ? ok(landingPage(offer.fields, partner)) : notFound('page');
}
