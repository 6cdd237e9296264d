import type { Socket } from 'node:net';
import type pg from 'pg';

/** How long each kind of wait may last, in milliseconds. */
export interface Deadlines {
  /** How long a transaction may sit idle. This process may have frozen while holding locks. */
  idleMs: number;
  lockMs: number;
  statementMs: number;
}

/** The lock wait is longer than the idle limit, so a waiter outlasts a frozen lock holder. */
export const scaleDeadlines = (statementMs: number): Deadlines => ({
  idleMs: statementMs * 0.5,
  lockMs: statementMs * 0.75,
  statementMs,
});

export const LONG_DEADLINES: Deadlines = {
  idleMs: 60_000,
  lockMs: 600_000,
  statementMs: 3_600_000,
};

/**
 * A working server answers by its statement timeout, so silence past this margin means it is gone.
 */
const SILENCE_MARGIN_MS = 2000;

/** Builds the commands that make the server enforce the deadlines. */
export const setDeadlines = (scope: 'session' | 'local', deadlines: Deadlines) => [
  `set ${scope} idle_in_transaction_session_timeout = ${deadlines.idleMs}`,
  `set ${scope} lock_timeout = ${deadlines.lockMs}`,
  `set ${scope} statement_timeout = ${deadlines.statementMs}`,
];

export const getSocket = (client: pg.ClientBase) =>
  (client as pg.Client).connection.stream as Socket;

/**
 * Times the socket out once the server's answer is overdue. The embedded database has no socket.
 */
export function limitSilence(client: pg.ClientBase, { statementMs }: Deadlines) {
  getSocket(client).setTimeout?.(statementMs + SILENCE_MARGIN_MS);
}
