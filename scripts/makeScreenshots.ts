// Takes the README's pictures from the web build, signed in as the premium test login.
import { chromium } from '@playwright/test';

import { loadTestLogins } from '@/dev/logins/testLogins';
import { chromiumOptions, phoneScreen } from '@/test/journeys/support/chromium';
import { openTab, rate, shown, tap } from '@/test/journeys/support/gestures';
import { signIn } from '@/test/journeys/support/person';
import { serveSite } from '@/test/journeys/support/site';
import { startTestServer } from '@/test/server/testServer';

async function takePictures() {
  const server = await startTestServer();
  await loadTestLogins(server.storage);
  const site = await serveSite(server.apiUrl);
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ ...phoneScreen, baseURL: site.url, deviceScaleFactor: 2 });
  async function picture(name: string, text: string) {
    await shown(page, text).first().waitFor();
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  try {
    await signIn(page, server, 'premium@middlewater.test');
    await picture('home', 'Not filled in yet');
    await tap(page, "I'm struggling");
    await picture('crisis', 'STOP');
    await tap(page, 'Go back');
    await openTab(page, 'Skills');
    await picture('skills', 'Mindfulness');
    await openTab(page, 'Progress');
    await tap(page, 'Trends', 'radio');
    await picture('progress', '30d');
    await openTab(page, 'Diary');
    await tap(page, "Add today's entry");
    for (const [emotion, level] of Object.entries({ Sadness: 2, Anxiety: 3, Anger: 1, Joy: 4 }))
      await rate(page, emotion, level);
    await picture('diary', 'Sadness');
    await tap(page, 'Go back');
    await page.emulateMedia({ colorScheme: 'dark' });
    await openTab(page, 'Meditate');
    await tap(page, /^Quick breathing/);
    await tap(page, 'Play');
    await picture('meditation', '4:56');
  } finally {
    for (const stop of [() => browser.close(), site.stop, server.stop]) await stop();
  }
}

void takePictures();
