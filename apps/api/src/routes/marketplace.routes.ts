import type { Route } from './http/route';

export const marketplaceRoutes: Route[] = [];
