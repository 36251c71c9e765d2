// One-time codes, and the limits on guessing and asking for them.
import { signedIn } from '@middlewater/core/account';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { newEmail, writeOf } from './client';
import { everyRow } from './postgres';
import { startTestServer, testClock } from './testServer';
import { sweepExpired } from '../../server/src/auth/sweep';
import { day, hour, minute } from '../../server/src/time';

const clock = testClock();
let server, email;
beforeAll(async () => void (server = await startTestServer({ clock, rateLimits: {} })));
beforeEach(() => {
  email = newEmail();
  clock.advance(hour);
});
afterAll(() => server.stop());

const ask = (address = email) => server.post('/auth/request', { email: address });
const verify = async (code) => (await server.post('/auth/verify', { email, code })).status;
const newCode = () => ask().then(() => server.codeFor(email));
const otherThan = (code, by = 0) => String((Number(code) + by + 1) % 1e6).padStart(6, '0');
const together = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const accepted = (answers) => answers.filter(({ status }) => status === 202).length;
const askFrom = (api, ip) =>
  api.request('POST', '/auth/request', { body: { email: newEmail() }, headers: { 'x-forwarded-for': ip } });

test('an address and a code as people type them reach the same account, with its profile', async () => {
  const first = await server.signIn('name@example.com');
  expect(first.user).toMatchObject({
    displayName: null,
    premium: false,
    premiumUntil: null,
    pushToken: null,
  });
  await first.put('/profile/displayName', writeOf({ value: 'Sam' }));
  await first.put('/profile/crisisLine', writeOf({ value: '116 123' }));

  await ask(' Name@Example.COM ');
  const code = server.codeFor('name@example.com').replace(/.../, '$& ');
  const { body } = await server.post('/auth/verify', { email: 'NAME@example.com\n', code });
  expect(signedIn.parse(body).user).toEqual({ ...first.user, displayName: 'Sam', crisisLine: '116 123' });
});

test('asking says nothing of whether the account exists, and the mail is discreet', async () => {
  await server.signIn(email);
  const [known, unknown] = [await ask(), await ask(newEmail())];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);

  const [, mail] = await (await fetch(`${server.inboxUrl}/messages?to=${email}`)).json();
  expect(mail.text.match(/\d+/g)).toEqual([mail.code]);
  expect(mail.subject + mail.text).not.toMatch(/DBT|therapy|urge|mood|diary|crisis/i);
});

test('a code works once, even when it arrives many times at once', async () => {
  const code = await newCode();
  expect((await together(4, () => verify(code))).sort()).toEqual([200, 401, 401, 401]);
});

test.each([
  [10 * minute - 1, 200],
  [10 * minute, 401],
])('after %i ms a code gets %i', async (wait, status) => {
  const code = await newCode();
  clock.advance(wait);
  expect(await verify(code)).toBe(status);
});

test("only an address's own newest code works", async () => {
  const older = await newCode();
  const newer = await newCode();
  await ask('neighbour@example.com');
  for (const wrong of [older, server.codeFor('neighbour@example.com')].filter((code) => code !== newer)) {
    expect(await verify(wrong)).toBe(401);
  }
  expect(await verify(newer)).toBe(200);
});

test.each([
  [4, 200],
  [5, 401],
  [60, 401],
])('after %i wrong guesses in parallel the right code gets %i', async (guesses, status) => {
  const code = await newCode();
  expect(await together(guesses, (index) => verify(otherThan(code, index)))).toEqual(
    Array(guesses).fill(401),
  );
  expect(await verify(code)).toBe(status);
});

test('resending wins five codes in any hour, and a refused request gives no tries back', async () => {
  await ask();
  clock.advance(50 * minute);
  expect(accepted(await together(3, () => ask()))).toBe(3);
  const code = await newCode();
  await together(5, () => verify(otherThan(code)));

  const refused = await ask();
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '600']);
  expect(refused.body.message).toContain('10 minutes');
  expect(await verify(code)).toBe(401);

  clock.advance(10 * minute);
  expect(accepted(await together(8, () => ask()))).toBe(1);
});

test('a network gets a hundred codes an hour, whatever it claims to forward for', async () => {
  let sent = 0;
  for (let wave = 0; wave < 5; wave++) {
    sent += accepted(await together(21, (index) => askFrom(server, `203.0.113.${wave * 21 + index}`)));
  }
  expect(sent).toBe(100);
});

test('behind a trusted proxy each client is counted, and an IPv6 /64 is one client', async () => {
  const proxied = await startTestServer({ trustProxy: ['127.0.0.1'], rateLimits: { codesPerNetwork: 1 } });
  onTestFinished(proxied.stop);
  for (const [forwardedFor, status] of [
    ['203.0.113.1', 202],
    ['203.0.113.2', 202],
    ['198.51.100.9, 203.0.113.1', 429],
    ['::ffff:203.0.113.2', 429],
    ['2001:db8::1', 202],
    ['2001:db8::2', 429],
    ['2001:db8:0:1::1', 202],
    ['nonsense', 202],
  ]) {
    expect([forwardedFor, (await askFrom(proxied, forwardedFor)).status]).toEqual([forwardedFor, status]);
  }
});

test('a mail outage is a 503 that spends no allowance and leaves the live code alone', async () => {
  const code = await newCode();
  server.mail.setDown(true);
  for (let tries = 0; tries < 6; tries++) {
    expect(await ask()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  }
  server.mail.setDown(false);
  expect(await verify(code)).toBe(200);
  expect((await ask()).status).toBe(202);
});

test('the sweep takes what has run out, and nothing sooner', async () => {
  clock.advance(200 * day);
  await server.signIn(email);
  await ask();
  async function tablesAfter(wait) {
    clock.advance(wait);
    await sweepExpired(server.storage);
    const rows = await everyRow(server.databaseUrl);
    return rows.flatMap((row) => /^(?:code_requests|sessions|sign_in_codes)/.exec(row) ?? []);
  }
  expect(await tablesAfter(minute)).toEqual(['code_requests', 'code_requests', 'sessions', 'sign_in_codes']);
  expect(await tablesAfter(hour)).toEqual(['sessions']);
  expect(await tablesAfter(180 * day)).toEqual([]);
});
