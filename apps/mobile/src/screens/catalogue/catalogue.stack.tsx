import type { CatalogueParams } from '@/navigation/params/catalogue';
import type { AreaRoutes } from '@/navigation/routes';
import { CatalogueOfferScreen } from './catalogue-offer.screen';
import { CatalogueScreen } from './catalogue.screen';
import { ImportScreen } from './import.screen';
import { OfferEditorScreen } from './offer-editor.screen';
import { OfferHistoryScreen } from './offer-history.screen';
import { OfferReportsScreen } from './offer-reports.screen';
import { PartnerScreen } from './partner.screen';
import { PartnersScreen } from './partners.screen';

const access = 'reviewer';

export const catalogueRoutes: AreaRoutes<CatalogueParams> = {
  Catalogue: { component: CatalogueScreen, link: 'catalogue', access },
  CatalogueOffer: { component: CatalogueOfferScreen, link: 'catalogue/offers/:id', access },
  CatalogueEditor: { component: OfferEditorScreen, link: 'catalogue/editor', access },
  CatalogueHistory: { component: OfferHistoryScreen, link: 'catalogue/offers/:id/history', access },
  CatalogueReports: { component: OfferReportsScreen, link: 'catalogue/offers/:id/reports', access },
  CatalogueImport: { component: ImportScreen, link: 'catalogue/import', access },
  CataloguePartners: { component: PartnersScreen, link: 'catalogue/partners', access },
  CataloguePartner: { component: PartnerScreen, link: 'catalogue/partner', access },
};
