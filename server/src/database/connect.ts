// The connection pool, and the two ways of reaching users' rows through row-level security.
import { Socket } from 'node:net';

import { Kysely, PostgresDialect, sql, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';

import { minute, second } from '../time';
import type { Tables } from './tables';

export type Transaction = KyselyTransaction<Tables>;
type Work<Result> = (transaction: Transaction) => Promise<Result>;

export interface Database {
  /** For prepared statements. Like `query`, it sees no user's rows until an account is named. */
  pool: pg.Pool;
  query: Kysely<Tables>;
  asAccount<Result>(accountId: string, work: Work<Result>): Promise<Result>;
  /** For work that belongs to no one account: finding an address, sweeping, the operator's commands. */
  acrossAccounts<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

// Above the 10 s after which the pool closes an idle connection, and below the 20 s that a phone waits.
const requestTimeoutMs = 15 * second;
export const noTimeout = 0;

// pg's own query_timeout would leave the connection in the pool, where a late `begin` could swallow another's write.
function socketWithTimeout(timeoutMs: number) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy(new Error('The database did not answer in time')));
}

function createPool(connectionString: string, timeoutMs: number) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: 'middlewater',
    keepAlive: true,
    connectionTimeoutMillis: 10 * second,
    statement_timeout: timeoutMs,
    stream: () => socketWithTimeout(timeoutMs),
    idle_in_transaction_session_timeout: minute,
    // A built-in role that both the owner and a superuser may take, and that can't bypass row-level security.
    onConnect: (client) => client.query('set role pg_database_owner'),
  });
  // A dropped connection fails its query and is replaced. Unheard, its error event would end the process.
  const ignore = () => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export async function connect(url: string, timeoutMs = requestTimeoutMs): Promise<Database> {
  const pool = createPool(url, timeoutMs);
  try {
    await pool.query('select 1');
  } catch (cause) {
    const { code, message } = cause as pg.DatabaseError;
    const reason = code === '42501' ? 'its user must own the database' : message || code;
    throw new Error(`DATABASE_URL does not work: ${reason}.`, { cause });
  }

  const query = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const withSetting = <Result>(name: string, value: string, work: Work<Result>) =>
    query.transaction().execute(async (transaction) => {
      await sql`select set_config(${name}, ${value}, true)`.execute(transaction);
      return work(transaction);
    });
  return {
    pool,
    query,
    asAccount: (accountId, work) => withSetting('middlewater.account', accountId, work),
    acrossAccounts: (work) => withSetting('middlewater.scope', 'all', work),
    close: () => pool.end(),
  };
}
