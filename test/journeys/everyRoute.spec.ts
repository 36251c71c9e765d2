// Opens every route by its link, with the API out of reach, and holds each to the same promises.
import { fillAccount } from '@/dev/logins/fillAccount';
import { sampleLife } from '@/dev/logins/sampleLife';
import { life, now, plan, routes } from '@/test/routes';
import { newEmail, writeOf } from '@/test/server/client';

import { expect, test } from './support/fixtures';
import { see } from './support/gestures';
import { inspect } from './support/inspect';
import { faultsOfLayout } from './support/layout';
import { signIn } from './support/person';
import { turnOnLock } from './support/system';

test.describe.configure({ timeout: routes.length * 20_000 });

const notes = sampleLife(life).flatMap(({ data }) => data.note || []);
const personal = [life.name, '@', 'Streak', ...notes, ...plan.warningSigns, ...Object.values(plan.people[0])];

const titleOn = (phone) => phone.getByRole('heading', { level: 1 });

async function signInWithData(phone, server) {
  const email = newEmail();
  await fillAccount(server.storage, email, life);
  await (await server.signIn(email)).put('/safety-plan/plan', writeOf(plan));
  await phone.clock.install({ time: now });
  await signIn(phone, server, email);
  await see(phone, 'Streak: 10 days');
  await phone.goto('/crisis/plan');
  await see(phone, plan.people[0].name);
  await phone.goto('/');
}

/** `page.route` would turn off the cache, and every visit would compile the app afresh. */
async function cutOffApi(phone) {
  const browser = await phone.context().newCDPSession(phone);
  await browser.send('Network.enable');
  await browser.send('Network.setBlockedURLs', { urls: ['*/api/*'] });
  await expect(phone.evaluate(() => fetch('/api/health'))).rejects.toThrow('Failed to fetch');
}

async function expectNothingPersonal(phone) {
  const page = phone.locator('body');
  const seenOrHeard = (await page.innerText()) + (await page.ariaSnapshot());
  expect.soft(personal.filter((words) => seenOrHeard.includes(words))).toEqual([]);
}

async function visitEveryRoute(phone, checkRoute, checkHelp) {
  const help = phone.getByRole('button', { name: "I'm struggling" });
  const placeOfHelp = async () => (await phone.evaluate(() => document.fonts.ready), help.boundingBox());
  await expect(titleOn(phone)).toBeVisible();
  const place = await placeOfHelp();
  await cutOffApi(phone);
  for (const route of routes) {
    await test.step(route.path, async () => {
      await phone.goto(route.path);
      await checkRoute(route);
      expect.soft(await placeOfHelp()).toEqual(place);
      // By its place, so that it can be neither scrolled to nor covered.
      await phone.mouse.click(place.x + place.width / 2, place.y + place.height / 2);
      await expect(phone.getByRole('button', { name: 'Call 988', exact: true })).toBeInViewport({ ratio: 1 });
      await checkHelp(phone);
    });
  }
}

const visitAsStranger = (phone, barrier) =>
  visitEveryRoute(
    phone,
    async ({ isPrivate }) => {
      await expect(titleOn(phone)).toHaveText(isPrivate ? barrier : /./);
      await expectNothingPersonal(phone);
    },
    expectNothingPersonal,
  );

test('signed out, every route is one tap from a call and shows nothing personal', async ({
  page,
  server,
}) => {
  await signInWithData(page, server);
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await see(page, 'Sign in with email');
  await visitAsStranger(page, 'Middlewater');
});

test('locked, every route is one tap from a call and shows nothing personal', async ({ page, server }) => {
  await signInWithData(page, server);
  await turnOnLock(page);
  await visitAsStranger(page, 'Middlewater is locked');
});

test('signed in, every route is one tap from a call, passes axe and fits a small phone', async ({
  newPhone,
  server,
}) => {
  const phone = await newPhone({ viewport: { width: 320, height: 568 } });
  await signInWithData(phone, server);
  await visitEveryRoute(
    phone,
    async ({ path, title }) => {
      await expect.soft(titleOn(phone)).toHaveText(title);
      await inspect(phone, `route${path.replaceAll('/', '-')}`);
      expect.soft(await phone.evaluate(faultsOfLayout), `layout of ${path}`).toEqual([]);
    },
    () => see(phone, plan.people[0].name),
  );
});
