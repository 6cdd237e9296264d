import { holdingsApi, marketplaceApi, savingsPlanApi } from '@florin/contract';
import * as holdings from '#service/holdings/holdings.service';
import * as browsing from '#service/marketplace/browsing.service';
import * as engagement from '#service/marketplace/engagement.service';
import { buildSavingsPlan } from '#service/marketplace/savings-plan.service';
import { readLandingPage } from '#service/catalogue/fictional/fictional.service';
import { route } from './http/route';

export const marketplaceRoutes = [
  route(marketplaceApi.list, ({ context, caller, query }) =>
    browsing.listOffers(context, caller, query),
  ),
  route(marketplaceApi.get, ({ context, caller, params, query }) =>
    browsing.readOffer(context, caller, params.id, query),
  ),
  route(marketplaceApi.compare, ({ context, caller, query }) =>
    browsing.compareOffers(context, caller, query.ids, query),
  ),
  route(savingsPlanApi.get, ({ context, caller, query }) =>
    buildSavingsPlan(context, caller, query),
  ),
  route(marketplaceApi.saved, ({ context, caller }) => browsing.listSaved(context, caller)),
  route(marketplaceApi.opened, ({ context, caller, query }) =>
    browsing.listOpened(context, caller, query),
  ),
  route(marketplaceApi.save, ({ context, caller, params, query }) =>
    engagement.saveOffer(context, caller.id, params.id, query),
  ),
  route(marketplaceApi.unsave, ({ context, caller, params }) =>
    engagement.unsaveOffer(context, caller.id, params.id),
  ),
  route(marketplaceApi.open, ({ context, caller, params }) =>
    engagement.openOffer(context, caller.id, params.id),
  ),
  route(marketplaceApi.report, ({ context, caller, params, body }) =>
    engagement.reportOffer(context, caller.id, params.id, body),
  ),
  route(holdingsApi.list, ({ context, caller }) => holdings.listHoldings(context.db, caller.id)),
  route(holdingsApi.add, ({ context, caller, body }) =>
    holdings.addHolding(context, caller.id, body),
  ),
  route(holdingsApi.edit, ({ context, caller, params, body }) =>
    holdings.editHolding(context, caller.id, params.id, body),
  ),
  route(holdingsApi.remove, ({ context, caller, params }) =>
    holdings.removeHolding(context, caller.id, params.id),
  ),
  route(marketplaceApi.landingPage, async ({ context, params }) =>
    (await readLandingPage(context, params.id)).map(body => ({
      contentType: 'text/html; charset=utf-8',
      body,
    })),
  ),
];
