// Writing records and pulling them back: plain edits, conflicts, repeats, deletions and pages.
import { randomUUID } from 'node:crypto';

import { shiftDay } from '@middlewater/core/days';
import { merge } from '@middlewater/core/records/merge';
import { syncPage, writeAnswer } from '@middlewater/core/records/wire';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { entry, writeOf } from './client';
import { startTestServer, testClock } from './testServer';
import { pageLimits } from '../../server/src/records/sync';

const clock = testClock();
const date = '2027-01-05';
const path = `/diary/${date}`;
const at = (hour) => `2027-01-05T0${hour}:00:00.000Z`;
const card = (note, fields = {}) => writeOf(entry(date, note), fields);

let server, me;
beforeAll(async () => void (server = await startTestServer({ clock })));
beforeEach(async () => void (me = await server.signIn()));
afterAll(() => server.stop());

const save = async (write, where = path) => writeAnswer.parse((await me.put(where, write)).body);
const history = async () =>
  (await me.sync()).records
    .filter(({ kind, data }) => kind === 'replaced-versions' && data)
    .map(({ data }) => data.data.note);

describe('a plain edit', () => {
  test('comes back as it was sent, from the write and from a pull', async () => {
    const write = writeOf({ ...entry(date), fromANewerApp: { sleep: 7 } }, { supersedes: [randomUUID()] });
    const { baseVersion: _, ...revision } = write;
    const record = { kind: 'diary', key: date, version: 1, ...revision };
    expect(await save(write)).toEqual({ record, replaced: null });
    expect(syncPage.parse(await me.sync())).toMatchObject({ records: [record], more: false, reset: false });
  });

  test('stands whatever the clocks say, and takes one round trip', async () => {
    await save(card('first', { updatedAt: at(9) }));
    const queries = vi.spyOn(server.storage.db.pool, 'query');
    const answer = await save(card('second', { baseVersion: 1, updatedAt: at(1) }));
    expect(answer).toMatchObject({ record: { version: 2, data: { note: 'second' } }, replaced: null });
    expect(queries).toHaveBeenCalledOnce();
    await expect(queries.mock.results[0].value).resolves.toMatchObject({ rows: [{ version: 2 }] });
    queries.mockRestore();
  });

  test('keeps any text unchanged', async () => {
    const anyUnit = fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit));
    let baseVersion = 0;
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: anyUnit, size: 'medium' }), async (note) => {
        baseVersion = (await save(card(note, { baseVersion }))).record.version;
        expect((await me.sync()).records[0].data.note).toBe(note);
      }),
      { seed: 1, numRuns: 30, examples: [['\0\r\n"__proto__": \'); --'], ['😀'.repeat(2000)], ['\ud83d']] },
    );
  });

  test.each([
    ['2028-01-05T12:00:00Z', '2027-01-05T12:00:00.000Z'],
    ['0000-01-01T00:00:00+14:00', '1970-01-01T00:00:00.000Z'],
    ['2027-01-05T09:00:00+09:00', '2027-01-05T00:00:00.000Z'],
  ])('stamped %s counts as %s', async (updatedAt, counted) => {
    expect((await save(card('', { updatedAt }))).record.updatedAt).toBe(counted);
  });
});

