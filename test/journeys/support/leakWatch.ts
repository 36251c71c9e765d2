// Notes every secret that a journey types or sends, then looks for it wherever it must not be in the clear.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, type BrowserContext, type Page } from '@playwright/test';

// Shorter words and single ones could match a table's name or a skill's id by chance.
const isDistinctive = (text) =>
  /^\d{6}$|^\S+@\S+\.\S+$/.test(text) || (text.length >= 12 && / |^\S{40}/.test(text));

const appearsIn = (haystack, secret) =>
  /^\d+$/.test(secret)
    ? new RegExp(`(?<![\\w.+/-])${secret}(?![\\w+/-])`).test(haystack)
    : haystack.includes(secret);

/** Runs in the page. The keychain's stand-in is the one place left out. */
async function readStorage() {
  const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const found = [
    document.cookie,
    Object.entries({ ...localStorage, ...sessionStorage }).filter(([name]) => !name.startsWith('keychain:')),
  ];
  for (const { name } of await indexedDB.databases()) {
    const database = await answer(indexedDB.open(name));
    for (const table of database.objectStoreNames) {
      const store = database.transaction(table).objectStore(table);
      found.push(await Promise.all([answer(store.getAllKeys()), answer(store.getAll())]));
    }
  }
  return JSON.stringify(found);
}

export function createLeakWatch(siteUrl: string) {
  const secrets = new Set<string>();
  const otherHosts: string[] = [];
  const note = (text) => typeof text === 'string' && isDistinctive(text.trim()) && secrets.add(text.trim());
  const leaksIn = (haystack) => [...secrets].filter((secret) => appearsIn(haystack, secret));

  return {
    async watch(context: BrowserContext) {
      await context.exposeFunction('noteTyped', (text) => void note(text));
      await context.addInitScript(() =>
        addEventListener('input', ({ target }) => window.noteTyped(target.value), true),
      );
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (/^(http|ws)/.test(protocol) && origin !== siteUrl) otherHosts.push(origin);
        note(request.headers().authorization?.replace('Bearer ', ''));
        if (request.headers()['content-type'] === 'application/json') {
          JSON.parse(request.postData() ?? 'null', (_, value) => (note(value), value));
        }
      });
    },

    async checkPhone(phone: Page) {
      expect.soft(otherHosts.splice(0), 'calls to other hosts').toEqual([]);
      if (phone.isClosed() || !phone.url().startsWith(siteUrl)) return;
      expect.soft(leaksIn(await phone.evaluate(readStorage)), "secrets in the phone's storage").toEqual([]);
    },

    async checkServer({ databaseUrl, logs }) {
      const dump = await promisify(execFile)('pg_dump', ['--data-only', databaseUrl], { maxBuffer: 2 ** 29 });
      expect(leaksIn(dump.stdout), 'secrets in a dump of the database').toEqual([]);
      expect(leaksIn(logs.join('')), "secrets in the server's logs").toEqual([]);
    },
  };
}
