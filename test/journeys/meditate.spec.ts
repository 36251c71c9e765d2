import { moduleIds } from '@middlewater/core/modules';

import { crisisResilience } from '@/content/meditations/crisis-resilience';
import { dailyReset } from '@/content/meditations/daily-reset';
import { quickBreathing } from '@/content/meditations/quick-breathing';
import { modules } from '@/content/modules';
import { skillsIn } from '@/content/skills';

import { expect, test } from './support/fixtures';
import { locks, openTab, see, shown, tap } from './support/gestures';
import { inspect } from './support/inspect';
import { bundleLoaded, listenTo, serveTinyAudio } from './support/sound';
import { leaveAndReturn, turnOnLock, unlock } from './support/system';

const timer = (phone) => phone.getByRole('timer');
const cached = (phone) => phone.evaluate(async () => (await (await caches.open('media')).keys()).length);

async function openSession(phone, title) {
  await openTab(phone, 'Meditate');
  await tap(phone, new RegExp(`^${title}`));
}

async function playUntilItCounts(phone) {
  const full = await timer(phone).innerText();
  await tap(phone, 'Play');
  await expect(timer(phone)).not.toHaveText(full);
}

test('Acceptance 8: 90 minutes with Rain shows 90:00, and 95 cannot be chosen', async ({
  page,
  newPerson,
}) => {
  const person = await newPerson({ premium: true });
  const playing = await listenTo(page);
  await serveTinyAudio(page);
  await person.signInOn(page);
  await openSession(page, 'Winding down');
  const ruler = page.getByRole('slider', { name: 'Length' });
  await ruler.click({ position: { x: (await ruler.boundingBox()).width - 4, y: 20 } });
  await tap(page, 'Rain', 'radio');
  await ruler.press('ArrowRight');
  await expect(page.getByRole('button', { name: 'Longer' })).toBeDisabled();
  await expect(timer(page)).toHaveText('90:00');
  await inspect(page, 'meditation-setup');

  await playUntilItCounts(page);
  await page.clock.fastForward('01:30:00');
  await expect.poll(playing).toMatchObject([{ volume: 0 }, { seconds: 9 }]);
  await see(page, 'You listened for 90 minutes');
  await inspect(page, 'meditation-afterwards');
  await tap(page, 'Done');
  await see(page, '90 minutes listened');
  await inspect(page, 'meditate-full');
  await expect
    .poll(() => person.stored('meditation-logs'))
    .toMatchObject([
      { sessionId: 'winding-down', soundscapeId: 'rain', plannedMinutes: 90, listenedSeconds: 5400 },
    ]);

  await page.goto('/meditation/winding-down');
  await expect(timer(page)).toHaveText('90:00');
  await expect(page.getByRole('radio', { name: 'Rain' })).toBeChecked();
});

