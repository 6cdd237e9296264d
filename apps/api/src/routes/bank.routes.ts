import type { Route } from './http/route';

export const bankRoutes: Route[] = [];
