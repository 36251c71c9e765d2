// A day's unsaved card. It begins with the first change, and stays on this phone until it is saved or discarded.
import type { Day } from '@middlewater/core/days';
import { startingCard, withSkills, type CardAnswers } from '@middlewater/core/diaryAnswers';

import type { Base } from '@/services/records/revise';
import type { RecordStore } from '@/services/records/store';

export interface Draft {
  card: CardAnswers;
  /** Amounts as they were typed, by field, readable or not. */
  typed: Record<string, string>;
  /** The version that it began from, so that another phone's later edit is kept as a Replaced version. */
  base: Base;
  /** Absent when it began on an empty day. */
  entryId?: string;
}

const prefix = 'diary-draft/';

export const draftName = (date: Day) => prefix + date;

export const draftedDays = (store: RecordStore): Day[] =>
  store.local.names().flatMap((name) => (name.startsWith(prefix) ? name.slice(prefix.length) : []));

/** The stored draft, or else the one that a first change would begin. */
export function draftFor(store: RecordStore, date: Day): Draft {
  const saved = store.get('diary', date);
  return (
    store.local.get<Draft>(draftName(date)) ?? {
      card: startingCard(saved, store.list('practices', { from: date, to: date })),
      typed: {},
      base: store.baseOf('diary', date),
      entryId: saved?.data.id,
    }
  );
}

export function changeDraft(
  store: RecordStore,
  date: Day,
  change: (card: CardAnswers) => CardAnswers,
  typed?: Draft['typed'],
) {
  const draft = draftFor(store, date);
  store.local.set(draftName(date), {
    ...draft,
    card: change(draft.card),
    typed: { ...draft.typed, ...typed },
  });
}

export const discardDraft = (store: RecordStore, date: Day) => store.local.set(draftName(date), null);

/** After a save. Anything changed while the write was under way stays as a draft of the entry just saved. */
export function settleDraft(store: RecordStore, date: Day, saved: Draft) {
  const latest = store.local.get<Draft>(draftName(date));
  if (!latest || latest === saved) discardDraft(store, date);
  else store.local.set(draftName(date), { ...latest, base: store.baseOf('diary', date) });
}

/** Whether the day's draft stands over a version of the entry that it did not begin from. */
export function hidesChange(store: RecordStore, date: Day) {
  const draft = store.local.get<Draft>(draftName(date));
  if (!draft || !store.get('diary', date)) return false;
  return draft.base.lineage.at(-1) !== store.baseOf('diary', date).lineage.at(-1);
}

/** Gives a new card another date. Changes to a saved entry stay where they are, and no draft is written over. */
export function redateDraft(store: RecordStore, from: Day, to: Day) {
  const moving = store.local.get<Draft>(draftName(from));
  if (!moving || moving.entryId || draftedDays(store).includes(to)) return;
  changeDraft(store, to, ({ skillIds }) => withSkills(moving.card, skillIds), moving.typed);
  discardDraft(store, from);
}
