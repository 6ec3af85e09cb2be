import type { Route } from '@card-show/core';

import { endpoints } from '../apps/server/src/http/routes';

export const nameOfRoute = ({ method, path }: Route) => `${method} ${path}`;

/** Every route that the server answers. */
export const routesByName = new Map(endpoints.map(({ route }) => [nameOfRoute(route), route]));
