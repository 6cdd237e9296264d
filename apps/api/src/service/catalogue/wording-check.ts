import type { FieldProblem, OfferCategory, OfferFields } from '@florin/contract';
import { grossFromAer, roundRate } from '@florin/offers';
import { toPlainCharacters } from '#lib/tables/text';
import { parsePercent, parseTiers, paymentsPerYear } from './figures';

/** A pattern for any of these phrases as whole words. A space in one may be left out. */
const matchPhrases = (...phrases: string[]) =>
  new RegExp(`\\b(${phrases.join('|').replaceAll(' ', ' ?')})s?\\b`, 'i');

const BANNED_PRODUCTS = [
  matchPhrases('pay day\\w*', '(pay|wage|salary|cash) advance', 'earned wage access'),
  matchPhrases('pay (cheque|check|packet) (loan|advance)', 'hcstc'),
  matchPhrases('(until|till?) (your )?(next )?(pay (cheque|check|packet)|wage)'),
  matchPhrases('high cost short term', 'short term high cost'),
  matchPhrases('crypto\\w*', 'bit coin\\w*', 'ether(eum)?', '(stable|doge|lite|alt|meme) coin'),
  matchPhrases('btc', 'eth', 'xrp', 'usd[ct]', 'solana', 'cardano', 'tether', 'nft', 'defi'),
  matchPhrases('block chain', 'staking', '(digital|virtual) (asset|coin|token|currenc(y|ie))'),
  matchPhrases('(peer|person) (to|2) (peer|person)', 'p 2 p\\w*', 'peer (peer|loan)'),
  matchPhrases('(peer|crowd|social|marketplace) lend(ing|er)', '(loan|debt) based crowd funding'),
  matchPhrases('innovative finance', 'ifisa'),
  // Case matters here, so that "if ISA rules change" is allowed.
  /\bI ?F ?I ?S ?As?\b/,
];

/** Up to three words, but none that makes a condition, as in "rate guaranteed once approved". */
const FEW_WORDS =
  '(\\s(?!(on|upon|at|by|with|once|after|if|when|from|for|until|subject)\\b)\\w+){0,3}';
const ACCEPTED = '(accept(ance|ed)|approv(al|ed))';
const REFUSED = '(refused|declined|rejected|turned (down|away))';
const EVERYONE = '(every one|everybody|anyone|anybody|(all|every) applica(nt|tion)s?)';

const CERTAIN_APPROVAL = matchPhrases(
  `guaranteed?${FEW_WORDS} approv(al|ed)`,
  '100 (per cent )?approv(al|ed)',
  'approv(al|ed) (is )?(100 )?guaranteed?',
);
const CERTAIN_CREDIT = matchPhrases(
  `(guaranteed?${FEW_WORDS}|assured|100|100 per cent) (to be )?${ACCEPTED}`,
  'guaranteed? (loan|mortgage|credit|yes)',
  `${ACCEPTED} (is )?(100 )?(guaranteed?|assured|certain|for (all|${EVERYONE}))`,
  `(${EVERYONE}|all|always) (is |s |are |gets? |will be )?(accepted|approved)`,
  `(accept|approve|says? yes to) ${EVERYONE}`,
  `(nobody|no one|never|cannot|can t|won t) (is |gets? |be )?(ever )?${REFUSED}`,
  'never says? no',
  'always says? yes',
  '(no|without( a| any)?) (credit (check|search(es)?)|refusal|rejection)',
);
const CERTAIN_GAIN = matchPhrases(
  'guaranteed (return|profit|growth|gain)',
  '(return|profit|growth|gain)s? (is |are )?guaranteed',
  'risk free',
  '(no|zero) risk',
  '(cannot|can t) lose',
  'never lose (money|a penny)',
);

/** Honest warnings that use the words of a promise. */
const DISCLAIMER = /\b(not|cannot|t) guarantee\b|\b(is|are) not risk free/gi;

/** "Guaranteed acceptance" is true of some life cover, and a bond's return is guaranteed. */
const FALSE_PROMISES: Partial<Record<OfferCategory, RegExp>> = {
  loan: CERTAIN_CREDIT,
  mortgage: CERTAIN_CREDIT,
  investment: CERTAIN_GAIN,
};

export const BANNED_REASON = 'Florin lists no payday, crypto or peer-to-peer offers';

/** Where a capital starts a word within another, as in "QuickPayday" or "BTCSaver". */
const INNER_WORD = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu;

