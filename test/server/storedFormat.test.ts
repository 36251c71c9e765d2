// Every database that a released version has written must still open whole.
import { readdirSync, readFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from './client';
import { queryAll } from './postgres';
import { testClock } from './testServer';
import { startBackend } from '../../dev/server/backend';
import { createThrowawayDatabase } from '../../dev/server/database';

const read = (file) => readFileSync(`${__dirname}/fixtures/${file}`, 'utf8');
const fixtures = readdirSync(`${__dirname}/fixtures`).filter((file) => file.endsWith('.sql'));

test.each(fixtures)('%s opens with its records, sessions, purchases and deletions', async (file) => {
  const { account, page, purchase, overwritten, ...tokens } = JSON.parse(read(file.replace('.sql', '.json')));
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  await queryAll(database.url, read(file));
  const backend = await startBackend({ databaseUrl: database.url, clock: testClock() });
  onTestFinished(backend.stop);
  const { signIn, post } = apiClient(backend.apiUrl, backend.codeFor);

  const me = await signIn(account.email);
  expect(me.user).toMatchObject(account);
  expect((await me.sync()).records).toEqual(page.records);
  await me.put('/favourites/accepts', { ...overwritten, baseVersion: page.records[0].version });
  expect(await me.sync(page.cursor)).toMatchObject({ records: [], reset: false });

  const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
  expect((await refresh(tokens.refreshToken)).status).toBe(200);
  expect((await refresh(tokens.deletedRefreshToken)).body.code).toBe('account_deleted');
  expect((await (await signIn()).call('POST', '/account/purchase', purchase)).body.code).toBe(
    'purchase_refused',
  );
});