describe('a conflict', () => {
  test('won by the new write keeps the loser under a lower version', async () => {
    const first = card('first', { updatedAt: at(1) });
    await save(first);
    const { record, replaced } = await save(card('second', { updatedAt: at(2) }));
    expect(replaced).toEqual({ mutationId: first.mutationId, updatedAt: at(1), data: first.data });
    expect((await me.sync()).records).toEqual([
      {
        kind: 'replaced-versions',
        key: first.mutationId,
        version: 2,
        mutationId: first.mutationId,
        updatedAt: at(1),
        data: { kind: 'diary', key: date, updatedAt: at(1), data: first.data },
      },
      { ...record, version: 3 },
    ]);
  });

  test('lost by the new write leaves the record alone, and keeps the write', async () => {
    const { record } = await save(card('later', { updatedAt: at(2) }));
    const answer = await save(card('earlier', { updatedAt: at(1), supersedes: [] }));
    expect(answer).toMatchObject({ record, replaced: { data: { note: 'earlier' } } });
    expect(await history()).toEqual(['earlier']);
  });

  test.each([1, 3, 5])(
    "lost by writes with no lineage leaves the winner's version %i current",
    async (baseVersion) => {
      const { record } = await save(card('later', { updatedAt: at(5) }));
      expect((await save(card('one', { updatedAt: at(1) }))).record).toEqual({ ...record, version: 3 });
      expect((await save(card('two', { updatedAt: at(1) }))).record).toEqual({ ...record, version: 5 });
      const answer = await save(card('edited', { baseVersion, updatedAt: at(2) }));
      expect(answer).toMatchObject({ record: { data: { note: 'edited' } }, replaced: null });

      await save(card('stale', { baseVersion, updatedAt: at(1) }));
      expect(await history()).toEqual(['one', 'two', 'stale']);
    },
  );

  test('is seen from the lineage, even where the base matches by chance', async () => {
    await save(card('unseen', { updatedAt: at(1) }));
    await save(card('from a lost account', { baseVersion: 1, updatedAt: at(2), supersedes: [randomUUID()] }));
    expect(await history()).toEqual(['unseen']);
  });

  test('over a quiz goes to the earlier attempt, and keeps no loser', async () => {
    const attempt = (score, updatedAt) =>
      writeOf(
        { id: randomUUID(), date, questionIds: [...'abcde'], answers: [0, 1, 2, 3, 0], score },
        { updatedAt },
      );
    await save(attempt(5, at(2)), `/quiz-attempts/${date}`);
    await save(attempt(1, at(1)), `/quiz-attempts/${date}`);
    expect((await me.sync()).records).toMatchObject([{ data: { score: 1 } }]);
  });

  test('is decided as core decides it, whichever path the write takes', async () => {
    const step = fc.record({
      mutationId: fc.uuid(),
      updatedAt: fc.constantFrom(at(1), at(2), at(3)),
      data: fc.option(fc.constant(entry(date))),
      isCurrent: fc.boolean(),
      lineage: fc.constantFrom('none', 'empty', 'stored'),
    });
    let stored;
    for (const { isCurrent, lineage, ...revision } of fc.sample(fc.noBias(step), { seed: 1, numRuns: 80 })) {
      const write = {
        ...revision,
        baseVersion: isCurrent && stored ? stored.version : 0,
        supersedes: { empty: [], stored: stored && [stored.mutationId] }[lineage],
      };
      const { writeStands, loser } = merge('diary', stored, write);
      const { record, replaced } = await save(write);
      expect(record.mutationId).toBe((writeStands ? write : stored).mutationId);
      expect(replaced?.mutationId).toBe(loser?.mutationId);
      stored = record;
    }
  });

  test('among many writes at once loses none', async () => {
    const notes = Array.from({ length: 25 }, (_, index) => `note ${index}`);
    await Promise.all(notes.map((note) => save(card(note))));
    const winner = (await me.sync()).records.find(({ kind }) => kind === 'diary');
    expect([winner.data.note, ...(await history())].sort()).toEqual(notes.sort());
  });
});

describe('a repeated write', () => {
  test('answers with the current record and changes nothing, whatever its base', async () => {
    const first = card('first', { updatedAt: at(5) });
    const loser = card('loser', { updatedAt: at(1) });
    await save(first);
    await save(loser);
    const { record } = await save(card('second', { baseVersion: 1 }));
    const before = await me.sync();
    for (const write of [first, loser, { ...first, baseVersion: record.version }]) {
      expect(await save(write)).toEqual({ record, replaced: null });
    }
    expect(await me.sync()).toEqual(before);
  });

  test('is applied once when the copies arrive together', async () => {
    const write = card('once');
    const answers = await Promise.all(Array.from({ length: 10 }, () => save(write)));
    expect(new Set(answers.map(({ record }) => record.version))).toEqual(new Set([1]));
  });
});

