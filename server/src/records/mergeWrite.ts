// Any write that is more than a plain edit: core decides, and all that follows is stored in one transaction.
import { ruleOf, type Kind } from '@middlewater/core/records/kinds';
import { merge } from '@middlewater/core/records/merge';
import type { Revision, ServerRecord, Write, WriteAnswer } from '@middlewater/core/records/wire';

import { ownerOf } from '../account/accounts';
import { admitAndLock } from '../account/admit';
import type { Caller } from '../auth/tokens';
import type { Context } from '../context';
import { accountRecords, type AccountRecords } from './accountRecords';
import { premiumOf } from '../premium/status';
import { queueTicket } from '../support/ticketMail';

async function keepLoser(records: AccountRecords, kind: Kind, key: string, loser: Revision) {
  const { mutationId, updatedAt, data, supersedes } = loser;
  // After a restore a phone may have sent this version, or its deletion, already.
  if (!(await records.find('replaced-versions', mutationId))) {
    const version = { kind, key, updatedAt, data };
    await records.store('replaced-versions', mutationId, {
      mutationId,
      updatedAt,
      supersedes,
      data: version,
    });
  }
  return { mutationId, updatedAt, data };
}

/** Deletes the Replaced versions that the person had seen, and no others. */
async function deleteHistory(
  records: AccountRecords,
  kind: Kind,
  key: string,
  deletion: Write,
  stands: boolean,
) {
  const { mutationId, updatedAt, supersedes, baseVersion } = deletion;
  const wasSeen = (replaced: ServerRecord) =>
    supersedes ? supersedes.includes(replaced.key) : stands && replaced.version < baseVersion;
  const bury = (id: string) => records.store('replaced-versions', id, { mutationId, updatedAt, data: null });

  for (const replaced of await records.list('replaced-versions')) {
    if (replaced.data?.kind === kind && replaced.data.key === key && wasSeen(replaced)) {
      await bury(replaced.key);
    }
  }
  // After a restore, a phone may send any of these revisions again. None may come back as history.
  for (const id of supersedes ?? []) {
    if (!(await records.find('replaced-versions', id))) await bury(id);
  }
}

export function mergeWrite(context: Context, caller: Caller, kind: Kind, key: string, sent: Write) {
  return admitAndLock(context, caller, async (transaction, account): Promise<WriteAnswer> => {
    const records = accountRecords(transaction, ownerOf(context, account));
    const stored = await records.find(kind, key);
    const isNew = await records.remember(kind, key, sent.mutationId);
    if (stored && !isNew) return { record: stored, replaced: null };

    let write = sent;
    if (kind === 'tickets' && sent.data) {
      const priority = stored?.data?.priority ?? premiumOf(account, context.clock.now()).premium;
      write = { ...sent, data: { ...sent.data, priority } };
      await queueTicket(transaction, account.id, key);
    }

    const isCurrent = stored && (await records.isUnchangedSince(stored, write.baseVersion));
    const baseVersion = isCurrent ? stored.version : write.baseVersion;
    const { writeStands, loser } = merge(kind, stored, { ...write, baseVersion });
    if (write.data === null && ruleOf(kind).keepsLoser) {
      await deleteHistory(records, kind, key, write, writeStands);
    }
    // The loser goes first, so that a phone which has pulled the winner has its history too.
    const replaced = loser && (await keepLoser(records, kind, key, loser));
    if (!stored || writeStands) return { record: await records.store(kind, key, write), replaced };
    // With no lineage, a base above the loser's version is a client's only way to say that it has seen the loser.
    return { record: loser && !write.supersedes ? await records.renumber(kind, stored) : stored, replaced };
  });
}
