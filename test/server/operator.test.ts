// The release entry and the operator's commands, run as docs/operating.md gives them.
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { entry, receiptOf, writeOf } from './client';
import { releaseClusters } from './cluster';
import { backUp, queryAll, restore } from './postgres';
import { run } from './processes';
import { administer, createDatabase } from '../../dev/server/database';
import { connect } from '../../server/src/database/connect';

const newCluster = releaseClusters();
const newKey = () => randomBytes(32).toString('base64');
const save = async (phone, date, note, fields = {}) =>
  (await phone.put(`/diary/${date}`, writeOf(entry(date, note), fields))).body;

test("a server that can't start says why, in a line", async () => {
  const { start, settings } = await newCluster();
  await start();
  await queryAll(settings.DATABASE_URL, `insert into kysely_migration values ('9999-newer', '2999-01-01')`);
  await expect(start()).rejects.toThrow(/^Exit 1: .*9999-newer.*\n$/);
  await expect(start({ TOKEN_SECRET: '' })).rejects.toThrow(/^Exit 1: TOKEN_SECRET is not set.\n$/);
  await expect(start({ DATABASE_URL: settings.DATABASE_URL.replace('_test_', '_none_') })).rejects.toThrow(
    /^Exit 1: DATABASE_URL does not work: .*\n$/,
  );
});

test('the release refuses purchases, and the operator grants and ends premium', async () => {
  const { start, operate } = await newCluster();
  const me = await (await start()).signIn();
  const account = async () => (await me.call('GET', '/account')).body;
  const purchase = await me.call('POST', '/account/purchase', receiptOf('one', '2999-01-01T00:00:00Z'));
  expect(purchase.body).toEqual({
    code: 'purchase_refused',
    message: expect.stringContaining('not available'),
  });

  await operate(['grant-premium', me.email.toUpperCase(), '2999-01-31']);
  expect(await account()).toMatchObject({ premium: true, premiumUntil: '2999-01-31T23:59:59.999Z' });
  await operate(['grant-premium', me.email]);
  expect(await account()).toMatchObject({ premium: true, premiumUntil: null });
  await operate(['end-premium', me.email]);
  expect(await account()).toMatchObject({ premium: false, premiumUntil: null });

  await expect(operate(['grant-premium', 'nobody@example.com'])).rejects.toThrow(
    'No account has that address',
  );
  await expect(operate(['grant-premium', me.email, '31/01/2999'])).rejects.toThrow('Use a real date');
  await expect(operate(['help'])).rejects.toThrow('Usage');
});

test('the sweep command removes a session that has run out', async () => {
  const { start, operate, database } = await newCluster();
  await (await start()).signIn();
  await queryAll(database.url, `update sessions set expires_at = 'epoch'`);
  await operate(['sweep']);
  expect(await queryAll(database.url, 'select id from sessions')).toEqual([]);
});

test('DATA_KEY rotates while servers answer, and a server with the wrong key refuses to run', async () => {
  const { start, operate, settings, database } = await newCluster();
  const onlyNew = { DATA_KEY: newKey() };
  const both = { ...onlyNew, OLD_DATA_KEY: settings.DATA_KEY };
  const wrongKey = 'Exit 1: DATA_KEY is not the key';

  const notRestarted = await start();
  const before = await notRestarted.signIn();
  await expect(start(onlyNew)).rejects.toThrow(wrongKey);

  const restarted = await start(both);
  const between = await restarted.signIn();
  expect((await notRestarted.withToken(between.accessToken).call('GET', '/account')).status).toBe(200);
  await save(before, '2024-05-03', before.email);
  await save(between, '2024-05-03', between.email);
  await notRestarted.stop();
  await queryAll(
    database.url,
    `create table unrotated as select * from accounts where id = '${before.user.id}'`,
  );

  let printed;
  const rotation = operate(['rotate-data-key'], both).then((output) => (printed = output));
  for (let polls = 0; !printed && polls < 5000; polls++)
    expect((await between.sync()).records).toHaveLength(1);
  expect(await rotation).toContain('DATA_KEY: 2.');
  const later = await restarted.signIn();
  await save(later, '2024-05-03', later.email);

  // As if the command had been stopped before it reached this account.
  await queryAll(
    database.url,
    'update accounts a set wrapped_by = u.wrapped_by, wrapped_key = u.wrapped_key from unrotated u where a.id = u.id',
  );
  await expect(start(onlyNew)).rejects.toThrow('unfinished');
  expect(await operate(['rotate-data-key'], both)).toContain('DATA_KEY: 1.');

  await expect(start()).rejects.toThrow(wrongKey);
  const finished = await start(onlyNew);
  for (const { email } of [before, between, later]) {
    expect((await (await finished.signIn(email)).sync()).records).toMatchObject([{ data: { note: email } }]);
  }
}, 120_000);

