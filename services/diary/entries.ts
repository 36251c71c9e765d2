// Saving, restoring and deleting entries. A save tells what the crisis rule found whether or not it succeeds.
import { mayOpen, type Feature } from '@middlewater/core/access';
import type { CrisisCause } from '@middlewater/core/crisis';
import { wallTimeOn, type Day } from '@middlewater/core/days';
import { isBlank, sameAnswers, type CardAnswers } from '@middlewater/core/diaryAnswers';
import { diaryMeasures } from '@middlewater/core/diaryMeasures';
import { countCharacters, limits } from '@middlewater/core/limits';
import type { DiaryEntry } from '@middlewater/core/records/diary';
import { readAmount } from '@middlewater/core/typedAmount';

import { ExplainedError } from '@/services/problems';
import { validated } from '@/services/records/edits';
import type { RecordStore } from '@/services/records/store';
import type { DataServices } from '@/types/services';

import { discardDraft, draftedDays, draftFor, settleDraft, type Draft } from './drafts';
import { findCause } from './findCause';

type Tools = Pick<DataServices, 'clock' | 'crypto'>;

export interface SaveOutcome {
  cause: CrisisCause | null;
  /** Null when the day still has no entry. */
  entryId: string | null;
  /** Why it was not saved. */
  failure?: unknown;
}

export class DiaryFull extends ExplainedError {
  override message = `The free diary holds ${limits.freeEntries} entries, so this card is kept as a draft for now.`;
}

/** For the check-in, where nothing is for sale, so it does not name the free limit. */
export function unsavedWords(failure: unknown) {
  if (!failure) return undefined;
  return failure instanceof DiaryFull
    ? 'Your card is kept as a draft on this phone.'
    : "Your card wasn't saved. You can go back and try again.";
}

export const newEntry = (store: RecordStore): Feature => ({
  type: 'newEntry',
  savedEntries: store.summary()?.entries ?? 0,
});

const isBegun = (store: RecordStore, date: Day) =>
  !!store.get('diary', date) || draftedDays(store).includes(date);

/** A day that has been begun always opens. Any other leads to the Paywall once the free diary is full. */
export const mayOpenDay = (store: RecordStore, date: Day, premium: boolean) =>
  isBegun(store, date) || mayOpen(premium, newEntry(store));

/** What stands between the person and a day's card, once that day's month has been read. */
export function barrierTo(store: RecordStore, date: Day, today: Day, premium: boolean) {
  if (!store.summary()) return 'loading';
  if (date > today && !isBegun(store, date)) return 'future';
  return mayOpenDay(store, date, premium) ? null : 'full';
}

async function withCrisisRule(
  store: RecordStore,
  { clock }: Tools,
  card: CardAnswers & Pick<DiaryEntry, 'id' | 'date'>,
  write: (entry: DiaryEntry) => Promise<void>,
): Promise<SaveOutcome> {
  const savedId = () => store.get('diary', card.date)?.data.id;
  const cause = await findCause(store, card, card.date, wallTimeOn(clock).day);
  const entry = { ...card, id: savedId() ?? card.id, crisisFlag: cause !== null };
  const failure = await write(entry).catch((error: unknown) => error);
  return { cause, entryId: savedId() ?? null, failure };
}

function checkDraft(store: RecordStore, { card, typed }: Draft) {
  const fields = store.list('diary-fields').map(({ data }) => data);
  for (const measure of diaryMeasures(fields, [card])) {
    const { problem } = readAmount(typed[measure.id] ?? '', measure);
    if (problem) throw new ExplainedError(`${measure.label}: ${problem}`);
  }
  if (countCharacters(card.note) > limits.diaryNote) {
    throw new ExplainedError(`Shorten your note to ${limits.diaryNote} characters, then save again.`);
  }
  if (isBlank(card)) throw new ExplainedError('Rate one thing or write a few words, then save.');
}

export function saveDraft(store: RecordStore, tools: Tools, date: Day, premium: boolean) {
  const draft = draftFor(store, date);
  const id = draft.entryId ?? tools.crypto.uuid();
  return withCrisisRule(store, tools, { ...draft.card, id, date }, async (entry) => {
    checkDraft(store, draft);
    const isNew = !draft.entryId && !store.get('diary', date);
    if (isNew && !mayOpen(premium, newEntry(store))) throw new DiaryFull();
    await store.save('diary', date, entry, draft.base);
    settleDraft(store, date, draft);
  });
}

/** Takes the draft through a save's checks and writes nothing. They are slowest the first time after a launch. */
export async function rehearseSave(store: RecordStore, tools: Tools, date: Day) {
  const draft = draftFor(store, date);
  await withCrisisRule(store, tools, { ...draft.card, id: tools.crypto.uuid(), date }, async (entry) => {
    validated('diary', date, entry);
    checkDraft(store, draft);
  });
}

/** What it displaces becomes a Replaced version in turn, so restoring can be undone. The free limit does not apply. */
export function restoreVersion(store: RecordStore, tools: Tools, version: DiaryEntry) {
  const { date } = version;
  return withCrisisRule(store, tools, version, async (entry) => {
    const current = store.get('diary', date);
    const base = store.baseOf('diary', date);
    if (
      current &&
      !store.replacedVersions('diary', date).some(({ data }) => sameAnswers(data, current.data))
    ) {
      const { data, updatedAt } = current;
      await store.save('replaced-versions', tools.crypto.uuid(), {
        kind: 'diary',
        key: date,
        updatedAt,
        data,
      });
    }
    await store.save('diary', date, entry, base);
  });
}

/** Another phone's edit that a draft was hiding has not been seen, so it stays as a Replaced version. */
export async function deleteEntry(store: RecordStore, date: Day) {
  await store.remove('diary', date, draftFor(store, date).base);
  discardDraft(store, date);
}
