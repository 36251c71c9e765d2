// The store as history grows, and when the app is killed between any two writes.
import { eachDay, lastDays } from '@middlewater/core/days';
import { kindNames } from '@middlewater/core/records/kinds';
import { addSummaries, summarise } from '@middlewater/core/summary';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { offlinePhone, pulled } from '@/test/phone/offlinePhone';
import { entryFor, practiceOn } from '@/test/phone/records';

const today = '2027-01-15';
const dataOf = (store, kind) => store.list(kind).map(({ data }) => data);
const rebuiltSummary = (store) => addSummaries(kindNames.map((kind) => summarise(kind, dataOf(store, kind))));
const largestValue = ({ stored }) => Math.max(...[...stored.values()].map(({ length }) => length));
const asPulled = (practice) => pulled('practices', practice.id, practice);

test('Scenario 13: ten years of full notes leave every value small, and launch reads only recent ones', async () => {
  const phone = await offlinePhone();
  const days = eachDay(lastDays(3650, '2027-01-14'));
  await phone.store.exchange.absorb([
    ...days.map((day) => pulled('diary', day, entryFor(day, '語'.repeat(2000)))),
    ...days
      .flatMap((day) => [day, day, day])
      .map((day) => asPulled(practiceOn(day, { note: 'n'.repeat(500) }))),
  ]);
  await phone.store.exchange.keepTotals();
  expect(largestValue(phone)).toBeLessThan(24 * 1024);

  phone.traffic.read.length = 0;
  await phone.launch();
  const monthsRead = phone.traffic.read.flatMap((key) => /\/(\d{4}-\d\d)\//.exec(key)?.[1] ?? []);
  expect(new Set(monthsRead)).toEqual(new Set(['2026-12', '2027-01']));
  await phone.store.save('diary', today, entryFor(today, 'still works'));
  expect(phone.store.state.getState().history).toBe('partial');
  const atLaunch = phone.store.summary();

  let publishes = 0;
  phone.store.state.subscribe(() => publishes++);
  await phone.store.whenWhole();
  expect(publishes).toBe(1);
  expect(atLaunch).toEqual({ ...rebuiltSummary(phone.store), entries: 3651 });
});

test('a page stays small when every record on it is edited to be long', async () => {
  const phone = await offlinePhone();
  const days = eachDay({ from: '2026-12-01', to: '2026-12-31' });
  for (const note of ['', '😀'.repeat(2000)]) {
    await phone.store.exchange.absorb(days.map((day) => pulled('diary', day, entryFor(day, note))));
  }
  expect(largestValue(phone)).toBeLessThan(33 * 1024);
  await phone.launch();
  expect(dataOf(phone.store, 'diary').map(({ note }) => note.length)).toEqual(days.map(() => 4000));
});

test('through kills and failed writes, no record is lost and the stored summary equals a rebuilt one', async () => {
  const ids = [0, 1, 2, 3].map(() => practiceOn(today).id);
  const change = fc.record({
    id: fc.constantFrom(...ids),
    date: fc.constantFrom('2025-06-01', '2026-11-30', '2026-12-01', today, null),
    // Two of these don't fit on one page, so records move.
    padding: fc.constantFrom(0, 15_000),
    isPulled: fc.boolean(),
    fault: fc.constantFrom('writesUntilKill', 'writesUntilFailure'),
    after: fc.nat(6),
    then: fc.constantFrom('carryOn', 'keepTotals', 'relaunch', 'nextMonth'),
  });

  const property = fc.asyncProperty(fc.array(change, { maxLength: 25, size: 'max' }), async (changes) => {
    const phone = await offlinePhone();
    const notesById = () =>
      Object.fromEntries(dataOf(phone.store, 'practices').map(({ id, note }) => [id, note]));

    async function relaunchAndCompare() {
      await phone.launch();
      const atLaunch = phone.store.summary();
      await phone.store.whenWhole();
      expect(atLaunch ?? phone.store.summary()).toEqual(rebuiltSummary(phone.store));
    }

    for (const [index, { id, date, padding, isPulled, fault, after, then }] of changes.entries()) {
      const { store } = phone;
      const data = date && practiceOn(date, { id, note: `note ${index}`, padding: 'x'.repeat(padding) });
      const before = notesById();
      phone.faults[fault] = after;
      const edit = () => (data ? store.save('practices', id, data) : store.remove('practices', id));
      await (isPulled ? store.exchange.absorb([pulled('practices', id, data)]) : edit()).catch(() => {});
      if (then === 'keepTotals') await store.exchange.keepTotals();
      phone.faults[fault] = Infinity;

      if (then === 'nextMonth') phone.time.now = () => new Date('2027-02-15T12:00:00Z');
      if (then !== 'carryOn' || !phone.isAlive) await relaunchAndCompare();
      expect([before, { ...before, [id]: data?.note }]).toContainEqual(notesById());
      expect(phone.store.summary()).toEqual(rebuiltSummary(phone.store));
    }
  });
  await fc.assert(property, { numRuns: 100 });
});

test('an entry saved before its month has loaded does not count as an edit of the one that is there', async () => {
  const phone = await offlinePhone();
  const date = '2025-06-01';
  await phone.store.exchange.absorb([{ ...pulled('diary', date, entryFor(date, 'old')), writtenHere: true }]);
  await phone.launch();
  const base = phone.store.baseOf('diary', date);
  await phone.store.whenWhole();
  await phone.store.save('diary', date, entryFor(date, 'typed over nothing'), base);
  expect(phone.store.exchange.waiting()).toMatchObject([{ write: { baseVersion: 0, supersedes: [] } }]);
});
