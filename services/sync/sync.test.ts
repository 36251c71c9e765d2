// The real store and sync against the real server.
import { eachDay, lastDays } from '@middlewater/core/days';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { pulled } from '@/test/phone/offlinePhone';
import { entryFor, practiceOn } from '@/test/phone/records';
import { day, minute, today, withServer } from '@/test/phone/withServer';
import { newEmail } from '@/test/server/client';

const { clock, newPhone, signedInPhones } = withServer();
const synced = (note) => ({ note, state: 'synced', history: [] });
const syncInTurn = async (...phones) => {
  for (const phone of phones) {
    phone.faults.offline = false;
    await phone.sync.now();
  }
};

afterEach(() => void vi.useRealTimers());

test('Scenario 5: after a lost answer and another edit, the second text stands alone', async () => {
  const [phone, other] = await signedInPhones(2);
  phone.line.tamper = (_, pass) => pass().then(() => Promise.reject(new TypeError('Lost')));
  await phone.write('first');
  phone.faults.offline = true;
  await phone.launch();
  await phone.write('second');
  expect(phone.entry().state).toBe('pending');

  phone.line.tamper = undefined;
  await syncInTurn(phone, other);
  expect([phone.entry(), other.entry()]).toEqual([synced('second'), synced('second')]);
});

test('Scenario 6: an edit made while a save is in flight stays pending until it is sent', async () => {
  const [phone, other] = await signedInPhones(2);
  const shownAtEachWrite = [];
  phone.line.tamper = async ({ method }, pass) => {
    if (method === 'PUT' && shownAtEachWrite.push(phone.entry()) === 1) {
      await phone.store.save('diary', today, entryFor(today, 'second'));
    }
    return pass();
  };
  await phone.write('first');
  expect(shownAtEachWrite[1]).toMatchObject({ note: 'second', state: 'pending' });
  await other.sync.now();
  expect(other.entry()).toEqual(synced('second'));
});

test.each(['earlier', 'later'])(
  'Scenario 7: two offline phones write one date, and the %s syncs first',
  async (first) => {
    const phones = await signedInPhones(2);
    for (const [index, note] of ['earlier', 'later'].entries()) {
      phones[index].faults.offline = true;
      await phones[index].write(note);
      clock.advance(minute);
    }
    if (first === 'later') phones.reverse();
    await syncInTurn(...phones, ...phones);
    for (const phone of phones)
      expect(phone.entry()).toEqual({ note: 'later', state: 'conflict', history: ['earlier'] });
  },
);

describe('a wrong clock', () => {
  test('Scenario 8: an edit stands over a save from a year ahead', async () => {
    const [ahead, other] = await signedInPhones(2);
    ahead.time.now = () => new Date(clock.now().getTime() + 365 * day);
    await ahead.write('from the future');
    await other.sync.now();
    await other.write('edited');
    await ahead.sync.now();
    expect(ahead.entry()).toEqual(synced('edited'));
  });

  test("is corrected by the server's, also offline after a relaunch", async () => {
    const [behind, other] = await signedInPhones(2);
    behind.time.now = () => new Date(clock.now().getTime() - 20 * day);
    await behind.sync.now();
    behind.faults.offline = true;
    await behind.launch();
    await other.write('earlier');
    clock.advance(minute);
    await behind.write('later');
    await syncInTurn(behind);
    expect(behind.entry()).toMatchObject({ note: 'later', history: ['earlier'] });
  });
});

describe('a deletion', () => {
  test('Scenario 9: stays when an unchanged phone syncs a month later', async () => {
    const [phone, idle] = await signedInPhones(2);
    await phone.write('gone');
    await idle.sync.now();
    await phone.store.remove('diary', today);
    await phone.sync.now();
    clock.advance(30 * day);
    await syncInTurn(idle, phone);
    expect([phone.entry(), idle.entry()]).toEqual([{ history: [] }, { history: [] }]);
  });

  test('keeps an edit that it had not seen', async () => {
    const [phone, other] = await signedInPhones(2);
    await phone.write('seen');
    await other.sync.now();
    await other.write('unseen');
    clock.advance(minute);
    await phone.store.remove('diary', today);
    await phone.sync.now();
    expect(phone.entry()).toEqual({ history: ['unseen'] });
  });
});

describe("an editor's base", () => {
  test("never conflicts with this phone's own save, even across a relaunch", async () => {
    const [phone] = await signedInPhones(1);
    const base = phone.store.baseOf('diary', today);
    await phone.write('first', { base });
    await phone.launch();
    await phone.write('second', { base });
    expect(phone.entry()).toEqual(synced('second'));
  });

  test("conflicts with another phone's edit that was pulled while it was open", async () => {
    const [phone, other] = await signedInPhones(2);
    await phone.write('first');
    const base = phone.store.baseOf('diary', today);
    await other.sync.now();
    await other.write('meanwhile');
    await phone.sync.now();
    clock.advance(minute);
    await phone.write('from the draft', { base });
    expect(phone.entry()).toEqual({ note: 'from the draft', state: 'conflict', history: ['meanwhile'] });
  });

  test('survives more offline edits than a lineage holds', async () => {
    const [phone] = await signedInPhones(1);
    phone.faults.offline = true;
    for (let edit = 1; edit <= 150; edit++) await phone.write(`edit ${edit}`);
    await syncInTurn(phone);
    expect(phone.entry()).toEqual(synced('edit 150'));
  });
});

