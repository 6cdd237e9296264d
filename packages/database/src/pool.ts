import pg from 'pg';

/**
 * `numeric` columns hold amounts in minor units, and `bigint` columns hold counts and sequences.
 */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/**
 * A lost connection fails its query, and also emits an error that would crash Node if unhandled.
 */
export const ignoreError = () => undefined;

export const createPool = (config: pg.PoolConfig) =>
  new pg.Pool({ ...config, types })
    .on('error', ignoreError)
    .on('connect', client => client.on('error', ignoreError));
