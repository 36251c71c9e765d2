// One account's records, within a transaction.
import type { Kind } from '@middlewater/core/records/kinds';
import type { Revision, ServerRecord } from '@middlewater/core/records/wire';

import { openRecord, sealData } from './sealing';
import type { Owner } from '../account/accounts';
import type { Transaction } from '../database/connect';

export type AccountRecords = ReturnType<typeof accountRecords>;

export function accountRecords(transaction: Transaction, owner: Owner) {
  const ofKind = (kind: Kind) =>
    transaction.selectFrom('records').selectAll().where('account_id', '=', owner.id).where('kind', '=', kind);
  const mutationOf = ({ kind, key, mutationId }: ServerRecord) => ({
    account_id: owner.id,
    kind,
    key,
    mutation_id: mutationId,
  });

  return {
    async find(kind: Kind, key: string) {
      const row = await ofKind(kind).where('key', '=', key).executeTakeFirst();
      return row && openRecord(owner, row);
    },

    /** Leaves tombstones out. */
    async list(kind: Kind) {
      const rows = await ofKind(kind).where('body', 'is not', null).execute();
      return rows.map((row) => openRecord(owner, row));
    },

    /** Stores a revision under the account's next version. */
    async store(kind: Kind, key: string, revision: Revision) {
      const { last_version } = await transaction
        .updateTable('accounts')
        .set((account) => ({ last_version: account('last_version', '+', 1) }))
        .where('id', '=', owner.id)
        .returning('last_version')
        .executeTakeFirstOrThrow();
      const content = {
        version: last_version,
        mutation_id: revision.mutationId,
        updated_at: new Date(revision.updatedAt),
        supersedes: revision.supersedes ?? null,
        body: sealData(owner, kind, key, revision.data),
      };
      const row = { account_id: owner.id, kind, key, ...content };
      await transaction
        .insertInto('records')
        .values(row)
        .onConflict((conflict) => conflict.columns(['account_id', 'kind', 'key']).doUpdateSet(content))
        .execute();
      return openRecord(owner, row);
    },

    /** Moves a record, unchanged, to the account's next version. */
    async renumber(kind: Kind, record: ServerRecord): Promise<ServerRecord> {
      await transaction
        .updateTable('mutations')
        .set({ first_version: record.version })
        .where((row) => row.and(mutationOf(record)))
        .where('first_version', 'is', null)
        .execute();
      return this.store(kind, record.key, record);
    },

    /** Whether the record has only been renumbered since that version. */
    async isUnchangedSince(record: ServerRecord, version: number) {
      if (version === 0 || version >= record.version) return version === record.version;
      const renumbered = await transaction
        .selectFrom('mutations')
        .select('first_version')
        .where((row) => row.and(mutationOf(record)))
        .where('first_version', '<=', version)
        .executeTakeFirst();
      return renumbered !== undefined;
    },

    /** Remembers a write, and says whether this is the first time that it has come. */
    async remember(kind: Kind, key: string, mutationId: string) {
      const { numInsertedOrUpdatedRows } = await transaction
        .insertInto('mutations')
        .values({ account_id: owner.id, kind, key, mutation_id: mutationId })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return numInsertedOrUpdatedRows === 1n;
    },
  };
}
