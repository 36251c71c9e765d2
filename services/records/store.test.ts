// Saving, reading and listing on one phone.
import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { offlinePhone, pulled } from '@/test/phone/offlinePhone';
import { entryFor, practiceOn } from '@/test/phone/records';

const date = '2027-01-15';

describe('a save', () => {
  test('is one small sealed write, and is still pending after a kill', async () => {
    const phone = await offlinePhone();
    phone.traffic.written.length = 0;
    await phone.store.save('diary', date, entryFor(date, 'A private thought'));
    expect(phone.traffic.written).toHaveLength(1);
    expect(phone.traffic.written[0].bytes).toBeLessThan(1024);

    await phone.launch();
    expect(phone.store.get('diary', date)).toMatchObject({
      data: { note: 'A private thought' },
      syncState: 'pending',
    });
    const stored = [...phone.stored].flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64')]);
    expect(stored.join()).not.toMatch(/private|robin@|-token|sadness/);
  });

  test('that is invalid names the field, and stores nothing', async () => {
    const { store } = await offlinePhone();
    await expect(store.save('diary', date, entryFor(date, 'x'.repeat(2001)))).rejects.toMatchObject({
      field: 'data.note',
      message: 'Keep this to 2000 characters or fewer.',
    });
    expect(store.list('diary')).toEqual([]);
  });

  test('Scenario 14: on a full disk says so, keeps the last save, and works once there is room', async () => {
    const { store, faults } = await offlinePhone();
    await store.save('diary', date, entryFor(date, 'first'));
    faults.diskFull = true;
    await expect(store.save('diary', date, entryFor(date, 'second'))).rejects.toThrow('may be out of space');
    expect(store.get('diary', date).data.note).toBe('first');
    faults.diskFull = false;
    await store.save('diary', date, entryFor(date, 'second'));
    expect(store.get('diary', date).data.note).toBe('second');
  });

  test('stays small however often one record is edited offline', async () => {
    const { store, traffic } = await offlinePhone();
    for (let edit = 0; edit < 300; edit++) await store.save('diary', date, entryFor(date, `edit ${edit}`));
    expect(traffic.written.at(-1).bytes).toBeLessThan(8 * 1024);
  });

  test("keeps a newer app's fields, and drops the known ones that the edit left out", async () => {
    const { store } = await offlinePhone();
    const urges = { selfHarm: { level: 4, acted: false, minutes: 5 } };
    const newer = entryFor(date, 'old', { weather: 'rain', urges, own: { sleep: { value: 7, naps: 1 } } });
    await store.exchange.absorb([pulled('diary', date, newer)]);
    const edited = entryFor(date, 'new', {
      urges: { selfHarm: { acted: true } },
      own: { sleep: { value: 8 } },
    });
    await store.save('diary', date, edited);
    expect(store.get('diary', date).data).toEqual({
      ...edited,
      weather: 'rain',
      urges: { selfHarm: { acted: true, minutes: 5 } },
      own: { sleep: { value: 8, naps: 1 } },
    });
  });
});

test("a newer app's kind is kept, and would be sent again after a restore", async () => {
  const phone = await offlinePhone();
  await phone.store.exchange.absorb([pulled('dreams', 'one', { about: 'flying' })]);
  await phone.launch();
  await phone.store.exchange.queueMissing([]);
  expect(phone.store.exchange.waiting()).toMatchObject([
    { kind: 'dreams', write: { data: { about: 'flying' } } },
  ]);
});

describe('a list', () => {
  test('is oldest first, by day and then by when each was made', async () => {
    const { store } = await offlinePhone();
    const times = ['2027-01-02T09', '2026-12-31T23', '2027-01-02T08', '2027-01-03T01', '2026-12-30T01'];
    for (const time of times) {
      const practice = practiceOn(time.slice(0, 10), { startedAt: `${time}:00:00.000Z`, note: time });
      await store.save('practices', practice.id, practice);
    }
    const listed = store.list('practices', { from: '2026-12-31', to: '2027-01-02' });
    expect(listed.map(({ data }) => data.note)).toEqual(times.sort().slice(1, -1));
  });

  test('keeps its identity until a record in its range changes, and its other items keep theirs', async () => {
    const { store } = await offlinePhone();
    const save = (day) => store.save('diary', day, entryFor(day));
    const read = store.listReader('diary', { from: '2027-01-01', to: '2027-01-07' });
    await save('2027-01-02');
    const before = read();
    await save('2027-01-09');
    expect(read()).toBe(before);
    await save('2027-01-03');
    expect(read()).toHaveLength(2);
    expect(read()[0]).toBe(before[0]);
  });
});

