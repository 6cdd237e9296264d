import type { Route } from './http/route';

export const payeesRoutes: Route[] = [];
