// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- pg's types leave this file out
/// <reference path="./pg-utils.d.ts" />
import { Kysely, PostgresDialect, type PostgresPool, type RawBuilder } from 'kysely';
import pgUtils from 'pg/lib/utils.js';

/**
 * SQL that each connection prepares once, so its text must not vary with its values. Kysely's
 * plug-ins do not run on it, so write its names in snake case.
 */
export type Statement<Row = unknown> = RawBuilder<Row>;

/** A compiled statement. One without a name is not prepared, and cannot return rows. */
export interface Query {
  name?: string;
  text: string;
  values?: (string | Buffer | null)[];
}

/** Used only to compile SQL. It has no plug-ins, since each would copy every statement. */
const compiler = new Kysely({ dialect: new PostgresDialect({ pool: {} as PostgresPool }) });

const names = new Map<string, string>();

/**
 * Compiles a statement and encodes its values. Anything that can fail in this process fails here,
 * before the first statement of a group has been sent.
 */
export function compileQuery(statement: Statement): Query {
  const { sql: text, parameters } = statement.compile(compiler);
  const name = names.get(text) ?? `florin_${names.size}`;
  names.set(text, name);
  return { name, text, values: parameters.map(value => pgUtils.prepareValue(value)) };
}