describe('history', () => {
  const version = (note, updatedAt = '2027-01-01T00:00:00.000Z') =>
    pulled('replaced-versions', randomUUID(), {
      kind: 'diary',
      key: date,
      updatedAt,
      data: entryFor(date, note),
    });
  const notes = (store) => store.replacedVersions('diary').map(({ data }) => data.note);

  test('is newest first, and the entry shows a conflict until it has been seen', async () => {
    const phone = await offlinePhone();
    const newer = version('newer', '2027-01-02T00:00:00.000Z');
    await phone.store.exchange.absorb([pulled('diary', date, entryFor(date)), version('older'), newer]);
    expect(notes(phone.store)).toEqual(['newer', 'older']);
    expect(phone.store.get('diary', date).syncState).toBe('conflict');

    await phone.store.markHistorySeen('diary', date);
    await phone.launch();
    expect(phone.store.get('diary', date).syncState).toBe('synced');
    await phone.store.exchange.absorb([version('another')]);
    expect(phone.store.get('diary', date).syncState).toBe('conflict');
  });

  test('goes with its entry at once, except for a version that came after the editor opened', async () => {
    const { store } = await offlinePhone();
    await store.exchange.absorb([pulled('diary', date, entryFor(date)), version('held')]);
    const base = store.baseOf('diary', date);
    await store.exchange.absorb([version('unseen')]);
    await store.remove('diary', date, base);
    expect(notes(store)).toEqual(['unseen']);
    await store.save('diary', date, entryFor(date, 'written again'));
    expect(notes(store)).toEqual(['unseen']);
  });
});

describe('the profile', () => {
  test('saves only the fields that differ', async () => {
    const { store } = await offlinePhone();
    await store.saveProfile({ displayName: 'Robin', crisisLine: '116 123', reminderTime: undefined });
    expect(store.list('profile').map(({ key }) => key)).toEqual(['crisisLine']);
    expect(store.profile()).toMatchObject({ displayName: 'Robin', crisisLine: '116 123' });
  });

  test('saves no field if one is invalid', async () => {
    const { store } = await offlinePhone();
    await expect(store.saveProfile({ crisisLine: '999', displayName: ' ' })).rejects.toThrow('Enter a name');
    expect(store.profile().crisisLine).toBe('988');
  });

  test('never has a name without the numbers that were saved with it', async () => {
    const phone = await offlinePhone({ displayName: null });
    phone.faults.writesUntilKill = 1;
    await expect(phone.store.saveProfile({ displayName: 'Sam', crisisLine: '116 123' })).rejects.toThrow();
    await phone.launch();
    expect(phone.store.profile().displayName).toBeUndefined();
  });
});

describe('a local value', () => {
  test('is read back at once, is stored in few writes, and is never pending', async () => {
    const phone = await offlinePhone();
    phone.traffic.written.length = 0;
    for (const draft of ['h', 'he', 'hello']) phone.store.local.set('draft', draft);
    expect(phone.store.local.get('draft')).toBe('hello');
    await expect.poll(() => phone.traffic.written).toHaveLength(1);
    await phone.launch();
    expect(phone.store.local.get('draft')).toBe('hello');
    expect(phone.store.state.getState().pending).toBe(0);

    phone.store.local.set('draft', null);
    await phone.store.local.flush();
    await phone.launch();
    expect(phone.store.local.get('draft')).toBeUndefined();
  });

  test('stays in memory on a full disk, and is stored when the app next comes to the foreground', async () => {
    const phone = await offlinePhone();
    phone.faults.diskFull = true;
    phone.store.local.set('draft', 'words');
    expect(await phone.store.local.flush()).toBe(false);
    expect(phone.store.local.get('draft')).toBe('words');
    phone.faults.diskFull = false;
    phone.comeToForeground();
    await expect.poll(() => [...phone.stored.keys()].join()).toContain('local/draft');
  });
});
