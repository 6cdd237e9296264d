import { Linking } from 'react-native';

// A link may arrive while the user is signed out, so it waits here until there is a navigator.
let pendingUrl: Promise<string | null> | string | null = Linking.getInitialURL();
let listener: ((url: string) => void) | null = null;

Linking.addEventListener('url', ({ url }) => {
  if (listener) listener(url);
  else pendingUrl = url;
});

export const incomingLinks = {
  async getInitialURL() {
    const url = await pendingUrl;
    pendingUrl = null;
    return url;
  },
  subscribe(follow: (url: string) => void) {
    listener = follow;
    return () => {
      listener = null;
    };
  },
};

/** Where the app's paths start, within a link. */
export const LINK_BASE: string | undefined = undefined;

/** Reads the link that is waiting for a navigator, without clearing it. */
export const peekLink = () => Promise.resolve(pendingUrl);

export function forgetLink() {
  pendingUrl = null;
}
