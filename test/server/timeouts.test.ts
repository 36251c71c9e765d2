// A database that stops answering fails the request. Only migrations and the operator wait for it.
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { eventually } from './eventually';
import { queryAll } from './postgres';
import { createThrowawayDatabase } from '../../dev/server/database';
import { noTimeout } from '../../server/src/database/connect';
import { newKey } from '../../server/src/encryption/cipher';
import { openStorage } from '../../server/src/openStorage';

const shortMs = 3000;

async function newDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  onTestFinished(drop);
  const dataKeys = { current: newKey() };
  async function open(timeoutMs) {
    const { db } = await openStorage(url, dataKeys, timeoutMs);
    onTestFinished(db.close);
    return db;
  }
  return { url, open };
}

test('PostgreSQL limits statements, unless it is asked not to', async () => {
  const { open } = await newDatabase();
  const limitOf = async ({ pool }) => (await pool.query('show statement_timeout')).rows[0].statement_timeout;
  expect([await limitOf(await open()), await limitOf(await open(noTimeout))]).toEqual(['15s', '0']);
});

test('a silent connection fails its transaction, and is replaced', async () => {
  const db = await (await newDatabase()).open(shortMs);
  const silent = db.acrossAccounts(async (transaction) => {
    await sql`set local statement_timeout = 0`.execute(transaction);
    await sql`select pg_sleep(3600)`.execute(transaction);
  });
  await expect(silent).rejects.toThrow();
  expect(db.pool.totalCount).toBe(0);
  expect((await db.pool.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
});

test('a migration may take longer than a request', async () => {
  const { url, open } = await newDatabase();
  await open();
  const locked = queryAll(
    url,
    `begin; lock kysely_migration; select pg_sleep(${shortMs / 1000 + 2}); commit`,
  );
  const sleepers = `select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`;
  await eventually(async () => expect(await queryAll(url, sleepers)).toHaveLength(1));
  await expect(open(shortMs)).resolves.toHaveProperty('pool');
  await locked;
});
