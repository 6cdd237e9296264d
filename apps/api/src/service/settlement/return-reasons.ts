const REASONS = new Map([
  ['AC01', 'The bank could not find that account.'],
  ['AC04', 'That account is closed.'],
  ['AC06', 'That account cannot take payments at the moment.'],
  ['AG01', 'That account cannot take this kind of payment.'],
  ['AM05', 'The bank took it for a duplicate.'],
  ['MS02', 'The payee refused it.'],
]);

/** An ISO 20022 return code in plain words. A regulatory return is never explained. */
export const explainReturn = (code: string) =>
  REASONS.get(code) ?? 'The bank did not accept it, and gave no reason.';
