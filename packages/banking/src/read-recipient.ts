import { Result, ok } from 'neverthrow';
import { isAbroad, toAccountKey, type BankDetails } from './bank-details';
import { findForeignBank } from './foreign-account';
import { chooseAmount, findSums } from './message/find-amount';
import { findName, findReference, findTown } from './message/find-fields';
import { findForeignAccount, mayBeAbroad } from './message/find-foreign-account';
import { findIbans } from './message/find-iban';
import { OUTSIDE_THE_UK, explainHalfAccount, findUkAccount } from './message/find-uk-account';
import { markTaken, toSpan, type Span } from './message/spans';
import { findLinkQueries, readLinkQuery, type PaymentPrefill } from './payment-link';
import { HANDLE, normaliseHandle } from './recipient';
import { distinct, plainText, problem, unwrap, withoutInvisibles, type Checked } from './text';

const MAX_LENGTH = 4000;
/** Each number is tested against every label, so they are what makes a message slow to read. */
const MAX_NUMBERS = 300;
const NO_PAYEE = 'Enter a @handle, bank details or a payment link.';
const MENTION = /(?<![\p{L}\d_./])@(\S+)/gu;
const LABELLED_HANDLE =
  /\b(?:handle|user(?: ?name)?|florin(?: id)?)(?: is | ?[:=-] ?| (?=\S+$))(\S+)/iu;
/** Text that is a valid handle but, without an @, is more likely the start of bank details. */
const BANK_LIKE = /^(\d{6,8}|\d{14}|(iban)?[a-z]{2}\d\d[a-z]{0,4}\d{9,})$/i;

interface Reading extends PaymentPrefill {
  to: { handle: string } | (BankDetails & { name?: string; town?: string });
}

interface FoundAccount {
  account?: BankDetails;
  spans: Span[];
}

const NO_ACCOUNT: FoundAccount = { spans: [] };

/** Finds the recipient in typed or pasted text. Ambiguous text is refused, never guessed at. */
export function readRecipient(typed: string): Checked<Reading> {
  if (typed.length > MAX_LENGTH) return problem('That is too long. Paste just the details.');
  // An empty field is read as Send opens, and the patterns below are slow on their first use.
  if (!typed) return problem(NO_PAYEE);
  const [link, otherLink] = distinct(findLinkQueries(withoutInvisibles(typed)).map(unwrap));
  if (otherLink !== undefined) return problem('That has more than one link. Paste just one.');
  if (link !== undefined) return readLinkQuery(link);

  const text = plainText(typed);
  const word = unwrap(text);
  const isOneWord = /^@ ?\S+$/.test(word) || (HANDLE.test(word) && !BANK_LIKE.test(word));
  if (isOneWord) return normaliseHandle(word.replace(' ', '')).map(handle => ({ to: { handle } }));

  if ((text.match(/\d+/g)?.length ?? 0) > MAX_NUMBERS)
    return problem('That has too many numbers. Paste just the details.');
  return readMessage(text);
}

/**
 * Runs the most reliable finders first. Each masks what it found, so later ones cannot reuse it.
 */
function readMessage(message: string): Checked<Reading> {
  const mentions = [...message.matchAll(MENTION)].map(toSpan);
  const { ibans, mistake } = findIbans(message);
  const besideIbans = markTaken(message, [...ibans, ...mentions]);
  const foreign = findForeignAccount(besideIbans);
  const { account: foreignAccount, spans } = foreign.unwrapOr(NO_ACCOUNT);
  const dollar = foreignAccount && findForeignBank(foreignAccount)?.currency;
  const sums = findSums(markTaken(besideIbans, spans), dollar);
  const found = foreign.andThen(({ account }) =>
    account ? foreign : findAtHome(besideIbans, sums),
  );
  const besideAccount = markTaken(besideIbans, found.isOk() ? found.value.spans : []);

  const besideSums = markTaken(besideAccount, sums);
  const reference = findReference(besideSums);
  const name = findName(besideSums);
  const town = findTown(besideSums);
  const fields = [...reference.spans, ...name.spans, ...town.spans];
  const prefill = {
    ...chooseAmount(markTaken(besideAccount, fields), sums),
    ...(reference.value && { reference: reference.value }),
  };

  const [iban, otherIban] = distinct(ibans.map(({ iban }) => iban));
  if (otherIban) return problem('That has more than one IBAN. Paste just one.');
  if (mistake && !iban) return problem(mistake);
  const account = found.map(({ account }) => account);
  return chooseDetails(iban, account).andThen(details =>
    details
      ? ok({
          to: {
            ...details,
            ...(name.value && { name: name.value }),
            ...(town.value && isAbroad(details) && { town: town.value }),
          },
          ...prefill,
        })
      : findHandle(message).map(handle => ({ to: { handle }, ...prefill })),
  );
}

function findAtHome(text: string, sums: Span[]): Checked<FoundAccount> {
  const found = findUkAccount(markTaken(text, sums));
  const hasNumbers = found.isErr() || found.value.account !== undefined;
  return hasNumbers && mayBeAbroad(text) ? problem(OUTSIDE_THE_UK) : found;
}

function chooseDetails(
  iban: string | undefined,
  account: Checked<BankDetails | undefined>,
): Checked<BankDetails | undefined> {
  if (!iban) return account;
  if (account.isErr() || !account.value) return ok({ iban });
  return toAccountKey({ iban }) === toAccountKey(account.value)
    ? account
    : problem('That has both an IBAN and another account. Paste just one.');
}

function findHandle(text: string): Checked<string> {
  const mentions = [...text.matchAll(MENTION)].map(([, mention = '']) => mention);
  const loneWord = /^(?!\d+$)[\p{L}\p{M}\d_]+$/u.exec(unwrap(text))?.[0];
  const words = mentions.length > 0 ? mentions : [LABELLED_HANDLE.exec(text)?.[1] ?? loneWord];
  return Result.combine(words.flatMap(word => (word ? [normaliseHandle(unwrap(word))] : [])))
    .map(distinct)
    .andThen(([handle, other]) => {
      if (other) return problem('That has more than one handle. Paste just one.');
      if (handle) return ok(handle);
      const half = explainHalfAccount(text);
      return problem(half && mayBeAbroad(text) ? OUTSIDE_THE_UK : (half ?? NO_PAYEE));
    });
}