describe('Scenario 11: with no connectivity event', () => {
  test.each([200, 302, 401, 403, 404, 511])('a login page with status %i settles nothing', async (status) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const [phone] = await signedInPhones(1);
    phone.line.tamper = async () => new Response('<h1>Guest Wi-Fi</h1>', { status });
    await phone.write('waiting');
    expect(phone.entry().state).toBe('pending');
    expect(phone.sync.state.getState().problem.code).toBe('offline');
    expect(phone.state).toMatchObject({ status: 'signedIn', needsCode: false });

    phone.line.tamper = undefined;
    vi.advanceTimersByTime(15_000);
    await phone.sync.whenIdle();
    expect(phone.entry()).toEqual(synced('waiting'));
  });

  test('a request that hangs is given up and made again within 30 s', async () => {
    const [phone] = await signedInPhones(1);
    phone.faults.offline = true;
    await phone.write('waiting');
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'setTimeout'] });
    phone.faults.offline = false;
    phone.line.tamper = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
    phone.line.requests.length = 0;
    await phone.launch();
    await vi.advanceTimersByTimeAsync(1_000);
    expect(phone.line.requests).toContain(`PUT /diary/${today}`);
    phone.line.tamper = undefined;
    await vi.advanceTimersByTimeAsync(28_000);
    await phone.sync.whenIdle();
    expect(phone.entry()).toEqual(synced('waiting'));
  });
});

test.each(['comeOnline', 'comeToForeground'])('sync runs on %s', async (event) => {
  const [phone] = await signedInPhones(1);
  phone.faults.offline = true;
  await phone.write('waiting');
  phone.faults.offline = false;
  phone[event]();
  await phone.sync.whenIdle();
  expect(phone.entry()).toEqual(synced('waiting'));
});

test('a refused record says why, holds up no other, and goes through once the server takes it', async () => {
  const [phone] = await signedInPhones(1);
  const refusal = { code: 'invalid', message: 'data.note: Not today.' };
  phone.line.tamper = async ({ url }, pass) =>
    url.endsWith(today) ? Response.json(refusal, { status: 400 }) : pass();
  await phone.write('refused');
  await phone.write('fine', { date: '2027-01-04' });
  expect(phone.store.get('diary', today)).toMatchObject({ syncState: 'refused', refusal: refusal.message });
  expect(phone.store.state.getState()).toMatchObject({ pending: 0, refused: 1 });

  phone.line.tamper = undefined;
  await phone.sync.now();
  expect(phone.entry()).toEqual(synced('refused'));
});