test('an ordinary owner can run, back up and restore it, twice over, and phones lose nothing', async () => {
  const owner = `middlewater_test_${randomBytes(8).toString('hex')}`;
  await administer(`create role ${owner} login password 'owner'; grant ${owner} to current_user`);
  onTestFinished(() => administer(`drop role ${owner}`));
  const { start, operate, settings, database } = await newCluster();
  settings.DATABASE_URL = Object.assign(new URL(database.url), { username: owner, password: 'owner' }).href;
  await expect(start()).rejects.toThrow('its user must own the database');

  const handOver = () => administer(`alter database ${database.name} owner to ${owner}`);
  await handOver();
  let server = await start();
  const refresh = ({ refreshToken }) => server.post('/auth/refresh', { refreshToken });
  let me = await server.signIn();
  await save(me, '2024-05-01', 'in the backup');
  const backup = await backUp(settings.DATABASE_URL);

  const db = await connect(settings.DATABASE_URL);
  expect((await db.pool.query('select * from records').finally(db.close)).rows).toEqual([]);

  const tokens = (await refresh((await refresh(me)).body)).body;
  const newcomer = await server.signIn();
  let { record: held } = await save(me, '2024-05-02', 'since the backup');

  for (let restores = 0; restores < 2; restores++) {
    const { cursor } = await me.sync();
    await server.stop();
    await database.drop();
    await createDatabase(database.name).then(handOver);
    restore(settings.DATABASE_URL, backup);
    expect(await operate(['new-epoch'])).toContain('epoch: 1.');
    server = await start();

    me = server.withToken((await refresh(tokens)).body.accessToken);
    expect(await me.sync(cursor)).toMatchObject({ reset: true, records: [{ key: '2024-05-01' }] });
    const { record } = await save(me, held.key, held.data.note, { mutationId: held.mutationId });
    expect(record.version).toBeGreaterThan(held.version);
    expect(record.version).toBeLessThan(Number.MAX_SAFE_INTEGER);
    expect((await me.sync()).records.map(({ data }) => data.note)).toEqual([
      'in the backup',
      'since the backup',
    ]);
    held = record;
  }

  expect((await server.withToken(newcomer.accessToken).sync()).code).toBe('unauthorized');
  expect((await refresh(newcomer)).body.code).toBe('unauthorized');
}, 120_000);

test("the manual's command carries a deletion over to a restored database", async () => {
  const [damaged, restored] = [await newCluster(), await newCluster()];
  const before = await damaged.start();
  const [leaver, stayer] = [await before.signIn(), await before.signIn()];
  restore(restored.database.url, await backUp(damaged.database.url));
  await leaver.call('DELETE', '/account');

  const manual = await readFile(`${__dirname}/../../docs/operating.md`, 'utf8');
  const env = { ...process.env, OLD_URL: damaged.database.url, DATABASE_URL: restored.database.url };
  await run('sh', ['-c', /psql "\$OLD_URL"[^`]+/.exec(manual)[0]], { env });

  const { withToken } = await restored.start();
  expect((await withToken(leaver.accessToken).sync()).code).toBe('account_deleted');
  expect((await withToken(stayer.accessToken).sync()).records).toEqual([]);
});
