// Removes codes, request counts and sessions that have run out.
import { sql } from 'kysely';

import type { Storage } from '../context';
import { after, hour } from '../time';

export async function sweepExpired({ db, clock }: Storage) {
  const now = clock.now();
  await db.query.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute();
  await db.query
    .deleteFrom('code_requests')
    .where(sql<boolean>`${after(now, -hour)} >= all(times)`)
    .execute();
  await db.acrossAccounts((transaction) =>
    transaction.deleteFrom('sessions').where('expires_at', '<=', now).execute(),
  );
}
