export type CatalogueParams = {
  Catalogue: { shown?: 'reported' } | undefined;
  CatalogueOffer: { id: string };
  CatalogueEditor: { id: string } | undefined;
  CatalogueHistory: { id: string };
  CatalogueReports: { id: string };
  CatalogueImport: undefined;
  CataloguePartners: undefined;
  CataloguePartner: { id: string } | undefined;
};
