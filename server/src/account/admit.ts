// Admits a signed-in request: its session must be live, and its account within its requests for the minute.
import { sql } from 'kysely';

import type { Caller } from '../auth/tokens';
import type { Context } from '../context';
import { whyMissing } from './deletion';
import type { Database, Transaction } from '../database/connect';
import type { AccountRow } from '../database/tables';
import { tooMany } from '../http/errors';

async function check(context: Context, query: Database['query'], accountId: string, account?: AccountRow) {
  if (!account?.id) throw await whyMissing(query, accountId);
  if (account.requests > context.rateLimits.requestsPerMinute) {
    throw tooMany('requests', context.clock.now(), account.requests_reset_at);
  }
  return account;
}

/** One round trip. Pass 0 requests when a later statement will count this one. */
export async function admit(context: Context, { accountId, sessionId }: Caller, requests = 1) {
  const { rows } = await context.db.pool.query<AccountRow>({
    name: 'admit',
    // Only a request count is written, and that is not worth waiting on the disk for.
    text: `select *, set_config('synchronous_commit', 'off', true)
      from enter_account(if_signed_in($1, $2), $3, $4, 0)`,
    values: [accountId, sessionId, context.clock.now(), requests],
  });
  return check(context, context.db.query, accountId, rows[0]);
}

/** Admits the request, then works in a transaction that holds the account's lock and sees only its rows. */
export function admitAndLock<Result>(
  context: Context,
  { accountId, sessionId }: Caller,
  work: (transaction: Transaction, account: AccountRow) => Promise<Result>,
) {
  return context.db.query.transaction().execute(async (transaction) => {
    const entering = sql<AccountRow>`
      select * from enter_account(if_signed_in(${accountId}, ${sessionId}), ${context.clock.now()}, 1, 0)`;
    const { rows } = await entering.execute(transaction);
    return work(transaction, await check(context, transaction, accountId, rows[0]));
  });
}
