/** The API serves the web build. Under Metro it is on its own port of the same host. */
const servedBy = __DEV__ ? `http://${location.hostname}:4000` : location.origin;

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? servedBy;