describe('a deletion', () => {
  async function withHistory(...notes) {
    await save(card('winner', { updatedAt: at(5) }));
    const losers = notes.map((note) => card(note, { updatedAt: at(1) }));
    for (const loser of losers) await save(loser);
    return losers.map(({ mutationId }) => mutationId);
  }

  test.each([
    ['stands', { baseVersion: 1 }, null],
    ['loses', { updatedAt: at(2) }, { note: 'winner' }],
  ])('that %s takes exactly the Replaced versions that it lists', async (_, fields, data) => {
    const [seen] = await withHistory('seen', 'unseen');
    const winner = (await me.sync()).records.at(-1);
    const supersedes = data ? [seen] : [winner.mutationId, seen];
    expect((await save(writeOf(null, { ...fields, supersedes }))).record).toMatchObject({ data });
    expect(await history()).toEqual(['unseen']);
  });

  test("keeps its list on the tombstone, and can't reach another entry's history", async () => {
    const supersedes = await withHistory('kept');
    await save(writeOf(null, { supersedes }), '/diary/2027-01-04');
    expect((await me.sync()).records.at(-1)).toMatchObject({ key: '2027-01-04', data: null, supersedes });
    expect(await history()).toEqual(['kept']);
  });

  test('with no list takes the versions from before its base', async () => {
    await withHistory('seen');
    const { record } = await save(card('edited', { baseVersion: 1, updatedAt: at(6) }));
    await save(card('unseen', { updatedAt: at(1) }));
    await save(writeOf(null, { baseVersion: record.version }));
    expect(await history()).toEqual(['unseen']);
  });

  test.each([
    [1, ['first', 'second']],
    [3, ['second']],
    [5, []],
  ])('with no list, from version %i of an entry that won twice, leaves %j', async (baseVersion, left) => {
    await withHistory('first', 'second');
    expect((await save(writeOf(null, { baseVersion }))).record.data).toBeNull();
    expect(await history()).toEqual(left);
  });

  test('keeps an edit that it had not seen', async () => {
    await save(card('first'));
    await save(card('unseen', { baseVersion: 1, updatedAt: at(1) }));
    expect((await save(writeOf(null, { baseVersion: 1, updatedAt: at(2) }))).record.data).toBeNull();
    expect(await history()).toEqual(['unseen']);
  });

  test('keeps the edit that it displaces, even when its base is from a lost future', async () => {
    await save(card('unseen', { updatedAt: at(1) }));
    await save(writeOf(null, { baseVersion: 99, updatedAt: at(2) }));
    expect(await history()).toEqual(['unseen']);
  });

  test('keeps what it lists from arriving as history later', async () => {
    await withHistory();
    const late = card('deleted', { updatedAt: at(1) });
    await save(writeOf(null, { updatedAt: at(2), supersedes: [late.mutationId] }));
    await save(late);
    expect(await history()).toEqual([]);
  });

  test('of a Replaced version is final', async () => {
    const [key] = await withHistory('gone');
    const [{ data }] = (await me.sync()).records;
    const { record } = await save(writeOf(null), `/replaced-versions/${key}`);
    await save(writeOf(data, { baseVersion: record.version }), `/replaced-versions/${key}`);
    expect(await history()).toEqual([]);
  });
});

describe('sync', () => {
  async function fill(count, note = '', first = 0) {
    const days = Array.from({ length: count }, (_, index) => shiftDay(date, -first - index));
    while (days.length) {
      await Promise.all(days.splice(0, 20).map((day) => save(writeOf(entry(day, note)), `/diary/${day}`)));
    }
  }

  test('gives only what is new, and the same cursor when nothing is', async () => {
    const empty = await me.sync();
    await save(card('one'));
    const { records, cursor } = await me.sync(empty.cursor);
    expect(records).toHaveLength(1);
    expect(await me.sync(cursor)).toEqual({ records: [], cursor, more: false, reset: false, progress: 1 });
  });

  test('bounds a page by count, with progress that ignores the leap of a new epoch', async () => {
    await fill(550);
    await server.startNewEpoch();
    await fill(75, '', 550);
    const pages = await me.syncPages();
    expect(pages.map(({ records, progress }) => [records.length, progress])).toEqual([
      [500, 0.8],
      [125, 1],
    ]);
  });

  test('bounds a page by bytes, and compresses it', async () => {
    await fill(100, '😀'.repeat(2000));
    const pages = await me.syncPages();
    expect(pages.flatMap(({ records }) => records)).toHaveLength(100);
    expect(Buffer.byteLength(JSON.stringify(pages[0]))).toBeLessThan(pageLimits.bytes * 1.1);
    expect((await me.call('GET', '/sync')).headers.get('content-encoding')).toBe('gzip');
  });

  test('starts over for a cursor that is ahead, or from another epoch', async () => {
    await save(card('kept'));
    const { cursor } = await me.sync();
    const startedOver = { reset: true, more: false, records: [{ data: { note: 'kept' } }] };
    expect(await me.sync(`${cursor}0`)).toMatchObject(startedOver);

    await server.startNewEpoch();
    const page = await me.sync(cursor);
    expect(page).toMatchObject(startedOver);
    expect(await me.sync(page.cursor)).toMatchObject({ reset: false, records: [], cursor: page.cursor });
  });

  test('names a cursor that it never gave', async () => {
    expect(await me.sync('yesterday')).toEqual({
      code: 'invalid',
      message: expect.stringMatching(/^since: /),
    });
  });
});
