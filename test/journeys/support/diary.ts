// What the diary's journeys share: a fixed day, and the ways to its screens.
import { shiftDay } from '@middlewater/core/days';
import { expect, type Page } from '@playwright/test';

import { entryFor } from '@/test/phone/records';

import { tap } from './gestures';
import type { Person } from './person';

/** A Wednesday. */
export const today = '2024-05-15';
export const before = (days: number) => shiftDay(today, -days);

export async function start(phone: Page, person: Person, time = `${today}T20:00:00Z`) {
  await phone.clock.install({ time });
  await person.signInOn(phone);
}

export const hasEntry = (person: Person, date: string, note = '', more = {}) =>
  person.has('diary', date, entryFor(date, note, more));

/** A row of the Diary tab's list, by its date as in "Wed 15 May". */
export const listed = (phone: Page, day: string) =>
  phone.getByRole('button', { name: new RegExp(`^${day}`) });

export const noteOn = (phone: Page) => phone.getByRole('textbox', { name: 'Note' });

export const answer = (phone: Page, question: string, name: 'Yes' | 'No') =>
  phone.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click();

export async function saveCard(phone: Page) {
  await tap(phone, 'Save');
  await expect(noteOn(phone)).toBeHidden();
}
