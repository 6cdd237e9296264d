import anyAscii from 'any-ascii';
import bidiFactory from 'bidi-js';
import { create, type Font } from 'fontkit';
import { fontFile, type Face } from './fonts';

export interface TextStyle {
  size: number;
  bold?: boolean;
}

/** A stretch of a line in one face and one direction. */
interface Run {
  text: string;
  face: Face;
  backwards: boolean;
}

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();
const splitLetters = (text: string) => Array.from(graphemes.segment(text), each => each.segment);

/** What Manrope is known to have, so that most text needs no closer look. */
const ORDINARY = /^[ -~£€−·\u00A0À-ÿ‘’“”]*$/;
const LEFT_TO_RIGHT: PDFKit.Mixins.TextOptions = { lineBreak: false, baseline: 'alphabetic' };
const RIGHT_TO_LEFT: PDFKit.Mixins.TextOptions = { ...LEFT_TO_RIGHT, features: ['rtla'] };

/** Lays out text in any script. pdfkit alone handles only one font and one direction at a time. */
export class Typesetter {
  /** Whether some text had to be spelt in Latin letters. */
  hasRespelt = false;

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  /** Breaks text into lines: between words, and inside one that is wider than a line. */
  wrap(typed: string, type: TextStyle, width: number): string[] {
    const text = this.printable(typed, type);
    const fits = (line: string) => this.measure(line, type) <= width;
    if (fits(text)) return [text];
    const lines: string[] = [];
    let line = '';
    for (const word of text.split(/(?<= )/)) {
      for (const piece of fits(word) ? [word] : splitLetters(word)) {
        if (line && !fits((line + piece).trimEnd())) {
          lines.push(line.trimEnd());
          line = '';
        }
        line += piece;
      }
    }
    return [...lines, line];
  }

  measure(line: string, type: TextStyle) {
    return this.splitRuns(line, type).reduce(
      (width, run) =>
        width + this.select(run, type).widthOfString(run.text, chooseTextOptions(run)),
      0,
    );
  }

  /** Draws one of `wrap`'s lines. */
  draw(line: string, type: TextStyle, left: number, baseline: number) {
    let x = left;
    for (const run of this.splitRuns(line, type)) {
      // With no line breaks, pdfkit leaves `x` at the end of what it drew.
      ({ x } = this.select(run, type).text(run.text, x, baseline, chooseTextOptions(run)));
    }
  }

  /** Empties pdfkit's cache of laid-out words, which grows without limit and has no public API. */
  forgetShapes() {
    const { _fontFamilies: open } = this.doc as unknown as {
      _fontFamilies: Record<string, { layoutCache: object }>;
    };
    for (const font of Object.values(open)) font.layoutCache = Object.create(null) as object;
  }

  /** What no face can draw is spelt out in square brackets, never left as a gap. */
  private printable(typed: string, type: TextStyle) {
    if (ORDINARY.test(typed)) return typed;
    const text = typed
      .normalize('NFC')
      .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ')
      .replace(/[\p{Bidi_Control}\p{Variation_Selector}\u200B\uFEFF]/gu, '');
    let spelt = '';
    let open = false;
    for (const letter of splitLetters(text)) {
      const lacking = !this.faceFor(letter, type);
      if (lacking !== open) spelt += lacking ? '[' : ']';
      spelt += lacking ? anyAscii(letter) || '?' : letter;
      open = lacking;
      this.hasRespelt ||= lacking;
    }
    return open ? `${spelt}]` : spelt;
  }

  /** From left to right. */
  private splitRuns(line: string, type: TextStyle): Run[] {
    const [main, fallback] = listFaces(type);
    if (ORDINARY.test(line)) return [{ text: line, face: main, backwards: false }];
    const embedding = bidi.getEmbeddingLevels(line, 'ltr');
    const order = bidi.getReorderedIndices(line, embedding);
    const runs: (Run & { place: number; level: number })[] = [];
    for (const { segment, index } of graphemes.segment(line)) {
      const level = embedding.levels[index] ?? 0;
      const backwards = level % 2 === 1;
      const face = backwards ? fallback : (this.faceFor(segment, type) ?? main);
      const text = (backwards && bidi.getMirroredCharacter(segment)) || segment;
      const last = runs.at(-1);
      if (last?.face === face && last.level === level) last.text += text;
      else runs.push({ text, face, backwards, level, place: order.indexOf(index) });
    }
    return runs.sort((a, b) => a.place - b.place);
  }

  private faceFor(letter: string, type: TextStyle) {
    return listFaces(type).find(face =>
      [...letter].every(part => getFont(face).hasGlyphForCodePoint(part.codePointAt(0) ?? 0)),
    );
  }

  private select({ face }: Run, { size }: TextStyle) {
    // pdfkit takes an opened font, which its published types do not say.
    return this.doc.registerFont(face, getFont(face) as never).font(face, size);
  }
}

const opened: Partial<Record<Face, Font>> = {};

/** Shared by every document, since decoding its tables is most of the work of a short one. */
const getFont = (face: Face) => (opened[face] ??= openFont(face));

function openFont(face: Face) {
  const font = create(fontFile(face)) as Font;
  const layout = font.layout.bind(font);
  // Manrope's ligatures would turn a typed "<3" into a heart and "->" into an arrow.
  font.layout = (text, asked) =>
    layout(
      text,
      { liga: false, calt: false, tnum: true },
      undefined,
      undefined,
      asked ? 'rtl' : 'ltr',
    );
  return font;
}

const listFaces = ({ bold }: TextStyle) =>
  bold ? (['bold', 'boldFallback'] as const) : (['medium', 'mediumFallback'] as const);

const chooseTextOptions = ({ backwards }: Run) => (backwards ? RIGHT_TO_LEFT : LEFT_TO_RIGHT);
