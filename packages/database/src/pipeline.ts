import type pg from 'pg';
import type { Query } from './statement';

type Row = Record<string, unknown>;

/** A statement that one connection has prepared. */
interface Prepared {
  uses: number;
  /**
   * The count of uses at which to prepare it again, which doubles each time. PostgreSQL caches the
   * plan, and one made for an empty table would go on scanning the table after it has grown.
   */
  renewAt: number;
  columns: { name: string; parse(text: string): unknown }[];
}

const FIRST_RENEWAL = 16;

const preparedOn = new WeakMap<pg.ClientBase, Map<string, Prepared>>();

/** Runs the queries in one round trip and returns each one's rows. It stops at the first failure. */
export const runPipeline = (client: pg.ClientBase, queries: readonly Query[]) =>
  new Promise<Row[][]>((resolve, reject) => {
    client.query(new Pipeline(client, queries, resolve, reject));
  });

/**
 * `pg` sends a Describe and a Sync message with every query. This describes a statement only when
 * it prepares it, and sends one Sync for the whole group. It calls methods of `pg` that are not
 * documented, which is why `pg` is pinned. See docs/performance.md for the gain.
 */
class Pipeline implements pg.Submittable {
  private readonly prepared: Map<string, Prepared>;
  private readonly statements: Prepared[] = [];
  private readonly results: Row[][] = [];
  private rows: Row[] = [];
  private parseError: unknown;

  constructor(
    private readonly client: pg.ClientBase,
    private readonly queries: readonly Query[],
    private readonly resolve: (results: Row[][]) => void,
    private readonly reject: (error: unknown) => void,
  ) {
    this.prepared = preparedOn.get(client) ?? new Map<string, Prepared>();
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
    return this.statements[this.results.length] as Prepared;
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }) {
    this.current.columns = fields.map(({ name, dataTypeID }) => ({
      name: name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
      parse: this.client.getTypeParser(dataTypeID) as (text: string) => unknown,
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
      // This runs in a socket's event handler, where a throw would crash the process.
      this.parseError ??= error;
    }
    this.rows.push(row);
  }

  handleCommandComplete() {
    this.results.push(this.rows);
    this.rows = [];
  }

  handleReadyForQuery() {
    if (this.parseError) this.reject(this.parseError);
    else this.resolve(this.results);
  }

  handleError(error: unknown) {
    // The server skips what follows an error, so any of these may not have been prepared.
    for (const { name = '' } of this.queries) this.prepared.delete(name);
    this.reject(error);
  }
}
