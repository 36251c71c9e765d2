// Makes and drops databases on the developer's own PostgreSQL.
import pg from 'pg';

const serverUrl = () => process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

const howToChange = 'set DATABASE_URL to its address, like postgres://user:password@host:5432/postgres';

/** Runs one statement as the user that DATABASE_URL names. */
export async function administer(statement: string) {
  if (!URL.canParse(serverUrl()))
    throw new Error(`DATABASE_URL is not an address. To use PostgreSQL, ${howToChange}.`);
  const client = new pg.Client({ connectionString: serverUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    const { protocol, username, host, pathname } = new URL(serverUrl());
    const tried = `${protocol}//${username && `${username}@`}${host}${pathname}`;
    throw new Error(`Can't use PostgreSQL at ${tried} (${message || code}).\nStart it, or ${howToChange}.`);
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it is there already, and returns its address. */
export async function createDatabase(name: string): Promise<string> {
  const { rowCount } = await administer(`select from pg_database where datname = ${pg.escapeLiteral(name)}`);
  if (!rowCount) await administer(`create database ${pg.escapeIdentifier(name)}`);
  return Object.assign(new URL(serverUrl()), { pathname: name }).href;
}

async function dropDatabase(name: string) {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** An empty database under a name of its own. */
export async function createThrowawayDatabase() {
  const name = `middlewater_test_${crypto.randomUUID().replaceAll('-', '')}`;
  return { name, url: await createDatabase(name), drop: () => dropDatabase(name) };
}
