// Applies pending migrations. Kysely holds an advisory lock meanwhile, so servers may start together.
import { Migrator } from 'kysely';

import type { Database } from './connect';
import * as tables from './migrations/0001-tables';
import * as hotPaths from './migrations/0002-hot-paths';
import * as firstVersions from './migrations/0003-first-versions';
import * as liveSessions from './migrations/0004-live-sessions';
import * as ticketTurns from './migrations/0005-ticket-turns';

const migrations = {
  '0001-tables': tables,
  '0002-hot-paths': hotPaths,
  '0003-first-versions': firstVersions,
  '0004-live-sessions': liveSessions,
  '0005-ticket-turns': ticketTurns,
};

export async function migrate({ query }: Database) {
  const migrator = new Migrator({ db: query, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
