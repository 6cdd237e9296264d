import { Readable } from 'node:stream';
import { htmlEscape } from 'escape-goat';
import { pageEnd, pageStart } from '#lib/documents/html';
import {
  COLUMN_NAMES,
  NOTHING_MOVED,
  type Fact,
  type Statement,
  type StatementLine,
} from './statement';

const STYLE = `
@page { size: A4; margin: 14mm }
body { max-width: 800px; font-size: 13px }
h1 { margin: 28px 0 4px; font-size: 30px }
.parties { display: flex; flex-wrap: wrap; gap: 16px 32px; margin: 24px 0 }
.parties > * { flex: 1 1 240px }
address { font-style: normal; white-space: pre-line }
dd { font-weight: 700 }
.parties dl div { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; padding-bottom: 4px }
.summary { display: flex; flex-wrap: wrap; gap: 12px; margin-bottom: 20px; padding: 14px 16px; border-radius: 4px; background: var(--chip) }
.summary div { flex: 1 0 auto }
.summary dt { color: inherit }
.summary dd { font-size: 16px }
table { width: 100%; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 7px 12px 7px 0; border-bottom: 1px solid var(--rule); text-align: left; vertical-align: top; white-space: nowrap }
td:nth-child(2) { width: 100%; white-space: normal }
tr > :nth-child(n + 3) { padding: 7px 0 7px 20px; text-align: right; font-variant-numeric: tabular-nums }
td:nth-child(4) { color: var(--positive) }`;

const list = (facts: Fact[]) =>
  facts
    .map(({ label, value }) => htmlEscape`<div><dt>${label}</dt><dd>${value}</dd></div>`)
    .join('\n');

const row = ({ date, description, detail, moneyOut, moneyIn, balance }: StatementLine) =>
  htmlEscape`<tr><td>${date}</td><td><strong><bdi>${description}</bdi></strong><small>${detail}</small></td><td>${moneyOut}</td><td>${moneyIn}</td><td>${balance}</td></tr>\n`;

async function* writeHtml({
  title,
  heading,
  period,
  holder,
  account,
  summary,
  lines,
  issuer,
}: Statement) {
  yield pageStart(title, issuer, STYLE);
  yield htmlEscape`<h1>${heading}</h1>\n<small>${period}</small>\n<div class="parties">\n`;
  yield htmlEscape`<address><strong>${holder.name}</strong>\n${holder.address}</address>\n`;
  yield `<dl>${list(account)}</dl>\n</div>\n<dl class="summary">${list(summary)}</dl>\n`;
  if (lines) {
    const headings = COLUMN_NAMES.map(name => `<th scope="col">${name}</th>`).join('');
    yield `<table>\n<thead><tr>${headings}</tr></thead>\n<tbody>\n`;
    for await (const batch of lines) yield batch.map(row).join('');
    yield '</tbody>\n</table>\n';
  } else {
    yield `<p>${NOTHING_MOVED}</p>\n`;
  }
  yield pageEnd(issuer);
}

export const renderStatementHtml = (statement: Statement) =>
  Readable.from(writeHtml(statement), { objectMode: false });