/** Why these words may not be shown, whatever their accents, width, spacing or punctuation. */
export function describeBannedWords(text: string, category?: OfferCategory): string[] {
  const words = text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(DISCLAIMER, '|');
  const readings = `${words}|${words.replace(INNER_WORD, ' ')}`;
  const find = (patterns: (RegExp | undefined)[]) =>
    patterns.flatMap(pattern => pattern?.exec(readings)?.[0].trim() ?? []).slice(0, 1);
  return [
    ...find(BANNED_PRODUCTS).map(found => `${BANNED_REASON}, and this mentions “${found}”.`),
    ...find([CERTAIN_APPROVAL, category && FALSE_PROMISES[category]]).map(
      found => `“${found}” is a promise that no firm can make to everyone. Take it out.`,
    ),
  ];
}

const FIGURE = /(?<![\d£.,])(\d+(?:[.,]\d+)?) ?(?:%|per ?cent|pc\b|(?=APR|AER))/gi;
const LABEL_AFTER = /^[ (]*(?:(?:rep\w*\.?|typical|fixed|variable) )*(APR|AER)/i;
const LABEL_BEFORE = /\b(APR|AER)C?:? (?:(?:of|is|from|only|just|as low as) )*$/i;
/** Words that show a percentage to be a share of something, and not the offer's rate. */
const SHARE_AFTER =
  /^ ?(of|off|above|below|over (the )?(base|bank)|deposit|cashback|discount|overpay\w*|ltv|loan.to.value)\b/i;
const SHARE_BEFORE =
  /\b(overpay|withdraw|deposit|cashback|discount|plus)\w*( (of|by|up|to|from|just|only|as|little|low|much|at|least|an?|extra))* $/i;
const NO_INTEREST = /\b(interest.free|(no|zero) interest(?! rate))\b/gi;

function listHeadlineRates(fields: OfferFields, label: string) {
  const headline = label.toUpperCase() === 'APR' ? fields.apr : fields.aer;
  return headline ? [parsePercent(headline), ...parseTiers(fields).map(tier => tier.rate)] : [];
}

/** Every percentage that the offer states, and those that follow from them. */
function listOwnRates(fields: OfferFields) {
  const { bonusRate, platformFee, fundFee, maxLtv } = fields;
  const stated = [
    ...[bonusRate, fields.rateAboveCap, platformFee, fundFee, maxLtv],
    ...[fields.initialRate, fields.secondRate, fields.laterRate, fields.earlyRepaymentCharge],
  ];
  return [
    ...stated.flatMap(rate => (rate ? parsePercent(rate) : [])),
    ...listHeadlineRates(fields, 'APR'),
    ...listHeadlineRates(fields, 'AER').flatMap(aer => [
      aer,
      aer - parsePercent(bonusRate),
      roundRate(grossFromAer(aer, paymentsPerYear(fields)), 2),
    ]),
    ...(platformFee ? [parsePercent(platformFee) + parsePercent(fundFee)] : []),
    ...(maxLtv ? [100 - parsePercent(maxLtv)] : []),
  ];
}

function describeFalseRates(typed: string, fields: OfferFields): string[] {
  const isCredit = fields.category === 'loan' || fields.category === 'mortgage';
  const plain = toPlainCharacters(typed);
  const text = isCredit ? plain.replace(NO_INTEREST, '0% APR') : plain;
  return [...text.matchAll(FIGURE)].flatMap(({ 0: whole, 1: figure = '', index }) => {
    const [before, after] = [text.slice(0, index), text.slice(index + whole.length)];
    const label = (LABEL_AFTER.exec(after) ?? LABEL_BEFORE.exec(before))?.[1]?.toUpperCase();
    const quoted = Number(figure.replace(',', '.'));
    const isShare = quoted === 100 || SHARE_AFTER.test(after) || SHARE_BEFORE.test(before);
    if (!label && isShare) return [];
    const headline = label ? listHeadlineRates(fields, label) : [];
    const rates = headline.length > 0 ? headline : listOwnRates(fields);
    if (rates.length === 0 || rates.some(rate => roundRate(rate, 3) === quoted)) return [];
    return headline.length > 0
      ? `This promises ${figure}% ${label}, but the offer’s ${label} is ${rates[0]}%.`
      : `This says ${figure}%, which is not one of the offer’s rates.`;
  });
}

/** Checks the words that customers read for banned products, false promises and wrong rates. */
export const checkWording = (fields: OfferFields): FieldProblem[] =>
  (['title', 'summary', 'partner'] as const).flatMap(field => {
    const text = fields[field] ?? '';
    return [
      ...describeBannedWords(text, fields.category),
      ...(field === 'partner' ? [] : describeFalseRates(text, fields)),
    ].map(message => ({ field, message }));
  });
