import { expect, it } from 'vitest';

import { offlinePhone } from '@/test/phone/offlinePhone';
import { createTestPhone } from '@/test/phone/testPhone';

import { clearWhenSignedOut } from './clearWhenSignedOut';

function downloadsOn({ session }) {
  const downloads = new Set(['rain.m4a']);
  clearWhenSignedOut(session, { clear: async () => downloads.clear() });
  return downloads;
}

it('clears what was left behind, whether the launch ends signed out before or after it begins to watch', async () => {
  const phone = createTestPhone();
  const early = downloadsOn(phone);
  expect(early.size).toBe(1);
  await phone.session.start();
  expect([early.size, downloadsOn(phone).size]).toEqual([0, 0]);
});

it('keeps downloads through a locked keychain, and until the account leaves', async () => {
  const phone = await offlinePhone();
  phone.faults.keychainLocked = true;
  await phone.launch();
  const downloads = downloadsOn(phone);
  phone.faults.keychainLocked = false;
  await phone.session.retry();
  expect(downloads.size).toBe(1);
  await phone.session.signOut();
  expect(downloads.size).toBe(0);
});
