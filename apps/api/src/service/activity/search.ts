import { KIND_NAMES } from '@florin/contract';
import { ASSETS, getMinorUnitsPerWhole, readTypedAmount, type Asset } from '@florin/money';
import { forEachPaced } from '#lib/concurrency/long-work';
import { cleanSearch, findSearchedId } from '#lib/database/text-search';

export type Kind = keyof typeof KIND_NAMES;

/** From `least` to `most` minor units, in any of these assets. */
export interface AmountRange {
  least: bigint;
  most: bigint;
  assets: Asset[];
}

/** A word that an entry matches by its text, by its amount or by its kind. */
export interface Term {
  word: string;
  amounts: AmountRange[];
  kinds: Kind[];
}

/** An entry must match every word and every term, unless `id` names a receipt or a payment. */
export interface Search {
  id?: string;
  /** Words that are looked for only in the name and the reference. */
  words: string[];
  terms: Term[];
}

/** Each term adds to the work for every entry, so later words are looked for as text only. */
const MAX_TERMS = 8;
/** As in `1 234 567,89 EUR`. */
const MAX_WORDS_IN_AMOUNT = 4;
const ZERO_DECIMALS = /[.,]00?(?!\d)/;

/** A figure with no decimals stands for any: `1234` finds 1,234.56, and `1234.00` does not. */
function readAmounts(text: string): AmountRange[] {
  if (!/\p{Nd}/u.test(text)) return [];
  const ranges = new Map<string, AmountRange>();
  for (const asset of ASSETS) {
    const least = readTypedAmount(text.replace(/^[-−–]/, ''), { asset }).unwrapOr(undefined);
    if (!least) continue;
    const whole = getMinorUnitsPerWhole(asset);
    const most = least % whole === 0n && !ZERO_DECIMALS.test(text) ? least + whole - 1n : least;
    const key = `${least}-${most}`;
    ranges.set(key, { least, most, assets: [...(ranges.get(key)?.assets ?? []), asset] });
  }
  return [...ranges.values()];
}

/** The kinds that have this word in their name, so `refund`, `refunds` and `refunded` are alike. */
function readKinds(word: string) {
  const forms = ['', 's', 'd', 'ed'];
  const isNamed = (name: string) =>
    name.split(' ').some(part => forms.some(ending => part + ending === word.toLowerCase()));
  return (Object.keys(KIND_NAMES) as Kind[]).filter(kind =>
    isNamed(KIND_NAMES[kind].toLowerCase()),
  );
}

/** An amount may span several words, such as `40 EUR`. Each of those words then matches it. */
async function readTerms(words: string[]) {
  const terms = words.map((word): Term => ({ word, amounts: [], kinds: readKinds(word) }));
  await forEachPaced(terms.keys(), start => {
    const furthest = Math.min(terms.length, start + MAX_WORDS_IN_AMOUNT);
    for (let end = start + 1; end <= furthest; end += 1) {
      const amounts = readAmounts(words.slice(start, end).join(' '));
      for (const term of terms.slice(start, end)) term.amounts.push(...amounts);
    }
  });
  return terms;
}

/** Undefined if there is nothing to look for. */
export async function readSearch(typed?: string): Promise<Search | undefined> {
  const text = cleanSearch(typed);
  if (!text) return undefined;
  const all = await readTerms(text.split(/\s+/));
  const terms = all.filter(term => term.amounts.length + term.kinds.length > 0).slice(0, MAX_TERMS);
  const words = all.filter(term => !terms.includes(term)).map(term => term.word);
  return { id: findSearchedId(text), words, terms };
}
