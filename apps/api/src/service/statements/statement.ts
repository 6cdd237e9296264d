import type { Issuer } from '#lib/documents/wording';

/** A statement in words and figures, ready to be laid out as a PDF or as HTML. */
export interface Statement {
  filename: string;
  title: string;
  heading: string;
  period: string;
  holder: { name: string; address: string };
  account: Fact[];
  /** From the opening balance to the closing one. */
  summary: Fact[];
  /** In batches, oldest first. Undefined for a period in which nothing moved. */
  lines?: AsyncIterable<StatementLine[]>;
  isLong: boolean;
  issuer: Issuer;
}

export interface Fact {
  label: string;
  value: string;
}

export interface StatementLine {
  date: string;
  description: string;
  detail: string;
  moneyOut: string;
  moneyIn: string;
  balance: string;
}

export const COLUMN_NAMES = ['Date', 'Description', 'Money out', 'Money in', 'Balance'] as const;
export const NOTHING_MOVED = 'There were no transactions in this period.';
