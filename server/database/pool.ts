import pg from 'pg';

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const {builtins} = pg.types;

/** Yields timestamps as ISO 8601 strings, dates as YYYY-MM-DD and bigints as numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) =>
    parseTimestamp(text).toISOString(),
  );
  types.setTypeParser(builtins.DATE, String);
  types.setTypeParser(builtins.INT8, Number);
  return types;
}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    query_timeout: 10_000,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // A lost connection rejects its queries and leaves the pool. Without listeners it would also end the process.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

export async function runInTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    // The timeout releases the row locks of a replica that vanishes without closing its socket.
    await client.query(
      "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '10s'",
    );
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export async function queryRows<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<Row[]> {
  return (await database.query<Row>(sql, values)).rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<Row | null> {
  return (await queryRows<Row>(database, sql, values))[0] ?? null;
}

export async function queryRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) {
    throw new Error(`Expected one row from: ${sql}`);
  }
  return row;
}
