// Opens the store's layers with only the recent months, loads the rest later, and tells screens of changes.
import { monthOf, shiftDay, wallTimeOn } from '@middlewater/core/days';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/types/services';

import { monthFor } from './address';
import { createTurns } from './inTurn';
import { openOutbox } from './outbox';
import { createReplica, isPage, monthOfPage } from './replica';
import { createTotals, olderTotalsName, type OlderTotals } from './totals';
import type { Address } from './types';
import { readOptional, type Vault } from './vault';
import { createView } from './view';

interface StoreState {
  /** Whether everything stored on this phone is in memory. */
  history: 'partial' | 'whole' | 'unreadable';
  pending: number;
  refused: number;
  /** How many saves and deletions there have been since the store opened. */
  edits: number;
}

const pagesPerSlice = 8;
const letScreensDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

export async function openLayers(vault: Vault, names: readonly string[], clock: Clock) {
  const previousMonth = () => monthOf(shiftDay(`${monthOf(wallTimeOn(clock).day)}-01`, -1));

  const [outbox, older] = await Promise.all([
    openOutbox(vault, names),
    readOptional<OlderTotals>(vault, names, olderTotalsName),
  ]);
  const firstLoaded = older && older.before < previousMonth() ? older.before : previousMonth();
  const pages = names.filter(isPage).map((name) => ({ name, month: monthOfPage(name) }));
  const unread = pages.filter(({ month }) => month < firstLoaded);

  const replica = createReplica(vault, names);
  const view = createView(outbox, replica);
  const totals = createTotals(vault, view.shelves, older);
  const inTurn = createTurns();
  const load = (some: typeof pages) => replica.load(some.map(({ name }) => name));
  view.refresh([...(await load(pages.filter(({ month }) => month >= firstLoaded))), ...outbox.all()]);

  function counts() {
    const entries = outbox.all();
    const refused = entries.filter(({ refusal }) => refusal !== undefined).length;
    return { pending: entries.length - refused, refused };
  }

  const state = createStore<StoreState>(() => ({
    history: unread.length > 0 ? 'partial' : 'whole',
    edits: 0,
    ...counts(),
  }));
  const isWhole = () => state.getState().history === 'whole';

  /** The stored summary only saves time, so failing to write it is no fault. */
  const keepTotals = () =>
    inTurn(async () => isWhole() && totals.keep(previousMonth())).catch(() => undefined);

  async function loadHistory() {
    unread.sort((one, other) => (one.month < other.month ? 1 : -1));
    while (unread.length > 0) {
      await letScreensDraw();
      await inTurn(async () => {
        const records = await load(unread.splice(0, pagesPerSlice));
        view.refresh(records);
        // Added up now, a month at a time, so that editing an old entry never has to add up every record.
        view.shelves.summaries(() => true);
        // An edit made before its page was read could not know which month it took the record from.
        await totals.forget(records.filter(outbox.get).map(monthFor)).catch(() => undefined);
      }).catch((error: unknown) => {
        state.setState({ history: 'unreadable' });
        throw error;
      });
    }
    if (!isWhole()) state.setState({ history: 'whole' });
    await keepTotals();
  }
  let loading: Promise<void> | undefined;

  return {
    outbox,
    replica,
    view,
    state,
    inTurn,
    keepTotals,
    isWhole,
    isLoaded: (month: string) => isWhole() || month >= firstLoaded,
    whenWhole: () => (loading ??= loadHistory()),
    summary: () => totals.summary(isWhole()),

    /** Wraps every write to a layer. `changed` holds what those records are about to become. */
    async change(changed: readonly (Address & { data: unknown })[], write: () => Promise<void>) {
      if (changed.length === 0) return;
      const months = changed.flatMap(({ kind, key, data }) =>
        [data, outbox.get({ kind, key })?.write.data, replica.get({ kind, key })?.data]
          .filter(Boolean)
          .map((held) => monthFor({ kind, key, data: held })),
      );
      try {
        await totals.forget(months);
        await write();
      } finally {
        view.refresh(changed);
        state.setState(counts());
      }
    },
  };
}

export type Layers = Awaited<ReturnType<typeof openLayers>>;
