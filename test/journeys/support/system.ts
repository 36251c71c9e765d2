// What the phone's system does around the app: notifications, the passcode prompt, leaving and returning.
import { expect, type Page } from '@playwright/test';

import type { FakeSystem } from '@/test/reminders.fake';

import { tap } from './gestures';

export const setNotifications = (phone: Page, change: Partial<FakeSystem>) =>
  phone.evaluate((fields) => window.notifications.setState(fields), change);

export const expectScheduled = (phone: Page, scheduled: FakeSystem['scheduled']) =>
  expect.poll(() => phone.evaluate(() => window.notifications.getState().scheduled)).toEqual(scheduled);

export const leaveAndReturn = (phone: Page) =>
  phone.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

/** Taps something that brings up a question from the system, and says yes to it. */
export async function tapAndConfirm(phone: Page, name: string | RegExp, role?: string) {
  const answered = phone.waitForEvent('dialog').then((dialog) => dialog.accept());
  await tap(phone, name, role);
  await answered;
}

/** Starts and ends on a tab. Any `goto` or `leaveAndReturn` then locks the app. */
export async function turnOnLock(phone: Page) {
  await tap(phone, 'Settings');
  await tapAndConfirm(phone, /^App lock/, 'switch');
  await expect(phone.getByRole('switch', { name: /^App lock/ })).toBeChecked();
  await tap(phone, 'Go back');
}

export const unlock = (phone: Page) => tapAndConfirm(phone, 'Unlock');
