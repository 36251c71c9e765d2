// Moves every wrapped key from OLD_DATA_KEY to DATA_KEY, while servers that hold both keep answering.
import type { Storage } from '../context';
import { lookupKeyOwner } from './keyring';

const batchSize = 500;

/** Returns how many accounts it moved. It is safe to stop, and to run again. */
export async function rotateDataKey({ db, keyring }: Storage): Promise<number> {
  // New accounts follow this row, so once it has moved none is made under the old key.
  const installation = await db.query.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  await db.query
    .updateTable('installation')
    .set(keyring.wrap(lookupKeyOwner, keyring.unwrap(lookupKeyOwner, installation)))
    .execute();

  let moved = 0;
  let lastId = '00000000-0000-0000-0000-000000000000';
  for (let more = true; more;) {
    more = await db.acrossAccounts(async (transaction) => {
      const accounts = await transaction
        .selectFrom('accounts')
        .select(['id', 'wrapped_by', 'wrapped_key'])
        .where('id', '>', lastId)
        .where('wrapped_by', '!=', keyring.fingerprint)
        .orderBy('id')
        .limit(batchSize)
        .execute();
      for (const { id, ...wrapped } of accounts) {
        const rewrapped = keyring.wrap(id, keyring.unwrap(id, wrapped));
        await transaction.updateTable('accounts').set(rewrapped).where('id', '=', id).execute();
        lastId = id;
      }
      moved += accounts.length;
      return accounts.length === batchSize;
    });
  }
  return moved;
}
