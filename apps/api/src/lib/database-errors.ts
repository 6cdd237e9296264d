/** SQLSTATE classes and socket errors that mean the database is away or overloaded. */
const AWAY = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|ENOENT|EHOSTUNREACH|EAI_AGAIN)/;
const CONNECTION_LOST = /Connection terminated|connection error/;
const NO_CONNECTION = /timeout exceeded when trying to connect|due to connection timeout/;

/** It waited its full time for a connection, as whatever comes next would. */
export const gotNoConnection = (error: unknown) => NO_CONNECTION.test((error as Error).message);

export const isDatabaseAway = (error: NodeJS.ErrnoException) =>
  AWAY.test(error.code ?? '') || CONNECTION_LOST.test(error.message) || gotNoConnection(error);
