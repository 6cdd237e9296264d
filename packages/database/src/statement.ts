// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- pg's types leave this file out
/// <reference path="./pg-utils.d.ts" />
import { Kysely, PostgresDialect, type PostgresPool, type RawBuilder } from 'kysely';
import pgUtils from 'pg/lib/utils.js';

/** Each connection prepares it, so its text must not vary with its values. It is in snake case. */
export type Statement<Row = unknown> = RawBuilder<Row>;

/** A statement as it is sent. Without a name it is not kept, and can give no rows. */
export interface Query {
  name?: string;
  text: string;
  values?: (string | Buffer | null)[];
}

/** It only compiles, and with no plug-in to copy each statement first. */
const compiler = new Kysely({ dialect: new PostgresDialect({ pool: {} as PostgresPool }) });

const names = new Map<string, string>();

/** Does all that can fail on this side, so that a group of statements is sent whole or not at all. */
export function queryOf(statement: Statement): Query {
  const { sql: text, parameters } = statement.compile(compiler);
  const name = names.get(text) ?? `florin_${names.size}`;
  names.set(text, name);
  return { name, text, values: parameters.map(value => pgUtils.prepareValue(value)) };
}
