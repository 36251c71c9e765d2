// Listens in on a phone's players, and can serve it a two-second file in place of every download.
import { join } from 'node:path';

import type { Page } from '@playwright/test';

/** Call it before the page opens. The result lists what is playing, the loop first. */
export async function listenTo(phone: Page) {
  await phone.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.played = new Set();
    HTMLMediaElement.prototype.play = function () {
      window.played.add(this);
      return play.call(this);
    };
  });
  return () =>
    phone.evaluate(() =>
      [...window.played]
        .filter(({ paused, currentTime }) => !paused && currentTime > 0)
        .map(({ loop, currentTime, duration, volume }) => ({
          loop,
          currentTime,
          seconds: Math.round(duration),
          volume,
        })),
    );
}

/** Any jump of the clock is a whole number of so short a loop's laps, so `page.clock` can wind a sitting on. */
export const serveTinyAudio = (phone: Page) =>
  phone.route('**/api/media/*', (route) =>
    route.fulfill({ path: join(__dirname, '../../fixtures/tiny.m4a') }),
  );

/** A phone is installed with its three sounds. A browser must have fetched them before it goes offline. */
export const bundleLoaded = (phone: Page) =>
  phone.waitForFunction(() => {
    let loaded = 0;
    // Playwright's clock empties `performance.getEntries()`, but an observer still gets them.
    return new Promise((resolve) =>
      new PerformanceObserver((list) => {
        loaded += list.getEntries().filter(({ name }) => name.endsWith('.m4a')).length;
        if (loaded >= 3) resolve(true);
      }).observe({ type: 'resource', buffered: true }),
    );
  });
