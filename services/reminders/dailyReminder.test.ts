import { expect, it, vi } from 'vitest';

import { offlinePhone } from '@/test/phone/offlinePhone';
import { createTestPhone } from '@/test/phone/testPhone';
import { createFakeReminders } from '@/test/reminders.fake';

import { createDailyReminder } from './dailyReminder';

const scheduled = { time: '21:00', timeZone: 'UTC' };

function follow(phone, start) {
  const { reminders, system } = createFakeReminders(phone.services.clock, start);
  return {
    reminders,
    system,
    reminder: createDailyReminder(phone.session, { ...phone.services, reminders }),
  };
}

it('leaves the reminder alone while the keychain is locked', async () => {
  const phone = await offlinePhone({ reminderTime: '21:00' });
  phone.faults.keychainLocked = true;
  await phone.launch();
  const { system, reminder } = follow(phone, { permission: 'granted', scheduled });
  await reminder.refresh();
  expect(system.getState().scheduled).toEqual(scheduled);
});

it('cancels a reminder that was left behind, when the app launches signed out', async () => {
  const phone = createTestPhone();
  const { system, reminder } = follow(phone, { permission: 'granted', scheduled });
  reminder.watch();
  await reminder.refresh();
  expect(system.getState().scheduled).toEqual(scheduled);
  await phone.session.start();
  await expect.poll(() => system.getState().scheduled).toBeFalsy();
});

it('says when the phone would not schedule it, and tries again', async () => {
  const { reminders, system, reminder } = follow(await offlinePhone({ reminderTime: '21:00' }), {
    permission: 'granted',
  });
  vi.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('No alarm'));
  await reminder.refresh();
  expect(reminder.state.getState().failed).toBe(true);
  await reminder.refresh();
  expect([reminder.state.getState().failed, system.getState().scheduled]).toEqual([false, scheduled]);
});

it("takes Android's first no as a denial, though it would ask again", async () => {
  const { reminder } = follow(await offlinePhone(), { answer: 'askable' });
  await reminder.requestPermission();
  await reminder.refresh();
  expect(reminder.state.getState().permission).toBe('denied');
});
