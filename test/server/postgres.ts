// Looks at a database from outside the server, and backs it up and restores it as docs/operating.md says to.
import { execFileSync } from 'node:child_process';

import pg from 'pg';

import { run } from './processes';

const everyAccount = '-c middlewater.scope=all';

export async function queryAll(databaseUrl: string, statement: string) {
  const client = new pg.Client({ connectionString: databaseUrl, options: everyAccount });
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** Every row of every table, as text, including tables that are added later. */
export async function everyRow(databaseUrl: string): Promise<string[]> {
  const tables = await queryAll(databaseUrl, `select tablename from pg_tables where schemaname = 'public'`);
  const selects = tables.map(
    ({ tablename }) => `select '${tablename} ' || t::text as row from ${tablename} t`,
  );
  return (await queryAll(databaseUrl, selects.join(' union all '))).map(({ row }) => row).sort();
}

export async function dump(databaseUrl: string, ...options: string[]) {
  const { stdout } = await run('pg_dump', ['--enable-row-security', ...options, databaseUrl], {
    env: { ...process.env, PGOPTIONS: everyAccount },
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return stdout;
}

export const backUp = (databaseUrl: string) => dump(databaseUrl, '--format=custom');

export function restore(emptyDatabaseUrl: string, backup: Buffer) {
  execFileSync('pg_restore', ['--single-transaction', '--dbname', emptyDatabaseUrl], { input: backup });
}

/** A dump writes bytes as hex, so text could hide there in either form. */
export const shows = (dumped: Buffer | string, text: string) =>
  dumped.includes(text) || dumped.includes(Buffer.from(text).toString('hex'));
