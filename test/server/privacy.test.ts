// What the database and the logs can show, who can reach whose rows, and what a deletion leaves.
import { createHash, randomUUID } from 'node:crypto';

import { crisisEvent } from '@middlewater/core/records/activity';
import { decodeJwt } from 'jose';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { entry, newEmail, receiptOf, ticketOf, writeOf } from './client';
import { dump, everyRow, queryAll, shows } from './postgres';
import { startTestServer, testClock } from './testServer';
import { day, minute } from '../../server/src/time';

const clock = testClock();
const date = '2027-01-05';
const accountTables = ['accounts', 'mutations', 'records', 'sessions', 'subscriptions', 'ticket_mail'];
let server;
beforeAll(async () => void (server = await startTestServer({ clock })));
afterAll(() => server.stop());

/** Someone with a row in every table. */
async function busyPerson() {
  const person = await server.signIn();
  const ticket = ticketOf('a private question');
  await person.put(`/diary/${date}`, writeOf(entry(date, 'a private note')));
  await person.put(`/diary/${date}`, writeOf(entry(date, 'a private rival')));
  await person.put('/profile/displayName', writeOf({ value: 'a private name' }));
  await person.put(`/tickets/${ticket.id}`, writeOf(ticket));
  await person.call(
    'POST',
    '/account/purchase',
    receiptOf(`a private ${randomUUID()}`, '2099-01-01T00:00:00Z'),
  );
  await server.post('/auth/request', { email: person.email });
  return person;
}

describe('at rest', () => {
  test('a dump and the logs show no note, rating, address, code or token', async () => {
    const { email, accessToken, refreshToken, user, put } = await busyPerson();
    await put(`/diary/${date}`, '{"note": a private slip}');
    const dumped = await dump(server.databaseUrl);
    expect(shows(dumped, user.id)).toBe(true);

    const secrets = [
      'a private',
      'sadness',
      'selfHarm',
      'example.com',
      accessToken,
      decodeJwt(refreshToken).secret,
    ];
    for (const place of [dumped.toString(), server.logs.join('')]) {
      expect(secrets.filter((secret) => shows(place, secret))).toEqual([]);
      expect(place).not.toMatch(new RegExp(`\\b${server.codeFor(email)}\\b`));
    }
  });

  test('sizes give away neither what was chosen in a crisis nor whether an urge was acted on', async () => {
    const { user, put } = await server.signIn();
    const causes = [
      { trigger: 'manual', diaryEntryId: null },
      { trigger: 'diary', diaryEntryId: randomUUID() },
    ];
    for (const choice of crisisEvent.shape.choice.options) {
      for (const cause of causes) {
        const id = randomUUID();
        await put(`/crisis-events/${id}`, writeOf({ id, date, triggeredAt: clock.now(), choice, ...cause }));
      }
    }
    const acted = { urges: { selfHarm: { level: 5, acted: true } }, crisisFlag: true };
    await put(`/diary/${date}`, writeOf({ ...entry(date), ...acted }));
    await put('/diary/2027-01-04', writeOf(entry('2027-01-04')));

    const sizes = `select kind, count(*)::int as records, count(distinct length(body))::int as sizes
      from records where account_id = '${user.id}' group by kind order by kind`;
    expect(await queryAll(server.databaseUrl, sizes)).toEqual([
      { kind: 'crisis-events', records: 10, sizes: 1 },
      { kind: 'diary', records: 2, sizes: 1 },
    ]);
  });

  test('a failure is logged without its message, which may quote an address', async () => {
    const send = async ({ to }) => {
      throw Object.assign(new Error(`550 no mailbox\n    at ${to}`), { code: 'EENVELOPE', rejected: [to] });
    };
    const failing = await startTestServer({ mailer: { send } });
    onTestFinished(failing.stop);
    await failing.post('/auth/request', { email: newEmail() });
    expect(failing.logs.join('')).toContain('EENVELOPE');
    expect(failing.logs.join('')).not.toContain('example.com');
  });

  test("a body that is moved to another day won't open", async () => {
    const { user, call } = await busyPerson();
    await queryAll(
      server.databaseUrl,
      `update records set key = '2027-01-04' where account_id = '${user.id}' and kind = 'diary'`,
    );
    expect((await call('GET', '/sync')).status).toBe(503);
  });
});

