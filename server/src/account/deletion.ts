// Deleting an account leaves one thing: the hash of its id, which tells its other phones to wipe themselves.
import { unauthorized } from '../auth/requireSignIn';
import type { Database, Transaction } from '../database/connect';
import type { AccountRow } from '../database/tables';
import { hash } from '../encryption/cipher';
import { ApiError } from '../http/errors';

export async function deleteAccount(transaction: Transaction, { id, email_hash }: AccountRow) {
  await transaction.deleteFrom('accounts').where('id', '=', id).execute();
  await transaction.deleteFrom('sign_in_codes').where('email_hash', '=', email_hash).execute();
  await transaction.deleteFrom('code_requests').where('subject_hash', '=', email_hash).execute();
  await transaction
    .insertInto('deleted_accounts')
    .values({ id_hash: hash(id) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** An account can also be missing because a backup was restored, and that must never wipe a phone. */
export async function whyMissing(query: Database['query'], accountId: string) {
  const deleted = await query
    .selectFrom('deleted_accounts')
    .select('id_hash')
    .where('id_hash', '=', hash(accountId))
    .executeTakeFirst();
  return deleted ? new ApiError('account_deleted', 'This account has been deleted.') : unauthorized();
}
