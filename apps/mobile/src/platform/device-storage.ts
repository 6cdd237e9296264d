/** Holds this device's token and unsent sign-outs. It survives sign-out and is not backed up. */
export { secrets as deviceStorage } from './storage';
