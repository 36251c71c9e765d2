// How syncing stands, in plain words.
import { isKind, type Kind } from '@middlewater/core/records/kinds';

import type { RecordStore } from '@/services/records/store';
import type { SyncProgress } from '@/services/sync/sync';
import { counted, formatDay, formatMoment } from '@/services/wording';
import type { HourCycle } from '@/types/services';

type Status = SyncProgress & { pending: number; refused: number };

export function describeSync(
  { pending, refused, problem, lastSyncedAt }: Status,
  needsCode: boolean,
  hourCycle: HourCycle,
) {
  const waiting = pending > 0 && `${counted(pending, 'change')} waiting to sync`;
  const unsettled = (title: string, detail: string) => ({
    title: waiting || title,
    detail,
    isSettled: false,
  });

  if (needsCode)
    return unsettled('Syncing is paused', 'Sign in again to carry on. Everything on this phone is safe.');
  if (problem?.code === 'offline') {
    return unsettled(
      'No connection',
      'All you save stays on this phone, and syncs when you are back online.',
    );
  }
  if (problem) return unsettled("Couldn't sync just now", problem.message);
  if (!lastSyncedAt) return unsettled('Bringing your history here', 'You can carry on meanwhile.');
  const detail = `Last synced ${formatMoment(lastSyncedAt, hourCycle)}`;
  if (waiting || refused > 0) return unsettled(`${counted(refused, 'change')} couldn't sync`, detail);
  return { title: 'Everything is synced', detail, isSettled: true };
}

const kindNames: Partial<Record<Kind, string>> = {
  tickets: 'support message',
  'crisis-events': 'check-in',
  'diary-fields': 'own diary fields',
  'replaced-versions': 'Replaced version',
};

/** A line for each record that the server refused, with its reason. */
export function describeRefusals(store: RecordStore) {
  const lines = store.exchange.waiting().flatMap(({ kind, key, isRefused }) => {
    if (!isRefused || !isKind(kind)) return [];
    const name =
      kind === 'diary'
        ? `diary card for ${formatDay(key, 'full')}`
        : (kindNames[kind] ?? kind.replaceAll('-', ' '));
    return `Your ${name}: ${store.get(kind, key)?.refusal ?? 'The deletion was refused.'}`;
  });
  return [...new Set(lines)].slice(0, 5).join('\n');
}
