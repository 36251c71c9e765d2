import { lastDays, shiftDay } from '@middlewater/core/days';

import { fillAccount } from '@/dev/logins/fillAccount';
import { entryFor, practiceOn } from '@/test/phone/records';
import { newEmail } from '@/test/server/client';

import { expect, test } from './support/fixtures';
import { openTab, rate, see, shown, tap } from './support/gestures';
import { inspect } from './support/inspect';
import { signIn } from './support/person';

const today = '2024-05-10';
const ago = (days) => shiftDay(today, -days);
const setToday = (phone) => phone.clock.install({ time: `${today}T12:00:00Z` });
const pick = (phone, name) => tap(phone, name, 'radio');
const chart = (phone) => phone.getByRole('slider', { name: 'by day' });
const reads = (phone, words) => expect(chart(phone)).toHaveAttribute('aria-valuetext', words);
const hasCard = (person, days, more) => person.has('diary', ago(days), entryFor(ago(days), '', more));

async function openProgress(phone, person) {
  await setToday(phone);
  await person.signInOn(phone);
  await openTab(phone, 'Progress');
}

test('on the first day, each view says what will fill it', async ({ page, newPerson }) => {
  await openProgress(page, await newPerson());
  for (const [view, words] of Object.entries({
    Overview: 'No feelings rated this week',
    Trends: 'No trends yet',
    Skills: 'Still finding out',
    Quiz: 'No scores yet',
  })) {
    await pick(page, view);
    await see(page, words);
    await inspect(page, `progress-empty-${view}`);
  }
});

test('a free user sees their week, earns a milestone, reads a trend, meets the locks and hides the streak', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson();
  // Sadness from today back: 1, not rated, 0, 2, not rated, 4, 5. So 12 / 5 = 2.4, over 5 days.
  for (const [days, sadness] of [1, undefined, 0, 2, undefined, 4, 5].entries()) {
    await hasCard(person, days, {
      emotions: { sadness, anxiety: 4, joy: 1 },
      urges: { substance: { acted: days === 2 } },
    });
  }
  for (const helpfulness of [4, 5]) {
    const practice = practiceOn(today, { helpfulness });
    await person.has('practices', practice.id, practice);
  }
  await openProgress(page, person);
  await see(page, 'on 7 of the last 7 days');
  await expect(page.getByRole('group', { name: 'Best streak: 7 days' })).toBeVisible();
  await see(page, 'Anxiety seems to have been your strongest feeling');
  await see(page, 'Reached on 10 May 2024');
  await expect.poll(() => person.stored('milestones')).toMatchObject([{ kind: 'streak7' }]);
  await inspect(page, 'progress-free');

  await tap(page, /^Sadness: 2.4 over 5 days/);
  await reads(page, 'Fri 10 May: 1 of 5');
  await tap(page, 'Day before');
  await reads(page, 'Thu 9 May: Not rated');
  await chart(page).press('ArrowLeft');
  await reads(page, 'Wed 8 May: 0 of 5');
  await chart(page).tap({ position: { x: 10, y: 80 } });
  await reads(page, 'Sat 4 May: 5 of 5');
  await inspect(page, 'trend-week');
  await pick(page, 'Substance use');
  await tap(page, 'Show as a list');
  await expect(page.getByRole('dialog')).toContainText('Wed 8 MayNot rated, acted on');
  await inspect(page, 'trend-list');
  await tap(page, 'Close');

  for (const days of [30, 90, 365]) {
    await pick(page, `${days} days, locked`);
    await expect(page).toHaveURL('/paywall?for=trend');
    await tap(page, 'Go back');
    await expect(chart(page)).toHaveAttribute('aria-valuemax', '6');
  }
  await tap(page, /^Skills and mood/);
  await expect(page).toHaveURL('/paywall?for=skillsAgainstMood');
  await tap(page, 'Go back');
  await pick(page, 'Skills');
  await see(page, /^1\slearning, \d+\snew/);
  await see(page, '4.5 of 5, from 2 practices');

  await person.has('profile', 'hideStreak', { value: true });
  await page.reload();
  await tap(page, 'Show all milestones');
  await see(page, 'Ten quizzes');
  await expect(shown(page, /streak/i)).toHaveCount(0);
});

