import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = types.builtins;
const parseTimestamp = types.getTypeParser(TIMESTAMPTZ);

/** Columns arrive as the API sends them: numbers, days and ISO instants. */
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(INT8, Number);
apiTypes.setTypeParser(NUMERIC, Number);
apiTypes.setTypeParser(DATE, String);
apiTypes.setTypeParser(TIMESTAMPTZ, (value: string) =>
  parseTimestamp(value).toISOString(),
);

export function createPool(databaseUrl: string, config?: PoolConfig): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'guaya',
    types: apiTypes,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 10_000,
    query_timeout: 12_000,
    idle_in_transaction_session_timeout: 20_000,
    // Compiling a query costs 100 ms, and these take one or two.
    options: '-c jit=off',
    ...config,
  });
  // A lost connection fails its query and is replaced by the pool. It also
  // raises these events, which would end the process if nothing listened.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}
