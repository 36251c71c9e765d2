// Phones signed in to one account on the real server, over a connection that a test can tamper with.
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { newEmail } from '@/test/server/client';
import { startTestServer, testClock, type TestServer } from '@/test/server/testServer';

import { entryFor } from './records';
import { createTestPhone } from './testPhone';

type Tamper = (request: { url: string } & RequestInit, pass: () => Promise<Response>) => Promise<Response>;

export const today = '2027-01-05';
export const minute = 60_000;
export const day = 24 * 60 * minute;

export function connectedPhone(server: Pick<TestServer, 'apiUrl' | 'codeFor'>, now: () => Date) {
  const line = { requests: [] as string[], tamper: undefined as Tamper | undefined };
  const phone = createTestPhone({
    apiUrl: '',
    fetch(url, init) {
      line.requests.push(`${init.method} ${url}`);
      const pass = () => fetch(server.apiUrl + url, init);
      return line.tamper ? line.tamper({ url, ...init }, pass) : pass();
    },
  });
  phone.time.now = now;
  onTestFinished(() => phone.kill());

  return Object.assign(phone, {
    line,
    async signIn(email: string) {
      await phone.session.requestCode(email);
      await phone.session.verifyCode(email, server.codeFor(email));
      await phone.sync.now();
    },
    /** Saves a diary note, and waits for the sync that the save starts. */
    async write(note: string, { date = today, base = undefined } = {}) {
      await phone.store.save('diary', date, entryFor(date, note), base);
      await phone.sync.whenIdle();
    },
    entry(date = today) {
      const held = phone.store.get('diary', date);
      const history = phone.store.replacedVersions('diary', date).map(({ data }) => data.note);
      return { note: held?.data.note, state: held?.syncState, history };
    },
  });
}

/** Starts a server for the calling test file. */
export function withServer() {
  const clock = testClock(`${today}T12:00:00.000Z`);
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ clock })));
  afterAll(() => server.stop());

  const newPhone = () => connectedPhone(server, clock.now);

  async function signedInPhones(count: number, email = newEmail()) {
    const phones = Array.from({ length: count }, newPhone);
    for (const phone of phones) await phone.signIn(email);
    return phones;
  }

  return { clock, server: () => server, newPhone, signedInPhones };
}
