// Bad input on every route is refused with its cause. It is never a 5xx, and never changes a row.
import { limits } from '@middlewater/core/limits';
import { checkRecord, kindNames, ruleOf } from '@middlewater/core/records/kinds';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { entry, receiptOf, writeOf } from './client';
import { everyRow } from './postgres';
import { sampleRecords } from './sampleRecords';
import { startTestServer, testClock } from './testServer';

const path = '/diary/2027-01-05';
const routes = [];
let server, me, rowsBefore;
beforeAll(async () => {
  server = await startTestServer({
    clock: testClock(),
    extend: (app) => app.addHook('onRoute', (route) => void routes.push(route)),
  });
  me = await server.signIn();
  rowsBefore = await everyRow(server.databaseUrl);
});
afterEach(async () => expect(await everyRow(server.databaseUrl)).toEqual(rowsBefore));
afterAll(() => server.stop());

const awkward = fc.oneof(
  fc.constantFrom(undefined, null, '', '\0', '\ud800', -1, 6, 1.5, 1e308, true, [], {}, [null], '2027-02-30'),
  fc.constant('x'.repeat(40_000)),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The path to each field that a schema describes. */
function pathsIn({ properties = {}, items }) {
  const fields = Object.entries(items ? { 0: items } : properties);
  return fields.flatMap(([name, inner]) => [[name], ...pathsIn(inner).map((rest) => [name, ...rest])]);
}

function withValue(whole, [name, ...rest], value) {
  if (name === undefined) return value;
  return Object.assign(name === '0' ? [] : {}, whole, { [name]: withValue(whole?.[name], rest, value) });
}

/** A good value with one field spoilt, a few times over for every field. */
function spoil(schema, good) {
  const paths = [[], ...pathsIn(z.toJSONSchema(schema, { io: 'input' }))];
  return paths.flatMap((at, seed) =>
    fc.sample(awkward, { seed, numRuns: 6 }).map((bad) => withValue(good, at, bad)),
  );
}

async function expectAllRefused(method, url, bodies) {
  expect(bodies.length).toBeGreaterThan(3);
  for (const body of bodies) {
    const refusal = { status: 400, body: { code: 'invalid', message: expect.stringMatching(/^\S+: ./) } };
    expect(await me.call(method, url, JSON.stringify(body) ?? '')).toMatchObject(refusal);
  }
}

test("bodies spoilt from each route's schema", async () => {
  const good = {
    email: me.email,
    code: '123456',
    refreshToken: me.refreshToken,
    ...receiptOf('one', '2099-01-01T00:00:00Z'),
    ...writeOf(entry('2027-01-05')),
  };
  const withBodies = routes.filter(({ schema }) => schema?.summary && schema.body);
  expect(withBodies).toHaveLength(6);
  for (const { method, url, schema } of withBodies) {
    const bodies = spoil(schema.body, schema.body.parse(good)).filter(
      (body) => !schema.body.safeParse(body).success,
    );
    await expectAllRefused(method, url.replace('/:kind/:key', path), bodies);
  }
});

test.each(kindNames)('data and keys spoilt from the schema of %s', async (kind) => {
  const { key, data } = sampleRecords[kind];
  expect(checkRecord(kind, key, data).success).toBe(true);
  const spoilt = spoil(ruleOf(kind).schema(), data).filter((bad) => !checkRecord(kind, key, bad).success);
  await expectAllRefused(
    'PUT',
    `/${kind}/${key}`,
    spoilt.map((bad) => writeOf(bad)),
  );
  for (const badKey of ['%00', "';--", '%F0%9F%98%80']) {
    expect((await me.put(`/${kind}/${badKey}`, writeOf(null))).body.message).toMatch(/^key: /);
  }
});

const card = (fields) => writeOf({ ...entry('2027-01-05'), ...fields });
const nested = (depth) =>
  JSON.stringify(card({ more: '?' })).replace('"?"', '['.repeat(depth) + ']'.repeat(depth));

test.each([
  ['a misspelt emotion', path, card({ emotions: { sadnes: 1 } }), 400, 'data.emotions'],
  ['a misspelt urge', path, card({ urges: { selfharm: { acted: true } } }), 400, 'data.urges'],
  ['a rating of 6', path, card({ emotions: { joy: 6 } }), 400, 'data.emotions.joy'],
  ['a long note', path, card({ note: 'x'.repeat(2001) }), 400, 'data.note'],
  ['a date that is not its key', '/diary/2027-01-06', card({}), 400, 'key'],
  ['an oversized body', path, card({ more: 'x'.repeat(limits.requestBytes) }), 413, '64 KB'],
  ['deep nesting', path, nested(30_000), 400, 'levels'],
  ['broken JSON', path, '{"data":', 400, 'JSON'],
  ['a prototype', path, '{"__proto__":{}}', 400, 'JSON'],
  ['an unknown kind', '/constructor/name', card({}), 404, 'kind'],
  ['a broken address', '/diary/%E0%A4%A', card({}), 400, 'url'],
  ['no such route', '/diary/2027/01', card({}), 404, 'nothing'],
])('%s is named', async (_, url, body, status, cause) => {
  const answer = await me.put(url, body);
  expect([answer.status, answer.body]).toEqual([
    status,
    { code: expect.stringMatching(/^[a-z_]+$/), message: expect.stringContaining(cause) },
  ]);
});

test.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', 'A <b@example.com>'])(
  'the address %j gets no mail',
  async (email) => {
    expect((await server.post('/auth/request', { email })).body.message).toMatch(/^email: /);
    expect(server.mail.messages('b@example.com')).toEqual([]);
  },
);

test('other content types, odd queries and odd forms', async () => {
  const headers = { 'content-type': 'text/xml' };
  expect(await server.request('POST', '/auth/request', { body: '<a/>', headers })).toMatchObject({
    status: 415,
    body: { code: 'invalid', message: expect.stringMatching(/^content-type: /) },
  });
  for (const query of ['since=a&since=b', 'since=%00', 'since=-1']) {
    expect((await me.call('GET', `/sync?${query}`)).status).toBe(400);
  }
  for (const body of ['', [], {}, { email: ['a', 'b'] }, { email: me.email, code: {} }]) {
    expect((await server.post('/delete-account', body)).status).toBe(400);
  }
});
