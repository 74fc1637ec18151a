import pLimit from 'p-limit';
import type { Pool, PoolClient } from 'pg';
import { orNotFound } from '../http/HttpError';
import { asOutage } from './errors';

/**
 * Runs SQL on the pool or inside a transaction. `sql` is fixed text, prepared
 * once a connection; values go in `values`. Columns come back in camel case.
 */
export interface Db {
  all<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  first<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** Answers 404 when there is no row. */
  one<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** The number of rows changed. */
  run(sql: string, values?: unknown[]): Promise<number>;
}

export interface Database extends Db {
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

const statementNames = new Map<string, string>();

function statementName(sql: string): string {
  const name = statementNames.get(sql) ?? `s${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

function camelCase(column: string): string {
  return column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());
}

function dbOn(connection: Pool | PoolClient): Db {
  const query = (text: string, values: unknown[] = []) =>
    connection
      .query({ name: statementName(text), text, values, rowMode: 'array' })
      .catch(asOutage);

  async function all<Row>(sql: string, values?: unknown[]): Promise<Row[]> {
    const { rows, fields } = await query(sql, values);
    const keys = fields.map(field => camelCase(field.name));
    return rows.map(cells => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, column) => (row[key] = cells[column]));
      return row as Row;
    });
  }

  async function first<Row>(
    sql: string,
    values?: unknown[],
  ): Promise<Row | undefined> {
    return (await all<Row>(sql, values))[0];
  }

  async function one<Row>(sql: string, values?: unknown[]): Promise<Row> {
    return orNotFound(await first<Row>(sql, values));
  }

  async function run(sql: string, values?: unknown[]): Promise<number> {
    return (await query(sql, values)).rowCount ?? 0;
  }

  return { all, first, one, run };
}

/** Of the pool's ten connections. The rest answer reads, however many writes wait. */
const MAX_TRANSACTIONS = 7;

export function databaseOn(pool: Pool): Database {
  const inTurn = pLimit(MAX_TRANSACTIONS);
  async function transaction<Result>(
    work: (db: Db) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(asOutage);
    const db = dbOn(client);
    let isBroken = false;
    try {
      await db.run('BEGIN');
      const result = await work(db);
      await db.run('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return {
    ...dbOn(pool),
    transaction: work => inTurn(() => transaction(work)),
  };
}
