import { expect, it, vi } from 'vitest';

import { offlinePhone } from '@/test/phone/offlinePhone';

import { createAppLock, lockSettingName } from './appLock';

async function lockedPhone() {
  const phone = await offlinePhone();
  const confirmOwner = vi.fn(async () => 'confirmed');
  const [onBackground, onInactive] = [vi.fn(), vi.fn()];
  const lock = createAppLock(phone.session, {
    ...phone.services,
    onBackground,
    onInactive,
    deviceLock: { confirmOwner },
  });
  lock.watch();
  return {
    phone,
    lock,
    confirmOwner,
    leave: onBackground.mock.lastCall[0],
    dim: onInactive.mock.lastCall[0],
  };
}

it("opens after iOS's prompt, which dims the app, with no cover", async () => {
  const { lock, dim } = await lockedPhone();
  const unlocking = lock.unlock();
  dim();
  await unlocking;
  expect(lock.state.getState()).toEqual({ isOpen: true, inSwitcher: false });
});

it.each([
  ["opens on returning from Android's passcode screen", 200, true],
  ['stays shut if the owner left just as the prompt answered', 60_000, false],
])('%s, having asked once', async (_, awayMs, isOpen) => {
  const { phone, lock, confirmOwner, leave } = await lockedPhone();
  const unlocking = lock.unlock();
  leave();
  await unlocking;
  const later = new Date(phone.time.now().getTime() + awayMs);
  phone.time.now = () => later;
  phone.comeToForeground();
  expect(lock.state.getState().isOpen).toBe(isOpen);
  expect(confirmOwner).toHaveBeenCalledOnce();

  leave();
  phone.comeToForeground();
  expect(lock.state.getState().isOpen).toBe(false);
});

it('stays shut, and says so, when the phone refuses', async () => {
  const { lock, confirmOwner } = await lockedPhone();
  confirmOwner.mockResolvedValue('failed');
  await expect(lock.unlock()).rejects.toThrow("couldn't confirm");
  expect(lock.state.getState().isOpen).toBe(false);
});

it('does not claim to be on when a full disk would forget it', async () => {
  const { phone, lock } = await lockedPhone();
  phone.faults.diskFull = true;
  await expect(lock.turnOn()).rejects.toThrow("couldn't be saved");
  expect(phone.store.local.get(lockSettingName)).toBeUndefined();
});
