export {
  formatIban,
  formatSortCode,
  makeIban,
  normaliseBankDetails,
  extractUkAccount,
  getAccountCountry,
  isAbroad,
  toAccountKey,
} from './bank-details';
export type { BankDetails, UkAccount } from './bank-details';
export { findForeignBank, formatBsb } from './foreign-account';
export { passesModulus } from './modulus';
export { parseModulusTables } from './modulus-tables';
export type { ModulusTables } from './modulus-tables';
export { buildPaymentLink } from './payment-link';
export { RAIL_LIMITS, checkReference, selectDefaultRail } from './rails';
export { readRecipient } from './read-recipient';
export {
  describeRecipient,
  normalisePayeeField,
  normaliseHandle,
  normaliseRecipient,
} from './recipient';
export type { Recipient } from './recipient';
