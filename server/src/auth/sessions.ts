// A session is one phone's chain of refresh tokens. Only the hash of the newest is stored.
import { randomUUID } from 'node:crypto';

import { whyMissing } from '../account/deletion';
import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import { hash, newKey } from '../encryption/cipher';
import { after, day } from '../time';
import type { RefreshClaims } from './tokens';

const idleLifetime = 180 * day;

const stateAfterIssuing = ({ generation, secret }: RefreshClaims, now: Date) => ({
  generation,
  token_hash: hash(secret),
  expires_at: after(now, idleLifetime),
});

const identityOf = ({ accountId, sessionId }: RefreshClaims) => ({ account_id: accountId, id: sessionId });

const remove = (transaction: Transaction, claims: RefreshClaims) =>
  transaction
    .deleteFrom('sessions')
    .where((row) => row.and(identityOf(claims)))
    .execute();

export async function startSession({ clock, tokens }: Context, transaction: Transaction, accountId: string) {
  const claims: RefreshClaims = {
    accountId,
    signedInAt: clock.now().getTime(),
    sessionId: randomUUID(),
    generation: 0,
    secret: newKey().toString('base64url'),
  };
  await transaction
    .insertInto('sessions')
    .values({ ...identityOf(claims), ...stateAfterIssuing(claims, clock.now()) })
    .execute();
  return tokens.issue(claims);
}

/** Moves the session on to `next`, or ends it if `shown` has no right to that. */
async function rotate(transaction: Transaction, shown: RefreshClaims, next: RefreshClaims, now: Date) {
  const rotated = await transaction
    .updateTable('sessions')
    .set(stateAfterIssuing(next, now))
    .where((row) => row.and(identityOf(shown)))
    .where('expires_at', '>', now)
    .where((row) =>
      row.or([
        row('token_hash', '=', hash(shown.secret)),
        // The answer to this refresh was lost, and its successor is still unused.
        row('token_hash', '=', hash(next.secret)),
        // We issued it after the backup that this row was restored from.
        row('generation', '<', shown.generation),
      ]),
    )
    .returning('id')
    .executeTakeFirst();
  if (!rotated) await remove(transaction, shown);
  return rotated !== undefined;
}

export async function refreshSession({ db, clock, tokens }: Context, shown: RefreshClaims) {
  const next = tokens.successorOf(shown);
  const rotated = await db.asAccount(shown.accountId, (transaction) =>
    rotate(transaction, shown, next, clock.now()),
  );
  if (!rotated) throw await whyMissing(db.query, shown.accountId);
  return tokens.issue(next);
}

export async function endSession({ db }: Context, shown: RefreshClaims) {
  await db.asAccount(shown.accountId, (transaction) => remove(transaction, shown));
}
