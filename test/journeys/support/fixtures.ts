// Each worker gets the real server on its own database. Each phone is a browser context, watched for leaks.
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { startTestServer, type TestServer } from '@/test/server/testServer';

import { clock } from './clock';
import { createLeakWatch } from './leakWatch';
import { createPerson, type Person, type PersonOptions } from './person';
import { serveSite } from './site';

interface Fixtures {
  /** Another phone, signed out. `page` is the first. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** An onboarded account, made through the API. */
  newPerson: (options?: PersonOptions) => Promise<Person>;
  /** Uncaught errors in any phone. A test that causes one on purpose empties the list. */
  pageErrors: string[];
}

interface WorkerFixtures {
  server: TestServer;
  siteUrl: string;
  leakWatch: ReturnType<typeof createLeakWatch>;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ clock });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  siteUrl: [
    async ({ server }, provide) => {
      const site = await serveSite(server.apiUrl);
      await provide(site.url);
      await site.stop();
    },
    { scope: 'worker' },
  ],
  leakWatch: [
    async ({ server, siteUrl }, provide) => {
      const watch = createLeakWatch(siteUrl);
      await provide(watch);
      await watch.checkServer(server);
    },
    { scope: 'worker' },
  ],
  baseURL: ({ siteUrl }, provide) => provide(siteUrl),
  async pageErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  async newPhone({ browser, leakWatch, pageErrors }, provide) {
    const phones: Page[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      await context.clock.install({ time: clock.now() });
      await leakWatch.watch(context);
      const phone = await context.newPage();
      phone.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) {
      await leakWatch.checkPhone(phone);
      await phone.context().close();
    }
  },
  page: async ({ newPhone }, provide) => provide(await newPhone()),
  newPerson: ({ server }, provide) => provide((options) => createPerson(server, options)),
});

export { expect };
