// The dev backend on a throwaway database and free ports, with a client for it.
import { apiClient } from './client';
import { startBackend, type BackendOptions } from '../../dev/server/backend';
import { createThrowawayDatabase } from '../../dev/server/database';
import { startNewEpoch } from '../../server/src/records/epoch';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Sign-in is unlimited unless `rateLimits` is given. Pass `{}` for the release's limits. */
export async function startTestServer(options: Omit<BackendOptions, 'databaseUrl'> = {}) {
  const database = await createThrowawayDatabase();
  const logs: string[] = [];
  const backend = await startBackend({
    databaseUrl: database.url,
    rateLimits: { codesPerAddress: Infinity, codesPerNetwork: Infinity },
    logStream: { write: (line) => logs.push(line) },
    ...options,
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });

  return {
    ...backend,
    ...apiClient(backend.apiUrl, backend.codeFor),
    databaseUrl: database.url,
    logs,
    startNewEpoch: () => startNewEpoch(backend.storage),
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}

/** A clock that moves only when it is told to. */
export function testClock(start = '2027-01-05T12:00:00.000Z') {
  let now = Date.parse(start);
  return { now: () => new Date(now), advance: (milliseconds: number) => void (now += milliseconds) };
}
