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
  // A screen without a link keeps the previous URL, so its params stay out of browser history.
  getPathFromState(state, options) {
    // The stack also calls this with one route, for its Back link. If that has no link, use Tabs.
    const routes = [{ name: 'Tabs' }, ...state.routes.filter(route => route.name in screens)];
    const path = getPathFromState({ routes: routes.slice(-1) } as typeof state, options);
    return path === `/${LINK_BASE}` ? `${path}/` : path;
  },
};
