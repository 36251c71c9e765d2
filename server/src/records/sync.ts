// Pages through an account's records in the order that they were written.
import type { SyncPage } from '@middlewater/core/records/wire';
import { sql } from 'kysely';
import { z } from 'zod';

import { ownerOf } from '../account/accounts';
import type { Context } from '../context';
import { openRecord } from './sealing';
import type { Transaction } from '../database/connect';
import type { AccountRow, RecordRow } from '../database/tables';

export const pageLimits = { records: 500, bytes: 512 * 1024 };

/** The epoch, a dot, and the last version that the phone has. */
export const cursor = z
  .string()
  .regex(/^([\da-f-]{36}\.\d{1,16})?$/, 'Use the cursor from an earlier answer.');

async function readPage(transaction: Transaction, accountId: string, afterVersion: number) {
  const { rows } = await sql<RecordRow>`
    select * from (
      select *, sum(coalesce(octet_length(body), 0) + 40 * coalesce(cardinality(supersedes), 0))
        over (order by version rows unbounded preceding) as bytes
      from records
      where account_id = ${accountId} and version > ${afterVersion}
      order by version
      limit ${pageLimits.records}
    ) page
    where bytes <= ${pageLimits.bytes}
    order by version
  `.execute(transaction);
  return rows;
}

/** By rows and not by version numbers, which leap at a new epoch. */
async function shareUpTo(transaction: Transaction, accountId: string, version: number) {
  const { share } = await transaction
    .selectFrom('records')
    .select(sql<number>`avg((version <= ${version})::integer)::float`.as('share'))
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  return share;
}

export async function syncSince(context: Context, account: AccountRow, since = ''): Promise<SyncPage> {
  const [epoch, version] = since.split('.');
  const carriesOn = epoch === account.epoch && Number(version) <= account.last_version;
  const from = carriesOn ? Number(version) : 0;
  const endingAt = (last: number) => ({
    cursor: `${account.epoch}.${last}`,
    more: last < account.last_version,
    reset: since !== '' && !carriesOn,
  });
  if (from === account.last_version) return { records: [], ...endingAt(from), progress: 1 };

  const owner = ownerOf(context, account);
  return context.db.asAccount(account.id, async (transaction) => {
    const rows = await readPage(transaction, account.id, from);
    const last = rows.at(-1)?.version ?? account.last_version;
    const progress = last < account.last_version ? await shareUpTo(transaction, account.id, last) : 1;
    // A new epoch leaves the counter above the last record.
    const end = progress === 1 ? Math.max(last, account.last_version) : last;
    return { records: rows.map((row) => openRecord(owner, row)), ...endingAt(end), progress };
  });
}
