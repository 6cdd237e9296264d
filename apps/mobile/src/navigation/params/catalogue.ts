export type CatalogueParams = {
  Catalogue: undefined;
  CatalogueOffer: { id: string };
  CatalogueEditor: { id: string } | undefined;
  CatalogueHistory: { id: string };
  CatalogueReports: { id: string };
  CatalogueImport: undefined;
  CataloguePartners: undefined;
  CataloguePartner: { id: string } | undefined;
};
