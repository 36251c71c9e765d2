// The check before signing out, with the real sync and server.
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { withServer } from '@/test/phone/withServer';

import { checkBeforeSignOut } from './signOutCheck';

const { signedInPhones } = withServer();

afterEach(() => void vi.useRealTimers());

function reportsOn(phone) {
  const reports = [];
  onTestFinished(checkBeforeSignOut(phone.sync, (check) => reports.push(check)));
  return reports;
}

test('it fails offline with nothing pending, without waiting, and passes once a sync does', async () => {
  const [phone] = await signedInPhones(1);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  phone.faults.offline = true;
  const reports = reportsOn(phone);
  await phone.sync.whenIdle();
  expect(reports).toEqual(['failed']);

  phone.faults.offline = false;
  phone.comeOnline();
  await phone.sync.whenIdle();
  vi.advanceTimersByTime(5_000);
  expect(reports).toEqual(['failed', 'passed']);
});

test('a sync that was already under way does not pass it', async () => {
  const [phone] = await signedInPhones(1);
  const reports = await new Promise((resolve) => {
    phone.line.tamper = async (_, pass) => {
      const answer = await pass();
      phone.faults.offline = true;
      resolve(reportsOn(phone));
      return answer;
    };
    void phone.sync.now();
  });
  await phone.sync.whenIdle();
  expect(reports).toEqual(['failed']);
});

test('a connection that hangs fails it after five seconds, and a late answer still passes it', async () => {
  const [phone] = await signedInPhones(1);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let connect;
  const connected = new Promise((resolve) => (connect = resolve));
  phone.line.tamper = (_, pass) => connected.then(pass);
  const reports = reportsOn(phone);
  await vi.advanceTimersByTimeAsync(4_999);
  expect(reports).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(reports).toEqual(['failed']);

  connect();
  await phone.sync.whenIdle();
  expect(reports).toEqual(['failed', 'passed']);
});
