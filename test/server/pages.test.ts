// The public pages, and deleting an account through their forms.
import { afterAll, beforeAll, expect, test } from 'vitest';

import { newEmail } from './client';
import { startTestServer } from './testServer';
import { findAccount } from '../../server/src/account/accounts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const submit = (form) =>
  server.request('POST', '/delete-account', {
    body: new URLSearchParams(form).toString(),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });

const page = (status, words) => ({ status, body: expect.stringContaining(words) });

test.each(['/terms', '/privacy', '/delete-account'])(
  '%s needs no sign-in, script or other host',
  async (path) => {
    const answer = await server.request('GET', path);
    expect(answer).toMatchObject(page(200, '<h1>'));
    expect(answer.body).not.toMatch(/<script|\/\//);
    expect(answer.headers.get('content-security-policy')).toContain("default-src 'none'");
  },
);

test('deleting takes the mailed code and the typed word, and a slip in either loses nothing', async () => {
  const { email, call } = await server.signIn();
  expect(await submit({ email: ` ${email.toUpperCase()}` })).toMatchObject(page(200, 'Check your email'));
  const code = server.codeFor(email);
  const wrong = code === '000000' ? '111111' : '000000';

  expect(await submit({ email, code, confirmation: 'yes' })).toMatchObject(page(400, `value="${code}"`));
  expect(await submit({ email, code: wrong, confirmation: 'DELETE' })).toMatchObject(
    page(401, 'has run out'),
  );
  expect((await call('GET', '/account')).status).toBe(200);

  expect(await submit({ email, code, confirmation: 'Delete. ' })).toMatchObject(page(200, 'is deleted'));
  expect((await call('GET', '/account')).body.code).toBe('account_deleted');
});

test('an address with no account learns so only with its code, and gets none made', async () => {
  const email = newEmail();
  expect(await submit({ email })).toMatchObject(page(200, 'Check your email'));
  const answer = await submit({ email, code: server.codeFor(email), confirmation: 'DELETE' });
  expect(answer).toMatchObject(page(200, 'Nothing to delete'));
  expect(await findAccount(server.storage, email)).toBeUndefined();
});

test('what was typed comes back as text', async () => {
  const typed = '"><script>alert(1)</script>';
  for (const form of [{ email: typed }, { email: newEmail(), code: typed, confirmation: typed }]) {
    const answer = await submit(form);
    expect(answer).toMatchObject(page(400, 'alert(1)'));
    expect(answer.body).not.toContain('<script');
  }
});

test('a mail outage keeps the address in the form', async () => {
  const email = newEmail();
  server.mail.setDown(true);
  expect(await submit({ email })).toMatchObject(page(503, `value="${email}"`));
  server.mail.setDown(false);
});
