import {
  MAX_COMPARED_OFFERS,
  type Circumstances,
  type MarketOffer,
  type OfferQuery,
  type PageRequest,
} from '@florin/contract';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { readCursor, countRowsToRead, toPage } from '#lib/database/paging';
import { invalidField, notFound } from '#lib/refusal';
import type { Caller } from '#service/auth/sessions.service';
import { loadCustomerView } from './customer-view';
import { findOpened, insertView } from './engagement.repository';
import { buildChart, listNotices } from './offer-view';
import { rankOffers } from './ranking';

export const listOffers = async (context: Context, caller: Caller, query: OfferQuery) =>
  Result.combine([
    await loadCustomerView(context, caller, query),
    readCursor(query.cursor, ['number', 'number', 'text']),
  ]).asyncMap(async ([customerView, after]) => {
    const open = customerView.catalogue.listOpenOffers(customerView.today, query.category);
    const { ranked, ...summary } = await rankOffers(open, query, customerView.applicant, {
      after,
      count: countRowsToRead(query.limit),
    });
    const page = toPage(
      ranked,
      query.limit,
      ({ sortKey }) => [...sortKey],
      ({ listing }) => customerView.view(listing),
    );
    const notices = listNotices(page.items, context.config.operator);
    return { ...page, ...summary, notices, asOf: context.clock.now().toISOString() };
  });

export async function readOffer(
  context: Context,
  caller: Caller,
  id: string,
  typed: Circumstances,
) {
  const customerView = await loadCustomerView(context, caller, typed);
  if (customerView.isErr()) return err(customerView.error);
  const { find, view, savedFigures, today } = customerView.value;
  const listing = find(id);
  if (!listing) return notFound('offer');
  await insertView(context.db, { offerId: listing.id, userId: caller.id, day: today });
  const isUnpriced = typed.amount === undefined && typed.termMonths === undefined;
  const applicant = {
    ...customerView.value.applicant,
    ...(isUnpriced && savedFigures.get(listing.id)),
  };
  const offer = view(listing, applicant);
  return ok({
    ...offer,
    chart: buildChart(listing, applicant),
    notices: listNotices([offer], context.config.operator),
  });
}

const toUnpagedList = ({ config }: Context, items: MarketOffer[]) => ({
  items,
  nextCursor: null,
  notices: listNotices(items, config.operator),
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
  return (await loadCustomerView(context, caller, typed)).andThen(({ find, view }) => {
    const listings = ids.flatMap(id => find(id) ?? []);
    return listings.length < ids.length
      ? notFound('offer')
      : ok(
          toUnpagedList(
            context,
            listings.map(listing => view(listing)),
          ),
        );
  });
}

export const listSaved = async (context: Context, caller: Caller) =>
  (await loadCustomerView(context, caller)).map(({ savedFigures, find, view }) =>
    toUnpagedList(
      context,
      [...savedFigures.keys()]
        .flatMap(id => find(id) ?? [])
        .map(listing => view(listing, savedFigures.get(listing.id))),
    ),
  );

export const listOpened = async (
  context: Context,
  caller: Caller,
  { limit, cursor }: PageRequest,
) =>
  Result.combine([
    await loadCustomerView(context, caller),
    readCursor(cursor, ['number']),
  ]).asyncMap(async ([{ find, view }, position]) => {
    const rows = await findOpened(context.db, caller.id, countRowsToRead(limit), position?.[0]);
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
      notices: listNotices(
        items.map(item => item.offer),
        context.config.operator,
      ),
    };
  });
