import PQueue from 'p-queue';
import { LABEL, PAGE_WIDTH, Pdf, type Cell } from '#lib/documents/pdf';
import { paced } from '#lib/concurrency/long-work';
import {
  COLUMN_NAMES,
  NOTHING_MOVED,
  type Fact,
  type Statement,
  type StatementLine,
} from './statement';

const FIGURE_WIDTH = 76;
const figureColumn = (fromRight: number) =>
  ({ x: PAGE_WIDTH - fromRight * FIGURE_WIDTH, width: FIGURE_WIDTH, align: 'right' }) as const;

const DATE = { x: 0, width: 62 };
const DESCRIPTION = { x: 66, width: PAGE_WIDTH - 66 - 3 * FIGURE_WIDTH };
const [OUT, IN, BALANCE] = [figureColumn(3), figureColumn(2), figureColumn(1)];
const COLUMNS = [DATE, DESCRIPTION, OUT, IN, BALANCE];

const [longQueue, shortQueue] = [new PQueue({ concurrency: 1 }), new PQueue({ concurrency: 1 })];

/**
 * Writing many PDFs at once would be no faster and would slow payments. Short statements have their
 * own queue, so that they never wait behind a long one.
 */
export const renderStatementPdf = (statement: Statement, signal?: AbortSignal) =>
  (statement.isLong ? longQueue : shortQueue).add(() => write(statement, signal), { signal });

async function write(statement: Statement, signal?: AbortSignal) {
  const { title, issuer, lines, summary } = statement;
  const pdf = new Pdf(title, issuer);
  writeHead(pdf, statement);
  writeSummary(pdf, summary);
  if (!lines) {
    pdf.row([{ text: NOTHING_MOVED, size: 10 }], { padding: 8 });
    return pdf.finish();
  }
  pdf.onNewPage = () =>
    pdf.row(
      COLUMN_NAMES.map((name, index) => ({
        ...LABEL,
        ...COLUMNS[index],
        text: name.toUpperCase(),
      })),
      { padding: 6, ruled: true },
    );
  pdf.onNewPage();
  for await (const batch of lines) {
    signal?.throwIfAborted();
    for await (const line of paced(batch)) pdf.row(buildCells(line), { padding: 5, ruled: true });
  }
  for (const { label, value } of summary.slice(-1)) {
    const closing = { size: 9, bold: true };
    pdf.row(
      [
        { ...closing, ...DESCRIPTION, text: label },
        { ...closing, x: OUT.x, align: 'right', text: value },
      ],
      { padding: 8 },
    );
  }
  return pdf.finish();
}

function writeHead(pdf: Pdf, { heading, period, holder, account }: Statement) {
  pdf.row([
    [
      { text: heading, size: 22, bold: true },
      { text: period, size: 9.5, color: 'muted' },
    ],
  ]);
  const left = { width: 210, size: 9.5 };
  const right = { x: 240, size: 9.5 };
  pdf.row(
    [
      [
        { ...left, text: holder.name, bold: true },
        ...holder.address.split(/\s*\n\s*/).map(text => ({ ...left, text })),
      ],
      account.map(({ label }) => ({ ...right, text: label, color: 'muted' })),
      account.map(({ value }) => ({ ...right, text: value, bold: true, align: 'right' })),
    ],
    { padding: 20 },
  );
}

function writeSummary(pdf: Pdf, summary: Fact[]) {
  const width = (PAGE_WIDTH - 24) / summary.length;
  const longest = Math.max(...summary.map(({ value }) => value.length));
  const size = Math.min(12, width / (longest * 0.64));
  pdf.row(
    summary.map(({ label, value }, index) => {
      const column = { x: 12 + index * width, width };
      return [
        { ...LABEL, ...column, text: label.toUpperCase(), color: 'ink' },
        { ...column, text: value, size, bold: true },
      ];
    }),
    { padding: 12, fill: 'chip' },
  );
  pdf.y += 14;
}

function buildCells(line: StatementLine): (Cell | Cell[])[] {
  // A very large figure shrinks, since one that wrapped could be misread.
  const fitSize = (figure: string) => Math.min(9, 118 / figure.length);
  // The spreads come last: adding keys to a copy is several times slower.
  return [
    { text: line.date, size: 9, ...DATE },
    [
      { text: line.description, size: 9, bold: true, ...DESCRIPTION },
      { text: line.detail, size: 8, color: 'muted', ...DESCRIPTION },
    ],
    { text: line.moneyOut, size: fitSize(line.moneyOut), ...OUT },
    { text: line.moneyIn, size: fitSize(line.moneyIn), color: 'positive', ...IN },
    { text: line.balance, size: fitSize(line.balance), ...BALANCE },
  ];
}
