// After a restore, a new epoch makes every phone compare all that it holds with the server.
import { sql } from 'kysely';

import type { Storage } from '../context';

/**
 * Lifts each counter to the time in microseconds. No account writes that fast, so this is above every number
 * issued since the backup, also by an earlier restore of it. It stays a safe integer until the year 2255.
 */
export async function startNewEpoch({ db }: Pick<Storage, 'db'>): Promise<number> {
  const { numUpdatedRows } = await db.acrossAccounts((transaction) =>
    transaction
      .updateTable('accounts')
      .set({
        epoch: sql`gen_random_uuid()`,
        last_version: sql`greatest(last_version, (extract(epoch from now()) * 1000000)::bigint)`,
      })
      // In the order that batches of edits lock accounts.
      .where('id', 'in', transaction.selectFrom('accounts').select('id').orderBy('id').forNoKeyUpdate())
      .executeTakeFirst(),
  );
  return Number(numUpdatedRows);
}
