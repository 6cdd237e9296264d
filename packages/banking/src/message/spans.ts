/** Where something stands in a message. */
export interface Span {
  start: number;
  end: number;
}

/** Masks text that has been read, so that no part of a message fills two fields. */
export const TAKEN = '\uFFFC';

/** How far to look on either side for a label. The limit keeps reading a long message linear. */
const REACH = 60;

export const toSpan = ({ index, 0: found }: RegExpExecArray): Span => ({
  start: index,
  end: index + found.length,
});

export const textBefore = (text: string, { start }: Span) =>
  text.slice(Math.max(0, start - REACH), start);

export const textAfter = (text: string, { end }: Span) => text.slice(end, end + REACH);

/** Masks the spans without changing the text's length, so that other positions stay valid. */
export function markTaken(text: string, spans: Span[]) {
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill(TAKEN, start, end);
  return characters.join('');
}
