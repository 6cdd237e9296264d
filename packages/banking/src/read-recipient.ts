import { Result, ok } from 'neverthrow';
import { ukAccountOf, type BankDetails } from './bank-details';
import { findIban } from './find-iban';
import { findUkAccount } from './find-uk-account';
import { liftLabelled, liftSum } from './message-fields';
import { findLinkQueries, readLinkQuery, type PaymentWish } from './payment-link';
import { HANDLE, normaliseHandle } from './recipient';
import { distinct, plainText, problem, unwrap, withoutInvisibles, type Checked } from './text';

const MAX_LENGTH = 4000;
const MENTION = /(?<![\p{L}\d_./])@(\S+)/gu;
const LABELLED_HANDLE =
  /\b(?:handle|user(?: ?name)?|florin(?: id)?)(?: is | ?[:=-] ?| (?=\S+$))(\S+)/iu;
/** Words that fit a handle but are bank details, or the start of them, unless they follow an @. */
const BANK_LIKE = /^(\d{6,8}|\d{14}|(iban)?[a-z]{2}\d\d[a-z]{0,4}\d{9,})$/i;

interface Reading extends PaymentWish {
  to: { handle: string } | (BankDetails & { name?: string });
}

/** Finds whom to pay in whatever was typed or pasted. Where there is a choice it never guesses. */
export function readRecipient(typed: string): Checked<Reading> {
  if (typed.length > MAX_LENGTH) return problem('That is too long. Paste just the details.');
  const [link, otherLink] = distinct(findLinkQueries(withoutInvisibles(typed)).map(unwrap));
  if (otherLink !== undefined) return problem('That has more than one link. Paste just one.');
  if (link !== undefined) return readLinkQuery(link);

  const text = plainText(typed);
  const word = unwrap(text);
  const isOneWord = /^@ ?\S+$/.test(word) || (HANDLE.test(word) && !BANK_LIKE.test(word));
  if (isOneWord) return normaliseHandle(word.replace(' ', '')).map(handle => ({ to: { handle } }));

  const { name, reference, rest } = liftLabelled(text);
  return findIban(rest).andThen(({ iban, rest: besideIban }) => {
    const { sum, rest: figures } = liftSum(besideIban);
    const wish = { ...sum, ...(reference && { reference }) };
    return chooseDetails(iban, figures).andThen(details =>
      details
        ? ok({ to: { ...details, ...(name && { name }) }, ...wish })
        : findHandle(text).map(handle => ({ to: { handle }, ...wish })),
    );
  });
}

function chooseDetails(iban: string | undefined, text: string): Checked<BankDetails | undefined> {
  const account = findUkAccount(text.replace(MENTION, '\n'));
  if (!iban) return account;
  if (account.isErr() || !account.value) return ok({ iban });
  const within = ukAccountOf({ iban });
  return within?.sortCode === account.value.sortCode &&
    within.accountNumber === account.value.accountNumber
    ? account
    : problem('That has both an IBAN and another account. Paste just one.');
}

function findHandle(text: string): Checked<string> {
  const mentions = [...text.matchAll(MENTION)].map(([, mention = '']) => mention);
  const loneWord = /^[\p{L}\p{M}\d_]+$/u.exec(unwrap(text))?.[0];
  const words = mentions.length > 0 ? mentions : [LABELLED_HANDLE.exec(text)?.[1] ?? loneWord];
  return Result.combine(words.flatMap(word => (word ? [normaliseHandle(unwrap(word))] : [])))
    .map(distinct)
    .andThen(([handle, other]) => {
      if (other) return problem('That has more than one handle. Paste just one.');
      return handle
        ? ok(handle)
        : problem('Enter a @handle, a sort code and account number, an IBAN or a payment link.');
    });
}
