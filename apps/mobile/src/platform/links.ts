import { Linking } from 'react-native';

// A link may arrive while the user is signed out, so it waits here until there is a navigator.
let waiting: Promise<string | null> | string | null = Linking.getInitialURL();
let follower: ((url: string) => void) | null = null;

Linking.addEventListener('url', ({ url }) => {
  if (follower) follower(url);
  else waiting = url;
});

export const incomingLinks = {
  async getInitialURL() {
    const url = await waiting;
    waiting = null;
    return url;
  },
  subscribe(follow: (url: string) => void) {
    follower = follow;
    return () => {
      follower = null;
    };
  },
};

/** Where the app's paths start, within a link. */
export const LINK_BASE: string | undefined = undefined;

export function forgetLink() {
  waiting = null;
}
