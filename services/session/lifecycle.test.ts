// Launching when the keychain or the storage is not as it was left.
import { expect, onTestFinished, test, vi } from 'vitest';

import { withServer } from '@/test/phone/withServer';

const { signedInPhones } = withServer();
const notesOn = ({ store }) => store.list('diary').map(({ data }) => data.note);
const contents = ({ stored, keychain }) => [...stored, ...keychain];

async function usedPhone() {
  const [phone] = await signedInPhones(1);
  await phone.write('old', { date: '2025-06-01' });
  await phone.write('recent', { date: '2027-01-04' });
  phone.faults.offline = true;
  await phone.write('pending');
  return phone;
}

function damage({ stored }, name) {
  const key = [...stored.keys()].find((candidate) => candidate.endsWith(name));
  stored.set(key, stored.get(key).slice(4));
}

test('Scenario 15: a locked keychain is tried again, with no new key, wipe or sign-out', async () => {
  const phone = await usedPhone();
  const before = contents(phone);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  phone.faults.keychainLocked = true;
  await phone.launch();
  await vi.advanceTimersByTimeAsync(4000);
  expect(phone.state.status).toBe('keychainLocked');

  phone.faults.keychainLocked = false;
  await vi.advanceTimersByTimeAsync(2000);
  expect(phone.entry().note).toBe('pending');
  expect(contents(phone)).toEqual(before);
});

test.each([
  ['the key is gone', 'keychain'],
  ['a reinstall leaves only old tokens', 'stored'],
])('Scenario 16: when %s, signing in restores from the server', async (_, lost) => {
  const phone = await usedPhone();
  const { email } = phone.state.account;
  phone[lost].clear();
  phone.faults.offline = false;
  await phone.launch();
  expect(phone.state.status).toBe('signedOut');
  await phone.signIn(email);
  expect(notesOn(phone)).toEqual(['old', 'recent']);
});

test('a read that fails is an error, writes nothing, and can be tried again', async () => {
  const phone = await usedPhone();
  const before = contents(phone);
  phone.faults.readsFail = true;
  await phone.launch();
  await expect(phone.session.restoreFromServer()).rejects.toThrow("couldn't be read");
  expect([phone.state.status, contents(phone)]).toEqual(['unreadable', before]);

  phone.faults.readsFail = false;
  await phone.session.retry();
  expect(phone.entry().note).toBe('pending');
});

test.each(['page/diary/2027-01/0', 'page/diary/2025-06/0', 'account', 'sync'])(
  'damage to %s is left alone until the person restores, which keeps what was pending',
  async (name) => {
    const phone = await usedPhone();
    damage(phone, name);
    const before = contents(phone);
    await phone.launch();
    await phone.state.store?.whenWhole().catch(() => {});
    await expect.poll(() => phone.state.status).toBe('unreadable');
    expect(contents(phone)).toEqual(before);

    phone.faults.offline = false;
    await phone.session.restoreFromServer();
    await phone.sync.now();
    expect(notesOn(phone)).toEqual(['old', 'recent', 'pending']);
  },
);

test("a newer app's store is left untouched, even by signing in", async () => {
  const phone = await usedPhone();
  const { email } = phone.state.account;
  phone.stored.set('store/format', '2');
  const before = contents(phone);
  phone.faults.offline = false;
  await phone.launch();
  await expect(phone.signIn(email)).rejects.toThrow('Nothing has been changed');
  expect([phone.state.status, contents(phone)]).toEqual(['newerStore', before]);
});