test("a person's own fields get the right axis, and skills are set against mood", async ({
  page,
  newPerson,
}) => {
  const person = await newPerson({ premium: true });
  for (const field of [
    { id: 'sleep', label: 'Sleep', group: 'other', measure: 'number', unit: 'hours' },
    { id: 'medication', label: 'Medication', group: 'other', measure: 'yesNo' },
    { id: 'binge', label: 'Binge urge', group: 'urge', measure: 'scale', retired: true },
  ]) {
    await person.has('diary-fields', field.id, {
      retired: false,
      createdAt: '2024-01-01T00:00:00Z',
      ...field,
    });
  }
  // Sadness with skills (even days): (1 + 2 + 2 + 3 + 0) / 5 = 1.6. Without: (4 + 3 + 5 + 2 + 4) / 5 = 3.6.
  // Sleep goes from 6.5 hours today to 11 nine days ago, by halves: a mean of 8 over the last seven.
  for (const [days, sadness] of [1, 4, 2, 3, 2, 5, 3, 2, 0, 4].entries()) {
    await hasCard(person, days, {
      emotions: { sadness, joy: days < 9 ? 3 : undefined },
      skillIds: days % 2 ? [] : ['stop'],
      own: {
        sleep: { value: 6.5 + days / 2 },
        medication: { value: days % 3 ? 1 : 0 },
        binge: { value: 4, acted: days === 0 },
      },
    });
  }
  await openProgress(page, person);
  await pick(page, 'Trends');
  await see(page, 'About 2.0 lower on days with skills');
  await expect(page.getByRole('progressbar', { name: 'With skills' })).toHaveAccessibleName(
    /1.6 over 5 days/,
  );
  await expect(page.getByRole('progressbar', { name: 'Without' })).toHaveAccessibleName(/3.6 over 5 days/);
  await see(page, 'at least 5 rated days with skills and 5 without');

  await pick(page, 'Binge urge');
  await reads(page, 'Fri 10 May: 4 of 5, acted on');
  await pick(page, '7 days');
  await pick(page, 'Sleep');
  await reads(page, 'Fri 10 May: 6.5 hours');
  await see(page, 'Average 8.0 hours over 7 days');
  await see(page, /^10$/);
  await pick(page, 'Medication');
  await reads(page, 'Fri 10 May: No');
  await see(page, 'Yes on 4 of 7 days');
  await inspect(page, 'trend-yes-no');
});

test('Scenario 1: a card saved late on 3 May in Los Angeles is charted on 3 May in Tokyo', async ({
  newPhone,
  newPerson,
}) => {
  const person = await newPerson();
  const inLosAngeles = await newPhone({ timezoneId: 'America/Los_Angeles' });
  await inLosAngeles.clock.install({ time: '2024-05-03T23:30:00-07:00' });
  await person.signInOn(inLosAngeles);
  await tap(inLosAngeles, /today's card/i);
  await rate(inLosAngeles, 'Sadness', 2);
  await tap(inLosAngeles, /^Save/);
  await expect.poll(() => person.stored('diary')).toHaveLength(1);

  const inTokyo = await newPhone({ timezoneId: 'Asia/Tokyo' });
  await inTokyo.clock.install({ time: '2024-05-05T08:00:00+09:00' });
  await person.signInOn(inTokyo);
  await openTab(inTokyo, 'Progress');
  await expect(inTokyo.getByRole('img', { name: ': active' })).toHaveAccessibleName('Friday: active');
  await pick(inTokyo, 'Trends');
  await reads(inTokyo, 'Fri 3 May: 2 of 5');
});

test('a year of use fills every view, and its chart is still a handful of shapes', async ({
  page,
  server,
}) => {
  const email = newEmail();
  const life = { name: 'Robin', seed: 365, premium: true, regularity: 0.8, practicesADay: 1.1 };
  await fillAccount(server.storage, email, { ...life, ...lastDays(365, ago(1)) });
  await setToday(page);
  await signIn(page, server, email);
  await openTab(page, 'Progress');
  await see(page, /of 9 reached/);
  await tap(page, 'Show all milestones');
  await inspect(page, 'progress-year');

  await pick(page, 'Trends');
  await pick(page, 'Substance use');
  await inspect(page, 'trend-month');
  await pick(page, '365 days');
  await see(page, 'Weekly average');
  await see(page, 'lower on days with skills');
  await expect(chart(page).locator('path')).toHaveCount(5);
  await inspect(page, 'trend-year');
  await chart(page).press('Home');
  await reads(page, /^12 May 2023: /);
  await tap(page, 'Show as a list');
  await see(page, '4 May to 10 May 2024');
  await tap(page, 'Close');

  await pick(page, 'Skills');
  await see(page, /\d\smastered/);
  await inspect(page, 'progress-skills');
  await pick(page, 'Quiz');
  await pick(page, '90 days');
  await expect(page.getByRole('progressbar', { name: /: \d+ of \d+$/ })).toHaveCount(4);
  await inspect(page, 'progress-quiz');
});
