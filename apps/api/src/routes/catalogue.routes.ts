import { buffer } from 'node:stream/consumers';
import { MAX_SHEET_BYTES, catalogueApi } from '@florin/contract';
import * as catalogue from '#service/catalogue/catalogue.service';
import * as partners from '#service/catalogue/partners.service';
import * as reports from '#service/catalogue/reports.service';
import { exportSheet, importSheet } from '#service/catalogue/sheet/sheet.service';
import { route } from './http/route';

export const catalogueRoutes = [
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
    reports.listReports(context, params.id, query),
  ),
  route(catalogueApi.resolveReports, async ({ context, params, body }) => {
    await reports.resolveReports(context, params.id, body.upTo);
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