test('Acceptance 9: the trial shows the badge, and unlocks all 86 skills and every soundscape', async ({
  page,
  newPerson,
}) => {
  await (await newPerson()).signInOn(page);
  await page.goto('/meditation/body-scan');
  await expect(page).toHaveURL(/paywall/);
  await page.goto('/meditate');
  await expect(locks(page)).toHaveCount(6);
  await inspect(page, 'meditate-free');
  await openSession(page, dailyReset.title);
  await expect(page.getByRole('radio', { name: /locked/ })).toHaveCount(3);
  await inspect(page, 'meditation-setup-free');
  await tap(page, 'Rain, locked', 'radio');
  await tap(page, 'Start 7-day free trial');
  await tap(page, 'Continue');

  await playUntilItCounts(page);
  await tap(page, 'Sound');
  for (const name of ['Rain', 'Nature', 'Fire']) {
    await tap(page, name, 'radio');
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
  expect(await cached(page)).toBe(5);
  await inspect(page, 'meditation-sound');
  await tap(page, 'Close');
  await tap(page, 'Go back');
  await expect(locks(page)).toHaveCount(0);

  await openTab(page, 'Home');
  await see(page, /^Premium$/);
  await openTab(page, 'Skills');
  const open = [];
  for (const id of moduleIds) {
    await tap(page, new RegExp(`^${modules[id].title},`));
    await see(page, modules[id].summary);
    await expect(locks(page)).toHaveCount(0);
    const rows = (await page.getByRole('button').allInnerTexts()).flatMap((row) => row.split('\n'));
    open.push(...skillsIn(id).filter(({ title }) => rows.includes(title)));
    await tap(page, 'Go back');
  }
  expect(open).toHaveLength(86);
});

test('real audio advances, pauses for Crisis, stops when left, and plays again with the network off', async ({
  page,
  newPerson,
}) => {
  const playing = await listenTo(page);
  await (await newPerson()).signInOn(page);
  async function hearOceanAndVoice() {
    await openSession(page, dailyReset.title);
    await tap(page, 'Play');
    await expect.poll(playing).toMatchObject([{ loop: true, seconds: 96 }, { loop: false }]);
    const [ocean, voice] = await playing();
    expect(ocean.currentTime).toBeGreaterThan(1);
    expect(voice.seconds).toBeGreaterThan(100);
    expect(Math.min(ocean.volume, voice.volume)).toBeGreaterThan(0.3);
  }

  await hearOceanAndVoice();
  await inspect(page, 'meditation-playing');
  await tap(page, "I'm struggling");
  await expect.poll(playing).toEqual([]);
  await page.goBack();
  await see(page, 'Paused');
  await playUntilItCounts(page);
  await tap(page, 'Go back');
  await expect.poll(playing).toEqual([]);

  await page.context().setOffline(true);
  await hearOceanAndVoice();
  await tap(page, 'Sound');
  await page.getByRole('slider', { name: 'Voice volume' }).press('Home');
  await page.getByRole('slider', { name: 'Soundscape volume' }).press('End');
  await expect.poll(playing, { timeout: 60_000 }).toMatchObject([{ volume: 1 }, { volume: 0 }]);
});

test('Scenario 19: offline offers captions, a broken download caches nothing, and the next try works', async ({
  page,
  newPerson,
}) => {
  await (await newPerson()).signInOn(page);
  await openSession(page, quickBreathing.title);
  await page.context().setOffline(true);
  await tap(page, 'Play');
  await see(page, 'Download needs a connection.');
  await inspect(page, 'meditation-offline');
  await tap(page, 'Carry on with captions');
  await see(page, quickBreathing.script.opening[0]);
  await see(page, /^Breathe out · \d$/);
  await inspect(page, 'meditation-breathing');
  await tap(page, 'End');
  await tap(page, 'Done');

  await page.context().setOffline(false);
  await page.evaluate(() => {
    const realFetch = fetch;
    window.fetch = async (url, init) => {
      const response = await realFetch(url, init);
      if (!url.includes('/media/')) return response;
      window.fetch = realFetch;
      const bytes = new Uint8Array(await response.arrayBuffer());
      function start(body) {
        body.enqueue(bytes.slice(0, bytes.length / 2));
        window.cutTheLine = () => body.error(new TypeError('network error'));
      }
      return new Response(new ReadableStream({ start }), response);
    };
  });
  await openSession(page, quickBreathing.title);
  await tap(page, 'None', 'radio');
  await tap(page, 'Play');
  await expect(page.getByRole('progressbar', { name: 'Downloaded' })).toHaveAttribute('aria-valuenow', '50');
  await inspect(page, 'meditation-downloading');
  await page.evaluate(() => window.cutTheLine());
  await see(page, "The download didn't finish.");
  expect(await cached(page)).toBe(0);
  await tap(page, 'Try again');
  await see(page, quickBreathing.script.opening[0]);
  expect(await cached(page)).toBe(1);
});

test('a sitting that the app is killed in keeps its seconds', async ({ page, newPerson }) => {
  const person = await newPerson();
  await serveTinyAudio(page);
  await person.signInOn(page);
  await openSession(page, dailyReset.title);
  await playUntilItCounts(page);
  await page.clock.fastForward('02:05');
  await expect(timer(page)).toHaveText(/^7:[0-4]/);
  expect(await person.stored('meditation-logs')).toEqual([]);
  await page.goto('/meditate');
  await see(page, '2 minutes listened');
  await expect.poll(() => person.stored('meditation-logs')).toHaveLength(1);
});

test('from Crisis it starts at once with no connection, and is logged only with an account', async ({
  page,
  newPerson,
}) => {
  const playing = await listenTo(page);
  async function listenOffline() {
    await see(page, "I'm struggling");
    await bundleLoaded(page);
    await page.context().setOffline(true);
    await tap(page, "I'm struggling");
    await tap(page, /^Crisis meditation/);
    await see(page, crisisResilience.script.opening[0]);
    await expect.poll(playing).toMatchObject([{ loop: true }, { loop: false }]);
    await tap(page, 'Sound');
    await see(page, 'Voice volume');
    await expect(
      shown(page, /download|premium|trial/i)
        .or(locks(page))
        .or(page.getByRole('radio')),
    ).toHaveCount(0);
    await tap(page, 'Close');
  }

  await page.goto('/');
  await listenOffline();
  await inspect(page, 'crisis-meditation');
  await tap(page, 'End');
  await inspect(page, 'crisis-meditation-afterwards');

  await page.context().setOffline(false);
  await page.goto('/');
  const person = await newPerson();
  await person.signInOn(page);
  await listenOffline();
  await tap(page, 'End');
  await tap(page, 'Back to help');
  await page.context().setOffline(false);
  await expect.poll(() => person.stored('crisis-events')).toMatchObject([{ choice: 'meditated' }]);
  await expect
    .poll(() => person.stored('meditation-logs'))
    .toMatchObject([{ sessionId: 'crisis-resilience', soundscapeId: null }]);
});

test('the sound goes on behind the app lock, and downloads leave with the account', async ({
  page,
  newPerson,
}) => {
  const playing = await listenTo(page);
  await serveTinyAudio(page);
  await (await newPerson()).signInOn(page);
  await turnOnLock(page);
  await openSession(page, dailyReset.title);
  await playUntilItCounts(page);
  await leaveAndReturn(page);
  await see(page, 'Middlewater is locked');
  await expect.poll(async () => (await playing())[0]).toMatchObject({ loop: true });
  await unlock(page);
  await tap(page, 'Pause');
  await tap(page, 'Go back');

  expect(await cached(page)).toBe(2);
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect.poll(() => cached(page)).toBe(0);
});
