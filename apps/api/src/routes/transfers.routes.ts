import type { Route } from './http/route';

export const transfersRoutes: Route[] = [];
