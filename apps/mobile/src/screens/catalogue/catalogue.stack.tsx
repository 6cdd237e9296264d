import type { CatalogueParams } from '@/navigation/params/catalogue';
import type { AreaStack } from '@/navigation/routes';

export const catalogueStack: AreaStack<CatalogueParams> = {
  Catalogue: { component: () => null, link: 'catalogue', access: 'reviewer' },
};
