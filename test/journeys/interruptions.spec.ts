// Things that arrive while the person is busy with something else.
import { before, hasEntry, noteOn, start, today } from './support/diary';
import { expect, test } from './support/fixtures';
import { openTab, see, shown, tap, type } from './support/gestures';
import { inspect } from './support/inspect';
import { signIn } from './support/person';
import { leaveAndReturn, setNotifications } from './support/system';

/** Holds back these requests until the function that it gives is called. */
async function holdBack(phone, requests) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await phone.route(requests, (route) => released.then(() => route.fallback()));
  return release;
}

test('a screen that finishes beneath Crisis leaves it open, and closes afterwards', async ({
  page,
  newPerson,
  server,
}) => {
  const robin = await newPerson();
  await robin.signInOn(page);
  const signedInCalls = /\/api\/(sync|account|auth\/refresh)/;
  const json = { code: 'unauthorized', message: 'Please sign in again.' };
  await page.route(signedInCalls, (route) => route.fulfill({ status: 401, json }));
  await leaveAndReturn(page);
  await tap(page, 'Sign in again');
  await tap(page, 'Send me a code');
  await expect(page.getByRole('textbox')).toBeVisible();
  await page.unroute(signedInCalls);

  const release = await holdBack(page, '**/api/auth/verify');
  await type(page, 'Six-digit code', server.codeFor(robin.email));
  await tap(page, "I'm struggling");
  await expect(page).toHaveURL('/crisis');
  await Promise.all([page.waitForResponse('**/api/auth/verify'), release()]);
  await expect.poll(() => robin.stored('crisis-events')).toHaveLength(1);
  await tap(page, "I'm okay for now");
  await see(page, 'Hello, Robin');
});

test('with a full diary, a reminder never puts the Paywall over Crisis', async ({ page, newPerson }) => {
  const robin = await newPerson();
  for (let days = 1; days <= 30; days++) await hasEntry(robin, before(days));
  await start(page, robin);
  await see(page, 'Not filled in yet');
  await tap(page, "I'm struggling");
  await expect(page).toHaveURL('/crisis');
  await setNotifications(page, { tapped: 'on Crisis' });
  await tap(page, "I'm okay for now");
  await see(page, 'Hello, Robin');
  await setNotifications(page, { tapped: 'on Home' });
  await expect(page).toHaveURL(/paywall/);
});

test("a new phone says that today's card may be on its way, and then that a draft hides it", async ({
  page,
  newPerson,
  server,
}) => {
  const robin = await newPerson();
  await hasEntry(robin, today, 'From my old phone');
  const release = await holdBack(page, /\/api\/sync/);
  await page.clock.install({ time: `${today}T20:00:00Z` });
  await signIn(page, server, robin.email);
  await see(page, 'it may still be on its way');
  await tap(page, "Fill in today's card");
  await see(page, 'a card for this day may be on its way');
  await noteOn(page).fill('Begun too soon');
  release();

  await see(page, 'has changed since you began this draft');
  await expect(noteOn(page)).toHaveValue('Begun too soon');
  await inspect(page, 'editor-overtaken');
  await tap(page, 'Discard draft');
  await tap(page, 'Discard');
  await expect(noteOn(page)).toHaveValue('From my old phone');
  await expect(shown(page, /draft|on its way/)).toHaveCount(0);
});

test("a newer app's soundscape does not stop the Meditate tab", async ({ page, newPerson }) => {
  const robin = await newPerson();
  const id = crypto.randomUUID();
  const sitting = { id, sessionId: 'silence', plannedMinutes: 5, listenedSeconds: 300, date: today };
  await robin.has('meditation-logs', id, { ...sitting, soundscapeId: 'rain' });
  await page.route(/\/api\/sync/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: JSON.parse((await response.text()).replace('"rain"', '"wind"')) });
  });
  await start(page, robin);
  await openTab(page, 'Meditate');
  await see(page, '5 minutes in the last 7 days');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
