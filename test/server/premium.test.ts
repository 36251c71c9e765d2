// Purchases and grants, and what premium opens on the server: audio and priority support.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { isFreeMedia, mediaIds } from '@middlewater/core/media';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { receiptOf, ticketOf, writeOf } from './client';
import { eventually } from './eventually';
import { startTestServer, testClock } from './testServer';
import { supportEmail } from '../../dev/server/backend';
import { endPremium, grantPremium } from '../../server/src/premium/grants';
import { after, day } from '../../server/src/time';

const clock = testClock();
let server, mediaDir, me, subscription;
beforeAll(async () => {
  mediaDir = await mkdtemp(`${tmpdir()}/middlewater-media-`);
  for (const id of mediaIds) await writeFile(`${mediaDir}/${id}.m4a`, `the sound of ${id}`);
  server = await startTestServer({ clock, mediaDir });
});
beforeEach(async () => {
  me = await server.signIn();
  subscription = randomUUID();
});
afterAll(() => Promise.all([server.stop(), rm(mediaDir, { recursive: true })]));

const inDays = (days) => after(clock.now(), days * day).toISOString();
const show = async (expiresAt, person = me) =>
  (await person.call('POST', '/account/purchase', receiptOf(subscription, expiresAt))).body;

describe('a subscription', () => {
  test('gives premium until it runs out, with no further word from the phone', async () => {
    const premiumUntil = inDays(7);
    expect(await show(premiumUntil)).toMatchObject({ premium: true, premiumUntil });
    clock.advance(7 * day);
    expect((await server.signIn(me.email)).user).toMatchObject({ premium: false, premiumUntil });
  });

  test('renews and ends early by newer receipts, and no older receipt undoes either', async () => {
    await show(inDays(7));
    await show(inDays(37));
    expect(await show(inDays(7))).toMatchObject({ premium: true, premiumUntil: inDays(37) });
    expect((await show(inDays(0))).premium).toBe(false);
    expect((await show(inDays(37))).premium).toBe(false);
  });

  test('is not ended by another that has expired', async () => {
    await show(inDays(365));
    subscription = randomUUID();
    expect(await show(inDays(-1))).toMatchObject({ premium: true, premiumUntil: inDays(365) });
  });

  test('belongs to one account, until that is deleted', async () => {
    const other = await server.signIn();
    await show(inDays(7));
    expect(await show(inDays(37), other)).toMatchObject({ code: 'purchase_refused' });
    expect((await other.call('GET', '/account')).body.premium).toBe(false);
    await me.call('DELETE', '/account');
    expect((await show(inDays(37), other)).premium).toBe(true);
  });

  test("can't be claimed without the store's word", async () => {
    expect((await me.call('POST', '/account/purchase', { receipt: 'trust me' })).body.code).toBe(
      'purchase_refused',
    );
    expect((await me.put('/profile/premium', writeOf({ value: true }))).status).toBe(400);
    expect((await me.call('GET', '/account')).body.premium).toBe(false);
  });

  test("is not refused just because the store can't be reached", async () => {
    const cutOff = await startTestServer({
      purchases: { verify: () => Promise.reject(new Error('timeout')) },
    });
    onTestFinished(cutOff.stop);
    expect((await show(inDays(7), await cutOff.signIn())).code).toBe('unavailable');
  });
});

describe("the operator's word", () => {
  test('to grant is not undone by an expired receipt', async () => {
    await grantPremium(server.storage, me.email, new Date(inDays(30)));
    expect(await show(inDays(-1))).toMatchObject({ premium: true, premiumUntil: inDays(30) });
  });

  test('to end is not undone by the same receipt, only by a renewal', async () => {
    await show(inDays(7));
    await endPremium(server.storage, me.email);
    expect((await show(inDays(7))).premium).toBe(false);
    expect((await show(inDays(37))).premium).toBe(true);
  });
});

describe('audio', () => {
  const get = (id, headers = {}) => server.request('GET', `/media/${id}`, { token: me.accessToken, headers });

  test('needs a sign-in, and premium unless it is free', async () => {
    expect((await server.request('GET', '/media/ocean')).status).toBe(401);
    for (const id of mediaIds) expect((await get(id)).status).toBe(isFreeMedia(id) ? 200 : 403);
    await show(inDays(7));
    for (const id of mediaIds) expect((await get(id)).body).toBe(`the sound of ${id}`);
  });

  test('honours Range and ETag', async () => {
    const part = await get('ocean', { range: 'bytes=4-8' });
    expect([part.status, part.body, part.headers.get('content-type')]).toEqual([206, 'sound', 'audio/mp4']);
    const unchanged = { 'if-none-match': part.headers.get('etag'), 'cache-control': 'max-age=0' };
    expect((await get('ocean', unchanged)).status).toBe(304);
    const beyond = await get('ocean', { range: 'bytes=99-' });
    expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, 'bytes */18']);
  });

  test.each(['thunder', 'rain.m4a', 'RAIN', 'ocean%2F..%2Frain'])('has nothing called %s', async (id) => {
    expect(await get(id)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});

describe('a ticket', () => {
  const mailed = () => server.mail.messages(supportEmail).filter(({ replyTo }) => replyTo === me.email);
  const send = async (ticket, fields = {}) =>
    (await me.put(`/tickets/${ticket.id}`, writeOf(ticket, fields))).body.record;

  test('takes its priority from the account, whatever the phone says', async () => {
    expect((await send({ ...ticketOf('Free'), priority: true })).data.priority).toBe(false);
    await show(inDays(7));
    expect((await send({ ...ticketOf('Paid'), priority: false })).data.priority).toBe(true);
    await eventually(() => expect(mailed()).toHaveLength(2));
    expect(mailed().map(({ subject }) => subject.startsWith('[Priority]'))).toEqual([false, true]);
  });

  test('is mailed once, even if it is edited, and its words stay text', async () => {
    const ticket = ticketOf('Hello\nBcc: thief@example.com\n\n.\n<b>مرحبا</b> 😀');
    const { version } = await send(ticket);
    await eventually(() => expect(mailed()).toHaveLength(1));
    await send({ ...ticket, message: 'Edited' }, { baseVersion: version });
    await send(ticketOf('The next one'));
    await eventually(() => expect(mailed().at(-1).text).toContain('The next one'));

    expect(mailed()).toHaveLength(2);
    expect(mailed()[0].text).toContain(ticket.message);
    expect(server.mail.messages('thief@example.com')).toEqual([]);
  });
});
