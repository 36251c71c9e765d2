// The sync loop: send what is waiting, pull, and only then call it synced. docs/sync.md has the protocol.
import { createStore } from 'zustand/vanilla';

import { ApiError, hasCode } from '@/services/api/ApiError';
import { calls } from '@/services/api/calls';
import type { Send } from '@/services/api/http';
import type { RecordStore } from '@/services/records/store';
import { StoreError } from '@/services/records/StoreError';
import type { QueuedWrite } from '@/services/records/types';
import type { DataServices } from '@/types/services';

import { pull } from './pull';

export interface SyncProgress {
  syncing: boolean;
  lastSyncedAt: string | null;
  /** Why the last attempt stopped short. */
  problem: ApiError | StoreError | null;
  /** From 0 to 1 until this phone has downloaded the whole account once, and null from then on. */
  firstDownload: number | null;
}

interface Connection {
  send: Send;
  serverLeadMs(): number | null;
}

const retryMs = 15_000;
// After this many, untried writes wait for the timer, so that phones do not flood a server that can't write.
const failuresAtAStretch = 8;

const asProblem = (error: unknown) =>
  error instanceof ApiError || error instanceof StoreError
    ? error
    : new ApiError('unavailable', 'Syncing stopped part way. It will be tried again shortly.');

export function createSync(store: RecordStore, { send, serverLeadMs }: Connection, services: DataServices) {
  const { exchange } = store;
  const { lastSyncedAt } = exchange.bookmark();
  const state = createStore<SyncProgress>(() => ({
    syncing: false,
    lastSyncedAt,
    problem: null,
    firstDownload: lastSyncedAt === null ? 0 : null,
  }));
  // Writes that the server has taken, and that no pull has confirmed yet.
  const answered = new Set<QueuedWrite>();
  // Writes that the server has refused since `now` last asked for them to be tried again.
  const refused = new Set<QueuedWrite>();
  // A write that fails goes to the back of the line, so that no number of them can starve another.
  const placeInLine = new WeakMap<QueuedWrite, number>();
  let lastPlace = 0;
  let running: Promise<void> | undefined;
  let isWanted = false;
  let isStopped = false;

  const toSend = () => exchange.waiting().filter(({ write, isRefused }) => !isRefused || !refused.has(write));
  const placeOf = ({ write }: { write: QueuedWrite }) => placeInLine.get(write) ?? 0;

  /** Stops at the first write that fails, since the server may be down, and gives its error. */
  async function push() {
    const waiting = toSend().filter(({ write }) => !answered.has(write));
    for (const { kind, key, write } of waiting.sort((one, other) => placeOf(one) - placeOf(other))) {
      placeInLine.delete(write);
      try {
        await send(calls.write(kind, key, write));
        answered.add(write);
      } catch (error) {
        // A proxy that balks at one record's body looks like no connection.
        if (hasCode(error, 'unavailable', 'offline')) {
          placeInLine.set(write, ++lastPlace);
          return error;
        }
        if (!hasCode(error, 'invalid', 'too_large', 'not_found', 'premium_required')) throw error;
        refused.add(write);
        await exchange.markRefused({ kind, key }, write, error.message);
      }
    }
    return null;
  }

  async function catchUp() {
    const cursor = await pull(send, exchange, {
      onStartOver: () => answered.clear(),
      onProgress(fraction) {
        if (state.getState().firstDownload !== null) state.setState({ firstDownload: fraction });
      },
    });
    const now = services.clock.now().toISOString();
    const lead = serverLeadMs() ?? exchange.bookmark().serverLeadMs;
    await exchange.keepBookmark({ cursor, lastSyncedAt: now, serverLeadMs: lead });
    await exchange.markSynced(answered);
    answered.clear();
    state.setState({ lastSyncedAt: now, firstDownload: null, problem: null });
  }

  async function round(mayFailAgain: boolean) {
    // Without a cursor, the pull after a write could not tell that the server was restored in between.
    const failure = exchange.bookmark().cursor === null ? null : await push();
    await catchUp();
    const goesNow = (write: QueuedWrite) => !failure || (mayFailAgain && !placeInLine.has(write));
    if (toSend().some(({ write }) => goesNow(write))) isWanted = true;
    else await exchange.keepTotals();
    if (failure) throw failure;
  }

  async function runWhileWanted() {
    state.setState({ syncing: true });
    let failures = 0;
    do {
      isWanted = false;
      await round(failures + 1 < failuresAtAStretch).catch((error: unknown) => {
        failures += 1;
        state.setState({ problem: asProblem(error) });
      });
    } while (isWanted && !isStopped);
    running = undefined;
    state.setState({ syncing: false });
  }

  async function request() {
    isWanted = true;
    if (!isStopped) await (running ??= runWhileWanted());
  }

  return {
    state,
    whenIdle: async () => running,

    /** Also tries refused records again. It never rejects: what went wrong is the state's `problem`. */
    now() {
      refused.clear();
      return request();
    },

    /** Syncs on a save, on the connectivity event and on a timer, until the function that it gives is called. */
    watch() {
      const timer = setInterval(() => {
        if (store.state.getState().pending > 0 || state.getState().problem) void request();
      }, retryMs);
      const stops = [
        services.onOnline(() => void request()),
        store.state.subscribe(
          ({ edits }, before) => edits !== before.edits && void services.whenPainted().then(request),
        ),
      ];
      return () => {
        isStopped = true;
        clearInterval(timer);
        for (const stop of stops) stop();
      };
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
