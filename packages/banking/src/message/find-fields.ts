import { distinct, unwrap } from '../text';
import { ANY_LABEL, REFERENCE, SOMEONE_ELSES, anyWord } from './labels';
import { TAKEN, textBefore, toSpan, type Span } from './spans';

/** A labelled piece of text. It has no value if the text is ambiguous. */
interface Candidate extends Span {
  value?: string;
  /** A label that can only mean this payment, such as "Payment reference", outranks a plain one. */
  isSpecific: boolean;
}

const AFTER_LABEL = String.raw`(?: is\b)?[ .*]{0,2}([:=#-]?)[ *]{0,2}`;
const REFERENCE_LABEL = new RegExp(String.raw`(?<![@\w])${REFERENCE}${AFTER_LABEL}`, 'gi');
const NAME_LABEL = new RegExp(
  String.raw`\b(?:name on (?:the )?account|(?:account|acc|acct|a/c|payee|beneficiary|recipient)(?: holder)?(?:'s)? name|(?:account )?holder|payee|beneficiary|recipient|pay(?:able)? to|name)\b(?= is |[ *]{0,2}[:=-]|\n)${AFTER_LABEL}`,
  'gi',
);
const TOWN_LABEL = new RegExp(
  String.raw`\b(?:(?:payee|beneficiary|recipient)(?:'s)? )?(?:town|city)(?:(?:/| or )(?:town|city))?(?=[ *]{0,2}[:=])${AFTER_LABEL}`,
  'gi',
);
const CODE_AS_REFERENCE = /(?<=^|\s)(\S{1,40}) as (?:the|a|your) (?:payment )?ref(?:erence)?\b/gi;
const OTHER_REFERENCE = new RegExp(
  String.raw`\b(?:${SOMEONE_ELSES}|our|for|no|invoice|case|quote|job|transaction) $`,
  'i',
);

const VALUE_END = new RegExp(String.raw`\n|${TAKEN}| \||(?<=^|[ (])${ANY_LABEL}`, 'i');
const SIGN_OFF =
  /(?:[ ,.!-]{1,4}|^)(?:(?:(?:many )?thanks?(?: you)?|thx|cheers|ta|please|pls|regards|xx?)\b\W{0,4}){1,3}$/i;
/** A full stop after an initial or a short form such as "St." ends no sentence. */
const SENTENCE_END = /(?<=\p{L}{4}|\d)\. |[!?;] /u;

