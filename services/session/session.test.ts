// Signing in and out, staying signed in, and the account, against the real server.
import { describe, expect, test, vi } from 'vitest';

import { day, minute, withServer } from '@/test/phone/withServer';
import { newEmail } from '@/test/server/client';

const { clock, server, newPhone, signedInPhones } = withServer();
const dates = ['2027-01-01', '2027-01-02', '2027-01-03'];
const notesOn = ({ store }) => store.list('diary').map(({ data }) => data.note);
const isWiped = ({ state, stored, keychain }) =>
  state.status === 'signedOut' && stored.size + keychain.size === 0;

async function withThreePending() {
  const [phone] = await signedInPhones(1);
  phone.faults.offline = true;
  for (const date of dates) await phone.write(date, { date });
  return phone;
}

describe('signing in', () => {
  test('takes an address and a code as people type them, and a wrong code leaves the phone signed out', async () => {
    const phone = newPhone();
    await phone.session.requestCode(' Typed@Example.COM ');
    const code = server().codeFor('typed@example.com');
    const wrong = code === '000000' ? '111111' : '000000';
    await expect(phone.session.verifyCode('typed@example.com', wrong)).rejects.toMatchObject({
      code: 'wrong_code',
    });
    expect(isWiped(phone)).toBe(true);
    await phone.session.verifyCode(' Typed@Example.COM ', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(phone.state).toMatchObject({ status: 'signedIn', account: { email: 'typed@example.com' } });
  });

  test('shows the profile before any pull, and after an offline relaunch', async () => {
    const [first] = await signedInPhones(1);
    const profile = { displayName: 'Robin', crisisLine: '116 123' };
    await first.store.saveProfile(profile);
    await first.sync.now();
    const phone = newPhone();
    phone.line.tamper = ({ url }, pass) =>
      url.startsWith('/auth') ? pass() : Promise.reject(new TypeError());
    await phone.signIn(first.state.account.email);
    await phone.launch();
    expect(phone.store.profile()).toEqual({ ...profile, timezone: 'UTC' });
  });

  test.each([0, 1, 2, 3, 4])('killed after %i writes leaves a phone that can sign in', async (writes) => {
    const [phone, email] = [newPhone(), newEmail()];
    phone.faults.writesUntilKill = writes;
    await expect(phone.signIn(email)).rejects.toThrow();
    await phone.launch();
    expect(phone.state.status).toBe('signedOut');
    await phone.signIn(email);
    expect(phone.state.status).toBe('signedIn');
  });
});

describe('staying signed in', () => {
  test('takes one refresh for any number of 401s', async () => {
    const [phone] = await signedInPhones(1);
    clock.advance(11 * minute);
    const [{ url, headers }] = await Promise.all([
      phone.session.authorise('/account'),
      phone.session.refreshAccount(),
      phone.sync.now(),
    ]);
    expect(phone.line.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
    expect((await server().request('GET', url, { headers })).status).toBe(200);
  });

  test('survives losing the answer to a refresh', async () => {
    const [phone] = await signedInPhones(1);
    clock.advance(11 * minute);
    phone.line.tamper = ({ url }, pass) =>
      pass().then((answer) => (url === '/auth/refresh' ? Promise.reject(new TypeError()) : answer));
    await phone.write('kept');
    phone.line.tamper = undefined;
    await phone.sync.now();
    expect([phone.state.needsCode, phone.entry().state]).toEqual([false, 'synced']);
  });
});

describe('Scenario 12: with three records pending', () => {
  test('an expired session keeps them, and takes only the same address', async () => {
    const phone = await withThreePending();
    clock.advance(200 * day);
    phone.faults.offline = false;
    await phone.sync.now();
    expect(phone.state).toMatchObject({ status: 'signedIn', needsCode: true });
    await expect(phone.signIn(newEmail())).rejects.toThrow('Sign out first');
    expect(phone.store.state.getState().pending).toBe(3);

    await phone.signIn(phone.state.account.email);
    expect(phone.state.needsCode).toBe(false);
    expect(notesOn((await signedInPhones(1, phone.state.account.email))[0])).toEqual(dates);
  });

  test('signing out offline leaves nothing, and the next account sees none of them', async () => {
    const phone = await withThreePending();
    const { store } = phone;
    const onWipe = vi.fn();
    phone.session.onWipe(onWipe);
    await phone.session.signOut();
    store.local.set('draft', 'from a screen that is closing');
    await store.local.flush();
    expect(isWiped(phone)).toBe(true);
    expect(onWipe).toHaveBeenCalledOnce();

    phone.faults.offline = false;
    await phone.signIn(newEmail());
    expect(notesOn(phone)).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('needs a fresh code, and then wipes every phone', async () => {
    const [phone, other] = await signedInPhones(2);
    clock.advance(6 * minute);
    await expect(phone.session.deleteAccount()).rejects.toMatchObject({ code: 'reauth_required' });
    await phone.signIn(phone.state.account.email);
    await phone.session.deleteAccount();
    await Promise.all([new Promise((wiped) => other.session.onWipe(wiped)), other.sync.now()]);
    expect([isWiped(phone), isWiped(other)]).toEqual([true, true]);
  });

  test('is not undone by another phone that signs in again without having heard of it', async () => {
    const [phone, other] = await signedInPhones(2);
    const { email } = other.state.account;
    await other.write('deleted with the account');
    await phone.session.deleteAccount();
    await other.signIn(email);
    expect(notesOn(other)).toEqual([]);
  });
});

test('a purchase is kept for offline use, and a slow older answer does not undo it', async () => {
  const [phone] = await signedInPhones(1);
  const receipt = JSON.stringify({
    subscriptionId: 'one',
    planId: 'yearly',
    expiresAt: '2099-01-01T00:00:00Z',
  });
  phone.line.tamper = async ({ url }, pass) => {
    const answer = await pass();
    if (url === '/account') await phone.session.postReceipt(receipt);
    return answer;
  };
  await phone.session.refreshAccount();
  phone.faults.offline = true;
  await phone.launch();
  expect(phone.state.account.premium).toBe(true);
});

test('the time zone follows the phone that last moved, and two phones do not take turns', async () => {
  const [home, travelling] = await signedInPhones(2);
  travelling.time.zone = 'Asia/Tokyo';
  for (const phone of [travelling, home, travelling, home]) {
    phone.comeToForeground();
    await phone.sync.now();
    expect(phone.store.profile().timezone).toBe('Asia/Tokyo');
  }
});
