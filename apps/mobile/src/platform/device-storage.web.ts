/** Holds the token by which the API knows this browser, and sign-outs that it has yet to hear of. */
export { lasting as deviceStorage } from './storage';
