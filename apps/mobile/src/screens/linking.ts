import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import type { RootParams } from '@/navigation/routes';
import { API_URL } from '@/platform/api-address';
import { LINK_BASE, incomingLinks } from '@/platform/links';
import { ROUTES } from './areas';

const screens = {
  Tabs: {
    screens: {
      Wallets: '',
      Activity: 'activity',
      Marketplace: 'marketplace',
      Review: 'review',
      Profile: 'profile',
    },
  },
  ...Object.fromEntries(
    Object.entries(ROUTES).flatMap(([name, { link }]) => (link ? [[name, link]] : [])),
  ),
};

export const linking: LinkingOptions<RootParams> = {
  ...incomingLinks,
  prefixes: ['florin://', `${API_URL}/app`],
  config: { path: LINK_BASE, initialRouteName: 'Tabs', screens },
  // A step with no link of its own keeps the address before it, and its params stay out of history.
  getPathFromState(state, options) {
    const routes = state.routes.filter(route => route.name in screens);
    const path = getPathFromState({ routes: routes.slice(-1) } as typeof state, options);
    return path === `/${LINK_BASE}` ? `${path}/` : path;
  },
};
