import { buffer } from 'node:stream/consumers';
import { MAX_SHEET_BYTES, catalogueApi, marketplaceApi } from '@florin/contract';
import * as browsing from '#service/marketplace/browsing.service';
import * as catalogue from '#service/marketplace/catalogue.service';
import * as engagement from '#service/marketplace/engagement.service';
import { readLandingPage } from '#service/marketplace/fictional/fictional.service';
import * as partners from '#service/marketplace/partners.service';
import { exportSheet, importSheet } from '#service/marketplace/sheet/sheet.service';
import { route } from './http/route';

const customerRoutes = [
  route(marketplaceApi.list, ({ context, caller, query }) =>
    browsing.listOffers(context, caller, query),
  ),
  route(marketplaceApi.get, ({ context, caller, params, query }) =>
    browsing.readOffer(context, caller, params.id, query),
  ),
  route(marketplaceApi.compare, ({ context, caller, query }) =>
    browsing.compareOffers(context, caller, query.ids, query),
  ),
  route(marketplaceApi.saved, ({ context, caller }) => browsing.listSaved(context, caller)),
  route(marketplaceApi.opened, ({ context, caller, query }) =>
    browsing.listOpened(context, caller, query),
  ),
  route(marketplaceApi.save, ({ context, caller, params }) =>
    engagement.saveOffer(context, caller.id, params.id),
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
  route(marketplaceApi.landingPage, async ({ context, params }) =>
    (await readLandingPage(context, params.id)).map(body => ({
      contentType: 'text/html; charset=utf-8',
      body,
    })),
  ),
];

const operatorRoutes = [
  route(catalogueApi.partners, ({ context }) => partners.listPartners(context)),
  route(catalogueApi.addPartner, ({ context, caller, body }) =>
    partners.savePartner(context, caller.id, body),
  ),
  route(catalogueApi.editPartner, ({ context, caller, params, body }) =>
    partners.savePartner(context, caller.id, body, params.id),
  ),
  route(catalogueApi.pausePartner, ({ context, params, body }) =>
    partners.pausePartner(context, params.id, body.paused),
  ),
  route(catalogueApi.offers, ({ context, query }) => catalogue.listCatalogue(context, query)),
  route(catalogueApi.offer, ({ context, params }) =>
    catalogue.readCatalogueOffer(context, params.id),
  ),
  route(catalogueApi.addOffer, ({ context, caller, body }) =>
    catalogue.editOffer(context, caller.id, body),
  ),
  route(catalogueApi.editOffer, ({ context, caller, params, body }) =>
    catalogue.editOffer(context, caller.id, body, params.id),
  ),
  route(catalogueApi.history, ({ context, params, query }) =>
    catalogue.listHistory(context, params.id, query),
  ),
  route(catalogueApi.reports, ({ context, params, query }) =>
    engagement.listReports(context, params.id, query),
  ),
  route(catalogueApi.resolveReports, async ({ context, params, body }) => {
    await engagement.resolveReports(context, params.id, body.upTo);
    return catalogue.readCatalogueOffer(context, params.id);
  }),
  route(
    catalogueApi.import,
    async ({ context, caller, query, body }) =>
      importSheet(context, caller.id, await buffer(body), query),
    { bodyLimit: MAX_SHEET_BYTES },
  ),
  route(catalogueApi.export, async ({ context }) => ({
    contentType: 'text/csv; charset=utf-8',
    filename: 'florin-offers.csv',
    body: await exportSheet(context),
  })),
];

export const marketplaceRoutes = [...customerRoutes, ...operatorRoutes];
