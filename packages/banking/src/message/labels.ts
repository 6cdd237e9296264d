// The words that people put beside the parts of a payment, as sources of regular expressions.

/** Turns a list such as `due by` into the pattern `(?:due|by)`. An underscore is a space. */
export const anyWord = (words: string) =>
  `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})`;

export const NUMBER_WORD = String.raw`(?:no|nr|num(?:ber)?|id|#)`;

export const SORT_CODE = String.raw`(?:so?rt(?:ing)?[ -]?(?:co?de?)?|s[ ./]?c(?:ode)?)`;

export const ACCOUNT = String.raw`(?:a[./]?c+(?:oun|n)?t?|a/?n)(?:\W{0,2}${NUMBER_WORD})?`;

/** The bank codes of other countries, some of which also have six digits. */
export const FOREIGN_BANK_CODE = anyWord(
  'b\\.?s\\.?b routing aba ach transit institution ifsc blz nsc clearing bank_code branch_code',
);

/** Before "account" or "reference", these words mean a firm's own records, not bank details. */
export const SOMEONE_ELSES = anyWord(`
  customer client your member membership supplier tenant student
  order booking policy loan old previous former closed from`);

/** Labels for numbers that are neither bank details nor amounts. */
export const OTHER_NUMBER = anyWord(`
  ref reference invoice inv order po booking ticket policy customer client member membership
  company reg registration vat charity case claim job quote meter tracking pin code
  tel telephone phone mobile mob fax call text ring whatsapp
  date dated due by on from until before issued expires born dob
  flat apartment apt unit room floor suite house plot box`);

export const REFERENCE = String.raw`ref(?:erence)?\b(?:\.? ${NUMBER_WORD}\b)?`;

/** Any label. One field's value ends where the next field's label starts. */
export const ANY_LABEL = String.raw`\b(?:${[
  String.raw`(?:bank )?(?:${SORT_CODE}|${ACCOUNT})\W{0,4}(?:is )?(?=[\d\uFFFC])`,
  String.raw`so?rt[ -]?code|iban|bic\b ?:?|swift(?: code|/bic| ?:)|amount\b`,
  String.raw`(?:payment |your |our )?${REFERENCE}`,
  String.raw`(?:(?:account|acc|a/c|bank|customer) )?(?:name|holder) ?:`,
  String.raw`(?:bank|address|total|due(?: date)?|date|tel|phone|email|payee|beneficiary|town|city|country) ?:`,
].join('|')})`;
