// Phones in use hold this format. Every later app must open it whole, so never write the fixture again.
import { expect, onTestFinished, test } from 'vitest';

import format1 from './fixtures/format-1.json';
import { entryFor } from './records';
import { createTestPhone } from './testPhone';

test('a store in format 1 opens whole', async () => {
  const phone = createTestPhone();
  onTestFinished(() => phone.kill());
  for (const place of ['keychain', 'stored']) {
    for (const [key, value] of Object.entries(format1[place])) phone[place].set(key, value);
  }
  await phone.launch();
  const { store, state } = phone;
  await store.whenWhole();

  expect(state).toMatchObject({ account: { email: 'robin@example.com' }, needsCode: false });
  expect(store.profile()).toEqual({ displayName: 'Robin', crisisLine: '116 123', timezone: 'UTC' });
  expect(store.summary()).toMatchObject({ entries: 3, skills: { stop: { practices: 1 } } });
  expect(store.list('diary').map(({ data, syncState }) => [data.note, syncState])).toEqual([
    ['An old entry 🌊', 'synced'],
    ['In conflict', 'conflict'],
    ['Pending', 'pending'],
  ]);
  expect(store.replacedVersions('diary')).toMatchObject([{ key: '2027-01-04', data: { note: 'Replaced' } }]);

  const { note, base } = store.local.get('draft');
  await store.save('diary', '2027-01-04', entryFor('2027-01-04', note), base);
  expect(store.exchange.waiting().map(({ write }) => write.data.note)).toEqual(['Unanswered', 'A draft']);
});
