// Gestures for skills and the practice player.
import { expect, type Page } from '@playwright/test';

import { openTab, tap } from './gestures';

export const title = (phone: Page, name: string) =>
  phone.getByRole('heading', { name, exact: true, level: 1 });

export async function openSkill(phone: Page, module: string, skill: string) {
  await openTab(phone, 'Skills');
  await tap(phone, new RegExp(`^${module},`));
  await tap(phone, new RegExp(`^${skill}`));
}

/** Taps Next until that page is on show. */
export async function skipTo(phone: Page, name: string) {
  while (!(await title(phone, name).isVisible())) await tap(phone, 'Next');
  await expect(title(phone, name)).toBeFocused();
}

export const practiceOf = (skillId: string, date: string, parts = {}) => ({
  id: crypto.randomUUID(),
  skillId,
  date,
  startedAt: `${date}T00:00:00.000Z`,
  completedAt: `${date}T00:05:00.000Z`,
  helpfulness: 4,
  note: '',
  ...parts,
});
