import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/guaya_dev`;

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function urlOfDatabase(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs a statement on the server's maintenance database, and counts its rows. */
export async function administer(
  sql: string,
  values?: string[],
): Promise<number> {
  const client = new Client(urlOfDatabase('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL did not let us in (${error.message || error.code}): start it, or set DATABASE_URL to an address such as postgres://user:password@localhost/guaya_dev.`,
    );
  });
  try {
    return (await client.query(sql, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const name = databaseName(DEV_DATABASE_URL);
  if (
    !(await administer('SELECT FROM pg_database WHERE datname = $1', [name]))
  ) {
    await administer(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** A new database for tests or benchmarks, empty or copied from `templateUrl`. */
export async function createScratchDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `guaya_scratch_${randomBytes(6).toString('hex')}`;
  const template = templateUrl ? databaseName(templateUrl) : 'template0';
  await administer(
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
  return urlOfDatabase(name);
}

export async function dropDatabase(url: string): Promise<void> {
  await administer(
    `DROP DATABASE ${escapeIdentifier(databaseName(url))} WITH (FORCE)`,
  );
}
