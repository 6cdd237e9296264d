export type CatalogueParams = {
  Catalogue: undefined;
};
