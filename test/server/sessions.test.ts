// Access tokens, rotating refresh tokens, and the limit on requests.
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { entry, receiptOf, writeOf } from './client';
import { queryAll } from './postgres';
import { startTestServer, testClock } from './testServer';
import { devSecrets } from '../../dev/server/backend';
import { hmac } from '../../server/src/encryption/cipher';
import { day, minute, second } from '../../server/src/time';

const clock = testClock();
let server, me;
beforeAll(async () => void (server = await startTestServer({ clock })));
beforeEach(async () => void (me = await server.signIn()));
afterAll(() => server.stop());

const refresh = ({ refreshToken }) => server.post('/auth/refresh', { refreshToken });
const readAccount = (token) => server.request('GET', '/account', { token });
const unauthorized = { status: 401, body: { code: 'unauthorized' } };

test('an access token lasts ten minutes, and a refresh gives a working pair', async () => {
  clock.advance(10 * minute - second);
  expect((await readAccount(me.accessToken)).status).toBe(200);
  const neverShown = (await refresh(me)).body;
  clock.advance(10 * minute);
  expect(await readAccount(me.accessToken)).toMatchObject(unauthorized);
  expect(await readAccount(neverShown.accessToken)).toMatchObject(unauthorized);

  const { body } = await refresh(neverShown);
  expect(body.refreshToken).not.toBe(neverShown.refreshToken);
  expect((await readAccount(body.accessToken)).body.id).toBe(me.user.id);
});

test('forged, altered and swapped tokens are refused', async () => {
  const other = await server.signIn();
  async function forgeriesOf(token) {
    const claims = { ...decodeJwt(token), sub: other.user.id };
    const [header, , signature] = token.split('.');
    return [
      'nonsense',
      new UnsecuredJWT(claims).encode(),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
      [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join('.'),
    ];
  }
  for (const token of [undefined, me.refreshToken, ...(await forgeriesOf(me.accessToken))]) {
    expect(await readAccount(token)).toMatchObject(unauthorized);
  }
  for (const refreshToken of [me.accessToken, ...(await forgeriesOf(me.refreshToken))]) {
    expect(await refresh({ refreshToken })).toMatchObject(unauthorized);
  }
  expect((await refresh(me)).status).toBe(200);
});

test('a refresh whose answer is lost, or overtaken, signs nobody out', async () => {
  const [first] = await Promise.all([refresh(me), refresh(me)]);
  clock.advance(30 * day);
  expect((await refresh(me)).status).toBe(200);
  expect((await refresh(first.body)).status).toBe(200);
});

test('replaying a token whose successor has been used ends that session, and no other', async () => {
  const otherPhone = await server.signIn(me.email);
  const newest = (await refresh((await refresh(me)).body)).body;
  expect(await refresh(me)).toMatchObject(unauthorized);
  expect(await refresh(newest)).toMatchObject(unauthorized);
  expect(await readAccount(newest.accessToken)).toMatchObject(unauthorized);
  expect((await refresh(otherPhone)).status).toBe(200);
});

test('signing out ends the session, and can be repeated', async () => {
  for (const refreshToken of [me.refreshToken, me.refreshToken, 'nonsense']) {
    expect((await server.post('/auth/sign-out', { refreshToken })).status).toBe(204);
  }
  expect(await refresh(me)).toMatchObject(unauthorized);
});

test("an access token ends with its session, and another phone's does not", async () => {
  const otherPhone = await server.signIn(me.email);
  const write = (date) => me.put(`/diary/${date}`, writeOf(entry(date)));
  // The server now remembers the token and the account's key.
  await write('2027-01-04');
  await server.post('/auth/sign-out', { refreshToken: me.refreshToken });

  for (const answer of [
    await write('2027-01-05'),
    await me.put('/diary/2027-01-04', writeOf(null, { baseVersion: 1 })),
    await me.call('GET', '/sync'),
    await me.call('GET', '/account'),
    await me.call('GET', '/media/rain'),
    await me.call('POST', '/account/purchase', receiptOf('late', '2999-01-01T00:00:00.000Z')),
    await me.call('DELETE', '/account'),
  ]) {
    expect(answer).toMatchObject(unauthorized);
  }
  expect((await otherPhone.sync()).records).toMatchObject([{ version: 1, data: entry('2027-01-04') }]);
});

test('an access token from version 1.0.0, which names no session, still works', async () => {
  const { sub, signedInAt, iat, exp } = decodeJwt(me.accessToken);
  const token = await new SignJWT({ sub, signedInAt, iat, exp })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(hmac(devSecrets.tokenSecret, 'access'));
  const { put, sync } = server.withToken(token);
  await put('/diary/2027-01-05', writeOf(entry('2027-01-05')));
  expect((await sync()).records).toMatchObject([{ key: '2027-01-05' }]);
});

test('a session ends after 180 days without use', async () => {
  clock.advance(179 * day);
  const { status, body } = await refresh(me);
  expect(status).toBe(200);
  clock.advance(180 * day);
  expect(await refresh(body)).toMatchObject(unauthorized);
});

test('an account gets 6,000 requests a minute, each counted once', async () => {
  const other = await server.signIn();
  const write = () => me.put('/diary/2027-01-05', writeOf(entry('2027-01-05')));
  await me.sync();
  await queryAll(server.databaseUrl, `update accounts set requests = 5997 where id = '${me.user.id}'`);
  clock.advance(20 * second);
  expect([(await write()).status, (await write()).status]).toEqual([200, 200]);
  const { cursor } = await me.sync();

  for (const refused of [
    await write(),
    await me.call('GET', '/sync'),
    await me.call('GET', '/media/ocean'),
  ]) {
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '40']);
  }
  expect((await other.call('GET', '/sync')).status).toBe(200);
  clock.advance(40 * second);
  expect(await me.sync(cursor)).toMatchObject({ records: [], cursor });
});

test("every answer tells a browser the server's time, refusals too", async () => {
  const { headers } = await server.request('GET', '/account', {
    headers: { origin: 'http://localhost:8081' },
  });
  expect(headers.get('date')).toBe(clock.now().toUTCString());
  expect(headers.get('access-control-expose-headers')).toContain('Date');
});