describe('row-level security', () => {
  test("is forced on every table that holds an account's rows", async () => {
    const tables = await queryAll(
      server.databaseUrl,
      `select relname, relrowsecurity and relforcerowsecurity as forced from pg_class where relkind = 'r'
       and (relname = 'accounts' or oid in (select attrelid from pg_attribute where attname = 'account_id'))
       order by relname`,
    );
    expect(tables).toEqual(accountTables.map((relname) => ({ relname, forced: true })));
  });

  test('confines a query with no WHERE to one account, or to none', async () => {
    const [mine, theirs] = [await busyPerson(), await busyPerson()];
    const { db } = server.storage;
    const asMe = (work) => db.asAccount(mine.user.id, (transaction) => work(transaction).execute());
    for (const table of accountTables) {
      const rows = await asMe((query) => query.selectFrom(table).selectAll());
      expect(new Set(rows.map((row) => row.account_id ?? row.id))).toEqual(new Set([mine.user.id]));
      expect((await db.pool.query(`select * from ${table}`)).rows).toEqual([]);
    }

    const before = await theirs.sync();
    await expect(
      asMe((query) => query.updateTable('records').set({ account_id: theirs.user.id })),
    ).rejects.toThrow('row-level security');
    await asMe((query) => query.deleteFrom('records'));
    expect(await theirs.sync()).toEqual(before);
  });

  test("another account's ids and cursor open nothing of theirs", async () => {
    const [me, theirs] = [await server.signIn(), await busyPerson()];
    const before = await theirs.sync();
    expect(await me.sync(before.cursor)).toMatchObject({ records: [], reset: true });
    for (const { kind, key, version, mutationId } of before.records) {
      const write = writeOf(null, { mutationId, baseVersion: version, account: theirs.user.id });
      expect((await me.put(`/${kind}/${key}`, write)).body).toMatchObject({
        record: { data: null },
        replaced: null,
      });
    }
    expect(await theirs.sync()).toEqual(before);
  });

  test('edits that share a commit each reach their own account', async () => {
    const people = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
    const days = Array.from({ length: 9 }, (_, index) => `2027-01-0${index + 1}`);
    const answers = await Promise.all(
      days.flatMap((key) => people.map(({ put, email }) => put(`/diary/${key}`, writeOf(entry(key, email))))),
    );
    for (const { sync, email } of people) {
      const told = answers.map(({ body }) => body.record).filter(({ data }) => data.note === email);
      expect((await sync()).records).toEqual(told.sort((one, other) => one.version - other.version));
    }
  });
});

describe('deleting an account', () => {
  const refresh = ({ refreshToken }) => server.post('/auth/refresh', { refreshToken });
  const deleted = { status: 401, body: { code: 'account_deleted' } };

  test("leaves nothing in any table but its id's hash", async () => {
    await busyPerson();
    // The network's own count of codes, and the sending of tickets, move on by themselves.
    const settled = async () =>
      (await everyRow(server.databaseUrl)).map((row) =>
        row.replace(/^((?:code_requests|ticket_mail)[^,]*).*/, '$1'),
      );
    const before = await settled();
    const { user, call } = await busyPerson();
    expect((await call('DELETE', '/account')).status).toBe(204);
    const idHash = createHash('sha256').update(user.id).digest('hex');
    expect(await settled()).toEqual([...before, `deleted_accounts ("\\\\x${idHash}")`].sort());
  });

  test('tells every phone so, however late, and the address starts afresh', async () => {
    const me = await busyPerson();
    const otherPhone = await server.signIn(me.email);
    await me.call('DELETE', '/account', '');
    expect(await otherPhone.put(`/diary/${date}`, writeOf(entry(date)))).toMatchObject(deleted);
    expect(await otherPhone.call('GET', '/sync')).toMatchObject(deleted);

    clock.advance(400 * day);
    const again = await server.signIn(me.email);
    expect(again.user.displayName).toBeNull();
    expect((await again.sync()).records).toEqual([]);
    expect(await refresh(otherPhone)).toMatchObject(deleted);
  });

  test('needs a code from the last five minutes, which a refresh does not renew', async () => {
    const me = await server.signIn();
    clock.advance(5 * minute + 1);
    for (const { call } of [me, server.withToken((await refresh(me)).body.accessToken)]) {
      expect(await call('DELETE', '/account')).toMatchObject({
        status: 401,
        body: { code: 'reauth_required' },
      });
    }
    const fresh = await server.signIn(me.email);
    clock.advance(5 * minute);
    expect((await fresh.call('DELETE', '/account')).status).toBe(204);
  });
});