/** Words of an instruction or a remark, which no name or reference is made of. */
const PROSE = new RegExp(
  String.raw`(?:^|[ (])${anyWord(`
    please use quote include see your you i i'll me we it is if when as so must should can
    needed required optional below above later follow tbc tba none n/a`)}(?=$|[ ,.)])`,
  'i',
);
/** A gap in a template, such as "<invoice number>", which the payer is meant to fill. */
const PLACEHOLDER = /^[<[{][\p{L} ]*\p{Ll}[>\]}]/u;
const WHEN =
  /\b(?:by|before|to|today|tonight|tomorrow|asap|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b/i;

/** The payment's reference, and every span that was labelled as some reference. */
export function findReference(text: string) {
  const labels = [...text.matchAll(REFERENCE_LABEL)];
  const candidates = labels.map(label => {
    const before = textBefore(text, toSpan(label));
    const isSpecific = /\b(?:payment|transfer|bank|bacs) $/i.test(before);
    // "Please quote reference" asks for it, where "Quote ref" labels a price quote.
    const isOurs = isSpecific || /\bplease quote $/i.test(before) || !OTHER_REFERENCE.test(before);
    return { ...readValue(text, label), isSpecific, isOurs };
  });
  const quoted = [...text.matchAll(CODE_AS_REFERENCE)].flatMap(match => {
    const value = unwrap(match[1] ?? '');
    const isWhole = /\b(?:use|using|put|quote|quoting|with|add|include) $/i.test(
      textBefore(text, toSpan(match)),
    );
    return isWhole && isCode(value) ? [{ ...toSpan(match), value, isSpecific: true }] : [];
  });
  const value = choose(quoted.length > 0 ? quoted : candidates.filter(({ isOurs }) => isOurs));
  return { value, spans: candidates.filter(candidate => candidate.value) };
}

/** The name on the account. A plain "Name" counts only with no word before it, such as "Bank". */
export function findName(text: string) {
  const candidates = [...text.matchAll(NAME_LABEL)].flatMap(label => {
    const isSpecific = !/^name\b(?! on)/i.test(label[0]);
    const before = textBefore(text, toSpan(label));
    const isQualified = /(?<!\bfull|\bmy|\bthe)(?<=\p{L})(?:'s)? $/iu.test(before);
    const isOthers = isSpecific ? /\b(?:policy|card|customer|your) $/i.test(before) : isQualified;
    return isOthers ? [] : [{ ...readValue(text, label, true), isSpecific }];
  });
  const value = choose(candidates);
  return { value: value && /\p{L}/u.test(value) ? value : undefined, spans: candidates };
}

/** The payee's town. That of their bank or its branch is another thing. */
export function findTown(text: string) {
  const candidates = [...text.matchAll(TOWN_LABEL)]
    .filter(
      label => !/\b(?:bank|branch|your|billing)(?:'s)? $/i.test(textBefore(text, toSpan(label))),
    )
    .map(label => ({ ...readValue(text, label, true), isSpecific: false }));
  return { value: choose(candidates), spans: candidates };
}

/** The one value that the best labels agree on. */
function choose(candidates: Candidate[]) {
  const specific = candidates.filter(({ isSpecific }) => isSpecific);
  const [value, other] = distinct(
    (specific.length > 0 ? specific : candidates).flatMap(candidate => candidate.value ?? []),
  );
  return other === undefined ? value : undefined;
}

const isCode = (word: string) => /^[\p{L}\d/_-]+$/u.test(word) && /\d|^\p{Lu}{3,}$/u.test(word);

/** What follows a label, up to the next field. A label that ends its line has the next line. */
function readValue(
  text: string,
  label: RegExpExecArray,
  isName = false,
): Span & { value?: string } {
  const labelEnd = toSpan(label).end;
  const isBelow = text.charAt(labelEnd) === '\n';
  const start = isBelow ? labelEnd + 1 : labelEnd;
  const line = text.slice(start, start + 200);
  const written = line.slice(0, VALUE_END.exec(line)?.index);
  const span = { start, end: start + written.length };
  const startsLine = /(?:^|\n)[^\n.!?,]{0,16}$/.test(textBefore(text, toSpan(label)));
  if (isBelow && (!startsLine || written.includes(':'))) return span;
  if (PLACEHOLDER.test(written)) return span;

  const quoted = /^["“'‘](.+?)["”'’](?!\p{L})/u.exec(written)?.[1];
  if (quoted) return { ...span, value: quoted };
  const [first = '', ...more] = written.replace(SIGN_OFF, '').split(SENTENCE_END);
  const value = trimValue(first);
  const isField = Boolean(label[1]) || isBelow;
  // A full stop ends the value after a code ("FLAT2. See you soon"), but not in "Sept. rent".
  const isCut =
    more.some(part => /[\p{L}\d]/u.test(part)) && !isCode(value.split(' ').at(-1) ?? '');
  // "Rent £850 Jan" may be one reference with a sum inside it.
  const goesOn = !isName && /^\uFFFC+ \p{L}+(?:\n|$)/u.test(line.slice(written.length));
  const isPlain = isField ? !hasInstruction(value) : isPlainInSentence(value, isName);
  const isSettled = value && !isCut && !goesOn && !PROSE.test(value) && isPlain;
  return isSettled ? { ...span, value } : span;
}

/** A code with a deadline after it, as in "FLAT2 by Friday". */
const hasInstruction = (value: string) => isCode(value.split(' ')[0] ?? '') && WHEN.test(value);

/** With no colon to mark a field, a value must not run on into the rest of its sentence. */
function isPlainInSentence(value: string, isName: boolean) {
  const [, ...others] = value.split(' ');
  if (value.includes(',') || WHEN.test(value) || others.length > (isName ? 4 : 2)) return false;
  return others.every(word => !/^\p{Ll}/u.test(word));
}

/** Drops the punctuation around a value, but not the bracket that closes "Acme (UK)". */
function trimValue(written: string) {
  const value = unwrap(written.replace(/(?: (?:and|with|-|&))? *$/, ''));
  return /\([^)]*$/.test(value) && written.includes(`${value})`) ? `${value})` : value;
}
