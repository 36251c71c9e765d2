// Makes an account and fills it straight through the database, which is far quicker than a request a record.
import { randomUUID } from 'node:crypto';

import { findOrCreateAccount, ownerOf } from '@/server/src/account/accounts';
import type { Storage } from '@/server/src/context';
import { grantPremium } from '@/server/src/premium/grants';
import { sealData } from '@/server/src/records/sealing';

import { sampleLife, type Life } from './sampleLife';

const rowsAtOnce = 2000;

/** Returns how many records the account has. */
export async function fillAccount(storage: Storage, email: string, life: Life) {
  const owner = ownerOf(storage, await findOrCreateAccount(storage, email));
  const rows = sampleLife(life).map(({ kind, key, data }, index) => ({
    account_id: owner.id,
    kind,
    key,
    version: index + 1,
    mutation_id: randomUUID(),
    updated_at: new Date(life.to),
    body: sealData(owner, kind, key, data),
  }));

  await storage.db.asAccount(owner.id, async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ last_version: rows.length })
      .where('id', '=', owner.id)
      .execute();
    for (let first = 0; first < rows.length; first += rowsAtOnce) {
      await transaction
        .insertInto('records')
        .values(rows.slice(first, first + rowsAtOnce))
        .execute();
    }
  });
  if (life.premium) await grantPremium(storage, email, null);
  return rows.length;
}
