// What a person does to a phone, by the names that a screen reader gives.
import { shiftDay } from '@middlewater/core/days';
import { expect, type Page } from '@playwright/test';

import { clock } from './clock';

export type Role = Parameters<Page['getByRole']>[0];

/** The phones of these tests keep UTC. */
export const daysAgo = (count: number) => shiftDay(clock.now().toISOString().slice(0, 10), -count);

/** A string is the whole name. A row's name includes its subtitle, so match that with a pattern. */
export const tap = (phone: Page, name: string | RegExp, role: Role = 'button') =>
  phone.getByRole(role, { name, exact: true }).click();

export const openTab = (phone: Page, name: string) => tap(phone, name, 'tab');

export const type = (phone: Page, name: string, text: string) =>
  phone.getByRole('textbox', { name, exact: true }).fill(text);

export async function rate(phone: Page, name: string | RegExp, level: number) {
  const slider = phone.getByRole('slider', { name, exact: true });
  await slider.getByText(String(level), { exact: true }).click();
  await expect(slider).toHaveAttribute('aria-valuetext', new RegExp(`^${level},`));
}

export const button = (phone: Page, name: string | RegExp) =>
  phone.getByRole('button', { name, exact: true });

export const locks = (phone: Page) => phone.getByRole('img', { name: 'Locked' });

/** Screens underneath stay in the page, hidden, so only visible text counts. */
export const shown = (phone: Page, text: string | RegExp) => phone.getByText(text).filter({ visible: true });

export const see = (phone: Page, text: string | RegExp) => expect(shown(phone, text).first()).toBeVisible();
