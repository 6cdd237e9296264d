import type { Route } from './http/route';

export const lendingRoutes: Route[] = [];
