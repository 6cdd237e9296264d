import {
  MAX_COMPARED_OFFERS,
  MAX_OFFER_PENCE,
  type Circumstances,
  type MarketOffer,
  type OfferQuery,
  type PageRequest,
} from '@florin/contract';
import { isZero } from '@florin/money';
import { Result, err, ok } from 'neverthrow';
import { londonDay } from '#lib/clock';
import type { Context } from '#lib/context';
import { readCursor, rowsFor, toPage } from '#lib/paging';
import { invalidField, notFound, readAmount, refuse, type Outcome } from '#lib/refusal';
import type { Caller } from '#service/auth/sessions.service';
import { findUser } from '#service/auth/users.repository';
import { ageOn } from '#service/kyc/details';
import { readCatalogue } from './catalogue-cache';
import type { Applicant } from './criteria';
import { findOpened, findSavedIds, insertView } from './engagement.repository';
import { linkOf, type Listing } from './listing';
import { chartOf, noticesFor, viewOffer } from './offer-view';
import { rank } from './ranking';

function readPence(text: string | undefined, field: string): Outcome<number | undefined> {
  if (text === undefined) return ok(undefined);
  // Having no income is an answer, where saving or borrowing nothing is not.
  if (field === 'income' && isZero(text)) return ok(0);
  return readAmount(text, 'GBP', field).andThen(pence =>
    pence > MAX_OFFER_PENCE
      ? refuse('invalid_amount', 'That amount is too large.', { field })
      : ok(Number(pence)),
  );
}

const readApplicant = (
  dob: string | null,
  typed: Circumstances,
  today: string,
): Outcome<Applicant> =>
  Result.combine([
    readPence(typed.amount, 'amount'),
    readPence(typed.income, 'income'),
    readPence(typed.propertyValue, 'propertyValue'),
  ]).map(([amount, income, propertyValue]) => ({
    age: dob ? ageOn(dob, today) : undefined,
    amount,
    months: typed.termMonths,
    income,
    propertyValue,
    homeowner: typed.homeowner,
  }));

/** The catalogue as one customer sees it today. */
async function shopFor(context: Context, caller: Caller, typed: Circumstances = {}) {
  const today = londonDay(context.clock.now());
  const [catalogue, savedIds, { dob }] = await Promise.all([
    readCatalogue(context),
    findSavedIds(context.db, caller.id),
    findUser(context.db, caller.id),
  ]);
  return readApplicant(dob, typed, today).map(applicant => {
    function view(listing: Listing) {
      const partner = catalogue.partnerOf(listing);
      return viewOffer(listing, {
        applicant,
        partner,
        sharesLicenceWith: catalogue.brandsSharingLicence(partner),
        availability: catalogue.availabilityOf(listing, today) ?? 'ended',
        link: linkOf(listing, partner, context.config.publicUrl),
        saved: savedIds.includes(listing.id),
      });
    }
    const find = (id: string) => catalogue.visibleOffer(id, today);
    return { applicant, today, savedIds, view, find, catalogue };
  });
}

export const listOffers = async (context: Context, caller: Caller, query: OfferQuery) =>
  Result.combine([
    await shopFor(context, caller, query),
    readCursor(query.cursor, ['number', 'number', 'text']),
  ]).map(([shop, after]) => {
    const open = shop.catalogue.openOn(shop.today, query.category);
    const { ranked, ...counts } = rank(open, query, shop.applicant, {
      after,
      count: rowsFor(query.limit),
    });
    const page = toPage(
      ranked,
      query.limit,
      ({ place }) => [...place],
      ({ listing }) => shop.view(listing),
    );
    const notices = noticesFor(page.items, context.config.operator);
    return { ...page, ...counts, notices, asOf: context.clock.now().toISOString() };
  });

export async function readOffer(
  context: Context,
  caller: Caller,
  id: string,
  typed: Circumstances,
) {
  const shop = await shopFor(context, caller, typed);
  if (shop.isErr()) return err(shop.error);
  const { find, view, applicant, today } = shop.value;
  const listing = find(id);
  if (!listing) return notFound('offer');
  await insertView(context.db, { offerId: listing.id, userId: caller.id, day: today });
  const offer = view(listing);
  return ok({
    ...offer,
    chart: chartOf(listing, applicant),
    notices: noticesFor([offer], context.config.operator),
  });
}

const wholeList = ({ config }: Context, items: MarketOffer[]) => ({
  items,
  nextCursor: null,
  notices: noticesFor(items, config.operator),
});

export async function compareOffers(
  context: Context,
  caller: Caller,
  idList: string,
  typed: Circumstances,
) {
  const ids = [...new Set(idList.split(','))];
  if (ids.length > MAX_COMPARED_OFFERS)
    return invalidField('ids', `Compare up to ${MAX_COMPARED_OFFERS} offers at a time.`);
  return (await shopFor(context, caller, typed)).andThen(({ find, view }) => {
    const listings = ids.flatMap(id => find(id) ?? []);
    return listings.length < ids.length
      ? notFound('offer')
      : ok(wholeList(context, listings.map(view)));
  });
}

export const listSaved = async (context: Context, caller: Caller) =>
  (await shopFor(context, caller)).map(({ savedIds, find, view }) =>
    wholeList(context, savedIds.flatMap(id => find(id) ?? []).map(view)),
  );

export const listOpened = async (
  context: Context,
  caller: Caller,
  { limit, cursor }: PageRequest,
) =>
  Result.combine([await shopFor(context, caller), readCursor(cursor, ['number'])]).asyncMap(
    async ([{ find, view }, position]) => {
      const rows = await findOpened(context.db, caller.id, rowsFor(limit), position?.[0]);
      const page = toPage(
        rows,
        limit,
        row => [row.latestId],
        row => row,
      );
      const items = page.items.flatMap(({ offerId, openedAt }) => {
        const listing = find(offerId);
        return listing ? [{ offer: view(listing), openedAt: openedAt.toISOString() }] : [];
      });
      return {
        ...page,
        items,
        notices: noticesFor(
          items.map(item => item.offer),
          context.config.operator,
        ),
      };
    },
  );
