// Finding an account by its address, making one, and opening its key.
import { randomUUID } from 'node:crypto';

import type { Storage } from '../context';
import type { AccountRow } from '../database/tables';
import { newKey, seal, unseal } from '../encryption/cipher';

/** An account with its key unwrapped. */
export interface Owner {
  id: string;
  key: Buffer;
}

export const ownerOf = ({ keyring }: Storage, account: AccountRow): Owner => ({
  id: account.id,
  key: keyring.unwrap(account.id, account),
});

const emailLabel = (accountId: string) => `${accountId} email`;

export const emailOf = (storage: Storage, account: AccountRow) =>
  unseal(ownerOf(storage, account).key, emailLabel(account.id), account.email).toString();

export const findAccount = ({ db, keyring }: Storage, email: string) =>
  db.acrossAccounts((transaction) =>
    transaction
      .selectFrom('accounts')
      .selectAll()
      .where('email_hash', '=', keyring.lookupHash(email))
      .executeTakeFirst(),
  );

function createAccount({ db, keyring, clock }: Storage, email: string) {
  const id = randomUUID();
  const key = newKey();
  return db.asAccount(id, async (transaction) => {
    // The database says which data key is in force: until it is rotated, some servers may hold only the old.
    const { wrapped_by } = await transaction
      .selectFrom('installation')
      .select('wrapped_by')
      .forShare()
      .executeTakeFirstOrThrow();
    return transaction
      .insertInto('accounts')
      .values({
        id,
        email_hash: keyring.lookupHash(email),
        email: seal(key, emailLabel(id), email),
        created_at: clock.now(),
        ...keyring.wrap(id, key, wrapped_by),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  });
}

export async function findOrCreateAccount(storage: Storage, email: string): Promise<AccountRow> {
  const account = (await findAccount(storage, email)) ?? (await createAccount(storage, email));
  // With neither, another request made it in between.
  return account ?? findOrCreateAccount(storage, email);
}
