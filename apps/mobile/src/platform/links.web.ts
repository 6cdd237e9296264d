/** The address bar keeps a link until there is a navigator to follow it. */
export const incomingLinks = {};

export const LINK_BASE = __DEV__ ? undefined : 'app';

export const peekLink = () => Promise.resolve(location.href);

export const forgetLink = () => history.replaceState(null, '', LINK_BASE ? `/${LINK_BASE}/` : '/');
