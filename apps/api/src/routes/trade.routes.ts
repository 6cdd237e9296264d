import type { Route } from './http/route';

export const tradeRoutes: Route[] = [];
