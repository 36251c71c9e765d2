// One account's records on this phone. docs/storage.md describes the format.
import type { DataServices } from '@/types/services';

import { createEdits } from './edits';
import { bookmarkName, createExchange, type Bookmark } from './exchange';
import { openLayers } from './layers';
import { openLocalValues } from './localValues';
import { createProfile, signInProfileName } from './profile';
import { olderTotalsName } from './totals';
import { readOptional, type Vault } from './vault';

/** Rejects, having written nothing, if anything that it needs can't be read. */
export async function openRecordStore(
  vault: Vault,
  names: readonly string[],
  { clock, crypto }: DataServices,
) {
  const [layers, local, bookmark, signInProfile] = await Promise.all([
    openLayers(vault, names, clock),
    openLocalValues(vault, names),
    readOptional<Bookmark>(vault, names, bookmarkName),
    readOptional<object>(vault, names, signInProfileName),
  ]);
  const uuid = () => crypto.uuid();
  const exchange = createExchange(vault, layers, uuid, bookmark);
  const serverNow = () => clock.now().getTime() + exchange.bookmark().serverLeadMs;
  const edits = createEdits(layers, uuid, serverNow);

  return {
    /** Changes whenever anything that can be read here does. */
    state: layers.state,
    get: layers.view.shelves.get,
    list: layers.view.shelves.list,
    listReader: layers.view.shelves.listReader,
    replacedVersions: layers.view.replacedVersions,
    summary: layers.summary,
    /** Resolves once everything stored on this phone can be read. It never waits for the network. */
    whenWhole: layers.whenWhole,
    ...edits,
    ...createProfile(vault, layers, edits, signInProfile),
    local,
    exchange,
  };
}

export type RecordStore = Awaited<ReturnType<typeof openRecordStore>>;

/** Drops only what will not open. With the cursor gone, the next sync downloads everything again. */
export async function discardDamage(vault: Vault) {
  const damaged = await vault.damaged();
  await vault.remove([bookmarkName, olderTotalsName]);
  await vault.remove(damaged);
}
