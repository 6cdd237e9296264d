const DIGIT = /\p{Nd}/u;

/** Rewrites any script's digits as 0 to 9. Unicode lays every set out in order from its zero. */
export const toLatinDigits = (text: string) =>
  text.replace(/(?!\d)\p{Nd}/gu, digit => {
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((code - zero) % 10);
  });
