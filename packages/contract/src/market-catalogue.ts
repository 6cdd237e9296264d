import { Type, type Static } from '@sinclair/typebox';
import { endpoint } from './endpoint';
import { EXPECTED, TextByField } from './market-edits';
import { REPORT_REASONS } from './market-offers';
import { MarketPartner, PartnerEdit, PartnerFields } from './market-partners';
import { FieldChange, ImportQuery, ImportResult } from './market-sheets';
import { OFFER_CATEGORIES, OFFER_FIELDS, OFFER_STATUSES, OfferFields } from './offer-fields';
import { ById, Id, Instant, Page, PageQuery, nullable, oneOf } from './shapes';

export const MAX_CELL_LENGTH = 1000;

const Field = oneOf(OFFER_FIELDS);

export const OfferCells = TextByField(
  OFFER_FIELDS,
  MAX_CELL_LENGTH,
  'An offer’s fields as text, each read like a cell of a sheet',
);
export type OfferCells = Static<typeof OfferCells>;

const OfferEdit = Type.Object({
  cells: OfferCells,
  expected: Type.Optional(TextByField(OFFER_FIELDS, MAX_CELL_LENGTH, EXPECTED)),
  revision: Type.Optional(
    Type.Integer({ description: 'The one that was edited. If since changed: terms_changed' }),
  ),
});
export type OfferEdit = Static<typeof OfferEdit>;

export const FieldProblem = Type.Object({ field: Field, message: Type.String() });
export type FieldProblem = Static<typeof FieldProblem>;

export const CatalogueOffer = Type.Object({
  id: Id,
  revision: Type.Integer(),
  fields: OfferFields,
  /** Why customers do not see an offer whose status is `published`. */
  heldBack: nullable(oneOf(['partner_paused', 'not_started'])),
  views: Type.Integer(),
  opens: Type.Integer(),
  reports: Type.Integer(),
  openReports: Type.Integer(),
  updatedAt: Instant,
});
export type CatalogueOffer = Static<typeof CatalogueOffer>;

export const CatalogueOfferDetail = Type.Object({
  ...CatalogueOffer.properties,
  obstacles: Type.Array(FieldProblem, { description: 'What stands in the way of publishing' }),
});
export type CatalogueOfferDetail = Static<typeof CatalogueOfferDetail>;

export const OfferRevision = Type.Object({
  id: Type.String(),
  at: Instant,
  by: nullable(Type.String({ description: 'A reviewer’s handle, or null for Florin itself' })),
  source: oneOf(['editor', 'import', 'schedule']),
  created: Type.Boolean(),
  changes: Type.Array(FieldChange),
});
export type OfferRevision = Static<typeof OfferRevision>;

export const OfferReport = Type.Object({
  id: Type.String(),
  reason: oneOf(REPORT_REASONS),
  note: Type.String(),
  at: Instant,
  resolved: Type.Boolean(),
});
export type OfferReport = Static<typeof OfferReport>;

export const CatalogueQuery = PageQuery({
  status: Type.Optional(oneOf(OFFER_STATUSES)),
  category: Type.Optional(oneOf(OFFER_CATEGORIES)),
  reported: Type.Optional(Type.Boolean({ description: 'Only those with an open report' })),
  q: Type.Optional(Type.String({ maxLength: 100 })),
});
export type CatalogueQuery = Static<typeof CatalogueQuery>;

const reviewer = { access: 'reviewer' } as const;
const ofOnePartner = { ...reviewer, params: ById, response: MarketPartner } as const;
const ofOneOffer = { ...reviewer, params: ById, response: CatalogueOfferDetail } as const;

export const catalogueApi = {
  partners: endpoint({
    ...reviewer,
    method: 'GET',
    path: '/admin/market-partners',
    summary: 'Every partner, by name',
    response: Page(MarketPartner),
  }),
  addPartner: endpoint({
    ...reviewer,
    method: 'POST',
    path: '/admin/market-partners',
    summary: 'Add a partner',
    body: PartnerFields,
    response: MarketPartner,
  }),
  editPartner: endpoint({
    ...ofOnePartner,
    method: 'PUT',
    path: '/admin/market-partners/:id',
    summary: 'Change a partner’s details',
    body: PartnerEdit,
  }),
  pausePartner: endpoint({
    ...ofOnePartner,
    method: 'PUT',
    path: '/admin/market-partners/:id/paused',
    summary: 'Pause or resume a partner, and with it all its offers',
    body: Type.Object({ paused: Type.Boolean() }),
  }),
  offers: endpoint({
    ...reviewer,
    method: 'GET',
    path: '/admin/market-offers',
    summary: 'The catalogue with views, opens and reports, the latest change first',
    query: CatalogueQuery,
    response: Page(CatalogueOffer),
  }),
  offer: endpoint({
    ...ofOneOffer,
    method: 'GET',
    path: '/admin/market-offers/:id',
    summary: 'One offer, and what stands in the way of publishing it',
  }),
  addOffer: endpoint({
    ...reviewer,
    method: 'POST',
    path: '/admin/market-offers',
    summary: 'Add an offer. A refusal lists `problems` by field',
    body: Type.Object({ cells: OfferCells }),
    response: CatalogueOfferDetail,
  }),
  editOffer: endpoint({
    ...ofOneOffer,
    method: 'PATCH',
    path: '/admin/market-offers/:id',
    summary: 'Change the given fields, `status` among them. Empty text clears a field',
    body: OfferEdit,
  }),
  history: endpoint({
    ...ofOneOffer,
    method: 'GET',
    path: '/admin/market-offers/:id/history',
    summary: 'Every change to an offer',
    query: PageQuery({}),
    response: Page(OfferRevision),
  }),
  reports: endpoint({
    ...ofOneOffer,
    method: 'GET',
    path: '/admin/market-offers/:id/reports',
    summary: 'What customers have reported about an offer',
    query: PageQuery({}),
    response: Page(OfferReport),
  }),
  resolveReports: endpoint({
    ...ofOneOffer,
    method: 'POST',
    path: '/admin/market-offers/:id/reports/resolve',
    summary: 'Mark an offer’s reports as dealt with, up to the newest one seen',
    body: Type.Object({ upTo: Type.String({ pattern: '^\\d{1,18}$' }) }),
  }),
  import: endpoint({
    ...reviewer,
    method: 'POST',
    path: '/admin/market-offers/import',
    summary: 'Add and change offers from a sheet: all of it, or nothing',
    consumes: 'text/csv',
    query: ImportQuery,
    response: ImportResult,
  }),
  export: endpoint({
    ...reviewer,
    method: 'GET',
    path: '/admin/market-offers/export',
    work: 'export',
    summary: 'The catalogue as a sheet, fit to import again',
    produces: ['text/csv'],
  }),
};
