// Nearly every write creates a record or edits its current version. Those take one round trip.
import { ruleOf, type Kind } from '@middlewater/core/records/kinds';
import type { ServerRecord, Write } from '@middlewater/core/records/wire';
import { LruMap } from 'toad-cache';

import { ownerOf, type Owner } from '../account/accounts';
import { admit } from '../account/admit';
import type { Caller } from '../auth/tokens';
import type { Context } from '../context';
import { minute } from '../time';
import { editBatches } from './editBatches';
import { sealData } from './sealing';

function touchesOnlyItself(kind: Kind, { data }: Write) {
  const { winner, keepsLoser } = ruleOf(kind);
  return kind !== 'tickets' && winner !== 'stored' && !(keepsLoser && data === null);
}

/** The function that this returns gives undefined, having changed nothing, when the write needs a merge. */
export function plainEditor(context: Context) {
  // An account's key never changes, and the write itself finds out if the account or session has gone.
  const owners = new LruMap<Owner>(50_000, 10 * minute);
  const batches = editBatches(context);

  async function loadOwner(caller: Caller) {
    const owner = ownerOf(context, await admit(context, caller, 0));
    owners.set(caller.accountId, owner);
    return owner;
  }

  return async (caller: Caller, kind: Kind, key: string, write: Write): Promise<ServerRecord | undefined> => {
    if (!touchesOnlyItself(kind, write)) return undefined;
    const { accountId: account, sessionId: session } = caller;
    const owner = owners.get(account) ?? (await loadOwner(caller));
    const { baseVersion, mutationId, updatedAt, supersedes, data } = write;
    const revision = { kind, key, mutationId, updatedAt, supersedes };
    const body = sealData(owner, kind, key, data)?.toString('base64');
    const version = await batches.load({ account, session, baseVersion, body, ...revision });
    return version ? { version, data, ...revision } : undefined;
  };
}
