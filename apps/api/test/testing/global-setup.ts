import { fileURLToPath } from 'node:url';
import { prepareFlorin } from './prepare';

/** The global set-up of the API's tests and of the browser tests. */
export default () => prepareFlorin(fileURLToPath(new URL('../../../..', import.meta.url)));
