import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { COLORS, MARK, type ColorName } from './look';
import { Typesetter, type TextStyle } from './typesetter';
import type { Issuer } from './wording';

const A4 = { width: 595.28, height: 841.89 };
const MARGIN = 48;
const PAGES_REMEMBERED = 10;
const LEADING = 1.4;
const SMALL_PRINT = { size: 7.5, color: 'muted' } as const;
const RESPELT =
  'Text in square brackets is spelt in Latin letters, because the fonts of this document lack its script. The app shows it as it was typed.';

export const PAGE_WIDTH = A4.width - 2 * MARGIN;
export const LABEL = { size: 7.5, bold: true, color: 'muted' } as const;

/** Text in a column. `x` is from the left margin, and `width` reaches the right one unless given. */
export interface Cell extends TextStyle {
  text: string;
  x?: number;
  width?: number;
  color?: ColorName;
  align?: 'right';
}

interface RowLayout {
  /** Space above and below. */
  padding?: number;
  ruled?: boolean;
  fill?: ColorName;
}

/** An A4 document, written from top to bottom in rows, which are never split between pages. */
export class Pdf {
  readonly doc: PDFKit.PDFDocument;
  /** Where the next row starts. */
  y = MARGIN;
  /** Writes what every further page starts with, such as a table's headings. */
  onNewPage?: () => void;
  private readonly typesetter: Typesetter;
  private readonly bytes: Promise<Buffer>;
  private readonly smallPrint: Line[];
  private pages = 0;
  private bottom = A4.height;

  constructor(
    private readonly title: string,
    private readonly issuer: Issuer,
  ) {
    this.doc = new PDFDocument({
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      // No built-in font is used, so none is loaded.
      font: '',
      lang: 'en-GB',
      info: { Title: title, Creator: 'Florin' },
    });
    this.bytes = buffer(this.doc);
    this.typesetter = new Typesetter(this.doc);
    const { smallPrint, warning = '' } = issuer;
    this.smallPrint = this.wrapCell({ ...SMALL_PRINT, text: `${smallPrint} ${warning}` });
    this.startPage();
    this.letterhead();
  }

  /** Columns side by side. A column is one cell, or several above each other. */
  row(columns: (Cell | Cell[])[], { padding = 0, ruled, fill }: RowLayout = {}) {
    const set = columns.map(column =>
      Array.isArray(column) ? column.flatMap(cell => this.wrapCell(cell)) : this.wrapCell(column),
    );
    const height = Math.max(...set.map(measureHeight)) + 2 * padding;
    this.makeRoom(height);
    if (fill) this.doc.roundedRect(MARGIN, this.y, PAGE_WIDTH, height, 4).fill(COLORS[fill]);
    for (const lines of set) this.drawLines(lines, this.y + padding);
    this.y += height;
    if (ruled) this.doc.rect(MARGIN, this.y, PAGE_WIDTH, 0.5).fill(COLORS.rule);
  }

  /** A tinted box that says one thing. */
  callout(tone: 'positive' | 'warning' | 'negative', title: string, detail?: string | null) {
    const inset = { x: 12, width: PAGE_WIDTH - 24 };
    const heading = { ...inset, text: title, size: 10.5, bold: true, color: tone };
    this.row([[heading, { ...inset, text: detail ?? '', size: 9.5 }]], {
      padding: 9,
      fill: `${tone}Tint`,
    });
  }

  /** Draws on the page from the start of the next row, in a space of that height. */
  drawing(height: number, draw: (doc: PDFKit.PDFDocument) => void) {
    this.makeRoom(height);
    draw(this.doc.save().translate(MARGIN, this.y));
    this.doc.restore();
  }

  finish() {
    this.onNewPage = undefined;
    if (this.typesetter.hasRespelt) this.row([{ ...SMALL_PRINT, text: RESPELT }], { padding: 12 });
    this.doc.end();
    return this.bytes;
  }

  private makeRoom(height: number) {
    if (this.y + height <= this.bottom) return;
    this.startPage();
    this.onNewPage?.();
  }

  private startPage() {
    this.doc.addPage();
    this.pages += 1;
    if (this.pages % PAGES_REMEMBERED === 0) this.typesetter.forgetShapes();
    this.y = MARGIN;
    const number = this.wrapCell({ ...SMALL_PRINT, text: `${this.title} · Page ${this.pages}` });
    const footer = [...number, ...this.smallPrint];
    const top = A4.height - MARGIN * 0.75 - measureHeight(footer);
    this.drawLines(footer, top);
    this.bottom = top - 16;
  }

  private letterhead() {
    this.drawing(26, doc => {
      doc
        .scale(26 / 48)
        .circle(24, 24, 24)
        .fill(COLORS.ink);
      doc.path(MARK.path).lineWidth(MARK.strokeWidth).lineCap('round').stroke(COLORS.ground);
    });
    this.row([{ text: 'Florin', x: 34, size: 16, bold: true }], { padding: 2 });
    this.y += 18;
    if (this.issuer.warning) this.callout('warning', this.issuer.warning);
    this.y += 18;
  }

  private wrapCell(cell: Cell): Line[] {
    if (!cell.text) return [];
    return this.typesetter.wrap(cell.text, cell, getCellWidth(cell)).map(text => ({ text, cell }));
  }

  private drawLines(lines: Line[], top: number) {
    let y = top;
    for (const { text, cell } of lines) {
      const { x = 0, size, align, color = 'ink' } = cell;
      const indent = align ? getCellWidth(cell) - this.typesetter.measure(text, cell) : 0;
      this.doc.fillColor(COLORS[color]);
      this.typesetter.draw(text, cell, MARGIN + x + indent, y + size * 1.07);
      y += size * LEADING;
    }
  }
}

interface Line {
  text: string;
  cell: Cell;
}

const getCellWidth = ({ x = 0, width = PAGE_WIDTH - x }: Cell) => width;

const measureHeight = (lines: Line[]) =>
  lines.reduce((height, { cell }) => height + cell.size * LEADING, 0);
