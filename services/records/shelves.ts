// What screens read, shelved by kind and month. A change re-sorts and re-adds only its own month.
import { covers, monthOf, type DayRange } from '@middlewater/core/days';
import { ruleOf, type Kind } from '@middlewater/core/records/kinds';
import { summarise, type Summary } from '@middlewater/core/summary';

import { monthFor, undated } from './address';
import type { Held } from './types';

interface Shelf {
  records: Map<string, Held>;
  sorted?: readonly Held[];
  summary?: Summary;
}

interface Section {
  records: Map<string, Held>;
  shelves: Map<string, Shelf>;
  changes: number;
  all?: readonly Held[];
}

const madeAtFields = ['startedAt', 'triggeredAt', 'createdAt', 'achievedAt', 'addedAt', 'completedAt'];

/** By day, then by when it was made, so that an edit does not move a record within its day. */
function sortOldestFirst(kind: Kind, records: Iterable<Held>) {
  const { dayOf } = ruleOf(kind);
  return Array.from(records, (held) => {
    const madeAt = madeAtFields.map((field) => held.data[field]).find((value) => typeof value === 'string');
    return { held, order: `${dayOf?.(held.data) ?? ''} ${madeAt ?? held.updatedAt} ${held.key}` };
  })
    .sort((one, other) => (one.order < other.order ? -1 : 1))
    .map(({ held }) => held);
}

function gather(kind: Kind, shelves: Section['shelves'], range?: DayRange) {
  const { dayOf } = ruleOf(kind);
  const isWanted = (month: string) =>
    !range || month === undated || (month >= monthOf(range.from) && month <= monthOf(range.to));
  const months = [...shelves]
    .filter(([month]) => isWanted(month))
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([, shelf]) => (shelf.sorted ??= sortOldestFirst(kind, shelf.records.values())));
  const all = ([] as Held[]).concat(...months);
  return range && dayOf ? all.filter(({ data }) => covers(range, dayOf(data))) : all;
}

export const haveSameItems = (one: readonly unknown[], other: readonly unknown[]) =>
  one.length === other.length && one.every((item, index) => item === other[index]);

export function createShelves() {
  const sections = new Map<Kind, Section>();

  function sectionOf(kind: Kind): Section {
    const found = sections.get(kind);
    if (found) return found;
    sections.set(kind, { records: new Map(), shelves: new Map(), changes: 0 });
    return sectionOf(kind);
  }

  /** Gives the records of this one's month, and forgets what was worked out from them. */
  function disturb(kind: Kind, { key, data }: Held) {
    const { shelves } = sectionOf(kind);
    const month = monthFor({ kind, key, data });
    const records = shelves.get(month)?.records ?? new Map<string, Held>();
    shelves.set(month, { records });
    return records;
  }

  /** Oldest first. Kinds without a day ignore the range. */
  function list<K extends Kind>(kind: K, range?: DayRange) {
    const section = sectionOf(kind);
    const found = range
      ? gather(kind, section.shelves, range)
      : (section.all ??= gather(kind, section.shelves));
    return found as readonly Held<K>[];
  }

  return {
    get: <K extends Kind>(kind: K, key: string) => sectionOf(kind).records.get(key) as Held<K> | undefined,

    set(kind: Kind, key: string, held: Held | undefined) {
      const section = sectionOf(kind);
      const former = section.records.get(key);
      if (former) disturb(kind, former).delete(key);
      if (held) disturb(kind, held).set(key, held);
      if (held) section.records.set(key, held);
      else section.records.delete(key);
      section.changes += 1;
      section.all = undefined;
    },

    list,

    /** Gives a function that lists these records, and that returns the same array until one of them changes. */
    listReader<K extends Kind>(kind: K, range?: DayRange) {
      const section = sectionOf(kind);
      let latest: readonly Held<K>[] = [];
      let readAt = -1;
      return () => {
        const fresh = readAt === section.changes ? latest : list(kind, range);
        if (fresh !== latest && !haveSameItems(latest, fresh)) latest = fresh;
        readAt = section.changes;
        return latest;
      };
    },

    summaries: (isWanted: (month: string) => boolean) =>
      [...sections].flatMap(([kind, { shelves }]) =>
        [...shelves]
          .filter(([month]) => month !== undated && isWanted(month))
          .map(([, shelf]) => {
            shelf.summary ??= summarise(
              kind,
              Array.from(shelf.records.values(), ({ data }) => data),
            );
            return shelf.summary;
          }),
      ),
  };
}

export type Shelves = ReturnType<typeof createShelves>;
