import { Text as NativeText, useWindowDimensions } from 'react-native';
import { Text, findMostGrowth, type TextProps } from './text.component';

const SIZES = { title: 32, heading: 20, strong: 16, body: 16, smallStrong: 14, small: 14 };
const SMALLEST = 12;
const LEADING = 1.25;
const PHONE_WIDTH = 430;
const GUTTERS = 40;

/** Up to this width, in ems, a word fits anywhere. */
const SHORT_WORD = 6;
/** Beyond this width it is an address or a code, which reads better broken than small. */
const LONG_WORD = 24;

const BEFORE_DOMAIN = /(?<=\S)@/g;
const WORDS = /[^\s\u200B-]+/g;
const WIDE_LETTERS = /[\p{Lu}@mw]/gu;
const DIGITS = /\d/g;

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Lets a line break between an email's name and its domain. */
const allowEmailBreak = (text: string) => text.replace(BEFORE_DOMAIN, '\u200B@');

/** The width of the longest word in ems, a little over what Manrope needs. */
function estimateLongestWord(text: string) {
  const widths = (text.match(WORDS) ?? []).map(
    word => 0.58 * word.length + 0.3 * count(word, WIDE_LETTERS) + 0.08 * count(word, DIGITS),
  );
  return Math.max(0, ...widths.filter(width => width <= LONG_WORD));
}

/** The room that a text needs so that none of its words breaks, at the usual text size. */
export const estimateRoom = (text: string, variant: keyof typeof SIZES) =>
  estimateLongestWord(allowEmailBreak(text)) * SIZES[variant];

interface Props extends TextProps {
  variant: keyof typeof SIZES;
  children: string;
  /** Ends the text in the accent colour. */
  accent?: string;
  /** The width of whatever shares its line, such as an avatar. */
  beside?: number;
}

/** Text that may hold a long surname, handle or email. It shrinks rather than break the word. */
export function FittedText({ children, accent = '', beside = 0, ...text }: Props) {
  // An invisible break would be copied with the text.
  const shown = text.selectable ? children : allowEmailBreak(children);
  const ems = estimateLongestWord(`${shown} ${accent}`);
  const content = (
    <>
      {shown}
      {!!accent && <NativeText className="text-link">{accent}</NativeText>}
    </>
  );
  if (ems <= SHORT_WORD) return <Text {...text}>{content}</Text>;
  return (
    <ShrunkText {...text} ems={ems} beside={beside}>
      {content}
    </ShrunkText>
  );
}

type ShrunkProps = TextProps & { variant: keyof typeof SIZES; ems: number; beside: number };

function ShrunkText({ ems, beside, ...text }: ShrunkProps) {
  const room = Math.min(useWindowDimensions().width, PHONE_WIDTH) - GUTTERS - beside;
  const largest = Math.max(room / ems, SMALLEST);
  const size = SIZES[text.variant];
  return (
    <Text
      {...text}
      maxFontSizeMultiplier={Math.min(Math.max(largest / size, 1), findMostGrowth(text.variant))}
      style={largest < size && { fontSize: largest, lineHeight: largest * LEADING }}
    />
  );
}
