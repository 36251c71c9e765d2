// The person at one phone. They write texts that can be told apart, and tell the model what they saw and did.
import { emptyPlan } from '@middlewater/core/safetyPlan';

import type { Base } from '@/services/records/revise';
import type { RecordStore } from '@/services/records/store';
import { entryFor, practiceOn } from '@/test/phone/records';

import { succeeds, type Device } from './device';
import type { Model } from './model';
import { subjects, type Subject } from './steps';

const dataFor = ({ kind, key }: Subject, text: string) =>
  kind === 'diary' ? entryFor(key, text) : { ...emptyPlan, warningSigns: [text] };
const textOf = ({ data }): string => data.note ?? data.warningSigns[0];

const entryText = (store: RecordStore, { kind, key }: Subject) =>
  [store.get(kind, key) ?? []].flat().map(textOf);
const historyTexts = (store: RecordStore, { kind, key }: Subject) =>
  store.replacedVersions(kind, key).map(textOf);

/** Each subject's entry and history, then the practices. */
export const everythingShown = (store: RecordStore) => [
  ...subjects.flatMap((subject) => [entryText(store, subject), historyTexts(store, subject).sort()]),
  store.list('practices').map(textOf),
];

export function createPerson({ name, phone }: Device, model: Model) {
  // An open editor is a draft, so it outlives a kill.
  const editors = new Map<Subject, { base: Base; entry: string[]; history: string[] }>();
  const writtenHere = new Set<string>();
  const readInHistory = new Set<string>();
  let count = 0;
  const newText = () => `${name}${++count}`;

  const look = (subject: Subject) => ({
    base: JSON.parse(JSON.stringify(phone.store.baseOf(subject.kind, subject.key))),
    entry: entryText(phone.store, subject),
    history: historyTexts(phone.store, subject),
  });

  /** The person knows what the editor showed, and what they have written on this phone since. */
  function closeEditor(subject: Subject) {
    const editor = editors.get(subject) ?? look(subject);
    editors.delete(subject);
    const own = entryText(phone.store, subject).filter((text) => writtenHere.has(text));
    return { ...editor, own };
  }

  return {
    openEditor: (subject: Subject) => void editors.set(subject, look(subject)),

    async save(subject: Subject) {
      const { base, entry, own } = closeEditor(subject);
      const text = newText();
      if (!(await succeeds(phone.store.save(subject.kind, subject.key, dataFor(subject, text), base))))
        return;
      model.saved(text, entry);
      model.release(own);
      writtenHere.add(text);
      if (entryText(phone.store, subject)[0] !== text) throw new Error(`${text} was saved, but is not shown`);
    },

    async remove(subject: Subject) {
      const { base, entry, own, history } = closeEditor(subject);
      const read = historyTexts(phone.store, subject).filter((text) => readInHistory.has(text));
      if (entry.length + history.length === 0) return;
      if (!(await succeeds(phone.store.remove(subject.kind, subject.key, base)))) return;
      model.deleted([...entry, ...history]);
      model.release([...own, ...read]);
    },

    async readHistory(subject: Subject) {
      for (const text of historyTexts(phone.store, subject)) readInHistory.add(text);
      await succeeds(phone.store.markHistorySeen(subject.kind, subject.key));
    },

    async practise() {
      const practice = practiceOn('2027-01-05', { id: phone.services.crypto.uuid(), note: newText() });
      if (await succeeds(phone.store.save('practices', practice.id, practice)))
        model.saved(practice.note, []);
    },

    /** Signing out takes drafts with it. */
    startAfresh: () => [editors, writtenHere, readInHistory].forEach((kept) => kept.clear()),
  };
}
