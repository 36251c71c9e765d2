// Brings the replica up to date. The cursor is stored after the records that it covers, never before.
import type { ServerRecord } from '@middlewater/core/records/wire';

import { calls } from '@/services/api/calls';
import type { Send } from '@/services/api/http';
import type { Exchange } from '@/services/records/exchange';

// Enough that a long download writes most pages once, and few enough that a save need not wait long.
const recordsPerBatch = 2500;

interface Listeners {
  onProgress(fraction: number): void;
  /** The server may have lost writes that it has answered. */
  onStartOver(): void;
}

/** Gives the cursor to keep. */
export async function pull(send: Send, exchange: Exchange, { onProgress, onStartOver }: Listeners) {
  async function pullFrom(start: string | null): Promise<string> {
    if (start === null) onStartOver();
    // What the phone holds may be the only copy, and only the whole account can show that.
    const mustCompare = start === null && (await exchange.holdsRecords());
    let cursor = start;
    let batch: ServerRecord[] = [];

    async function keepSoFar() {
      if (mustCompare || batch.length === 0) return;
      await exchange.absorb(batch.splice(0));
      await exchange.keepBookmark({ cursor });
    }

    for (;;) {
      const page = await send(calls.changes(cursor)).catch(async (error: unknown) => {
        await keepSoFar();
        throw error;
      });
      if (page.reset && cursor !== null) return pullFrom(null);
      batch = batch.concat(page.records);
      cursor = page.cursor;
      if (!page.more) break;
      onProgress(page.progress ?? 0);
      if (batch.length >= recordsPerBatch) await keepSoFar();
    }
    if (mustCompare) await exchange.queueMissing(batch);
    await exchange.absorb(batch);
    return cursor;
  }
  return pullFrom(exchange.bookmark().cursor);
}
