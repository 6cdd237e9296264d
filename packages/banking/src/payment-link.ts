import { isAsset, parseAmount, toDecimal, type Asset } from '@florin/money';
import { Result, ok } from 'neverthrow';
import { checkReference } from './rails';
import { normaliseHandle } from './recipient';
import { problem, type Checked } from './text';

/** What the payee asks for, beyond where to pay. `amount` is a plain decimal. */
export interface PaymentPrefill {
  amount?: string;
  currency?: Asset;
  reference?: string;
}

const LINK_QUERY = /(?:(?:florin:\/{2,3}|\/app\/)pay|\/pay\/FL\w{8})\/?\?([^\s#]*)/gi;
const BROKEN = 'That payment link is damaged. Ask for it again.';

/** Escapes punctuation too, so that none at the end of a link is mistaken for the sentence's. */
const encode = (value: string) =>
  encodeURIComponent(value).replace(/[!'()*]|\.$/g, mark => `%${mark.charCodeAt(0).toString(16)}`);

const decodeQuery = Result.fromThrowable(
  (query: string) =>
    new Map(
      query.split('&').map(pair => {
        const [name = '', ...value] = pair.split('=');
        return [name, decodeURIComponent(value.join('=').replace(/\+/g, ' '))];
      }),
    ),
  () => ({ message: BROKEN }),
);

/** With the payee's personal reference, the link opens a public page and not the app. */
export function buildPaymentLink(
  baseUrl: string,
  { handle, amount, currency, reference }: PaymentPrefill & { handle: string },
  personalReference?: string,
): string {
  const query = Object.entries({ to: handle, amount, currency, reference })
    .flatMap(([name, value]) => (value ? [`${name}=${encode(value)}`] : []))
    .join('&');
  const path = personalReference ? `/pay/${personalReference}` : '/app/pay';
  return `${baseUrl.replace(/\/$/, '')}${path}?${query}`;
}

export const findLinkQueries = (text: string) =>
  [...text.matchAll(LINK_QUERY)].map(([, query = '']) => query);

export const readLinkQuery = (
  query: string,
): Checked<PaymentPrefill & { to: { handle: string } }> =>
  decodeQuery(query).andThen(fields =>
    Result.combine([
      normaliseHandle(fields.get('to') ?? '').mapErr(() => ({ message: BROKEN })),
      readLinkAmount(fields.get('amount'), fields.get('currency')?.toUpperCase()),
      checkReference('florin', fields.get('reference') ?? ''),
    ]).map(([handle, prefill, reference]) => ({
      to: { handle },
      ...prefill,
      ...(reference && { reference }),
    })),
  );

function readLinkAmount(amount?: string, currency?: string): Checked<PaymentPrefill> {
  if (!currency) return amount ? problem('That link has an amount but no currency.') : ok({});
  if (!isAsset(currency)) return problem('That link asks for a currency that Florin lacks.');
  if (!amount) return ok({ currency });
  return parseAmount(amount, currency)
    .map(minor => ({ amount: toDecimal(minor, currency), currency }))
    .mapErr(() => ({ message: BROKEN }));
}
