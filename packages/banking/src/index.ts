export {
  formatIban,
  formatSortCode,
  makeIban,
  normaliseBankDetails,
  ukAccountOf,
} from './bank-details';
export type { BankDetails, UkAccount } from './bank-details';
export { passesModulus } from './modulus';
export { parseModulusTables } from './modulus-tables';
export type { ModulusTables } from './modulus-tables';
export { paymentLink } from './payment-link';
export { RAIL_LIMITS, checkReference, railFor } from './rails';
export { readRecipient } from './read-recipient';
export { describeRecipient, normaliseRecipient } from './recipient';
export type { Recipient } from './recipient';
