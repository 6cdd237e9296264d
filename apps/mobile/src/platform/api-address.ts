import Constants from 'expo-constants';

/** A development build finds the API on the computer that serves its JavaScript. */
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:4000`;
