// Release servers for one test, as real processes on a database of their own.
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { apiClient } from './client';
import { buildRelease, settingsFor } from './processes';
import { createThrowawayDatabase } from '../../dev/server/database';
import { startMailCatcher } from '../../dev/server/mailCatcher';

/** Builds the release once for the file. All that a test starts is stopped when that test ends. */
export function releaseClusters() {
  let release;
  beforeAll(async () => void (release = await buildRelease()));
  afterAll(() => release.remove());

  return async function newCluster() {
    const database = await createThrowawayDatabase();
    onTestFinished(database.drop);
    const mail = await startMailCatcher();
    onTestFinished(mail.stop);
    const settings = settingsFor(database.url, mail.smtpUrl);

    async function start(changed = {}) {
      const server = await release.start({ ...settings, ...changed });
      onTestFinished(() => server.stop('SIGKILL'));
      return { ...server, ...apiClient(server.apiUrl, mail.codeFor) };
    }
    const operate = async (words, changed = {}) =>
      (await release.operate({ ...settings, ...changed }, ...words)).stdout;

    return { database, mail, settings, start, operate };
  };
}