describe.each([
  ['a 5xx', 'unavailable', async () => new Response('', { status: 500 })],
  ['a dropped connection', 'offline', () => Promise.reject(new TypeError('Lost'))],
])('with %s', (_, code, fail) => {
  const stuck = eachDay({ from: '2026-12-01', to: '2026-12-05' });
  const isStuck = (url) => stuck.some((date) => url.endsWith(date));

  async function phonesWithStuckRecords() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const [phone, other] = await signedInPhones(2);
    phone.faults.offline = true;
    for (const date of stuck) await phone.write('stuck', { date });
    await phone.write('fine');
    await phone.launch();
    await phone.sync.now();
    phone.line.tamper = ({ url }, pass) => (isStuck(url) ? fail() : pass());
    return [phone, other];
  }

  test('for some records, they stay pending and hold up neither the others nor the pull', async () => {
    const [phone, other] = await phonesWithStuckRecords();
    await other.write('from elsewhere', { date: '2027-01-03' });
    await syncInTurn(phone);
    expect(phone.entry()).toEqual(synced('fine'));
    expect(phone.entry('2027-01-03')).toEqual(synced('from elsewhere'));
    expect(phone.store.state.getState().pending).toBe(stuck.length);
    expect(phone.sync.state.getState().problem.code).toBe(code);
  });

  test('for some records and the pull, a record that failed in an outage still gets its turn', async () => {
    const [phone, other] = await phonesWithStuckRecords();
    const aRoundEach = [...stuck, today].map(() => phone);
    phone.line.tamper = fail;
    await syncInTurn(...aRoundEach);
    phone.line.tamper = ({ url }, pass) => (url.endsWith(today) ? pass() : fail());
    await syncInTurn(...aRoundEach, other);
    expect(other.entry()).toEqual(synced('fine'));
  });

  test('for some records, a refused one behind them is still tried again on launch', async () => {
    const [phone] = await phonesWithStuckRecords();
    const { tamper } = phone.line;
    const refuse = async () => Response.json({ code: 'invalid', message: 'No.' }, { status: 400 });
    phone.line.tamper = (request) => tamper(request, request.method === 'PUT' ? refuse : fail);
    await syncInTurn(...stuck.map(() => phone));
    expect(phone.entry().state).toBe('refused');
    phone.line.tamper = tamper;
    await phone.launch();
    await phone.sync.whenIdle();
    expect(phone.entry()).toEqual(synced('fine'));
  });

  test("for one write, the record's later edit waits behind it", async () => {
    const [phone] = await signedInPhones(1);
    const sent = [];
    let isMended = false;
    phone.line.tamper = ({ body }, pass) => {
      if (body) sent.push(JSON.parse(String(body)).data.note);
      return body && !isMended ? fail() : pass();
    };
    await phone.write('first');
    await phone.write('second');
    expect(new Set(sent.splice(0))).toEqual(new Set(['first']));
    isMended = true;
    await phone.sync.now();
    expect(sent).toEqual(['first', 'second']);
    expect(phone.entry()).toEqual(synced('second'));
  });

  test('for every write, a long queue is not raced through', async () => {
    const [phone] = await phonesWithStuckRecords();
    for (const date of eachDay(lastDays(20, today))) await phone.write('waiting', { date });
    await phone.sync.whenIdle();
    phone.faults.offline = false;
    phone.line.tamper = ({ method }, pass) => (method === 'PUT' ? fail() : pass());
    phone.line.requests.length = 0;
    await phone.launch();
    await phone.sync.whenIdle();
    expect(phone.line.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(8);
  });

  test('for everything, a sync costs one write and one pull', async () => {
    const [phone] = await phonesWithStuckRecords();
    phone.line.tamper = fail;
    phone.line.requests.length = 0;
    await syncInTurn(phone);
    expect(phone.line.requests.map((request) => request.split(' ')[0])).toEqual(['PUT', 'GET']);
    expect(phone.store.state.getState().pending).toBe(stuck.length + 1);
  });
});

test('a download that breaks off keeps what it has, and carries on from there', async () => {
  const [phone, other] = await signedInPhones(2);
  await other.write('on the first page');
  let cursor;
  phone.line.tamper = async (_, pass) => {
    if (cursor) throw new TypeError('Lost');
    const page = await (await pass()).json();
    cursor = page.cursor;
    return Response.json({ ...page, more: true });
  };
  await phone.sync.now();
  await phone.launch();
  await phone.sync.whenIdle();
  expect(phone.entry().note).toBe('on the first page');
  expect(phone.line.requests.at(-1)).toBe(`GET /sync?since=${cursor}`);
});

test('a new phone takes in ten years with few writes, and a save then writes no more than on day one', async () => {
  const days = eachDay(lastDays(3500, '2026-12-31'));
  const practices = days.flatMap((date) => Array.from({ length: 5 }, () => practiceOn(date)));
  const records = days.flatMap((date, index) => [
    pulled('diary', date, entryFor(date, 'n'.repeat(500))),
    ...practices.slice(index * 5, index * 5 + 5).map((data) => pulled('practices', data.id, data)),
  ]);
  const [young] = await signedInPhones(1);
  const old = newPhone();
  const progress = [];
  let publishes = 0;
  // The pages are made here, and end on the real cursor: 21,000 real writes would take minutes.
  old.line.tamper = async ({ url }, pass) => {
    if (!url.startsWith('/sync') || records.length === 0) return pass();
    if (progress.push(old.sync.state.getState().firstDownload) === 1)
      old.store.state.subscribe(() => publishes++);
    const page = { records: records.splice(0, 500), more: true, progress: 1 - records.length / 21_000 };
    return Response.json({ ...(await (await pass()).json()), ...page });
  };
  await old.signIn(newEmail());
  expect(old.store.list('practices')).toHaveLength(17_500);
  expect([progress[0], progress[21], old.sync.state.getState().firstDownload]).toEqual([0, 0.5, null]);
  expect(publishes).toBeLessThan(20);
  expect(old.traffic.written.length).toBeLessThan(old.stored.size * 1.1);

  async function mostBytesForASave({ traffic, write }) {
    const totals = [];
    for (const date of eachDay({ from: '2027-01-01', to: '2027-01-31' })) {
      traffic.written.length = 0;
      await write('n'.repeat(500), { date });
      totals.push(traffic.written.reduce((sum, { bytes }) => sum + bytes, 0));
    }
    return Math.max(...totals);
  }
  const bytes = await mostBytesForASave(old);
  expect(bytes).toBeLessThan(32 * 1024);
  expect(bytes).toBe(await mostBytesForASave(young));
});
