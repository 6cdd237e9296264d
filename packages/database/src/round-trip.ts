import type pg from 'pg';
import type { Query } from './statement';

type Row = Record<string, unknown>;

/** A statement that one connection has prepared. */
interface Prepared {
  uses: number;
  /** A plan that suited a small table would scan a grown one, so each doubling of use renews it. */
  renewAt: number;
  columns: { name: string; parse(text: string): unknown }[];
}

const FIRST_RENEWAL = 16;

const preparedOn = new WeakMap<pg.ClientBase, Map<string, Prepared>>();

/** Runs the queries in order and gives each one's rows. After one that fails, none is run. */
export const inOneTrip = (client: pg.ClientBase, queries: readonly Query[]) =>
  new Promise<Row[][]>((resolve, reject) => {
    client.query(new RoundTrip(client, queries, resolve, reject));
  });

/**
 * `pg` follows each query with a Sync, which costs both sides a system call and a wake-up. This
 * sends one Sync for them all, through the interface that `pg` offers for custom queries.
 */
class RoundTrip implements pg.Submittable {
  private readonly prepared: Map<string, Prepared>;
  private readonly statements: Prepared[] = [];
  private readonly answers: Row[][] = [];
  private rows: Row[] = [];
  private unreadable: unknown;

  constructor(
    private readonly client: pg.ClientBase,
    private readonly queries: readonly Query[],
    private readonly resolve: (answers: Row[][]) => void,
    private readonly reject: (error: unknown) => void,
  ) {
    this.prepared = preparedOn.get(client) ?? new Map();
    preparedOn.set(client, this.prepared);
  }

  submit(connection: pg.Connection) {
    // The embedded database has no socket to cork.
    connection.stream.cork?.();
    for (const { name = '', text, values } of this.queries) {
      this.statements.push(this.prepare(connection, name, text));
      connection.bind({ statement: name, values }, true);
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork?.();
  }

  private prepare(connection: pg.Connection, name: string, text: string) {
    const known = this.prepared.get(name);
    if (known && (known.uses += 1) < known.renewAt) return known;
    const uses = known?.uses ?? 1;
    const fresh: Prepared = { uses, renewAt: Math.max(uses * 2, FIRST_RENEWAL), columns: [] };
    if (name) connection.close({ type: 'S', name }, true);
    connection.parse({ name, text, types: [] }, true);
    if (!name) return fresh;
    connection.describe({ type: 'S', name }, true);
    this.prepared.set(name, fresh);
    return fresh;
  }

  private get current() {
    return this.statements[this.answers.length] as Prepared;
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }) {
    this.current.columns = fields.map(({ name, dataTypeID }) => ({
      name: name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
      parse: this.client.getTypeParser(dataTypeID),
    }));
  }

  handleDataRow({ fields }: { fields: (string | null)[] }) {
    const row: Row = {};
    try {
      this.current.columns.forEach(({ name, parse }, index) => {
        const text = fields[index];
        row[name] = typeof text === 'string' ? parse(text) : null;
      });
    } catch (error) {
      // Thrown from here, it would end the process.
      this.unreadable ??= error;
    }
    this.rows.push(row);
  }

  handleCommandComplete() {
    this.answers.push(this.rows);
    this.rows = [];
  }

  handleReadyForQuery() {
    if (this.unreadable) this.reject(this.unreadable);
    else this.resolve(this.answers);
  }

  handleError(error: unknown) {
    // The server skipped the rest, so some were never prepared.
    for (const { name = '' } of this.queries) this.prepared.delete(name);
    this.reject(error);
  }
}
